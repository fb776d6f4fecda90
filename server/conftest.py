import pytest
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory, create_api_client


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

    async def record_change(change):
        changes.append(change)

    monkeypatch.setattr("core.changes.send_change", record_change)
    return changes
