from assistant.types import RequestContext


def describe_devices(context: RequestContext, *, text: str) -> str:
    return ""
