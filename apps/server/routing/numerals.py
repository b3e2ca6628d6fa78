"""Parses numbers in digits, Vietnamese words, English words and shorthand such as "1tr2"."""

import re
from dataclasses import dataclass, replace
from fractions import Fraction
from functools import lru_cache

from routing.sentence import Sentence
from routing.tokens import TokenKind

_DIGIT_CUES = {f"digit_{value}": value for value in range(10)}
# "mốt", "tư" and "lăm" are digits only after a larger numeral.
_FINAL_DIGIT_CUES = {**_DIGIT_CUES, "final_1": 1, "final_4": 4, "final_5": 5}
_ENGLISH_CUES = {f"english_{value}": value for value in (*range(1, 20), *range(20, 100, 10))}
_SCALE_CUES = {f"scale_{10**power}": 10**power for power in (3, 4, 5, 6, 9)}
FIRST_WORD_CUES = frozenset(
    (
        *_DIGIT_CUES,
        *_ENGLISH_CUES,
        "ten",
        "twenty",
        "hundred",
        "half",
        "standalone_scale",
        "english_implied_one",
    )
)
_GROUPED_DIGITS = re.compile(r"([1-9][0-9]{0,2}(?:[.,'][0-9]{3})+)(?:[.,]([0-9]{1,2}))?")
_DECIMAL_DIGITS = re.compile(r"([0-9]+)(?:[.,]([0-9]+))?")
_MAX_DIGIT_COUNT = 30
_HALF = Fraction(1, 2)


@dataclass(frozen=True)
class Numeral:
    value: Fraction
    start: int
    end: int
    # The index of the first scale word, such as "k" or "triệu".
    scale_index: int | None = None


@lru_cache(maxsize=5_000)
def parse_digits(text: str, *, prefers_decimal: bool = False) -> Fraction | None:
    """Return the value of text. prefers_decimal reads "1.250" as 1.25 instead of 1250."""
    if len(text) > _MAX_DIGIT_COUNT:
        return None
    grouped, decimal = _GROUPED_DIGITS.fullmatch(text), _DECIMAL_DIGITS.fullmatch(text)
    match = (decimal or grouped) if prefers_decimal else (grouped or decimal)
    if match is None:
        return None
    return Fraction(f"{re.sub('[^0-9]', '', match[1])}.{match[2] or 0}")


def match_value(sentence: Sentence, index: int, values_by_cue: dict[str, int]) -> int | None:
    """Return the lowest value among the cues of values_by_cue that match at index."""
    cues = sentence.list_cues(index) & values_by_cue.keys()
    return min(values_by_cue[cue] for cue in cues) if cues and sentence.is_word(index) else None


def match_scale(sentence: Sentence, index: int) -> int | None:
    return match_value(sentence, index, _SCALE_CUES)


def parse_numeral(sentence: Sentence, start: int) -> Numeral | None:
    """Return the longest numeral that begins at start."""
    if sentence[start].kind is not TokenKind.NUMBER and FIRST_WORD_CUES.isdisjoint(
        sentence.list_cues(start)
    ):
        return None
    coefficient = _parse_coefficient(sentence, start) or _parse_implied_one(sentence, start)
    if coefficient is None:
        return None
    scale = match_scale(sentence, coefficient.end)
    if scale is None:
        return coefficient
    numeral = Numeral(coefficient.value * scale, start, coefficient.end + 1, coefficient.end)
    if scale == 1000 and sentence.is_at("billion", numeral.end):
        return replace(numeral, value=numeral.value * 10**9, end=numeral.end + 1)
    return _add_remainder(sentence, numeral, scale)


def parse_small_number(sentence: Sentence, start: int) -> Numeral | None:
    """Return an integer below 100, as in a day or a month, in digits or words."""
    token = sentence[start]
    if token.kind is TokenKind.NUMBER:
        return (
            Numeral(Fraction(int(token.text)), start, start + 1) if len(token.text) <= 2 else None
        )
    return _parse_tens(sentence, start) or _parse_english_tens(sentence, start)


def _parse_implied_one(sentence: Sentence, start: int) -> Numeral | None:
    """Parse the missing "một" of "triệu rưỡi" and "triệu hai"."""
    if not sentence.is_at("standalone_scale", start) or sentence.is_before("vague_count", start):
        return None
    has_fraction = sentence.is_at("half_suffix", start + 1) or _parse_final_digit(
        sentence, start + 1
    )
    return Numeral(Fraction(1), start, start) if has_fraction else None


