import pytest
from rest_framework.test import APIClient

from accounts.models import AssistantKey
from accounts.services import set_active_assistants
from accounts.tests.clients import SignedInClient
from accounts.tests.factories import UserFactory
from dev.components.sources import SAMPLE_DATA_SOURCES


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def other_user(db):
    return UserFactory()


@pytest.fixture
def api_client(user):
    set_active_assistants(user=user, assistant_keys=[AssistantKey.MONEY])
    return SignedInClient(user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture(autouse=True)
def isolate_stored_files(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    settings.FAKE_STORE_DIRECTORY = tmp_path / "fake-store"


@pytest.fixture(autouse=True)
def use_sample_sources(settings):
    settings.DATA_SOURCES = SAMPLE_DATA_SOURCES
