"""Answers questions about what remains of budgets, debts and splits."""

from messaging.drafts import ReplyDraft
from money.budgets.selectors import list_budget_statuses
from money.debts.models import DebtDirection
from money.debts.selectors import find_counterparty_totals, summarize_debts
from money.questions.scope import QuestionScope
from money.questions.serializers import (
    MoneyBudgetsAttachmentSerializer,
    MoneyDebtsAttachmentSerializer,
    MoneySharesAttachmentSerializer,
)
from routing.queries.money import MAX_ROW_COUNT
from routing.queries.money_periods import build_period


def answer_budgets(scope: QuestionScope) -> ReplyDraft:
    period = scope.question.period
    category = None if scope.question.is_subject_excluded else scope.question.subject.category
    month = build_period("month", min(period.last_day, scope.today) if period else scope.today)
    budgets = list_budget_statuses(user=scope.user, month=month.first_day, category=category)
    parameters = {
        "period": scope.describe_period(month),
        "subject": f" {scope.get_category_name(category)}" if category else "",
    }
    if not budgets:
        return scope.build_reply("no_budgets", None, **parameters)
    attachment = MoneyBudgetsAttachmentSerializer.build_attachment(budgets=budgets)
    # The budgets are ordered by their spent share, so only the first needs checking.
    first = budgets[0]
    if first.remaining_amount < 0:
        parameters["subject"] = f" {scope.get_category_name(first.category)}"
        amount = scope.format_amount(-first.remaining_amount)
        return scope.build_reply("budget_exceeded", attachment, amount=amount, **parameters)
    return scope.build_reply(
        "budget_remaining",
        attachment,
        amount=scope.format_amount(sum(budget.remaining_amount for budget in budgets)),
        limit=scope.format_amount(sum(budget.monthly_limit for budget in budgets)),
        **parameters,
    )


def answer_debts(scope: QuestionScope) -> ReplyDraft:
    name = scope.question.person
    person_totals = find_counterparty_totals(user=scope.user, name=name) if name else []
    totals = person_totals or summarize_debts(user=scope.user).counterparty_totals
    if not totals:
        return scope.build_reply("no_debts")
    attachment = MoneyDebtsAttachmentSerializer.build_attachment(
        counterparty_totals=totals[:MAX_ROW_COUNT],
        omitted_count=len(totals[MAX_ROW_COUNT:]),
    )
    if name.istitle() and not person_totals:
        return scope.build_reply("no_debts_with_person", attachment, name=name)
    if len(totals) == 1:
        amount = scope.format_amount(totals[0].remaining_amount)
        key = f"debt_{totals[0].direction}"
        return scope.build_reply(key, attachment, name=totals[0].counterparty, amount=amount)
    amounts = {
        direction: scope.format_amount(
            sum(total.remaining_amount for total in totals if total.direction == direction)
        )
        for direction in DebtDirection.values
    }
    return scope.build_reply("debts", attachment, **amounts)


def answer_splits(scope: QuestionScope) -> ReplyDraft:
    shares = [
        {"title": split.title, **member}
        for split in scope.user.splits.filter(members__contains=[{"paid": False}])
        for member in split.members
        if not member["paid"]
    ]
    if not shares:
        return scope.build_reply("no_unpaid_shares")
    attachment = MoneySharesAttachmentSerializer.build_attachment(
        shares=shares[:MAX_ROW_COUNT], omitted_count=len(shares[MAX_ROW_COUNT:])
    )
    amount = scope.format_amount(sum(share["share"] for share in shares))
    return scope.build_reply("unpaid_shares", attachment, amount=amount)
