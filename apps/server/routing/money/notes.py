"""Build a transaction's note from the user's own words."""

from collections.abc import Collection, Iterable
from itertools import groupby

from routing.money.categories import names_goods
from routing.money.items import Item
from routing.sentence import Sentence
from routing.tokens import TokenKind

MAX_EXTRACTED_NOTE_LENGTH = 80
_KEPT_SYMBOLS = frozenset(")%")


def build_note(sentence: Sentence, item: Item) -> str:
    """Return the item's description without its amount, its date and conversational words."""
    # What follows the first amount in a discount or a correction does not describe the item.
    excluded = item.field_indexes.union(range(item.price.start, item.price.end))
    candidates = [
        phrases for span in item.subclauses if (phrases := _list_phrases(sentence, span, excluded))
    ]
    informative = (
        phrases
        for phrases in candidates
        if any(
            names_goods(sentence, span) or sentence.contains_cue("income", span) for span in phrases
        )
    )
    return format_note(sentence, next(informative, candidates[0] if candidates else []))


def format_note(sentence: Sentence, phrases: Iterable[range]) -> str:
    note = " ".join(sentence.get_text(phrase) for phrase in phrases).replace("\n", " ")
    if len(note) > MAX_EXTRACTED_NOTE_LENGTH:
        note = note[: MAX_EXTRACTED_NOTE_LENGTH + 1].rsplit(" ", 1)[0][:MAX_EXTRACTED_NOTE_LENGTH]
    if sentence.text.isupper():
        note = note.lower()
    # "iPhone" keeps its spelling.
    return note if note[1:2].isupper() else note[:1].upper() + note[1:]


def _list_phrases(sentence: Sentence, clause: range, excluded: Collection[int]) -> list[range]:
    """Return the runs of clause between excluded tokens, without remarks such as "ngon xỉu"."""
    phrases: list[range] = []
    for is_excluded, group in groupby(clause, key=lambda index: index in excluded):
        indexes = list(group)
        phrase = trim_phrase(sentence, range(indexes[0], indexes[-1] + 1))
        if is_excluded or not phrase or sentence.is_at("price_remark", indexes[0]):
            continue
        if not phrases:
            phrases.append(phrase)
        elif sentence.is_at("note_continuation", indexes[0]):
            phrases.append(range(indexes[0], phrase.stop))
        elif names_goods(sentence, phrase) and not names_goods(sentence, phrases[0]):
            phrases.append(phrase)
    return phrases


def trim_phrase(sentence: Sentence, span: range) -> range:
    """Return span without the fillers and symbols at its ends."""
    start, end = span.start, span.stop
    for index in span[1:]:
        is_tail = sentence.is_at("record_request", index) or sentence.is_at("price_remark", index)
        if is_tail and names_goods(sentence, range(start, index)):
            end = index
            break
    while start < end:
        filler_end = sentence.match_cue("leading_filler", start)
        if sentence.is_at("times", start + 1):
            start += 2
        elif sentence[start].kind is TokenKind.SYMBOL:
            start += 1
        elif filler_end and filler_end <= end:
            start = filler_end
        else:
            break
    while start < end:
        last_token = sentence[end - 1]
        filler_start = sentence.match_cue_before("trailing_filler", end)
        if last_token.kind is TokenKind.SYMBOL and last_token.text not in _KEPT_SYMBOLS:
            end -= 1
        elif filler_start is not None and filler_start >= start:
            end = filler_start
        else:
            break
    return range(start, max(start, end))
