from assistant.actions import (
    build_app,
    call_contact,
    create_event,
    device_command,
    edit_app,
    set_reminder,
)
from assistant.actions.tool_schema import build_tool_schema
from assistant.actions.types import ActionDefinition
from conversations.actions import ActionType
from llm.types import Tool

DEFINITIONS: dict[str, ActionDefinition] = {
    ActionType.SET_REMINDER: set_reminder.DEFINITION,
    ActionType.CREATE_EVENT: create_event.DEFINITION,
    ActionType.CALL_CONTACT: call_contact.DEFINITION,
    ActionType.DEVICE_COMMAND: device_command.DEFINITION,
    ActionType.BUILD_APP: build_app.DEFINITION,
    ActionType.EDIT_APP: edit_app.DEFINITION,
}

TOOLS = [
    Tool(name, definition.description, build_tool_schema(definition.arguments_serializer()))
    for name, definition in DEFINITIONS.items()
]
