"""The attachments that POST /photos adds to the chat."""

from rest_framework import serializers

from chat.feature import ChatFeature
from messaging.drafts import AttachmentSerializer, JsonObject


class PhotoAttachmentSerializer(AttachmentSerializer):
    attachment_type = "photo"

    photo_id = serializers.UUIDField(help_text="GET /photos/{id} returns the image.")
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class ReceiptItemSerializer(serializers.Serializer[JsonObject]):
    name = serializers.CharField()
    amount = serializers.IntegerField(help_text="The price of the whole quantity.")


class ReceiptDetailsSerializer(serializers.Serializer[JsonObject]):
    merchant = serializers.CharField(allow_null=True)
    items = ReceiptItemSerializer(many=True, help_text="They need not add up to the total.")
    is_total_uncertain = serializers.BooleanField()


class ReceiptAttachmentSerializer(AttachmentSerializer, ReceiptDetailsSerializer):
    attachment_type = "receipt"


FEATURE = ChatFeature(attachment_types=[PhotoAttachmentSerializer, ReceiptAttachmentSerializer])
