"""Recognises sentences that mention a price without reporting the user's own payment."""

from routing.money.items import Item
from routing.sentence import Sentence

# The number of tokens that can stand between an outsider and the verb: "sếp mình vừa mới mua".
_SUBJECT_DISTANCE = 4


def is_unpaid(sentence: Sentence, item: Item) -> bool:
    """Return whether the item is a question, a plan, a hypothesis or someone else's purchase."""
    return (
        _is_question(sentence, item)
        or _is_unrealised(sentence, item)
        or _is_abandoned(sentence, item)
        or _is_third_party(sentence, item)
    )


def _is_question(sentence: Sentence, item: Item) -> bool:
    if sentence.contains("record_request"):
        return False
    clause = item.clauses[0]
    if sentence.contains("question", clause) or _ends_in_question(sentence, clause):
        return True
    # "vừa đóng 2tr7 không biết theo nổi không" reports a payment before it wonders.
    if sentence.contains("completion", clause):
        return False
    return any(
        sentence.contains("question", other) or _ends_in_question(sentence, other)
        for other in item.clauses[1:]
        if other.start > clause.start
    )


def _ends_in_question(sentence: Sentence, clause: range) -> bool:
    if sentence.contains("rhetorical", clause):
        return False
    end = clause.stop
    while (
        end > clause.start
        and not sentence.is_word(end - 1)
        and not sentence[end - 1].text.isdigit()
    ):
        end -= 1
    end = sentence.skip_back("question_tail", end)
    is_scale = sentence.is_before("scale_1000", end) and not sentence.is_word(end - 2)
    is_particle = sentence.is_before("question_particle", end) and not is_scale
    is_particle = is_particle and not sentence.is_before("correction", end)
    return is_particle or sentence[clause.stop].text == "?"


def _is_unrealised(sentence: Sentence, item: Item) -> bool:
    """Return whether the last tense cue before the price is a plan, a condition or a negation."""
    clause = item.clauses[0]
    if sentence.contains("hypothesis", range(item.span.start, item.price.start)):
        return not sentence.contains("past_marker", clause)
    for index in reversed(range(item.span.start, item.price.start)):
        if sentence.is_at("past_marker", index) or sentence.is_at("contrast", index):
            return False
        if sentence.is_at("negation", index) and not sentence.contains("refund", item.span):
            return index in clause
        if sentence.is_at("hearsay", index) and not sentence.contains("spending_verb", clause):
            return True
        is_planned = sentence.is_at("plan", index) or _is_future(sentence, index, clause)
        if is_planned and not sentence.contains("past_marker", range(clause.start, index)):
            return index in clause or not sentence.contains("expense", clause)
    return False


def _is_future(sentence: Sentence, index: int, clause: range) -> bool:
    """Tell "mai đóng tiền nhà" from "mua vé tàu ngày mai" and from the name Mai."""
    if not sentence.is_at("future", index) or sentence.is_before("person", index):
        return False
    if sentence[index].text == "Mai" and sentence.is_at("give_verb", index + 1):
        return False
    before = range(clause.start, index)
    return all(
        not sentence.is_word(position) or sentence.is_at("future_lead", position)
        for position in before
    )


def _is_abandoned(sentence: Sentence, item: Item) -> bool:
    after = range(item.price.end, item.span.stop)
    if sentence.contains("abandonment", after):
        return not sentence.contains("past_marker", range(item.clauses[0].start, item.price.start))
    return False


def _is_third_party(sentence: Sentence, item: Item) -> bool:
    before = range(item.clauses[0].start, item.price.start)
    subject_start = sentence.skip("sentence_opener", before.start)
    subject_end = sentence.match("outsider", subject_start) or _match_named_person(
        sentence, subject_start
    )
    if subject_end is None:
        return False
    if sentence.contains("contrast", before) or sentence.contains("give_verb", before):
        return False
    verbs = range(subject_end, min(subject_end + _SUBJECT_DISTANCE + 1, before.stop))
    verb_start = sentence.find("purchase_verb", verbs)
    if verb_start is None:
        return False
    between = range(subject_end, verb_start)
    return not sentence.contains("invitation", between)


def _match_named_person(sentence: Sentence, start: int) -> int | None:
    """Match "anh Tuấn": a kinship term with a name is never the speaker."""
    is_titled = sentence.is_at("elder", start) or sentence.is_at("casual_title", start)
    return start + 2 if is_titled and sentence[start + 1].text.istitle() else None
