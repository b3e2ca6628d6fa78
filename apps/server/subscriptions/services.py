"""Accepts receipts from the app and notifications from the stores."""

import logging
from dataclasses import asdict
from datetime import timedelta

from django.utils import timezone

from accounts.models import User
from core.jobs import enqueue_task
from core.rate_limits import RateLimit
from subscriptions import tasks
from subscriptions.errors import PurchaseOwnedError, StoreError
from subscriptions.models import StoreNotification, Subscription
from subscriptions.schedule import RETRY_INTERVAL
from subscriptions.stores.base import Notification, get_store

logger = logging.getLogger(__name__)

# Each verification spends the operator's quota at the store.
VERIFICATION_RATE_LIMIT = RateLimit("verify_purchase", 60, timedelta(minutes=1))


def verify_purchase(*, user: User, platform: str, receipt: str) -> Subscription:
    VERIFICATION_RATE_LIMIT.consume(user.id)
    try:
        snapshot = get_store(platform).verify_receipt(receipt)
    except StoreError as error:
        logger.warning("Verifying a receipt of platform=%s failed: %s", platform, error.reason)
        raise
    subscription = tasks.apply_and_acknowledge(snapshot=snapshot, cause="receipt", claimant=user)
    if subscription.user != user:
        raise PurchaseOwnedError
    user.refresh_from_db(fields=["premium_until"])
    return subscription


def receive_notification(*, notification: Notification) -> None:
    """Store an authenticated notification once. Reconciliation finds it if the task is lost."""
    stored_notification, is_new = StoreNotification.objects.get_or_create(
        platform=notification.key.platform,
        notification_id=notification.notification_id,
        defaults={
            **asdict(notification.key),
            "notification_type": notification.notification_type,
            "next_attempt_at": timezone.now() + RETRY_INTERVAL,
        },
    )
    if is_new:
        enqueue_task(tasks.process_notification, stored_notification.id)
