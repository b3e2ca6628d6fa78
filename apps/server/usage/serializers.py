from typing import Any

from rest_framework import serializers


class UsageSerializer(serializers.Serializer[Any]):
    transaction_count = serializers.IntegerField()
    transaction_limit = serializers.IntegerField(allow_null=True, help_text="Null for Premium.")
    photos_today = serializers.IntegerField()
    photo_limit = serializers.IntegerField()
