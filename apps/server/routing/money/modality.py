"""Recognises sentences that mention a price without reporting the user's own payment."""

from routing.money.categories import names_goods
from routing.money.items import Item
from routing.numerals import parse_numeral
from routing.sentence import Sentence

# The number of tokens that can separate a cue from what it governs: "sếp mình vừa mới mua".
_CUE_DISTANCE = 4
_USER_INVOLVEMENT_CUES = ("contrast", "give_verb", "invitation", "bargaining", "payment_to_user")


def is_unpaid(sentence: Sentence, item: Item) -> bool:
    """Return whether the item is a question, a plan, a hypothesis or someone else's purchase."""
    return (
        _is_question(sentence, item)
        or _is_unrealised(sentence, item)
        or _is_abandoned(sentence, item)
        or _is_third_party(sentence, item)
        or _is_quotation(sentence, item)
    )


def _is_question(sentence: Sentence, item: Item) -> bool:
    if sentence.contains_cue("record_request"):
        return False
    clause = item.clauses[0]
    if sentence.is_at("question_opener", 0) or sentence.is_at("command", 0):
        return True
    if _is_interrogative(sentence, clause):
        return True
    # "vừa đóng 2tr7, tháng này còn bao nhiêu" reports a payment before it asks.
    if sentence.contains_cue("completion", clause):
        return False
    later_clauses = (other for other in item.clauses[1:] if other.start > clause.start)
    return any(_is_interrogative(sentence, other) for other in later_clauses)


def _is_interrogative(sentence: Sentence, clause: range) -> bool:
    if sentence.contains_cue("rhetorical", clause):
        return False
    # In "không muốn đi đâu nhưng đành mừng 1 triệu", the report follows the question word.
    if (question_start := sentence.find_cue("question", clause)) is not None:
        return not sentence.contains_cue("resignation", range(question_start, clause.stop))
    end = clause.stop
    while (
        end > clause.start
        and not sentence.is_word(end - 1)
        and not sentence[end - 1].text.isdigit()
    ):
        end -= 1
    end = sentence.skip_cue_backward("question_tail", end)
    is_scale = (
        sentence.is_before("scale_1000", end) and parse_numeral(sentence, end - 2) is not None
    )
    is_particle = sentence.is_before("question_particle", end) and not is_scale
    is_particle = is_particle and not sentence.is_before("correction", end)
    return is_particle or sentence[clause.stop].text == "?"


def _is_unrealised(sentence: Sentence, item: Item) -> bool:
    """Return whether the last tense cue before the price is a plan, a condition or a negation."""
    clause = item.clauses[0]
    if sentence.contains_cue("hypothesis", range(item.span.start, item.price.start)):
        return not sentence.contains_cue("past_marker", clause)
    for index in reversed(range(item.span.start, item.price.start)):
        is_past = sentence.is_at("past_marker", index) and not sentence.is_before("negation", index)
        if is_past or sentence.is_at("contrast", index):
            return False
        is_negated = sentence.is_at("negation", index) and not any(
            sentence.contains_cue(cue, item.span) for cue in ("refund", "fee")
        )
        if is_negated and not sentence.is_before("correction", index + 1):
            return index in clause
        if sentence.is_at("hearsay", index) and not sentence.contains_cue("spending_verb", clause):
            return True
        is_planned = sentence.is_at("plan", index) or _is_future(sentence, index, clause)
        earlier = range(clause.start, index)
        if is_planned and not any(
            sentence.contains_cue(cue, earlier) for cue in ("past_marker", "buying_verb")
        ):
            return index in clause or not sentence.contains_cue("expense", clause)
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
    if sentence.contains_cue("retraction", after):
        return True
    if sentence.contains_cue("abandonment", after):
        return not sentence.contains_cue(
            "past_marker", range(item.clauses[0].start, item.price.start)
        )
    return False


def _is_quotation(sentence: Sentence, item: Item) -> bool:
    """Return whether the item only states a price: "cái áo này 300k", "giá xăng 21k"."""
    if any(sentence.contains_cue(cue, item.span) for cue in ("past_marker", "record_request")):
        return False
    is_notice = sentence.contains_cue("non_payment_notice") and not sentence.is_at(
        "billing_verb", 0
    )
    cue_window = range(max(item.span.start, item.price.start - _CUE_DISTANCE), item.price.start)
    if is_notice or sentence.contains_cue("statement", cue_window):
        return True
    if sentence.contains_cue("expense", range(item.span.start, item.price.start)):
        return False
    if sentence.is_at("price_topic", item.clauses[0].start):
        return item.clauses[0].start == 0 and item.price.start > 1
    if (seller_start := sentence.find_cue("seller", item.clauses[0])) is not None:
        return seller_start < item.price.start
    start = sentence.match_cue_before(
        "demonstrative", sentence.skip_cue_backward("price_link", item.price.start)
    )
    if start is None or sentence.is_before("period", start):
        return False
    return names_goods(sentence, range(item.span.start, start))


def _is_third_party(sentence: Sentence, item: Item) -> bool:
    before = range(item.clauses[0].start, item.price.start)
    if any(sentence.contains_cue(cue, before) for cue in _USER_INVOLVEMENT_CUES):
        return False
    subject_starts = range(before.start, sentence.skip_cue("sentence_opener", before.start) + 1)
    for start in subject_starts:
        subject_end = sentence.match_cue("outsider", start) or _match_named_person(sentence, start)
        if subject_end is None:
            continue
        verbs = range(subject_end, min(subject_end + _CUE_DISTANCE + 1, before.stop))
        if sentence.contains_cue("purchase_verb", verbs):
            return True
    return False


def _match_named_person(sentence: Sentence, start: int) -> int | None:
    """Match "anh Tuấn": a kinship term with a name is never the speaker."""
    is_titled = sentence.is_at("elder", start) or sentence.is_at("casual_title", start)
    name = sentence[start + 1]
    is_name = name.text.istitle() or (name.is_literal and sentence.is_at("given_name", start + 1))
    return start + 2 if is_titled and is_name else None
