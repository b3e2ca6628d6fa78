"""The life cycle of a simulated purchase."""

from collections.abc import Callable
from dataclasses import replace
from datetime import timedelta
from uuid import UUID, uuid4

from django.utils import timezone

from dev.stores.fake_store import FakeStore
from subscriptions.models import StoreEnvironment, StorePlatform
from subscriptions.models import SubscriptionStatus as Status
from subscriptions.services import receive_notification
from subscriptions.stores.base import Notification, PurchaseKey, Snapshot

PLAN_PERIODS = {"monthly": timedelta(days=30), "yearly": timedelta(days=365)}
GRACE_PERIOD = timedelta(days=16)


def create_purchase(
    *, billing_account_id: UUID, plan: str, platform: str, is_pending: bool
) -> Snapshot:
    """Send no notification: the server learns of the purchase from its receipt."""
    key = PurchaseKey(
        platform=platform, environment=StoreEnvironment.SANDBOX, store_id=f"fake-{uuid4()}"
    )
    purchase = Snapshot(
        key=key,
        observed_at=timezone.now(),
        status=Status.PENDING,
        plan=plan,
        billing_account_id=billing_account_id,
        needs_acknowledgement=platform == StorePlatform.ANDROID,
    )
    if not is_pending:
        purchase = _renew_purchase(purchase)
    FakeStore().save_purchase(purchase)
    return purchase


def simulate_event(*, receipt: str, event: str) -> Snapshot:
    store = FakeStore()
    purchase = EVENT_HANDLERS[event](store.verify_receipt(receipt))
    store.save_purchase(purchase)
    receive_notification(
        notification=Notification(
            key=purchase.key, notification_id=str(uuid4()), notification_type=event
        )
    )
    return purchase


def _renew_purchase(purchase: Snapshot) -> Snapshot:
    plan = purchase.next_plan or purchase.plan
    starts_at = timezone.now()
    if purchase.status == Status.ACTIVE and purchase.expires_at:
        starts_at = max(starts_at, purchase.expires_at)
    return replace(
        purchase,
        status=Status.ACTIVE,
        plan=plan,
        next_plan="",
        expires_at=starts_at + PLAN_PERIODS[plan],
        will_renew=True,
    )


def _interrupt_purchase(
    purchase: Snapshot, status: Status, remaining: timedelta = timedelta()
) -> Snapshot:
    will_renew = status not in (Status.EXPIRED, Status.REVOKED)
    expires_at = timezone.now() + remaining
    return replace(purchase, status=status, expires_at=expires_at, will_renew=will_renew)


EVENT_HANDLERS: dict[str, Callable[[Snapshot], Snapshot]] = {
    "approve": _renew_purchase,
    "renew": _renew_purchase,
    "cancel_renewal": lambda purchase: replace(purchase, will_renew=False, next_plan=""),
    "payment_problem": lambda purchase: _interrupt_purchase(
        purchase, Status.GRACE_PERIOD, GRACE_PERIOD
    ),
    "hold": lambda purchase: _interrupt_purchase(purchase, Status.BILLING_RETRY),
    "pause": lambda purchase: _interrupt_purchase(purchase, Status.PAUSED),
    "expire": lambda purchase: _interrupt_purchase(purchase, Status.EXPIRED),
    "refund": lambda purchase: _interrupt_purchase(purchase, Status.REVOKED),
    "upgrade": lambda purchase: _renew_purchase(
        replace(purchase, next_plan="yearly", expires_at=None)
    ),
    "downgrade": lambda purchase: replace(purchase, next_plan="monthly", will_renew=True),
}
