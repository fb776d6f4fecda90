import asyncio
from collections.abc import Callable, Coroutine
from typing import Any, ParamSpec

from asgiref.sync import async_to_sync

P = ParamSpec("P")


class BackgroundLoop:
    """Lets a request start network I/O without holding its database connection meanwhile."""

    def __init__(self) -> None:
        self._loop: asyncio.AbstractEventLoop | None = None

    def use_running_loop(self) -> None:
        self._loop = asyncio.get_running_loop()

    def run_function(
        self, function: Callable[P, Coroutine[Any, Any, None]], *args: P.args, **kwargs: P.kwargs
    ) -> None:
        """Start `function` on the server's loop. A worker has none, and waits for it instead."""
        if self._loop is None:
            async_to_sync(function)(*args, **kwargs)
        else:
            asyncio.run_coroutine_threadsafe(function(*args, **kwargs), self._loop)


background_loop = BackgroundLoop()
