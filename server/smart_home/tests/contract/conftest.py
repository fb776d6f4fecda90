import asyncio
import os

import pytest

from smart_home.hubs.operations import discover_hub


@pytest.fixture(autouse=True)
def _enable_database():
    """Override the root fixture: these tests use no database."""


@pytest.fixture(autouse=True)
def dns_records(loopback_allowed):
    """Override the fake resolver: these tests reach the hub that the environment names."""


@pytest.fixture
def hub_url():
    return read_variable("HOME_ASSISTANT_URL").rstrip("/")


@pytest.fixture
def hub_token():
    return read_variable("HOME_ASSISTANT_TOKEN")


@pytest.fixture
def hub(hub_url, hub_token):
    hub, _devices = asyncio.run(discover_hub(address=hub_url, token=hub_token))
    return hub


def read_variable(name):
    if not os.environ.get(name):
        pytest.exit(f"the environment variable {name} is required; see docs/smart-home.md")
    return os.environ[name]
