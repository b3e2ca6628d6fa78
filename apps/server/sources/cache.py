"""A cache in PostgreSQL that keeps the last good value and fetches once under concurrency."""

import logging
import time
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django.db import connection
from django.utils import timezone

from sources.errors import SourceError
from sources.models import SourceCacheEntry

logger = logging.getLogger(__name__)

DEFAULT_RETRY_DELAY = timedelta(minutes=1)
LOCK_DURATION = timedelta(seconds=60)
# Below the app's 15 s timeout.
WAIT_TIMEOUT_SECONDS = 12.0
POLL_INTERVAL_SECONDS = 0.2


@dataclass(frozen=True)
class FetchResult:
    """`value` must be JSON-serializable. It is served for `lifetime` without another fetch."""

    value: Any
    lifetime: timedelta


def get_or_fetch(
    *, key: str, fetch: Callable[[], FetchResult], retry_delay: timedelta = DEFAULT_RETRY_DELAY
) -> SourceCacheEntry:
    """Return the entry of `key`, after calling `fetch` if it has expired.

    If `fetch` raises SourceError, `value` and `fetched_at` stay as they were (None if no fetch
    has succeeded), `has_fetch_failed` is set, and no fetch is tried for `retry_delay`.
    Concurrent callers wait for the one that fetches. Do not call this inside a transaction.
    """
    entry, _ = SourceCacheEntry.objects.get_or_create(key=key)
    if entry.expires_at > timezone.now():
        return entry
    if _acquire_lock(key):
        _run_fetch(key, fetch, retry_delay)
    else:
        _wait_for_unlock(key)
    entry.refresh_from_db()
    return entry


def get_cached_value(*, key: str) -> Any:
    """Return the last good value of `key`, or None. It never fetches."""
    return SourceCacheEntry.objects.filter(key=key).values_list("value", flat=True).first()


def _acquire_lock(key: str) -> bool:
    now = timezone.now()
    expired_entries = SourceCacheEntry.objects.filter(key=key, expires_at__lte=now)
    unlocked_entries = expired_entries.exclude(locked_until__gt=now)
    return unlocked_entries.update(locked_until=now + LOCK_DURATION) == 1


def _run_fetch(key: str, fetch: Callable[[], FetchResult], retry_delay: timedelta) -> None:
    entries = SourceCacheEntry.objects.filter(key=key)
    _release_connection()
    try:
        result = fetch()
    except SourceError as error:
        logger.warning("Keeping the cached value after a failed fetch: %s", error)
        delay = max(retry_delay, error.retry_after or retry_delay)
        entries.update(has_fetch_failed=True, expires_at=timezone.now() + delay)
    else:
        now = timezone.now()
        entries.update(
            value=result.value,
            fetched_at=now,
            has_fetch_failed=False,
            expires_at=now + result.lifetime,
        )
    finally:
        entries.update(locked_until=None)


def _wait_for_unlock(key: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    locked_entries = SourceCacheEntry.objects.filter(key=key, locked_until__gt=timezone.now())
    while locked_entries.exists() and time.monotonic() < deadline:
        _release_connection()
        time.sleep(POLL_INTERVAL_SECONDS)


def _release_connection() -> None:
    """Return the connection to the pool, so that a slow source cannot block other requests."""
    if not connection.in_atomic_block:
        connection.close()
