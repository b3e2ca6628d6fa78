"""Decides when reconciliation next reads a purchase from its store."""

from datetime import datetime, timedelta

from subscriptions.models import (
    ENTITLED_STATUSES,
    SUSPENDED_STATUSES,
    Subscription,
    SubscriptionStatus,
)

RETRY_INTERVAL = timedelta(minutes=5)
SUSPENDED_INTERVAL = timedelta(hours=1)
DEFAULT_INTERVAL = timedelta(days=1)
RENEWAL_LEAD_TIME = timedelta(hours=1)
# Google answers for a token until 60 days after its expiry.
RETENTION_PERIOD = timedelta(days=60)


def compute_next_refresh_time(subscription: Subscription, now: datetime) -> datetime | None:
    expires_at = subscription.expires_at
    if subscription.status in SUSPENDED_STATUSES:
        return now + SUSPENDED_INTERVAL
    if expires_at is None or subscription.status == SubscriptionStatus.REPLACED:
        return None
    if subscription.status not in ENTITLED_STATUSES:
        # A refund can be reversed, and Apple reuses the store_id for a resubscription.
        return now + DEFAULT_INTERVAL if now < expires_at + RETENTION_PERIOD else None
    if subscription.needs_acknowledgement or expires_at <= now:
        return now + RETRY_INTERVAL
    if now < expires_at - RENEWAL_LEAD_TIME:
        return min(now + DEFAULT_INTERVAL, expires_at - RENEWAL_LEAD_TIME)
    return min(now + RETRY_INTERVAL, expires_at)
