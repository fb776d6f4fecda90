import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from core.changes import Change, Resource
from mini_apps.limits import MAX_APP_COUNT, MAX_DATA_BYTE_COUNT, MAX_DATA_KEY_COUNT
from mini_apps.models import AppData, AppVersion, MiniApp
from mini_apps.selectors import get_stored_values
from mini_apps.tests.factories import (
    AppDataFactory,
    AppVersionFactory,
    BuildFactory,
    MiniAppFactory,
)


@pytest.fixture
def build(user):
    return BuildFactory(user=user)


def capture_list_queries(api_client):
    with CaptureQueriesContext(connection) as queries:
        api_client.get("/apps")
    return [query["sql"] for query in queries]


def test_save_creates_version_1_from_the_build(api_client, build):
    response = api_client.post("/apps", {"buildId": build.id})

    body = response.json()
    assert response.status_code == 201
    assert (body["name"], body["versionNumber"], body["html"]) == (build.name, 1, build.html)


def test_save_keeps_what_was_entered_in_the_preview(api_client, build):
    api_client.post("/apps", {"buildId": build.id, "entries": [{"key": "a", "value": "[1]"}]})

    assert get_stored_values(app=MiniApp.objects.get()) == {"a": "[1]"}


def test_save_refuses_preview_data_over_the_quota(api_client, build):
    entries = [{"key": "a", "value": f'"{"x" * MAX_DATA_BYTE_COUNT}"'}]

    response = api_client.post("/apps", {"buildId": build.id, "entries": entries})

    assert response.json()["code"] == "app_data_full"
    assert not MiniApp.objects.exists()


def test_save_accepts_the_maximum_number_of_entries(api_client, user):
    entries = [{"key": str(index), "value": "[]"} for index in range(MAX_DATA_KEY_COUNT)]

    response = api_client.post("/apps", {"buildId": BuildFactory(user=user).id, "entries": entries})

    assert response.status_code == 201


def test_saving_twice_creates_one_app(api_client, build):
    first_app = api_client.post("/apps", {"buildId": build.id}).json()

    assert api_client.post("/apps", {"buildId": build.id}).json() == first_app


def test_save_refuses_an_unfinished_build(api_client, user):
    build = BuildFactory(user=user, status="generating")

    assert api_client.post("/apps", {"buildId": build.id}).json()["code"] == "build_not_ready"


def test_save_checks_the_app_limit_again(api_client, user, build):
    MiniAppFactory.create_batch(MAX_APP_COUNT, user=user)

    assert api_client.post("/apps", {"buildId": build.id}).json()["code"] == "app_limit_reached"


def test_list_returns_the_users_apps_last_edited_first(api_client, user):
    MiniAppFactory(user=user, name="Older")
    MiniAppFactory(user=user, name="Newer")
    MiniAppFactory()

    assert [app["name"] for app in api_client.get("/apps").json()] == ["Newer", "Older"]


def test_list_query_count_is_constant(api_client, user, app):
    expected_count = len(capture_list_queries(api_client))
    MiniAppFactory.create_batch(MAX_APP_COUNT - 1, user=user)

    assert len(capture_list_queries(api_client)) == expected_count


def test_list_reads_no_html(api_client, app):
    assert "html" not in " ".join(capture_list_queries(api_client))


def test_rename_stores_the_trimmed_name(api_client, app):
    api_client.patch(f"/apps/{app.id}", {"name": " Mornings "})

    assert MiniApp.objects.get().name == "Mornings"


@pytest.mark.parametrize("name", [" ", "x" * 41])
def test_rename_rejects_an_invalid_name(api_client, app, name):
    assert api_client.patch(f"/apps/{app.id}", {"name": name}).status_code == 400


def test_delete_removes_versions_and_data(api_client, app):
    AppDataFactory(app=app)

    assert api_client.delete(f"/apps/{app.id}").status_code == 204
    assert not AppVersion.objects.exists()
    assert not AppData.objects.exists()


def test_delete_notifies_other_phones(published_changes, api_client, app):
    api_client.delete(f"/apps/{app.id}")

    assert Change(app.user_id, Resource.APPS, app.id) in published_changes


def test_versions_are_listed_newest_first(api_client, app):
    AppVersionFactory(app=app)

    versions = api_client.get(f"/apps/{app.id}/versions").json()

    assert [version["number"] for version in versions] == [2, 1]


def test_restore_makes_the_version_current(api_client, app):
    version = AppVersionFactory(app=app)

    api_client.post(f"/apps/{app.id}/versions/{version.id}/restore")

    assert api_client.get(f"/apps/{app.id}").json()["html"] == version.html


def test_restore_returns_404_for_a_version_of_another_app(api_client, app):
    response = api_client.post(f"/apps/{app.id}/versions/{AppVersionFactory().id}/restore")

    assert response.status_code == 404
