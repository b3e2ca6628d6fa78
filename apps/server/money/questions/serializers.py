from typing import Any

from rest_framework import serializers

from messaging.drafts import AttachmentSerializer
from money.budgets.serializers import BudgetStatusSerializer
from money.debts.serializers import CounterpartyTotalSerializer
from money.transactions.serializers import CategoryTotalSerializer, TransactionSerializer


class PeriodTotalSerializer(serializers.Serializer[Any]):
    first_day = serializers.DateField()
    last_day = serializers.DateField()
    amount = serializers.IntegerField()


class UnpaidShareSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    name = serializers.CharField()
    share = serializers.IntegerField()


class MoneyCategoriesAttachmentSerializer(AttachmentSerializer):
    attachment_type = "moneyCategories"

    category_totals = CategoryTotalSerializer(many=True)


class MoneyPeriodsAttachmentSerializer(AttachmentSerializer):
    attachment_type = "moneyPeriods"

    period_totals = PeriodTotalSerializer(many=True, help_text="Oldest first.")


class MoneyTransactionsAttachmentSerializer(AttachmentSerializer):
    attachment_type = "moneyTransactions"

    transactions = TransactionSerializer(many=True)
    omitted_count = serializers.IntegerField()


class MoneyBudgetsAttachmentSerializer(AttachmentSerializer):
    attachment_type = "moneyBudgets"

    budgets = BudgetStatusSerializer(many=True)


class MoneyDebtsAttachmentSerializer(AttachmentSerializer):
    attachment_type = "moneyDebts"

    counterparty_totals = CounterpartyTotalSerializer(many=True)
    omitted_count = serializers.IntegerField()


class MoneySharesAttachmentSerializer(AttachmentSerializer):
    attachment_type = "moneyShares"

    shares = UnpaidShareSerializer(many=True)
    omitted_count = serializers.IntegerField()


class MoneyExportAttachmentSerializer(AttachmentSerializer):
    attachment_type = "moneyExport"
