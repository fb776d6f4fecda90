"""What the LLM is told about actions, as plain text because providers differ on tool messages."""

import json

from conversations.actions import StoredAction

ACTION_INSTRUCTIONS = (
    "To act for the user, call one tool and write no text beside it. The app shows a card, and "
    "nothing happens until the user confirms that card, so do not ask for confirmation yourself "
    "and never say that something is done. Ask for a missing time instead of inventing one. "
    "To change a proposal that is not confirmed yet, call its tool again with all its arguments. "
    "Lines that start with [action] are the app's record of earlier tool calls and their states. "
    "Never write such a line, and never show an id to the user."
)

RESULT_ID_NAMES = ("targetId", "appId")


def describe_action(action: StoredAction) -> str:
    """Return one line with the tool call behind `action`, its state and the id of its item."""
    record = {
        "tool": action["type"],
        "arguments": action["toolArguments"],
        "state": action["state"],
        "error": action["error"],
        **{name: action["args"].get(name) for name in RESULT_ID_NAMES},
    }
    present_values = {name: value for name, value in record.items() if value is not None}
    return f"[action] {json.dumps(present_values, ensure_ascii=False)}"
