from dataclasses import dataclass, field
from datetime import datetime

from accounts.models import User
from subscriptions.models import Subscription, SubscriptionStatus

PAYMENT_PROBLEM_STATUSES = (SubscriptionStatus.GRACE_PERIOD, SubscriptionStatus.BILLING_RETRY)


@dataclass(frozen=True)
class Entitlement:
    status: str | None = None
    plan: str | None = None
    next_plan: str | None = None
    platform: str | None = None
    expires_at: datetime | None = None
    will_renew: bool = False
    has_payment_problem: bool = False
    suspended_platforms: list[str] = field(default_factory=list)


def get_entitlement(*, user: User) -> Entitlement:
    """Describe the longest entitled purchase, else a suspended one, else the last to end."""
    subscriptions = user.subscriptions.exclude(status=SubscriptionStatus.REPLACED)
    subscription = max(subscriptions, key=_rank_subscription, default=None)
    if subscription is None:
        return Entitlement()
    return Entitlement(
        status=subscription.current_status,
        plan=subscription.plan or None,
        next_plan=subscription.next_plan or None,
        platform=subscription.platform,
        expires_at=subscription.expires_at,
        will_renew=subscription.will_renew and subscription.is_entitled,
        has_payment_problem=subscription.current_status in PAYMENT_PROBLEM_STATUSES,
        suspended_platforms=sorted({item.platform for item in subscriptions if item.is_suspended}),
    )


def _rank_subscription(subscription: Subscription) -> tuple[bool, bool, float]:
    expiry_timestamp = subscription.expires_at.timestamp() if subscription.expires_at else 0
    return subscription.is_entitled, subscription.is_suspended, expiry_timestamp
