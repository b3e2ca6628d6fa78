"""Decides which numerals of a sentence are amounts of money."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto

from routing.money.categories import find_category, names_goods
from routing.numerals import Numeral, parse_numeral
from routing.sentence import Sentence
from routing.tokens import TokenKind

MAX_AMOUNT = 10**12
_MAX_ORDINAL = 24
_DESCRIPTION_DISTANCE = 5
_LIST_MARKERS = (".", ")", "/")
_YEARS = range(1950, 2100)
_MIN_IDENTIFIER_LENGTH = 8
# The smallest plausible salary or rent, and the smallest plausible bill.
_MIN_MONTHLY_AMOUNT = 50_000
_MIN_BILL_AMOUNT = 10_000
# From these values, a "k" after the digits is a typing error: in a food price, and in any price.
_MIN_REDUNDANT_FOOD_AMOUNT = 10_000_000
_MIN_REDUNDANT_AMOUNT = 100_000_000


class Notation(Enum):
    # "45k", "45.000", "45000đ"
    EXPLICIT = auto()
    # "2 củ", "5 lít": the scale word can also measure goods.
    SLANG = auto()
    # "phở 45": only the position marks the number as a price.
    BARE = auto()


@dataclass(frozen=True)
class Amount:
    # In đồng, or in the foreign currency when is_foreign is true.
    value: int
    start: int
    end: int
    notation: Notation
    is_foreign: bool = False


def find_numerals(sentence: Sentence, excluded_indexes: Collection[int] = ()) -> list[Numeral]:
    numerals = []
    index = 0
    while index < len(sentence.tokens):
        numeral = None if index in excluded_indexes else parse_numeral(sentence, index)
        if numeral is not None:
            numerals.append(numeral)
        index = numeral.end if numeral else index + 1
    return numerals


def find_amounts(sentence: Sentence, numerals: Sequence[Numeral]) -> list[Amount]:
    """Return the numerals that are prices rather than counts, sizes, names or times."""
    candidates = [amount for numeral in numerals if (amount := _read_amount(sentence, numeral))]
    amounts: list[Amount] = []
    for index, amount in enumerate(candidates):
        previous = amounts[-1] if amounts else None
        following = candidates[index + 1] if index + 1 < len(candidates) else None
        if amount.notation is Notation.SLANG and _measures_goods(sentence, amount, following):
            continue
        if amount.notation is Notation.BARE and not _is_price(
            sentence, amount, previous, following
        ):
            continue
        amounts.append(_apply_implied_scale(sentence, amount))
    return amounts


def _apply_implied_scale(sentence: Sentence, amount: Amount) -> Amount:
    """Multiply a plain number that is too small for its item: "lương 15" and "tiền nhà 3500"."""
    if amount.end > amount.start + 1 or sentence.is_at("per_unit_suffix", amount.end):
        return amount
    item_end = sentence.skip_cue_backward("implied_scale_link", amount.start)
    is_in_millions = sentence.is_before("priced_in_millions", item_end)
    is_too_small = (is_in_millions and amount.value < _MIN_MONTHLY_AMOUNT) or (
        sentence.is_before("priced_in_thousands", item_end) and amount.value < _MIN_BILL_AMOUNT
    )
    return replace(amount, value=amount.value * 1000) if is_too_small else amount


def _is_dimension(sentence: Sentence, amount: Amount) -> bool:
    """Return whether amount is one side of a size such as "1m6 x 2m"."""
    is_length = sentence.is_at("times", amount.end) and sentence.is_at("metre", amount.end + 2)
    is_width = sentence.is_before("times", amount.start) and sentence.contains_cue(
        "metre", range(amount.start - 3, amount.start - 1)
    )
    return sentence.is_at("metre", amount.start + 1) and (is_length or is_width)


def _has_priced_unit(sentence: Sentence, amount: Amount) -> bool:
    """Return whether amount is the "3 lít" of "21k/lít đổ 3 lít"."""
    unit = sentence[amount.end - 1].folded
    return any(
        sentence[index].text == "/" and sentence[index + 1].folded == unit
        for index in range(max(amount.start - _DESCRIPTION_DISTANCE, 0), amount.start)
    )


def _read_amount(sentence: Sentence, numeral: Numeral) -> Amount | None:
    start, end, value = numeral.start, numeral.end, round(numeral.value)
    if sentence.is_at("digit_0", start) and value == 0:
        return None
    # Without diacritics, "do" (đô) is a currency only when no word follows it.
    is_final_currency = sentence.is_at("short_currency", end) and not sentence.is_word(end + 1)
    if foreign_end := sentence.match_cue("foreign_currency", end) or (
        is_final_currency and end + 1
    ):
        return Amount(value, start, foreign_end, Notation.EXPLICIT, is_foreign=True)
    if (dong_start := sentence.match_cue_before("dong_prefix", start)) is not None:
        return Amount(value, dong_start, sentence.skip_cue("dong", end), Notation.EXPLICIT)
    if (foreign_start := sentence.match_cue_before("foreign_currency_prefix", start)) is not None:
        return Amount(value, foreign_start, end, Notation.EXPLICIT, is_foreign=True)
    # The "D" of "3D" and the "dong" of "thang sau dong hoc" are not currencies.
    if (dong_end := sentence.match_cue("dong", end)) and not (
        0 < value < 10 and sentence[end].text.isascii()
    ):
        return Amount(value, start, dong_end, Notation.EXPLICIT)
    if sentence.is_at("not_money_unit", end) or sentence.is_at("product_number", start):
        return None
    if value < 10_000 and sentence.is_before("display", start):
        return None
    if _has_redundant_scale(sentence, numeral):
        return Amount(value // 1000, start, end, Notation.EXPLICIT)
    if numeral.scale_index is not None:
        is_slang = sentence.is_at("slang_scale", numeral.scale_index)
        return Amount(value, start, end, Notation.SLANG if is_slang else Notation.EXPLICIT)
    if _is_count_or_name(sentence, numeral):
        return None
    if numeral.value < 1000:
        return Amount(round(numeral.value * 1000), start, end, Notation.BARE)
    is_round = value % 500 == 0 or not sentence[start].text.isdigit()
    return Amount(value, start, end, Notation.EXPLICIT if is_round else Notation.BARE)


def _has_redundant_scale(sentence: Sentence, numeral: Numeral) -> bool:
    """Return whether the "k" only repeats the zeros: "phở 45.000k", but not "laptop 15.000k"."""
    is_in_thousands = numeral.end == numeral.start + 2 and sentence.is_before(
        "scale_1000", numeral.end
    )
    if not is_in_thousands or numeral.value < _MIN_REDUNDANT_FOOD_AMOUNT:
        return False
    if sentence.contains_cue("priced_in_millions") or sentence.contains_cue("budget"):
        return False
    clause = sentence.find_clause(numeral.start)
    return numeral.value >= _MIN_REDUNDANT_AMOUNT or find_category(sentence, [clause]) == "food"


def _is_count_or_name(sentence: Sentence, numeral: Numeral) -> bool:
    start, end = numeral.start, numeral.end
    token = sentence[start]
    if sentence.is_word(end) and sentence[end].is_attached and not sentence.is_at("times", end):
        return True
    if token.kind is TokenKind.WORD and numeral.value < 10:
        return True
    opens_line = sentence[start - 1].text in ("", "\n")
    if opens_line and sentence[end].text in _LIST_MARKERS and numeral.value < 100:
        return True
    if token.text.isdigit() and _is_identifier(token.text):
        return True
    if numeral.value >= 10_000 and numeral.value % 100 == 0:
        return False
    if token.is_attached and (sentence.is_word(start - 1) or sentence[start - 1].text in "*#/"):
        return True
    return is_labelled(sentence, numeral) or sentence.is_at("measure", end)


def is_labelled(sentence: Sentence, numeral: Numeral) -> bool:
    """Return whether the numeral completes a name, as in "iPhone 15" and "tháng 12"."""
    if numeral.value <= _MAX_ORDINAL and sentence.is_before("ordinal_label", numeral.start):
        return True
    return sentence.is_before("number_label", numeral.start)


def _is_identifier(digits: str) -> bool:
    if len(digits) > 1 and digits.startswith("0"):
        return True
    if len(digits) >= _MIN_IDENTIFIER_LENGTH:
        return not digits.endswith("00")
    return int(digits) in _YEARS and int(digits) != 2000


def _is_priced_by(sentence: Sentence, amount: Amount, following: Amount | None) -> bool:
    """Return whether following is the price of what amount counts: "2 lít, hết 50k"."""
    if following is None or sentence.is_before("price_verb", amount.start):
        return False
    gap = range(amount.end, following.start)
    words = [index for index in gap if sentence.is_word(index)]
    if not words:
        return not any(sentence.is_punctuation(index) for index in gap)
    return all(sentence.is_at("price_link", index) for index in words)


def _is_in_same_clause(sentence: Sentence, amount: Amount, following: Amount | None) -> bool:
    return following is not None and not any(
        sentence.is_punctuation(index) or sentence.is_at("item_connector", index)
        for index in range(amount.end, following.start)
    )


def _precedes_noun(sentence: Sentence, amount: Amount) -> bool:
    return sentence.is_word(amount.end) and not any(
        sentence.is_at(cue, amount.end) for cue in ("after_amount", "trailing_filler", "times")
    )


def _measures_goods(sentence: Sentence, amount: Amount, following: Amount | None) -> bool:
    if sentence.is_at("measured_goods", amount.end) or _is_priced_by(sentence, amount, following):
        return True
    if _is_dimension(sentence, amount) or _has_priced_unit(sentence, amount):
        return True
    if sentence.is_before("price_verb", amount.start):
        return False
    if sentence.is_before("measured_goods", amount.start) and following is not None:
        return True
    opens_description = sentence.is_before("counting_verb", amount.start) or (
        sentence.is_punctuation(amount.start - 1)
    )
    if _precedes_noun(sentence, amount):
        return opens_description or _is_in_same_clause(sentence, amount, following)
    # "25k một chai"
    is_one = sentence.is_at("one", amount.start) and amount.end == amount.start + 2
    return is_one and (
        sentence.is_before("abbreviated_scale", amount.start)
        or sentence.is_before("standalone_scale", amount.start)
    )


def _is_summand(sentence: Sentence, amount: Amount, following: Amount) -> bool:
    """Return whether amount is the 45 of "45+10k", and not the 8 of "iPhone 8+ 5tr"."""
    return (
        sentence[amount.end].text == "+"
        and following.start == amount.end + 1
        and following.notation is not Notation.BARE
        and sentence[amount.end].is_attached == sentence[following.start].is_attached
    )


def _is_price(
    sentence: Sentence, amount: Amount, previous: Amount | None, following: Amount | None
) -> bool:
    if following is not None and _is_summand(sentence, amount, following):
        return True
    if amount.value == 0 or _is_priced_by(sentence, amount, following):
        return False
    if sentence.is_before("times", amount.start) or sentence.is_at("times", amount.end):
        return amount.value >= 10_000 and (previous is None or previous.end + 1 != amount.start)
    if sentence.contains_cue("spoken_price", range(amount.start, amount.end)):
        return not (
            _precedes_noun(sentence, amount) and _is_in_same_clause(sentence, amount, following)
        )
    is_introduced = any(sentence.is_before(cue, amount.start) for cue in ("price_verb", "tendered"))
    if is_introduced or sentence.is_at("correction", amount.end):
        return amount.value >= 10_000 or not _precedes_noun(sentence, amount)
    is_in_list = _is_in_same_clause(sentence, amount, following)
    if following is not None and is_in_list and following.notation is not Notation.BARE:
        is_listed = (
            amount.value >= 15_000
            and amount.value % 5000 == 0
            and names_goods(sentence, range(amount.end, min(amount.end + 2, following.start)))
            and names_goods(sentence, range(max(amount.start - 2, 0), amount.start))
        )
        return is_listed or sentence.is_at("discount", amount.end)
    if any(other and other.notation is not Notation.BARE for other in (previous, following)):
        start = max(amount.start - _DESCRIPTION_DISTANCE, previous.end if previous else 0)
        is_described = names_goods(sentence, range(start, amount.start))
        return is_described and amount.value >= 5000 and not _precedes_noun(sentence, amount)
    if not _precedes_noun(sentence, amount):
        return True
    if sentence.is_before("counting_verb", amount.start) or not sentence.is_word(amount.start - 1):
        return amount.value >= 25_000 and following is None
    precedes_goods = names_goods(sentence, range(amount.end, amount.end + 2))
    is_listed = is_in_list and (previous is not None or (amount.start <= 2 and precedes_goods))
    return amount.value >= 10_000 or is_listed
