"""Writes to a streaming reply. Each is conditional, so the first one to end the reply wins."""

from typing import Any
from uuid import UUID

from django.utils import timezone

from accounts.services.quota import refund_quota
from conversations.models import STALE_REPLY_TIMEOUT, Message, MessageStatus
from conversations.services.conversations import publish_message_changes


def save_reply_progress(*, reply: Message, content: str) -> bool:
    """Return False if the reply has been stopped, replaced or deleted."""
    return _update_if_streaming(reply, content=content)


def complete_reply(
    *, user_id: UUID, reply: Message, content: str, action: dict[str, Any] | None
) -> bool:
    return _end_reply(user_id, reply, status=MessageStatus.DONE, content=content, action=action)


def stop_reply(*, user_id: UUID, reply: Message, content: str) -> None:
    _end_reply(user_id, reply, status=MessageStatus.STOPPED, content=content)


def fail_reply(*, user_id: UUID, reply: Message, content: str) -> None:
    if _end_reply(user_id, reply, status=MessageStatus.FAILED, content=content):
        refund_quota(user_id=user_id, consumed_at=reply.created_at)


def fail_stale_replies() -> None:
    """End the replies of crashed processes, which refunds their quota."""
    stale_replies = Message.objects.select_related("conversation").filter(
        status=MessageStatus.STREAMING, updated_at__lt=timezone.now() - STALE_REPLY_TIMEOUT
    )
    for reply in stale_replies:
        fail_reply(user_id=reply.conversation.user_id, reply=reply, content=reply.content)


def _end_reply(user_id: UUID, reply: Message, **changes: object) -> bool:
    is_updated = _update_if_streaming(reply, **changes)
    if is_updated:
        publish_message_changes(user_id=user_id, conversation_id=reply.conversation_id)
    return is_updated


def _update_if_streaming(reply: Message, **changes: object) -> bool:
    streaming_rows = Message.objects.filter(id=reply.id, status=MessageStatus.STREAMING)
    if not streaming_rows.update(updated_at=timezone.now(), **changes):
        return False

    for field_name, value in changes.items():
        setattr(reply, field_name, value)
    return True
