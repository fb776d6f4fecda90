"""Behaviour that /events and /reminders share."""

from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from django.db.models import TextField
from django.db.models.functions import Cast

from core.changes import Change, Resource
from schedule.models import Event, Reminder
from schedule.tests.factories import EventFactory, ReminderFactory


@dataclass
class Endpoint:
    path: str
    resource: Resource
    model: type
    factory: type
    title_field: str
    time_field: str

    def build_body(self, **overrides):
        body = {self.title_field: "Dentist", self.time_field: "2027-03-01T09:00:00Z"}
        return {"id": str(uuid4()), "timeZone": "Europe/Berlin", **body, **overrides}


@pytest.fixture(
    params=[
        Endpoint("/events", Resource.EVENTS, Event, EventFactory, "title", "start"),
        Endpoint("/reminders", Resource.REMINDERS, Reminder, ReminderFactory, "text", "dueAt"),
    ],
    ids=["events", "reminders"],
)
def endpoint(request):
    return request.param


def test_create_stores_the_item_under_the_client_id(api_client, user, endpoint):
    body = endpoint.build_body()

    response = api_client.post(endpoint.path, body)

    assert response.status_code == 201
    assert body.items() <= response.json().items()
    assert endpoint.model.objects.get(user=user).id == UUID(body["id"])


def test_create_encrypts_the_title(api_client, endpoint):
    api_client.post(endpoint.path, endpoint.build_body())

    column = endpoint.model.objects.values_list(Cast(endpoint.title_field, TextField()), flat=True)
    assert "Dentist" not in column.get()


def test_repeated_create_keeps_a_later_edit(api_client, user, endpoint):
    item = endpoint.factory(user=user, **{endpoint.title_field: "Edited"})

    response = api_client.post(endpoint.path, endpoint.build_body(id=str(item.id)))

    assert response.json()[endpoint.title_field] == "Edited"
    assert endpoint.model.objects.count() == 1


def test_create_refuses_the_id_of_another_user(api_client, endpoint):
    response = api_client.post(endpoint.path, endpoint.build_body(id=str(endpoint.factory().id)))

    assert response.status_code == 409


def test_create_accepts_a_past_time(api_client, endpoint):
    body = endpoint.build_body(**{endpoint.time_field: "2001-01-01T00:00:00Z"})

    assert api_client.post(endpoint.path, body).status_code == 201


@pytest.mark.parametrize("title", ["", "   ", "a" * 201, "a\x00b", "\ud800", None])
def test_create_refuses_an_invalid_title(api_client, endpoint, title):
    response = api_client.post(endpoint.path, endpoint.build_body(**{endpoint.title_field: title}))

    assert list(response.json()["fieldErrors"]) == [endpoint.title_field]


@pytest.mark.parametrize("time", ["9999-12-31T23:59:59-12:00", "0001-01-01T00:00Z", "soon", 5])
def test_create_refuses_an_invalid_time(api_client, endpoint, time):
    response = api_client.post(endpoint.path, endpoint.build_body(**{endpoint.time_field: time}))

    assert list(response.json()["fieldErrors"]) == [endpoint.time_field]


@pytest.mark.parametrize(
    "recurrence",
    [
        {},
        "daily",
        {"frequency": "hourly"},
        {"frequency": "daily", "interval": 2},
        {"frequency": "daily", "weekdays": [1]},
        {"frequency": "weekly"},
        {"frequency": "weekly", "weekdays": []},
        {"frequency": "weekly", "weekdays": [0]},
        {"frequency": "monthly", "monthDay": 32},
        {"frequency": "yearly", "monthDay": 1},
    ],
)
def test_update_refuses_an_unsupported_recurrence(api_client, user, endpoint, recurrence):
    item = endpoint.factory(user=user)

    response = api_client.patch(
        f"{endpoint.path}/{item.id}", {"recurrence": recurrence, "timeZone": "UTC"}
    )

    assert response.status_code == 400


