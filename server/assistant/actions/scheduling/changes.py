"""The creation, update or deletion of one item, between its proposal and its confirmation."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404
from django.utils import timezone
from rest_framework.serializers import Serializer

from accounts.models import User
from assistant.actions.scheduling.timing import Timing
from assistant.actions.types import ActionArgs, ActionOutcome, ClarificationError, Proposal
from conversations.actions import ActionState, Operation
from schedule.models import Event, Reminder

ItemT = TypeVar("ItemT", Event, Reminder)

OPERATION_VERBS = {Operation.CREATE: "add", Operation.UPDATE: "change", Operation.DELETE: "delete"}

UNKNOWN_TARGET_QUESTION = "I couldn't find that in your calendar. Which one do you mean?"
NO_CHANGE_QUESTION = "It is already like that. What would you like to change?"


@dataclass(frozen=True)
class ItemValues:
    """`fields` holds the model fields that `timing` does not."""

    timing: Timing
    fields: dict[str, Any]


@dataclass(frozen=True, kw_only=True)
class ItemChange(ItemValues):
    """The new values of an item. `target_id` and `previous` are None for a new item."""

    operation: Operation
    target_id: UUID | None
    previous: ItemValues | None

    def has_new_timing(self) -> bool:
        return self.previous is None or self.timing != self.previous.timing

    def get_new_fields(self) -> dict[str, Any]:
        """Return only what the card changes, so that other edits since the proposal are kept."""
        if self.previous is None:
            return dict(self.fields)
        return dict(self.fields.items() - self.previous.fields.items())


def find_target(items: QuerySet[ItemT], arguments: dict[str, Any]) -> ItemT | None:
    """Return the one of `items` that `arguments` update or delete, or None for a creation."""
    if arguments["operation"] == Operation.CREATE:
        return None

    target_id = arguments.get("target_id")
    target = items.filter(id=target_id).first() if target_id else None
    if target is None:
        raise ClarificationError(UNKNOWN_TARGET_QUESTION)
    return target


def propose_change(
    arguments: dict[str, Any],
    *,
    values: ItemValues,
    previous: ItemValues | None,
    noun: str,
    args_serializer: type[Serializer[Any]],
) -> Proposal:
    operation = Operation(arguments["operation"])
    if operation == Operation.UPDATE and values == previous:
        raise ClarificationError(NO_CHANGE_QUESTION)

    change = ItemChange(
        timing=values.timing,
        fields=values.fields,
        operation=operation,
        target_id=arguments["target_id"] if previous else None,
        previous=previous,
    )
    text = f"Shall I {OPERATION_VERBS[operation]} this {noun}?"
    return Proposal(text=text, args=args_serializer(change).data)


def execute_change(
    args: ActionArgs,
    *,
    user: User,
    args_serializer: type[Serializer[Any]],
    save_change: Callable[[User, ItemChange], UUID],
) -> ActionOutcome:
    """Check the stored `args` again and pass them to `save_change`, which returns the item's id."""
    change = _decode_change(args_serializer().run_validation(args))

    has_new_start = change.previous is None or change.timing.start != change.previous.timing.start
    if has_new_start and change.timing.is_past(timezone.now()):
        return ActionOutcome(state=ActionState.FAILED, args=args, error="time_in_past")

    try:
        item_id = save_change(user, change)
    except Http404:
        return ActionOutcome(state=ActionState.FAILED, args=args, error="target_not_found")
    return ActionOutcome(state=ActionState.DONE, args={**args, "targetId": str(item_id)})


def _decode_change(data: dict[str, Any]) -> ItemChange:
    previous = data["previous"]
    return ItemChange(
        timing=Timing(**data["timing"]),
        fields=data["fields"],
        operation=data["operation"],
        target_id=data["target_id"],
        previous=ItemValues(Timing(**previous["timing"]), previous["fields"]) if previous else None,
    )
