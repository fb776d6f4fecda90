from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from assistant.actions.create_event import (
    END_BEFORE_START_QUESTION,
    MISSING_TITLE_QUESTION,
    TOO_LONG_TO_REPEAT_QUESTION,
)
from assistant.actions.scheduling.time_resolution import (
    MISSING_DAY_QUESTION,
    MISSING_END_TIME_QUESTION,
    MISSING_TIME_QUESTION,
    PAST_TIME_QUESTION,
)
from assistant.actions.types import ProposalOutcome
from schedule.tests.factories import EventFactory

TOMORROW_AT_15 = datetime(2027, 1, 9, 14, tzinfo=UTC)
ONE_HOUR = timedelta(hours=1)


@pytest.fixture
def propose_event(propose_tool_call):
    return partial(propose_tool_call, "create_event", title="Lunch", start="2027-01-09T15:00")


@pytest.fixture
def propose_update(propose_tool_call):
    def propose(event, **arguments):
        return propose_tool_call(
            "create_event", operation="update", targetId=str(event.id), **arguments
        )

    return propose


@pytest.fixture
def event(user):
    return EventFactory(
        user=user, start=TOMORROW_AT_15, end=TOMORROW_AT_15 + ONE_HOUR, alarm_minutes_before=15
    )


def test_confirm_saves_the_event(user, propose_event, confirm_proposal):
    confirm_proposal(propose_event(end="2027-01-09T16:00"))

    assert list(user.events.values_list("title", "start", "end", "alarm_minutes_before")) == [
        ("Lunch", TOMORROW_AT_15, TOMORROW_AT_15 + ONE_HOUR, None)
    ]


def test_alarm_offset_of_zero_is_kept(user, propose_event, confirm_proposal):
    confirm_proposal(propose_event(alarmMinutesBefore=0))

    assert user.events.get().alarm_minutes_before == 0


def test_all_day_event_can_start_today(user, propose_event, confirm_proposal):
    confirm_proposal(propose_event(start="2027-01-08T00:00", end="2027-01-10", allDay=True))

    assert list(user.events.values_list("start", "end", "all_day")) == [
        (datetime(2027, 1, 8, tzinfo=UTC), datetime(2027, 1, 10, tzinfo=UTC), True)
    ]


@pytest.mark.parametrize(
    ("arguments", "expected_question"),
    [
        ({"title": None}, MISSING_TITLE_QUESTION),
        ({"start": None}, MISSING_DAY_QUESTION),
        ({"start": "2027-01-09"}, MISSING_TIME_QUESTION),
        ({"end": "2027-01-10"}, MISSING_END_TIME_QUESTION),
        ({"start": "2027-01-07T10:00"}, PAST_TIME_QUESTION),
        ({"start": "2027-01-07", "allDay": True}, PAST_TIME_QUESTION),
        ({"end": "2027-01-09T14:00"}, END_BEFORE_START_QUESTION),
        ({"end": "2027-01-12T15:00", "recurrence": "daily"}, TOO_LONG_TO_REPEAT_QUESTION),
    ],
)
def test_incomplete_or_impossible_event_gets_a_question(
    propose_event, arguments, expected_question
):
    assert propose_event(**arguments) == ProposalOutcome(text=expected_question)


def test_move_to_a_day_keeps_the_clock_time_and_duration(event, propose_update, confirm_proposal):
    confirm_proposal(propose_update(event, start="2027-01-11"))

    event.refresh_from_db()
    expected_start = TOMORROW_AT_15 + timedelta(days=2)
    assert (event.start, event.end) == (expected_start, expected_start + ONE_HOUR)


def test_move_into_the_past_is_refused(event, propose_update):
    assert propose_update(event, start="2027-01-07") == ProposalOutcome(text=PAST_TIME_QUESTION)


def test_event_in_progress_can_be_extended(event, propose_update, confirm_proposal, time_machine):
    time_machine.move_to(TOMORROW_AT_15 + timedelta(minutes=30))

    confirm_proposal(propose_update(event, end="2027-01-09T17:00"))

    event.refresh_from_db()
    assert (event.start, event.end) == (TOMORROW_AT_15, TOMORROW_AT_15 + 2 * ONE_HOUR)


@pytest.mark.parametrize(
    ("start", "expected"),
    [
        ("2027-01-16", (True, "2027-01-16T00:00:00Z", "2027-01-17T00:00:00Z")),
        ("2027-01-16T15:00", (False, "2027-01-16T14:00:00Z", None)),
    ],
)
def test_moved_all_day_event_stays_all_day_without_a_time(user, propose_update, start, expected):
    first_day = datetime(2027, 1, 9, tzinfo=UTC)
    event = EventFactory(user=user, all_day=True, start=first_day, end=first_day + timedelta(1))

    args = propose_update(event, start=start).action["args"]

    assert (args["allDay"], args["start"], args["end"]) == expected


def test_update_removes_the_alarm(user, event, propose_update, confirm_proposal):
    confirm_proposal(propose_update(event, removeAlarm=True))

    assert user.events.get().alarm_minutes_before is None


def test_confirm_deletes_the_event(user, event, propose_tool_call, confirm_proposal):
    confirm_proposal(propose_tool_call("create_event", operation="delete", targetId=str(event.id)))

    assert not user.events.exists()


def test_proposal_lists_overlapping_events(event, propose_event):
    args = propose_event(start="2027-01-09T15:30").action["args"]

    assert args["overlaps"] == [{"title": "Dentist", "start": "2027-01-09T14:00:00Z"}]


def test_back_to_back_events_do_not_overlap(event, propose_event):
    assert propose_event(start="2027-01-09T16:00").action["args"]["overlaps"] == []


def test_moved_event_does_not_overlap_itself(event, propose_update):
    assert propose_update(event, start="2027-01-09T15:30").action["args"]["overlaps"] == []
