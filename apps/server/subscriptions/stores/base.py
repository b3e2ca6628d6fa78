"""The interface of a store, and the store-independent values that it returns."""

from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Any, Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from subscriptions.errors import StoreUnavailableError


@dataclass(frozen=True, kw_only=True)
class PurchaseKey:
    platform: str
    environment: str
    store_id: str


@dataclass(frozen=True, kw_only=True)
class Snapshot:
    """The complete state of one purchase at observed_at."""

    key: PurchaseKey
    observed_at: datetime
    status: str
    plan: str = ""
    next_plan: str = ""
    expires_at: datetime | None = None
    will_renew: bool = False
    billing_account_id: UUID | None = None
    # An earlier purchase of the same subscriber.
    previous_store_id: str = ""
    replaces_previous: bool = False
    needs_acknowledgement: bool = False


@dataclass(frozen=True, kw_only=True)
class Notification:
    key: PurchaseKey
    notification_id: str
    notification_type: str


class Store(Protocol):
    """Every method raises InvalidReceiptError (definitive) or StoreUnavailableError (retry)."""

    def verify_receipt(self, receipt: str) -> Snapshot: ...

    def fetch_snapshot(self, key: PurchaseKey) -> Snapshot: ...

    def acknowledge_purchase(self, key: PurchaseKey) -> None: ...


def get_store(platform: str) -> Store:
    store: Store = import_string(settings.SUBSCRIPTION_STORES[platform])()
    return store


def parse_billing_account_id(value: object) -> UUID | None:
    try:
        return UUID(str(value))
    except ValueError:
        return None


def get_required_setting(name: str) -> Any:
    value = getattr(settings, name)
    if not value:
        raise StoreUnavailableError(f"{name} is not set")
    return value


def read_credential_file(path: str) -> bytes:
    try:
        return Path(path).read_bytes()
    except OSError as error:
        raise StoreUnavailableError(f"cannot read path={path}: {error.strerror}") from error
