from datetime import UTC, datetime

import pytest
import responses
import time_machine
from django.db import connection, transaction

from config.components.subscriptions import SUBSCRIPTION_STORES
from subscriptions.tests.apple import AppStoreFixture
from subscriptions.tests.google import GooglePlayFixture


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2027, 1, 10, tzinfo=UTC)) as traveller:
        yield traveller


@pytest.fixture
def http_mock(clock, settings, monkeypatch):
    """Select the production stores, and refuse every request that has no fixture."""
    settings.SUBSCRIPTION_STORES = SUBSCRIPTION_STORES
    settings.CELERY_TASK_ALWAYS_EAGER = True
    # A test's own transaction never commits, so its callbacks run at once.
    if connection.in_atomic_block:
        monkeypatch.setattr(transaction, "on_commit", lambda callback: callback())
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock


def configure_store(store, settings):
    for name, value in store.settings.items():
        setattr(settings, name, value)
    return store


@pytest.fixture
def apple(user, http_mock, tmp_path, settings):
    return configure_store(AppStoreFixture(tmp_path, user.billing_account_id, http_mock), settings)


@pytest.fixture
def google(user, http_mock, tmp_path, settings):
    return configure_store(
        GooglePlayFixture(tmp_path, user.billing_account_id, http_mock), settings
    )
