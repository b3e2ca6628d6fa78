"""Answers questions about transactions, from the selectors of the Transactions tab."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from functools import cached_property

from django.db.models import QuerySet

from core.locales import format_integer
from messaging.drafts import JsonObject, ReplyDraft
from money.questions.scope import QuestionScope
from money.questions.serializers import (
    MoneyCategoriesAttachmentSerializer,
    MoneyPeriodsAttachmentSerializer,
    MoneyTransactionsAttachmentSerializer,
)
from money.transactions.models import Transaction, TransactionDirection
from money.transactions.selectors import (
    TransactionSummary,
    TransactionTotals,
    compute_totals,
    summarize_transactions,
)
from routing.queries.money import Topic
from routing.queries.money_periods import Period, Unit, build_period

MAX_BAR_COUNT = 6
DAYS_PER_WEEK = 7


@dataclass(frozen=True)
class PeriodTotal:
    first_day: date
    last_day: date
    amount: int


@dataclass(frozen=True)
class Matches:
    """The transactions of a question's period. There is at least one."""

    transactions: QuerySet[Transaction]
    totals: TransactionTotals

    @cached_property
    def summary(self) -> TransactionSummary:
        return summarize_transactions(self.transactions)

    @property
    def amount(self) -> int:
        """The total of a question that has one direction."""
        return self.totals.income + self.totals.expense


def answer_total(scope: QuestionScope, matches: Matches) -> ReplyDraft:
    attachment = _build_breakdown(scope, matches)
    amount, condition = scope.format_amount(matches.amount), scope.question.amount_condition
    if condition is None:
        return scope.build_reply("total", attachment, amount=amount)
    return scope.build_reply(
        "threshold_reached" if matches.amount >= condition.value else "threshold_not_reached",
        attachment,
        amount=amount,
        threshold=scope.format_amount(condition.value),
    )


def answer_balance(scope: QuestionScope, matches: Matches) -> ReplyDraft:
    income, expense = matches.totals.income, matches.totals.expense
    return scope.build_reply(
        "surplus" if income >= expense else "deficit",
        _build_categories(
            matches, TransactionDirection.OUT if expense else TransactionDirection.IN
        ),
        income=scope.format_amount(income),
        expense=scope.format_amount(expense),
        difference=scope.format_amount(abs(income - expense)),
    )


def answer_list(scope: QuestionScope, matches: Matches) -> ReplyDraft:
    attachment = _build_rows(scope, matches, matches.transactions)
    count = format_integer(matches.totals.transaction_count, scope.user.locale)
    if matches.totals.income and matches.totals.expense:
        return scope.build_reply("mixed_list", attachment, count=count)
    return scope.build_reply(
        "list", attachment, count=count, amount=scope.format_amount(matches.amount)
    )


def answer_first_row(scope: QuestionScope, matches: Matches) -> ReplyDraft:
    """Answer Topic.LARGEST, Topic.SMALLEST or Topic.LATEST."""
    topic, transactions = scope.question.topic, matches.transactions
    if topic is not Topic.LATEST:
        ordering = "-amount" if topic is Topic.LARGEST else "amount"
        transactions = transactions.order_by(ordering, "-occurred_on")
    first = transactions[0]
    return scope.build_reply(
        topic,
        _build_rows(scope, matches, transactions),
        note=first.note or scope.get_category_name(first.category),
        amount=scope.format_amount(first.amount),
        day=scope.describe_period(build_period("day", first.occurred_on)),
    )


def answer_top_category(scope: QuestionScope, matches: Matches) -> ReplyDraft:
    top = matches.summary.category_totals[-1 if scope.question.is_lowest_first else 0]
    return scope.build_reply(
        "top_category",
        _build_categories(matches, top.direction),
        extreme=_describe_extreme(scope),
        category=scope.get_category_name(top.category),
        amount=scope.format_amount(top.amount),
        total=scope.format_amount(matches.amount),
    )


def answer_peak(scope: QuestionScope, matches: Matches) -> ReplyDraft:
    unit: Unit = "day" if scope.question.topic is Topic.PEAK_DAY else "month"
    totals = _sum_by_unit(matches, unit).most_common()
    if scope.question.is_lowest_first:
        totals.reverse()
    peak, amount = totals[0]
    return scope.build_reply(
        "peak",
        _build_bars(dict(totals[:MAX_BAR_COUNT])),
        extreme=_describe_extreme(scope),
        peak=scope.describe_period(peak),
        amount=scope.format_amount(amount),
    )


