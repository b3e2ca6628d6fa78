"""Decides whether an item is income or an expense."""

from collections.abc import Collection

from routing.money.categories import Direction, match_longest_phrase, names_goods
from routing.money.items import Item
from routing.sentence import Sentence
from routing.tokens import TokenKind

# The longest subject, as in "anh trai Minh Tuấn".
_SUBJECT_LENGTH = 4
_SUBJECT_BOUNDARY_CUES = ("today", "yesterday", "record_request", "clause_connector")


def find_direction(sentence: Sentence, item: Item) -> Direction | None:
    """Return the direction that the item's words state, or None when they state none."""
    price, own_part = item.price, item.subclauses[0]
    if direction := _read_sign(sentence, price.start, item.span):
        return direction
    if sentence.contains_cue("bargaining", item.clauses[0]):
        return "out"
    before = range(own_part.start, price.start)
    if _is_earned(sentence, before) or sentence.is_before("refund", price.start):
        return "in"
    if sentence.is_before("cost_verb", price.start) and not sentence.contains_cue(
        "sale_verb", before
    ):
        return "out"
    earlier = [part for part in item.subclauses[1:] if part.start < price.start]
    later = [part for part in item.subclauses[1:] if part.start > price.start]
    for span in (before, range(price.end, own_part.stop), *earlier, *later):
        if direction := _scan_span(sentence, span, item.field_indexes):
            return direction
        if names_goods(sentence, span):
            return "in" if _is_refunded(sentence, item) else None
    return None


def _read_sign(sentence: Sentence, amount_start: int, span: range) -> Direction | None:
    """Return the direction of "+500k" or "-65k". A "+" that joins two items is not a sign."""
    sign_index = amount_start - 1
    if not sentence[amount_start].is_attached and sign_index != 0:
        return None
    is_joiner = sign_index == span.start and sign_index > 0
    if sentence[sign_index].text == "+" and not is_joiner:
        return "in"
    is_minus = sentence[sign_index].text == "-" and sentence[amount_start].is_attached
    return "out" if is_minus and not sentence[sign_index].is_attached else None


def _is_earned(sentence: Sentence, before: range) -> bool:
    """Return whether before ends as in "chạy xe được 300k"."""
    end = sentence.skip_cue_backward("earning_adverb", before.stop)
    return (
        end > before.start
        and sentence.is_before("passive", end)
        and not sentence.contains_cue("spending_verb", before)
    )


def _is_refunded(sentence: Sentence, item: Item) -> bool:
    """Return whether the goods are followed by their refund: "áo 200k được hoàn tiền"."""
    return sentence.is_at("refund", sentence.skip_cue("adverb", item.price.end))


def _scan_span(sentence: Sentence, span: range, skipped: Collection[int]) -> Direction | None:
    """Return the direction of the first cue in span that is not a part of a name of goods."""
    index = span.start
    while index < span.stop:
        goods = match_longest_phrase(sentence.tokens, index)
        is_goods = goods is not None and not goods.label.startswith(("family", "gifts"))
        goods_end = goods.end if goods and is_goods else index + 1
        direction, end = _read_cue(sentence, index, span)
        # "gửi" is a verb of giving, but "gửi xe" is parking.
        if direction and index not in skipped and (end >= goods_end or direction == "out"):
            return direction
        index = goods_end
    return None


def _read_cue(sentence: Sentence, index: int, span: range) -> tuple[Direction | None, int]:
    """Return the direction that the longest cue at index states, and the end of that cue."""
    readings: list[tuple[Direction | None, int]] = []
    if (end := sentence.match_cue("payer", index)) and _is_paying(sentence, index, end):
        return "in", len(sentence.tokens)
    if end := sentence.match_cue("refund", index):
        readings.append(("in", end))
    for cue in ("give_verb", "pay_verb"):
        if end := sentence.match_cue(cue, index):
            direction = _read_transfer(sentence, range(index, end), span)
            if direction == "in":
                return direction, len(sentence.tokens) if cue == "pay_verb" else end
            if not sentence.is_at("income", index):
                readings.append((direction, end))
    if end := sentence.match_cue("expense", index):
        readings.append(("out", end))
    if end := sentence.match_cue("income", index) or _match_leading_income(sentence, index, span):
        readings.append(("out" if _is_collector(sentence, index, span) else "in", end))
    return max(readings, key=lambda reading: reading[1], default=(None, index))


def _is_paying(sentence: Sentence, start: int, end: int) -> bool:
    """Return whether a payer that opens its clause pays, as in "học sinh đóng tiền học"."""
    verb_start = sentence.skip_cue("adverb", end)
    is_transfer = any(sentence.is_at(cue, verb_start) for cue in ("give_verb", "pay_verb"))
    return is_transfer and not sentence.is_word(start - 1) and not sentence.is_at("vendor", start)


