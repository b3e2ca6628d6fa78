from datetime import timedelta

import pytest

from core.errors import RateLimitedError
from core.rate_limits import RateLimit, get_client_address
from core.tests.concurrency import run_concurrently

RATE_LIMIT = RateLimit("example", limit=3, window=timedelta(minutes=1))


def is_allowed(subject="first"):
    try:
        RATE_LIMIT.consume(subject)
    except RateLimitedError:
        return False
    return True


def test_subjects_are_counted_separately(db):
    assert [is_allowed("first") for _ in range(4)] == [True, True, True, False]
    assert is_allowed("second")


def test_refused_requests_do_not_extend_the_window(db, time_machine):
    time_machine.move_to("2027-01-28T00:00:00Z", tick=False)
    for _ in range(3):
        RATE_LIMIT.consume("first")

    time_machine.shift(59)
    assert not is_allowed()
    time_machine.shift(1)
    assert is_allowed()


def test_concurrent_requests_cannot_exceed_the_limit(transactional_db):
    assert run_concurrently(is_allowed, thread_count=8).count(True) == 3


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_address"),
    [
        (0, "198.51.100.1", "192.0.2.9"),
        (1, "", "192.0.2.9"),
        (1, "198.51.100.1, 203.0.113.5", "203.0.113.5"),
        (2, "198.51.100.1, 203.0.113.5", "198.51.100.1"),
        (1, "2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
        (1, "::ffff:203.0.113.5", "203.0.113.5"),
    ],
)
def test_client_address_trusts_only_configured_proxies(
    rf, settings, proxy_count, forwarded_for, expected_address
):
    settings.TRUSTED_PROXY_COUNT = proxy_count
    request = rf.get("/", REMOTE_ADDR="192.0.2.9", headers={"X-Forwarded-For": forwarded_for})

    assert get_client_address(request) == expected_address
