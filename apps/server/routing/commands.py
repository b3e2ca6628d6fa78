"""Recognises a request to list, change or delete what is already saved.

The classifier takes such a request for a new record, because it has the same nouns and amounts.
"""

from routing.amounts import find_amounts, find_numerals
from routing.sentence import Sentence

_VERB_CUES = ("delete_command", "cancel_command", "edit_command", "stop_command")
# The number of tokens after the verb that can hold its object: "cancel my 7am alarm".
_OBJECT_DISTANCE = 5


def is_about_saved_reminders(sentence: Sentence) -> bool:
    """Return whether the sentence is like "hủy báo thức" or "mai mình có lịch gì"."""
    if sentence.contains_cue("journal"):
        return False
    for start in sentence.span:
        if sentence.is_at("reminder_request", start) or _is_reminder_list(sentence, start):
            return True
        # What follows is the text of a reminder: "nhắc tôi xoá lời nhắc cũ".
        if sentence.is_at("new_reminder", start):
            return False
    verb_end = _match_opening_verb(sentence, *_VERB_CUES)
    if verb_end is None:
        return False
    object_end = min(verb_end + _OBJECT_DISTANCE, sentence.find_clause(verb_end - 1).stop)
    return sentence.contains_cue("saved_reminder", range(verb_end, object_end))


def is_about_saved_record(sentence: Sentence) -> bool:
    """Return whether the sentence is like "xoá khoản vừa rồi" or "sửa tiền điện thành 600k"."""
    if _match_opening_verb(sentence, "delete_command"):
        return True
    verb_end = _match_opening_verb(sentence, "cancel_command", "edit_command")
    if verb_end is None:
        return False
    is_cancellation = sentence.is_before("cancel_command", verb_end)
    if sentence.contains_cue("budget"):
        # A changed limit is a new budget record.
        return is_cancellation
    object_start = sentence.skip_cue("command_link", verb_end)
    if sentence.is_at("saved_record", object_start) or (
        is_cancellation and sentence.is_punctuation(object_start)
    ):
        return True
    amounts = find_amounts(sentence, find_numerals(sentence))
    return not any(amount.is_foreign for amount in amounts) and any(
        sentence.is_before("new_value_link", amount.start) for amount in amounts
    )


def _match_opening_verb(sentence: Sentence, *cues: str) -> int | None:
    """Return the end of the verb of cues that opens the sentence, after any polite words."""
    start = sentence.skip_cue("command_opener", 0)
    if sentence[start].text == ",":
        start = sentence.skip_cue("command_opener", start + 1)
    return max(filter(None, (sentence.match_cue(cue, start) for cue in cues)), default=None)


def _is_reminder_list(sentence: Sentence, start: int) -> bool:
    end = sentence.match_cue("saved_reminder", start)
    return end is not None and (
        sentence.is_before("before_reminder_list", start)
        or sentence.is_at("after_reminder_list", end)
    )
