import re
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.codes import CODE_LENGTH
from accounts.models import AssistantKey, Tier, User
from accounts.selectors import list_active_assistant_keys
from core.serializers import NfcModelSerializer, TimeZoneField

# Django also accepts quoted names, IP literals, "localhost" and accented domains. Here those are
# typing errors, such as Telex turning "gmail" into "gmảil", and some cannot be encoded for SMTP.
DELIVERABLE_EMAIL_PATTERN = re.compile(r'[^"]+@[a-z0-9-]+(\.[a-z0-9-]+)+')


class NormalizedEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        email = super().to_internal_value(data).lower()
        if not (email.isascii() and DELIVERABLE_EMAIL_PATTERN.fullmatch(email)):
            self.fail("invalid")
        return email


class CodeField(serializers.CharField):
    """Ignores whitespace, which a pasted code such as "123 456" contains."""

    def to_internal_value(self, data: Any) -> str:
        return "".join(super().to_internal_value(data).split())


class AssistantKeyListField(serializers.ListField):
    child = serializers.ChoiceField(AssistantKey.choices)


class UserSerializer(NfcModelSerializer[User]):
    time_zone = TimeZoneField(required=False)
    tier = serializers.ChoiceField(Tier.choices, read_only=True)
    assistant_keys = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "display_name",
            "locale",
            "time_zone",
            "tier",
            "premium_until",
            "billing_account_id",
            "created_at",
            "assistant_keys",
        ]
        read_only_fields = ["email", "premium_until"]

    @extend_schema_field(AssistantKeyListField())
    def get_assistant_keys(self, user: User) -> list[AssistantKey]:
        return list_active_assistant_keys(user=user)


class ActiveAssistantsSerializer(serializers.Serializer[Any]):
    assistant_keys = AssistantKeyListField()


class SendCodeSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField(max_length=254)


class VerifyCodeSerializer(SendCodeSerializer):
    code = CodeField(min_length=CODE_LENGTH, max_length=CODE_LENGTH)


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField()


class TokenPairSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class SignInResultSerializer(TokenPairSerializer):
    user = UserSerializer()
