from typing import Any

from django.core.files.uploadedfile import UploadedFile
from django.utils import timezone
from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from chat.features.photos import ReceiptDetailsSerializer
from chat.serializers import ExchangeSerializer, OffsetDateTimeField
from nutrition.serializers import MealPayloadSerializer
from photos.images import MAX_FILE_SIZE, build_size_error
from photos.models import PhotoKind, PhotoUpload


class PhotoUploadSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="photo_id")
    kind = serializers.ChoiceField(PhotoKind.choices)
    sent_at = OffsetDateTimeField(
        default=timezone.now, help_text="When the photo was queued. The default is now."
    )
    # An empty file gets the same error as any other file that is not an image.
    image = serializers.FileField(source="file", allow_empty_file=True)

    def validate_image(self, file: "UploadedFile[bytes]") -> "UploadedFile[bytes]":
        if (file.size or 0) > MAX_FILE_SIZE:
            raise build_size_error()
        return file


class ParsedReceiptSerializer(ReceiptDetailsSerializer):
    total = serializers.IntegerField()
    date = serializers.DateField(allow_null=True)


@extend_schema_field(
    PolymorphicProxySerializer(
        "ParsedPhoto",
        [ParsedReceiptSerializer, MealPayloadSerializer],
        resource_type_field_name=None,
    )
)
class ParsedPhotoField(serializers.JSONField):
    """Stored as the output of the serializer for the photo's kind."""


class PhotoResultSerializer(ExchangeSerializer):
    photo_id = serializers.UUIDField()
    parsed = ParsedPhotoField()


class PendingPhotoSerializer(serializers.Serializer[PhotoUpload]):
    photo_id = serializers.UUIDField(source="id")
