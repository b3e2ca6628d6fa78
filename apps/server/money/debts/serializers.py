from typing import Any

from rest_framework import serializers

from core.serializers import BoundedDateField, NfcCharField, NfcModelSerializer
from money.debts.models import Debt, DebtDirection, DebtRepayment
from money.fields import MAX_NAME_LENGTH, AmountField


class DebtRepaymentSerializer(serializers.ModelSerializer[DebtRepayment]):
    id = serializers.UUIDField()
    debt_id = serializers.UUIDField()
    amount = AmountField()
    paid_on = BoundedDateField()

    class Meta:
        model = DebtRepayment
        fields = ["id", "debt_id", "amount", "paid_on"]


class DebtRepaymentPayloadSerializer(serializers.Serializer[Any]):
    counterparty = NfcCharField(max_length=MAX_NAME_LENGTH)
    amount = AmountField()
    direction = serializers.ChoiceField(DebtDirection.choices, help_text="That of the debt.")
    paid_on = BoundedDateField()


class DebtPayloadSerializer(NfcModelSerializer[Debt]):
    amount = AmountField()
    due_on = BoundedDateField(allow_null=True)

    class Meta:
        model = Debt
        fields = ["counterparty", "amount", "direction", "due_on"]


class DebtSerializer(DebtPayloadSerializer):
    id = serializers.UUIDField()
    remaining_amount = serializers.IntegerField(read_only=True)
    repayments = DebtRepaymentSerializer(many=True, read_only=True)

    class Meta:
        model = Debt
        fields = [
            "id",
            *DebtPayloadSerializer.Meta.fields,
            "settled",
            "remaining_amount",
            "repayments",
        ]


class CounterpartyTotalSerializer(serializers.Serializer[Any]):
    counterparty = serializers.CharField()
    direction = serializers.ChoiceField(DebtDirection.choices)
    remaining_amount = serializers.IntegerField()
    debt_count = serializers.IntegerField()


class DebtSummarySerializer(serializers.Serializer[Any]):
    owed_amount = serializers.IntegerField(help_text="What others owe the user.")
    owe_amount = serializers.IntegerField(help_text="What the user owes.")
    counterparty_totals = CounterpartyTotalSerializer(many=True, help_text="Largest amount first.")
