"""The rules for a split's members."""

from collections.abc import Sequence
from typing import TypedDict

from core.errors import ApiError, InvalidInputError
from money.splits.models import SplitMode

MIN_MEMBER_COUNT = 2


class Member(TypedDict):
    name: str
    share: int
    paid: bool


class SharesBelowTotalError(ApiError):
    code = "shares_below_total"
    messages = {
        "vi": "Các phần cộng lại còn thiếu {difference} ₫.",
        "en": "The shares are {difference} ₫ short of the total.",
    }


class SharesAboveTotalError(ApiError):
    code = "shares_above_total"
    messages = {
        "vi": "Các phần cộng lại đang dư {difference} ₫.",
        "en": "The shares are {difference} ₫ over the total.",
    }


def compute_equal_shares(total: int, member_count: int) -> list[int]:
    """Divide total among member_count members. The first member takes the remainder."""
    if member_count < MIN_MEMBER_COUNT:
        raise ValueError(f"member_count must be >= {MIN_MEMBER_COUNT}, got {member_count}")
    share, remainder = divmod(total, member_count)
    return [share + remainder, *[share] * (member_count - 1)]


def check_member_index(members: Sequence[Member], index: int, *, field_name: str) -> None:
    if index >= len(members):
        message = {"vi": "Người này không có trong nhóm.", "en": "That person isn't in the group."}
        raise InvalidInputError(fields={field_name: message})


def resolve_members(
    *, members: Sequence[Member], total: int, mode: str, payer_index: int
) -> list[Member]:
    """Return members with shares that sum to total, and with the payer marked as paid."""
    check_member_index(members, payer_index, field_name="payer_index")
    shares = [member["share"] for member in members]
    if mode == SplitMode.EQUAL:
        shares = compute_equal_shares(total, len(members))
    if sum(shares) < total:
        raise SharesBelowTotalError(difference=total - sum(shares))
    if sum(shares) > total:
        raise SharesAboveTotalError(difference=sum(shares) - total)
    return [
        Member(name=member["name"], share=share, paid=member["paid"] or index == payer_index)
        for index, (member, share) in enumerate(zip(members, shares, strict=True))
    ]
