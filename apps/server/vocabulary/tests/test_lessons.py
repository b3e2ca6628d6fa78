from dataclasses import asdict
from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from accounts.tests.clients import SignedInClient
from core.tests.concurrency import run_concurrently
from vocabulary.dictionary import load_level
from vocabulary.models import VocabularyWord
from vocabulary.services import serve_lesson

FIRST_WORDS = ["borrow", "breakfast", "market", "neighbour", "umbrella"]


@pytest.fixture
def set_day(time_machine, user):
    def move_to_day(day_index, hour=3):
        instant = datetime(2027, 3, 1, hour, tzinfo=UTC) + timedelta(days=day_index)
        time_machine.move_to(instant)
        return SignedInClient(user)

    return move_to_day


def get_lesson(client):
    return client.get("/vocabulary/lesson").json()


def list_words(lesson, key="words"):
    return [word["word"] for word in lesson[key]]


def post_answer(client, word, **fields):
    body = {"id": str(uuid4()), "wordId": word["id"], "isKnown": True, **fields}
    return client.post("/vocabulary/answers", {"answeredAt": timezone.now().isoformat(), **body})


def test_words_stay_the_same_until_local_midnight(set_day):
    get_lesson(set_day(0))

    assert list_words(get_lesson(set_day(0, hour=16))) == FIRST_WORDS
    assert set(list_words(get_lesson(set_day(0, hour=17)))).isdisjoint(FIRST_WORDS)


def test_concurrent_requests_assign_five_words(transactional_db, user):
    run_concurrently(lambda: serve_lesson(user=user), thread_count=4)

    assert VocabularyWord.objects.count() == 5


def test_summary_assigns_no_words(api_client):
    assert api_client.get("/vocabulary/summary").json()["remainingCount"] == 5
    assert VocabularyWord.objects.count() == 0


def test_unanswered_words_return_as_reviews(set_day):
    get_lesson(set_day(0))

    assert sorted(list_words(get_lesson(set_day(1)), "reviews")) == FIRST_WORDS


def test_interval_grows_with_each_known_answer(set_day):
    word = get_lesson(set_day(0))["words"][0]

    assert post_answer(set_day(0), word).json()["dueOn"] == "2027-03-03"
    assert post_answer(set_day(2), word).json()["dueOn"] > "2027-03-09"


def test_word_marked_for_review_is_due_tomorrow(set_day):
    word = get_lesson(set_day(0))["words"][0]
    for day_index in (0, 2, 14, 60):
        post_answer(set_day(day_index), word)

    assert post_answer(set_day(200), word, isKnown=False).json()["dueOn"] == "2027-09-18"


def test_older_answer_does_not_replace_a_newer_one(set_day):
    client = set_day(0)
    word = get_lesson(client)["words"][0]
    post_answer(client, word)

    response = post_answer(client, word, isKnown=False, answeredAt="2027-03-01T02:00:00Z")

    assert response.json()["status"] == "known"


@pytest.mark.parametrize("answered_at", ["1970-01-01T00:00:00Z", "2090-01-01T00:00:00Z"])
def test_implausible_answer_time_counts_as_now(set_day, answered_at):
    client = set_day(0)

    response = post_answer(client, get_lesson(client)["words"][0], answeredAt=answered_at)

    assert response.json()["dueOn"] == "2027-03-03"


def test_answering_word_of_another_user_returns_404(api_client, other_user):
    word = get_lesson(api_client)["words"][0]

    assert post_answer(SignedInClient(other_user), word).status_code == 404


@pytest.mark.parametrize(("day_index", "expected_days"), [(1, 2), (2, 2), (3, 0)])
def test_streak_lasts_until_a_whole_day_is_missed(set_day, day_index, expected_days):
    for client in map(set_day, (0, 1)):
        post_answer(client, get_lesson(client)["words"][0])

    assert get_lesson(set_day(day_index))["summary"]["streakDays"] == expected_days


def test_level_change_replaces_only_unanswered_words(api_client):
    post_answer(api_client, get_lesson(api_client)["words"][0])

    lesson = api_client.put("/vocabulary/settings", {"level": "intermediate"}).json()

    assert list_words(lesson) == ["blossom", "borrow", "errand", "reunion", "thrifty"]


def test_history_lists_answered_words_newest_first(api_client):
    for word in get_lesson(api_client)["words"][:2]:
        post_answer(api_client, word)

    history = api_client.get("/vocabulary/history").json()

    assert list_words(history, "results") == ["breakfast", "borrow"]


def test_level_finishes_when_its_words_run_out(api_client, user):
    dates = {"served_on": date(2026, 1, 1), "due_on": date(2026, 1, 2)}
    VocabularyWord.objects.bulk_create(
        VocabularyWord(user=user, **dates, **asdict(entry)) for entry in load_level("beginner")
    )

    lesson = get_lesson(api_client)

    assert (lesson["words"], lesson["summary"]["isLevelFinished"]) == ([], True)
    assert len(lesson["reviews"]) == 20
