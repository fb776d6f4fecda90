import asyncio
from contextvars import Context

from assistant.generation import ReplyGeneration
from assistant.progress_saver import ProgressSaver
from llm.client import LlmClient


class GenerationRunner:
    """Runs generations as tasks that outlive their requests, over one pool of LLM connections.

    A locked phone aborts its request, and the reply must still be there when the user returns.
    """

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()
        self._client: LlmClient | None = None
        self._saver = ProgressSaver()

    async def start_generation(self, generation: ReplyGeneration) -> None:
        self._client = self._client or LlmClient()
        # An empty context detaches the task from the thread that asgiref ends with the request.
        task = asyncio.create_task(
            generation.generate_reply(self._client, self._saver), context=Context()
        )
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def shut_down(self) -> None:
        """Wait for the running generations, then close the LLM connections."""
        await asyncio.gather(*self._tasks)
        self._saver.cancel_next_save()
        if self._client:
            await self._client.close()
            self._client = None


generation_runner = GenerationRunner()
