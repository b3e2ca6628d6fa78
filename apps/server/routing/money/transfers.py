"""Recognises money that moves between the user's own accounts."""

from routing.money.categories import names_goods
from routing.money.items import Item
from routing.sentence import Sentence


def is_own_transfer(sentence: Sentence, item: Item) -> bool:
    clause = item.clauses[0]
    if any(sentence.contains_cue(cue, clause) for cue in ("fee", "income", "spending_verb")):
        return False
    if sentence.is_at("payer", clause.start):
        return False
    if sentence.contains_cue("own_transfer", clause):
        return not _names_another_person(sentence, clause)
    verb_start = sentence.find_cue("transfer_verb", clause)
    if verb_start is None or _names_another_person(sentence, clause):
        return False
    if sentence.is_at("withdrawal", verb_start):
        rest = range(verb_start, clause.stop)
        return sentence.contains_cue("own_account", rest) or not names_goods(sentence, rest)
    return any(
        sentence.is_at("destination", index) and _ends_with_account(sentence, index + 1, item)
        for index in range(verb_start, clause.stop)
    )


def _ends_with_account(sentence: Sentence, start: int, item: Item) -> bool:
    """Tell "vào tài khoản tiết kiệm" from "vào thẻ điện thoại"."""
    end = sentence.skip_cue("own_account", start)
    if end == start:
        return False
    return not names_goods(sentence, range(end, item.clauses[0].stop))


def _names_another_person(sentence: Sentence, clause: range) -> bool:
    return any(
        sentence.is_at("person", index) and index > clause.start and len(sentence[index].text) > 1
        for index in clause
    ) or sentence.is_at("parent", clause.start)
