"""The calendar.query and calendar.anniversary skills, and the anniversary confirm card."""

import re
from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from rest_framework import serializers

from accounts.models import User
from anniversaries.models import DEFAULT_LEAD_DAYS, MAX_NAME_LENGTH, Anniversary
from anniversaries.serializers import AnniversaryPayloadSerializer
from anniversaries.services import create_anniversaries, delete_anniversaries
from chat.feature import ChatFeature, ConfirmedRecord, RecordKind, SkillRequest
from messaging.drafts import AttachmentSerializer, ReplyDraft
from routing.context import Problem
from routing.records import AnniversaryRecord
from routing.skills import Skill
from routing.text import fold_text

DEFAULT_NAMES = {"vi": "Ngày giỗ", "en": "Anniversary"}
# Matches the whole folded text, so that "mấy giờ giao thừa" stays a calendar question.
_CLOCK_QUESTION_PATTERN = re.compile(
    r"(?:(?:(?:bay )?gio (?:la )?)?may gio(?: (?:roi|r|vay|the|nhi|a|ban))*"
    r"|what time is it(?: now)?)\W*"
)


class CalendarQuestionAttachmentSerializer(AttachmentSerializer):
    """A question that the app answers, because the lunar calendar is on the device."""

    attachment_type = "calendarQuestion"

    text = serializers.CharField()
    asked_on = serializers.DateField(help_text="The sender's date, which the question calls today.")


def handle_calendar_query(request: SkillRequest) -> list[ReplyDraft]:
    if _CLOCK_QUESTION_PATTERN.fullmatch(fold_text(request.text)):
        return [ReplyDraft("calendar.current_time", {"time": f"{request.local_time:%H:%M}"})]
    attachment = CalendarQuestionAttachmentSerializer.build_attachment(
        text=request.text, asked_on=request.local_time.date()
    )
    return [ReplyDraft("calendar.answer", attachment=attachment)]


def handle_calendar_anniversary(request: SkillRequest) -> list[ReplyDraft]:
    record = next(iter(request.result.records), None)
    if not isinstance(record, AnniversaryRecord):
        if request.result.problem is Problem.INVALID_DATE:
            return [ReplyDraft("calendar.invalid_date")]
        return [ReplyDraft("calendar.missing_date", incomplete_text=request.text)]
    payload = {
        **asdict(record),
        "name": record.name[:MAX_NAME_LENGTH] or DEFAULT_NAMES[request.user.locale],
        "lead_days": DEFAULT_LEAD_DAYS,
    }
    return [ReplyDraft("calendar.proposed", records=[ANNIVERSARY_KIND.propose_record(payload)])]


def save_anniversaries(user: User, records: Sequence[ConfirmedRecord]) -> None:
    create_anniversaries(
        anniversaries=[Anniversary(id=record.id, user=user, **record.fields) for record in records]
    )


def undo_anniversaries(user: User, record_ids: Sequence[UUID]) -> None:
    delete_anniversaries(user=user, anniversary_ids=record_ids)


ANNIVERSARY_KIND = RecordKind(
    name=AnniversaryRecord.kind,
    payload_serializer=AnniversaryPayloadSerializer,
    save=save_anniversaries,
    undo=undo_anniversaries,
)

FEATURE = ChatFeature(
    skill_handlers={
        Skill.CALENDAR_QUERY: handle_calendar_query,
        Skill.CALENDAR_ANNIVERSARY: handle_calendar_anniversary,
    },
    record_kinds=[ANNIVERSARY_KIND],
    attachment_types=[CalendarQuestionAttachmentSerializer],
)
