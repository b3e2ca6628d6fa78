import pytest

from accounts.tests.clients import SignedInClient

INVENTORY = {"daisy": 4, "rose": 2, "tulip": 0, "lotus": 0, "apricot": 0, "orchid": 0}


def upload_save(client, **fields):
    defaults = {"moveCount": 10, "coins": 120, "level": 1, "inventory": INVENTORY, "progress": "{}"}
    return client.put("/game-save", defaults | fields)


def get_save(client):
    return client.get("/game-save").json()["gameSave"]


def test_higher_move_count_replaces_save(api_client):
    upload_save(api_client)

    upload_save(api_client, moveCount=11, coins=75)

    assert get_save(api_client)["coins"] == 75


@pytest.mark.parametrize("move_count", [9, 10])
def test_upload_without_higher_move_count_returns_stored_save(api_client, move_count):
    upload_save(api_client)

    response = upload_save(api_client, moveCount=move_count, coins=999)

    assert response.json()["coins"] == 120
    assert get_save(api_client)["coins"] == 120


def test_save_is_hidden_from_other_user(api_client, other_user):
    upload_save(api_client)

    assert get_save(SignedInClient(other_user)) is None


@pytest.mark.parametrize(
    "fields", [{"coins": -1}, {"inventory": INVENTORY | {"rose": -1}}, {"progress": "x" * 8001}]
)
def test_invalid_save_returns_400(api_client, fields):
    assert upload_save(api_client, **fields).status_code == 400
