from zoneinfo import ZoneInfo

# The zone of the sources' timestamps that have no offset, of forecast days and of the digest.
VIETNAM_TIME_ZONE = ZoneInfo("Asia/Ho_Chi_Minh")
