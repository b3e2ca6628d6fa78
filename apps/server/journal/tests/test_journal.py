from uuid import uuid4

import pytest

from accounts.tests.clients import SignedInClient
from core.tests.concurrency import run_concurrently
from journal.tests.factories import JournalEntryFactory


def post_append(client, text, **fields):
    body = {"id": str(uuid4()), "date": "2027-01-28", "text": text, **fields}
    return client.post("/journal-entries/append", body)


def post_edit(client, entry, text):
    body = {"text": text, "baseVersion": entry["version"]}
    return client.post(f"/journal-entries/{entry['id']}/edit", body)


def list_entries(client):
    return client.get("/journal-entries").json()["results"]


def list_texts(client):
    return [entry["text"] for entry in list_entries(client)]


def test_appends_to_one_date_share_an_entry(api_client):
    post_append(api_client, "Sáng")
    post_append(api_client, "Tối")

    assert list_texts(api_client) == ["Sáng\nTối"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_appends_all_survive(user):
    client = SignedInClient(user)

    run_concurrently(lambda: post_append(SignedInClient(user), "Vui"), thread_count=4)

    assert list_texts(client) == ["Vui\nVui\nVui\nVui"]


def test_repeated_append_is_applied_once(api_client):
    append_id = str(uuid4())
    post_append(api_client, "Sáng", id=append_id)

    response = post_append(api_client, "Sáng", id=append_id)

    assert response.status_code == 204
    assert list_texts(api_client) == ["Sáng"]


def test_repeated_append_does_not_recreate_a_deleted_entry(api_client):
    append_id = str(uuid4())
    post_append(api_client, "Sáng", id=append_id)
    api_client.delete(f"/journal-entries/{append_id}")

    post_append(api_client, "Sáng", id=append_id)

    assert list_entries(api_client) == []


def test_append_without_a_mood_keeps_the_mood(api_client):
    post_append(api_client, "", mood="happy")
    post_append(api_client, "Tối", mood=None)

    assert [(entry["text"], entry["mood"]) for entry in list_entries(api_client)] == [
        ("Tối", "happy")
    ]


def test_append_without_text_or_mood_is_refused(api_client):
    response = post_append(api_client, "  ")

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["text"]


def test_append_past_20000_characters_is_refused_and_keeps_the_entry(api_client):
    post_append(api_client, "a" * 19_999)

    response = post_append(api_client, "b")

    assert response.json()["code"] == "journal_entry_too_long"
    assert list_texts(api_client) == ["a" * 19_999]


def test_edit_of_the_current_version_replaces_the_text(api_client):
    post_append(api_client, "Sang")

    response = post_edit(api_client, list_entries(api_client)[0], "Sáng")

    assert response.json()["text"] == "Sáng"


def test_edit_of_an_older_version_keeps_both_texts(api_client):
    post_append(api_client, "Sáng")
    [entry] = list_entries(api_client)
    post_append(api_client, "Tối")

    response = post_edit(api_client, entry, "Sáng\nTrưa")

    assert response.json()["text"] == "Sáng\nTrưa\nTối"


def test_repeated_edit_adds_nothing(api_client):
    post_append(api_client, "Sang")
    [entry] = list_entries(api_client)
    post_edit(api_client, entry, "Sáng")

    assert post_edit(api_client, entry, "Sáng").json()["text"] == "Sáng"


def test_list_has_the_users_own_entries_newest_first(api_client, other_user):
    JournalEntryFactory(user=other_user)
    post_append(api_client, "Sau", date="2027-01-28")
    post_append(api_client, "Trước", date="2027-01-27")

    assert list_texts(api_client) == ["Sau", "Trước"]
