from assistant.actions import call_contact
from assistant.actions.tool_schema import build_tool_schema
from assistant.actions.types import ActionDefinition
from conversations.actions import ActionType
from llm.types import Tool

DEFINITIONS: dict[str, ActionDefinition] = {
    ActionType.CALL_CONTACT: call_contact.DEFINITION,
}

TOOLS = [
    Tool(name, definition.description, build_tool_schema(definition.arguments_serializer()))
    for name, definition in DEFINITIONS.items()
]
