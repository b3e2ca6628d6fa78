from typing import Any

from rest_framework import serializers

from accounts.serializers import UserSerializer
from subscriptions.models import StorePlatform, SubscriptionPlan, SubscriptionStatus

MAX_RECEIPT_LENGTH = 20_000


class VerifyPurchaseSerializer(serializers.Serializer[Any]):
    platform = serializers.ChoiceField(StorePlatform.choices)
    receipt = serializers.CharField(
        max_length=MAX_RECEIPT_LENGTH,
        help_text="Apple's signed transaction or Google's purchase token.",
    )


class EntitlementSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(
        SubscriptionStatus.choices, allow_null=True, help_text="Null if the user has no purchase."
    )
    plan = serializers.ChoiceField(SubscriptionPlan.choices, allow_null=True)
    next_plan = serializers.ChoiceField(
        SubscriptionPlan.choices, allow_null=True, help_text="Set if the next renewal changes plan."
    )
    platform = serializers.ChoiceField(StorePlatform.choices, allow_null=True)
    expires_at = serializers.DateTimeField(allow_null=True)
    will_renew = serializers.BooleanField()
    has_payment_problem = serializers.BooleanField()
    suspended_platforms = serializers.ListField(
        child=serializers.ChoiceField(StorePlatform.choices),
        help_text="The stores that can still charge for a purchase that gives no Premium now.",
    )


class VerifiedPurchaseSerializer(serializers.Serializer[Any]):
    user = UserSerializer()
    entitlement = EntitlementSerializer()
    purchase_status = serializers.ChoiceField(
        SubscriptionStatus.choices, help_text="The status of the submitted receipt's purchase."
    )


class AppStoreNotificationSerializer(serializers.Serializer[Any]):
    signed_payload = serializers.CharField()


class PubSubMessageSerializer(serializers.Serializer[Any]):
    message_id = serializers.CharField(max_length=200)
    data = serializers.CharField(source="encoded_data")  # type: ignore[assignment]


class GooglePlayNotificationSerializer(serializers.Serializer[Any]):
    message = PubSubMessageSerializer()
