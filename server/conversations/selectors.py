from itertools import islice
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from accounts.models import User
from conversations.models import Conversation, Message

MAX_SEARCHED_CONVERSATION_COUNT = 2000
MAX_SEARCH_RESULT_COUNT = 50


def list_conversations(*, user: User) -> QuerySet[Conversation]:
    messages = Message.objects.filter(conversation=OuterRef("id")).order_by("-sequence_number")
    return user.conversations.annotate(
        last_message_content=Subquery(messages.values("content")[:1])
    ).order_by("-updated_at")


def search_conversations(*, user: User, query: str) -> QuerySet[Conversation]:
    """Match `query` against recent titles in Python, since the database holds only ciphertext."""
    conversations = list_conversations(user=user)
    titles = conversations.values_list("id", "title")[:MAX_SEARCHED_CONVERSATION_COUNT]
    matching_ids = (
        conversation_id for conversation_id, title in titles if query.casefold() in title.casefold()
    )
    return conversations.filter(id__in=list(islice(matching_ids, MAX_SEARCH_RESULT_COUNT)))


def get_conversation(*, user: User, conversation_id: UUID) -> Conversation:
    return get_object_or_404(list_conversations(user=user), id=conversation_id)


def list_messages(*, conversation_id: UUID) -> QuerySet[Message]:
    """Return the messages newest first. The caller has checked who owns the conversation."""
    return Message.objects.filter(conversation_id=conversation_id).order_by("-sequence_number")


def get_message(*, user: User, message_id: UUID) -> Message:
    return get_object_or_404(filter_own_messages(user=user), id=message_id)


def lock_message(*, user: User, message_id: UUID) -> Message:
    """Return the message under a row lock, which is held until the current transaction ends."""
    messages = filter_own_messages(user=user).select_for_update(of=["self"])
    return get_object_or_404(messages, id=message_id)


def filter_own_messages(*, user: User) -> QuerySet[Message]:
    return Message.objects.filter(conversation__user=user)
