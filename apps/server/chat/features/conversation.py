"""Small talk, clarifying questions and out-of-scope requests."""

import re
import tomllib
from functools import cache
from pathlib import Path

from chat.feature import ChatFeature, SkillRequest
from chat.prompts import (
    PROMPT_ATTACHMENT_TYPES,
    build_clarifying_question,
    find_possible_transaction,
)
from messaging.catalogue import render_text
from messaging.drafts import ReplyDraft
from routing.skills import Skill
from routing.text import fold_text

SMALLTALK_TOPICS_PATH = Path(__file__).with_name("smalltalk_topics.toml")


def handle_smalltalk(request: SkillRequest) -> list[ReplyDraft]:
    topic = detect_smalltalk_topic(request.text)
    return [ReplyDraft(f"smalltalk.{topic}", {"capabilities": _describe_capabilities(request)})]


def handle_unknown(request: SkillRequest) -> list[ReplyDraft]:
    if request.result.candidate_skills:
        return [build_clarifying_question(request, request.result.candidate_skills)]
    if request.context.selected_skill is None and _is_lone_amount(request):
        return [build_clarifying_question(request, [Skill.MONEY_RECORD])]
    return [ReplyDraft("routing.out_of_scope", {"capabilities": _describe_capabilities(request)})]


def detect_smalltalk_topic(text: str) -> str:
    padded_words = " {} ".format(" ".join(re.findall(r"\w+", text.lower())))
    for topic, phrases in load_smalltalk_topics().items():
        # The text is not folded, so that "chăn" or "chân" does not match "chán".
        spellings = (spelling for phrase in phrases for spelling in (phrase, fold_text(phrase)))
        if any(f" {spelling} " in padded_words for spelling in spellings):
            return topic
    return "other"


@cache
def load_smalltalk_topics() -> dict[str, list[str]]:
    return tomllib.loads(SMALLTALK_TOPICS_PATH.read_text(encoding="utf-8"))


def _is_lone_amount(request: SkillRequest) -> bool:
    record = find_possible_transaction(request)
    return record is not None and not record.note


def _describe_capabilities(request: SkillRequest) -> str:
    return "\n".join(
        f"• {render_text(f'capabilities.{key}', locale=request.user.locale)}"
        for key in (*request.active_assistant_keys, "shared")
    )


FEATURE = ChatFeature(
    skill_handlers={Skill.SMALLTALK: handle_smalltalk, Skill.UNKNOWN: handle_unknown},
    attachment_types=PROMPT_ATTACHMENT_TYPES,
)
