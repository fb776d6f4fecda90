import json
from uuid import UUID

import hypothesis
import pytest
from asgiref.sync import async_to_sync
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory, create_api_client, create_auth_headers
from assistant.tests.streams import build_reply_body, fetch_reply_events
from core.changes import Change, Resource
from llm.tests.fake_llm import FakeLlm

pytest_plugins = ["smart_home.tests.fixtures"]

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")
hypothesis.settings.register_profile("long", derandomize=False, max_examples=1000)


@pytest.fixture(autouse=True)
def _enable_database(db):
    pass


@pytest.fixture(autouse=True)
def _isolate_stored_files(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "files"


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def api_client(user):
    return create_api_client(user)


@pytest.fixture
def anonymous_client():
    return APIClient()


@pytest.fixture
def published_changes(transactional_db, monkeypatch):
    """Collect each `Change` whose transaction commits during the test."""
    changes = []

    async def record_changes(*, user_id, event):
        for message in map(json.loads, event["messages"]):
            resource_id = UUID(message["id"]) if message["id"] else None
            changes.append(Change(user_id, Resource(message["resource"]), resource_id))

    monkeypatch.setattr("core.changes.send_to_sockets", record_changes)
    return changes


@pytest.fixture
def fake_llm(settings):
    with FakeLlm() as server:
        settings.LLM_BASE_URL = server.base_url
        yield server


@pytest.fixture
def send_message(transactional_db, fake_llm, user):
    """Return a function that posts to /assistant/stream as `user` and returns every event."""
    headers = create_auth_headers(user)

    def post_message(*args, **overrides):
        return async_to_sync(fetch_reply_events)(build_reply_body(*args, **overrides), headers)

    return post_message
