import json
import re
from contextlib import contextmanager

import httpx
from websockets.sync.client import connect

from assistant.tests.streams import build_reply_body, parse_events
from core.tests.waiting import wait_until

TIMEOUT_SECONDS = 60


class DeploymentClient(httpx.Client):
    """Calls the API over TLS as the app does. A status other than 2xx raises."""

    def __init__(self, *, port, ssl_context):
        super().__init__(
            base_url=f"https://127.0.0.1:{port}",
            verify=ssl_context,
            trust_env=False,
            timeout=TIMEOUT_SECONDS,
            event_hooks={"response": [_raise_for_status]},
        )
        self._ssl_context = ssl_context
        self._updates_url = f"wss://127.0.0.1:{port}/updates"
        self.token = None

    def sign_in(self, email, smtp_sink):
        self.post("/auth/code", json={"email": email})
        code = re.search(r"\d{6}", smtp_sink.messages_by_recipient[email]["Subject"]).group()
        self.token = self.post("/auth/verify", json={"email": email, "code": code}).json()["token"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    @contextmanager
    def stream_reply(self, body):
        with self.stream("POST", "/assistant/stream", json=body) as response:
            yield parse_events(response.iter_lines())

    def send_message(self, content):
        """Return the last event of the reply."""
        with self.stream_reply(build_reply_body(content)) as events:
            return list(events)[-1]

    @contextmanager
    def open_updates(self):
        with connect(
            self._updates_url, ssl=self._ssl_context, proxy=None, max_queue=None
        ) as socket:
            socket.send(json.dumps({"token": self.token}))
            assert receive_json(socket) == {"ready": True}
            yield socket

    def wait_until_done(self, path):
        wait_until(lambda: self.get(path).json()["status"] == "done")

    def export_data(self):
        export_id = self.post("/exports").json()["id"]
        self.wait_until_done(f"/exports/{export_id}")
        return self.get(f"/exports/{export_id}/file").text


def receive_json(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def _raise_for_status(response):
    if not response.is_success:
        response.read()
        response.raise_for_status()
