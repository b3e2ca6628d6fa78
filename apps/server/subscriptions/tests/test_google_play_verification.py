import pytest
import requests

from subscriptions.models import StoreNotification
from subscriptions.tests.api import get_access
from subscriptions.tests.google import OAUTH_URL, TOKEN, create_push_token


def test_requests_reuse_one_access_token(google, api_client, http_mock):
    google.subscribe(api_client)

    google.submit_receipt(api_client)

    assert http_mock.calls[-1].request.headers["Authorization"] == "Bearer access-token"
    assert [call.request.url for call in http_mock.calls].count(OAUTH_URL) == 1


@pytest.mark.parametrize(("status", "reason"), [(400, "purchaseTokenMismatch"), (404, "notFound")])
def test_unknown_token_grants_nothing(google, api_client, status, reason):
    google.set_error(status, reason)

    assert google.submit_receipt(api_client).json()["code"] == "invalid_receipt"
    assert get_access(api_client) == ("free", None, None)


@pytest.mark.parametrize("line_item", [{"product_id": "other"}, {"plan": "weekly"}])
def test_another_product_grants_nothing(google, api_client, line_item):
    google.set_state(**line_item)

    assert google.submit_receipt(api_client).status_code == 400


@pytest.mark.parametrize("receipt", ["..", "a" * 2001], ids=["dots", "too long"])
def test_malformed_token_is_refused_without_a_request(google, api_client, http_mock, receipt):
    assert google.submit_receipt(api_client, receipt).status_code == 400
    assert len(http_mock.calls) == 0


@pytest.mark.parametrize("status", [401, 403, 404, 409, 429, 500, 503])
def test_store_error_returns_503_and_keeps_premium(google, api_client, status):
    google.subscribe(api_client)
    google.set_error(status, "applicationNotFound" if status == 404 else "backendError")

    assert google.submit_receipt(api_client).status_code == 503
    assert get_access(api_client) == ("premium", "active", "2027-02-01")


def test_timeout_returns_503_and_does_not_log_the_token(google, api_client, caplog):
    google.set_response(body=requests.Timeout(f"timeout at /tokens/{TOKEN}"))

    assert google.submit_receipt(api_client).status_code == 503
    assert "Timeout" in caplog.text
    assert TOKEN not in caplog.text


def test_refused_service_account_returns_503(google, api_client, http_mock):
    http_mock.upsert("POST", OAUTH_URL, status=400, json={"error": "invalid_grant"})

    assert google.submit_receipt(api_client).status_code == 503


def test_unconfigured_store_returns_503(google, api_client, settings):
    settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE = settings.GOOGLE_PLAY_PUSH_EMAIL = ""

    assert google.submit_receipt(api_client).status_code == 503
    assert google.send_notification(4).status_code == 503


@pytest.mark.parametrize(
    "claims",
    [
        {"key_name": "forger"},
        {"aud": "https://other.example.test"},
        {"iss": "https://other.example.test"},
        {"email": "someone@example.test"},
        {"email_verified": False},
        {"exp": 1},
    ],
    ids=str,
)
def test_push_with_an_invalid_token_is_refused(google, claims):
    response = google.send_notification(4, push_token=create_push_token(**claims))

    assert (response.status_code, StoreNotification.objects.count()) == (401, 0)


def test_push_without_a_token_is_refused(google, anonymous_client):
    assert anonymous_client.post("/subscription/notifications/google-play", {}).status_code == 401


def test_push_for_another_package_is_ignored(google):
    details = {"notificationType": 4, "purchaseToken": TOKEN}

    response = google.post_message({"packageName": "other", "subscriptionNotification": details})

    assert (response.status_code, StoreNotification.objects.count()) == (200, 0)
