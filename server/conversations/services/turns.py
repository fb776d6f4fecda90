"""A turn is one user message and the assistant's reply to it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import IntegrityError, transaction
from django.http import Http404
from django.utils import timezone

from accounts.models import User
from accounts.services.quota import consume_locked_quota
from accounts.services.users import lock_user
from conversations.actions import was_confirmed
from conversations.errors import ReplyNotReplaceableError
from conversations.models import (
    MAX_TITLE_LENGTH,
    Conversation,
    Message,
    MessageRole,
    MessageStatus,
)
from conversations.selectors import get_message, list_messages, lock_message
from core.errors import ConflictError

MAX_HISTORY_MESSAGE_COUNT = 20


@dataclass(frozen=True, kw_only=True)
class TurnRequest:
    conversation_id: UUID
    message_id: UUID
    reply_id: UUID
    content: str
    composed_at: datetime


@dataclass(frozen=True)
class Turn:
    """`history` runs from oldest to newest and ends with the message that `reply` answers."""

    history: list[Message]
    reply: Message


@dataclass(frozen=True)
class RepeatedTurn:
    reply: Message


@transaction.atomic
def start_turn(*, user: User, request: TurnRequest) -> Turn | RepeatedTurn:
    """Store the user's message and an empty streaming reply, once per `reply_id`."""
    locked_user = lock_user(user_id=user.id)
    stored_ids = set(
        Message.objects.filter(
            conversation_id=request.conversation_id, id__in=[request.message_id, request.reply_id]
        ).values_list("id", flat=True)
    )
    if request.reply_id in stored_ids:
        return RepeatedTurn(get_message(user=user, message_id=request.reply_id))

    _touch_or_create_conversation(user=user, request=request)
    try:
        if request.message_id in stored_ids:
            return _replace_reply(locked_user=locked_user, request=request)
        consume_locked_quota(locked_user=locked_user)
        return _append_turn(request)
    except IntegrityError as error:
        raise ConflictError("messageId or replyId is in use in another conversation") from error


def _touch_or_create_conversation(*, user: User, request: TurnRequest) -> None:
    conversations = Conversation.objects.filter(id=request.conversation_id, user=user)
    if conversations.update(updated_at=timezone.now()):
        return

    title = " ".join(request.content.split())[:MAX_TITLE_LENGTH]
    try:
        Conversation.objects.create(id=request.conversation_id, user=user, title=title)
    except IntegrityError as error:
        raise Http404(f"user has no conversation {request.conversation_id}") from error


def _append_turn(request: TurnRequest) -> Turn:
    history = _load_history(request.conversation_id)
    message = Message(
        id=request.message_id,
        conversation_id=request.conversation_id,
        sequence_number=history[-1].sequence_number + 1 if history else 0,
        role=MessageRole.USER,
        content=request.content,
        status=MessageStatus.DONE,
        created_at=request.composed_at,
    )
    reply = _build_reply(message=message, reply_id=request.reply_id)

    Message.objects.bulk_create([message, reply])
    return Turn([*history, message], reply)


def _replace_reply(*, locked_user: User, request: TurnRequest) -> Turn:
    *history, last_message = _load_history(request.conversation_id)
    if not history or history[-1].id != request.message_id:
        raise ReplyNotReplaceableError(f"message {request.message_id} is not the last user message")

    previous_reply = lock_message(user=locked_user, message_id=last_message.id)
    if previous_reply.action and was_confirmed(previous_reply.action):
        raise ReplyNotReplaceableError(f"action of reply {previous_reply.id} was confirmed")

    # A stale reply has not been refunded yet, so its replacement takes over its quota.
    if not previous_reply.is_stale:
        consume_locked_quota(locked_user=locked_user)

    previous_reply.delete()
    reply = _build_reply(message=history[-1], reply_id=request.reply_id)
    reply.save(force_insert=True)
    return Turn(history, reply)


def _load_history(conversation_id: UUID) -> list[Message]:
    messages = list_messages(conversation_id=conversation_id)[:MAX_HISTORY_MESSAGE_COUNT]
    return list(messages)[::-1]


def _build_reply(*, message: Message, reply_id: UUID) -> Message:
    return Message(
        id=reply_id,
        conversation_id=message.conversation_id,
        sequence_number=message.sequence_number + 1,
        role=MessageRole.ASSISTANT,
        status=MessageStatus.STREAMING,
    )
