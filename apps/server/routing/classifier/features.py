"""Turns a sentence into named features. Training and inference share this module."""

from collections.abc import Sequence
from functools import cache, lru_cache
from itertools import pairwise

from routing.amounts import Amount, Notation, find_amounts, find_numerals
from routing.lexicon import load_phrase_lists
from routing.money.categories import match_longest_phrase
from routing.numerals import Numeral
from routing.sentence import Sentence
from routing.spelling import is_syllable
from routing.tokens import Token, TokenKind

# Each group is normalized separately, so that the many words of a long sentence do not outweigh
# its one amount or cue.
FeatureGroups = tuple[set[str], ...]

_TOPIC_FILE_NAME = "topics"
_CUE_FILE_NAMES = (_TOPIC_FILE_NAME, "debts", "splits", "commands")
_GRAMMAR_CUES = (
    *("debt_borrow", "debt_lend", "debt_repay", "debt_collect", "split_verb"),
    *("debt", "budget", "split", "reminder", "journal", "foreign_currency", "notification"),
    *("question", "hypothesis", "plan", "future", "negation", "abandonment", "hearsay"),
    *("outsider", "non_payment_notice", "record_request", "past_marker", "income", "expense"),
    *("doubt", "statement", "loan_instalment", "command"),
)
_CHARACTER_NGRAM_SIZES = (3, 4)


def parse_sentence(text: str) -> Sentence:
    """Return text indexed by the cues that the features and the router test for."""
    return Sentence(text, _CUE_FILE_NAMES)


def extract_features(sentence: Sentence) -> FeatureGroups:
    """Return the features of sentence, which must come from parse_sentence."""
    numerals = find_numerals(sentence)
    amounts = find_amounts(sentence, numerals)
    terms = _list_terms(sentence, amounts)
    accented_words = {token.spelling for token in sentence.tokens if token.spelling != token.folded}
    return (
        {f"word {term}" for term in (*terms, *accented_words)},
        {f"pair {left} {right}" for left, right in pairwise(["<start>", *terms, "<end>"])},
        {ngram for term in terms if term.isalpha() for ngram in _list_character_ngrams(term)},
        _pair_with_amount(_extract_classes(sentence, numerals, terms), amounts),
    )


def _list_terms(sentence: Sentence, amounts: Sequence[Amount]) -> list[str]:
    """Return the folded tokens, with one placeholder for each amount, number, date and time."""
    amounts_by_start = {amount.start: amount for amount in amounts}
    terms = []
    index = 0
    while index < len(sentence.tokens):
        amount = amounts_by_start.get(index)
        terms.append(_describe_amount(amount) if amount else _describe_token(sentence[index]))
        index = amount.end if amount else index + 1
    return terms


def _describe_amount(amount: Amount) -> str:
    if amount.is_foreign:
        return "<foreign-amount>"
    return "<bare-amount>" if amount.notation is Notation.BARE else "<amount>"


def _describe_token(token: Token) -> str:
    if token.kind in (TokenKind.WORD, TokenKind.SYMBOL):
        return "<line-break>" if token.text == "\n" else token.folded
    return f"<{token.kind.name.lower()}>"


@lru_cache(maxsize=5_000)
def _list_character_ngrams(word: str) -> tuple[str, ...]:
    padded_word = f" {word} "
    return tuple(
        f"ngram {padded_word[start : start + size]}"
        for size in _CHARACTER_NGRAM_SIZES
        for start in range(len(padded_word) - size + 1)
    )


@cache
def _load_class_cues() -> frozenset[str]:
    return frozenset((*_GRAMMAR_CUES, *load_phrase_lists(_TOPIC_FILE_NAME)))


def _extract_classes(
    sentence: Sentence, numerals: Sequence[Numeral], terms: Sequence[str]
) -> set[str]:
    classes = {cue for start in sentence.span for cue in sentence.list_cues(start)}
    classes &= _load_class_cues()
    goods = filter(None, (match_longest_phrase(sentence.tokens, start) for start in sentence.span))
    classes |= {"food" if match.label == "food" else "goods" for match in goods}
    words = [term for term in terms if term.isalpha()]
    foreign_count = sum(len(word) > 3 and not is_syllable(word) for word in words)
    conditions = {
        "final_question": _ends_with_question(sentence),
        "fragment": len(words) <= 1,
        "foreign_word": 0 < foreign_count < len(words) / 2,
        "member_count": any(sentence.is_at("member_unit", numeral.end) for numeral in numerals),
        "operation": any(
            sentence.match_cue("binary_operator", left.end) == right.start
            for left, right in pairwise(numerals)
        ),
    }
    return classes | {name for name, holds in conditions.items() if holds}


def _pair_with_amount(classes: set[str], amounts: Sequence[Amount]) -> set[str]:
    """The pairs let a linear model learn that "phim" with a price is an expense."""
    amount_kind = min(map(_describe_amount, amounts), default="<no-amount>")
    return {
        f"class {name}"
        for name in (amount_kind, *classes, *(f"{name} {amount_kind}" for name in classes))
    }


def _ends_with_question(sentence: Sentence) -> bool:
    end = len(sentence.tokens)
    while sentence[end - 1].kind is TokenKind.SYMBOL:
        if sentence[end - 1].text == "?":
            return True
        end -= 1
    return sentence.is_before("question_particle", sentence.skip_cue_backward("question_tail", end))
