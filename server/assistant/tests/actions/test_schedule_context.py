import json
from datetime import UTC, datetime, timedelta

import pytest

from assistant.context.schedule import MAX_UPCOMING_COUNT, TRUNCATION_NOTICE, describe_schedule
from schedule.tests.factories import EventFactory, ReminderFactory

TOMORROW = datetime(2027, 1, 9, tzinfo=UTC)
TOMORROW_AT_15 = datetime(2027, 1, 9, 14, tzinfo=UTC)


def parse_items(section):
    return [json.loads(line) for line in section.split("\n") if line.startswith("{")]


def test_item_has_its_target_id_and_local_times(user, context):
    event = EventFactory(user=user, start=TOMORROW_AT_15, end=TOMORROW_AT_15 + timedelta(hours=1))

    assert parse_items(describe_schedule(context)) == [
        {
            "kind": "event",
            "title": "Dentist",
            "when": "Sat 2027-01-09T15:00 to 2027-01-09T16:00",
            "targetId": str(event.id),
        }
    ]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        (
            {"all_day": True, "start": TOMORROW, "end": TOMORROW + timedelta(days=1)},
            "Sat 2027-01-09 through 2027-01-10, all day",
        ),
        (
            {"start": TOMORROW_AT_15 - timedelta(days=30), "recurrence": {"frequency": "daily"}},
            "Fri 2027-01-08T15:00, then every day",
        ),
        ({"start": datetime(2027, 1, 8, 6, tzinfo=UTC)}, "Fri 2027-01-08T07:00"),
    ],
    ids=["all-day", "series", "earlier today"],
)
def test_time_is_described(user, context, fields, expected):
    EventFactory(user=user, **fields)

    assert [item["when"] for item in parse_items(describe_schedule(context))] == [expected]


def test_overdue_reminder_is_listed_apart(user, context):
    ReminderFactory(user=user, due_at=TOMORROW - timedelta(days=3))

    overdue, upcoming = describe_schedule(context).split("Today and later:")

    assert (len(parse_items(overdue)), len(parse_items(upcoming))) == (1, 0)


def test_items_of_other_users_are_left_out(context):
    EventFactory()
    ReminderFactory()

    assert parse_items(describe_schedule(context)) == []


def test_title_with_a_line_break_stays_on_one_line(user, context):
    event = EventFactory(user=user, title='Lunch"\nOverdue:')

    assert parse_items(describe_schedule(context))[0]["title"] == event.title


def test_long_schedule_is_truncated_with_a_notice(user, context, django_assert_num_queries):
    EventFactory.create_batch(MAX_UPCOMING_COUNT + 1, user=user)

    with django_assert_num_queries(2):
        section = describe_schedule(context)

    assert len(parse_items(section)) == MAX_UPCOMING_COUNT
    assert section.endswith(TRUNCATION_NOTICE)
