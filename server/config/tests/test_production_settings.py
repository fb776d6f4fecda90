import os
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import SERVER_DIRECTORY, read_database_settings
from config.settings.validation import require_database_tls, require_tls_url

VARIABLES = {
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://sayso@127.0.0.1/sayso",
    "EMAIL_URL": "smtp://127.0.0.1",
    "FIELD_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
    "LLM_API_KEY": "key",
    "LLM_BASE_URL": "http://127.0.0.1/v1",
    "LLM_MODEL": "model",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": "0123456789abcdef" * 4,
}


def run_python(arguments, variables):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env={"PATH": os.environ["PATH"], **variables},
        capture_output=True,
        text=True,
        check=False,
    )


def read_start_up_error(variables):
    result = run_python(["-m", "config.settings.production"], variables)
    assert result.returncode == 1
    return result.stderr.splitlines()[-1]


def test_default_settings_pass_the_deployment_check():
    result = run_python(["manage.py", "check", "--deploy", "--fail-level", "WARNING"], VARIABLES)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("missing_name", VARIABLES)
def test_missing_variable_stops_start_up_and_is_named(missing_name):
    variables = {name: value for name, value in VARIABLES.items() if name != missing_name}

    assert missing_name in read_start_up_error(variables)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "postgres://database.invalid/sayso?sslmode=prefer"),
        ("EMAIL_URL", "smtp://mail.invalid"),
        ("EMAIL_URL", "consolemail://"),
        ("FIELD_ENCRYPTION_KEYS", "too-short"),
        ("LLM_BASE_URL", "http://llm.invalid/v1"),
        ("LLM_MODEL", ""),
        ("REDIS_URL", "redis://redis.invalid"),
    ],
)
def test_unsafe_value_stops_start_up_and_is_named(name, value):
    assert name in read_start_up_error({**VARIABLES, name: value})


@pytest.mark.parametrize("url", ["rediss://redis.invalid", "redis://localhost", "redis://[::1]"])
def test_tls_or_local_url_is_accepted(monkeypatch, url):
    monkeypatch.setenv("REDIS_URL", url)

    require_tls_url("REDIS_URL", "rediss")


@pytest.mark.parametrize(
    "url", ["postgres:///sayso", "postgres://database.invalid/sayso?sslmode=verify-full"]
)
def test_tls_or_local_database_is_accepted(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)
    monkeypatch.delenv("PGHOST", raising=False)

    require_database_tls(read_database_settings())


def test_remote_database_host_in_the_query_string_needs_tls(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres:///sayso?host=database.invalid")

    with pytest.raises(ImproperlyConfigured, match="sslmode"):
        require_database_tls(read_database_settings())
