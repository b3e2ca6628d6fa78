"""Decides whether an item is income or an expense."""

from routing.money.categories import Direction, match_longest_phrase, names_goods
from routing.money.items import Item
from routing.sentence import Sentence

# The longest subject, as in "anh trai Minh Tuấn".
_SUBJECT_LENGTH = 4


def find_direction(sentence: Sentence, item: Item) -> Direction | None:
    """Return the direction that the item's words state, or None when they state none."""
    price, clause = item.price, item.clauses[0]
    if direction := read_sign(sentence, price.start, item.span):
        return direction
    if _is_earned(sentence, range(clause.start, price.start)):
        return "in"
    for span in _order_subclauses(sentence, item):
        if direction := _scan_span(sentence, span):
            return direction
        if span.stop <= price.start and names_goods(sentence, span):
            return "in" if _is_refunded(sentence, item) else None
    return None


def read_sign(sentence: Sentence, amount_start: int, span: range) -> Direction | None:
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
    end = sentence.skip_back("earning_adverb", before.stop)
    return (
        end > before.start
        and sentence.is_before("passive", end)
        and not sentence.contains("spending_verb", before)
    )


def _is_refunded(sentence: Sentence, item: Item) -> bool:
    """Return whether the goods are followed by their refund: "áo 200k được hoàn tiền"."""
    return sentence.is_at("refund", sentence.skip("adverb", item.price.end))


def _order_subclauses(sentence: Sentence, item: Item) -> list[range]:
    """Return the spans to search, from the words just before the price outwards."""
    price, clause = item.price, item.clauses[0]
    spans = []
    end = price.start
    for index in reversed(range(clause.start, price.start)):
        if sentence.is_at("subclause", index):
            spans.append(range(index + 1, end))
            end = index
    spans.append(range(clause.start, end))
    return [*spans, range(price.end, clause.stop), *item.clauses[1:]]


def _scan_span(sentence: Sentence, span: range) -> Direction | None:
    index = span.start
    while index < span.stop:
        goods = match_longest_phrase(sentence.tokens, index)
        direction, end = _read_cue(sentence, index, span)
        # "gửi" is a verb of giving, but "gửi xe" is parking.
        if direction is not None and (goods is None or end >= goods.end or direction == "out"):
            return direction
        is_compound = goods is not None and not goods.label.startswith("family")
        index = goods.end if goods and is_compound else index + 1
    return None


def _read_cue(sentence: Sentence, index: int, span: range) -> tuple[Direction | None, int]:
    """Return the direction that the longest cue at index states, and the end of that cue."""
    readings: list[tuple[Direction | None, int]] = []
    if end := sentence.match("refund", index):
        readings.append(("in", end))
    for cue in ("give_verb", "pay_verb"):
        if end := sentence.match(cue, index):
            direction = _read_transfer(sentence, range(index, end), span)
            if direction == "in":
                return direction, len(sentence.tokens) if cue == "pay_verb" else end
            if not sentence.is_at("income", index):
                readings.append((direction, end))
    if end := sentence.match("expense", index):
        readings.append(("out", end))
    if end := sentence.match("income", index) or _match_leading_income(sentence, index, span):
        is_charged = sentence.is_at("collect_verb", index) and _find_subject(sentence, index, span)
        readings.append(
            ("out" if is_charged and _is_collector(sentence, index, span) else "in", end)
        )
    return max(readings, key=lambda reading: reading[1], default=(None, index))


def _match_leading_income(sentence: Sentence, index: int, span: range) -> int | None:
    end = sentence.match("leading_income", index)
    if end is None:
        return None
    head = sentence.skip_back("income_head", index)
    is_head = head <= span.start or not sentence.is_word(head - 1)
    is_head = is_head or any(
        sentence.is_before(cue, head) for cue in ("today", "yesterday", "payer")
    )
    is_unambiguous = sentence[index].is_literal and sentence.is_at("accented_income", index)
    return end if is_head or is_unambiguous else None


def _is_collector(sentence: Sentence, verb_start: int, span: range) -> bool:
    """Return whether someone else collects, as in "chủ nhà thu tiền điện"."""
    return sentence.contains("collector", range(span.start, verb_start))


def _find_subject(sentence: Sentence, verb_start: int, span: range) -> range:
    end = max(sentence.skip_back("adverb", verb_start), span.start)
    start = end
    while start > max(span.start, end - _SUBJECT_LENGTH) and sentence.is_word(start - 1):
        if any(sentence.is_before(cue, start) for cue in ("today", "yesterday", "record_request")):
            break
        start -= 1
    return range(start, end)


def _read_transfer(sentence: Sentence, verb: range, span: range) -> Direction:
    """Tell "mẹ cho 500k" from "cho mẹ 500k" by who stands before and after the verb."""
    subject = _find_subject(sentence, verb.start, span)
    recipient = sentence.skip("recipient_marker", verb.stop)
    if sentence.contains("passive", subject):
        return "in"
    if not subject:
        is_received = recipient > verb.stop and sentence.is_at("first_person", recipient)
        return "in" if is_received else "out"
    if sentence.contains("payer", subject):
        is_product = sentence.is_at("pay_verb", verb.start) and sentence.contains("vendor", subject)
        return "out" if is_product and not sentence.is_at("repay_suffix", verb.stop) else "in"
    is_self = len(subject) == 1 and sentence.is_at("self", subject.start)
    is_relative = sentence.is_at("person", subject.start) or sentence.is_before(
        "person", subject.stop
    )
    if is_self or (sentence.is_before("first_person", subject.stop) and not is_relative):
        return "out"
    if not is_relative and not _is_name(sentence, subject):
        return "out"
    if sentence.is_at("self", recipient):
        return "in"
    if sentence.is_at("pay_verb", verb.start):
        return "in" if sentence.is_at("repay_suffix", verb.stop) else "out"
    return _read_gift(sentence, subject, verb, recipient)


def _read_gift(sentence: Sentence, subject: range, verb: range, recipient: int) -> Direction:
    """Decide a gift from a relative, whose kinship term may be the speaker's word for "I"."""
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
    return len(subject) <= 2 and all(sentence[index].text.istitle() for index in subject)
