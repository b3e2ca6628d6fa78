"""The App Store and Google Play. docs/subscriptions.md describes the environment variables."""

import environ

_env = environ.Env()

# Deliberately not read from the environment: no deployment can select a stand-in or another host.
SUBSCRIPTION_STORES = {
    "ios": "subscriptions.stores.app_store.AppStore",
    "android": "subscriptions.stores.google_play.GooglePlay",
}
APP_STORE_API_URLS = {
    "production": "https://api.storekit.apple.com",
    "sandbox": "https://api.storekit-sandbox.apple.com",
}

# The app requests its offers by these identifiers. Google's base plan ids are the plan names.
APP_STORE_PLANS = {
    "app.xomnho.premium.monthly": "monthly",
    "app.xomnho.premium.yearly": "yearly",
}
GOOGLE_PLAY_PRODUCT_ID = "premium"

APP_STORE_BUNDLE_ID = _env.str("APP_STORE_BUNDLE_ID", default="app.xomnho")
APP_STORE_ISSUER_ID = _env.str("APP_STORE_ISSUER_ID", default="")
APP_STORE_KEY_ID = _env.str("APP_STORE_KEY_ID", default="")
APP_STORE_PRIVATE_KEY_FILE = _env.str("APP_STORE_PRIVATE_KEY_FILE", default="")
APP_STORE_ROOT_CERTIFICATE_FILES = _env.list("APP_STORE_ROOT_CERTIFICATE_FILES", default=[])

GOOGLE_PLAY_PACKAGE_NAME = _env.str("GOOGLE_PLAY_PACKAGE_NAME", default="app.xomnho")
GOOGLE_PLAY_SERVICE_ACCOUNT_FILE = _env.str("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", default="")
GOOGLE_PLAY_PUSH_AUDIENCE = _env.str("GOOGLE_PLAY_PUSH_AUDIENCE", default="")
GOOGLE_PLAY_PUSH_EMAIL = _env.str("GOOGLE_PLAY_PUSH_EMAIL", default="")