def _add_remainder(sentence: Sentence, numeral: Numeral, scale: int) -> Numeral:
    """Add what follows a scale word: "rưỡi", a smaller group or a decimal fraction."""
    index = numeral.end
    if end := sentence.match_cue("half_suffix", index):
        return replace(numeral, value=numeral.value + scale * _HALF, end=end)
    is_abbreviated = sentence.is_at("abbreviated_scale", index - 1)
    if is_abbreviated and sentence.is_word(index):
        return numeral
    index = sentence.skip_cue("zero_filler", index)
    remainder = _parse_coefficient(sentence, index) or _parse_final_digit(sentence, index)
    if remainder is None:
        return numeral
    next_scale = match_scale(sentence, remainder.end)
    if next_scale is not None:
        is_smaller = next_scale < scale and remainder.value * next_scale < scale
        if not is_smaller or _separates_goods_from_price(sentence, numeral, remainder):
            return numeral
        value = numeral.value + remainder.value * next_scale
        extended = replace(numeral, value=value, end=remainder.end + 1)
        return _add_remainder(sentence, extended, next_scale)
    # Dictation writes "một triệu hai trăm nghìn" as "1 triệu 200.000".
    if 10_000 <= remainder.value < scale and sentence.is_before("standalone_scale", numeral.end):
        return replace(numeral, value=numeral.value + remainder.value, end=remainder.end)
    if remainder.value >= 1000 or not _is_fraction(sentence, remainder, scale):
        return numeral
    fraction = (
        remainder.value / 1000 if index > numeral.end else _read_fraction(sentence, remainder)
    )
    return replace(numeral, value=numeral.value + fraction * scale, end=remainder.end)


def _separates_goods_from_price(sentence: Sentence, numeral: Numeral, remainder: Numeral) -> bool:
    """Return whether one part measures goods, as in "bia 6 chai 90k" and "1tr 2 lít dầu"."""
    if sentence[remainder.start].is_attached:
        return False
    if sentence.is_at("slang_scale", remainder.end):
        return sentence.is_at("measured_goods", remainder.end + 1)
    is_round = remainder.value % 100 == 0 and sentence.is_before("common_slang", numeral.end)
    return sentence.is_before("slang_scale", numeral.end) and not is_round


def _is_fraction(sentence: Sentence, remainder: Numeral, scale: int) -> bool:
    """Tell the 4 of "2 triệu 4" from the count in "2 triệu 4 người"."""
    if remainder.value.denominator != 1 or (
        remainder.value == 0 and sentence.is_word(remainder.start)
    ):
        return False
    if sentence[remainder.start].is_attached:
        return True
    following = remainder.end
    if sentence.is_at("measure", following) or sentence.is_at("not_a_fraction", remainder.start):
        return False
    if sentence.is_word(following) and sentence[following].is_attached:
        return sentence.is_at("dong", following)
    if scale > 1000:
        return True
    if sentence.is_at("abbreviated_scale", remainder.start - 1):
        return False
    return (
        remainder.value >= 100
        or not sentence.is_word(following)
        or sentence.is_at("after_amount", following)
        or sentence.is_at("dong", following)
    )


def _read_fraction(sentence: Sentence, remainder: Numeral) -> Fraction:
    token = sentence[remainder.start]
    word_count = remainder.end - remainder.start
    if token.text.isdigit() and word_count == 1:
        return Fraction(f"0.{token.text}")
    if remainder.value < 10:
        return remainder.value / 10
    is_digit_pair = word_count == 2 and _parse_digit_pair(sentence, remainder.start) is not None
    return remainder.value / (100 if is_digit_pair else 1000)


def _parse_coefficient(sentence: Sentence, start: int) -> Numeral | None:
    if end := sentence.match_cue("half", start):
        return Numeral(_HALF, start, end)
    numeral = _parse_hundreds(sentence, start) or _parse_tens(sentence, start)
    if numeral is None and sentence[start].kind is TokenKind.NUMBER:
        numeral = _parse_spaced_groups(sentence, start) or _parse_number_token(sentence, start)
    numeral = numeral or _parse_english_number(sentence, start)
    return numeral and _add_spoken_decimals(sentence, numeral)


def _parse_number_token(sentence: Sentence, start: int) -> Numeral | None:
    prefers_decimal = (match_scale(sentence, start + 1) or 0) > 1000
    value = parse_digits(sentence[start].text, prefers_decimal=prefers_decimal)
    return None if value is None else Numeral(value, start, start + 1)


def _parse_spaced_groups(sentence: Sentence, start: int) -> Numeral | None:
    """Parse "7 490 000", but not the two numbers of "tháng 12 450k"."""
    end = start + 1
    while end < start + 5 and sentence[end].text.isdigit() and len(sentence[end].text) == 3:
        end += 1
    if end == start + 1 or match_scale(sentence, end) or sentence.is_before("month", start):
        return None
    if not (sentence[end - 1].text in ("000", "500") or sentence.is_at("dong", end)):
        return None
    value = parse_digits(".".join(sentence[index].text for index in range(start, end)))
    return None if value is None else Numeral(value, start, end)


def _add_spoken_decimals(sentence: Sentence, numeral: Numeral) -> Numeral:
    if not sentence.is_at("decimal_point", numeral.end):
        return numeral
    digits, end = "", numeral.end + 1
    while len(digits) < 6 and (part := parse_small_number(sentence, end)):
        digits, end = digits + str(part.value), part.end
    if not digits:
        return numeral
    return replace(numeral, value=numeral.value + Fraction(f"0.{digits}"), end=end)


def _match_digit(sentence: Sentence, index: int) -> int | None:
    token = sentence[index]
    if token.kind is TokenKind.NUMBER and len(token.text) == 1:
        return int(token.text)
    return match_value(sentence, index, _DIGIT_CUES)


