import asyncio
from collections.abc import Callable
from uuid import UUID

from conversations.services.replies import save_reply_progress
from core.database import run_in_database_thread

SAVE_INTERVAL_SECONDS = 2


class ProgressSaver:
    """Saves running replies in batches, whose query count does not depend on their size."""

    def __init__(self) -> None:
        self._text_getters: dict[UUID, Callable[[], str]] = {}
        self._next_save: asyncio.Task[set[UUID]] | None = None

    def schedule_save(self, reply_id: UUID, get_text: Callable[[], str]) -> asyncio.Task[set[UUID]]:
        """Add a reply to the next batch, whose task returns the ids that are still streaming."""
        self._text_getters[reply_id] = get_text
        self._next_save = self._next_save or asyncio.create_task(self._save_after_interval())
        return self._next_save

    def cancel_next_save(self) -> None:
        if self._next_save:
            self._next_save.cancel()
        self._clear_batch()

    async def _save_after_interval(self) -> set[UUID]:
        await asyncio.sleep(SAVE_INTERVAL_SECONDS)
        contents_by_id = {reply_id: get_text() for reply_id, get_text in self._text_getters.items()}
        self._clear_batch()
        return await run_in_database_thread(save_reply_progress, contents_by_id=contents_by_id)

    def _clear_batch(self) -> None:
        self._text_getters = {}
        self._next_save = None
