import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
http_application = get_asgi_application()

# Modules that import models can load only after get_asgi_application() has set Django up.
from accounts.consumers import UpdatesConsumer  # noqa: E402
from config.lifespan import handle_lifespan  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": http_application,
        "lifespan": handle_lifespan,
        "websocket": UpdatesConsumer.as_asgi(),
    }
)
