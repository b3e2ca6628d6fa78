"""Selects the assistant and the skill handler that answer a routed message."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from accounts.models import AssistantKey, User
from accounts.selectors import list_active_assistant_keys
from chat.errors import AmountTooLargeError, AmountTooSmallError, NoActiveAssistantError
from chat.feature import SkillRequest
from chat.features.conversation import find_reply_key
from chat.prompts import build_assistant_offer
from chat.registry import get_registry
from messaging.drafts import ReplyDraft
from messaging.selectors import get_speaking_assistant_key
from routing.context import Problem, RoutingContext, RoutingResult
from routing.router import route_message
from routing.skills import Skill


@dataclass(frozen=True)
class Answer:
    assistant_key: str
    skill: Skill
    drafts: Sequence[ReplyDraft]
    # True when the drafts replace the card of RoutingContext.open_records.
    is_correction: bool = False


def dispatch_message(*, user: User, text: str, context: RoutingContext) -> Answer:
    active_keys = list_active_assistant_keys(user=user)
    if not active_keys:
        raise NoActiveAssistantError
    # The classifier can assign a crisis message to any skill.
    if find_reply_key(text, "guidance") == "guidance.crisis":
        result = RoutingResult(Skill.SMALLTALK, confidence=1.0)
    else:
        result = route_message(text, context)
    owner_key = get_owner_key(result.skill)
    if owner_key is not None and owner_key in active_keys:
        speaker_key = owner_key
    else:
        speaker_key = get_speaking_assistant_key(user=user, active_assistant_keys=active_keys)

    if owner_key is not None and owner_key != speaker_key:
        return Answer(speaker_key, result.skill, [build_assistant_offer(owner_key)])
    if result.problem is Problem.AMOUNT_TOO_SMALL:
        raise AmountTooSmallError
    if result.problem is Problem.AMOUNT_TOO_LARGE:
        raise AmountTooLargeError

    handlers = get_registry().skill_handlers
    if result.skill not in handlers:
        result = replace(result, skill=Skill.UNKNOWN, records=(), candidate_skills=())
    request = SkillRequest(
        user=user,
        text=text,
        assistant_key=speaker_key,
        active_assistant_keys=active_keys,
        context=context,
        result=result,
    )
    is_correction = result.is_correction and bool(result.records)
    return Answer(speaker_key, result.skill, handlers[result.skill](request), is_correction)


def get_owner_key(skill: Skill) -> str | None:
    """Return the assistant key that prefixes skill, or None for a shared skill."""
    prefix = skill.partition(".")[0]
    return prefix if prefix in AssistantKey.values else None
