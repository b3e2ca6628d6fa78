import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from factory import Iterator

from money.categories import Category
from money.tests.factories import BudgetFactory, DebtRepaymentFactory, SplitFactory


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


@pytest.mark.parametrize(
    ("path", "row_factory", "fields"),
    [
        ("/budgets?month=2027-01", BudgetFactory, {"category": Iterator(Category.values)}),
        ("/debts", DebtRepaymentFactory, {}),
        ("/debts/summary", DebtRepaymentFactory, {}),
        ("/splits", SplitFactory, {}),
    ],
)
def test_query_count_is_the_same_for_1_row_and_for_50(api_client, user, path, row_factory, fields):
    row_factory(user=user, **fields)
    expected_count = count_queries(api_client, path)

    row_factory.create_batch(49, user=user, **fields)

    assert count_queries(api_client, path) == expected_count
