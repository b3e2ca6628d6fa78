"""The input and the output of route_message."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum

from routing.records import Record, TransactionRecord
from routing.skills import Skill


class Problem(StrEnum):
    """The reason why a sentence yields no record."""

    MISSING_AMOUNT = "missing_amount"
    FOREIGN_CURRENCY = "foreign_currency"
    AMOUNT_TOO_SMALL = "amount_too_small"
    AMOUNT_TOO_LARGE = "amount_too_large"
    INVALID_DATE = "invalid_date"
    OWN_ACCOUNT_TRANSFER = "own_account_transfer"
    TOO_MANY_ITEMS = "too_many_items"
    MISSING_COUNTERPARTY = "missing_counterparty"
    MISSING_CATEGORY = "missing_category"
    MISSING_MEMBER_COUNT = "missing_member_count"
    MISSING_DATE = "missing_date"
    SEVERAL_RECORDS = "several_records"
    UNSUPPORTED_PERIOD = "unsupported_period"
    NOT_A_PAYMENT = "not_a_payment"
    # The sentence asks to list, change or delete what is already saved.
    ABOUT_SAVED_RECORD = "about_saved_record"
    ABOUT_SAVED_REMINDERS = "about_saved_reminders"


@dataclass(frozen=True)
class RoutingContext:
    # The time at which the user sent the message, in the user's time zone.
    now: datetime
    # The rows of the user's open confirm card, which the message may correct.
    open_records: tuple[TransactionRecord, ...] = ()
    # The previous message, when its reply asked for an amount or a date.
    incomplete_text: str | None = None
    # The skill that answered incomplete_text.
    incomplete_skill: Skill | None = None
    # Category by item key (routing.text.build_item_key of a note), from the user's corrections.
    learned_categories: Mapping[str, str] = field(default_factory=dict)
    # The skill that the user chose in a clarifying question. It replaces classification.
    selected_skill: Skill | None = None


@dataclass(frozen=True)
class RoutingResult:
    # Skill.UNKNOWN when the message is out of scope or confidence < CONFIDENCE_THRESHOLD.
    skill: Skill
    confidence: float
    records: tuple[Record, ...] = ()
    # The skills to offer in a clarifying question, most likely first. Empty when out of scope.
    candidate_skills: tuple[Skill, ...] = ()
    problem: Problem | None = None
    # True when records replace RoutingContext.open_records, index by index.
    is_correction: bool = False
