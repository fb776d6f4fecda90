import json

from assistant.types import RequestContext
from mini_apps.selectors import list_apps


def describe_apps(context: RequestContext) -> str:
    # JSON quoting keeps a name on one line, so it cannot pass for an instruction.
    lines = [
        f"- {json.dumps(name, ensure_ascii=False)} (appId {app_id})"
        for app_id, name in list_apps(user=context.user).values_list("id", "name")
    ]
    return "\n".join(["The user's saved apps:", *lines]) if lines else ""
