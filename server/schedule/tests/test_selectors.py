from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from schedule.selectors import list_occurrences, list_open_items, list_overlapping_events
from schedule.tests.factories import EventFactory, ReminderFactory
from schedule.tests.times import BERLIN, DAILY, parse_berlin, parse_utc

NOON = parse_berlin("2027-03-10T12:00")
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def list_day(user, day="2027-03-10", time_zone=BERLIN, limit=20):
    start = datetime.fromisoformat(day).replace(tzinfo=time_zone)
    return list_occurrences(
        user=user, start=start, end=start + DAY, time_zone=time_zone, limit=limit
    )


def list_items_at(user, start):
    return list_open_items(
        user=user, start=start, time_zone=BERLIN, upcoming_limit=5, overdue_limit=5
    )


def list_overlaps(user, start, end, **options):
    return list_overlapping_events(
        user=user, start=start, end=end, time_zone=BERLIN, limit=5, **options
    )


def test_occurrences_merge_events_and_reminders_by_start(user):
    EventFactory(user=user, title="Third", start=NOON + HOUR)
    ReminderFactory(user=user, text="Second", due_at=NOON)
    EventFactory(user=user, title="First", start=NOON - DAY - HOUR, recurrence=DAILY)

    assert [occurrence.title for occurrence in list_day(user)] == ["First", "Second", "Third"]


def test_occurrences_omit_the_items_of_another_user(user):
    EventFactory(start=NOON, recurrence=DAILY)
    ReminderFactory(due_at=NOON)

    assert list_day(user) == []


def test_occurrences_include_an_event_that_began_on_an_earlier_day(user):
    EventFactory(user=user, start=NOON - DAY, end=NOON + DAY)

    assert [occurrence.start for occurrence in list_day(user)] == [NOON - DAY]


def test_occurrences_omit_events_that_only_border_the_range(user):
    EventFactory(user=user, start=NOON - DAY, end=parse_berlin("2027-03-10T00:00"))
    EventFactory(user=user, start=parse_berlin("2027-03-11T00:00"))

    assert list_day(user) == []


def test_occurrences_omit_ticked_reminders(user):
    ReminderFactory(user=user, due_at=NOON, done=True)
    ReminderFactory(user=user, due_at=NOON, recurrence=DAILY, completed_through=NOON)

    assert list_day(user) == []


@pytest.mark.parametrize("recurrence", [None, {"frequency": "yearly"}])
@pytest.mark.parametrize("zone_name", ["Pacific/Kiritimati", "UTC", "Pacific/Pago_Pago"])
def test_all_day_event_stays_on_its_dates_in_every_zone(user, zone_name, recurrence):
    first_date = parse_utc("2027-03-10")
    EventFactory(
        user=user, all_day=True, start=first_date, end=first_date + DAY, recurrence=recurrence
    )

    days = ["2027-03-09", "2027-03-10", "2027-03-11", "2027-03-12"]
    counts = [len(list_day(user, day, ZoneInfo(zone_name))) for day in days]

    assert counts == [0, 1, 1, 0]


def test_all_day_occurrence_runs_between_local_midnights(user):
    EventFactory(user=user, all_day=True, start=parse_utc("2027-03-28"))

    [occurrence] = list_day(user, "2027-03-28")

    assert occurrence.start == parse_utc("2027-03-27T23:00")
    assert occurrence.end == parse_utc("2027-03-28T22:00")


def test_limit_keeps_the_earliest_occurrences(user):
    for hour_count in (3, 1, 2):
        EventFactory(user=user, start=NOON + hour_count * HOUR)

    assert [occurrence.start for occurrence in list_day(user, limit=1)] == [NOON + HOUR]


def test_occurrences_take_one_query_per_model(user, django_assert_num_queries):
    EventFactory.create_batch(5, user=user, start=NOON, recurrence=DAILY)
    ReminderFactory.create_batch(5, user=user, due_at=NOON)

    with django_assert_num_queries(2):
        list_day(user)


def test_next_occurrences_list_each_item_once(user):
    ReminderFactory(user=user, due_at=NOON - HOUR, recurrence=DAILY)
    EventFactory(user=user, start=NOON + 400 * DAY)

    occurrences = list_items_at(user, NOON).upcoming

    assert [occurrence.start for occurrence in occurrences] == [NOON + DAY - HOUR, NOON + 400 * DAY]


def test_overdue_reminders_list_the_latest_occurrence_of_each_newest_first(user):
    ReminderFactory(user=user, due_at=NOON - 2 * DAY)
    ReminderFactory(user=user, due_at=NOON - 5 * DAY - HOUR, recurrence=DAILY)

    occurrences = list_items_at(user, NOON).overdue

    assert [occurrence.start for occurrence in occurrences] == [NOON - HOUR, NOON - 2 * DAY]


@pytest.mark.parametrize(
    "fields",
    [
        {"done": True},
        {"recurrence": DAILY, "completed_through": NOON},
        {"recurrence": DAILY, "is_alarm": True},
    ],
    ids=["done", "ticked occurrence", "repeating alarm"],
)
def test_reminder_is_not_overdue(user, fields):
    ReminderFactory(user=user, due_at=NOON, **fields)

    assert list_items_at(user, NOON + HOUR).overdue == []


@pytest.mark.parametrize("recurrence", [None, DAILY])
@pytest.mark.parametrize(
    ("start", "end", "expected_count"),
    [
        pytest.param(NOON + HOUR, NOON + 3 * HOUR, 1, id="partial"),
        pytest.param(NOON - HOUR, NOON + 3 * HOUR, 1, id="enclosing"),
        pytest.param(NOON, None, 1, id="instant at the start"),
        pytest.param(NOON - HOUR, NOON, 0, id="directly before"),
        pytest.param(NOON + 2 * HOUR, NOON + 3 * HOUR, 0, id="directly after"),
    ],
)
def test_overlap_needs_shared_time(user, recurrence, start, end, expected_count):
    EventFactory(user=user, start=NOON, end=NOON + 2 * HOUR, recurrence=recurrence)

    assert len(list_overlaps(user, start, end)) == expected_count


def test_overlaps_ignore_all_day_events(user):
    EventFactory(user=user, all_day=True, start=parse_utc("2027-03-10"))

    assert list_overlaps(user, NOON, NOON + HOUR) == []


def test_overlaps_ignore_the_excluded_event(user):
    event = EventFactory(user=user, start=NOON)

    assert list_overlaps(user, NOON, NOON + HOUR, excluded_event_id=event.id) == []
