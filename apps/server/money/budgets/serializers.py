from typing import Any

from rest_framework import serializers

from core.serializers import BoundedDateField
from messaging.drafts import AttachmentSerializer
from money.budgets.models import Budget
from money.budgets.selectors import BudgetLevel
from money.categories import Category
from money.fields import AmountField, MonthField


class BudgetPayloadSerializer(serializers.ModelSerializer[Budget]):
    monthly_limit = AmountField()
    month = MonthField(
        validators=BoundedDateField.default_validators,
        help_text="The limit applies from this month on.",
    )

    class Meta:
        model = Budget
        fields = ["category", "monthly_limit", "month"]


class BudgetSerializer(BudgetPayloadSerializer):
    id = serializers.UUIDField()

    class Meta:
        model = Budget
        fields = ["id", *BudgetPayloadSerializer.Meta.fields]


class BudgetMonthSerializer(serializers.Serializer[Any]):
    month = MonthField(required=False, help_text="The default is the user's current month.")


class BudgetStatusSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    category = serializers.ChoiceField(Category.choices)
    month = MonthField()
    monthly_limit = serializers.IntegerField()
    spent_amount = serializers.IntegerField()
    remaining_amount = serializers.IntegerField(help_text="Negative when the limit is exceeded.")
    spent_percent = serializers.IntegerField()
    level = serializers.ChoiceField(BudgetLevel.choices)


class BudgetNoteAttachmentSerializer(AttachmentSerializer):
    attachment_type = "budgetNote"

    budget = BudgetStatusSerializer()
