import json

import pytest
from rest_framework.status import is_success

from tests.examples import create_example_body
from tests.operations import OPERATIONS, PUBLIC_OPERATIONS

PRIVATE_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]
ROW_OPERATIONS = [item for item in PRIVATE_OPERATIONS if item.row_path]


def test_public_operations_are_exactly_those_without_a_security_requirement():
    unsecured_names = {
        str(item) for item in OPERATIONS if {} in item.definition.get("security", [{}])
    }

    assert unsecured_names == PUBLIC_OPERATIONS


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_anonymous_request_returns_401(anonymous_client, operation):
    response = operation.send_request(anonymous_client, operation.build_url())

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


@pytest.mark.parametrize("operation", ROW_OPERATIONS, ids=str)
def test_only_another_users_id_returns_404(api_client, user, other_user, operation):
    body = json.dumps(create_example_body(operation, user=user))

    def request_row_of(owner):
        return operation.send_request(api_client, operation.build_url(owner=owner), body)

    assert request_row_of(other_user).status_code == 404
    assert is_success(request_row_of(user).status_code)
