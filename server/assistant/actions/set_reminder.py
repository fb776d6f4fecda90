"""Creates, changes, ticks and deletes reminders and alarms."""

from datetime import time
from typing import Any, cast
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from accounts.models import User
from assistant.actions.scheduling.changes import (
    ItemChange,
    ItemValues,
    execute_change,
    find_target,
    propose_change,
)
from assistant.actions.scheduling.serializers import ItemArgumentsSerializer, LocalTimeField
from assistant.actions.scheduling.time_resolution import resolve_timing
from assistant.actions.scheduling.timing import Timing
from assistant.actions.types import (
    ActionArgs,
    ActionDefinition,
    ActionOutcome,
    ClarificationError,
    Confirmation,
    Proposal,
)
from assistant.types import RequestContext
from conversations.action_serializers.schedule import SetReminderArgsSerializer
from conversations.actions import Operation
from schedule import services
from schedule.models import MAX_TITLE_LENGTH, Reminder
from schedule.selectors import list_reminders
from schedule.types import ReminderFields

DEFAULT_CLOCK_TIME = time(9, 0)
DEFAULT_ALARM_TEXT = "Alarm"
MISSING_TEXT_QUESTION = "What shall I remind you about?"


class ArgumentsSerializer(ItemArgumentsSerializer):
    text = serializers.CharField(
        required=False, max_length=MAX_TITLE_LENGTH, help_text="Short, such as: Water the plants"
    )
    dueAt = LocalTimeField(
        source="start",
        required=False,
        help_text="Local YYYY-MM-DDTHH:MM, or YYYY-MM-DD if the user gave a day but no hour.",
    )
    isAlarm = serializers.BooleanField(
        source="is_alarm", required=False, help_text="True for an alarm or a timer."
    )
    done = serializers.BooleanField(required=False, help_text="Update only: tick or untick it.")


def propose_action(arguments: dict[str, Any], context: RequestContext) -> Proposal:
    target = find_target(list_reminders(user=context.user), arguments)
    previous = _read_values(target) if target else None

    if previous is None:
        values = _resolve_new_values(arguments, context)
    elif arguments["operation"] == Operation.DELETE:
        values = previous
    else:
        values = _resolve_updated_values(arguments, previous, context)

    return propose_change(
        arguments,
        values=values,
        previous=previous,
        noun="alarm" if values.fields["is_alarm"] else "reminder",
        args_serializer=SetReminderArgsSerializer,
    )


def execute_action(args: ActionArgs, confirmation: Confirmation) -> ActionOutcome:
    return execute_change(
        args,
        user=confirmation.user,
        args_serializer=SetReminderArgsSerializer,
        save_change=_save_change,
    )


def _read_values(reminder: Reminder) -> ItemValues:
    timing = Timing(
        start=reminder.due_at, time_zone=reminder.time_zone, recurrence=reminder.recurrence
    )
    is_done = reminder.done and reminder.recurrence is None
    fields = {"text": reminder.text, "is_alarm": reminder.is_alarm, "done": is_done}
    return ItemValues(timing.advance_series(timezone.now()), fields)


def _resolve_new_values(arguments: dict[str, Any], context: RequestContext) -> ItemValues:
    is_alarm = arguments.get("is_alarm", False)
    if "text" not in arguments and not is_alarm:
        raise ClarificationError(MISSING_TEXT_QUESTION)

    timing = resolve_timing(
        arguments,
        previous=None,
        time_zone=context.time_zone,
        default_clock_time=None if is_alarm else DEFAULT_CLOCK_TIME,
    )
    text = arguments.get("text", DEFAULT_ALARM_TEXT)
    return ItemValues(timing, {"text": text, "is_alarm": is_alarm, "done": False})


def _resolve_updated_values(
    arguments: dict[str, Any], previous: ItemValues, context: RequestContext
) -> ItemValues:
    fields = {name: arguments.get(name, value) for name, value in previous.fields.items()}
    was_done = previous.fields["done"]

    # A card that ticks or unticks shows nothing else, so it must change nothing else.
    if fields["done"] != was_done and (fields["done"] or "start" not in arguments):
        return ItemValues(previous.timing, {**previous.fields, "done": fields["done"]})

    timing = resolve_timing(arguments, previous=previous.timing, time_zone=context.time_zone)
    is_moved = timing.start != previous.timing.start
    return ItemValues(timing, {**fields, "done": was_done and not is_moved})


def _save_change(user: User, change: ItemChange) -> UUID:
    fields = cast("ReminderFields", change.get_new_fields())
    if change.has_new_timing():
        fields["due_at"] = change.timing.start
        fields["time_zone"] = change.timing.time_zone
        fields["recurrence"] = change.timing.recurrence

    reminder_id = change.target_id
    if reminder_id is None:
        return services.create_reminder(user=user, fields=fields).id

    if change.operation == Operation.DELETE:
        services.delete_reminder(user=user, reminder_id=reminder_id)
    elif fields.get("done"):
        services.set_reminder_done(
            user=user, reminder_id=reminder_id, done=True, now=timezone.now()
        )
    else:
        services.update_reminder(user=user, reminder_id=reminder_id, fields=fields)
    return reminder_id


DEFINITION = ActionDefinition(
    description="Create, change, mark as done or delete a reminder, alarm or timer.",
    arguments_serializer=ArgumentsSerializer,
    invalid_arguments_question="I didn't quite get that. What is the reminder, and when is it?",
    propose_action=propose_action,
    execute_action=execute_action,
)
