"""Django discovers the models of every resource package through this module."""

from money.transactions.models import LearnedCategory, Transaction

__all__ = ["LearnedCategory", "Transaction"]
