"""Small talk, guidance, clarifying questions and out-of-scope requests."""

import re
import tomllib
from dataclasses import replace
from functools import cache
from pathlib import Path
from typing import Literal

from accounts.models import AssistantKey
from chat.feature import ChatFeature, SkillRequest
from chat.prompts import (
    PROMPT_ATTACHMENT_TYPES,
    build_clarifying_question,
    find_possible_transaction,
)
from messaging.catalogue import render_text
from messaging.drafts import ReplyDraft
from routing.context import Problem
from routing.skills import Skill
from routing.text import fold_text

TopicGroup = Literal["guidance", "smalltalk"]

# After an open card, these replies would suggest that it has been saved or cancelled.
_CARD_RESPONSE_KEYS = ("smalltalk.acknowledgement", "smalltalk.complaint")


def handle_smalltalk(request: SkillRequest) -> list[ReplyDraft]:
    key = (
        find_reply_key(request.text, "guidance")
        or find_reply_key(request.text, "smalltalk")
        or "smalltalk.other"
    )
    if request.context.open_records and key in _CARD_RESPONSE_KEYS:
        key = "guidance.open_card"
    return [ReplyDraft(key, _build_parameters(request))]


def handle_unknown(request: SkillRequest) -> list[ReplyDraft]:
    has_open_card = bool(request.context.open_records)
    if request.result.problem is Problem.ABOUT_SAVED_RECORD:
        return [ReplyDraft("guidance.open_card" if has_open_card else "guidance.saved_record")]
    if guidance_key := find_reply_key(request.text, "guidance"):
        return [ReplyDraft(guidance_key)]
    if request.result.candidate_skills:
        return [build_clarifying_question(request, request.result.candidate_skills)]
    if request.context.selected_skill is None and _is_lone_amount(request):
        return [build_clarifying_question(request, [Skill.MONEY_RECORD])]
    if request.result.problem is Problem.NOT_A_PAYMENT:
        question = build_clarifying_question(request, [Skill.MONEY_RECORD])
        return [replace(question, key="routing.not_a_payment")]
    return [ReplyDraft("routing.out_of_scope", _build_parameters(request))]


def find_reply_key(text: str, group: TopicGroup) -> str | None:
    """Return the catalogue key of the first topic of group that has a phrase in text."""
    padded_words = " {} ".format(" ".join(re.findall(r"\w+", text.lower())))
    for topic, pattern in load_topics(group).items():
        if pattern.search(padded_words):
            return f"{group}.{topic}"
    return None


@cache
def load_topics(group: TopicGroup) -> dict[str, re.Pattern[str]]:
    path = Path(__file__).with_name(f"{group}_topics.toml")
    phrases_by_topic = tomllib.loads(path.read_text(encoding="utf-8"))
    return {topic: _compile_phrases(phrases) for topic, phrases in phrases_by_topic.items()}


def _compile_phrases(phrases: list[str]) -> re.Pattern[str]:
    # The message is not folded, so that "chăn" or "chân" does not match "chán".
    return re.compile(" (?:{}) ".format("|".join([*phrases, *map(fold_text, phrases)])))


def _is_lone_amount(request: SkillRequest) -> bool:
    record = find_possible_transaction(request)
    return record is not None and not record.note


def _build_parameters(request: SkillRequest) -> dict[str, str]:
    """Return the skills of every assistant, and an example sentence for each active one."""

    def render_line(name: str) -> str:
        return render_text(f"capabilities.{name}", locale=request.user.locale)

    lines = (f"• {render_line(key)}" for key in (*AssistantKey.values, "shared"))
    examples = (f"“{render_line(f'{key}_example')}”" for key in request.active_assistant_keys)
    return {"capabilities": "\n".join(lines), "examples": ", ".join(examples)}


FEATURE = ChatFeature(
    skill_handlers={Skill.SMALLTALK: handle_smalltalk, Skill.UNKNOWN: handle_unknown},
    attachment_types=PROMPT_ATTACHMENT_TYPES,
)
