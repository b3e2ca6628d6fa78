import pytest

from accounts.services import set_active_assistants
from accounts.tests.clients import SignedInClient


@pytest.fixture
def other_client(other_user):
    set_active_assistants(user=other_user, assistant_keys=["money"])
    return SignedInClient(other_user)
