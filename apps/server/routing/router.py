"""Routes a chat message to a skill and extracts its records."""

from collections.abc import Sequence

from routing.classifier import classify_sentence
from routing.classifier.features import parse_sentence
from routing.commands import is_about_saved_record, is_about_saved_reminders
from routing.context import Problem, RoutingContext, RoutingResult
from routing.evidence import rank_skills
from routing.kinds import extract_records
from routing.kinds.follow_ups import DATED_SKILLS, complete_date
from routing.money.follow_ups import complete_text, correct_records
from routing.money.transactions import extract_transactions
from routing.sentence import Sentence
from routing.skills import CONFIDENCE_THRESHOLD, Skill

_MAX_CANDIDATE_COUNT = 3
_MIN_CANDIDATE_PROBABILITY = 0.1


def route_message(text: str, context: RoutingContext) -> RoutingResult:
    sentence = parse_sentence(text)
    if context.selected_skill is not None:
        return _extract_result(context.selected_skill, 1.0, sentence, context)
    if context.incomplete_skill in DATED_SKILLS:
        return complete_date(sentence.text, context) or _route_sentence(sentence, context)
    if completed_text := complete_text(sentence, context):
        return _route_completed_sentence(parse_sentence(completed_text), context)
    return correct_records(sentence, context) or _route_sentence(sentence, context)


def _route_completed_sentence(sentence: Sentence, context: RoutingContext) -> RoutingResult:
    """Route a sentence whose amount was asked for: a transaction unless it is another record."""
    result = _route_sentence(sentence, context)
    if result.records or result.problem:
        return result
    return _extract_result(Skill.MONEY_RECORD, 1.0, sentence, context)


def _route_sentence(sentence: Sentence, context: RoutingContext) -> RoutingResult:
    extraction = extract_transactions(sentence, context)
    ranking = rank_skills(classify_sentence(sentence), sentence, extraction)
    skill, confidence = ranking[0]
    # A look-up can ask about any word: "delete nghĩa là gì".
    if skill is not Skill.ENGLISH_LOOKUP:
        if is_about_saved_reminders(sentence):
            return RoutingResult(Skill.REMINDER_CREATE, 1.0, problem=Problem.ABOUT_SAVED_REMINDERS)
        if is_about_saved_record(sentence):
            return RoutingResult(Skill.UNKNOWN, 1.0, problem=Problem.ABOUT_SAVED_RECORD)
    if confidence < CONFIDENCE_THRESHOLD:
        return RoutingResult(Skill.UNKNOWN, confidence, candidate_skills=_list_candidates(ranking))
    if skill is Skill.MONEY_RECORD:
        return RoutingResult(skill, confidence, extraction.records, problem=extraction.problem)
    if skill is Skill.UNKNOWN and extraction.records and not extraction.has_only_bare_amounts:
        return RoutingResult(skill, confidence, problem=Problem.NOT_A_PAYMENT)
    return _extract_result(skill, confidence, sentence, context)


def _extract_result(
    skill: Skill, confidence: float, sentence: Sentence, context: RoutingContext
) -> RoutingResult:
    if skill is Skill.MONEY_RECORD:
        extraction = extract_transactions(sentence, context)
        return RoutingResult(skill, confidence, extraction.records, problem=extraction.problem)
    records, problem = extract_records(skill, sentence.text, context)
    return RoutingResult(skill, confidence, records, problem=problem)


def _list_candidates(ranking: Sequence[tuple[Skill, float]]) -> tuple[Skill, ...]:
    candidates = [
        skill
        for skill, probability in ranking
        if skill is not Skill.UNKNOWN and probability >= _MIN_CANDIDATE_PROBABILITY
    ]
    return tuple(candidates[:_MAX_CANDIDATE_COUNT])
