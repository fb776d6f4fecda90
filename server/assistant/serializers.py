from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from assistant.types import InputMode
from conversations.models import MAX_CONTENT_LENGTH
from conversations.serializers import MessageSerializer
from core.serializers import InstantField, TimeZoneField


class ReplySerializer(serializers.Serializer[Any]):
    conversationId = serializers.UUIDField(source="conversation_id")
    messageId = serializers.UUIDField(source="message_id")
    replyId = serializers.UUIDField(source="reply_id")
    content = serializers.CharField(max_length=MAX_CONTENT_LENGTH)
    timeZone = TimeZoneField(source="time_zone")
    composedAt = InstantField(source="composed_at")
    inputMode = serializers.ChoiceField([mode.value for mode in InputMode], source="input_mode")
    uses24HourClock = serializers.BooleanField(source="uses_24_hour_clock", default=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["reply_id"] == attrs["message_id"]:
            raise serializers.ValidationError({"replyId": "Must differ from messageId."})
        return attrs


class StreamStartEventSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["start"])


class StreamDeltaEventSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["delta"])
    text = serializers.CharField()


class StreamEndEventSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["end"])
    message = MessageSerializer()


class StreamErrorEventSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["error"])
    code = serializers.CharField()


STREAM_EVENT_SCHEMA = PolymorphicProxySerializer(
    component_name="StreamEvent",
    serializers={
        "start": StreamStartEventSerializer,
        "delta": StreamDeltaEventSerializer,
        "end": StreamEndEventSerializer,
        "error": StreamErrorEventSerializer,
    },
    resource_type_field_name="type",
)
