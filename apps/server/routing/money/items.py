"""Divides a sentence among its prices, and gives each item its day."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import pairwise

from routing.dates import DateMention, list_date_indexes
from routing.money.categories import match_longest_phrase
from routing.money.pricing import Price
from routing.sentence import Sentence


@dataclass(frozen=True)
class Item:
    price: Price
    span: range
    # The clauses of span: the one with the price, then earlier ones, then later ones.
    clauses: tuple[range, ...]
    # As clauses, also divided at conjunctions such as "nên" and "rồi".
    subclauses: tuple[range, ...]
    # The tokens of the price and of the dates, which do not describe the item.
    field_indexes: frozenset[int]


def split_items(
    sentence: Sentence, prices: Sequence[Price], dates: Sequence[DateMention]
) -> list[Item]:
    date_indexes = list_date_indexes(dates)
    starts = [0]
    for price, following in pairwise(prices):
        is_described = _has_description(sentence, range(starts[-1], price.start), date_indexes)
        gap = range(price.end, following.start)
        starts.append(_find_boundary(sentence, gap, dates, is_described=is_described))
    spans = [range(start, end) for start, end in pairwise([*starts, len(sentence.tokens)])]
    return [
        Item(
            price,
            span,
            clauses=_divide_span(span, price, sentence.is_punctuation),
            subclauses=_divide_span(
                span, price, lambda i: sentence.is_punctuation(i) or sentence.is_at("subclause", i)
            ),
            field_indexes=frozenset(date_indexes).union(
                *(range(amount.start, amount.end) for amount in price.amounts)
            ),
        )
        for price, span in zip(prices, spans, strict=True)
    ]


def _has_description(sentence: Sentence, span: range, date_indexes: set[int]) -> bool:
    clause_start = max(span.start, sentence.find_clause(span.stop).start)
    return any(
        (sentence.is_word(index) or match_longest_phrase(sentence.tokens, index))
        and index not in date_indexes
        and not sentence.is_at("leading_filler", index)
        for index in range(clause_start, span.stop)
    )


def _find_boundary(
    sentence: Sentence, gap: range, dates: Sequence[DateMention], *, is_described: bool
) -> int:
    """Return the index in gap, the tokens between two prices, at which the second item begins."""
    for separator in ("\n", ";"):
        if (index := next((i for i in gap if sentence[i].text == separator), None)) is not None:
            return index
    if (index := next((i for i in gap if sentence.is_punctuation(i)), None)) is not None:
        return index
    # The "/" of "15k/ổ" belongs to the first price.
    has_unit = sentence[gap.start].text == "/" and sentence.is_at("measure", gap.start + 1)
    if has_unit and len(gap) > 2:
        gap = gap[2:]
    for cue in ("item_connector", "weak_connector"):
        if (index := sentence.find_cue(cue, gap)) is not None:
            return index
    if is_described:
        return gap.start
    return next((mention.start for mention in dates if mention.start in gap), gap.stop)


def _divide_span(span: range, price: Price, is_divider: Callable[[int], bool]) -> tuple[range, ...]:
    marks = [index for index in span if is_divider(index) and not price.start <= index < price.end]
    parts = [range(start + 1, end) for start, end in pairwise([span.start - 1, *marks, span.stop])]
    earlier = [part for part in parts if part and part.start <= price.start]
    later = [part for part in parts if part and part.start > price.start]
    return (*reversed(earlier), *later)


def assign_dates(
    sentence: Sentence, items: Sequence[Item], dates: Sequence[DateMention]
) -> list[DateMention | None]:
    """Return the date of each item. A date covers later items until another appears."""
    if len(dates) == 1 and dates[0].start >= items[-1].price.end and "\n" not in sentence.text:
        return [dates[0]] * len(items)
    assigned: list[DateMention | None] = []
    current = None
    for item in items:
        own_dates = [mention for mention in dates if mention.start in item.span]
        assigned.append(_choose_date(sentence, item, own_dates) or current)
        current = assigned[-1]
    return assigned


def _is_comparison(sentence: Sentence, item: Item, mention: DateMention) -> bool:
    """Return whether the date belongs to an earlier price: "900k, tháng trước có 600k"."""
    return mention.start > item.price.start and sentence.is_at("comparison", mention.start)


def _choose_date(
    sentence: Sentence, item: Item, dates: Sequence[DateMention]
) -> DateMention | None:
    dates = [mention for mention in dates if not sentence.is_before("rejection", mention.start)]
    for previous, mention in pairwise(dates):
        if sentence.contains_cue("correction", range(previous.end, mention.start)):
            return mention
    dates = [mention for mention in dates if not _is_comparison(sentence, item, mention)]
    leading = [mention for mention in dates if mention.start < item.price.start]
    if own := [mention for mention in leading if mention.start in item.subclauses[0]]:
        # In "sáng nay trả tiền ăn tối qua", the second date names what was paid for.
        is_object = sentence.contains_cue("billing_verb", range(own[0].end, own[-1].start))
        return own[0] if is_object else own[-1]
    if leading and leading[-1].start in item.clauses[0]:
        return leading[-1]
    trailing = [mention for mention in dates if mention.start >= item.price.start]
    if trailing and (not leading or trailing[0].start in item.clauses[0]):
        return trailing[0]
    return leading[-1] if leading else None
