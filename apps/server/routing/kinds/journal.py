"""Separates the text of a journal note from the words that ask to write it."""

import re
from dataclasses import dataclass
from datetime import date

from routing.dates import find_dates
from routing.sentence import Sentence
from routing.text import fold_text, normalize_text

# The patterns match folded text.
_LEADING_WORDS = (
    "ghi|viet|them|luu|chep|cho|vao|vo|tiep|lai|cau nay|hay|giup|gium|minh|toi|tui|em|muon|can"
    "|please|dear|write|add|log|put|save|this|that|in|to|my|a|i want"
)
_TRAILING_WORDS = (
    "(?:giup|gium|dum|ho|cho|cua)(?: (?:minh|toi|tui|tao|em|anh|chi|ong|ba|me|bo))?"
    "|nhe|nha|ne|oi|la|rang|entry|note|that|please"
)
_REQUEST = re.compile(
    rf"\b(?:(?:{_LEADING_WORDS}) ){{0,8}}(?:nh[au]t k[iy]|nk|journal|diary)\b"
    rf"(?: (?:{_TRAILING_WORDS})\b){{0,3}}"
)
_HEADING = re.compile(r"[^:,.\n]{0,30}:(?!\d)")
_READ_REQUEST = re.compile(
    r"\b(?:mo|xem|doc|xoa|open|show|read|delete)(?: lai| my)? (?:nh[au]t k|nk|journal|diary)"
    r"|(?:\?|\bgi|\bnao|\bo dau)$"
)
_SEPARATORS = " \n:,.;-"


@dataclass(frozen=True)
class JournalNote:
    day: date
    text: str


def extract_journal_note(text: str, today: date) -> JournalNote | None:
    """Return None if text has nothing to write, as in "mở nhật ký"."""
    text = normalize_text(text)
    # Folded character by character, so that an offset is valid in both texts.
    folded_text = "".join(fold_text(character)[:1] or character for character in text)
    request = _REQUEST.search(folded_text)
    if request is None:
        return JournalNote(today, text)

    preceding_text = text[: request.start()].rstrip(_SEPARATORS)
    heading = _HEADING.match(text, request.end())
    if heading and not re.search(r"[,.\n]", preceding_text):
        day, note_text = _find_day(heading[0], today), text[heading.end() :].strip()
    elif _READ_REQUEST.search(folded_text):
        return None
    else:
        following_text = text[request.end() :].lstrip(_SEPARATORS)
        # With words on both sides, the request may be a part of the note.
        is_inside = preceding_text and following_text
        day, note_text = today, text if is_inside else preceding_text or following_text
    return JournalNote(day, note_text) if note_text else None


def _find_day(heading: str, today: date) -> date:
    days = (mention.day for mention in find_dates(Sentence(heading), today))
    return next((day for day in days if day is not None and day <= today), today)