def test_create_does_not_save_an_unsupported_recurrence_as_a_one_off(api_client, endpoint):
    recurrence = {"frequency": "weekly", "weekdays": [1], "interval": 2}

    response = api_client.post(endpoint.path, endpoint.build_body(recurrence=recurrence))

    assert response.status_code == 400
    assert not endpoint.model.objects.exists()


def test_create_sorts_and_deduplicates_weekdays(api_client, endpoint):
    recurrence = {"frequency": "weekly", "weekdays": [5, 1, 5]}

    response = api_client.post(endpoint.path, endpoint.build_body(recurrence=recurrence))

    assert response.json()["recurrence"] == {"frequency": "weekly", "weekdays": [1, 5]}


def test_recurrence_requires_a_time_zone(api_client, endpoint):
    body = endpoint.build_body(recurrence={"frequency": "daily"})
    del body["timeZone"]

    assert list(api_client.post(endpoint.path, body).json()["fieldErrors"]) == ["timeZone"]


def test_update_changes_only_the_sent_field(api_client, endpoint):
    created = api_client.post(endpoint.path, endpoint.build_body()).json()

    api_client.patch(f"{endpoint.path}/{created['id']}", {endpoint.title_field: "Doctor"})

    expected = {**created, endpoint.title_field: "Doctor"}
    assert api_client.get(endpoint.path).json()["results"] == [expected]


def test_moving_an_item_ends_its_snooze(api_client, user, endpoint):
    item = endpoint.factory(user=user, snoozed_until="2027-03-01T09:10:00Z")

    response = api_client.patch(
        f"{endpoint.path}/{item.id}", {endpoint.time_field: "2027-03-02T09:00:00Z"}
    )

    assert response.json()["snoozedUntil"] is None


def test_delete_removes_the_item(api_client, user, endpoint):
    response = api_client.delete(f"{endpoint.path}/{endpoint.factory(user=user).id}")

    assert response.status_code == 204
    assert not endpoint.model.objects.exists()


def test_every_write_publishes_a_change(api_client, user, endpoint, published_changes):
    item_id = api_client.post(endpoint.path, endpoint.build_body()).json()["id"]
    api_client.patch(f"{endpoint.path}/{item_id}", {endpoint.title_field: "Doctor"})
    api_client.delete(f"{endpoint.path}/{item_id}")

    assert published_changes == [Change(user.id, endpoint.resource, UUID(item_id))] * 3


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_write_returns_404_for_another_user(api_client, endpoint, method):
    response = getattr(api_client, method)(f"{endpoint.path}/{endpoint.factory().id}", {})

    assert response.status_code == 404


@pytest.mark.parametrize("method", ["get", "post", "patch", "delete"])
def test_request_without_a_token_returns_401(anonymous_client, endpoint, method):
    path = endpoint.path if method in ("get", "post") else f"{endpoint.path}/{uuid4()}"

    assert getattr(anonymous_client, method)(path).status_code == 401


def test_list_omits_the_items_of_another_user(api_client, endpoint):
    endpoint.factory()

    assert api_client.get(endpoint.path).json() == {"results": [], "next": None}


def test_list_pages_through_every_item(api_client, user, endpoint):
    items = endpoint.factory.create_batch(3, user=user)

    first_page = api_client.get(endpoint.path, {"pageSize": 2}).json()
    last_page = api_client.get(endpoint.path, {"pageSize": 2, "cursor": first_page["next"]}).json()

    listed_ids = [item["id"] for item in first_page["results"] + last_page["results"]]
    assert listed_ids == [str(item.id) for item in items]
    assert last_page["next"] is None


def test_list_query_count_is_constant(api_client, user, endpoint, django_assert_max_num_queries):
    endpoint.factory.create_batch(20, user=user)

    with django_assert_max_num_queries(2):
        api_client.get(endpoint.path)
