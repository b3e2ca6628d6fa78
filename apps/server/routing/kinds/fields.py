"""What the extractors share: amounts, cue scanning and the words left over for a title."""

from collections.abc import Callable, Collection, Iterable
from dataclasses import dataclass
from itertools import groupby, pairwise
from typing import TypeVar

from routing.amounts import Amount, Notation, find_amounts, find_numerals
from routing.context import Problem
from routing.money.transactions import find_amount_problem
from routing.sentence import Sentence
from routing.tokens import TokenKind


class FieldError(Exception):
    """A required field is missing or invalid."""

    def __init__(self, problem: Problem) -> None:
        super().__init__(f"Cannot extract a record: {problem}")
        self.problem = problem


@dataclass(frozen=True)
class Mention:
    start: int
    end: int


MentionT = TypeVar("MentionT", bound=Mention)


def find_mentions(
    sentence: Sentence,
    parse: Callable[[int], MentionT | None],
    excluded_indexes: Collection[int] = (),
) -> list[MentionT]:
    """Return the non-overlapping results of parse(start), from left to right."""
    mentions: list[MentionT] = []
    for start in sentence.span:
        is_free = start not in excluded_indexes and (not mentions or start >= mentions[-1].end)
        if is_free and (mention := parse(start)):
            mentions.append(mention)
    return mentions


def find_cue_mentions(sentence: Sentence, cue: str) -> list[Mention]:
    return [
        Mention(start, end) for start in sentence.span if (end := sentence.match_cue(cue, start))
    ]


def list_indexes(mentions: Iterable[Mention | Amount]) -> set[int]:
    return {index for mention in mentions for index in range(mention.start, mention.end)}


def require_amounts(sentence: Sentence, excluded_indexes: Collection[int] = ()) -> list[Amount]:
    """Return the amounts in đồng, without those that the sentence goes on to correct."""
    # "bà Chín" is a name, not the start of a number.
    name_indexes = {
        index
        for index in sentence.span
        if sentence[index].text.istitle() and sentence.is_before("title", index)
    }
    amounts = find_amounts(sentence, find_numerals(sentence, {*excluded_indexes, *name_indexes}))
    amounts = [amount for amount in amounts if amount.notation is not Notation.BARE] or amounts
    if not amounts:
        raise FieldError(Problem.MISSING_AMOUNT)
    if any(amount.is_foreign for amount in amounts):
        raise FieldError(Problem.FOREIGN_CURRENCY)
    uncorrected = [
        amount
        for amount, following in pairwise(amounts)
        if not sentence.contains_cue("correction", range(amount.end, following.start))
    ]
    return [*uncorrected, amounts[-1]]


def validate_amount(value: int) -> int:
    if problem := find_amount_problem(value):
        raise FieldError(problem)
    return value


def list_phrases(
    sentence: Sentence, excluded_indexes: Collection[int], filler_cue: str
) -> list[range]:
    """Return the runs of tokens outside excluded_indexes, without filler_cue at their ends."""
    runs = [
        list(run)
        for is_excluded, run in groupby(sentence.span, lambda index: index in excluded_indexes)
        if not is_excluded
    ]
    phrases = (_trim_span(sentence, run[0], run[-1] + 1, filler_cue) for run in runs)
    return [phrase for phrase in phrases if phrase]


def list_punctuation_indexes(sentence: Sentence) -> set[int]:
    return {index for index in sentence.span if sentence[index].kind is TokenKind.SYMBOL}


def _trim_span(sentence: Sentence, start: int, end: int, filler_cue: str) -> range:
    while start < end:
        if sentence[start].kind is TokenKind.SYMBOL:
            start += 1
        elif filler_end := sentence.match_cue(filler_cue, start):
            start = filler_end
        else:
            break
    while start < end:
        if sentence[end - 1].kind is TokenKind.SYMBOL:
            end -= 1
        elif (filler_start := sentence.match_cue_before(filler_cue, end)) is not None:
            end = filler_start
        else:
            break
    return range(start, end)
