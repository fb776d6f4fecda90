from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest

from assistant.actions.scheduling.changes import NO_CHANGE_QUESTION, UNKNOWN_TARGET_QUESTION
from assistant.actions.scheduling.time_resolution import (
    MISSING_DAY_QUESTION,
    MISSING_TIME_QUESTION,
    PAST_TIME_QUESTION,
)
from assistant.actions.set_reminder import MISSING_TEXT_QUESTION
from assistant.actions.types import ProposalOutcome
from schedule.tests.factories import ReminderFactory

YESTERDAY_AT_8 = datetime(2027, 1, 7, 7, tzinfo=UTC)
TOMORROW_AT_8 = datetime(2027, 1, 9, 7, tzinfo=UTC)


@pytest.fixture
def propose_reminder(propose_tool_call):
    return partial(propose_tool_call, "set_reminder")


@pytest.fixture
def propose_update(propose_reminder):
    def propose(reminder, **arguments):
        return propose_reminder(operation="update", targetId=str(reminder.id), **arguments)

    return propose


@pytest.fixture
def reminder(user):
    return ReminderFactory(user=user, due_at=TOMORROW_AT_8)


def test_confirm_saves_the_reminder_in_the_device_zone(user, propose_reminder, confirm_proposal):
    confirm_proposal(propose_reminder(text="Water plants", dueAt="2027-01-09T08:00"))

    assert list(user.reminders.values_list("text", "due_at", "time_zone")) == [
        ("Water plants", TOMORROW_AT_8, "Europe/Berlin")
    ]


@pytest.mark.parametrize(
    ("due_at", "expected"),
    [
        pytest.param("2027-01-09", "2027-01-09T08:00:00Z", id="day without an hour is 09:00"),
        pytest.param("2027-07-09T08:00", "2027-07-09T06:00:00Z", id="summer time"),
        pytest.param("2027-03-28T02:30", "2027-03-28T01:30:00Z", id="skipped hour"),
        pytest.param("2027-10-31T02:30+01:00", "2027-10-31T01:30:00Z", id="explicit offset"),
        pytest.param("2027-01-08T10:00:30", "2027-01-08T09:00:30Z", id="seconds"),
    ],
)
def test_due_at_is_converted_to_utc(propose_reminder, due_at, expected):
    assert propose_reminder(text="Water plants", dueAt=due_at).action["args"]["dueAt"] == expected


def test_alarm_needs_no_text(user, propose_reminder, confirm_proposal):
    confirm_proposal(propose_reminder(isAlarm=True, dueAt="2027-01-09T06:30"))

    assert list(user.reminders.values_list("text", "is_alarm")) == [("Alarm", True)]


@pytest.mark.parametrize(
    ("arguments", "expected_question"),
    [
        ({"dueAt": "2027-01-09T08:00"}, MISSING_TEXT_QUESTION),
        ({"text": "Water plants"}, MISSING_DAY_QUESTION),
        ({"isAlarm": True, "dueAt": "2027-01-09"}, MISSING_TIME_QUESTION),
        ({"text": "Water plants", "dueAt": "2027-01-08T09:59"}, PAST_TIME_QUESTION),
    ],
)
def test_incomplete_or_past_reminder_gets_a_question(
    propose_reminder, arguments, expected_question
):
    assert propose_reminder(**arguments) == ProposalOutcome(text=expected_question)


def test_time_that_passed_while_the_message_was_queued_is_refused(propose_reminder, time_machine):
    time_machine.shift(timedelta(hours=2))

    outcome = propose_reminder(text="Water plants", dueAt="2027-01-08T11:00")

    assert outcome == ProposalOutcome(text=PAST_TIME_QUESTION)


def test_time_that_passed_before_confirm_is_refused(
    user, propose_reminder, confirm_proposal, time_machine
):
    outcome = propose_reminder(text="Water plants", dueAt="2027-01-08T11:00")
    time_machine.shift(timedelta(hours=2))

    action = confirm_proposal(outcome)

    assert (action["state"], action["error"]) == ("failed", "time_in_past")
    assert not user.reminders.exists()


