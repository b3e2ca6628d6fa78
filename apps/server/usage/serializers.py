from typing import Any

from rest_framework import serializers

from accounts.models import Tier
from subscriptions.limits import DAILY_PHOTO_LIMITS, FREE_TRANSACTION_LIMIT


# The app's paywall reads the limits of both tiers from these bounds in the generated schema.
class UsageSerializer(serializers.Serializer[Any]):
    transaction_count = serializers.IntegerField()
    transaction_limit = serializers.IntegerField(
        allow_null=True, max_value=FREE_TRANSACTION_LIMIT, help_text="Null for Premium."
    )
    photos_today = serializers.IntegerField()
    photo_limit = serializers.IntegerField(
        min_value=DAILY_PHOTO_LIMITS[Tier.FREE], max_value=DAILY_PHOTO_LIMITS[Tier.PREMIUM]
    )
