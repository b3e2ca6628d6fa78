"""Extracts the transactions of a sentence."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from routing.amounts import MAX_AMOUNT, Amount, Notation, find_amounts, find_numerals
from routing.context import Problem, RoutingContext
from routing.dates import DateMention, find_dates, list_date_indexes
from routing.money.categories import (
    DEFAULT_CATEGORY,
    Direction,
    find_category,
    match_longest_phrase,
    names_goods,
)
from routing.money.directions import find_direction
from routing.money.items import Item, assign_dates, split_items
from routing.money.modality import is_unpaid
from routing.money.notes import build_note, format_note
from routing.money.notifications import is_notification, parse_notification
from routing.money.pricing import compute_prices
from routing.money.quantities import list_counts
from routing.money.transfers import is_own_transfer
from routing.records import TransactionRecord
from routing.sentence import Sentence
from routing.text import build_item_key

MAX_ITEM_COUNT = 20
# Each item can have a list price, a discount and a final price.
_MAX_AMOUNT_COUNT = 3 * MAX_ITEM_COUNT
_MIN_WATER_BILL = 60_000
# In days. On 13 January, "20/1" resolves to the previous year but means the next week.
_UPCOMING_DATE_AGES = range(335, 365)


@dataclass(frozen=True)
class Extraction:
    records: tuple[TransactionRecord, ...] = ()
    problem: Problem | None = None
    # True when every price is in a question, a plan or another person's purchase.
    is_unpaid: bool = False
    # True when a category phrase or a direction cue accompanies a price.
    is_described: bool = False
    # True when nothing but a person's name accompanies the price: "1tr5", "Lan 500k".
    is_lone_amount: bool = False
    has_only_bare_amounts: bool = False
    is_notification: bool = False


def extract_transactions(sentence: Sentence, context: RoutingContext) -> Extraction:
    dates = find_dates(sentence, context.now.date())
    numerals = find_numerals(sentence, list_date_indexes(dates))
    amounts = find_amounts(sentence, numerals)
    if not amounts:
        return Extraction(problem=Problem.MISSING_AMOUNT)
    if len(amounts) > _MAX_AMOUNT_COUNT:
        return Extraction(problem=Problem.TOO_MANY_ITEMS, is_described=True)
    if is_notification(sentence, amounts):
        return _extract_notification(sentence, amounts, dates, context)
    prices = compute_prices(sentence, amounts, list_counts(sentence, numerals, amounts))
    items = split_items(sentence, prices, dates)
    dated_items = list(zip(items, assign_dates(sentence, items, dates), strict=True))
    today = context.now.date()
    paid_items = [
        (item, mention)
        for item, mention in dated_items
        if not is_unpaid(sentence, item) and not _is_upcoming(mention, today)
    ]
    # The user's choice of skill overrides the wording.
    dated_items = paid_items or dated_items
    kept_items = [pair for pair in dated_items if not is_own_transfer(sentence, pair[0])]
    records: list[TransactionRecord] = []
    previous: tuple[Item, TransactionRecord] | None = None
    for item, mention in kept_items:
        day = (mention.day if mention else None) or today
        note = build_note(sentence, item)
        direction, category = _classify_item(sentence, item, previous)
        category = context.learned_categories.get(build_item_key(note), category)
        records.append(TransactionRecord(item.price.value, direction, category, note, day))
        previous = (item, records[-1])
    problem = _find_problem(
        records,
        has_foreign_price=any(item.price.is_foreign for item, _ in kept_items),
        has_invalid_date=any(mention and mention.day is None for _, mention in kept_items),
    )
    return Extraction(
        records=() if problem else tuple(records),
        problem=problem,
        is_unpaid=not paid_items,
        is_described=not kept_items or any(_is_described(sentence, item) for item, _ in kept_items),
        is_lone_amount=all(_is_lone_amount(sentence, item) for item in items),
        has_only_bare_amounts=all(amount.notation is Notation.BARE for amount in amounts),
    )


def _is_upcoming(mention: DateMention | None, today: date) -> bool:
    if mention is None or mention.day is None:
        return False
    return mention.day > today or (today - mention.day).days in _UPCOMING_DATE_AGES


def _is_described(sentence: Sentence, item: Item) -> bool:
    return bool(_find_item_category(sentence, item) or find_direction(sentence, item))


def _is_lone_amount(sentence: Sentence, item: Item) -> bool:
    has_only_names = all(
        not sentence.list_cues(index).isdisjoint(("given_name", "person", "trailing_filler"))
        or _is_titled_name(sentence, index)
        for index in item.span
        if sentence.is_word(index) and index not in item.field_indexes
    )
    if not has_only_names or find_direction(sentence, item):
        return False
    has_name = any(_is_titled_name(sentence, index) for index in item.span)
    return has_name or _find_item_category(sentence, item) in (None, "family")


def _is_titled_name(sentence: Sentence, index: int) -> bool:
    """Return whether the word is a name as in "chị Hoa", although "hoa" also names goods."""
    brand = match_longest_phrase(sentence.tokens, index - 1) if index else None
    is_brand = brand is not None and brand.end > index
    return sentence[index].text.istitle() and sentence.is_before("person", index) and not is_brand


def _find_item_category(sentence: Sentence, item: Item, direction: Direction = "out") -> str | None:
    return find_category(sentence, item.subclauses, direction, item.field_indexes)


def _classify_item(
    sentence: Sentence, item: Item, previous: tuple[Item, TransactionRecord] | None
) -> tuple[Direction, str]:
    """Return the direction and the category. What the item omits, it shares with the previous."""
    direction = find_direction(sentence, item)
    if direction is None:
        direction = (
            previous[1].direction
            if previous and _is_parallel(sentence, item, previous[0])
            else "out"
        )
    inherited = previous[1].category if previous and previous[1].direction == direction else None
    if direction == "out" and _is_water_bill(sentence, item, inherited):
        return direction, "bills"
    category = _find_item_category(sentence, item, direction)
    return direction, category or inherited or DEFAULT_CATEGORY


def _is_parallel(sentence: Sentence, item: Item, previous: Item) -> bool:
    """Accept "mẹ cho 500k, bố 300k" and "bán gà 300k, vịt 200k", not "bán rau 200k, xăng 50k"."""
    category = _find_item_category(sentence, item)
    if sentence.contains_cue("sale_verb", previous.span):
        return category in (None, _find_item_category(sentence, previous))
    names_person = sentence.contains_cue("person", item.span) and category in (None, "family")
    return names_person and sentence.contains_cue("give_verb", previous.span)


def _is_water_bill(sentence: Sentence, item: Item, previous_category: str | None) -> bool:
    """Tell the utility from the drink, both "nước", by the price and the previous item."""
    if not sentence.contains_cue("utility", item.span) or names_goods(sentence, item.span):
        return False
    is_large = item.price.value >= _MIN_WATER_BILL and not sentence.contains_cue("spending_verb")
    return is_large or previous_category in ("bills", "housing")


def _extract_notification(
    sentence: Sentence,
    amounts: Sequence[Amount],
    dates: Sequence[DateMention],
    context: RoutingContext,
) -> Extraction:
    notification = parse_notification(sentence, amounts)
    if notification is None:
        return Extraction(problem=Problem.MISSING_AMOUNT, is_unpaid=True)
    note = format_note(sentence, [notification.memo])
    direction = notification.direction
    category = context.learned_categories.get(build_item_key(note)) or find_category(
        sentence, [notification.memo, sentence.span], direction
    )
    day = dates[0].day if dates else context.now.date()
    record = TransactionRecord(
        notification.amount.value,
        direction,
        category or DEFAULT_CATEGORY,
        note,
        day or context.now.date(),
    )
    problem = _find_problem(
        [record], has_foreign_price=notification.amount.is_foreign, has_invalid_date=day is None
    )
    return Extraction(
        records=() if problem else (record,),
        problem=problem,
        is_unpaid=sentence.contains_cue("non_payment_notice"),
        is_described=True,
        is_notification=True,
    )


def find_amount_problem(value: int) -> Problem | None:
    if value < 1:
        return Problem.AMOUNT_TOO_SMALL
    return Problem.AMOUNT_TOO_LARGE if value > MAX_AMOUNT else None


def _find_problem(
    records: Sequence[TransactionRecord], *, has_foreign_price: bool, has_invalid_date: bool
) -> Problem | None:
    if not records:
        return Problem.OWN_ACCOUNT_TRANSFER
    if len(records) > MAX_ITEM_COUNT:
        return Problem.TOO_MANY_ITEMS
    if has_foreign_price:
        return Problem.FOREIGN_CURRENCY
    if has_invalid_date:
        return Problem.INVALID_DATE
    return next(filter(None, (find_amount_problem(record.amount) for record in records)), None)
