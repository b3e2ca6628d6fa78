"""The App Store Server API and App Store Server Notifications V2."""

from datetime import timedelta
from typing import Any
from urllib.parse import quote

import jwt
from django.conf import settings
from django.utils import timezone

from subscriptions.errors import InvalidReceiptError, StoreUnavailableError
from subscriptions.models import (
    ENTITLED_STATUSES,
    StoreEnvironment,
    StorePlatform,
    SubscriptionStatus,
)
from subscriptions.stores.apple_signatures import ALGORITHM, decode_signed_payload, parse_timestamp
from subscriptions.stores.base import (
    Notification,
    PurchaseKey,
    Snapshot,
    get_required_setting,
    parse_billing_account_id,
    read_credential_file,
)
from subscriptions.stores.http import read_json_object, send_request

Payload = dict[str, Any]

ACCESS_TOKEN_LIFETIME = timedelta(minutes=5)
# App Review and TestFlight send Sandbox purchases to the production server.
ENVIRONMENTS = {"Production": StoreEnvironment.PRODUCTION, "Sandbox": StoreEnvironment.SANDBOX}
STATUSES = {
    1: SubscriptionStatus.ACTIVE,
    2: SubscriptionStatus.EXPIRED,
    3: SubscriptionStatus.BILLING_RETRY,
    4: SubscriptionStatus.GRACE_PERIOD,
    5: SubscriptionStatus.REVOKED,
}


class AppStore:
    def verify_receipt(self, receipt: str) -> Snapshot:
        submitted = decode_signed_payload(receipt)
        key = _build_key(submitted)
        _get_plan(submitted)
        # A signed transaction stays valid after a refund, so only the current status counts.
        try:
            status, transaction, renewal = _fetch_status(key)
        except InvalidReceiptError as error:
            # Apple signed this purchase, and a definitive answer would make the app discard it.
            raise StoreUnavailableError(error.reason) from error
        if (
            transaction["purchaseDate"] < submitted["purchaseDate"]
            and status not in ENTITLED_STATUSES
        ):
            raise StoreUnavailableError("status is older than the submitted transaction")
        return _build_snapshot(status, transaction, renewal)

    def fetch_snapshot(self, key: PurchaseKey) -> Snapshot:
        return _build_snapshot(*_fetch_status(key))

    def acknowledge_purchase(self, key: PurchaseKey) -> None:
        """The App Store has no acknowledgement: the app finishes the transaction."""


def parse_notification(signed_payload: str) -> Notification | None:
    """Return None for an authentic notification that names no purchase, such as TEST."""
    payload = decode_signed_payload(signed_payload)
    data = payload.get("data", {})
    if "signedTransactionInfo" not in data:
        return None
    key = _build_key(decode_signed_payload(data["signedTransactionInfo"]))
    return Notification(
        key=key,
        notification_id=payload["notificationUUID"],
        notification_type="/".join(
            filter(None, [payload["notificationType"], payload.get("subtype")])
        ),
    )


def _build_key(transaction: Payload) -> PurchaseKey:
    bundle_id, environment = transaction.get("bundleId"), transaction.get("environment")
    if bundle_id != settings.APP_STORE_BUNDLE_ID:
        raise InvalidReceiptError(f"bundleId={bundle_id} differs from APP_STORE_BUNDLE_ID")
    if environment not in ENVIRONMENTS:
        raise InvalidReceiptError(f"environment={environment} is not accepted")
    if "originalTransactionId" not in transaction:
        raise InvalidReceiptError("payload is not a transaction")
    return PurchaseKey(
        platform=StorePlatform.IOS,
        environment=ENVIRONMENTS[environment],
        store_id=transaction["originalTransactionId"],
    )


def _get_plan(transaction: Payload) -> str:
    product_id = transaction.get("productId", "")
    if product_id not in settings.APP_STORE_PLANS:
        raise InvalidReceiptError(f"productId={product_id} is not in APP_STORE_PLANS")
    return settings.APP_STORE_PLANS[product_id]


def _fetch_status(key: PurchaseKey) -> tuple[SubscriptionStatus, Payload, Payload]:
    """Return the status, the latest transaction and the renewal information."""
    base_url = settings.APP_STORE_API_URLS[key.environment]
    url = f"{base_url}/inApps/v1/subscriptions/{quote(key.store_id, safe='')}"
    response = send_request("GET", url, access_token=_create_access_token())
    if response.status_code == 404:
        raise InvalidReceiptError("the App Store does not list the transaction")
    items = {
        item.get("originalTransactionId"): item
        for group in read_json_object(response).get("data", [])
        for item in group.get("lastTransactions", [])
    }
    item = items.get(key.store_id, {})
    if item.get("status") not in STATUSES:
        raise StoreUnavailableError(f"status={item.get('status')} is unknown")
    transaction = decode_signed_payload(item["signedTransactionInfo"])
    if transaction.get("isUpgraded"):
        raise StoreUnavailableError("status does not yet contain the upgrade's transaction")
    return STATUSES[item["status"]], transaction, decode_signed_payload(item["signedRenewalInfo"])


def _build_snapshot(status: SubscriptionStatus, transaction: Payload, renewal: Payload) -> Snapshot:
    expiry_timestamp = transaction["expiresDate"]
    if "revocationDate" in transaction:
        status, expiry_timestamp = SubscriptionStatus.REVOKED, transaction["revocationDate"]
    elif status == SubscriptionStatus.GRACE_PERIOD:
        expiry_timestamp = renewal.get("gracePeriodExpiresDate", expiry_timestamp)
    plan = _get_plan(transaction)
    will_renew = renewal.get("autoRenewStatus") == 1
    renewal_plan = settings.APP_STORE_PLANS.get(renewal.get("autoRenewProductId", ""), plan)
    return Snapshot(
        key=_build_key(transaction),
        observed_at=parse_timestamp(max(transaction["signedDate"], renewal["signedDate"])),
        status=status,
        plan=plan,
        next_plan=renewal_plan if will_renew and renewal_plan != plan else "",
        expires_at=parse_timestamp(expiry_timestamp),
        will_renew=will_renew,
        billing_account_id=parse_billing_account_id(transaction.get("appAccountToken")),
    )


def _create_access_token() -> str:
    key_bytes = read_credential_file(get_required_setting("APP_STORE_PRIVATE_KEY_FILE"))
    try:
        private_key = jwt.Key.load(key_bytes, ALGORITHM)
    except (jwt.PyJWTError, ValueError) as error:
        raise StoreUnavailableError("APP_STORE_PRIVATE_KEY_FILE is not an ES256 key") from error
    now = timezone.now()
    claims = {
        "iss": get_required_setting("APP_STORE_ISSUER_ID"),
        "bid": settings.APP_STORE_BUNDLE_ID,
        "aud": "appstoreconnect-v1",
        "iat": now,
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    headers = {"kid": get_required_setting("APP_STORE_KEY_ID")}
    return jwt.encode(claims, private_key, ALGORITHM, headers)
