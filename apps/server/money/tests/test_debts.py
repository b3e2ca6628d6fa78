from uuid import uuid4

from accounts.tests.clients import SignedInClient
from core.tests.concurrency import run_concurrently
from money.tests.factories import DebtFactory, DebtRepaymentFactory


def post_repayment(client, debt, amount):
    body = {"id": str(uuid4()), "debtId": str(debt.id), "amount": amount, "paidOn": "2027-01-14"}
    return client.post("/debt-repayments", body)


def get_balance(client, debt):
    body = client.get(f"/debts/{debt.id}").json()
    return body["remainingAmount"], body["settled"]


def test_partial_repayment_reduces_the_remaining_amount(api_client, user):
    debt = DebtFactory(user=user)

    post_repayment(api_client, debt, 500_000)

    assert get_balance(api_client, debt) == (1_500_000, False)


def test_full_repayment_settles_the_debt(api_client, user):
    debt = DebtFactory(user=user)

    post_repayment(api_client, debt, 2_000_000)

    assert get_balance(api_client, debt) == (0, True)


def test_deleting_the_last_repayment_reopens_the_debt(api_client, user):
    debt = DebtFactory(user=user)
    repayment = post_repayment(api_client, debt, 2_000_000).json()

    api_client.delete(f"/debt-repayments/{repayment['id']}")

    assert get_balance(api_client, debt) == (2_000_000, False)


def test_raising_a_repaid_debt_reopens_it(api_client, user):
    debt = DebtFactory(user=user)
    post_repayment(api_client, debt, 2_000_000)

    api_client.patch(f"/debts/{debt.id}", {"amount": 2_100_000})

    assert get_balance(api_client, debt) == (100_000, False)


def test_fully_repaid_debt_cannot_be_unsettled(api_client, user):
    debt = DebtFactory(user=user)
    post_repayment(api_client, debt, 2_000_000)

    response = api_client.patch(f"/debts/{debt.id}", {"settled": False})

    assert response.json()["code"] == "debt_fully_repaid"


def test_excess_repayment_is_refused_with_the_remaining_amount(api_client, user):
    response = post_repayment(api_client, DebtFactory(user=user), 2_000_001)

    assert "chỉ còn 2.000.000 ₫" in response.json()["message"]


def test_amount_cannot_fall_below_the_repayments(api_client, user):
    debt = DebtRepaymentFactory(user=user).debt

    response = api_client.patch(f"/debts/{debt.id}", {"amount": 499_999})

    assert response.json()["code"] == "debt_below_repayments"


def test_repayment_of_another_users_debt_returns_404(api_client):
    assert post_repayment(api_client, DebtFactory(), 1_000).status_code == 404


def test_concurrent_repayments_cannot_exceed_the_debt(transactional_db, user):
    debt = DebtFactory(user=user)

    run_concurrently(lambda: post_repayment(SignedInClient(user), debt, 1_500_000), thread_count=3)

    assert debt.repayments.count() == 1


def test_summary_totals_the_unsettled_debts_of_each_person(api_client, user):
    for counterparty in ("Hà", "hà", "Hạ"):
        DebtFactory(user=user, counterparty=counterparty, amount=10**12)
    DebtFactory(user=user, counterparty="Hà", settled=True)

    totals = api_client.get("/debts/summary").json()["counterpartyTotals"]

    assert [(total["counterparty"], total["remainingAmount"]) for total in totals] == [
        ("Hà", 2_000_000_000_000),
        ("Hạ", 1_000_000_000_000),
    ]


def test_pages_list_owed_then_owing_then_settled_debts(api_client, user):
    DebtFactory(user=user, counterparty="An")
    DebtFactory(user=user, counterparty="Bảo", direction="owe")
    DebtFactory(user=user, counterparty="Chi", settled=True)

    first_page = api_client.get("/debts?limit=1").json()
    second_page = api_client.get("/debts", {"cursor": first_page["next"]}).json()

    debts = first_page["results"] + second_page["results"]
    assert [debt["counterparty"] for debt in debts] == ["An", "Bảo", "Chi"]
