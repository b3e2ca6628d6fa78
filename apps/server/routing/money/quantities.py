"""Finds the count by which a unit price is multiplied."""

from collections.abc import Sequence
from fractions import Fraction

from routing.amounts import Amount, is_labelled
from routing.numerals import Numeral, match_scale, match_value
from routing.sentence import Sentence

_GRAMS_BY_CUE = {"kilogram": 1000, "hectogram": 100, "gram": 1}
# The longest "mỗi <unit> <words>" that can precede a unit price.
_PREFIX_DISTANCE = 5
_ONE = Fraction(1)


def list_counts(
    sentence: Sentence, numerals: Sequence[Numeral], amounts: Sequence[Amount]
) -> list[Numeral]:
    """Return the numerals outside amounts, with "3 lít" read as 3 and not as 300,000."""
    amount_indexes = {index for amount in amounts for index in range(amount.start, amount.end)}
    counts = []
    for numeral in numerals:
        if numeral.start in amount_indexes:
            continue
        unit_index = numeral.scale_index
        if unit_index is not None and sentence.is_at("slang_scale", unit_index):
            value = numeral.value / (match_scale(sentence, unit_index) or 1)
            has_half = sentence.is_at("half_suffix", unit_index + 1)
            numeral = Numeral(
                Fraction(int(value)) if has_half else value, numeral.start, unit_index
            )
        counts.append(numeral)
    return counts


def find_multiplier(
    sentence: Sentence, before: range, after: range, counts: Sequence[Numeral]
) -> Fraction:
    """Return the item count when the amount between before and after is a unit price, else 1."""
    earlier = [count for count in counts if count.start in before]
    later = [count for count in counts if count.start in after]
    if sentence.is_at("times", after.start) and later and later[0].start == after.start + 1:
        return later[0].value
    if sentence.is_before("times", before.stop) and earlier:
        return _read_quantity(sentence, earlier[-1])
    marker = _find_suffix_marker(sentence, after, earlier) or _find_prefix_marker(
        sentence, before, earlier
    )
    marker = marker or _find_repeated_unit(sentence, before, earlier)
    if marker is None:
        return _ONE
    # A count just before the next price belongs to the next item.
    later = later if after.stop == len(sentence.tokens) else []
    candidates = [
        count for count in (*reversed(earlier), *later) if _is_quantity(sentence, count, marker)
    ]
    return _choose_quantity(sentence, candidates, unit_index=marker.stop)


def _find_suffix_marker(
    sentence: Sentence, after: range, earlier: Sequence[Numeral]
) -> range | None:
    """Return the span of the "/" in "25k/ly" or of the "một" in "25k một ly"."""
    end = sentence.match_cue("per_unit_suffix", after.start)
    if end is None or end > after.stop or sentence[end].text.isdigit():
        return None
    if sentence.is_at("needs_unit", after.start) and not _is_unit(sentence, end, earlier):
        return None
    if sentence.is_at("one", after.start):
        # In "2 phở 90k 1 trà đá 5k", the 1 counts the next item.
        is_repeated = any(sentence[count.end].folded == sentence[end].folded for count in earlier)
        ends_phrase = not sentence.is_word(end + 1) or sentence.is_at("after_amount", end + 1)
        if not is_repeated and not ends_phrase:
            return None
    return range(after.start, end)


def _is_unit(sentence: Sentence, index: int, counts: Sequence[Numeral]) -> bool:
    return sentence.is_at("measure", index) or any(
        count.end != index and sentence[count.end].folded == sentence[index].folded
        for count in counts
    )


def _find_prefix_marker(
    sentence: Sentence, before: range, earlier: Sequence[Numeral]
) -> range | None:
    """Return the span of the "mỗi" in "mỗi ly 25k"."""
    for index in reversed(before[-_PREFIX_DISTANCE:]):
        if sentence.is_punctuation(index):
            return None
        if end := sentence.match_cue("unit_price", index):
            return range(index, end)
        # The unit tells "mỗi ly" from "có mỗi 20k" (only) and from "moi" (mới).
        if sentence.is_at("per_unit_prefix", index) and _is_unit(sentence, index + 1, earlier):
            # "1 ly 25k" is a unit price, but the 1 of "2 phở 1 trà đá 95k" is a count.
            is_count = sentence.is_at("one", index) and (
                sentence.skip_cue("price_link", index + 2) < before.stop
                or not sentence.is_punctuation(index - 1)
                or index <= before.start + 1
            )
            return None if is_count else range(index, index + 1)
    return None


def _find_repeated_unit(
    sentence: Sentence, before: range, earlier: Sequence[Numeral]
) -> range | None:
    """Return the empty span before the second "ngày" of "3 ngày, ngày 120k"."""
    unit_index = before.stop - 1
    is_repeated = sentence.is_punctuation(unit_index - 1) and any(
        count.end < unit_index and sentence[count.end].folded == sentence[unit_index].folded
        for count in earlier
    )
    return range(unit_index, unit_index) if is_repeated else None


def _is_quantity(sentence: Sentence, count: Numeral, marker: range) -> bool:
    return not (
        count.start in marker
        or count.value == 0
        or sentence.is_at("not_a_fraction", count.start)
        or sentence.is_at("not_count_unit", count.end)
        or is_labelled(sentence, count)
        or not sentence.is_word(count.end)
    )


def _choose_quantity(sentence: Sentence, counts: Sequence[Numeral], unit_index: int) -> Fraction:
    for count in counts:
        if sentence[count.end].folded == sentence[unit_index].folded:
            return _read_quantity(sentence, count)
    unit_grams = match_value(sentence, unit_index, _GRAMS_BY_CUE)
    for count in counts:
        count_grams = match_value(sentence, count.end, _GRAMS_BY_CUE)
        if unit_grams and count_grams:
            return _read_quantity(sentence, count) * count_grams / unit_grams
        is_same_dimension = bool(unit_grams) == bool(count_grams) and (
            _find_time_unit(sentence, unit_index) == _find_time_unit(sentence, count.end)
        )
        if is_same_dimension:
            return _read_quantity(sentence, count)
    return _ONE


def _find_time_unit(sentence: Sentence, index: int) -> str | None:
    """Return the cue of the time unit at index, so that "giờ" and "tiếng" compare equal."""
    cues = ("hour_unit", "day_unit", "week_unit", "month", "year_unit")
    return next((cue for cue in cues if sentence.is_at(cue, index)), None)


def _read_quantity(sentence: Sentence, count: Numeral) -> Fraction:
    """Return the count with the fraction after its unit: "2 cân rưỡi" and "1kg2"."""
    if sentence.is_at("half_suffix", count.end + 1):
        return count.value + Fraction(1, 2)
    tenths = sentence[count.end + 1]
    if tenths.is_attached and tenths.text.isdigit() and sentence.is_at("kilogram", count.end):
        return count.value + Fraction(f"0.{tenths.text[:3]}")
    return count.value
