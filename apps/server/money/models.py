"""Django discovers the models of every resource package through this module."""

from money.budgets.models import Budget, BudgetNote
from money.debts.models import Debt, DebtRepayment
from money.splits.models import Split
from money.transactions.models import DeletedTransaction, LearnedCategory, Transaction

__all__ = [
    "Budget",
    "BudgetNote",
    "Debt",
    "DebtRepayment",
    "DeletedTransaction",
    "LearnedCategory",
    "Split",
    "Transaction",
]
