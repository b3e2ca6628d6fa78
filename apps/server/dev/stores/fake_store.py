"""The Store that dev.settings hands in. A receipt is the store_id of a simulated purchase."""

from dataclasses import replace

from django.conf import settings
from django.core.cache.backends.filebased import FileBasedCache
from django.utils import timezone

from subscriptions.errors import InvalidReceiptError
from subscriptions.stores.base import PurchaseKey, Snapshot

MAX_PURCHASE_COUNT = 5000


class FakeStore:
    def __init__(self) -> None:
        # Files survive a reload of the server, and a Celery worker can read them.
        options = {"TIMEOUT": None, "OPTIONS": {"MAX_ENTRIES": MAX_PURCHASE_COUNT}}
        self._purchases = FileBasedCache(str(settings.FAKE_STORE_DIRECTORY), options)

    def verify_receipt(self, receipt: str) -> Snapshot:
        purchase: Snapshot | None = self._purchases.get(receipt)
        if purchase is None:
            raise InvalidReceiptError("receipt names no simulated purchase")
        return replace(purchase, observed_at=timezone.now())

    def fetch_snapshot(self, key: PurchaseKey) -> Snapshot:
        return self.verify_receipt(key.store_id)

    def acknowledge_purchase(self, key: PurchaseKey) -> None:
        self.save_purchase(replace(self.fetch_snapshot(key), needs_acknowledgement=False))

    def save_purchase(self, purchase: Snapshot) -> None:
        self._purchases.set(purchase.key.store_id, purchase)
