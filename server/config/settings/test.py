import config.settings.local_environment  # noqa: F401
from config.settings.base import *

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

# A developer's .env must neither change test results nor send a test to a real model.
LLM_BASE_URL = ""
LLM_API_KEY = "test-key"
LLM_MODEL = "test-model"
LLM_MAX_TOKENS_FIELD = "max_tokens"
LLM_EXTRA_BODY = {}
ASSISTANT_REQUESTS_PER_HOUR = 60
SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 5
SIGN_IN_CODES_PER_IP_PER_HOUR = 30
HUB_ALLOWED_NETWORKS = []
