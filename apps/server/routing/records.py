"""The records that a sentence can propose."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import ClassVar, Literal

# "owe": the user owes the counterparty. "owed": the counterparty owes the user.
DebtDirection = Literal["owe", "owed"]
Repeat = Literal["none", "daily", "weekly", "monthly", "yearly-lunar"]


@dataclass(frozen=True)
class TransactionRecord:
    kind: ClassVar[str] = "transaction"

    amount: int
    direction: Literal["in", "out"]
    category: str
    note: str
    occurred_on: date


@dataclass(frozen=True)
class DebtRecord:
    kind: ClassVar[str] = "debt"

    amount: int
    direction: DebtDirection
    counterparty: str
    due_on: date | None = None


@dataclass(frozen=True)
class DebtRepaymentRecord:
    kind: ClassVar[str] = "debt_repayment"

    amount: int
    # The direction of the debt that the repayment reduces.
    direction: DebtDirection
    counterparty: str


@dataclass(frozen=True)
class BudgetRecord:
    kind: ClassVar[str] = "budget"

    category: str
    monthly_limit: int
    starts_next_month: bool = False


@dataclass(frozen=True)
class SplitRecord:
    kind: ClassVar[str] = "split"

    total: int
    # Includes the user.
    member_count: int
    title: str
    # The members that the sentence names, without the user.
    member_names: tuple[str, ...] = ()


@dataclass(frozen=True)
class ReminderRecord:
    kind: ClassVar[str] = "reminder"

    text: str
    # The first occurrence as naive local time. With lunar_day set, only its time of day applies:
    # the device owns the lunar calendar and resolves the date.
    due_at: datetime
    repeat: Repeat
    lunar_day: int | None = None
    # None with lunar_day set means the next month that has that day.
    lunar_month: int | None = None
    # True when the sentence asks for a solar yearly or a lunar monthly repeat.
    is_repeat_dropped: bool = False


@dataclass(frozen=True)
class AnniversaryRecord:
    kind: ClassVar[str] = "anniversary"

    name: str
    lunar_day: int
    lunar_month: int
    leap_month: bool = False


Record = (
    TransactionRecord
    | DebtRecord
    | DebtRepaymentRecord
    | BudgetRecord
    | SplitRecord
    | ReminderRecord
    | AnniversaryRecord
)