def test_update_holds_the_old_and_the_new_values(reminder, propose_update):
    args = propose_update(reminder, dueAt="2027-01-09T16:00").action["args"]

    assert args["previous"]["dueAt"] == "2027-01-09T07:00:00Z"
    assert args["dueAt"] == "2027-01-09T15:00:00Z"


def test_move_to_a_day_keeps_the_clock_time(reminder, propose_update, confirm_proposal):
    confirm_proposal(propose_update(reminder, dueAt="2027-01-11"))

    reminder.refresh_from_db()
    assert reminder.due_at == TOMORROW_AT_8 + timedelta(days=2)


def test_update_keeps_an_edit_made_after_the_proposal(reminder, propose_update, confirm_proposal):
    outcome = propose_update(reminder, dueAt="2027-01-11")
    reminder.text = "Water the fern"
    reminder.save()

    confirm_proposal(outcome)

    reminder.refresh_from_db()
    assert reminder.text == "Water the fern"


def test_overdue_reminder_can_be_renamed(user, propose_update, confirm_proposal):
    reminder = ReminderFactory(user=user, due_at=YESTERDAY_AT_8)

    confirm_proposal(propose_update(reminder, text="Water the fern", dueAt="2027-01-07T08:00"))

    assert user.reminders.get().text == "Water the fern"


@pytest.mark.parametrize("done", [True, False])
def test_update_ticks_or_unticks_a_reminder(user, propose_update, confirm_proposal, done):
    reminder = ReminderFactory(user=user, due_at=YESTERDAY_AT_8, done=not done)

    confirm_proposal(propose_update(reminder, done=done))

    assert user.reminders.get().done is done


def test_ticking_changes_no_other_field(reminder, propose_update):
    args = propose_update(reminder, done=True, text="Plants").action["args"]

    assert args["text"] == reminder.text


def test_ticking_a_series_completes_one_occurrence(user, propose_update, confirm_proposal):
    reminder = ReminderFactory(user=user, due_at=YESTERDAY_AT_8, recurrence={"frequency": "daily"})

    confirm_proposal(propose_update(reminder, done=True))

    reminder.refresh_from_db()
    assert reminder.completed_through == YESTERDAY_AT_8 + timedelta(days=1)
    assert not reminder.done


def test_moving_a_done_reminder_reopens_it(user, propose_update):
    reminder = ReminderFactory(user=user, due_at=YESTERDAY_AT_8, done=True)

    assert propose_update(reminder, dueAt="2027-01-11").action["args"]["done"] is False


def test_update_without_a_difference_gets_a_question(reminder, propose_update):
    outcome = propose_update(reminder, dueAt="2027-01-09T08:00")

    assert outcome == ProposalOutcome(text=NO_CHANGE_QUESTION)


def test_confirm_deletes_the_reminder(user, reminder, propose_reminder, confirm_proposal):
    confirm_proposal(propose_reminder(operation="delete", targetId=str(reminder.id)))

    assert not user.reminders.exists()


@pytest.mark.parametrize("target_id", [None, str(uuid4())], ids=["missing", "unknown"])
def test_unresolved_target_gets_a_question(reminder, propose_reminder, target_id):
    outcome = propose_reminder(operation="delete", targetId=target_id)

    assert outcome == ProposalOutcome(text=UNKNOWN_TARGET_QUESTION)


def test_reminder_of_another_user_is_not_a_target(propose_update):
    outcome = propose_update(ReminderFactory(), done=True)

    assert outcome == ProposalOutcome(text=UNKNOWN_TARGET_QUESTION)


def test_target_deleted_before_confirm_fails_the_action(reminder, propose_update, confirm_proposal):
    outcome = propose_update(reminder, done=True)
    reminder.delete()

    action = confirm_proposal(outcome)

    assert (action["state"], action["error"]) == ("failed", "target_not_found")
