from typing import Any

from rest_framework import serializers

from conversations.action_serializers import ActionField
from conversations.models import (
    MAX_CONTENT_LENGTH,
    MAX_TITLE_LENGTH,
    Conversation,
    Message,
    MessageStatus,
)

MAX_PREVIEW_LENGTH = 160


class ConversationSerializer(serializers.ModelSerializer[Conversation]):
    preview = serializers.SerializerMethodField(help_text="Start of the last message's Markdown.")

    class Meta:
        model = Conversation
        fields = ["id", "title", "preview", "createdAt", "updatedAt"]
        extra_kwargs = {
            "createdAt": {"source": "created_at"},
            "updatedAt": {"source": "updated_at"},
        }

    def get_preview(self, conversation: Any) -> str:
        return (conversation.last_message_content or "")[:MAX_PREVIEW_LENGTH]


class ConversationSearchSerializer(serializers.Serializer[Any]):
    query = serializers.CharField(max_length=MAX_TITLE_LENGTH)


class MessageSerializer(serializers.ModelSerializer[Message]):
    conversationId = serializers.UUIDField(source="conversation_id", read_only=True)
    action = ActionField(allow_null=True, read_only=True)
    status = serializers.ChoiceField(
        MessageStatus.choices, source="effective_status", read_only=True
    )

    class Meta:
        model = Message
        fields = ["id", "conversationId", "role", "content", "action", "status", "createdAt"]
        read_only_fields = ["role", "content"]
        extra_kwargs = {"createdAt": {"source": "created_at"}}


class StopMessageSerializer(serializers.Serializer[Any]):
    content = serializers.CharField(
        max_length=MAX_CONTENT_LENGTH,
        allow_blank=True,
        trim_whitespace=False,
        help_text="The text displayed when the user pressed Stop.",
    )