def _parse_final_digit(sentence: Sentence, index: int) -> Numeral | None:
    digit = match_value(sentence, index, _FINAL_DIGIT_CUES)
    if not digit or sentence.is_at("not_a_fraction", index):
        return None
    return Numeral(Fraction(digit), index, index + 1)


def _parse_hundreds(sentence: Sentence, start: int) -> Numeral | None:
    digit = _match_digit(sentence, start)
    index = start if digit is None else start + 1
    if not sentence.is_at("hundred", index) or sentence.is_before("vague_count", index):
        return None
    value, index = Fraction(100 * (1 if digit is None else digit)), index + 1
    if end := sentence.match_cue("half_suffix", index):
        return Numeral(value + 50, start, end)
    units_index = sentence.skip_cue("zero_filler", index)
    rest = (
        _parse_tens(sentence, units_index)
        or parse_small_number(sentence, units_index)
        or _parse_final_digit(sentence, units_index)
    )
    if rest is None or _begins_another_number(sentence, rest):
        has_value = digit is not None or match_scale(sentence, index) is not None
        return Numeral(value, start, index) if has_value else None
    # "hai trăm ba" is 230, and "hai trăm linh ba" is 203.
    is_tens_digit = rest.value < 10 and units_index == index
    return Numeral(value + rest.value * (10 if is_tens_digit else 1), start, rest.end)


def _begins_another_number(sentence: Sentence, numeral: Numeral) -> bool:
    if numeral.value == 0 or sentence.is_at("not_a_fraction", numeral.start):
        return True
    if sentence.is_at("hundred", numeral.end):
        return True
    is_count = sentence.is_at("measure", numeral.end) and not match_scale(sentence, numeral.end)
    return is_count and numeral.value < 10


def _parse_tens(sentence: Sentence, start: int) -> Numeral | None:
    digit = _match_digit(sentence, start)
    if digit is not None and sentence.is_at("tens", start + 1):
        tens = Numeral(Fraction(digit * 10), start, start + 2)
    elif sentence.is_at("ten", start) and not sentence.is_before("vague_count", start):
        tens = Numeral(Fraction(10), start, start + 1)
    elif sentence.is_at("twenty", start):
        return _parse_contracted_twenty(sentence, start)
    elif digit is not None and sentence.is_word(start):
        return _parse_digit_pair(sentence, start) or Numeral(Fraction(digit), start, start + 1)
    else:
        return None
    if end := sentence.match_cue("half_suffix", tens.end):
        return Numeral(tens.value + 5, start, end)
    units = _parse_final_digit(sentence, tens.end)
    if units is None or _is_multiplier(sentence, units.end):
        return tens
    return Numeral(tens.value + units.value, start, units.end)


def _parse_contracted_twenty(sentence: Sentence, start: int) -> Numeral | None:
    """Parse "hăm lăm" as 25."""
    units = _parse_final_digit(sentence, start + 1)
    if units is None or _is_multiplier(sentence, units.end):
        return None
    return Numeral(20 + units.value, start, units.end)


def _is_multiplier(sentence: Sentence, index: int) -> bool:
    return sentence.is_at("hundred", index) or sentence.is_at("tens", index)


def _parse_digit_pair(sentence: Sentence, start: int) -> Numeral | None:
    """Parse "ba lăm" as 35, but not "cho ba hai triệu", in which "ba" is the father."""
    tens, units = _match_digit(sentence, start), _parse_final_digit(sentence, start + 1)
    if tens is None or tens < 2 or units is None or _is_multiplier(sentence, units.end):
        return None
    # The "một" of "triệu hai một tháng" means "per".
    is_per_unit = sentence.is_at("one", start + 1) and sentence.is_at("measure", units.end)
    if is_per_unit and match_scale(sentence, start - 1):
        return None
    if sentence.is_before("before_numeral_name", start) and _match_digit(sentence, start + 1):
        return None
    return Numeral(tens * 10 + units.value, start, units.end)


def _parse_english_tens(sentence: Sentence, start: int) -> Numeral | None:
    value = match_value(sentence, start, _ENGLISH_CUES)
    if value is None:
        return None
    units_index = start + 2 if sentence[start + 1].text == "-" else start + 1
    units = match_value(sentence, units_index, _ENGLISH_CUES)
    if value >= 20 and units is not None and units < 10:
        return Numeral(Fraction(value + units), start, units_index + 1)
    return Numeral(Fraction(value), start, start + 1)


def _parse_english_number(sentence: Sentence, start: int) -> Numeral | None:
    numeral = _parse_english_tens(sentence, start)
    if numeral is None and sentence.is_at("english_implied_one", start):
        numeral = Numeral(Fraction(1), start, start + 1)
    if numeral is None:
        return None
    if end := sentence.match_cue("half_suffix", numeral.end):
        return Numeral(numeral.value + _HALF, start, end)
    if not (end := sentence.match_cue("english_hundred", numeral.end)):
        return numeral
    rest = _parse_english_tens(sentence, end) or Numeral(Fraction(0), end, end)
    return Numeral(numeral.value * 100 + rest.value, start, rest.end)
