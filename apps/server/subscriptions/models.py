from django.db import models
from django.utils import timezone

from accounts.models import User


class StorePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class StoreEnvironment(models.TextChoices):
    PRODUCTION = "production"
    SANDBOX = "sandbox"


class SubscriptionPlan(models.TextChoices):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class SubscriptionStatus(models.TextChoices):
    PENDING = "pending"
    ACTIVE = "active"
    GRACE_PERIOD = "grace_period"
    BILLING_RETRY = "billing_retry"
    PAUSED = "paused"
    EXPIRED = "expired"
    REVOKED = "revoked"
    REPLACED = "replaced"


ENTITLED_STATUSES = (SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE_PERIOD)
# The store can make these active without a new purchase.
SUSPENDED_STATUSES = (
    SubscriptionStatus.PENDING,
    SubscriptionStatus.BILLING_RETRY,
    SubscriptionStatus.PAUSED,
)


class StoreReference(models.Model):
    platform = models.CharField(max_length=8, choices=StorePlatform)
    environment = models.CharField(max_length=16, choices=StoreEnvironment)
    # Apple's originalTransactionId or Google's purchaseToken.
    store_id = models.TextField()

    class Meta:
        abstract = True


class SubscriptionState(models.Model):
    status = models.CharField(max_length=16, choices=SubscriptionStatus)
    plan = models.CharField(max_length=8, choices=SubscriptionPlan, blank=True)
    # Set only if the next renewal changes the plan.
    next_plan = models.CharField(max_length=8, choices=SubscriptionPlan, blank=True)
    # The end of the paid period, or of the grace period.
    expires_at = models.DateTimeField(null=True)
    will_renew = models.BooleanField(default=False)

    class Meta:
        abstract = True


class Subscription(StoreReference, SubscriptionState):
    """The store's latest state of one purchase. Apart from `user`, it holds no personal data."""

    # The purchase outlives a deleted account, so that a new account can restore it.
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="subscriptions")
    # The store_id of the purchase that this one ended permanently.
    replaced_store_id = models.TextField(blank=True, db_index=True)
    needs_acknowledgement = models.BooleanField(default=False)
    observed_at = models.DateTimeField()
    next_refresh_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["platform", "store_id", "environment"], name="subscription_unique_purchase"
            )
        ]

    def __str__(self) -> str:
        return f"subscription {self.pk}"

    @property
    def is_entitled(self) -> bool:
        is_unexpired = self.expires_at is not None and self.expires_at > timezone.now()
        return self.status in ENTITLED_STATUSES and is_unexpired

    @property
    def is_suspended(self) -> bool:
        """Whether the purchase gives no Premium, although its store can still charge for it."""
        if self.status in ENTITLED_STATUSES:
            return self.will_renew and not self.is_entitled
        return self.status in SUSPENDED_STATUSES

    @property
    def current_status(self) -> str:
        """`status`, corrected for an expires_at that has passed since the last snapshot."""
        if self.is_entitled or self.status not in ENTITLED_STATUSES:
            return self.status
        if self.status == SubscriptionStatus.GRACE_PERIOD and self.will_renew:
            return SubscriptionStatus.BILLING_RETRY
        return SubscriptionStatus.EXPIRED


class SubscriptionEvent(SubscriptionState):
    """A change of a subscription's state or owner. A database trigger rejects updates."""

    subscription = models.ForeignKey(Subscription, models.PROTECT, related_name="events")
    user = models.ForeignKey(User, models.CASCADE, null=True, related_name="subscription_events")
    # "receipt", "reconciliation", "replacement", "transfer" or "notification:<type>".
    cause = models.TextField()
    # User.premium_until after this change.
    premium_until = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.cause}: {self.status}"


class StoreNotification(StoreReference):
    """An authenticated request from a store to read one purchase again."""

    notification_id = models.TextField()
    notification_type = models.TextField()
    received_at = models.DateTimeField(default=timezone.now, db_index=True)
    # None once the notification is processed.
    next_attempt_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["platform", "notification_id"], name="store_notification_unique_id"
            )
        ]

    def __str__(self) -> str:
        return f"store notification {self.pk}"
