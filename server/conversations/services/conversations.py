from uuid import UUID

from django.db import transaction

from accounts.services.users import lock_user
from conversations.models import Conversation
from core.changes import Change, Resource, publish_change, publish_changes


def rename_conversation(*, conversation: Conversation, title: str) -> Conversation:
    conversation.title = title
    Conversation.objects.filter(id=conversation.id).update(title=title)
    publish_change(user_id=conversation.user_id, resource=Resource.CONVERSATIONS)
    return conversation


@transaction.atomic
def delete_conversation(*, conversation: Conversation) -> None:
    # The lock keeps a concurrent send from adding messages between the two deletions.
    lock_user(user_id=conversation.user_id)
    publish_message_changes(user_id=conversation.user_id, conversation_id=conversation.id)
    conversation.messages.all().delete()
    conversation.delete()


def publish_message_changes(*, user_id: UUID, conversation_id: UUID) -> None:
    publish_changes(list_message_changes(user_id=user_id, conversation_id=conversation_id))


def list_message_changes(*, user_id: UUID, conversation_id: UUID) -> list[Change]:
    """A changed message also invalidates the conversation list, which previews it."""
    return [
        Change(user_id, Resource.MESSAGES, conversation_id),
        Change(user_id, Resource.CONVERSATIONS),
    ]
