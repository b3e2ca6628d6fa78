"""Production settings. docs/server.md describes the environment variables."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

from config.components.jobs import *  # noqa: F403
from config.components.photos import *  # noqa: F403
from config.components.sources import *  # noqa: F403
from config.components.subscriptions import *  # noqa: F403

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

PROJECT_APPS = [
    "core",
    "accounts",
    "legal",
    "live",
    "messaging",
    "subscriptions",
    "sources",
    "money",
    "reminders",
    "anniversaries",
    "journal",
    "nutrition",
    "vocabulary",
    "cards",
    "flower_shop",
    "info",
    "leisure",
    "photos",
    "usage",
    "erasure",
    "chat",
]
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    *PROJECT_APPS,
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "core.middleware.require_content_length",
    "live.middleware.publish_writes",
    "config.middleware.DatabaseOutageMiddleware",
]
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TIME_ZONE = "UTC"
# User-facing text is selected per request by core.locales, not by gettext.
USE_I18N = False

# Security

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health(/ready)?$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

# Database

DATABASES = {"default": env.db_url("DATABASE_URL")}
# Without the health check, the pool returns connections that PostgreSQL has closed.
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
    # The pool doubles its delay until this timeout, so the default of 300 s prolongs an outage.
    "reconnect_timeout": 5,
}
DATABASES["default"]["OPTIONS"].setdefault("connect_timeout", 5)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Mail

EMAIL_HOST = env.str("EMAIL_HOST")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_SSL = env.bool("EMAIL_USE_SSL", default=False)
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=not EMAIL_USE_SSL)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# Accounts

AUTH_USER_MODEL = "accounts.User"
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}
# Deliberately not read from the environment: no deployment can select a predictable generator.
SIGN_IN_CODE_GENERATOR = "accounts.codes.generate_random_code"
SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 6
SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR = env.int("SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR", default=120)

# Legal pages

OPERATOR_NAME = env.str("OPERATOR_NAME")
OPERATOR_EMAIL = env.str("OPERATOR_EMAIL")

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.JsonObjectParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_PAGINATION_CLASS": "core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "core.openapi.ApiSchema",
    "EXCEPTION_HANDLER": "core.exception_handler.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}
SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Xóm Nhỏ API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "CAMELIZE_NAMES": True,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
        "core.openapi.extract_enum_components",
        "core.openapi.add_error_responses",
        "core.openapi.constrain_discriminators",
    ],
}

# Django's default configuration discards errors unless DEBUG is on.
LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "config.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
    "loggers": {
        # Replaces uvicorn's own handlers, which would bypass the formatter.
        "uvicorn": {"propagate": True},
        "uvicorn.access": {"propagate": True},
        # urllib3 logs URLs, which hold film and book searches.
        "urllib3": {"level": "ERROR"},
        # Restoring a backup depends on the record of deletions, whatever LOG_LEVEL is.
        "erasure": {"level": "WARNING"},
    },
}
