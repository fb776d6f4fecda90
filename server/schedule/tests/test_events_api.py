from uuid import uuid4

import pytest

from schedule.models import Event
from schedule.tests.times import DAILY, parse_utc


def post_event(api_client, **overrides):
    body = {"id": uuid4(), "title": "Dentist", "start": "2027-03-01T09:00:00Z", "timeZone": "UTC"}
    return api_client.post("/events", {**body, **overrides})


@pytest.mark.parametrize("minutes", [None, 0, 10_080])
def test_create_event_keeps_the_alarm_offset(api_client, minutes):
    post_event(api_client, alarmMinutesBefore=minutes)

    assert Event.objects.get().alarm_minutes_before == minutes


@pytest.mark.parametrize("minutes", [-1, 10_081, 10**30])
def test_create_event_refuses_an_alarm_offset_out_of_range(api_client, minutes):
    response = post_event(api_client, alarmMinutesBefore=minutes)

    assert list(response.json()["fieldErrors"]) == ["alarmMinutesBefore"]


def test_create_event_refuses_an_end_before_the_start(api_client):
    response = post_event(api_client, end="2027-03-01T08:59:00Z")

    assert response.json()["code"] == "invalid_time_range"
    assert not Event.objects.exists()


def test_update_event_refuses_a_start_after_the_stored_end(api_client):
    event_id = post_event(api_client, end="2027-03-01T10:00:00Z").json()["id"]

    response = api_client.patch(f"/events/{event_id}", {"start": "2027-03-01T11:00:00Z"})

    assert response.json()["code"] == "invalid_time_range"
    assert Event.objects.get().start == parse_utc("2027-03-01T09:00")


def test_create_all_day_event_accepts_plain_dates(api_client):
    response = post_event(api_client, allDay=True, start="2027-03-01", timeZone="America/Denver")

    assert response.json()["start"] == "2027-03-01T00:00:00Z"


def test_create_all_day_event_refuses_a_local_midnight(api_client):
    response = post_event(api_client, allDay=True, start="2027-03-01T00:00:00+01:00")

    assert response.json()["code"] == "invalid_time_range"


def test_create_event_refuses_a_duration_longer_than_its_interval(api_client):
    response = post_event(api_client, end="2027-03-02T09:01:00Z", recurrence=DAILY)

    assert response.json()["code"] == "event_too_long_to_repeat"
