from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from money.splits.shares import compute_equal_shares
from money.tests.factories import SplitFactory


def post_split(client, shares, **fields):
    members = [{"name": "An", "share": share, "paid": False} for share in shares]
    body = {"id": str(uuid4()), "title": "Lẩu", "total": 100_000, "mode": "custom", "payerIndex": 0}
    return client.post("/splits", {**body, "members": members, **fields})


def list_member_values(response, field_name):
    return [member[field_name] for member in response.json()["members"]]


@given(total=st.integers(1, 10**12), member_count=st.integers(2, 50))
def test_equal_shares_sum_to_the_total(total, member_count):
    assert sum(compute_equal_shares(total, member_count)) == total


def test_first_member_takes_the_remainder(api_client):
    response = post_split(api_client, [0, 0, 0], mode="equal")

    assert list_member_values(response, "share") == [33_334, 33_333, 33_333]


@pytest.mark.parametrize(
    ("share", "expected_text"), [(49_000, "còn thiếu 1.000 ₫"), (52_000, "đang dư 2.000 ₫")]
)
def test_custom_share_error_names_the_difference(api_client, share, expected_text):
    assert expected_text in post_split(api_client, [50_000, share]).json()["message"]


@pytest.mark.parametrize(("member_count", "expected_status"), [(1, 400), (50, 201), (51, 400)])
def test_member_count_range(api_client, member_count, expected_status):
    assert post_split(api_client, [0] * member_count, mode="equal").status_code == expected_status


def test_payer_is_marked_as_paid(api_client):
    response = post_split(api_client, [40_000, 60_000], payerIndex=1)

    assert list_member_values(response, "paid") == [False, True]


def test_payer_must_be_a_member(api_client):
    assert list(post_split(api_client, [40_000, 60_000], payerIndex=2).json()["fields"]) == [
        "payerIndex"
    ]


def test_changing_the_total_recomputes_equal_shares(api_client, user):
    response = api_client.patch(f"/splits/{SplitFactory(user=user).id}", {"total": 10**12})

    assert list_member_values(response, "share") == [500_000_000_000, 500_000_000_000]


def test_payment_marks_one_member(api_client, user):
    split = SplitFactory(user=user)

    api_client.post(f"/splits/{split.id}/payment", {"memberIndex": 1, "paid": True})

    assert list_member_values(api_client.get(f"/splits/{split.id}"), "paid") == [True, True]