def answer_average(scope: QuestionScope, matches: Matches) -> ReplyDraft:
    """Divide by the elapsed part of the period, which starts at the first record if it is open."""
    period, unit = scope.question.period, scope.question.average_unit
    days = [total.date for total in matches.summary.day_totals]
    first_day = period.first_day if period else days[-1]
    last_day = max(min(period.last_day, scope.today) if period else scope.today, days[0])
    elapsed = Period(first_day, last_day)
    unit_counts = {
        "day": elapsed.day_count,
        "week": max(elapsed.day_count / DAYS_PER_WEEK, 1),
        "month": (last_day.year - first_day.year) * 12 + last_day.month - first_day.month + 1,
    }
    return scope.build_reply(
        "average",
        _build_breakdown(scope, matches),
        amount=scope.format_amount(round(matches.amount / unit_counts[unit])),
        unit=scope.render_phrase(f"per_{unit}"),
        period=scope.describe_period(elapsed),
    )


def answer_comparison(scope: QuestionScope, period: Period, baseline_period: Period) -> ReplyDraft:
    totals = [compute_totals(scope.list_transactions(item)) for item in (period, baseline_period)]
    amount, baseline_amount = (total.income + total.expense for total in totals)
    if not amount and not baseline_amount:
        return scope.build_reply("no_transactions")
    relation = "more" if amount > baseline_amount else "less"
    return scope.build_reply(
        "compared_equal" if amount == baseline_amount else f"compared_{relation}",
        _build_bars({period: amount, baseline_period: baseline_amount}),
        amount=scope.format_amount(amount),
        difference=scope.format_amount(abs(amount - baseline_amount)),
        baseline_amount=scope.format_amount(baseline_amount),
        baseline_period=scope.describe_period(baseline_period),
    )


def find_matches(scope: QuestionScope) -> Matches | None:
    transactions = scope.list_transactions(scope.question.period)
    totals = compute_totals(transactions)
    return Matches(transactions, totals) if totals.transaction_count else None


def _describe_extreme(scope: QuestionScope) -> str:
    return scope.render_phrase("least" if scope.question.is_lowest_first else "most")


def _sum_by_unit(matches: Matches, unit: Unit) -> Counter[Period]:
    amounts: Counter[Period] = Counter()
    for total in matches.summary.day_totals:
        amounts[build_period(unit, total.date)] += abs(total.net_amount)
    return amounts


def _build_breakdown(scope: QuestionScope, matches: Matches) -> JsonObject:
    """Return the categories; for a single one, its months or, within one month, its rows."""
    category_totals = matches.summary.category_totals
    has_keyword = scope.question.subject.keyword and not scope.question.is_subject_excluded
    if len(category_totals) > 1 and not has_keyword:
        return _build_categories(matches, category_totals[0].direction)
    month_amounts = _sum_by_unit(matches, "month")
    period = scope.question.period
    if period and period.day_count > 31 and 1 < len(month_amounts) <= MAX_BAR_COUNT:
        return _build_bars(month_amounts)
    return _build_rows(scope, matches, matches.transactions)


def _build_categories(matches: Matches, direction: str) -> JsonObject:
    totals = [total for total in matches.summary.category_totals if total.direction == direction]
    return MoneyCategoriesAttachmentSerializer.build_attachment(category_totals=totals)


def _build_bars(amounts: dict[Period, int]) -> JsonObject:
    periods = sorted(amounts, key=lambda period: period.first_day)
    totals = [PeriodTotal(period.first_day, period.last_day, amounts[period]) for period in periods]
    return MoneyPeriodsAttachmentSerializer.build_attachment(period_totals=totals)


def _build_rows(
    scope: QuestionScope, matches: Matches, ordered: QuerySet[Transaction]
) -> JsonObject:
    rows = list(ordered[: scope.question.row_count])
    return MoneyTransactionsAttachmentSerializer.build_attachment(
        transactions=rows, omitted_count=matches.totals.transaction_count - len(rows)
    )
