from assistant.types import RequestContext


def describe_schedule(context: RequestContext) -> str:
    return ""
