"""Store requests that run in the background. Their due times are columns, so none is lost."""

import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from accounts.models import User
from core.jobs import enqueue_task, periodic_task
from subscriptions.entitlements import apply_snapshot
from subscriptions.errors import InvalidReceiptError, StoreError, StoreUnavailableError
from subscriptions.models import StoreNotification, StoreReference, Subscription, SubscriptionStatus
from subscriptions.schedule import DEFAULT_INTERVAL, RETENTION_PERIOD, RETRY_INTERVAL
from subscriptions.stores.base import PurchaseKey, Snapshot, get_store

logger = logging.getLogger(__name__)

RECONCILIATION_BATCH_SIZE = 500


def apply_and_acknowledge(
    *, snapshot: Snapshot, cause: str, claimant: User | None = None
) -> Subscription:
    subscription = apply_snapshot(snapshot=snapshot, cause=cause, claimant=claimant)
    # A purchase without an owner stays unacknowledged, so that Google refunds it.
    if subscription.needs_acknowledgement and subscription.is_entitled and subscription.user:
        enqueue_task(acknowledge_purchase, subscription.id)
    return subscription


@shared_task
def acknowledge_purchase(subscription_id: int) -> None:
    """After a failure, the subscription's next refresh enqueues this task again."""
    subscriptions = Subscription.objects.filter(id=subscription_id, needs_acknowledgement=True)
    subscription = subscriptions.first()
    if subscription is None:
        return
    try:
        get_store(subscription.platform).acknowledge_purchase(_build_key(subscription))
    except StoreError as error:
        logger.warning("Acknowledging %s failed: %s", subscription, error.reason)
        return
    subscriptions.update(needs_acknowledgement=False)


@shared_task
def process_notification(notification_id: int) -> None:
    notifications = StoreNotification.objects.filter(id=notification_id)
    notification = notifications.exclude(next_attempt_at=None).first()
    if notification is None:
        return
    try:
        subscription = _refresh_purchase(
            notification, f"notification:{notification.notification_type}"
        )
    except StoreUnavailableError as error:
        logger.warning("Processing %s is postponed: %s", notification, error.reason)
        return
    except InvalidReceiptError as error:
        logger.warning("Discarding %s: %s", notification, error.reason)
    else:
        # A store's API can lag behind its notification, so the purchase is read a second time.
        _schedule_refresh(subscription, RETRY_INTERVAL)
    notifications.update(next_attempt_at=None)


@shared_task
def refresh_subscription(subscription_id: int) -> None:
    subscription = Subscription.objects.get(id=subscription_id)
    try:
        _refresh_purchase(subscription, "reconciliation")
    except StoreError as error:
        logger.warning("Refreshing %s failed: %s", subscription, error.reason)
        if isinstance(error, InvalidReceiptError):
            _postpone_or_expire(subscription)


@periodic_task(timedelta(minutes=1))
def reconcile_subscriptions() -> None:
    """Enqueue the work that is due, and postpone it so that a failed task runs again."""
    now = timezone.now()
    StoreNotification.objects.filter(received_at__lt=now - RETENTION_PERIOD).delete()
    for model, field_name, task in (
        (StoreNotification, "next_attempt_at", process_notification),
        (Subscription, "next_refresh_at", refresh_subscription),
    ):
        due_rows = model.objects.filter(**{f"{field_name}__lte": now}).order_by(field_name)
        due_ids = list(due_rows.values_list("id", flat=True)[:RECONCILIATION_BATCH_SIZE])
        due_rows.filter(id__in=due_ids).update(**{field_name: now + RETRY_INTERVAL})
        for row_id in due_ids:
            enqueue_task(task, row_id)


def _refresh_purchase(reference: StoreReference, cause: str) -> Subscription:
    snapshot = get_store(reference.platform).fetch_snapshot(_build_key(reference))
    return apply_and_acknowledge(snapshot=snapshot, cause=cause)


def _postpone_or_expire(subscription: Subscription) -> None:
    """Handle a purchase that its store refuses, which would otherwise stay suspended forever."""
    now = timezone.now()
    if subscription.is_entitled or now < subscription.observed_at + RETENTION_PERIOD:
        _schedule_refresh(subscription, DEFAULT_INTERVAL)
    else:
        key = _build_key(subscription)
        snapshot = Snapshot(key=key, observed_at=now, status=SubscriptionStatus.EXPIRED)
        apply_snapshot(snapshot=snapshot, cause="reconciliation")


def _schedule_refresh(subscription: Subscription, delay: timedelta) -> None:
    Subscription.objects.filter(id=subscription.id).update(next_refresh_at=timezone.now() + delay)


def _build_key(reference: StoreReference) -> PurchaseKey:
    return PurchaseKey(
        platform=reference.platform, environment=reference.environment, store_id=reference.store_id
    )
