from llm.errors import LlmError

MAX_EVENT_BYTES = 2 * 1024 * 1024


class EventStreamDecoder:
    """Extracts the data of server-sent events from bytes that are split at any offset.

    It works on bytes because text line splitting also breaks at U+2028, which JSON may contain.
    """

    def __init__(self) -> None:
        self._incomplete_event = b""
        self._ended_with_carriage_return = False

    def decode_bytes(self, data: bytes) -> list[bytes]:
        """Return the data of each event that `data` completes."""
        buffer = self._incomplete_event + self._normalize_line_endings(data)
        *events, self._incomplete_event = buffer.split(b"\n\n")
        if len(self._incomplete_event) > MAX_EVENT_BYTES:
            raise LlmError(f"stream event exceeds {MAX_EVENT_BYTES} bytes")

        return [event_data for event in events if (event_data := _extract_data(event))]

    def _normalize_line_endings(self, data: bytes) -> bytes:
        if self._ended_with_carriage_return:
            data = data.removeprefix(b"\n")
        self._ended_with_carriage_return = data.endswith(b"\r")
        return data.replace(b"\r\n", b"\n").replace(b"\r", b"\n")


def _extract_data(event: bytes) -> bytes:
    lines = event.split(b"\n")
    values = [line.removeprefix(b"data:") for line in lines if line.startswith(b"data:")]
    return b"\n".join(values).strip()
