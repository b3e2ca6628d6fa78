"""The English assistant's skills: today's words and dictionary lookups."""

from collections.abc import Sequence
from functools import partial
from textwrap import shorten

from chat.feature import ChatFeature, SkillRequest
from messaging.drafts import JsonObject, ReplyDraft
from routing.queries.english import parse_lookup
from routing.skills import Skill
from vocabulary.dictionary import Entry, find_entries
from vocabulary.models import VocabularyWord, WordStatus
from vocabulary.selectors import list_due_words
from vocabulary.serializers import VocabularyAttachmentSerializer
from vocabulary.services import serve_daily_words

MAX_TERM_COUNT = 3
MAX_ENTRY_COUNT = 4
MAX_QUOTED_LENGTH = 60


def handle_english_daily(request: SkillRequest) -> list[ReplyDraft]:
    words = serve_daily_words(user=request.user)
    attachment = _build_attachment(words, is_lesson=True)
    if not words:
        return [ReplyDraft("english.level_finished", attachment=attachment)]
    if due_count := list_due_words(user=request.user).count():
        parameters = {"count": due_count}
        return [ReplyDraft("english.daily_with_reviews", parameters, attachment=attachment)]
    has_new_words = any(word.status == WordStatus.NEW for word in words)
    key = "english.daily" if has_new_words else "english.daily_done"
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
