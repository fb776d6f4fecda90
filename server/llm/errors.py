from core.errors import ServiceUnavailableError


class LlmError(ServiceUnavailableError):
    """The completion failed. The message never quotes the provider, so it is safe to log."""

    code = "llm_unavailable"
