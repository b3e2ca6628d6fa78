"""Reduces the amounts of a sentence to one final price for each item."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto

from routing.amounts import Amount
from routing.money.categories import names_goods
from routing.money.quantities import find_multiplier
from routing.numerals import Numeral
from routing.sentence import Sentence

# The number of tokens before an amount in which a cue still applies to it.
_CUE_DISTANCE = 4


class Role(Enum):
    PRICE = auto()
    REPLACEMENT = auto()
    REDUCED_PRICE = auto()
    DISCOUNT = auto()
    CHANGE = auto()
    TENDERED = auto()
    TOTAL = auto()
    IGNORED = auto()


@dataclass(frozen=True)
class Price:
    value: int
    # From the item's first amount to the end of the last amount that adjusts it.
    start: int
    end: int
    is_foreign: bool
    # Every amount that belongs to the item, including a list price that precedes start.
    amounts: tuple[Amount, ...]


def compute_prices(
    sentence: Sentence, amounts: Sequence[Amount], counts: Sequence[Numeral]
) -> list[Price]:
    """Return the price of each item. counts holds the numerals that are not amounts."""
    amounts = _resolve_breakdown(sentence, amounts)
    prices: list[Price] = []
    was_tendered = False
    for index, amount in enumerate(amounts):
        previous_end = amounts[index - 1].end if index else 0
        next_start = amounts[index + 1].start if index + 1 < len(amounts) else len(sentence.tokens)
        before, after = range(previous_end, amount.start), range(amount.end, next_start)
        is_last = index + 1 == len(amounts)
        role = _find_role(sentence, amount, before, after, has_price=bool(prices), is_last=is_last)
        value = round(amount.value * find_multiplier(sentence, before, after, counts))
        price = Price(value, amount.start, amount.end, amount.is_foreign, (amount,))
        if (
            role is Role.PRICE
            and prices
            and _converts_currency(sentence, prices[-1], price, before)
        ):
            role = Role.IGNORED if price.is_foreign else Role.REPLACEMENT
        if role is Role.CHANGE and was_tendered:
            role = Role.IGNORED
        was_tendered = role is Role.TENDERED
        _apply_role(prices, price, role)
    if prices:
        skipped = tuple(amount for amount in amounts if amount.start < prices[0].start)
        prices[0] = replace(prices[0], amounts=skipped + prices[0].amounts)
    return _apply_percentages(sentence, prices, counts)


def _resolve_breakdown(sentence: Sentence, amounts: Sequence[Amount]) -> Sequence[Amount]:
    """Keep the parts of "200k gồm thịt 120k, rau 80k" when they add up, else the whole."""
    if len(amounts) < 2:
        return amounts
    whole, *parts = amounts
    gap = range(whole.end, parts[0].start)
    has_inclusion = sentence.contains_cue("inclusion", gap)
    is_introduced = has_inclusion or sentence[whole.end].text in (":", "(")
    if is_introduced and len(parts) > 1 and whole.value == sum(part.value for part in parts):
        return parts
    return [whole] if has_inclusion else amounts


def _apply_role(prices: list[Price], price: Price, role: Role) -> None:
    if role is Role.PRICE:
        prices.append(price)
        return
    if not prices:
        return
    current = prices[-1]
    if (
        role is Role.REPLACEMENT
        or (role is Role.TOTAL and len(prices) == 1)
        or (role is Role.REDUCED_PRICE and price.value < current.value)
    ):
        current = replace(current, value=price.value, is_foreign=price.is_foreign)
    elif role in (Role.DISCOUNT, Role.CHANGE) and price.value < current.value:
        current = replace(current, value=current.value - price.value)
    prices[-1] = replace(current, end=price.end, amounts=current.amounts + price.amounts)


def _converts_currency(sentence: Sentence, previous: Price, price: Price, gap: range) -> bool:
    """Return whether two prices are one payment in two currencies: "20 đô, tức 510k"."""
    return previous.is_foreign != price.is_foreign and not names_goods(sentence, gap)


def _find_cue_window(sentence: Sentence, before: range) -> range:
    """Return the last few tokens of before that are in the amount's own clause."""
    start = before.stop
    limit = max(before.start, before.stop - _CUE_DISTANCE)
    while start > limit and not sentence.is_punctuation(start - 1):
        start -= 1
    return range(start, before.stop)


def _has_direct_cue(sentence: Sentence, cue: str, before: range) -> bool:
    """Return whether cue introduces the amount, with no other goods named after it."""
    cue_window = _find_cue_window(sentence, before)
    ends = [
        end
        for index in cue_window
        if (end := sentence.match_cue(cue, index)) and end <= cue_window.stop
    ]
    return bool(ends) and not names_goods(sentence, range(max(ends), cue_window.stop))


