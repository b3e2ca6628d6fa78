"""The replies that ask before a skill runs. POST /messages/{id}/reroute answers their buttons."""

from collections.abc import Sequence

from rest_framework import serializers

from accounts.models import AssistantKey
from chat.feature import SkillRequest
from messaging.catalogue import ASSISTANT_NAMES, render_text
from messaging.drafts import AttachmentSerializer, JsonObject, ReplyDraft
from messaging.formatting import format_amount
from routing.context import RoutingContext
from routing.records import TransactionRecord
from routing.router import route_message
from routing.skills import Skill

SKILL_CHOICES = [skill.value for skill in Skill]


class SkillOptionSerializer(serializers.Serializer[JsonObject]):
    skill = serializers.ChoiceField(SKILL_CHOICES)
    # Serializer.label is an attribute of every field; the metaclass moves this one to "fields".
    label = serializers.CharField()  # type: ignore[assignment]


class SkillChoiceAttachmentSerializer(AttachmentSerializer):
    attachment_type = "skillChoice"

    options = SkillOptionSerializer(many=True)
    is_used = serializers.BooleanField()


class AssistantOfferAttachmentSerializer(AttachmentSerializer):
    attachment_type = "assistantOffer"

    assistant_key = serializers.ChoiceField(AssistantKey.choices)
    is_used = serializers.BooleanField()


PROMPT_ATTACHMENT_TYPES = (SkillChoiceAttachmentSerializer, AssistantOfferAttachmentSerializer)


def build_clarifying_question(request: SkillRequest, skills: Sequence[Skill]) -> ReplyDraft:
    if len(skills) == 1:
        skills = (*skills, Skill.UNKNOWN)
    options = [{"skill": skill, "label": _build_skill_label(skill, request)} for skill in skills]
    return ReplyDraft(
        "routing.clarify",
        attachment=SkillChoiceAttachmentSerializer.build_attachment(options=options, is_used=False),
    )


def build_assistant_offer(assistant_key: str) -> ReplyDraft:
    return ReplyDraft(
        "routing.offer_assistant",
        {"offered": ASSISTANT_NAMES[assistant_key]},
        attachment=AssistantOfferAttachmentSerializer.build_attachment(
            assistant_key=assistant_key, is_used=False
        ),
    )


def find_possible_transaction(request: SkillRequest) -> TransactionRecord | None:
    """Return the single record that the text would yield if the user chose money.record."""
    context = RoutingContext(now=request.local_time, selected_skill=Skill.MONEY_RECORD)
    match route_message(request.text, context).records:
        case [TransactionRecord() as record]:
            return record
    return None


def _build_skill_label(skill: Skill, request: SkillRequest) -> str:
    locale = request.user.locale
    if skill is Skill.MONEY_RECORD and (record := find_possible_transaction(request)):
        return render_text(
            "skill_labels.income" if record.direction == "in" else "skill_labels.expense",
            locale=locale,
            parameters={"amount": format_amount(record.amount, locale=locale)},
        )
    return render_text(f"skill_labels.{skill.name.lower()}", locale=locale)
