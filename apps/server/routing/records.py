"""The records that a sentence can propose."""

from dataclasses import dataclass
from datetime import date
from typing import ClassVar, Literal


@dataclass(frozen=True)
class TransactionRecord:
    kind: ClassVar[str] = "transaction"

    amount: int
    direction: Literal["in", "out"]
    category: str
    note: str
    occurred_on: date


Record = TransactionRecord
