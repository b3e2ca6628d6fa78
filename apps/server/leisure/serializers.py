from typing import Any

from rest_framework import serializers

from core.serializers import NfcCharField
from leisure.sentences import MAX_QUERY_LENGTH


class CatalogQuerySerializer(serializers.Serializer[Any]):
    q = NfcCharField(max_length=MAX_QUERY_LENGTH, allow_blank=True, default="")


class WorkRatingSerializer(serializers.Serializer[Any]):
    value = serializers.FloatField()
    scale = serializers.IntegerField()


class WorkSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    title = serializers.CharField()
    author = serializers.CharField(allow_blank=True)
    year = serializers.IntegerField(allow_null=True)
    synopsis = serializers.CharField(allow_blank=True)
    rating = WorkRatingSerializer(allow_null=True)
    url = serializers.CharField(allow_blank=True)
    source_name = serializers.CharField()


class CatalogResultSerializer(serializers.Serializer[Any]):
    works = WorkSerializer(many=True)
    fetched_at = serializers.DateTimeField()
    has_fetch_failed = serializers.BooleanField()
    is_suggestion = serializers.BooleanField()
