import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from django.conf import settings
from django.db import connection
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac

from core.errors import RateLimitedError
from core.models import RateLimitCounter

INCREMENT_COUNTER_SQL = """
    INSERT INTO core_ratelimitcounter AS counter (key, request_count, expires_at)
    VALUES (%(key)s, 1, %(expires_at)s)
    ON CONFLICT (key) DO UPDATE SET
        request_count =
            CASE WHEN counter.expires_at > %(now)s THEN counter.request_count + 1 ELSE 1 END,
        expires_at =
            CASE WHEN counter.expires_at > %(now)s THEN counter.expires_at ELSE %(expires_at)s END
    RETURNING request_count, expires_at
"""


@dataclass(frozen=True)
class RateLimit:
    """At most `limit` requests per subject in a window that starts at the first request."""

    name: str
    limit: int
    window: timedelta
    error_class: type[RateLimitedError] = RateLimitedError

    def consume(self, subject: object) -> None:
        """Count one request by `subject`, and raise `error_class` if it exceeds the limit."""
        now = timezone.now()
        key = self._build_key(subject)
        with connection.cursor() as cursor:
            cursor.execute(
                INCREMENT_COUNTER_SQL, {"key": key, "now": now, "expires_at": now + self.window}
            )
            request_count, expires_at = cursor.fetchone()
        if request_count > self.limit:
            retry_after_seconds = math.ceil((expires_at - now).total_seconds())
            raise self.error_class(
                limit=self.limit,
                retry_after_seconds=retry_after_seconds,
                retry_after_minutes=math.ceil(retry_after_seconds / 60),
            )

    def reset(self, subject: object) -> None:
        RateLimitCounter.objects.filter(key=self._build_key(subject)).delete()

    def _build_key(self, subject: object) -> str:
        # Subjects include email and IP addresses, which the table has no need to hold.
        return salted_hmac(self.name, str(subject), algorithm="sha256").hexdigest()


def get_client_address(request: HttpRequest) -> str:
    """Return the address that the outermost trusted proxy saw; for IPv6, its /64 network."""
    forwarded_for = request.headers.get("X-Forwarded-For", "")
    addresses = [*filter(None, forwarded_for.split(",")), request.META.get("REMOTE_ADDR", "")]
    address: str = addresses[max(0, len(addresses) - 1 - settings.TRUSTED_PROXY_COUNT)].strip()
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((int(ipv6_address), 64), strict=False))
