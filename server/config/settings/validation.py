"""Checks that stop a production process at start-up and name the variable to correct."""

from collections.abc import Iterable
from ipaddress import ip_address
from typing import Any
from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import env

TLS_DATABASE_MODES = {"require", "verify-ca", "verify-full"}


def require_variables(*names: str) -> None:
    if missing_names := [name for name in names if not env.str(name, "").strip()]:
        raise ImproperlyConfigured(f"Set the environment variables: {', '.join(missing_names)}")


def require_fernet_keys(keys: Iterable[str]) -> None:
    for index, key in enumerate(keys):
        try:
            Fernet(key)
        except ValueError as error:
            raise ImproperlyConfigured(f"FIELD_ENCRYPTION_KEYS[{index}]: {error}") from error


def require_tls_url(name: str, *tls_schemes: str) -> None:
    url = urlsplit(env.str(name))
    if url.scheme not in tls_schemes and not _is_loopback(url.hostname or ""):
        schemes = " or ".join(f"{scheme}://" for scheme in tls_schemes)
        raise ImproperlyConfigured(f"{name} must use {schemes} unless its host is local")


def require_database_tls(database: dict[str, Any]) -> None:
    options = database["OPTIONS"]
    host = database["HOST"] or options.get("host") or env.str("PGHOST", "")
    is_unix_socket = not host or host.startswith("/")

    if not (is_unix_socket or _is_loopback(host) or options.get("sslmode") in TLS_DATABASE_MODES):
        raise ImproperlyConfigured(
            "DATABASE_URL must set sslmode to verify-full, verify-ca or require "
            "unless its host is local"
        )


def _is_loopback(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"
