import pytest

from evals.measures import TRANSACTION_FIELDS, compare_categories, has_expected_records, is_correct
from evals.outcomes import Outcome, read_rows

TRANSACTION = {
    "kind": "transaction",
    "amount": 45_000,
    "direction": "out",
    "occurredOn": "2027-01-13",
}
LABEL = {**TRANSACTION, "category": ["food", "other"]}


def build_outcome(expected_records, actual_records, skill="money.record"):
    return Outcome(
        {"skill": skill, "records": expected_records},
        {"skill": skill, "records": actual_records},
        0,
    )


def test_any_listed_category_is_right():
    assert is_correct(build_outcome([LABEL], [{**TRANSACTION, "category": "other"}]))


def test_wrong_amount_is_wrong():
    outcome = build_outcome([LABEL], [{**TRANSACTION, "amount": 45}])

    assert not has_expected_records(outcome, TRANSACTION_FIELDS)


def test_extra_record_is_wrong():
    outcome = build_outcome([LABEL], [TRANSACTION, TRANSACTION])

    assert not has_expected_records(outcome, TRANSACTION_FIELDS)


def test_missing_record_counts_as_wrong_category():
    outcome = build_outcome([LABEL, LABEL], [{**TRANSACTION, "category": "food"}])

    assert compare_categories(outcome) == [True, False]


def test_counterparty_ignores_letter_case():
    assert is_correct(build_outcome([{"counterparty": "Đức"}], [{"counterparty": "đức"}]))


def test_transaction_under_other_skill_is_wrong():
    assert not is_correct(build_outcome([], [TRANSACTION], skill="money.query"))


def test_invalid_row_is_reported_with_its_line_number(tmp_path):
    path = tmp_path / "rows.jsonl"
    path.write_text('{"text": "a"}\n{"skill": "unknown"}\n')

    with pytest.raises(SystemExit, match=r"rows\.jsonl:2: expected an object"):
        read_rows(path, {"text"})
