"""Both platforms are served by a simulated store, whose purchases are files."""

from pathlib import Path

SUBSCRIPTION_STORES = {
    "ios": "dev.stores.fake_store.FakeStore",
    "android": "dev.stores.fake_store.FakeStore",
}
FAKE_STORE_DIRECTORY = Path(__file__).resolve().parents[2] / "var" / "fake-store"
