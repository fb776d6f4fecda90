"""Creates, changes and deletes calendar events."""

from dataclasses import asdict, replace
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
from conversations.action_serializers.schedule import (
    EventChangeSerializer,
    OverlappingEventSerializer,
)
from conversations.actions import Operation
from schedule import services
from schedule.errors import EventTooLongToRepeatError, InvalidTimeRangeError
from schedule.models import MAX_ALARM_MINUTES, MAX_TITLE_LENGTH, Event
from schedule.selectors import list_events, list_overlapping_events
from schedule.types import EventFields, Occurrence

MAX_OVERLAP_COUNT = 3

MISSING_TITLE_QUESTION = "What shall I call the event?"
END_BEFORE_START_QUESTION = "That would end before it starts. When should it start and end?"
TOO_LONG_TO_REPEAT_QUESTION = "That lasts too long to repeat so often. When should each one end?"


class ArgumentsSerializer(ItemArgumentsSerializer):
    title = serializers.CharField(required=False, max_length=MAX_TITLE_LENGTH)
    start = LocalTimeField(
        required=False,
        help_text=(
            "Local YYYY-MM-DDTHH:MM. Use YYYY-MM-DD for an all-day event, or to move an event to "
            "another day at the same time."
        ),
    )
    end = LocalTimeField(
        required=False,
        help_text="Like start; the last day of an all-day event. A moved event keeps its length.",
    )
    allDay = serializers.BooleanField(source="all_day", required=False)
    alarmMinutesBefore = serializers.IntegerField(
        source="alarm_minutes_before",
        required=False,
        min_value=0,
        max_value=MAX_ALARM_MINUTES,
        help_text="Only if the user wants an alert. 0 alerts at the start.",
    )
    removeAlarm = serializers.BooleanField(
        source="remove_alarm", required=False, help_text="Update only: turn the alert off."
    )


def propose_action(arguments: dict[str, Any], context: RequestContext) -> Proposal:
    target = find_target(list_events(user=context.user), arguments)
    previous = _read_values(target) if target else None

    if previous and arguments["operation"] == Operation.DELETE:
        values = previous
    else:
        values = _resolve_values(arguments, previous, context)

    proposal = propose_change(
        arguments,
        values=values,
        previous=previous,
        noun="event",
        args_serializer=EventChangeSerializer,
    )

    keeps_timing = previous is not None and values.timing == previous.timing
    overlaps = [] if keeps_timing else _list_overlaps(values.timing, target, context)
    overlap_args = OverlappingEventSerializer(overlaps, many=True).data
    return replace(proposal, args={**proposal.args, "overlaps": overlap_args})


def execute_action(args: ActionArgs, confirmation: Confirmation) -> ActionOutcome:
    return execute_change(
        args,
        user=confirmation.user,
        args_serializer=EventChangeSerializer,
        save_change=_save_change,
    )


def _read_values(event: Event) -> ItemValues:
    timing = Timing(
        start=event.start,
        end=event.end,
        all_day=event.all_day,
        time_zone=event.time_zone,
        recurrence=event.recurrence,
    )
    fields = {"title": event.title, "alarm_minutes_before": event.alarm_minutes_before}
    return ItemValues(timing.advance_series(timezone.now()), fields)


def _resolve_values(
    arguments: dict[str, Any], previous: ItemValues | None, context: RequestContext
) -> ItemValues:
    defaults = previous.fields if previous else {"title": None, "alarm_minutes_before": None}
    fields = {name: arguments.get(name, default) for name, default in defaults.items()}
    if fields["title"] is None:
        raise ClarificationError(MISSING_TITLE_QUESTION)
    if arguments.get("remove_alarm"):
        fields["alarm_minutes_before"] = None

    timing = resolve_timing(
        arguments, previous=previous.timing if previous else None, time_zone=context.time_zone
    )
    _validate_timing(timing)
    return ItemValues(timing, fields)


def _validate_timing(timing: Timing) -> None:
    try:
        services.validate_event_times(
            start=timing.start, end=timing.end, all_day=timing.all_day, recurrence=timing.recurrence
        )
    except EventTooLongToRepeatError as error:
        raise ClarificationError(TOO_LONG_TO_REPEAT_QUESTION) from error
    except InvalidTimeRangeError as error:
        raise ClarificationError(END_BEFORE_START_QUESTION) from error


def _list_overlaps(
    timing: Timing, target: Event | None, context: RequestContext
) -> list[Occurrence]:
    if timing.all_day:
        return []

    return list_overlapping_events(
        user=context.user,
        start=timing.start,
        end=timing.end,
        time_zone=context.time_zone,
        limit=MAX_OVERLAP_COUNT,
        excluded_event_id=target.id if target else None,
    )


def _save_change(user: User, change: ItemChange) -> UUID:
    timing_fields = asdict(change.timing) if change.has_new_timing() else {}
    fields = cast("EventFields", change.get_new_fields() | timing_fields)

    if change.target_id is None:
        return services.create_event(user=user, fields=fields).id

    if change.operation == Operation.DELETE:
        services.delete_event(user=user, event_id=change.target_id)
    else:
        services.update_event(user=user, event_id=change.target_id, fields=fields)
    return change.target_id


DEFINITION = ActionDefinition(
    description="Create, change, move or delete a calendar event.",
    arguments_serializer=ArgumentsSerializer,
    invalid_arguments_question="I didn't quite get that. What is the event, and when is it?",
    propose_action=propose_action,
    execute_action=execute_action,
)
