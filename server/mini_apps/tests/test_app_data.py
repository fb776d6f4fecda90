from uuid import uuid4

import pytest

from accounts.tests.factories import create_api_client
from core.changes import Change, Resource
from core.tests.concurrency import run_concurrently
from mini_apps.limits import MAX_DATA_BYTE_COUNT
from mini_apps.selectors import get_stored_values

# With the key "a" and two quotation marks, this fills the quota exactly.
LARGEST_VALUE = f'"{"x" * (MAX_DATA_BYTE_COUNT - 3)}"'


@pytest.fixture
def put_value(api_client, app):
    def put(value, **body):
        defaults = {"key": "a", "value": value, "baseRevision": 0}
        return api_client.put(f"/apps/{app.id}/data", defaults | body)

    return put


@pytest.mark.parametrize(
    "value",
    ['{"z":1,"a":2}', '"</script>"', r'"\u0000\ud800"', "1e400", "0.10", "null", '"😀 "'],
)
def test_json_round_trips_unchanged(api_client, app, put_value, value):
    put_value(value)

    assert api_client.get(f"/apps/{app.id}/data").json()["entries"][0]["value"] == value


@pytest.mark.parametrize("value", ["{", "NaN", '"\0"', pytest.param("[" * 100_000, id="deep")])
def test_value_that_is_not_json_text_is_rejected(put_value, value):
    assert put_value(value).status_code == 400


def test_write_on_the_current_revision_replaces_the_value(app, put_value):
    revision = put_value("1").json()["revision"]

    put_value("2", baseRevision=revision)

    assert get_stored_values(app=app) == {"a": "2"}


def test_null_removes_the_key(app, put_value):
    revision = put_value("1").json()["revision"]

    put_value(None, baseRevision=revision)

    assert get_stored_values(app=app) == {}


@pytest.mark.parametrize("value", ["2", None])
def test_different_value_on_an_old_revision_conflicts(app, put_value, value):
    put_value("1")

    response = put_value(value)

    assert (response.status_code, response.json()["code"]) == (409, "app_data_conflict")
    assert get_stored_values(app=app) == {"a": "1"}


def test_same_value_on_an_old_revision_changes_nothing(put_value):
    first_result = put_value("1").json()

    assert put_value("1").json() == first_result


def test_writer_may_replace_its_own_value_from_an_old_revision(put_value):
    writer_id = uuid4()
    put_value("1", writerId=writer_id)

    assert put_value("2", writerId=writer_id).status_code == 200


def test_writer_conflicts_once_another_writer_replaced_its_value(put_value):
    writer_id = uuid4()
    revision = put_value("1", writerId=writer_id).json()["revision"]
    put_value("2", baseRevision=revision, writerId=uuid4())

    assert put_value("3", writerId=writer_id).status_code == 409


def test_only_one_of_two_simultaneous_writes_is_stored(transactional_db, user, app):
    def put_unique_value():
        body = {"key": "a", "value": f'"{uuid4()}"', "baseRevision": 0}
        return create_api_client(user).put(f"/apps/{app.id}/data", body).status_code

    assert sorted(run_concurrently(put_unique_value, call_count=2)) == [200, 409]


def test_write_over_the_quota_keeps_the_stored_data(app, put_value):
    put_value(LARGEST_VALUE)

    assert put_value("1", key="b").json()["code"] == "app_data_full"
    assert get_stored_values(app=app).keys() == {"a"}


def test_value_over_the_quota_is_refused_before_it_is_decoded(api_client, app):
    body = {"key": "habits", "value": "x" * (MAX_DATA_BYTE_COUNT + 1), "baseRevision": 0}

    assert api_client.put(f"/apps/{app.id}/data", body).json()["code"] == "app_data_full"


def test_replaced_value_does_not_count_toward_the_quota(put_value):
    revision = put_value(LARGEST_VALUE).json()["revision"]

    assert put_value("1", baseRevision=revision).status_code == 200


def test_write_notifies_other_phones(published_changes, app, put_value):
    put_value("1")

    assert published_changes == [Change(app.user_id, Resource.APP_DATA, app.id)]
