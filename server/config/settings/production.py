"""The default settings. docs/deployment.md describes every variable."""

import ssl

from config.settings import validation
from config.settings.base import *
from config.settings.environment import env

validation.require_variables(
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "EMAIL_URL",
    "FIELD_ENCRYPTION_KEYS",
    "LLM_API_KEY",
    "LLM_BASE_URL",
    "LLM_MODEL",
    "REDIS_URL",
    "SECRET_KEY",
)
validation.require_fernet_keys(FIELD_ENCRYPTION_KEYS)
validation.require_database_tls(DATABASES["default"])
validation.require_tls_url("EMAIL_URL", "smtp+tls", "smtp+ssl", "smtps")
validation.require_tls_url("LLM_BASE_URL", "https")
validation.require_tls_url("REDIS_URL", "rediss")

# HTTP. uvicorn takes the scheme and client address from the proxies in FORWARDED_ALLOW_IPS.

ALLOWED_HOSTS = [host.strip() for host in env.list("ALLOWED_HOSTS")]
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = ["^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SILENCED_SYSTEM_CHECKS = [
    "security.W002",  # Clickjacking middleware: no response is an HTML page.
    "security.W003",  # CSRF middleware: authentication uses bearer tokens, never cookies.
]

DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", f"Sayso <no-reply@{ALLOWED_HOSTS[0]}>")
PASSKEY_DOMAIN = env.str("PASSKEY_DOMAIN", ALLOWED_HOSTS[0])

LOGGING["formatters"]["default"]["class"] = "core.log_formatter.RedactingFormatter"
# At INFO, uvicorn logs client addresses and query strings. The proxy logs requests without them.
LOGGING["loggers"]["uvicorn"] = {"handlers": ["console"], "level": "WARNING", "propagate": False}

# Redis

REDIS_URL = env.str("REDIS_URL")
REDIS_TIMEOUT_SECONDS = 2

CHANNEL_LAYER_HOST = {
    "address": REDIS_URL,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    # Must exceed the channel layer's 5 s blocking read, or idle consumers crash.
    "socket_timeout": 15,
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {"hosts": [CHANNEL_LAYER_HOST]},
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
# A request waits for these attempts. One retry replaces a connection that Redis has closed.
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
if REDIS_URL.startswith("rediss://"):
    # Celery does not verify the broker's certificate by default.
    CELERY_BROKER_USE_SSL = {"ssl_cert_reqs": ssl.CERT_REQUIRED}

# Exports go to an S3-compatible bucket if one is named, and otherwise to DATA_DIRECTORY.

if AWS_STORAGE_BUCKET_NAME := env.str("AWS_STORAGE_BUCKET_NAME", ""):
    validation.require_variables("AWS_S3_ENDPOINT_URL", "AWS_S3_REGION_NAME")
    validation.require_tls_url("AWS_S3_ENDPOINT_URL", "https")
    AWS_S3_ENDPOINT_URL = env.str("AWS_S3_ENDPOINT_URL")
    AWS_S3_REGION_NAME = env.str("AWS_S3_REGION_NAME")
    # The default of 0 keeps a whole downloaded file in memory.
    AWS_S3_MAX_MEMORY_SIZE = 1024 * 1024
    STORAGES = {"default": {"BACKEND": "storages.backends.s3.S3Storage"}}
