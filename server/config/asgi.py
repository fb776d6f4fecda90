import os

import django
from channels.routing import ProtocolTypeRouter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django.setup(set_prefix=False)

# Modules that import models can load only after django.setup().
from accounts.consumers import UpdatesConsumer  # noqa: E402
from config.lifespan import handle_lifespan  # noqa: E402
from core.asgi_handler import BoundedASGIHandler  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BoundedASGIHandler(),
        "lifespan": handle_lifespan,
        "websocket": UpdatesConsumer.as_asgi(),
    }
)
