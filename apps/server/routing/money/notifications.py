"""Reads a pasted bank or e-wallet notification."""

from collections.abc import Sequence
from dataclasses import dataclass

from routing.amounts import Amount, Notation
from routing.money.categories import Direction
from routing.money.notes import trim_phrase
from routing.sentence import Sentence
from routing.tokens import TokenKind

_MIN_MARKER_COUNT = 2
_SIGNS: dict[str, Direction] = {"+": "in", "-": "out", "−": "out"}
_MAX_MEMO_LENGTH = 14


@dataclass(frozen=True)
class Notification:
    amount: Amount
    direction: Direction
    memo: range


def is_notification(sentence: Sentence, amounts: Sequence[Amount]) -> bool:
    """Return whether the text has an unabbreviated amount and a bank's vocabulary."""
    if not any(_is_unabbreviated(sentence, amount) for amount in amounts):
        return False
    marker_count = sum(sentence.is_at("notification", index) for index in sentence.span)
    if marker_count == 0:
        return False
    marker_count += sentence.is_at("addressee", 0) + sentence.contains_cue("notification_source")
    marker_count += any(token.kind is TokenKind.TIME for token in sentence.tokens)
    return marker_count >= _MIN_MARKER_COUNT


def parse_notification(sentence: Sentence, amounts: Sequence[Amount]) -> Notification | None:
    """Return the transaction, or None when the text only states a balance."""
    candidates = [amount for amount in amounts if _is_unabbreviated(sentence, amount)]
    signed = [amount for amount in candidates if _read_sign(sentence, amount)]
    previous_ends = [0, *(amount.end for amount in candidates)]
    movements = [
        amount
        for amount, previous_end in zip(candidates, previous_ends, strict=False)
        if not _is_balance_or_fee(sentence, range(previous_end, amount.start))
    ]
    amount = next(iter([amount for amount in signed if amount in movements] or movements), None)
    amount = amount or next(iter(signed), None)
    if amount is None:
        return None
    direction = _read_sign(sentence, amount) or _read_wording(sentence)
    return Notification(amount, direction, _find_memo(sentence, amount, amounts))


def _is_unabbreviated(sentence: Sentence, amount: Amount) -> bool:
    span = range(amount.start, amount.end)
    if amount.notation is not Notation.EXPLICIT or sentence.contains_cue("scale_1000", span):
        return False
    return not sentence.contains_cue("scale_1000000", span)


def _read_sign(sentence: Sentence, amount: Amount) -> Direction | None:
    index = amount.start - (2 if sentence[amount.start - 1].text == ")" else 1)
    # A hyphen between spaces separates fields, unless it follows the account's currency.
    is_separator = not sentence[amount.start].is_attached and sentence.is_word(index - 1)
    if sentence[index].text == "-" and is_separator and sentence.contains_cue("credit"):
        return None
    return _SIGNS.get(sentence[index].text)


def _is_balance_or_fee(sentence: Sentence, before: range) -> bool:
    """Return whether the last label before an amount is that of a balance, a limit or a fee."""
    for index in reversed(before):
        if sentence.is_at("balance", index) or sentence.is_at("fee_label", index):
            return True
        if any(sentence.is_at(cue, index) for cue in ("credit", "debit", "amount_label")):
            return False
    return False


def _read_wording(sentence: Sentence) -> Direction:
    for index in sentence.span:
        if sentence.is_at("credit", index) and not sentence.is_before("recipient_label", index + 1):
            return "in"
        if sentence.is_at("debit", index):
            return "out"
    return "out"


def _find_memo(sentence: Sentence, amount: Amount, amounts: Sequence[Amount]) -> range:
    """Return the labelled content, else the merchant, else the words before the amount."""
    amount_starts = {other.start for other in amounts}
    after = range(amount.end, len(sentence.tokens))
    starts = [end for index in sentence.span if (end := sentence.match_cue("memo", index))]
    starts += [end for index in after if (end := sentence.match_cue("weak_memo", index))]
    if not _read_sign(sentence, amount):
        starts += [
            sentence.skip_cue("notification_header", sentence.find_clause(amount.start).start)
        ]
    starts += [amount.end, amounts[-1].end]
    memos = (_read_memo(sentence, start, amount_starts) for start in starts)
    return next(filter(None, memos), range(0))


def _read_memo(sentence: Sentence, start: int, amount_starts: set[int]) -> range:
    # A transfer's content often begins with reference codes: "MBVCB.123456.an trua".
    while start < len(sentence.tokens) and start not in amount_starts:
        is_code = sentence[start + 1].is_attached and (
            sentence[start + 1].kind is TokenKind.NUMBER or sentence[start + 2].text.isdigit()
        )
        if sentence.is_word(start) and not is_code and not sentence.is_at("channel", start):
            break
        start += 1
    end = start
    while end < start + _MAX_MEMO_LENGTH and not _ends_memo(sentence, end, amount_starts):
        end += 1
    return trim_phrase(sentence, range(start, end))


def _ends_memo(sentence: Sentence, index: int, amount_starts: set[int]) -> bool:
    token = sentence[index]
    is_code = token.kind is not TokenKind.WORD and (len(token.text) > 2 or token.text in "*+")
    is_field = sentence.is_at("memo_end", index) or index in amount_starts
    is_inside_name = token.text == "." and sentence[index + 1].is_attached
    return is_code or is_field or (sentence.is_punctuation(index) and not is_inside_name)
