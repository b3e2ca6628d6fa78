from datetime import UTC, datetime
from uuid import UUID

import pytest

from accounts.models import Session

pytestmark = pytest.mark.urls("core.tests.urls")


def create_row(user, *, index, day=1):
    expires_at = datetime(2001, 1, day, microsecond=123456, tzinfo=UTC)
    return Session.objects.create(id=UUID(int=index), user=user, expires_at=expires_at)


def get_indexes(page):
    return [UUID(row["id"]).int for row in page["results"]]


def test_list_omits_other_users_rows(api_client, user, other_user):
    create_row(user, index=1)
    create_row(other_user, index=2)

    assert get_indexes(api_client.get("/rows").json()) == [1]


def test_patch_cannot_overwrite_another_row_through_id(api_client, user, other_user):
    row = create_row(user, index=1)
    other_row = create_row(other_user, index=2)

    response = api_client.patch(f"/rows/{row.id}", {"id": str(other_row.id)})

    assert response.json()["id"] == str(row.id)
    assert Session.objects.get(id=other_row.id).user == other_user


def test_pages_break_ties_by_primary_key(api_client, user):
    for index, day in [(1, 2), (2, 1), (3, 1), (4, 1)]:
        create_row(user, index=index, day=day)

    first_page = api_client.get("/rows", {"limit": 2}).json()
    last_page = api_client.get("/rows", {"limit": 2, "cursor": first_page["next"]}).json()

    assert (get_indexes(first_page), get_indexes(last_page)) == ([1, 4], [3, 2])
    assert last_page["next"] is None


def test_deleting_the_cursor_row_skips_no_row(api_client, user):
    create_row(user, index=1)
    cursor_row = create_row(user, index=2)
    cursor = api_client.get("/rows", {"limit": 1}).json()["next"]
    cursor_row.delete()

    assert get_indexes(api_client.get("/rows", {"cursor": cursor}).json()) == [1]


@pytest.mark.parametrize(("name", "value"), [("cursor", "invalid"), ("limit", 0), ("limit", 201)])
def test_invalid_page_parameter_is_a_field_error(api_client, name, value):
    response = api_client.get("/rows", {name: value})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [name]
