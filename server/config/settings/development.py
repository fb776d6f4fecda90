"""Settings for `npm run dev`, which needs no service but PostgreSQL."""

import config.settings.local_environment  # noqa: F401
from config.settings.base import *

# A phone reaches the server by its LAN address, and the preview runs on another port.
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Content-Disposition", "Retry-After"]
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

BROKER_DIRECTORY = DATA_DIRECTORY / "broker"
BROKER_DIRECTORY.mkdir(parents=True, exist_ok=True)
CELERY_BROKER_URL = "filesystem://"
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "data_folder_in": str(BROKER_DIRECTORY),
    "data_folder_out": str(BROKER_DIRECTORY),
    "control_folder": str(DATA_DIRECTORY / "broker-control"),
    "polling_interval": 0.1,
}
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
