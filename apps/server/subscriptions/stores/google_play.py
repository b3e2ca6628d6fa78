"""The Google Play Developer API (androidpublisher v3)."""

import json
from datetime import datetime
from functools import cache, partial
from typing import Any
from urllib.parse import quote

import requests
from django.conf import settings
from django.utils import timezone
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from subscriptions.errors import InvalidReceiptError, StoreUnavailableError
from subscriptions.models import (
    StoreEnvironment,
    StorePlatform,
    SubscriptionPlan,
    SubscriptionStatus,
)
from subscriptions.stores.base import (
    PurchaseKey,
    Snapshot,
    get_required_setting,
    parse_billing_account_id,
    read_credential_file,
)
from subscriptions.stores.http import (
    REQUEST_TIMEOUT_SECONDS,
    check_success,
    read_json_object,
    send_request,
)

Resource = dict[str, Any]

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
MAX_TOKEN_LENGTH = 2000
STATUSES = {
    "PENDING": SubscriptionStatus.PENDING,
    "PENDING_PURCHASE_CANCELED": SubscriptionStatus.EXPIRED,
    "ACTIVE": SubscriptionStatus.ACTIVE,
    # Renewal is off, and the paid period continues until expiryTime.
    "CANCELED": SubscriptionStatus.ACTIVE,
    "IN_GRACE_PERIOD": SubscriptionStatus.GRACE_PERIOD,
    "ON_HOLD": SubscriptionStatus.BILLING_RETRY,
    "PAUSED": SubscriptionStatus.PAUSED,
    "EXPIRED": SubscriptionStatus.EXPIRED,
}
UNPAID_STATES = ("PENDING", "PENDING_PURCHASE_CANCELED")


class GooglePlay:
    def verify_receipt(self, receipt: str) -> Snapshot:
        # "." and ".." would be path segments of the request's URL.
        if len(receipt) > MAX_TOKEN_LENGTH or not receipt.strip("."):
            raise InvalidReceiptError("receipt is not a purchase token")
        return self.fetch_snapshot(build_key(receipt))

    def fetch_snapshot(self, key: PurchaseKey) -> Snapshot:
        # The response has no timestamp, and is at least as new as the start of its request.
        observed_at = timezone.now()
        response = _call_api("GET", f"subscriptionsv2/tokens/{quote(key.store_id, safe='')}")
        if response.status_code == 410:
            return Snapshot(key=key, observed_at=observed_at, status=SubscriptionStatus.EXPIRED)
        # applicationNotFound means a wrong GOOGLE_PLAY_PACKAGE_NAME, not a wrong token.
        if response.status_code in (400, 404) and "applicationNotFound" not in response.text:
            raise InvalidReceiptError(f"token was refused with status_code={response.status_code}")
        return _build_snapshot(key, read_json_object(response), observed_at)

    def acknowledge_purchase(self, key: PurchaseKey) -> None:
        product_id, token = settings.GOOGLE_PLAY_PRODUCT_ID, quote(key.store_id, safe="")
        check_success(_call_api("POST", f"subscriptions/{product_id}/tokens/{token}:acknowledge"))


def build_key(purchase_token: str) -> PurchaseKey:
    # Google Play has one environment, which also serves licence testers.
    return PurchaseKey(
        platform=StorePlatform.ANDROID,
        environment=StoreEnvironment.PRODUCTION,
        store_id=purchase_token,
    )


def _build_snapshot(key: PurchaseKey, purchase: Resource, observed_at: datetime) -> Snapshot:
    state = purchase.get("subscriptionState", "").removeprefix("SUBSCRIPTION_STATE_")
    if state not in STATUSES:
        raise StoreUnavailableError(f"subscriptionState={state} is unknown")
    current_item, *other_items = _list_premium_items(purchase)
    # The future item of a deferred plan change has no expiryTime.
    future_items = [item for item in other_items if "expiryTime" not in item]
    expiry_time = current_item.get("expiryTime")
    expires_at = datetime.fromisoformat(expiry_time) if expiry_time else None
    has_ended = state == "CANCELED" and (expires_at is None or expires_at <= observed_at)
    # A resubscription in the Play Store carries only the identifiers of the expired purchase.
    context = purchase.get("outOfAppPurchaseContext", {})
    identifiers = purchase.get("externalAccountIdentifiers") or context.get(
        "expiredExternalAccountIdentifiers", {}
    )
    linked_token = purchase.get("linkedPurchaseToken", "")
    return Snapshot(
        key=key,
        observed_at=observed_at,
        status=SubscriptionStatus.EXPIRED if has_ended else STATUSES[state],
        plan=_get_base_plan_id(current_item),
        next_plan=_get_base_plan_id(future_items[0]) if future_items else "",
        expires_at=expires_at,
        will_renew=any(
            item.get("autoRenewingPlan", {}).get("autoRenewEnabled")
            for item in (current_item, *future_items)
        ),
        billing_account_id=parse_billing_account_id(identifiers.get("obfuscatedExternalAccountId")),
        previous_store_id=linked_token or context.get("expiredPurchaseToken", ""),
        replaces_previous=bool(linked_token) and state not in UNPAID_STATES,
        needs_acknowledgement=(
            purchase.get("acknowledgementState") == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
    )


def _list_premium_items(purchase: Resource) -> list[Resource]:
    """Return at least one line item, the latest expiryTime first."""
    items = [
        item
        for item in purchase.get("lineItems", [])
        if item.get("productId") == settings.GOOGLE_PLAY_PRODUCT_ID
        and _get_base_plan_id(item) in SubscriptionPlan.values
    ]
    if not items:
        raise InvalidReceiptError("lineItems has no base plan of GOOGLE_PLAY_PRODUCT_ID")
    return sorted(items, key=lambda item: item.get("expiryTime", ""), reverse=True)


def _get_base_plan_id(item: Resource) -> str:
    return str(item.get("offerDetails", {}).get("basePlanId", ""))


def _call_api(method: str, path: str) -> requests.Response:
    url = f"{API_URL}/{settings.GOOGLE_PLAY_PACKAGE_NAME}/purchases/{path}"
    return send_request(method, url, access_token=_get_access_token())


def _get_access_token() -> str:
    key_bytes = read_credential_file(get_required_setting("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"))
    try:
        credentials = _load_credentials(key_bytes)
        if not credentials.valid:
            credentials.refresh(partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS))  # type: ignore[no-untyped-call]
    except (GoogleAuthError, ValueError) as error:
        raise StoreUnavailableError(f"service account raised {type(error).__name__}") from error
    return str(credentials.token)


@cache
def _load_credentials(key_bytes: bytes) -> Credentials:
    """The cached credentials keep their access token until it expires."""
    credentials: Credentials = Credentials.from_service_account_info(  # type: ignore[no-untyped-call]
        json.loads(key_bytes), scopes=[API_SCOPE]
    )
    return credentials
