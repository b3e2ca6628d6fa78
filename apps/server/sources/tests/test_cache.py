from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest

from sources.cache import FetchResult, get_or_fetch
from sources.errors import SourceError
from sources.models import SourceCacheEntry
from sources.tasks import delete_unused_cache_entries

START = datetime(2027, 1, 28, 9, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(db, time_machine):
    time_machine.move_to(START, tick=False)


def load_value(value):
    return get_or_fetch(key="key", fetch=lambda: FetchResult(value, timedelta(hours=1)))


def fail_fetch(**arguments):
    return get_or_fetch(key="key", fetch=Mock(side_effect=SourceError("failed", **arguments)))


@pytest.mark.parametrize(("minutes", "expected_value"), [(59, "first"), (60, "second")])
def test_value_is_served_for_its_lifetime(time_machine, minutes, expected_value):
    load_value("first")
    time_machine.shift(timedelta(minutes=minutes))

    assert load_value("second").value == expected_value


def test_failed_fetch_keeps_the_last_value_and_its_time(time_machine):
    load_value("first")
    time_machine.shift(timedelta(hours=2))

    entry = fail_fetch()

    assert (entry.value, entry.fetched_at, entry.has_fetch_failed) == ("first", START, True)


def test_successful_retry_clears_the_failure(time_machine):
    fail_fetch()
    time_machine.shift(timedelta(minutes=1))

    assert load_value("first").has_fetch_failed is False


def test_no_fetch_is_made_before_retry_after(time_machine):
    fail_fetch(retry_after=timedelta(minutes=20))
    time_machine.shift(timedelta(minutes=19))

    assert load_value("first").value is None


def test_lock_of_an_ended_process_expires():
    SourceCacheEntry.objects.create(key="key", locked_until=START - timedelta(seconds=1))

    assert load_value("first").value == "first"


def test_unexpected_exception_releases_the_lock():
    with pytest.raises(RuntimeError):
        get_or_fetch(key="key", fetch=Mock(side_effect=RuntimeError))

    assert SourceCacheEntry.objects.get().locked_until is None


def test_cleanup_deletes_only_entries_that_expired_over_30_days_ago():
    SourceCacheEntry.objects.create(key="old", expires_at=START - timedelta(days=31))
    SourceCacheEntry.objects.create(key="recent", expires_at=START - timedelta(days=29))

    delete_unused_cache_entries()

    assert SourceCacheEntry.objects.get().key == "recent"
