"""Reads the fields of questions about gold, exchange rates, the weather and the news."""

from dataclasses import dataclass
from datetime import date, timedelta
from fractions import Fraction

from routing.amounts import MAX_AMOUNT, find_numerals
from routing.kinds.days import find_days
from routing.lexicon import load_lexicon, load_phrase_lists
from routing.sentence import Sentence

_LUONG_BY_UNIT_CUE = {
    "luong_unit": Fraction(1),
    "chi_unit": Fraction(1, 10),
    "phan_unit": Fraction(1, 100),
}
_CURRENCY_SYMBOLS = frozenset("$€£¥₩")
# "1 man" is 10,000 yen.
_UNITS_PER_MAN = 10_000
# A smaller number without a unit is a year, a purity or a rate rather than a sum to exchange.
_MIN_DONG_AMOUNT = 100_000
_SATURDAY = 5


@dataclass(frozen=True)
class MarketQuestion:
    # In the order of the sentence. An amount converts at the rate of the first.
    codes: tuple[str, ...]
    # In lượng, or in units of the first currency.
    quantity: float | None = None
    dong_amount: int | None = None


def parse_gold_question(text: str) -> MarketQuestion:
    sentence = Sentence(text, ("info",))
    codes = _list_matching_keys(sentence, "gold_")
    for numeral in find_numerals(sentence):
        # "2 cây" and "2 lượng rưỡi"
        for cue, luong_per_unit in _LUONG_BY_UNIT_CUE.items():
            if (end := sentence.match_cue(cue, numeral.end)) and 0 < numeral.value <= MAX_AMOUNT:
                half = Fraction(1, 2) if sentence.is_at("half_suffix", end) else 0
                return MarketQuestion(codes, float((numeral.value + half) * luong_per_unit))
    return MarketQuestion(codes, dong_amount=_find_dong_amount(sentence))


def parse_exchange_question(text: str) -> MarketQuestion:
    sentence = Sentence(text)
    phrases = load_lexicon("currencies").find_longest_phrases(sentence.tokens)
    mentions = [phrase for phrase in phrases if phrase.label != "other"]
    codes = [mention.label for mention in mentions]
    for numeral in find_numerals(sentence):
        for mention in mentions:
            token = sentence[mention.start]
            is_prefix = token.text in _CURRENCY_SYMBOLS and mention.end == numeral.start
            if (is_prefix or mention.start == numeral.end) and 0 < numeral.value <= MAX_AMOUNT:
                quantity = numeral.value * (_UNITS_PER_MAN if token.folded == "man" else 1)
                return MarketQuestion(
                    tuple(dict.fromkeys([mention.label, *codes])), float(quantity)
                )
    return MarketQuestion(tuple(dict.fromkeys(codes)), dong_amount=_find_dong_amount(sentence))


def parse_forecast_days(text: str, today: date) -> list[date]:
    """Return the days that text names, earliest first. A weekend is both of its days."""
    sentence = Sentence(text, ("schedules",))
    days = set()
    for mention in find_days(sentence, today):
        for day in mention.candidates[:1]:
            if not sentence.contains_cue("weekend", range(mention.start, mention.end)):
                days.add(day)
            elif today.weekday() > _SATURDAY and len(mention.candidates) > 1:
                days.add(today)
            else:
                days.update((day, day + timedelta(days=1)))
    return sorted(days)


def names_foreign_place(text: str) -> bool:
    return Sentence(text, ("info",)).contains_cue("foreign_place")


def parse_news_topics(text: str) -> tuple[str, ...]:
    return _list_matching_keys(Sentence(text, ("info",)), "news_")


def _list_matching_keys(sentence: Sentence, prefix: str) -> tuple[str, ...]:
    return tuple(
        cue.removeprefix(prefix)
        for cue in load_phrase_lists("info")
        if cue.startswith(prefix) and sentence.contains_cue(cue)
    )


def _find_dong_amount(sentence: Sentence) -> int | None:
    values = (int(numeral.value) for numeral in find_numerals(sentence))
    return next((value for value in values if _MIN_DONG_AMOUNT <= value <= MAX_AMOUNT), None)
