from datetime import UTC, datetime

import pytest

from assistant.actions.scheduling.recurrence_rules import (
    AMBIGUOUS_MOVE_QUESTION,
    UNSUPPORTED_RULE_QUESTION,
)
from assistant.actions.types import ProposalOutcome
from schedule.tests.factories import ReminderFactory

MONDAY_LAST_MONTH_AT_8 = datetime(2026, 12, 7, 7, tzinfo=UTC)


def build_weekly(*weekdays):
    return {"frequency": "weekly", "weekdays": list(weekdays)}


@pytest.fixture
def propose_series(propose_tool_call):
    def propose(rule, due_at="2027-01-11T08:00"):
        return propose_tool_call("set_reminder", text="Stretch", dueAt=due_at, recurrence=rule)

    return propose


@pytest.fixture
def propose_series_update(user, propose_tool_call):
    def propose(stored_recurrence, first_due_at=MONDAY_LAST_MONTH_AT_8, **arguments):
        reminder = ReminderFactory(user=user, due_at=first_due_at, recurrence=stored_recurrence)
        return propose_tool_call(
            "set_reminder", operation="update", targetId=str(reminder.id), **arguments
        )

    return propose


@pytest.mark.parametrize(
    ("rule", "expected"),
    [
        ("daily", {"frequency": "daily"}),
        ("weekly", build_weekly(1)),
        ("Weekly: Fri, Mon", build_weekly(1, 5)),
        ("monthly", {"frequency": "monthly"}),
        ("yearly", {"frequency": "yearly"}),
        ("none", None),
    ],
)
def test_rule_is_saved_as_a_recurrence(user, propose_series, confirm_proposal, rule, expected):
    confirm_proposal(propose_series(rule))

    assert user.reminders.get().recurrence == expected


@pytest.mark.parametrize("rule", ["every other Monday", "hourly", "daily until May", "weekly:"])
def test_unsupported_rule_is_refused(propose_series, rule):
    assert propose_series(rule) == ProposalOutcome(text=UNSUPPORTED_RULE_QUESTION)


@pytest.mark.parametrize(
    ("rule", "expected"),
    [("daily", "2027-01-09T07:00:00Z"), ("weekly:tue", "2027-01-12T07:00:00Z")],
)
def test_new_series_starts_at_its_first_future_occurrence(propose_series, rule, expected):
    assert propose_series(rule, "2027-01-08T08:00").action["args"]["dueAt"] == expected


def test_series_does_not_start_at_a_clock_time_shifted_by_dst(propose_series, time_machine):
    time_machine.move_to(datetime(2027, 3, 27, 12, tzinfo=UTC))

    args = propose_series("daily", "2027-03-27T02:30").action["args"]

    assert args["dueAt"] == "2027-03-29T00:30:00Z"


def test_update_shows_the_next_occurrence_as_the_old_time(propose_series_update):
    args = propose_series_update(build_weekly(1), dueAt="2027-01-11T09:00").action["args"]

    assert args["previous"]["dueAt"] == "2027-01-11T07:00:00Z"


def test_renaming_keeps_the_first_occurrence(user, propose_series_update, confirm_proposal):
    confirm_proposal(propose_series_update(build_weekly(1), text="Run"))

    assert list(user.reminders.values_list("text", "due_at")) == [("Run", MONDAY_LAST_MONTH_AT_8)]


def test_weekly_series_follows_a_move_to_another_weekday(propose_series_update):
    args = propose_series_update(build_weekly(1), dueAt="2027-01-13").action["args"]

    assert args["recurrence"] == build_weekly(3)


def test_moving_a_series_with_several_weekdays_gets_a_question(propose_series_update):
    outcome = propose_series_update(build_weekly(1, 5), dueAt="2027-01-13")

    assert outcome == ProposalOutcome(text=AMBIGUOUS_MOVE_QUESTION)


def test_new_clock_time_in_a_short_month_keeps_the_31st(propose_series_update, time_machine):
    time_machine.move_to(datetime(2027, 2, 10, tzinfo=UTC))

    outcome = propose_series_update(
        {"frequency": "monthly"}, datetime(2027, 1, 31, 7, tzinfo=UTC), dueAt="2027-02-28T10:00"
    )

    assert outcome.action["args"]["recurrence"] == {"frequency": "monthly", "monthDay": 31}


def test_ending_the_repeat_keeps_the_next_occurrence(propose_series_update):
    args = propose_series_update(build_weekly(1), recurrence="none").action["args"]

    assert (args["dueAt"], args["recurrence"]) == ("2027-01-11T07:00:00Z", None)


def test_series_made_from_a_ticked_reminder_can_be_ticked(
    user, propose_tool_call, confirm_proposal
):
    reminder = ReminderFactory(
        user=user, due_at=MONDAY_LAST_MONTH_AT_8, recurrence={"frequency": "daily"}, done=True
    )

    confirm_proposal(
        propose_tool_call("set_reminder", operation="update", targetId=str(reminder.id), done=True)
    )

    assert user.reminders.get().completed_through == datetime(2027, 1, 8, 7, tzinfo=UTC)