def _match_leading_income(sentence: Sentence, index: int, span: range) -> int | None:
    end = sentence.match_cue("leading_income", index)
    if end is None:
        return None
    head = sentence.skip_cue_backward("income_head", index)
    is_head = head <= span.start or sentence[head - 1].kind is TokenKind.SYMBOL
    if sentence.is_at("not_a_sale", end) or (
        index > span.start and sentence.is_at("sale_to_speaker", index)
    ):
        return None
    is_head = is_head or any(
        sentence.is_before(cue, head) for cue in ("today", "yesterday", "payer")
    )
    is_unambiguous = sentence[index].is_literal and sentence.is_at("accented_income", index)
    return end if is_head or is_unambiguous else None


def _is_collector(sentence: Sentence, verb_start: int, span: range) -> bool:
    """Return whether someone else collects, as in "chủ nhà thu tiền điện"."""
    before = range(span.start, verb_start)
    return sentence.is_at("collect_verb", verb_start) and sentence.contains_cue("collector", before)


def _find_subject(sentence: Sentence, verb_start: int, span: range) -> range:
    end = max(sentence.skip_cue_backward("adverb", verb_start), span.start)
    start = end
    while start > max(span.start, end - _SUBJECT_LENGTH) and sentence.is_word(start - 1):
        if any(sentence.is_before(cue, start) for cue in _SUBJECT_BOUNDARY_CUES):
            break
        start -= 1
    return range(start, end)


def _read_transfer(sentence: Sentence, verb: range, span: range) -> Direction:
    """Tell "mẹ cho 500k" from "cho mẹ 500k" by who stands before and after the verb."""
    subject = _find_subject(sentence, verb.start, span)
    recipient = sentence.skip_cue("recipient_marker", verb.stop)
    if sentence.contains_cue("passive", subject):
        return "in"
    is_addressed = recipient > verb.stop or sentence.contains_cue("english_verb", verb)
    if (
        is_addressed
        and sentence.is_at("first_person", recipient)
        and not _is_mother(sentence, verb, recipient)
    ):
        return "in"
    if not subject:
        return "in" if _continues_donor(sentence, verb, recipient) else "out"
    if sentence.contains_cue("payer", subject):
        is_product = sentence.is_at("billing_verb", verb.start) and sentence.contains_cue(
            "vendor", subject
        )
        is_recipient = sentence.contains_cue("recipient_lead", subject)
        is_repaid = sentence.is_at("repay_suffix", verb.stop)
        return "out" if (is_product or is_recipient) and not is_repaid else "in"
    is_self = len(subject) == 1 and sentence.is_at("self", subject.start)
    is_relative = sentence.is_at("person", subject.start) or sentence.is_before(
        "person", subject.stop
    )
    if is_self or (sentence.is_before("first_person", subject.stop) and not is_relative):
        return "out"
    if sentence.contains_cue("recipient_lead", subject):
        return "out"
    if not is_relative and not _is_name(sentence, subject):
        return "out"
    if sentence.is_at("self", recipient):
        return "in"
    if sentence.is_at("pay_verb", verb.start):
        return "in" if sentence.is_at("repay_suffix", verb.stop) else "out"
    return _read_gift(sentence, subject, verb, recipient)


def _continues_donor(sentence: Sentence, verb: range, recipient: int) -> bool:
    """Return whether the sentence's subject is the giver: "mẹ thấy thương nên cho 500k"."""
    start = sentence.skip_cue("time_opener", 0)
    return (
        start < verb.start
        and sentence.is_at("donor", start)
        and sentence.is_at("donor_verb", verb.start)
        and not any(sentence.is_at(cue, recipient) for cue in ("person", "given_name", "payer"))
        and not sentence.contains_cue("recipient_lead", range(start, verb.start))
    )


def _is_mother(sentence: Sentence, verb: range, index: int) -> bool:
    """Tell the "me" (mẹ) of "gui cho me" from that of "sent to me"."""
    return sentence[index].folded == "me" and not sentence.contains_cue("english_verb", verb)


def _read_gift(sentence: Sentence, subject: range, verb: range, recipient: int) -> Direction:
    """Decide a gift from a relative, whose kinship term may be the speaker's word for "I"."""
    if sentence.is_at("celebration", verb.stop) and not sentence.is_at("parent", subject.start):
        return "out"
    is_elder = len(subject) == 1 and sentence.is_at("elder", subject.start)
    if sentence.is_at("person", recipient):
        if is_elder:
            return "out"
        is_from_child = sentence.is_at("younger", subject.start) and len(subject) > 1
        return "in" if is_from_child or sentence.is_at("younger_self", recipient) else "out"
    clause_end = sentence.find_clause(verb.start).stop
    return "out" if is_elder and names_goods(sentence, range(verb.stop, clause_end)) else "in"


def _is_name(sentence: Sentence, subject: range) -> bool:
    if names_goods(sentence, subject) or sentence.is_at("not_a_name", subject.start):
        return False
    return len(subject) <= 2 and all(
        sentence[index].text.istitle() or sentence.is_at("given_name", index) for index in subject
    )
