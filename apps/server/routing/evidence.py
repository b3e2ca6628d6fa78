"""Weighs the classifier's probabilities by what the money grammar found in the sentence."""

from collections.abc import Mapping

from routing.context import Problem
from routing.money.categories import find_category, names_goods
from routing.money.transactions import Extraction
from routing.sentence import Sentence
from routing.skills import Skill

# Likelihood ratios for money.record, chosen on the development sentences.
_NOTIFICATION_RATIO = 200.0
_EXPLICIT_PRICE_RATIO = 30.0
_BARE_PRICE_RATIO = 3.0
_DOUBT_RATIO = 2.0
_COMPETING_CUE_RATIO = 0.5
_MISSING_AMOUNT_RATIO = 20.0
# Keeps a ratio effective when the classifier gives money.record almost nothing.
_MIN_PRIOR = 0.01
_MIN_UNNAMED_LOAN = 1_000_000

_COMPETING_CUES = ("budget", "split", "reminder", "journal")
_NON_REPORT_CUES = (*_COMPETING_CUES, "debt", "question", "command", "eating", "future")
# Skills that share their nouns with purchases, but whose requests do not state a price.
_UNPRICED_SKILLS = (
    Skill.NUTRITION_RECORD,
    Skill.LEISURE_FILM,
    Skill.LEISURE_BOOK,
    Skill.ENGLISH_DAILY,
    Skill.INFO_WEATHER,
    Skill.CALENDAR_QUERY,
)


def rank_skills(
    probabilities: Mapping[Skill, float], sentence: Sentence, extraction: Extraction
) -> list[tuple[Skill, float]]:
    """Return the skills with their combined probabilities, most likely first."""
    weights = dict(probabilities)
    if extraction.is_unpaid or extraction.is_lone_amount:
        _move_weight(weights, Skill.MONEY_RECORD, Skill.UNKNOWN)
    elif extraction.problem is Problem.MISSING_AMOUNT:
        if _reports_payment(sentence) or _has_vague_price(sentence):
            _move_weight(weights, Skill.NUTRITION_RECORD, Skill.MONEY_RECORD)
            weights[Skill.MONEY_RECORD] *= _MISSING_AMOUNT_RATIO
        elif _is_meal(sentence):
            _move_weight(weights, Skill.MONEY_RECORD, Skill.NUTRITION_RECORD)
    elif _is_homonym_purchase(sentence, extraction):
        _move_weight(weights, Skill.MONEY_DEBT, Skill.MONEY_RECORD)
    else:
        ratio = _compute_record_ratio(sentence, extraction)
        if ratio > 1:
            weights[Skill.MONEY_RECORD] = max(weights[Skill.MONEY_RECORD], _MIN_PRIOR)
            for skill in _UNPRICED_SKILLS:
                weights[skill] /= ratio
        weights[Skill.MONEY_RECORD] *= ratio
    total = sum(weights.values()) or 1.0
    weighted = [(skill, weight / total) for skill, weight in weights.items()]
    return sorted(weighted, key=lambda pair: pair[1], reverse=True)


def _move_weight(weights: dict[Skill, float], source: Skill, target: Skill) -> None:
    weights[target] += weights[source]
    weights[source] = 0.0


def _reports_payment(sentence: Sentence) -> bool:
    """Return whether a sentence without a price opens as "hôm qua mua áo" does."""
    verb_start = sentence.skip_cue("report_opener", 0)
    if not sentence.is_at("payment_verb", verb_start) or not names_goods(sentence, sentence.span):
        return False
    # "nạp" also means to take in: "nạp 2 quả chuối".
    if sentence.is_at("intake_verb", verb_start) and (
        _is_meal(sentence) or sentence.is_at("measure", verb_start + 2)
    ):
        return False
    is_question = (
        sentence.is_before("question_particle", len(sentence.tokens)) or "?" in sentence.text
    )
    return not is_question and not any(sentence.contains_cue(cue) for cue in _NON_REPORT_CUES)


def _has_vague_price(sentence: Sentence) -> bool:
    """Tell the price in "ăn trưa mấy chục" from the count in "ăn mấy chục con ốc"."""
    ends = (sentence.match_cue("vague_price", start) for start in sentence.span)
    return any(end and not sentence.is_word(end) for end in ends)


def _is_meal(sentence: Sentence) -> bool:
    """Return whether a sentence without a price names food and no payment."""
    is_food = find_category(sentence, [sentence.span]) == "food"
    return is_food and not sentence.contains_cue("payment_word")


def _is_homonym_purchase(sentence: Sentence, extraction: Extraction) -> bool:
    """Return whether the sentence is "vay 560k": a dress's price, and no lender."""
    return (
        sentence.is_at("homonym_of_goods", 0)
        and [record.note.lower() for record in extraction.records] == [sentence[0].folded]
        and extraction.records[0].amount < _MIN_UNNAMED_LOAN
    )


def _compute_record_ratio(sentence: Sentence, extraction: Extraction) -> float:
    if extraction.is_notification:
        return _NOTIFICATION_RATIO
    is_debt = sentence.contains_cue("debt") and not sentence.contains_cue("loan_instalment")
    if is_debt or any(sentence.contains_cue(cue) for cue in _COMPETING_CUES):
        return _COMPETING_CUE_RATIO
    if not extraction.is_described or sentence.contains_cue("other_topic"):
        return 1.0
    if sentence.contains_cue("doubt") and not sentence.contains_cue("past_marker"):
        return _DOUBT_RATIO
    return _BARE_PRICE_RATIO if extraction.has_only_bare_amounts else _EXPLICIT_PRICE_RATIO
