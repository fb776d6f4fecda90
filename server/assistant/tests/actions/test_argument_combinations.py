from datetime import UTC, date, datetime

import pytest
from django.db import transaction
from hypothesis import given
from hypothesis import strategies as st

from assistant.actions.registry import DEFINITIONS
from assistant.actions.types import Confirmation
from schedule.tests.factories import EventFactory, ReminderFactory

FIRST_DAY = datetime(2026, 12, 31, tzinfo=UTC)
LAST_DAY = datetime(2027, 1, 2, tzinfo=UTC)
MONTHLY = {"frequency": "monthly"}

DAYS = st.dates(date(2027, 1, 1), date(2200, 1, 1))
LOCAL_TIMES = (DAYS | st.builds(datetime.combine, DAYS, st.times())).map(str)
ARGUMENTS = st.fixed_dictionaries(
    {"operation": st.sampled_from(["create", "update"])},
    optional={
        **dict.fromkeys(["title", "text"], st.text()),
        **dict.fromkeys(["start", "end", "dueAt"], LOCAL_TIMES),
        **dict.fromkeys(["allDay", "isAlarm", "done", "removeAlarm"], st.booleans()),
        "recurrence": st.sampled_from(["none", "daily", "weekly:tue,sun", "monthly", "yearly"]),
    },
)


@pytest.mark.parametrize(
    ("tool_name", "factory", "fields"),
    [
        ("set_reminder", ReminderFactory, {"due_at": FIRST_DAY, "done": True}),
        ("set_reminder", ReminderFactory, {"due_at": FIRST_DAY, "recurrence": MONTHLY}),
        ("create_event", EventFactory, {"start": FIRST_DAY, "end": LAST_DAY, "all_day": True}),
        ("create_event", EventFactory, {"start": FIRST_DAY, "recurrence": MONTHLY}),
    ],
)
def test_any_arguments_give_a_question_or_an_action_that_succeeds(
    user, propose_tool_call, tool_name, factory, fields
):
    target = factory(user=user, **fields)
    execute_action = DEFINITIONS[tool_name].execute_action

    @given(ARGUMENTS)
    @transaction.atomic
    def check_arguments(arguments):
        outcome = propose_tool_call(tool_name, targetId=str(target.id), **arguments)

        if outcome.action:
            assert execute_action(outcome.action["args"], Confirmation(user, [])).state == "done"
        else:
            assert outcome.text.endswith("?")
        transaction.set_rollback(True)

    check_arguments()
