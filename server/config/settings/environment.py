"""Readers for the environment variables that more than one settings module uses."""

from pathlib import Path
from typing import Any

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]

env = environ.Env()


def read_database_settings() -> dict[str, Any]:
    database: dict[str, Any] = env.db_url("DATABASE_URL")
    database["ENGINE"] = "core.database_backend"
    database["OPTIONS"] = {
        "connect_timeout": 5,
        "pool": {
            "min_size": 1,
            "max_size": env.int("DATABASE_POOL_SIZE", 10),
            "timeout": 10,
            # Ends the backoff, so the next request connects at once. With the default of 300 s,
            # requests keep failing after an outage for up to as long again as it lasted.
            "reconnect_timeout": 8,
        },
        **database.get("OPTIONS", {}),
    }
    return database
