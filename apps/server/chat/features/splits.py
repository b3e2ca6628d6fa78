"""The money.split skill and the split confirm card."""

from collections.abc import Sequence
from uuid import UUID

from accounts.models import User
from chat.feature import ChatFeature, ConfirmedRecord, RecordKind, SkillRequest
from chat.problems import build_problem_reply
from messaging.catalogue import render_text
from messaging.drafts import ReplyDraft
from money.splits.models import MAX_TITLE_LENGTH, Split, SplitMode
from money.splits.serializers import SplitPayloadSerializer
from money.splits.shares import Member, resolve_members
from routing.context import Problem
from routing.records import SplitRecord
from routing.skills import Skill

PROBLEM_REPLY_KEYS = {
    Problem.MISSING_MEMBER_COUNT: "splits.missing_member_count",
    Problem.TOO_MANY_ITEMS: "splits.too_many_members",
}


def handle_money_split(request: SkillRequest) -> list[ReplyDraft]:
    match request.result.records:
        case [SplitRecord() as record]:
            split = _build_split(request.user, record)
            return [ReplyDraft("splits.proposed", records=[SPLIT_KIND.propose_record(split)])]
    return [
        build_problem_reply(
            request, reply_keys=PROBLEM_REPLY_KEYS, missing_amount_key="splits.missing_amount"
        )
    ]


def _build_split(user: User, record: SplitRecord) -> Split:
    """Return an unsaved equal split in which the user is the first member and the payer."""
    own_name = user.display_name or render_text("splits.own_name", locale=user.locale)
    other_names = record.member_names or [
        render_text("splits.member_name", locale=user.locale, parameters={"number": number})
        for number in range(2, record.member_count + 1)
    ]
    title = record.title or render_text("splits.default_title", locale=user.locale)
    members = [Member(name=name, share=0, paid=False) for name in (own_name, *other_names)]
    return Split(
        title=title[:MAX_TITLE_LENGTH],
        total=record.total,
        mode=SplitMode.EQUAL,
        payer_index=0,
        members=resolve_members(
            members=members, total=record.total, mode=SplitMode.EQUAL, payer_index=0
        ),
    )


def save_splits(user: User, records: Sequence[ConfirmedRecord]) -> None:
    Split.objects.bulk_create(Split(id=record.id, user=user, **record.fields) for record in records)


def undo_splits(user: User, record_ids: Sequence[UUID]) -> None:
    user.splits.filter(id__in=record_ids).delete()


SPLIT_KIND = RecordKind(
    name=SplitRecord.kind,
    payload_serializer=SplitPayloadSerializer,
    save=save_splits,
    undo=undo_splits,
)

FEATURE = ChatFeature(
    skill_handlers={Skill.MONEY_SPLIT: handle_money_split}, record_kinds=[SPLIT_KIND]
)
