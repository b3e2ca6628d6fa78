"""HTTP fixtures for Google's OAuth, signing key and androidpublisher v3 endpoints."""

import base64
import json
import re
import time
from functools import cache
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm
from rest_framework.test import APIClient

from subscriptions.tests.apple import encode_private_key

PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3/applications/app.xomnho/purchases"
)
ACKNOWLEDGE_URL = re.compile(rf"{PURCHASES_URL}/subscriptions/premium/tokens/(.+):acknowledge")
OAUTH_URL = "https://oauth2.googleapis.com/token"
PUSH_AUDIENCE = "https://api.example.test/subscription/notifications/google-play"
PUSH_EMAIL = "push@example.iam.gserviceaccount.com"
TOKEN = "first.purchase-token"


@cache
def get_rsa_key(name):
    return rsa.generate_private_key(65537, 2048)


def build_line_item(plan="monthly", expiry="2027-02-01", will_renew=True, product_id="premium"):
    return {
        "productId": product_id,
        "offerDetails": {"basePlanId": plan},
        "autoRenewingPlan": {"autoRenewEnabled": True} if will_renew else {},
        **({"expiryTime": f"{expiry}T00:00:00.000Z"} if expiry else {}),
    }


def create_push_token(key_name="google", **claims):
    claims = {
        "iss": "https://accounts.google.com",
        "aud": PUSH_AUDIENCE,
        "email": PUSH_EMAIL,
        "email_verified": True,
        "exp": int(time.time()) + 3600,
        **claims,
    }
    return jwt.encode(claims, jwt.Key.load(get_rsa_key(key_name), "RS256"), "RS256", {"kid": "k1"})


class GooglePlayFixture:
    def __init__(self, directory, billing_account_id, http_mock):
        self.billing_account_id = str(billing_account_id)
        self.http_mock = http_mock
        service_account = {
            "client_email": f"{uuid4()}@example.iam.gserviceaccount.com",
            "private_key": encode_private_key(get_rsa_key("google")).decode(),
            "token_uri": OAUTH_URL,
        }
        (directory / "account.json").write_text(json.dumps(service_account))
        self.settings = {
            "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": str(directory / "account.json"),
            "GOOGLE_PLAY_PUSH_AUDIENCE": PUSH_AUDIENCE,
            "GOOGLE_PLAY_PUSH_EMAIL": PUSH_EMAIL,
        }
        public_key = RSAAlgorithm.to_jwk(get_rsa_key("google").public_key(), as_dict=True)
        key_set = {"keys": [{**public_key, "kid": "k1", "alg": "RS256"}]}
        http_mock.get("https://www.googleapis.com/oauth2/v3/certs", json=key_set)
        http_mock.post(OAUTH_URL, json={"access_token": "access-token", "expires_in": 3600})
        self.set_acknowledgement_status(204)

    def set_acknowledgement_status(self, status_code):
        self.http_mock.upsert("POST", ACKNOWLEDGE_URL, status=status_code)

    def list_acknowledged_tokens(self):
        urls = [
            call.request.url for call in self.http_mock.calls if call.response.status_code == 204
        ]
        return [ACKNOWLEDGE_URL.fullmatch(url)[1] for url in urls]

    def set_response(self, token=TOKEN, **response):
        self.http_mock.upsert("GET", f"{PURCHASES_URL}/subscriptionsv2/tokens/{token}", **response)

    def set_error(self, status_code, reason="backendError"):
        error = {"code": status_code, "errors": [{"reason": reason}]}
        self.set_response(status=status_code, json={"error": error})

    def set_state(self, state="ACTIVE", *, token=TOKEN, fields=None, **line_item):
        purchase = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "regionCode": "VN",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": self.billing_account_id},
            "lineItems": [build_line_item(**line_item)],
            **(fields or {}),
        }
        body = {name: value for name, value in purchase.items() if value is not None}
        self.set_response(token, json=body)

    def post_message(self, content, *, message_id=None, push_token=None):
        payload = {"version": "1.0", "packageName": "app.xomnho", **content}
        message_id = message_id or str(uuid4())
        message = {
            "data": base64.b64encode(json.dumps(payload).encode()).decode(),
            "messageId": message_id,
            "message_id": message_id,
        }
        return APIClient().post(
            "/subscription/notifications/google-play",
            {"message": message, "subscription": "projects/example/subscriptions/play"},
            headers={"Authorization": f"Bearer {push_token or create_push_token()}"},
        )

    def send_notification(self, notification_type, token=TOKEN, **options):
        details = {"notificationType": notification_type, "purchaseToken": token}
        return self.post_message({"subscriptionNotification": details}, **options)

    def submit_receipt(self, client, receipt=TOKEN):
        return client.post("/subscription/verify", {"platform": "android", "receipt": receipt})

    def subscribe(self, client):
        self.set_state()
        assert self.submit_receipt(client).json()["user"]["tier"] == "premium"