def _find_role(
    sentence: Sentence,
    amount: Amount,
    before: range,
    after: range,
    *,
    has_price: bool,
    is_last: bool,
) -> Role:
    if is_last and not has_price:
        return Role.PRICE
    if _is_unpaid_amount(sentence, amount, before, has_price=has_price):
        return Role.IGNORED
    is_discount = not sentence.is_before("final_price", amount.start) and (
        _has_direct_cue(sentence, "discount", before)
        or sentence.is_at("discount_suffix", amount.end)
    )
    if not has_price:
        precedes_change = sentence.contains_cue("change", after)
        is_banknote = sentence.is_before("tendered", amount.start) and sentence.is_before(
            "price_verb", after.stop
        )
        is_prior_discount = is_discount and not sentence.contains_cue("percent", before)
        return (
            Role.IGNORED
            if is_prior_discount or (is_banknote and not precedes_change)
            else Role.PRICE
        )
    if _is_correction(sentence, before, after):
        return Role.REPLACEMENT
    if _has_direct_cue(sentence, "change", before) or sentence.is_at("change_suffix", amount.end):
        return Role.CHANGE
    if sentence.is_before("tendered", amount.start):
        return Role.REPLACEMENT if sentence.contains_cue("no_change", after) else Role.TENDERED
    if _is_final_price(sentence, before):
        return Role.REDUCED_PRICE
    is_deduction = sentence.contains_cue("deduction_verb", _find_cue_window(sentence, before))
    if is_deduction or (is_discount and not names_goods(sentence, before)):
        return Role.DISCOUNT
    if _has_direct_cue(sentence, "total", before) or _names_price(sentence, before):
        return Role.TOTAL
    return Role.PRICE


def _is_unpaid_amount(
    sentence: Sentence, amount: Amount, before: range, *, has_price: bool
) -> bool:
    """Return whether the amount was not paid: a balance, a list price or a comparison."""
    if sentence.is_before("final_price", amount.start) and not _has_direct_cue(
        sentence, "balance", before
    ):
        return sentence.is_at("balance_suffix", amount.end)
    cue_window = _find_cue_window(sentence, before)
    if (
        has_price
        and sentence.contains_cue("comparison", cue_window)
        and not names_goods(sentence, before)
    ):
        return True
    clause = range(max(sentence.find_clause(amount.start).start, before.start), amount.start)
    is_unpaid = any(sentence.contains_cue(cue, clause) for cue in ("plan", "future", "negation"))
    if is_unpaid and not sentence.contains_cue("completion", clause):
        return True
    if not has_price and sentence.is_before("carried", amount.start):
        return True
    return sentence.is_at("balance_suffix", amount.end) or any(
        _has_direct_cue(sentence, cue, before) for cue in ("rejection", "balance", "list_price")
    )


def _names_price(sentence: Sentence, gap: range) -> bool:
    """Return whether gap only links two amounts of one item, as "hết" does in "25k/ly hết 75k"."""
    verb_start = sentence.match_cue_before("total_verb", gap.stop)
    if verb_start is None or verb_start < gap.start:
        return False
    index = gap.start
    if (unit_start := sentence.match_cue("per_unit_suffix", index)) is not None:
        index = unit_start + 1
    return all(
        not sentence.is_word(position) or sentence.is_at("leading_filler", position)
        for position in range(index, verb_start)
    )


def _is_correction(sentence: Sentence, before: range, after: range) -> bool:
    if (cue_start := sentence.find_cue("correction", before)) is not None:
        return not names_goods(sentence, range(before.start, cue_start))
    if sentence.is_at("final_confirmation", after.start):
        return True
    if sentence.is_punctuation(before.stop - 1) and sentence.is_before(
        "rejection", before.stop - 1
    ):
        return True
    words = [index for index in before if sentence.is_word(index)]
    if words and all(sentence.is_at("correction_interjection", index) for index in words):
        return True
    return not words and sentence.is_at("confirmation", after.start)


def _is_final_price(sentence: Sentence, before: range) -> bool:
    """Tell "giảm còn 280k" from "còn trà đá 5k", which is another item."""
    end = sentence.skip_cue_backward("approximation", before.stop)
    start = sentence.match_cue_before("final_price", end) or sentence.match_cue_before(
        "final_price", before.stop
    )
    if start is not None and start >= before.start:
        is_ambiguous = not sentence[start].is_literal and end - start == 1
        return not (is_ambiguous and names_goods(sentence, before))
    is_discounted = sentence.contains_cue("discount", before) and sentence.is_before(
        "price_verb", end
    )
    is_discounted = is_discounted and not sentence.is_before("discount", end)
    return (
        is_discounted
        and not names_goods(sentence, before)
        and not sentence.is_before("passive", end)
    )


def _apply_percentages(
    sentence: Sentence, prices: Sequence[Price], counts: Sequence[Numeral]
) -> list[Price]:
    """Apply each percentage that follows a price, or that precedes a list price."""
    adjusted = list(prices)
    for count in counts:
        end = sentence.match_cue("percent", count.end) or sentence.match_cue(
            "half_price", count.start
        )
        if end is None or not adjusted or count.value >= 100:
            continue
        share = count.value if sentence.is_at("half_price", count.start) else count.value / 100
        earlier = [index for index, price in enumerate(adjusted) if price.start < count.start]
        index = earlier[-1] if earlier else 0
        price = adjusted[index]
        if earlier and price.end > count.start:
            continue
        if not earlier and not sentence.contains_cue("list_price", range(end, price.start)):
            continue
        cue_window = _find_cue_window(sentence, range(price.end if earlier else 0, count.start))
        if sentence.contains_cue("inclusion", cue_window):
            continue
        if sentence.contains_cue("discount", cue_window) or sentence.is_at("discount_suffix", end):
            factor = 1 - share
        elif sentence.contains_cue("surcharge", cue_window) or sentence.is_at("surcharge", end):
            factor = 1 + share
        elif sentence.contains_cue("final_price", cue_window):
            factor = share
        else:
            continue
        adjusted[index] = replace(price, value=round(price.value * factor), end=max(end, price.end))
    return adjusted
