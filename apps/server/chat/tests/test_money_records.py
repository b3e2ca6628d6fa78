"""Budgets, debts and splits by sentence."""

import pytest

from chat.tests.api import get_reply, post_save, post_undo
from money.tests.factories import BudgetFactory, DebtFactory


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    # 00:30 on 1 February in Vietnam.
    time_machine.move_to("2027-01-31T17:30:00Z")


def save_sentence(client, text):
    records = get_reply(client, text)["pendingRecords"]
    assert post_save(client, records).status_code == 200
    return records


def get_payload(client, text, **fields):
    return get_reply(client, text, **fields)["pendingRecords"][0]["payload"]


def list_remaining_amounts(user):
    return [debt.remaining_amount for debt in user.debts.order_by("amount")]


def test_budget_month_is_the_local_month(api_client):
    assert get_payload(api_client, "ngân sách ăn uống 3 triệu") == {
        "category": "food",
        "monthlyLimit": 3_000_000,
        "month": "2027-02",
    }


def test_budget_for_next_month_starts_then(api_client):
    assert get_payload(api_client, "ngân sách tháng sau ăn uống 4tr")["month"] == "2027-03"


def test_undoing_a_budget_restores_the_previous_limit(api_client):
    save_sentence(api_client, "ngân sách ăn uống 1 triệu")

    post_undo(api_client, save_sentence(api_client, "ngân sách ăn uống 3 triệu"))

    assert api_client.get("/budgets").json()[0]["monthlyLimit"] == 1_000_000


def test_saving_a_card_returns_the_budget_note_of_the_local_month(api_client, user):
    BudgetFactory(user=user, monthly_limit=50_000)

    response = post_save(api_client, get_reply(api_client, "phở 45k")["pendingRecords"])

    budget = response.json()["replies"][0]["attachment"]["budget"]
    assert (budget["month"], budget["spentPercent"]) == ("2027-02", 90)


def test_debt_sentence_saves_a_debt(api_client, user):
    save_sentence(api_client, "cho Minh mượn 500k")

    assert list(user.debts.values_list("counterparty", "amount", "direction")) == [
        ("Minh", 500_000, "owed")
    ]


def test_repayment_is_allocated_to_the_oldest_debt_first(api_client, user):
    DebtFactory(user=user, amount=300_000, created_at="2027-01-01T00:00Z")
    DebtFactory(user=user, amount=900_000)

    save_sentence(api_client, "Minh trả mình 500k")

    assert list_remaining_amounts(user) == [0, 700_000]


def test_undoing_a_repayment_restores_every_debt(api_client, user):
    DebtFactory(user=user, amount=300_000, created_at="2027-01-01T00:00Z")
    DebtFactory(user=user, amount=900_000)

    post_undo(api_client, save_sentence(api_client, "Minh trả mình 500k"))

    assert list_remaining_amounts(user) == [300_000, 900_000]


def test_repayment_matches_a_name_without_its_title_and_diacritics(api_client, user):
    DebtFactory(user=user, counterparty="Anh Tuấn")

    assert get_payload(api_client, "Tuan tra minh 500k")["counterparty"] == "Anh Tuấn"


def test_ambiguous_repayment_lists_the_names(api_client, user):
    DebtFactory(user=user, counterparty="Anh Minh", amount=900_000)
    DebtFactory(user=user, counterparty="Chị Minh", amount=800_000)

    assert "Anh Minh, Chị Minh" in get_reply(api_client, "Minh trả mình 500k")["text"]


def test_excess_repayment_proposes_the_remaining_amount(api_client, user):
    DebtFactory(user=user, amount=300_000)

    assert get_payload(api_client, "Minh trả mình 500k")["amount"] == 300_000


def test_split_sentence_saves_equal_shares(api_client, user):
    save_sentence(api_client, "lẩu 100k chia 3 người")

    assert [member["share"] for member in user.splits.get().members] == [33_334, 33_333, 33_333]


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("đặt ngân sách 3 triệu", "mục nào"),
        ("ngân sách ăn uống 3tr, đi lại 1tr", "một ngân sách"),
        ("ngân sách ăn uống 500k một tuần", "theo tháng"),
        ("cho mượn 500k", "với ai"),
        ("cho Lan mượn 500k, Hùng 300k", "một người"),
        ("cho Lan và Hùng mượn mỗi người 200k", "một người"),
        ("Minh trả mình 500k", "chưa có khoản nào Minh"),
        ("chia tiền lẩu 800k", "mấy người"),
        ("lẩu 800k chia 60 người", "tối đa 50"),
    ],
)
def test_sentence_without_a_record_names_the_cause(api_client, text, expected_text):
    assert expected_text in get_reply(api_client, text)["text"]


@pytest.mark.parametrize(
    ("text", "field_name"),
    [
        ("đặt ngân sách ăn uống", "monthlyLimit"),
        ("cho Minh mượn tiền", "amount"),
        ("chia tiền lẩu cho 4 người", "total"),
    ],
)
def test_next_message_supplies_the_missing_amount(api_client, text, field_name):
    question = get_reply(api_client, text)

    assert get_payload(api_client, "800k", previousMessageId=question["id"])[field_name] == 800_000
