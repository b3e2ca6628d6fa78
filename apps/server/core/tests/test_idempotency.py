import pytest

from accounts.models import Session
from accounts.tests.clients import SignedInClient
from core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.urls("core.tests.urls")

ROW_ID = "6f1d2c3b-0000-4000-8000-000000000001"
ROW = {"id": ROW_ID, "expiresAt": "2001-01-01T00:00:00Z"}


def test_repeat_returns_first_result_without_validation(api_client):
    api_client.post("/rows", ROW)

    response = api_client.post("/rows", {"id": ROW_ID.upper(), "expiresAt": "invalid"})

    assert (response.status_code, response.json()) == (201, ROW)


def test_repeat_does_not_recreate_deleted_row(api_client):
    api_client.post("/rows", ROW)
    api_client.delete(f"/rows/{ROW_ID}")

    response = api_client.post("/rows", ROW)

    assert response.status_code == 201
    assert not Session.objects.filter(id=ROW_ID).exists()


def test_refused_write_can_be_sent_again_with_same_id(api_client):
    assert api_client.post("/rows", {"id": ROW_ID}).status_code == 400

    assert api_client.post("/rows", ROW).json() == ROW


def test_id_of_another_users_write_returns_404(api_client, other_user):
    SignedInClient(other_user).post("/rows", ROW)

    assert api_client.post("/rows", ROW).status_code == 404


def test_id_of_row_created_by_another_route_returns_404(api_client, other_user):
    Session.objects.create(id=ROW_ID, user=other_user, expires_at=ROW["expiresAt"])

    assert api_client.post("/rows", ROW).status_code == 404
    assert Session.objects.get(id=ROW_ID).user == other_user


@pytest.mark.parametrize("row_id", [None, "not-a-uuid", {}])
def test_invalid_id_is_a_field_error(api_client, row_id):
    response = api_client.post("/rows", {**ROW, "id": row_id})

    assert list(response.json()["fields"]) == ["id"]


def test_ten_concurrent_writes_all_return_the_first_result(transactional_db, user):
    responses = run_concurrently(lambda: SignedInClient(user).post("/rows", ROW), thread_count=10)

    assert [(response.status_code, response.json()) for response in responses] == [(201, ROW)] * 10
