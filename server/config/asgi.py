import os
from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
http_application = get_asgi_application()

# Modules that import models can load only after get_asgi_application() has set Django up.
from accounts.consumers import UpdatesConsumer  # noqa: E402
from config.lifespan import handle_lifespan  # noqa: E402

# django-stubs types path() for HTTP views only.
websocket_routes: list[Any] = [path("updates", UpdatesConsumer.as_asgi())]  # type: ignore[arg-type]

application = ProtocolTypeRouter(
    {
        "http": http_application,
        "lifespan": handle_lifespan,
        "websocket": URLRouter(websocket_routes),
    }
)
