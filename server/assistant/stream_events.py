"""Encodes the server-sent events that `assistant.serializers` describes."""

import json

from conversations.models import Message
from conversations.serializers import MessageSerializer

KEEP_ALIVE_COMMENT = b":\n\n"
# iOS can hold back roughly the first 500 bytes of a response.
PADDING_COMMENT = b":" + b" " * 1024 + b"\n\n"
# Shared, because a new serializer spends longer building its fields than serializing a message.
MESSAGE_SERIALIZER = MessageSerializer()


def encode_start_event() -> bytes:
    return PADDING_COMMENT + _encode_event({"type": "start"})


def encode_delta_event(text: str) -> bytes:
    return _encode_event({"type": "delta", "text": text})


def encode_end_event(reply: Message) -> bytes:
    return _encode_event({"type": "end", "message": MESSAGE_SERIALIZER.to_representation(reply)})


def encode_error_event(code: str) -> bytes:
    return _encode_event({"type": "error", "code": code})


def _encode_event(event: dict[str, object]) -> bytes:
    return f"data: {json.dumps(event)}\n\n".encode()
