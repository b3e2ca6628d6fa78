from typing import Any

from rest_framework import serializers

from core.serializers import BoundedDateField, NfcCharField, NfcModelSerializer
from money.categories import Category
from money.fields import AmountField, MonthField
from money.transactions.models import Transaction, TransactionDirection

MAX_SEARCH_LENGTH = 100


class TransactionPayloadSerializer(NfcModelSerializer[Transaction]):
    """The fields that the user edits, on a confirm card or in the form."""

    amount = AmountField()
    occurred_on = BoundedDateField()

    class Meta:
        model = Transaction
        fields = ["amount", "direction", "category", "note", "occurred_on"]


class TransactionSerializer(TransactionPayloadSerializer):
    id = serializers.UUIDField()

    class Meta:
        model = Transaction
        fields = ["id", *TransactionPayloadSerializer.Meta.fields, "source", "created_at"]
        read_only_fields = ["source", "created_at"]


class TransactionFilterSerializer(serializers.Serializer[Any]):
    month = MonthField(required=False, help_text="Without it, every month is included.")
    search = NfcCharField(
        required=False,
        allow_blank=True,
        max_length=MAX_SEARCH_LENGTH,
        help_text="Word prefixes of the note, ignoring case and diacritics, or an amount.",
    )
    category = serializers.ChoiceField(Category.choices, required=False)
    direction = serializers.ChoiceField(TransactionDirection.choices, required=False)


class CategoryTotalSerializer(serializers.Serializer[Any]):
    direction = serializers.ChoiceField(TransactionDirection.choices)
    category = serializers.ChoiceField(Category.choices)
    amount = serializers.IntegerField()


class DayTotalSerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    net_amount = serializers.IntegerField(help_text="Income minus expense.")


class TransactionTotalsSerializer(serializers.Serializer[Any]):
    income = serializers.IntegerField()
    expense = serializers.IntegerField()
    transaction_count = serializers.IntegerField()


class TransactionSummarySerializer(TransactionTotalsSerializer):
    category_totals = CategoryTotalSerializer(many=True, help_text="Largest amount first.")
    day_totals = DayTotalSerializer(many=True, help_text="Newest day first.")
