import unicodedata
from datetime import date

import pytest

from money.tests.factories import TransactionFactory, build_transaction_payload
from money.transactions.models import Transaction
from money.transactions.selectors import get_learned_categories


def list_notes(response):
    return [row["note"] for row in response.json()["results"]]


def test_created_transaction_has_the_manual_source(api_client):
    payload = build_transaction_payload(source="photo")

    response = api_client.post("/transactions", payload)

    assert response.status_code == 201
    assert response.json().items() >= {**payload, "source": "manual"}.items()


@pytest.mark.parametrize("amount", [1, 3_000_000_000, 10**12])
def test_amount_is_stored_exactly(api_client, amount):
    api_client.post("/transactions", build_transaction_payload(amount=amount))

    assert Transaction.objects.get().amount == amount


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("amount", 0),
        ("amount", 10**12 + 1),
        ("amount", 1.5),
        ("amount", "95.000"),
        ("direction", "sideways"),
        ("category", "pets"),
        ("note", "a" * 501),
        ("note", "a\x00"),
        ("occurredOn", "2027-02-30"),
        ("occurredOn", "0027-01-13"),
    ],
)
def test_invalid_field_returns_400_that_names_it(api_client, field_name, value):
    response = api_client.post("/transactions", build_transaction_payload(**{field_name: value}))

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field_name]


def test_note_is_stored_in_nfc(api_client):
    note = unicodedata.normalize("NFD", "Tiền điện")

    api_client.post("/transactions", build_transaction_payload(note=note))

    assert Transaction.objects.get().note == "Tiền điện"


def test_repeated_create_does_not_recreate_a_deleted_transaction(api_client):
    payload = build_transaction_payload()
    api_client.post("/transactions", payload)
    api_client.delete(f"/transactions/{payload['id']}")

    response = api_client.post("/transactions", payload)

    assert response.status_code == 201
    assert Transaction.objects.count() == 0


def test_month_list_has_its_first_and_last_day_newest_first(api_client, user):
    for day in ("2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01"):
        TransactionFactory(user=user, occurred_on=day, note=day)

    response = api_client.get("/transactions?month=2027-01")

    assert list_notes(response) == ["2027-01-31", "2027-01-01"]


def test_next_page_continues_within_a_day_after_an_insert(api_client, user):
    for note in "abc":
        TransactionFactory(user=user, note=note)
    first_page = api_client.get("/transactions", {"month": "2027-01", "limit": 2})
    TransactionFactory(user=user, note="d")

    second_page = api_client.get(
        "/transactions", {"month": "2027-01", "limit": 2, "cursor": first_page.json()["next"]}
    )

    assert list_notes(first_page) + list_notes(second_page) == ["c", "b", "a"]


@pytest.mark.parametrize("path", ["/transactions", "/transactions/summary"])
@pytest.mark.parametrize("month", ["2027-13", "0000-01", "january"])
def test_invalid_month_returns_400(api_client, path, month):
    assert api_client.get(path, {"month": month}).status_code == 400


@pytest.mark.parametrize("path", ["/transactions", "/transactions/summary"])
@pytest.mark.parametrize("row_count", [1, 50])
def test_query_count_is_constant(api_client, user, django_assert_num_queries, path, row_count):
    TransactionFactory.create_batch(row_count, user=user)

    with django_assert_num_queries(2):
        api_client.get(path, {"month": "2027-01"})


def test_patch_changes_only_the_given_fields(api_client, user):
    transaction = TransactionFactory(user=user)

    response = api_client.patch(f"/transactions/{transaction.id}", {"amount": 54_000})

    assert response.json()["amount"] == 54_000
    assert Transaction.objects.values_list("amount", "note").get() == (54_000, "Phở")


def test_patched_category_is_learned(api_client, user):
    transaction = TransactionFactory(user=user, note="Cà phê")

    api_client.patch(f"/transactions/{transaction.id}", {"category": "entertainment"})

    assert get_learned_categories(user=user) == {"ca phe": "entertainment"}


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_transaction_of_another_user_returns_404(api_client, other_user, method):
    transaction = TransactionFactory(user=other_user)

    assert getattr(api_client, method)(f"/transactions/{transaction.id}").status_code == 404


def test_summary_totals_the_month_of_the_user(api_client, user, other_user):
    TransactionFactory.create_batch(2, user=user, amount=45_000)
    TransactionFactory(user=user, amount=10**12, direction="in", category="salary")
    TransactionFactory(user=user, amount=70_000, category="transport", occurred_on="2027-01-31")
    TransactionFactory(user=user, occurred_on=date(2027, 2, 1))
    TransactionFactory(user=other_user)

    response = api_client.get("/transactions/summary?month=2027-01")

    assert response.json() == {
        "income": 1_000_000_000_000,
        "expense": 160_000,
        "transactionCount": 4,
        "categoryTotals": [
            {"direction": "in", "category": "salary", "amount": 1_000_000_000_000},
            {"direction": "out", "category": "food", "amount": 90_000},
            {"direction": "out", "category": "transport", "amount": 70_000},
        ],
        "dayTotals": [
            {"date": "2027-01-31", "netAmount": -70_000},
            {"date": "2027-01-13", "netAmount": 999_999_910_000},
        ],
    }


def test_summary_of_an_empty_month_is_zero(api_client):
    summary = api_client.get("/transactions/summary?month=2027-01").json()

    assert (summary["income"], summary["expense"], summary["dayTotals"]) == (0, 0, [])
