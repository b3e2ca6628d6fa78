from collections import Counter
from dataclasses import dataclass
from datetime import date

from django.db.models import Count, Q, QuerySet, Sum

from accounts.models import User
from money.months import get_month_range
from money.transactions.models import LearnedCategory, Transaction, TransactionDirection
from money.transactions.search import build_search_filter

# Bounds the rows that every chat message loads.
MAX_LEARNED_CATEGORY_COUNT = 500


@dataclass(frozen=True)
class CategoryTotal:
    direction: str
    category: str
    amount: int


@dataclass(frozen=True)
class DayTotal:
    date: date
    net_amount: int


@dataclass(frozen=True)
class TransactionTotals:
    income: int
    expense: int
    transaction_count: int


@dataclass(frozen=True)
class TransactionSummary(TransactionTotals):
    # Largest amount first.
    category_totals: list[CategoryTotal]
    # Newest day first.
    day_totals: list[DayTotal]


def list_transactions(
    *,
    user: User,
    month: date | None = None,
    search: str = "",
    category: str | None = None,
    direction: str | None = None,
) -> QuerySet[Transaction]:
    transactions = Transaction.objects.filter(user=user).order_by(
        "-occurred_on", "-created_at", "-id"
    )
    if month is not None:
        transactions = transactions.filter(occurred_on__range=get_month_range(month))
    if search:
        transactions = transactions.filter(build_search_filter(search))
    if category:
        transactions = transactions.filter(category=category)
    if direction:
        transactions = transactions.filter(direction=direction)
    return transactions


def summarize_transactions(transactions: QuerySet[Transaction]) -> TransactionSummary:
    """Return the totals of transactions. They come from one query, so they always agree."""
    groups = (
        transactions.order_by()
        .values_list("occurred_on", "direction", "category")
        .annotate(total=Sum("amount"), row_count=Count("*"))
    )
    transaction_count = 0
    by_direction: Counter[str] = Counter()
    by_category: Counter[tuple[str, str]] = Counter()
    by_day: Counter[date] = Counter()
    for day, direction, category, total, row_count in groups:
        transaction_count += row_count
        by_direction[direction] += total
        by_category[direction, category] += total
        by_day[day] += total if direction == TransactionDirection.IN else -total
    category_totals = [CategoryTotal(*key, amount) for key, amount in by_category.items()]
    return TransactionSummary(
        income=by_direction[TransactionDirection.IN],
        expense=by_direction[TransactionDirection.OUT],
        transaction_count=transaction_count,
        category_totals=sorted(category_totals, key=lambda total: (-total.amount, total.category)),
        day_totals=[DayTotal(day, by_day[day]) for day in sorted(by_day, reverse=True)],
    )


def compute_totals(transactions: QuerySet[Transaction]) -> TransactionTotals:
    """Return the totals without the daily breakdown, whose size grows with the date range."""
    totals = transactions.aggregate(
        income=Sum("amount", filter=Q(direction=TransactionDirection.IN), default=0),
        expense=Sum("amount", filter=Q(direction=TransactionDirection.OUT), default=0),
        transaction_count=Count("*"),
    )
    return TransactionTotals(**totals)


def get_learned_categories(*, user: User) -> dict[str, str]:
    """Return the category by item key, for the user's most recent category changes."""
    rows = LearnedCategory.objects.filter(user=user).order_by("-updated_at")
    return dict(rows.values_list("item_key", "category")[:MAX_LEARNED_CATEGORY_COUNT])
