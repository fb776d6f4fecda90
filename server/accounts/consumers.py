import asyncio
import json
from typing import Any

from channels.exceptions import DenyConnection
from channels.generic.websocket import AsyncWebsocketConsumer

from accounts.models import Session
from accounts.services.sessions import resume_session
from core.changes import get_group_name
from core.database import run_in_database_thread

UPDATES_PATH = "/updates"
AUTHENTICATION_TIMEOUT_SECONDS = 10
# The channel layer drops a group member after 24 hours; reconnecting renews the membership.
MAX_CONNECTION_SECONDS = 12 * 60 * 60
UNAUTHORIZED_CLOSE_CODE = 4401
TIMEOUT_CLOSE_CODE = 4408


class UpdatesConsumer(AsyncWebsocketConsumer):
    """Forwards a user's invalidations to a socket whose first message was `{"token": ...}`."""

    token = ""
    close_timer: asyncio.Task[None]

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        self.close_timer = asyncio.create_task(self._close_after(AUTHENTICATION_TIMEOUT_SECONDS))
        try:
            await super().__call__(*args, **kwargs)
        finally:
            # Channels does not call disconnect() when the channel layer fails.
            self.close_timer.cancel()

    async def connect(self) -> None:
        if self.scope["path"] != UPDATES_PATH:
            raise DenyConnection
        await self.accept()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token:
            return

        self.token = _parse_token(text_data or "")
        self.close_timer.cancel()
        if session := await self._authenticate_or_close():
            await self._subscribe(session)

    async def forward_changes(self, event: dict[str, Any]) -> None:
        for message in event["messages"]:
            await self.send(message)

    async def verify_session(self, event: dict[str, Any]) -> None:
        await self._authenticate_or_close()

    async def _authenticate_or_close(self) -> Session | None:
        session = await run_in_database_thread(resume_session, token=self.token)
        if session is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
        return session

    async def _subscribe(self, session: Session) -> None:
        group_name = get_group_name(session.user_id)
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Channels leaves every group in `groups` on disconnect.
        self.groups = [group_name]

        self.close_timer = asyncio.create_task(self._close_after(MAX_CONNECTION_SECONDS))
        await self.send(json.dumps({"ready": True}))

    async def _close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(TIMEOUT_CLOSE_CODE)


def _parse_token(text: str) -> str:
    """Return the token in the message `text`, or an empty string if it is malformed."""
    try:
        token = json.loads(text)["token"]
    except (ValueError, TypeError, KeyError, RecursionError):
        return ""
    return token if isinstance(token, str) and token.isascii() else ""
