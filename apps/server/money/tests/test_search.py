import unicodedata
from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from money.models import Transaction
from money.tests.factories import TransactionFactory
from money.transactions.search import split_words


def search_notes(client, **query):
    return [row["note"] for row in client.get("/transactions", query).json()["results"]]


@pytest.mark.parametrize(
    "search", ["dien", "ĐIỆN", unicodedata.normalize("NFD", "điện"), " điện  tiền ", "tien di"]
)
def test_search_ignores_case_diacritics_and_word_order(api_client, user, search):
    TransactionFactory(user=user, note="Tiền điện")
    TransactionFactory(user=user, note="Tiền nước")

    assert search_notes(api_client, search=search) == ["Tiền điện"]


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("an", ["Ăn sáng"]),
        ("%", ["Giảm 10%"]),
        ("_", []),
        ("95k", ["Bánh mì"]),
        ("95.000", ["Bánh mì"]),
    ],
)
def test_search_matches_word_starts_symbols_and_amounts(api_client, user, search, expected):
    TransactionFactory(user=user, note="Ăn sáng")
    TransactionFactory(user=user, note="Bánh mì", amount=95_000)
    TransactionFactory(user=user, note="Giảm 10%")

    assert search_notes(api_client, search=search) == expected


@pytest.mark.parametrize("note", ["ĐƯỜNG Ðá", "Bún “bò”, Huế (2)", "a\\b_c\nd", "Trà 🧋"])
def test_database_and_python_split_a_note_alike(user, note):
    TransactionFactory(user=user, note=note)

    assert Transaction.objects.get().search_text.split() == split_words(note)


def test_search_spans_months_and_combines_with_filters(api_client, user):
    TransactionFactory(user=user, note="Quà 1", category="gifts", occurred_on=date(2027, 1, 1))
    TransactionFactory(user=user, note="Quà 2", category="gifts", occurred_on=date(2025, 6, 1))
    TransactionFactory(user=user, note="Quà 3", category="gifts", direction="in")
    TransactionFactory(user=user, note="Quà 4", category="food")

    notes = search_notes(api_client, search="qua", category="gifts", direction="out")

    assert notes == ["Quà 1", "Quà 2"]


def test_search_finds_an_edited_note(api_client, user):
    transaction = TransactionFactory(user=user, note="Phở")

    api_client.patch(f"/transactions/{transaction.id}", {"note": "Bún chả"})

    assert search_notes(api_client, search="cha") == ["Bún chả"]


def test_totals_of_maximum_amounts_are_exact(api_client, user):
    TransactionFactory.create_batch(3, user=user, amount=10**12 - 1)
    TransactionFactory(user=user, note="Cơm")

    totals = api_client.get("/transactions/totals?search=pho").json()

    assert totals == {"income": 0, "expense": 2_999_999_999_997, "transactionCount": 3}


@pytest.mark.parametrize("path", ["/transactions?search=pho", "/transactions/totals?search=pho"])
def test_query_count_is_equal_for_1_and_50_rows(api_client, user, path, django_assert_num_queries):
    TransactionFactory(user=user)
    with CaptureQueriesContext(connection) as queries:
        api_client.get(path)
    query_count = len(queries)
    TransactionFactory.create_batch(49, user=user)

    with django_assert_num_queries(query_count):
        api_client.get(path)
