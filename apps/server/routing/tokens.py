"""Splits normalised text into words, numbers, dates, times and symbols."""

import re
from dataclasses import dataclass, replace
from enum import Enum
from functools import lru_cache

from routing.lexicon import Word, load_lexicon
from routing.spelling import correct_word, load_vocabulary
from routing.text import fold_text

_TOKEN = re.compile(
    r"""
    (?P<DATE>
        (?: [0-9]{4}-[0-9]{2}-[0-9]{2}
          | [0-9]{1,2} (?P<separator>[-./]) [0-9]{1,2} (?P=separator) (?:[0-9]{4}|[0-9]{2})
          | [0-9]{1,2}/(?:[0-9]{4}|[0-9]{1,2})
        ) (?![0-9]|k\b|tr)
    )
    | (?P<TIME> [0-2]?[0-9]:[0-5][0-9] (?::[0-5][0-9])? (?![0-9]|[.,][0-9]|k\b|tr) )
    | (?P<NUMBER> [0-9]+ (?:[.,'][0-9]+)* )
    | (?P<WORD> [^\W\d_]+ )
    | (?P<SYMBOL> [^ ] )
    """,
    re.VERBOSE | re.IGNORECASE,
)
_LETTER_FOR_ZERO = re.compile(r"(?<=[0-9])o+(?=0*(?:k|tr)\b)", re.IGNORECASE)
_CLAUSE = re.compile(r"[^,.:;|\n]+")
_LONG_WORD = re.compile(r"[^\W\d_]{2,}")
# Below this share of words with diacritics, the writer is taken to omit them.
_MIN_ACCENTED_SHARE = 0.25


class TokenKind(Enum):
    WORD = "WORD"
    NUMBER = "NUMBER"
    DATE = "DATE"
    TIME = "TIME"
    SYMBOL = "SYMBOL"
    BOUNDARY = "BOUNDARY"


@dataclass(frozen=True, slots=True)
class Token(Word):
    kind: TokenKind
    # The characters as typed. The words of an expanded abbreviation share text and offset.
    text: str
    offset: int
    # True when no space separates the token from the previous one.
    is_attached: bool


BOUNDARY_TOKEN = Token("", "", True, TokenKind.BOUNDARY, "", 0, False)


# The router and then the skill's own grammar tokenise the same message.
@lru_cache(maxsize=1)
def tokenize_text(text: str) -> tuple[Token, ...]:
    """Return the tokens of text, which must be the output of normalize_text."""
    text = _LETTER_FOR_ZERO.sub(lambda match: "0" * len(match[0]), text)
    uses_diacritics = _compute_accented_share(text) > _MIN_ACCENTED_SHARE
    # A bank's memo has no diacritics even when the rest of its notification does.
    unaccented_offsets = {
        offset
        for clause in _CLAUSE.finditer(text)
        if clause[0].isascii() and len(_LONG_WORD.findall(clause[0])) >= 3
        for offset in range(*clause.span())
    }
    tokens: list[Token] = []
    for match in _TOKEN.finditer(text):
        kind, offset = TokenKind(match.lastgroup), match.start()
        is_attached = offset > 0 and text[offset - 1] not in " \n"
        # People who type diacritics still write "50 ngan" and "2ty".
        follows_number = bool(tokens) and tokens[-1].kind is TokenKind.NUMBER
        is_deliberate = uses_diacritics and not follows_number and offset not in unaccented_offsets
        for spelling in correct_word(match[0]) if kind is TokenKind.WORD else (match[0],):
            folded = fold_text(spelling)
            is_literal = folded != spelling or (is_deliberate and spelling in load_vocabulary())
            tokens.append(Token(spelling, folded, is_literal, kind, match[0], offset, is_attached))
    return _restore_diacritics(tokens)


def _compute_accented_share(text: str) -> float:
    words = _LONG_WORD.findall(text)
    return sum(not word.isascii() for word in words) / max(len(words), 1)


def _restore_diacritics(tokens: list[Token]) -> tuple[Token, ...]:
    """Spell each known phrase as its lexicon does, so that "sua xe" no longer matches "sữa"."""
    restored = list(tokens)
    for match in load_lexicon("expenses", "compounds").find_longest_phrases(tokens):
        if len(match.spellings) > 1:
            for index, spelling in enumerate(match.spellings, match.start):
                restored[index] = replace(tokens[index], spelling=spelling, is_literal=True)
    return tuple(restored)
