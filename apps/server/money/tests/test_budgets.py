from datetime import date
from uuid import uuid4

import pytest

from messaging.models import Message
from money.tests.factories import BudgetFactory, TransactionFactory, build_transaction_payload


def post_budget(client, month, monthly_limit):
    body = {"id": str(uuid4()), "category": "food", "month": month, "monthlyLimit": monthly_limit}
    return client.post("/budgets", body)


def list_limits(client, month):
    return [budget["monthlyLimit"] for budget in client.get(f"/budgets?month={month}").json()]


def post_expense(client, amount, **fields):
    return client.post("/transactions", build_transaction_payload(amount=amount, **fields)).json()


def list_noted_percents():
    return [
        note.attachment["budget"]["spent_percent"] for note in Message.objects.order_by("sequence")
    ]


def test_limit_continues_into_later_months_only(api_client):
    post_budget(api_client, "2027-01", 3_000_000)

    assert list_limits(api_client, "2026-12") == []
    assert list_limits(api_client, "2028-06") == [3_000_000]


def test_change_applies_from_its_month_on(api_client):
    post_budget(api_client, "2027-01", 1_000)
    post_budget(api_client, "2027-03", 3_000)
    post_budget(api_client, "2027-02", 2_000)

    assert [list_limits(api_client, f"2027-0{month}") for month in (1, 2, 3)] == [
        [1_000],
        [2_000],
        [2_000],
    ]


def test_delete_leaves_earlier_months_alone(api_client, user):
    budget = BudgetFactory(user=user)

    api_client.delete(f"/budgets/{budget.id}?month=2027-02")

    assert [list_limits(api_client, f"2027-0{month}") for month in (1, 2, 3)] == [
        [1_000_000],
        [],
        [],
    ]


def test_spent_amount_equals_the_summary_at_month_boundaries(api_client, user):
    BudgetFactory(user=user)
    for day in (date(2026, 12, 31), date(2027, 1, 1), date(2027, 1, 31), date(2027, 2, 1)):
        TransactionFactory(user=user, amount=10**12, occurred_on=day)

    [budget] = api_client.get("/budgets?month=2027-01").json()
    summary = api_client.get("/transactions/summary?month=2027-01").json()

    assert budget["spentAmount"] == summary["expense"] == 2_000_000_000_000


def test_spent_amount_excludes_income_other_categories_and_other_users(api_client, user):
    BudgetFactory(user=user)
    TransactionFactory(user=user, direction="in")
    TransactionFactory(user=user, category="bills")
    TransactionFactory()

    assert api_client.get("/budgets?month=2027-01").json()[0]["remainingAmount"] == 1_000_000


@pytest.mark.parametrize(
    ("monthly_limit", "expected_status"), [(0, 400), (10**12, 201), (10**12 + 1, 400)]
)
def test_limit_range(api_client, monthly_limit, expected_status):
    assert post_budget(api_client, "2027-01", monthly_limit).status_code == expected_status


def test_each_threshold_is_noted_once(api_client, user):
    BudgetFactory(user=user)

    for amount in (799_999, 1, 100_000, 100_000, 100_000):
        post_expense(api_client, amount)

    assert list_noted_percents() == [80, 100]


def test_lower_threshold_is_not_noted_after_the_higher(api_client, user):
    BudgetFactory(user=user)
    expense = post_expense(api_client, 1_200_000)

    api_client.patch(f"/transactions/{expense['id']}", {"amount": 900_000})

    assert list_noted_percents() == [120]


def test_edit_into_a_budgeted_category_is_noted(api_client, user):
    BudgetFactory(user=user)
    expense = post_expense(api_client, 900_000, category="other")

    api_client.patch(f"/transactions/{expense['id']}", {"category": "food"})

    assert list_noted_percents() == [90]


def test_next_month_is_noted_again(api_client, user):
    BudgetFactory(user=user)

    post_expense(api_client, 800_000)
    post_expense(api_client, 850_000, occurredOn="2027-02-01")

    assert list_noted_percents() == [80, 85]
