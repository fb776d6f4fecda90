from assistant.types import RequestContext


def describe_apps(context: RequestContext) -> str:
    return ""
