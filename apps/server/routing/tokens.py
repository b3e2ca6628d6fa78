"""Splits normalised text into words, numbers, dates, times and symbols."""

import re
from dataclasses import dataclass, replace
from enum import Enum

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
# Below this share of words with diacritics, the writer is taken to omit them.
_MINIMUM_ACCENTED_SHARE = 0.25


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


def tokenize_text(text: str) -> list[Token]:
    """Return the tokens of text, which must be the output of normalize_text."""
    matches = list(_TOKEN.finditer(text))
    words = [match[0] for match in matches if match.lastgroup == "WORD" and len(match[0]) > 1]
    accented_count = sum(not word.isascii() for word in words)
    uses_diacritics = accented_count > len(words) * _MINIMUM_ACCENTED_SHARE
    tokens = []
    for match in matches:
        kind = TokenKind(match.lastgroup)
        offset = match.start()
        is_attached = offset > 0 and text[offset - 1] not in " \n"
        spellings = correct_word(match[0]) if kind is TokenKind.WORD else (match[0],)
        for spelling in spellings:
            folded = fold_text(spelling)
            is_literal = folded != spelling or (uses_diacritics and spelling in load_vocabulary())
            tokens.append(Token(spelling, folded, is_literal, kind, match[0], offset, is_attached))
    return _restore_diacritics(tokens)


def _restore_diacritics(tokens: list[Token]) -> list[Token]:
    """Spell each known phrase as its lexicon does, so that "sua xe" no longer matches "sữa"."""
    restored = list(tokens)
    for match in load_lexicon("expenses", "compounds").find_longest_phrases(tokens):
        if len(match.spellings) > 1 and not match.is_exact:
            for index, spelling in enumerate(match.spellings, match.start):
                restored[index] = replace(tokens[index], spelling=spelling, is_literal=True)
    return restored
