import json
from urllib.parse import urlencode
from uuid import uuid4

import pytest

from tests.operations import OPERATIONS

JSON_OPERATIONS = [item for item in OPERATIONS if item.json_body_schema]
QUERY_OPERATIONS = [item for item in OPERATIONS if item.list_parameters("query")]

UNREADABLE_BODIES = {
    "truncated": ('{"id": ', 400),
    "array": ("[]", 400),
    "NUL character": ('{"note": "a\\u0000b"}', 400),
    "lone surrogate": ('{"note": "\\ud800"}', 400),
    "600 levels": ('{"note":' + "[" * 600 + "]" * 600 + "}", 400),
    "oversized": (json.dumps({"note": "a" * 300_000}), 413),
}
BAD_TEXTS = ["", " ", "2027-02-30", "0000-00", "9999-12", "0001-01-01T00:00+14:00", "ạ" * 5_000]
BAD_VALUES = [*BAD_TEXTS, None, True, 0, -1, 0.5, 10**12 + 1, 10**40, [], [None], [{}], {"id": []}]


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=str)
def test_unreadable_body_is_refused(api_client, user, operation):
    url = operation.build_url(owner=user)

    for name, (body, expected_status) in UNREADABLE_BODIES.items():
        response = operation.send_request(api_client, url, body)

        assert response.status_code == expected_status, name
        assert response.json()["message"], name


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=str)
def test_bad_field_values_never_return_5xx(api_client, user, operation):
    url = operation.build_url(owner=user)

    for value in BAD_VALUES:
        body = dict.fromkeys(operation.json_body_schema.get("properties", []), value)
        # A valid id lets the request pass the idempotency check and reach the other fields.
        response = operation.send_request(api_client, url, json.dumps({**body, "id": str(uuid4())}))

        assert response.status_code < 500, value


@pytest.mark.parametrize("operation", QUERY_OPERATIONS, ids=str)
def test_bad_query_values_never_return_5xx(api_client, user, operation):
    url = operation.build_url(owner=user)

    for parameter in operation.list_parameters("query"):
        for value in [*BAD_TEXTS, "a\x00b", -1, 10**40]:
            query = urlencode({parameter["name"]: value})

            assert operation.send_request(api_client, f"{url}?{query}").status_code < 500, query
