"""Chat requests for the tests of every feature."""

from uuid import uuid4

from django.utils import timezone


def post_message(client, text, **fields):
    body = {"id": str(uuid4()), "text": text, "sentAt": timezone.now().isoformat(), **fields}
    return client.post("/messages", body)


def get_reply(client, text, **fields):
    response = post_message(client, text, **fields)
    assert response.status_code == 200, response.content
    return response.json()["replies"][0]


def post_reroute(client, message, **fields):
    return client.post(f"/messages/{message['id']}/reroute", {"id": str(uuid4()), **fields})


def post_save(client, records, **edits):
    """Save records, each with the same edits to its payload."""
    rows = [{"id": record["id"], "payload": {**record["payload"], **edits}} for record in records]
    return client.post("/pending-records/save", {"records": rows})


def post_cancel(client, records):
    return client.post("/pending-records/cancel", {"ids": [record["id"] for record in records]})


def post_undo(client, records):
    return client.post("/pending-records/undo", {"ids": [record["id"] for record in records]})


def list_updated_states(response):
    messages = response.json()["updatedMessages"]
    return [record["state"] for message in messages for record in message["pendingRecords"]]
