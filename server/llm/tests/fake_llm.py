"""A scripted Chat Completions server on loopback."""

import json
import select
import threading
from collections import deque
from contextlib import suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

DONE_EVENT = b"data: [DONE]\n\n"
POLL_INTERVAL_SECONDS = 0.01


def encode_event(chunk):
    return f"data: {json.dumps(chunk)}\n\n".encode()


def encode_delta(finish_reason=None, **delta):
    return encode_event({"choices": [{"delta": delta, "finish_reason": finish_reason}]})


@dataclass
class ScriptedResponse:
    """Each of `parts` is bytes to send, or a `threading.Event` to wait for."""

    parts: list
    status: int = 200
    headers: dict = field(default_factory=dict)


class FakeLlm(ThreadingHTTPServer):
    """Sends the queued responses in order, and repeats the last one when the queue is empty."""

    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), _RequestHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.request_headers = []
        self.client_disconnected = threading.Event()
        self._queued_responses = deque()
        self._last_response = ScriptedResponse([encode_delta("stop", content="OK."), DONE_EVENT])

    def __enter__(self):
        threading.Thread(target=self.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        return self

    def __exit__(self, *exception_info):
        self.shutdown()
        self.server_close()

    def queue_stream(self, *parts):
        self._queued_responses.append(ScriptedResponse(list(parts)))

    def queue_text(self, *parts, finish_reason="stop"):
        """Each of `parts` is a text chunk, or a `threading.Event` at which the stream pauses."""
        chunks = [encode_delta(content=part) if isinstance(part, str) else part for part in parts]
        self.queue_stream(*chunks, encode_delta(finish_reason), DONE_EVENT)

    def queue_tool_call(self, name, arguments, text=None):
        function = {"name": name, "arguments": json.dumps(arguments)}
        tool_calls = [{"index": 0, "id": "call_1", "function": function}]
        self.queue_stream(
            encode_delta("tool_calls", content=text, tool_calls=tool_calls), DONE_EVENT
        )

    def queue_error(self, status, code=None, headers=None):
        body = json.dumps({"error": {"code": code, "message": "Provider message"}}).encode()
        self._queued_responses.append(
            ScriptedResponse([body], status, headers or {"retry-after-ms": "0"})
        )

    def take_response(self):
        with suppress(IndexError):
            self._last_response = self._queued_responses.popleft()
        return self._last_response


class _RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        response = self.server.take_response()
        self.server.requests.append(json.loads(body))
        self.server.request_headers.append(self.headers)

        try:
            self._send_scripted_response(response)
        except ConnectionError:
            self.server.client_disconnected.set()

    def log_message(self, *args):
        pass

    def _send_scripted_response(self, response):
        self.send_response(response.status)
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()

        for part in response.parts:
            if isinstance(part, bytes):
                self.wfile.write(part)
            else:
                self._wait_for_event(part)

    def _wait_for_event(self, event):
        while not event.is_set():
            # The request has been read, so the socket is readable only once the client closes it.
            readable, _, _ = select.select([self.connection], [], [], POLL_INTERVAL_SECONDS)
            if readable:
                raise ConnectionError("client closed the connection")
