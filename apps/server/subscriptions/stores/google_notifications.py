"""Google Play's real-time developer notifications, as Pub/Sub pushes them."""

import base64
import json

import jwt
from django.conf import settings
from django.core.cache import cache

from core.errors import MalformedRequestError, NotAuthenticatedError
from subscriptions.stores.base import Notification, get_required_setting
from subscriptions.stores.google_play import build_key
from subscriptions.stores.http import read_json_object, send_request

SIGNING_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
SIGNING_KEYS_CACHE_SECONDS = 600
ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
CLOCK_SKEW_SECONDS = 30


def authenticate_push(authorization_header: str) -> None:
    audience = get_required_setting("GOOGLE_PLAY_PUSH_AUDIENCE")
    expected_email = get_required_setting("GOOGLE_PLAY_PUSH_EMAIL")
    token = authorization_header.removeprefix("Bearer ")
    try:
        key_id = jwt.get_unverified_header(token)["kid"]
        claims = jwt.decode(
            token,
            _fetch_signing_keys()[key_id],
            ["RS256"],
            audience=audience,
            issuer=ISSUERS,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp"]},
        )
    except (jwt.PyJWTError, KeyError) as error:
        raise NotAuthenticatedError from error
    # Any Google account can obtain a token for any audience.
    if claims.get("email") != expected_email or claims.get("email_verified") is not True:
        raise NotAuthenticatedError


def parse_notification(*, message_id: str, encoded_data: str) -> Notification | None:
    """Return None for a message that names no subscription of this app."""
    try:
        payload = json.loads(base64.b64decode(encoded_data))
        package_name = payload["packageName"]
    except (KeyError, TypeError, ValueError) as error:
        raise MalformedRequestError from error
    details = payload.get("subscriptionNotification") or payload.get("voidedPurchaseNotification")
    if package_name != settings.GOOGLE_PLAY_PACKAGE_NAME or not details:
        return None
    return Notification(
        key=build_key(details["purchaseToken"]),
        notification_id=message_id,
        notification_type=str(details.get("notificationType", "voided")),
    )


def _fetch_signing_keys() -> jwt.PyJWKSet:
    key_set = cache.get(SIGNING_KEYS_URL)
    if key_set is None:
        key_set = read_json_object(send_request("GET", SIGNING_KEYS_URL))
        cache.set(SIGNING_KEYS_URL, key_set, SIGNING_KEYS_CACHE_SECONDS)
    return jwt.PyJWKSet.from_dict(key_set)
