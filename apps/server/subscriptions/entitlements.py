"""Applies a store's snapshots. No other module writes User.premium_until."""

from dataclasses import asdict
from typing import Any

from django.db import connection, transaction
from django.db.models import Max, QuerySet
from django.utils import timezone

from accounts.models import User
from live.publishing import publish_change
from subscriptions.models import (
    ENTITLED_STATUSES,
    Subscription,
    SubscriptionEvent,
    SubscriptionStatus,
)
from subscriptions.schedule import compute_next_refresh_time
from subscriptions.stores.base import PurchaseKey, Snapshot

STATE_FIELD_NAMES = ("status", "plan", "next_plan", "expires_at", "will_renew")


@transaction.atomic
def apply_snapshot(*, snapshot: Snapshot, cause: str, claimant: User | None = None) -> Subscription:
    """Store snapshot unless a newer one is stored. claimant gets a purchase that has no owner."""
    _lock_subscriptions()
    key_fields = asdict(snapshot.key)
    subscription = Subscription.objects.filter(**key_fields).first() or Subscription(**key_fields)
    previous_state, previous_owner = _get_state(subscription), subscription.user
    predecessor = _find_predecessor(snapshot)

    owner_candidates = [previous_owner, predecessor.user if predecessor else None, claimant]
    if subscription.pk is None or snapshot.observed_at >= subscription.observed_at:
        _copy_snapshot(subscription, snapshot)
        owner_candidates.insert(0, _find_purchaser(snapshot))
    subscription.user = next((user for user in owner_candidates if user and user.is_active), None)
    subscription.next_refresh_at = compute_next_refresh_time(subscription, timezone.now())
    subscription.save()

    if (_get_state(subscription), subscription.user) != (previous_state, previous_owner):
        _record_change(subscription, subscription.user, cause)
        if previous_owner and previous_owner != subscription.user:
            _record_change(subscription, previous_owner, "transfer")
        if predecessor:
            _update_predecessor(predecessor, is_replaced=snapshot.replaces_previous)
    return subscription


def _lock_subscriptions() -> None:
    # One snapshot can change two purchases and three users, and some of those rows may not exist
    # yet. A single lock, never held across a store request, needs no lock order.
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext('subscriptions'))")


def _get_state(subscription: Subscription) -> dict[str, Any]:
    return {name: getattr(subscription, name) for name in STATE_FIELD_NAMES}


def _list_store_purchases(key: PurchaseKey) -> QuerySet[Subscription]:
    return Subscription.objects.filter(platform=key.platform, environment=key.environment)


def _find_predecessor(snapshot: Snapshot) -> Subscription | None:
    if not snapshot.previous_store_id:
        return None
    return _list_store_purchases(snapshot.key).filter(store_id=snapshot.previous_store_id).first()


def _find_purchaser(snapshot: Snapshot) -> User | None:
    if snapshot.billing_account_id is None:
        return None
    return User.objects.filter(billing_account_id=snapshot.billing_account_id).first()


def _copy_snapshot(subscription: Subscription, snapshot: Snapshot) -> None:
    successors = _list_store_purchases(snapshot.key).filter(replaced_store_id=snapshot.key.store_id)
    subscription.status = SubscriptionStatus.REPLACED if successors.exists() else snapshot.status
    subscription.plan = snapshot.plan or subscription.plan
    subscription.next_plan = snapshot.next_plan
    subscription.expires_at = snapshot.expires_at
    subscription.will_renew = snapshot.will_renew
    subscription.needs_acknowledgement = snapshot.needs_acknowledgement
    subscription.observed_at = snapshot.observed_at
    if snapshot.replaces_previous:
        subscription.replaced_store_id = snapshot.previous_store_id


def _update_predecessor(predecessor: Subscription, *, is_replaced: bool) -> None:
    if predecessor.status == SubscriptionStatus.REPLACED:
        return
    if is_replaced:
        predecessor.status = SubscriptionStatus.REPLACED
        predecessor.next_refresh_at = None
        predecessor.save()
        _record_change(predecessor, predecessor.user, "replacement")
    else:
        # A pending or abandoned plan change leaves the predecessor in a state of its own.
        predecessor.next_refresh_at = timezone.now()
        predecessor.save()


def _record_change(subscription: Subscription, user: User | None, cause: str) -> None:
    premium_until = None
    if user:
        entitled_purchases = user.subscriptions.filter(status__in=ENTITLED_STATUSES)
        premium_until = entitled_purchases.aggregate(latest=Max("expires_at"))["latest"]
        User.objects.filter(id=user.id).update(premium_until=premium_until)
        publish_change(user_id=user.id, resource="subscription")
    SubscriptionEvent.objects.create(
        subscription=subscription,
        user=user,
        cause=cause,
        premium_until=premium_until,
        **_get_state(subscription),
    )
