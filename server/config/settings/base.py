from datetime import timedelta
from ipaddress import ip_network
from pathlib import Path
from typing import Any

import django_stubs_ext

from config.settings.environment import SERVER_DIRECTORY, env, read_database_settings

django_stubs_ext.monkeypatch()

# Django

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "drf_spectacular",
    "core",
    "accounts",
    "accounts.passkeys",
    "conversations",
    "schedule",
    "mini_apps",
    "smart_home",
    "assistant",
    "privacy",
]
MIDDLEWARE = ["django.middleware.security.SecurityMiddleware", "core.middleware.disable_caching"]
ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
SECRET_KEY = env.str("SECRET_KEY")
TIME_ZONE = "UTC"
USE_I18N = False

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"level": "ERROR"}},
}

# Storage

DATABASES = {"default": read_database_settings()}
FIELD_ENCRYPTION_KEYS: list[str] = env.list("FIELD_ENCRYPTION_KEYS")
DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", str(SERVER_DIRECTORY / "var")))
MEDIA_ROOT = DATA_DIRECTORY / "files"

# API

DATA_UPLOAD_MAX_MEMORY_SIZE = 4 * 1024 * 1024
# Django writes a larger body to a temporary file, unencrypted.
FILE_UPLOAD_MAX_MEMORY_SIZE = DATA_UPLOAD_MAX_MEMORY_SIZE

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.FirstRendererNegotiation",
    "DEFAULT_PAGINATION_CLASS": "core.pagination.CursorPagination",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.error_responses.handle_api_exception",
    "NON_FIELD_ERRORS_KEY": "nonFieldErrors",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    # Free-form JSON values can hold lone surrogates, which UTF-8 cannot encode unescaped.
    "UNICODE_JSON": False,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Sayso API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
        "core.schema.add_error_responses",
    ],
}

# E-mail

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = "Sayso <no-reply@localhost>"

# Passkeys

PASSKEY_DOMAIN: str = env.str("PASSKEY_DOMAIN", "localhost")
PASSKEY_EXTRA_ORIGINS: list[str] = env.list("PASSKEY_EXTRA_ORIGINS", default=[])
APPLE_APP_IDS: list[str] = env.list("APPLE_APP_IDS", default=[])
ANDROID_PACKAGE_NAME: str = env.str("ANDROID_PACKAGE_NAME", "eu.sayso.app")
ANDROID_CERTIFICATE_FINGERPRINTS = [
    bytes.fromhex(fingerprint.replace(":", ""))
    for fingerprint in env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
]

# Background jobs

CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "delete-expired-sign-in-codes": {
        "task": "accounts.tasks.delete_expired_sign_in_codes",
        "schedule": timedelta(minutes=15),
    },
    "delete-expired-sessions": {
        "task": "accounts.tasks.delete_expired_sessions",
        "schedule": timedelta(hours=1),
    },
    "delete-expired-challenges": {
        "task": "accounts.passkeys.tasks.delete_expired_challenges",
        "schedule": timedelta(minutes=15),
    },
    "delete-expired-exports": {
        "task": "privacy.tasks.delete_expired_exports",
        "schedule": timedelta(minutes=15),
    },
    "delete-expired-builds": {
        "task": "mini_apps.tasks.delete_expired_builds",
        "schedule": timedelta(hours=1),
    },
    "fail-stale-replies": {
        "task": "conversations.tasks.fail_stale_replies",
        "schedule": timedelta(minutes=1),
    },
}

# LLM

LLM_BASE_URL: str = env.str("LLM_BASE_URL").rstrip("/")
LLM_API_KEY: str = env.str("LLM_API_KEY")
LLM_MODEL: str = env.str("LLM_MODEL")
LLM_MAX_TOKENS_FIELD: str = env.str("LLM_MAX_TOKENS_FIELD", "max_tokens")
LLM_EXTRA_BODY: dict[str, Any] = env.json("LLM_EXTRA_BODY", {})
LLM_REPLY_MAX_OUTPUT_TOKENS: int = env.int("LLM_REPLY_MAX_OUTPUT_TOKENS", 4000)
LLM_BUILD_MAX_OUTPUT_TOKENS: int = env.int("LLM_BUILD_MAX_OUTPUT_TOKENS", 16000)
LLM_READ_TIMEOUT_SECONDS: float = env.float("LLM_READ_TIMEOUT_SECONDS", 60)

# Limits

ASSISTANT_REQUESTS_PER_HOUR: int = env.int("ASSISTANT_REQUESTS_PER_HOUR", 60)
SIGN_IN_CODES_PER_EMAIL_PER_HOUR: int = env.int("SIGN_IN_CODES_PER_EMAIL_PER_HOUR", 5)
SIGN_IN_CODES_PER_IP_PER_HOUR: int = env.int("SIGN_IN_CODES_PER_IP_PER_HOUR", 30)
HUB_ALLOWED_NETWORKS = [
    ip_network(cidr.strip()) for cidr in env.list("HUB_ALLOWED_NETWORKS", default=[])
]
