"""Settings for development and tests: the production settings with local stand-ins."""

import os
from pathlib import Path

import environ

ENV_FILE = Path(__file__).resolve().parents[3] / ".env"
ENVIRONMENT_DEFAULTS = {
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/xomnho",
    "SECRET_KEY": "django-insecure-development-key-that-signs-only-local-tokens",
    # A phone reaches the API through the developer's LAN address, which varies.
    "ALLOWED_HOSTS": "*",
    "REDIS_URL": "",
    "EMAIL_HOST": "127.0.0.1",
    "DEFAULT_FROM_EMAIL": "Xóm Nhỏ <hello@example.test>",
    "OPERATOR_NAME": "Xóm Nhỏ",
    "OPERATOR_EMAIL": "hello@example.test",
}

if ENV_FILE.exists():
    environ.Env.read_env(ENV_FILE)
for variable_name, default_value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(variable_name, default_value)

# config.settings reads the environment at import, so the defaults above must be set first.
from config.settings import *  # noqa: E402, F403
from config.settings import (  # noqa: E402
    INSTALLED_APPS,
    LOGGING,
    MIDDLEWARE,
    PROJECT_APPS,
    SPECTACULAR_SETTINGS,
)
from dev.components.jobs import *  # noqa: E402, F403
from dev.components.photos import *  # noqa: E402, F403
from dev.components.sources import *  # noqa: E402, F403
from dev.components.subscriptions import *  # noqa: E402, F403

PROJECT_APPS = [*PROJECT_APPS, "dev"]
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
SPECTACULAR_SETTINGS = {
    **SPECTACULAR_SETTINGS,
    "PREPROCESSING_HOOKS": ["dev.openapi.exclude_dev_routes"],
}

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0

# Production omits exception messages and query strings, which a developer needs.
LOGGING["formatters"]["default"]["class"] = "logging.Formatter"

# The preview is served by Metro, on another port of the same machine.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

EMAIL_BACKEND = "dev.mail.ConsoleTextBackend"
SIGN_IN_CODE_GENERATOR = "dev.logins.generate_code"
# End-to-end tests sign in hundreds of users from one client address.
SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR = 100_000
SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 1_000
