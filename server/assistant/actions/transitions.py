"""State changes of a stored action.

Each one locks the message and applies only from its expected state, so a repeated or concurrent
request returns the message unchanged.
"""

from dataclasses import asdict
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from accounts.models import User
from accounts.services.users import lock_user
from assistant.actions.registry import DEFINITIONS
from assistant.actions.types import ActionOutcome, ActionStep, Confirmation
from conversations.actions import ActionState, ActionType
from conversations.models import Message
from conversations.selectors import list_messages, lock_message
from conversations.services.conversations import publish_message_changes
from core.errors import ApplicationError

# Every proposal cancels its predecessors, so more than one is open only after concurrent replies.
MAX_OPEN_PROPOSAL_COUNT = 5


def confirm_action(*, message_id: UUID, confirmation: Confirmation) -> Message:
    user = confirmation.user

    with transaction.atomic():
        # Replies and data deletion lock the user before messages; the same order avoids deadlocks.
        lock_user(user_id=user.id)
        message = _lock_action_message(user, message_id)
        if message.action["state"] != ActionState.PROPOSED:
            return message

        definition = DEFINITIONS[message.action["type"]]
        outcome = definition.execute_action(message.action["args"], confirmation)
        _update_action(user.id, message, **asdict(outcome))

    if outcome.state == ActionState.CONFIRMED and definition.complete_action:
        return _complete_action(definition.complete_action, message, confirmation)
    return message


@transaction.atomic
def cancel_action(*, user: User, message_id: UUID) -> Message:
    message = _lock_action_message(user, message_id)
    if message.action["state"] == ActionState.PROPOSED:
        _update_action(user.id, message, state=ActionState.CANCELLED)
    return message


@transaction.atomic
def record_call_result(*, user: User, message_id: UUID, error: str | None) -> Message:
    """Store what the phone reports. A call can fail before it is confirmed, but not succeed."""
    message = _lock_action_message(user, message_id)
    state = message.action["state"]
    is_expected = state == ActionState.CONFIRMED or (state == ActionState.PROPOSED and bool(error))

    if message.action["type"] == ActionType.CALL_CONTACT and is_expected:
        final_state = ActionState.FAILED if error else ActionState.DONE
        _update_action(user.id, message, state=final_state, error=error)
    return message


@transaction.atomic(savepoint=False)
def cancel_older_proposals(*, user_id: UUID, reply: Message) -> None:
    older_messages = list_messages(conversation_id=reply.conversation_id).filter(
        action__isnull=False, sequence_number__lt=reply.sequence_number
    )
    for message in older_messages.select_for_update()[:MAX_OPEN_PROPOSAL_COUNT]:
        if message.action["state"] == ActionState.PROPOSED:
            _update_action(user_id, message, state=ActionState.CANCELLED)


def _complete_action(step: ActionStep, message: Message, confirmation: Confirmation) -> Message:
    args = message.action["args"]
    try:
        outcome = step(args, confirmation)
    except ApplicationError as error:
        outcome = ActionOutcome(state=ActionState.FAILED, args=args, error=error.code)

    _update_action(confirmation.user.id, message, **asdict(outcome))
    return message


def _lock_action_message(user: User, message_id: UUID) -> Message:
    message = lock_message(user=user, message_id=message_id)
    if message.action is None:
        raise Http404(f"message {message_id} has no action")
    return message


def _update_action(user_id: UUID, message: Message, **changes: object) -> None:
    message.action = {**message.action, **changes}
    message.updated_at = timezone.now()
    # Unlike save(), update() tolerates a message that was deleted while its action ran.
    Message.objects.filter(id=message.id).update(
        action=message.action, updated_at=message.updated_at
    )
    publish_message_changes(user_id=user_id, conversation_id=message.conversation_id)
