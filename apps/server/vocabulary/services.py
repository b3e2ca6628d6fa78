from dataclasses import asdict
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from fsrs import Card, Rating, Scheduler

from accounts.models import User
from accounts.selectors import get_local_date
from accounts.services import lock_user
from core.errors import NotFoundError
from vocabulary.models import StudyDay, VocabularyProfile, VocabularyWord, WordStatus
from vocabulary.selectors import (
    DAILY_WORD_COUNT,
    Lesson,
    get_level,
    get_summary,
    list_due_words,
    list_served_words,
    list_unserved_entries,
)

REVIEW_BATCH_SIZE = 20
ONE_DAY = timedelta(days=1)
# Without learning steps every interval is a whole number of days, which suits one lesson a day.
SCHEDULER = Scheduler(learning_steps=(), relearning_steps=(), enable_fuzzing=False)


def serve_daily_words(*, user: User) -> list[VocabularyWord]:
    """Return today's words, which the first call of a local day assigns."""
    today = get_local_date(user=user)
    words = list_served_words(user=user, served_on=today)
    if len(words) < DAILY_WORD_COUNT:
        _assign_words(user, today)
        words = list_served_words(user=user, served_on=today)
    return list(words)


def serve_lesson(*, user: User) -> Lesson:
    words = serve_daily_words(user=user)
    reviews = list_due_words(user=user)[:REVIEW_BATCH_SIZE]
    return Lesson(get_summary(user=user), words, list(reviews))


@transaction.atomic
def set_level(*, user: User, level: str) -> Lesson:
    """Replace today's unanswered words with words of level."""
    lock_user(user=user)
    VocabularyProfile.objects.update_or_create(user=user, defaults={"level": level})
    VocabularyWord.objects.filter(
        user=user, served_on=get_local_date(user=user), status=WordStatus.NEW
    ).exclude(level=level).delete()
    return serve_lesson(user=user)


@transaction.atomic
def answer_word(
    *, user: User, word_id: UUID, is_known: bool, answered_at: datetime
) -> VocabularyWord:
    """Record an answer and schedule the next review. An outdated answer is ignored."""
    lock_user(user=user)
    word = VocabularyWord.objects.filter(user=user, id=word_id).first()
    if word is None:
        raise NotFoundError
    if word.answered_at and answered_at <= word.answered_at:
        return word

    now = timezone.now()
    # A device with a wrong clock can report a time before the word was served, or in the future.
    is_plausible = answered_at <= now and answered_at.date() >= word.served_on - ONE_DAY
    answered_at = (answered_at if is_plausible else now).astimezone(UTC)
    answered_on = get_local_date(user=user, instant=answered_at)
    # The default card_id makes Card() sleep for a millisecond, and nothing reads it.
    card = Card.from_dict(word.fsrs_card) if word.fsrs_card else Card(card_id=0)
    card, _ = SCHEDULER.review_card(card, Rating.Good if is_known else Rating.Again, answered_at)

    word.status = WordStatus.KNOWN if is_known else WordStatus.REVIEW
    # FSRS can postpone a lapsed word by several days, but the app promises it for tomorrow.
    word.due_on = answered_on + (card.due - answered_at if is_known else ONE_DAY)
    word.answered_at = answered_at
    word.fsrs_card = card.to_dict()
    word.save()
    StudyDay.objects.get_or_create(user=user, studied_on=answered_on)
    return word


@transaction.atomic(savepoint=False)
def _assign_words(user: User, today: date) -> None:
    # The lock gives concurrent requests from two devices the same words.
    lock_user(user=user)
    missing_count = DAILY_WORD_COUNT - list_served_words(user=user, served_on=today).count()
    entries = list_unserved_entries(user=user, level=get_level(user=user))
    VocabularyWord.objects.bulk_create(
        VocabularyWord(user=user, served_on=today, due_on=today + ONE_DAY, **asdict(entry))
        for entry in entries[:missing_count]
    )
