import asyncio
import logging
import time
from collections.abc import AsyncIterator
from contextlib import aclosing

from django.db import Error as DatabaseError
from django.http import Http404

from assistant.answers import store_completion
from assistant.progress_saver import ProgressSaver
from assistant.stream_events import (
    KEEP_ALIVE_COMMENT,
    encode_delta_event,
    encode_end_event,
    encode_error_event,
    encode_start_event,
)
from assistant.types import RequestContext
from conversations.models import MAX_CONTENT_LENGTH, Message
from conversations.selectors import get_message
from conversations.services.conversations import list_message_changes
from conversations.services.replies import fail_reply
from core.changes import send_changes
from core.database import run_in_database_thread
from core.errors import ApplicationError
from llm.client import LlmClient
from llm.errors import LlmError
from llm.types import CompletionEnd, CompletionRequest, FinishReason

logger = logging.getLogger(__name__)

DELTA_INTERVAL_SECONDS = 0.1
GENERATION_TIMEOUT_SECONDS = 300


class ReplyGeneration:
    """Writes one LLM reply to the database, and offers its events to the HTTP response."""

    def __init__(
        self, *, reply: Message, request: CompletionRequest, context: RequestContext
    ) -> None:
        self._reply = reply
        self._request = request
        self._context = context
        self._text = ""
        self._events: asyncio.Queue[bytes | None] = asyncio.Queue()

    async def stream_events(self) -> AsyncIterator[bytes]:
        yield encode_start_event()
        while event := await self._events.get():
            yield event

    async def generate_reply(self, client: LlmClient, saver: ProgressSaver) -> None:
        try:
            final_event = encode_end_event(await self._generate_and_store(client, saver))
        except Http404:
            final_event = encode_error_event("not_found")
        except LlmError as error:
            logger.warning("Reply %s failed: %s", self._reply.id, str(error))
            await self._store_failure()
            final_event = encode_error_event(error.code)
        except Exception:
            logger.exception("Reply %s failed", self._reply.id)
            await self._store_failure()
            final_event = encode_error_event(ApplicationError.code)

        self._events.put_nowait(final_event)
        self._events.put_nowait(None)

    async def _generate_and_store(self, client: LlmClient, saver: ProgressSaver) -> Message:
        """Return the finished or stopped reply. Raise Http404 if it was replaced or deleted."""
        user = self._context.user
        completion = asyncio.create_task(self._read_completion(client))
        try:
            # Publishing here instead of in the view keeps Redis off the path to the first token.
            await send_changes(
                list_message_changes(user_id=user.id, conversation_id=self._reply.conversation_id)
            )
            async with asyncio.timeout(GENERATION_TIMEOUT_SECONDS):
                end = await self._save_until_done(completion, saver)
        except TimeoutError as error:
            raise LlmError(f"completion exceeded {GENERATION_TIMEOUT_SECONDS} s") from error
        finally:
            completion.cancel()

        if end is None:
            return await run_in_database_thread(get_message, user=user, message_id=self._reply.id)
        return await run_in_database_thread(
            store_completion, reply=self._reply, text=self._text, end=end, context=self._context
        )

    async def _read_completion(self, client: LlmClient) -> CompletionEnd:
        async with aclosing(client.stream_completion(self._request)) as events:
            async for event in events:
                if isinstance(event, CompletionEnd):
                    return event

                accepted_text = event.text[: MAX_CONTENT_LENGTH - len(self._text)]
                self._text += accepted_text
                self._events.put_nowait(encode_delta_event(accepted_text))
                if accepted_text != event.text:
                    break

                # Tokens that arrive during the pause are parsed and sent as one delta.
                await _wait_for_next_interval()

        return CompletionEnd(FinishReason.LENGTH)

    async def _save_until_done(
        self, completion: asyncio.Task[CompletionEnd], saver: ProgressSaver
    ) -> CompletionEnd | None:
        """Save the text periodically. Return None once the row is no longer streaming."""
        while True:
            save = saver.schedule_save(self._reply.id, lambda: self._text)
            await asyncio.wait([completion, save], return_when=asyncio.FIRST_COMPLETED)
            if completion.done():
                return completion.result()
            if self._reply.id not in save.result():
                return None

            self._events.put_nowait(KEEP_ALIVE_COMMENT)

    async def _store_failure(self) -> None:
        try:
            await run_in_database_thread(
                fail_reply, user_id=self._context.user.id, reply=self._reply, content=self._text
            )
        except DatabaseError:
            logger.exception("Reply %s stays streaming until it is stale", self._reply.id)


async def _wait_for_next_interval() -> None:
    """Sleep until a multiple of DELTA_INTERVAL_SECONDS, at which every stream resumes.

    The event loop then takes the GIL from the view threads once, instead of once per stream.
    """
    now = time.monotonic()
    next_interval_index = round(now / DELTA_INTERVAL_SECONDS) + 1
    await asyncio.sleep(next_interval_index * DELTA_INTERVAL_SECONDS - now)
