"""Splits a sentence into dishes, quantities, units and the words between them."""

import re
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache

from nutrition.dishes import load_dishes
from nutrition.units import UnitGroup
from routing.lexicon import Lexicon, PhraseMatch, Word, build_spelling
from routing.numerals import match_scale, parse_digits, parse_small_number
from routing.sentence import Sentence
from routing.text import fold_text
from routing.tokens import TokenKind

CUE_FILE_NAMES = ("meals", "schedules")

_FRACTION = re.compile(r"([1-3])/([2-8])")


class Role(Enum):
    DISH = auto()
    UNKNOWN = auto()
    COUNT = auto()
    # The "rưỡi" of "2 chén rưỡi".
    EXTRA_HALF = auto()
    UNIT = auto()
    # A unit of mass or volume; Segment.value is its weight in grams.
    MEASURE = auto()
    SIZE = auto()
    ENERGY = auto()
    VERB = auto()
    ASIDE = auto()
    NEGATION = auto()
    SEPARATOR = auto()
    FILLER = auto()


@dataclass(frozen=True)
class Segment:
    role: Role
    start: int
    end: int
    value: float = 1
    # The dish key or the UnitGroup.
    label: str = ""


# Role, value and label by cue. Of two phrases of equal length, the earlier entry wins.
_CUES: dict[str, tuple[Role, float, str]] = {
    "meal_connector": (Role.SEPARATOR, 1, ""),
    "eating_verb": (Role.VERB, 1, ""),
    **{f"unit_{group}": (Role.UNIT, 1, group) for group in UnitGroup},
    **{f"grams_{grams}": (Role.MEASURE, grams, "") for grams in (1, 100, 250, 1000)},
    "energy_unit": (Role.ENERGY, 1, ""),
    "half": (Role.COUNT, 0.5, ""),
    "half_suffix": (Role.EXTRA_HALF, 1, ""),
    "several_servings": (Role.COUNT, 3, ""),
    "large_size": (Role.SIZE, 1.3, ""),
    "small_size": (Role.SIZE, 0.75, ""),
    "meal_aside": (Role.ASIDE, 1, ""),
    "meal_negation": (Role.NEGATION, 1, ""),
    "meal_filler": (Role.FILLER, 1, ""),
    "nutrient": (Role.FILLER, 1, ""),
}
_UNIT_ROLES = (Role.UNIT, Role.MEASURE, Role.ENERGY)


class _DishLexicon(Lexicon):
    def __init__(self) -> None:
        super().__init__(())
        for dish in load_dishes().values():
            for name in dish.names:
                self._add_phrase(dish.key, name)
                if name.isascii():
                    self._add_phrase(dish.key, f"{name}s")


@cache
def _load_dish_lexicon() -> Lexicon:
    return _DishLexicon()


def split_segments(sentence: Sentence, time_indexes: Collection[int]) -> Iterator[Segment]:
    """Yield segments that cover sentence. The words at time_indexes are fillers."""
    # The tokenizer's corrections suit money sentences: it can read "beef" or "bo" as another word.
    typed_words = [
        Word(build_spelling(token.text), fold_text(token.text), is_literal=False)
        for token in sentence.tokens
    ]
    lexicon = _load_dish_lexicon()
    segment = Segment(Role.SEPARATOR, 0, 0)
    while (start := segment.end) < len(sentence.tokens):
        matches = [lexicon.match_longest(words, start) for words in (typed_words, sentence.tokens)]
        dish = max(filter(None, matches), key=lambda match: match.end, default=None)
        other = _match_other(sentence, start, time_indexes)
        if dish and _prefers_dish(dish, other, previous=segment):
            segment = Segment(Role.DISH, start, dish.end, label=dish.label)
        else:
            segment = other
        yield segment


def match_fraction(sentence: Sentence, index: int) -> float | None:
    """Return the value of "1/2" before a unit or a dish; the tokenizer reads it as a date."""
    match = _FRACTION.fullmatch(sentence[index].text)
    cue = _match_cue(sentence, index + 1)
    precedes_food = cue.role is Role.UNIT if cue else sentence.is_word(index + 1)
    return int(match[1]) / int(match[2]) if match and precedes_food else None


def _prefers_dish(dish: PhraseMatch, other: Segment, *, previous: Segment) -> bool:
    if other.role is Role.UNKNOWN or dish.end != other.end:
        return dish.end >= other.end
    # "chao" and "tao" are dishes after a verb or a unit, and pronouns elsewhere.
    expects_dish = previous.role in (Role.VERB, Role.COUNT, Role.UNIT, Role.MEASURE)
    return dish.is_exact or (expects_dish and other.role is Role.FILLER)


def _match_other(sentence: Sentence, start: int, time_indexes: Collection[int]) -> Segment:
    cue = _match_cue(sentence, start)
    if start in time_indexes and not (cue and cue.role is Role.VERB):
        return Segment(Role.FILLER, start, start + 1)
    number = _match_number(sentence, start)
    if number and (cue is None or number.end >= cue.end):
        return number
    if cue:
        return cue
    if sentence.is_punctuation(start):
        return Segment(Role.SEPARATOR, start, start + 1)
    return Segment(Role.UNKNOWN if sentence.is_word(start) else Role.FILLER, start, start + 1)


def _match_cue(sentence: Sentence, start: int) -> Segment | None:
    segments = [
        Segment(role, start, end, value, label)
        for cue, (role, value, label) in _CUES.items()
        if (end := sentence.match_cue(cue, start))
    ]
    return max(segments, key=lambda segment: segment.end, default=None)


def _match_number(sentence: Sentence, start: int) -> Segment | None:
    """Match a count. parse_numeral would read the units of "2 củ" and "2 lít" as money slang."""
    if fraction := match_fraction(sentence, start):
        return Segment(Role.COUNT, start, start + 1, fraction)
    if sentence[start].kind is TokenKind.NUMBER:
        value, end = parse_digits(sentence[start].text), start + 1
    # "không" is a negation, not the digit 0.
    elif (numeral := parse_small_number(sentence, start)) and numeral.value:
        value, end = numeral.value, numeral.end
    else:
        return None
    unit = _match_cue(sentence, end)
    has_unit = unit is not None and unit.role in _UNIT_ROLES
    if not has_unit and (match_scale(sentence, end) or sentence[end].text in ("%", "đ")):
        return Segment(Role.FILLER, start, end + 1)
    if value is None or (not has_unit and value >= 1000):
        return Segment(Role.FILLER, start, end)
    # "0 tô phở" and the teencode "0 đường" both mean "không".
    if value == 0 and not (unit and unit.role is Role.ENERGY):
        return Segment(Role.NEGATION, start, end)
    return Segment(Role.COUNT, start, end, float(value))
