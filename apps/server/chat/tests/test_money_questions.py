from datetime import date

import pytest

from chat.tests.api import get_reply, post_message
from money.tests.factories import BudgetFactory, DebtFactory, SplitFactory, TransactionFactory


@pytest.fixture(autouse=True)
def transactions(user):
    rows = [
        (date(2025, 11, 30), "out", "food", 70_000, "Phở"),
        (date(2025, 12, 1), "out", "food", 30_000, "Cà phê sữa"),
        (date(2025, 12, 5), "in", "salary", 9_000_000, "Lương"),
        (date(2025, 12, 9), "out", "bills", 200_000, "Tiền nước"),
        (date(2025, 12, 10), "out", "food", 15_000, "Nước mía"),
        (date(2025, 12, 31), "out", "food", 25_000, "cf"),
        (date(2026, 1, 1), "out", "food", 500_000, "Lẩu"),
    ]
    for day, direction, category, amount, note in rows:
        TransactionFactory(
            user=user,
            occurred_on=day,
            direction=direction,
            category=category,
            amount=amount,
            note=note,
        )


def ask_question(client, text):
    reply = get_reply(client, text, sentAt="2025-12-31T20:00:00+07:00")
    return reply["text"].replace("\N{NO-BREAK SPACE}", " "), reply["attachment"]


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("hôm nay tiêu hết bao nhiêu", "chi **25.000 ₫** hôm nay"),
        ("thu nhập tháng này", "thu **9.000.000 ₫** trong tháng 12/2025"),
        ("tiền cà phê tháng này là bao nhiêu", "**55.000 ₫** với “cà phê”"),
        ("tiền nước tháng này bao nhiêu", "**200.000 ₫**"),
        ("khoản nào lớn nhất tháng này", "Tiền nước: **200.000 ₫**"),
        ("khoản nhỏ nhất tháng này là gì", "Nước mía: **15.000 ₫**"),
        ("so sánh chi tiêu tháng này với tháng trước", "nhiều hơn **200.000 ₫**"),
        ("danh mục nào tốn tiền nhất", "**Hóa đơn**"),
        ("ngày nào tiêu nhiều nhất", "**ngày 09/12/2025**"),
        ("ngày nào chi ít nhất tháng này", "ít nhất **ngày 10/12/2025**"),
        ("tháng nào mình tiêu ít nhất", "ít nhất **trong tháng 11/2025**"),
        ("danh mục nào tiêu ít nhất", "ít nhất ở mục **Ăn uống**"),
        ("tháng này tiêu bao nhiêu không tính hóa đơn", "**70.000 ₫** (không tính mục Hóa đơn)"),
        ("tổng chi tháng này trừ cà phê là bao nhiêu", "**215.000 ₫** (không tính “cà phê”)"),
        ("tháng này bị trừ tiền nước bao nhiêu", "**200.000 ₫** với “nước”"),
        ("trung bình mỗi ngày tiêu bao nhiêu", "**8.710 ₫** mỗi ngày"),
        ("tháng này để dành được bao nhiêu", "còn lại **8.730.000 ₫**"),
        ("tháng này tiêu quá 10 triệu chưa", "chưa tới 10.000.000 ₫"),
        ("cho xem các khoản chi trên 100k", "2 khoản"),
        ("mình tốn bao nhiêu cho grab", "chưa thấy khoản nào"),
        ("ngày 31/2 mình chi những gì", "không thấy ngày tháng đó"),
        ("ngân sách ăn uống còn bao nhiêu", "chưa đặt ngân sách Ăn uống"),
        ("ai đang nợ mình", "Sổ nợ đang trống"),
    ],
)
def test_answer(api_client, question, expected):
    text, _ = ask_question(api_client, question)

    assert expected in text


def test_comparison_of_income_and_expenses_answers_both(api_client):
    question = "so sánh thu chi tháng này với tháng trước"

    response = post_message(api_client, question, sentAt="2025-12-31T20:00:00+07:00")

    income_reply, expense_reply = response.json()["replies"]
    assert "thu **9.000.000" in income_reply["text"]
    assert "chi **270.000" in expense_reply["text"]


def test_english_answer(api_client):
    api_client.patch("/me", {"locale": "en"})

    text, _ = ask_question(api_client, "how much did I spend on food last month")

    assert text == "You spent **70,000 ₫** under Food in November 2025."


def test_answer_list_total_and_budget_agree_at_month_boundaries(api_client, user):
    BudgetFactory(user=user, month=date(2025, 12, 1), monthly_limit=100_000)

    total_text, _ = ask_question(api_client, "tháng này ăn uống hết bao nhiêu")
    budget_text, attachment = ask_question(api_client, "ngân sách ăn uống còn bao nhiêu")

    summary = api_client.get("/transactions/summary?month=2025-12&category=food").json()
    assert "**70.000 ₫**" in total_text
    assert "còn **30.000 ₫**" in budget_text
    assert summary["expense"] == attachment["budgets"][0]["spentAmount"] == 70_000


def test_several_months_of_a_category_are_charted_by_month(api_client):
    _, attachment = ask_question(api_client, "3 tháng qua ăn uống hết bao nhiêu")

    assert [total["amount"] for total in attachment["periodTotals"]] == [70_000, 70_000]


def test_answer_excludes_other_users(api_client, other_user):
    TransactionFactory(user=other_user, occurred_on=date(2025, 12, 2))

    text, _ = ask_question(api_client, "tháng này tiêu bao nhiêu rồi")

    assert "**270.000 ₫**" in text


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("Minh còn nợ mình bao nhiêu", "Minh còn nợ bạn **2.000.000 ₫**"),
        ("tôi nợ chị Mai mấy tiền", "Bạn còn nợ chị Mai **300.000 ₫**"),
        ("xem sổ nợ", "nợ bạn **2.000.000 ₫**, và bạn còn nợ **300.000 ₫**"),
        ("Hùng còn nợ mình bao nhiêu", "không thấy khoản nợ nào còn mở với Hùng"),
    ],
)
def test_debt_answer(api_client, user, question, expected):
    DebtFactory(user=user)
    DebtFactory(user=user, counterparty="chị Mai", direction="owe", amount=300_000)

    text, _ = ask_question(api_client, question)

    assert expected in text


def test_split_answer_lists_unpaid_shares(api_client, user):
    SplitFactory(user=user)

    _, attachment = ask_question(api_client, "ai chưa trả tiền vụ chia bill")

    assert attachment["shares"] == [{"title": "Lẩu", "name": "Hà", "share": 50_000}]
