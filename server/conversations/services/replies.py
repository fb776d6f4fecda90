"""Writes to a streaming reply. Each is conditional, so the first one to end the reply wins."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.services.quota import refund_quota
from conversations.models import STALE_REPLY_TIMEOUT, Message, MessageStatus
from conversations.services.conversations import publish_message_changes


@transaction.atomic
def save_reply_progress(*, contents_by_id: Mapping[UUID, str]) -> set[UUID]:
    """Return the ids of the replies that have not been ended, replaced or deleted."""
    streaming_ids = Message.objects.filter(
        id__in=contents_by_id.keys(), status=MessageStatus.STREAMING
    ).values_list("id", flat=True)

    # A skipped row is being ended or deleted. Waiting for it would delay other users' replies.
    locked_ids = list(streaming_ids.select_for_update(skip_locked=True))
    replies = [Message(id=reply_id, content=contents_by_id[reply_id]) for reply_id in locked_ids]
    Message.objects.bulk_update(replies, ["content"])
    Message.objects.filter(id__in=locked_ids).update(updated_at=timezone.now())
    return set(streaming_ids)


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
    streaming_rows = Message.objects.filter(id=reply.id, status=MessageStatus.STREAMING)
    if not streaming_rows.update(updated_at=timezone.now(), **changes):
        return False

    for field_name, value in changes.items():
        setattr(reply, field_name, value)
    publish_message_changes(user_id=user_id, conversation_id=reply.conversation_id)
    return True
