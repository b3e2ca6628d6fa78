"""A tokenised message, indexed by the cue phrases that the grammars test for."""

from collections import defaultdict
from collections.abc import KeysView, Mapping
from typing import TypeVar

from routing.lexicon import Lexicon, PhraseMatch, load_lexicon
from routing.spelling import CUE_FILE_NAMES
from routing.text import normalize_text
from routing.tokens import BOUNDARY_TOKEN, Token, TokenKind, tokenize_text

_CLAUSE_PUNCTUATION = frozenset(",.;!?\n|…•")
# Keeps the time linear in the length of a text that repeats one cue.
_MAX_SKIP_COUNT = 8

ValueT = TypeVar("ValueT")


class Sentence:
    """Positions are token indexes, and a span is a range of them.

    A cue is a key of a file in CUE_FILE_NAMES. Indexing outside the tokens gives BOUNDARY_TOKEN.
    """

    def __init__(self, text: str, extra_cue_file_names: tuple[str, ...] = ()) -> None:
        self.text = normalize_text(text)
        self.tokens = tokenize_text(self.text)
        self.span = range(len(self.tokens))
        self._ends_by_start: dict[int, dict[str, int]] = defaultdict(dict)
        self._starts_by_end: dict[int, dict[str, int]] = defaultdict(dict)
        self._first_starts: dict[str, int] = {}
        lexicon = load_lexicon(*CUE_FILE_NAMES, *extra_cue_file_names)
        for cue, start, end, _, _ in self._list_cue_matches(lexicon):
            self._ends_by_start[start][cue] = end
            self._starts_by_end[end].setdefault(cue, start)
            self._first_starts.setdefault(cue, start)

    def _list_cue_matches(self, cues: Lexicon) -> list[PhraseMatch]:
        """Return the cue matches, except those that are only a part of a compound word."""
        matches = [match for start in self.span for match in cues.match_phrases(self.tokens, start)]
        compounds = {
            index: match
            for match in matches
            if match.label == "compound"
            for index in range(match.start, match.end)
        }
        if not compounds:
            return matches
        return [
            match for match in matches if not _is_proper_part(match, compounds.get(match.start))
        ]

    def __getitem__(self, index: int) -> Token:
        return self.tokens[index] if 0 <= index < len(self.tokens) else BOUNDARY_TOKEN

    def match_cue(self, cue: str, start: int) -> int | None:
        """Return the end of the longest phrase of cue that begins at start."""
        return self._ends_by_start[start].get(cue)

    def match_cue_before(self, cue: str, end: int) -> int | None:
        """Return the start of the longest phrase of cue that ends just before end."""
        return self._starts_by_end[end].get(cue)

    def match_longest_cue(
        self, start: int, values_by_cue: Mapping[str, ValueT]
    ) -> tuple[ValueT, int] | None:
        """Return the value and the end of the longest phrase of values_by_cue at start."""
        ends = self._ends_by_start[start]
        matches = [(value, ends[cue]) for cue, value in values_by_cue.items() if cue in ends]
        return max(matches, key=lambda match: match[1], default=None)

    def is_at(self, cue: str, start: int) -> bool:
        return cue in self._ends_by_start[start]

    def list_cues(self, start: int) -> KeysView[str]:
        """Return the cues that have a phrase beginning at start."""
        return self._ends_by_start[start].keys()

    def is_before(self, cue: str, end: int) -> bool:
        return cue in self._starts_by_end[end]

    def skip_cue(self, cue: str, start: int) -> int:
        """Return the first index from start that is not covered by consecutive phrases of cue."""
        for _ in range(_MAX_SKIP_COUNT):
            if (end := self.match_cue(cue, start)) is None:
                break
            start = end
        return start

    def skip_cue_backward(self, cue: str, end: int) -> int:
        """Return the start of the consecutive phrases of cue that end just before end."""
        for _ in range(_MAX_SKIP_COUNT):
            if (start := self.match_cue_before(cue, end)) is None:
                break
            end = start
        return end

    def find_cue(self, cue: str, span: range | None = None) -> int | None:
        """Return the start of the first phrase of cue in span, by default the whole sentence."""
        first_start = self._first_starts.get(cue)
        if first_start is None or span is None:
            return first_start
        for start in span:
            if (end := self.match_cue(cue, start)) and end <= span.stop:
                return start
        return None

    def contains_cue(self, cue: str, span: range | None = None) -> bool:
        return self.find_cue(cue, span) is not None

    def is_word(self, index: int) -> bool:
        return self[index].kind is TokenKind.WORD

    def is_punctuation(self, index: int) -> bool:
        """Return whether a clause cannot continue through index."""
        return self[index].kind is TokenKind.BOUNDARY or self[index].text in _CLAUSE_PUNCTUATION

    def find_clause(self, index: int) -> range:
        """Return the span between the punctuation marks on both sides of index."""
        start, end = index, index + 1
        while not self.is_punctuation(start - 1):
            start -= 1
        while not self.is_punctuation(end):
            end += 1
        return range(start, end)

    def get_text(self, span: range) -> str:
        """Return the characters of span as typed."""
        if not span:
            return ""
        last_token = self[span[-1]]
        return self.text[self[span.start].offset : last_token.offset + len(last_token.text)]


def _is_proper_part(match: PhraseMatch, compound: PhraseMatch | None) -> bool:
    if compound is None or match.end > compound.end:
        return False
    return match.end - match.start < compound.end - compound.start
