import jwt
import pytest
import requests

from subscriptions.models import StoreNotification, Subscription
from subscriptions.tests.api import get_access
from subscriptions.tests.apple import SigningChain, to_milliseconds


def sign_with_chain(apple, **options):
    return SigningChain(**options).sign_payload(apple.build_transaction())


def sign_under_trusted_root(apple, **options):
    return sign_with_chain(apple, root_key=apple.chain.root_key, **options)


def replace_payload(apple):
    header, _, signature = apple.sign_transaction().split(".")
    payload = apple.sign_transaction(expiresDate=to_milliseconds("2099-01-01")).split(".")[1]
    return f"{header}.{payload}.{signature}"


def remove_signature(apple):
    token = jwt.decode_complete(apple.sign_transaction(), options={"verify_signature": False})
    return jwt.encode(token["payload"], None, "none", {"x5c": token["header"]["x5c"]})


def shorten_chain(apple):
    chain = SigningChain(root_key=apple.chain.root_key)
    chain.certificates.pop()
    return chain.sign_payload(apple.build_transaction())


INVALID_TRANSACTIONS = {
    "untrusted root": sign_with_chain,
    "leaf without Apple's extension": lambda apple: sign_under_trusted_root(apple, leaf_oid=None),
    "intermediate without it": lambda apple: sign_under_trusted_root(apple, intermediate_oid=None),
    "expired leaf": lambda apple: sign_under_trusted_root(apple, last_year=2025),
    "two certificates": shorten_chain,
    "tampered": replace_payload,
    "unsigned": remove_signature,
    "wrong bundle": lambda apple: apple.sign_transaction(bundleId="com.example.other"),
    "Xcode": lambda apple: apple.sign_transaction(environment="Xcode"),
    "signedDate as text": lambda apple: apple.sign_transaction(signedDate="today"),
    "signedDate out of range": lambda apple: apple.sign_transaction(signedDate=10**30),
    "dev receipt": lambda apple: "fake-0b9f6a52-5f0c-4d0e-9a56-0c6f3a1f2b7d",
}


@pytest.mark.parametrize("name", INVALID_TRANSACTIONS)
def test_invalid_receipt_grants_nothing(apple, api_client, name):
    apple.set_status()

    response = apple.submit_receipt(api_client, INVALID_TRANSACTIONS[name](apple))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_receipt")
    assert get_access(api_client) == ("free", None, None)


def test_another_chain_under_the_trusted_root_is_accepted(apple, api_client):
    apple.set_status()

    assert apple.submit_receipt(api_client, sign_under_trusted_root(apple)).status_code == 200


def test_another_product_grants_nothing(apple, api_client):
    apple.set_status(productId="app.xomnho.other")

    response = apple.submit_receipt(
        api_client, apple.sign_transaction(productId="app.xomnho.other")
    )

    assert response.status_code == 400


@pytest.mark.parametrize("name", ["untrusted root", "tampered", "wrong bundle"])
def test_notification_with_an_invalid_transaction_is_refused(apple, name):
    data = {"signedTransactionInfo": INVALID_TRANSACTIONS[name](apple)}
    payload = {"notificationType": "SUBSCRIBED", "notificationUUID": "1", "data": data}

    response = apple.post_notification({"signedPayload": apple.chain.sign_payload(payload)})

    assert (response.status_code, StoreNotification.objects.count()) == (400, 0)


def test_forged_notification_around_a_real_transaction_is_refused(apple):
    data = {"signedTransactionInfo": apple.sign_transaction()}
    payload = {"notificationType": "SUBSCRIBED", "notificationUUID": "1", "data": data}

    response = apple.post_notification({"signedPayload": SigningChain().sign_payload(payload)})

    assert (response.status_code, StoreNotification.objects.count()) == (400, 0)


def test_sandbox_purchase_is_read_from_the_sandbox_host(apple, api_client):
    apple.set_status(environment="Sandbox")

    apple.submit_receipt(api_client, apple.sign_transaction(environment="Sandbox"))

    assert get_access(api_client) == ("premium", "active", "2027-02-01")
    assert Subscription.objects.get().environment == "sandbox"


def test_status_request_is_signed_with_the_operators_key(apple, api_client, http_mock):
    apple.subscribe(api_client)

    token = http_mock.calls[0].request.headers["Authorization"].removeprefix("Bearer ")
    public_key = jwt.Key.load(apple.api_key.public_key(), "ES256")
    decoded = jwt.decode_complete(token, public_key, ["ES256"], audience="appstoreconnect-v1")
    claims = decoded["payload"]
    assert decoded["header"]["kid"] == "key-id"
    assert (claims["iss"], claims["bid"]) == ("issuer-id", "app.xomnho")
    assert claims["exp"] - claims["iat"] == 300


@pytest.mark.parametrize(
    "response",
    [
        {"status": 401},
        {"status": 404, "json": {"errorCode": 4040010}},
        {"status": 429, "json": {"errorCode": 4290000}},
        {"status": 500, "json": {"errorCode": 5000001}},
        {"body": "<html>"},
        {"json": {"data": []}},
        {"body": requests.Timeout()},
    ],
)
def test_store_failure_returns_503_and_keeps_premium(apple, api_client, response):
    apple.subscribe(api_client)
    apple.set_response(**response)

    assert apple.submit_receipt(api_client).json()["code"] == "store_unavailable"
    assert get_access(api_client) == ("premium", "active", "2027-02-01")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("APP_STORE_ROOT_CERTIFICATE_FILES", []),
        ("APP_STORE_ROOT_CERTIFICATE_FILES", [__file__]),
        ("APP_STORE_PRIVATE_KEY_FILE", "missing.p8"),
        ("APP_STORE_PRIVATE_KEY_FILE", __file__),
        ("APP_STORE_KEY_ID", ""),
    ],
    ids=["no root", "invalid root", "missing key", "invalid key", "no key id"],
)
def test_misconfigured_store_returns_503(apple, api_client, settings, caplog, name, value):
    apple.set_status()
    setattr(settings, name, value)

    assert apple.submit_receipt(api_client).status_code == 503
    assert name in caplog.text or value in caplog.text
