from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Count, Q, QuerySet

from accounts.models import User
from accounts.selectors import get_local_date
from vocabulary.dictionary import Entry, load_level
from vocabulary.models import (
    StudyDay,
    VocabularyLevel,
    VocabularyProfile,
    VocabularyWord,
    WordStatus,
)

DAILY_WORD_COUNT = 5


@dataclass(frozen=True)
class Summary:
    level: str
    # Today's words without an answer, including those that have not been served yet.
    remaining_count: int
    due_count: int
    known_count: int
    streak_days: int
    is_level_finished: bool


@dataclass(frozen=True)
class Lesson:
    summary: Summary
    words: list[VocabularyWord]
    reviews: list[VocabularyWord]


def get_level(*, user: User) -> str:
    profile = VocabularyProfile.objects.filter(user=user).first()
    return profile.level if profile else VocabularyLevel.BEGINNER.value


def list_unserved_entries(*, user: User, level: str) -> list[Entry]:
    served_words = set(VocabularyWord.objects.filter(user=user).values_list("word", flat=True))
    return [entry for entry in load_level(level) if entry.word not in served_words]


def list_served_words(*, user: User, served_on: date) -> QuerySet[VocabularyWord]:
    return VocabularyWord.objects.filter(user=user, served_on=served_on).order_by("word")


def list_due_words(*, user: User) -> QuerySet[VocabularyWord]:
    words = VocabularyWord.objects.filter(user=user, due_on__lte=get_local_date(user=user))
    return words.order_by("due_on", "id")


def list_answered_words(*, user: User) -> QuerySet[VocabularyWord]:
    words = VocabularyWord.objects.filter(user=user, answered_at__isnull=False)
    return words.order_by("-answered_at", "-id")


def count_streak_days(*, user: User, today: date) -> int:
    """Count consecutive study days. A day that is not over yet does not end the streak."""
    dates = set(StudyDay.objects.filter(user=user).values_list("studied_on", flat=True))
    last_date = today if today in dates else today - timedelta(days=1)
    day_count = 0
    while last_date - timedelta(days=day_count) in dates:
        day_count += 1
    return day_count


def get_summary(*, user: User) -> Summary:
    today = get_local_date(user=user)
    level = get_level(user=user)
    counts = VocabularyWord.objects.filter(user=user).aggregate(
        served=Count("id", filter=Q(served_on=today)),
        unanswered=Count("id", filter=Q(served_on=today, status=WordStatus.NEW)),
        due=Count("id", filter=Q(due_on__lte=today)),
        known=Count("id", filter=Q(status=WordStatus.KNOWN)),
    )
    unserved_count = len(list_unserved_entries(user=user, level=level))
    return Summary(
        level=level,
        remaining_count=counts["unanswered"]
        + min(DAILY_WORD_COUNT - counts["served"], unserved_count),
        due_count=counts["due"],
        known_count=counts["known"],
        streak_days=count_streak_days(user=user, today=today),
        is_level_finished=unserved_count == 0,
    )
