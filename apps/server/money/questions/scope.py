"""Selects the transactions that a question is about, and words that selection."""

import calendar
from dataclasses import dataclass
from datetime import date

from django.db.models import Q, QuerySet

from accounts.models import User
from messaging.catalogue import render_text
from messaging.drafts import JsonObject, ReplyDraft
from messaging.formatting import format_amount
from money.transactions.models import Transaction
from money.transactions.search import build_phrase_filter
from money.transactions.selectors import list_transactions
from routing.queries.money import MoneyQuestion, Topic
from routing.queries.money_periods import Period

AMOUNT_LOOKUPS = {"above": "amount__gt", "below": "amount__lt", "equal": "amount"}
RELATIVE_DAY_KEYS = {0: "today", 1: "yesterday"}


@dataclass(frozen=True)
class QuestionScope:
    user: User
    question: MoneyQuestion
    today: date

    def list_transactions(self, period: Period | None) -> QuerySet[Transaction]:
        condition = self.question.amount_condition
        transactions = list_transactions(user=self.user, direction=self.question.direction)
        if period:
            transactions = transactions.filter(
                occurred_on__range=(period.first_day, period.last_day)
            )
        if condition and self.question.topic is not Topic.TOTAL:
            transactions = transactions.filter(
                **{AMOUNT_LOOKUPS[condition.relation]: condition.value}
            )
        subject_filter = self._build_subject_filter(transactions)
        if self.question.is_subject_excluded:
            return transactions.exclude(subject_filter)
        return transactions.filter(subject_filter)

    def _build_subject_filter(self, transactions: QuerySet[Transaction]) -> Q:
        subject = self.question.subject
        category_filter = Q(category=subject.category) if subject.category else Q()
        if not subject.keyword:
            return category_filter
        keyword_filter = build_phrase_filter(subject.spellings)
        # One syllable is ambiguous: the "nước" of a water bill is also in "nước mía".
        is_ambiguous = subject.category and " " not in subject.keyword
        if is_ambiguous and transactions.filter(keyword_filter & category_filter).exists():
            return keyword_filter & category_filter
        return keyword_filter

    def build_reply(
        self, name: str, attachment: JsonObject | None = None, /, **parameters: object
    ) -> ReplyDraft:
        """Return the reply `name`, which can also use {verb}, {subject} and {period}."""
        common_parameters = {
            "verb": self.render_phrase("received" if self.question.direction == "in" else "spent"),
            "subject": self._describe_subject(),
            "period": self.describe_period(self.question.period),
        }
        return ReplyDraft(
            f"money_questions.{name}", common_parameters | parameters, attachment=attachment
        )

    def format_amount(self, amount: int) -> str:
        return format_amount(amount, locale=self.user.locale)

    def get_category_name(self, category: str) -> str:
        return render_text(f"categories.{category}", locale=self.user.locale)

    def render_phrase(self, name: str, **parameters: object) -> str:
        return render_text(f"money_phrases.{name}", locale=self.user.locale, parameters=parameters)

    def describe_period(self, period: Period | None) -> str:
        if period is None:
            return self.render_phrase("all_time")
        first_day = period.first_day
        if period.unit == "day":
            key = RELATIVE_DAY_KEYS.get((self.today - first_day).days, "day")
            return self.render_phrase(key, day=f"{first_day:%d/%m/%Y}")
        if period.unit in ("month", "year"):
            is_english = self.user.locale == "en"
            month = calendar.month_name[first_day.month] if is_english else first_day.month
            return self.render_phrase(period.unit, month=month, year=first_day.year)
        return self.render_phrase(
            "range", first_day=f"{first_day:%d/%m/%Y}", last_day=f"{period.last_day:%d/%m/%Y}"
        )

    def _describe_subject(self) -> str:
        """Return a phrase with a leading space, or "" for a question about every transaction."""
        subject = self.question.subject
        prefix = "excluded_" if self.question.is_subject_excluded else ""
        if subject.keyword:
            return " " + self.render_phrase(f"{prefix}keyword", keyword=subject.keyword)
        if subject.category:
            name = self.get_category_name(subject.category)
            return " " + self.render_phrase(f"{prefix}category", category=name)
        return ""
