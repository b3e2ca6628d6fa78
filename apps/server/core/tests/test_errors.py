import unicodedata

import pytest

from accounts.tests.clients import SignedInClient
from accounts.tests.factories import UserFactory

pytestmark = pytest.mark.urls("core.tests.urls")


@pytest.fixture
def english_client(db):
    return SignedInClient(UserFactory(locale="en"), raise_request_exception=False)


def post_text(client, text, content_type="application/json"):
    return client.post("/echo", text, content_type=content_type)


@pytest.mark.parametrize(
    ("accept_language", "expected_message"),
    [
        ("", "Bạn đăng nhập lại để tiếp tục nhé."),
        ("fr, EN-us;q=0.8, vi;q=0.5", "Please sign in again to continue."),
        ("not a header;;", "Bạn đăng nhập lại để tiếp tục nhé."),
    ],
)
def test_anonymous_error_follows_accept_language(client, accept_language, expected_message):
    response = client.post("/echo", headers={"Accept-Language": accept_language})

    assert response.status_code == 401
    assert response.json() == {"code": "not_authenticated", "message": expected_message}


def test_unknown_path_returns_404_in_user_locale(english_client):
    response = english_client.post("/missing", headers={"Accept-Language": "vi"})

    assert response.status_code == 404
    assert response.json() == {
        "code": "not_found",
        "message": "This item wasn't found. It may have been deleted.",
    }


def test_unknown_path_with_invalid_token_returns_404(client):
    response = client.get("/missing", headers={"Authorization": "Bearer invalid"})

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_returns_405(english_client):
    response = english_client.delete("/echo")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


def test_oversized_body_returns_413_that_names_the_limit(english_client):
    response = english_client.post("/echo", {"payload": "a" * 256 * 1024})

    assert response.status_code == 413
    assert response.json()["message"] == "That's too much to send at once. The limit is 256 KB."


def test_chunked_body_returns_411(api_client):
    response = api_client.generic("POST", "/echo", headers={"Transfer-Encoding": "chunked"})

    assert (response.status_code, response.json()["code"]) == (411, "content_length_required")


def test_unsupported_content_type_returns_415(english_client):
    response = post_text(english_client, "amount=1", "text/plain")

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_media_type")


def test_unhandled_exception_returns_500_in_user_locale_without_detail(english_client):
    response = english_client.get("/failure")

    assert response.status_code == 500
    assert response.json() == {
        "code": "server_error",
        "message": "Something went wrong on our side. Please try again in a moment.",
    }


def test_disallowed_host_returns_400(client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    response = client.get("/echo")

    assert (response.status_code, response.json()["code"]) == (400, "malformed_request")


@pytest.mark.parametrize("depth", [600, 100_000])
def test_deeply_nested_json_returns_400(api_client, depth):
    response = post_text(api_client, '{"payload":' + "[" * depth + "]" * depth + "}")

    assert (response.status_code, response.json()["code"]) == (400, "malformed_request")


@pytest.mark.parametrize("text", ["{", "[]", "null", b"\xff", '{"a\\u0000": 1}'])
def test_body_that_is_not_a_storable_json_object_returns_400(api_client, text):
    response = post_text(api_client, text)

    assert (response.status_code, response.json()["code"]) == (400, "malformed_request")


@pytest.mark.parametrize("value", ['"a\\u0000"', '"\\ud800"', "NaN", "1e999"])
def test_unstorable_value_inside_json_field_names_its_path(api_client, value):
    response = post_text(api_client, '{"payload": {"itemNotes": [' + value + "]}}")

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["payload.itemNotes.0"]


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({"amount": 0}, {"amount": ["Giá trị nhỏ nhất là 1."]}),
        ({"amount": 10**12 + 1}, {"amount": ["Giá trị lớn nhất là 1.000.000.000.000."]}),
        ({"amount": 1.5}, {"amount": ["Bạn nhập một số nguyên nhé."]}),
        ({"occurredOn": "2027-02-30"}, {"occurredOn": ["Ngày này không hợp lệ."]}),
        ({"members": [{"displayName": "An"}] * 3}, {"members": ["Tối đa 2 mục."]}),
        (
            {"members": [{"displayName": "An"}, {"displayName": "Phương"}]},
            {"members.1.displayName": ["Tối đa 4 ký tự."]},
        ),
    ],
)
def test_invalid_field_gets_a_localized_message(api_client, body, expected_fields):
    response = api_client.post("/echo", body)

    assert response.status_code == 400
    assert response.json()["fields"] == expected_fields


def test_single_field_error_is_also_the_message(english_client):
    response = english_client.post("/echo", {"amount": 10**12 + 1})

    assert response.json()["message"] == "The maximum is 1,000,000,000,000."


def test_text_is_normalized_to_nfc_before_its_length_is_checked(api_client):
    body = {"members": [{"displayName": unicodedata.normalize("NFD", "Điệp")}]}

    response = api_client.post("/echo", body)

    assert response.json() == {"members": [{"displayName": "Điệp"}]}
