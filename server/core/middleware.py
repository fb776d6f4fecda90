from collections.abc import Callable
from typing import Any

from django.utils.decorators import sync_and_async_middleware
from django.views.decorators.cache import cache_control


@sync_and_async_middleware
def disable_caching(get_response: Callable[..., Any]) -> Callable[..., Any]:
    """Keep responses out of the phone's HTTP disk cache, which outlives sign-out and deletion."""
    return cache_control(no_store=True)(get_response)
