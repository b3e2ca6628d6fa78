"""The English assistant's skills: today's words and dictionary lookups."""

from collections.abc import Sequence
from functools import partial
from textwrap import shorten

from chat.feature import ChatFeature, SkillRequest
from live.publishing import publish_change
from messaging.drafts import JsonObject, ReplyDraft
from routing.queries.english import parse_lookup
from routing.skills import Skill
from vocabulary.dictionary import Entry, find_entries
from vocabulary.models import VocabularyWord
from vocabulary.serializers import VocabularyAttachmentSerializer
from vocabulary.services import serve_lesson

MAX_TERM_COUNT = 3
MAX_ENTRY_COUNT = 4
MAX_QUOTED_LENGTH = 60


def handle_english_daily(request: SkillRequest) -> list[ReplyDraft]:
    lesson = serve_lesson(user=request.user)
    publish_change(user_id=request.user.id, resource="vocabulary")
    attachment = _build_attachment(lesson.words, is_lesson=True)
    if not lesson.words:
        return [ReplyDraft("english.level_finished", attachment=attachment)]
    if lesson.summary.due_count:
        parameters = {"count": lesson.summary.due_count}
        return [ReplyDraft("english.daily_with_reviews", parameters, attachment=attachment)]
    key = "english.daily" if lesson.summary.remaining_count else "english.daily_done"
    return [ReplyDraft(key, attachment=attachment)]


def handle_english_lookup(request: SkillRequest) -> list[ReplyDraft]:
    query = parse_lookup(request.text)
    if not query.terms:
        return [ReplyDraft("english.missing_word")]
    find_term = partial(
        find_entries, is_to_english=query.is_to_english, has_diacritics=query.has_diacritics
    )
    query_terms = [query.marked_term] if find_term(query.marked_term) else query.terms
    entries_by_term = {term: find_term(term) for term in query_terms[:MAX_TERM_COUNT]}

    replies = []
    if entries := [entry for matches in entries_by_term.values() for entry in matches]:
        key = "english.found_without_detail" if query.asks_for_detail else "english.found"
        terms = ", ".join(term for term, matches in entries_by_term.items() if matches)
        attachment = _build_attachment(entries[:MAX_ENTRY_COUNT], is_lesson=False)
        replies.append(ReplyDraft(key, {"term": terms}, attachment=attachment))
    if unknown_terms := [term for term, matches in entries_by_term.items() if not matches]:
        terms = shorten(", ".join(unknown_terms), MAX_QUOTED_LENGTH, placeholder="…")
        replies.append(ReplyDraft("english.not_found", {"term": terms}))
    return replies


def _build_attachment(entries: Sequence[Entry | VocabularyWord], *, is_lesson: bool) -> JsonObject:
    return VocabularyAttachmentSerializer.build_attachment(entries=entries, is_lesson=is_lesson)


FEATURE = ChatFeature(
    skill_handlers={
        Skill.ENGLISH_DAILY: handle_english_daily,
        Skill.ENGLISH_LOOKUP: handle_english_lookup,
    },
    attachment_types=[VocabularyAttachmentSerializer],
)
