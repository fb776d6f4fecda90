"""Fills in the variables that `base` requires, for development and tests.

The process environment wins over the repository's .env file, which wins over these defaults.
"""

import os

from config.settings.environment import SERVER_DIRECTORY, env

DEFAULTS = {
    "DATABASE_URL": "postgres:///sayso",
    "SECRET_KEY": "django-insecure-key-for-development-and-tests-only",
    "FIELD_ENCRYPTION_KEYS": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
    "EMAIL_URL": "smtp://127.0.0.1:1025",
    "LLM_BASE_URL": "http://127.0.0.1:8001/v1",
    "LLM_API_KEY": "development",
    "LLM_MODEL": "development",
    "HUB_ALLOWED_NETWORKS": "127.0.0.0/8",
}

env.read_env(SERVER_DIRECTORY.parent / ".env")

for name, value in DEFAULTS.items():
    os.environ.setdefault(name, value)
