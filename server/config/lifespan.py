import gc
from importlib import import_module

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, LifespanScope
from django.conf import settings

from assistant.generation_runner import generation_runner
from core.background_loop import background_loop


async def handle_lifespan(
    _scope: LifespanScope, receive: ASGIReceiveCallable, send: ASGISendCallable
) -> None:
    """Load the views before the first request, and let running replies finish at shutdown."""
    await receive()
    background_loop.use_running_loop()
    import_module(settings.ROOT_URLCONF)
    # Full garbage collections then skip the loaded modules, instead of pausing every stream.
    gc.freeze()
    await send({"type": "lifespan.startup.complete"})

    await receive()
    await generation_runner.shut_down()
    await send({"type": "lifespan.shutdown.complete"})
