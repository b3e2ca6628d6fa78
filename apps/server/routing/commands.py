"""Recognises a request to list, change or delete what is already saved.

The classifier takes such a request for a new record, because it has the same nouns and amounts.
"""

from routing.amounts import find_amounts, find_numerals
from routing.money.categories import match_longest_phrase
from routing.sentence import Sentence

_VERB_CUES = ("delete_command", "cancel_command", "edit_command", "stop_command")
# The number of tokens after the verb that can hold its object: "cancel my 7am alarm".
_OBJECT_DISTANCE = 5


def is_about_saved_reminders(sentence: Sentence) -> bool:
    """Return whether the sentence is like "hủy báo thức" or "mai mình có lịch gì"."""
    if sentence.contains_cue("journal"):
        return False
    for start in sentence.span:
        if _is_reminder_request(sentence, start) or _is_reminder_list(sentence, start):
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
    amounts = find_amounts(sentence, find_numerals(sentence))
    # "cập nhật chi tiêu: phở 45k" reports a new expense.
    is_report = bool(amounts) and sentence.is_before("update_command", verb_end)
    if (sentence.is_at("saved_record", object_start) and not is_report) or (
        is_cancellation and sentence.is_punctuation(object_start)
    ):
        return True
    if _is_service_verb(sentence, verb_end):
        return False
    return not any(amount.is_foreign for amount in amounts) and any(
        sentence.is_before("new_value_link", amount.start) for amount in amounts
    )


def _match_opening_verb(sentence: Sentence, *cues: str) -> int | None:
    """Return the end of the verb of cues that opens the sentence, after any polite words."""
    start = sentence.skip_cue("command_opener", 0)
    if sentence[start].text == ",":
        start = sentence.skip_cue("command_opener", start + 1)
    return max(filter(None, (sentence.match_cue(cue, start) for cue in cues)), default=None)


def _is_service_verb(sentence: Sentence, verb_end: int) -> bool:
    """Return whether the verb begins the name of a paid service, as in "sửa xe"."""
    phrase = match_longest_phrase(sentence.tokens, verb_end - 1)
    return phrase is not None and phrase.end > verb_end


def _is_reminder_request(sentence: Sentence, start: int) -> bool:
    return sentence.is_at("reminder_request", start) and not sentence.is_before(
        "non_request_prefix", start
    )


def _is_reminder_list(sentence: Sentence, start: int) -> bool:
    end = sentence.match_cue("saved_reminder", start)
    return end is not None and (
        sentence.is_before("before_reminder_list", start)
        or sentence.is_at("after_reminder_list", end)
    )
