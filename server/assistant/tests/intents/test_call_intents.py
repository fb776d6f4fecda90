import pytest

from assistant.intents.matching import match_intent
from llm.types import ToolCall


@pytest.mark.parametrize(
    ("text", "contact_name"),
    [
        ("call Sam", "Sam"),
        ("Please call Zoë O'Neill for me.", "Zoë O'Neill"),
        ("can you ring my mum?", "mum"),
        ("give Dr. Weber a call", "Dr. Weber"),
        ("call the dentist", "dentist"),
        ("dial Sam's number", "Sam"),
    ],
)
def test_call_request_passes_the_name(context, text, contact_name):
    tool_call = match_intent(text=text, context=context)

    assert tool_call == ToolCall("call_contact", {"contactName": contact_name})


@pytest.mark.parametrize(
    "text",
    [
        "call me Alex",
        "call it a day",
        "ring size chart",
        "call of duty",
        "call the shots",
        "call an ambulance",
        "call 112",
        "call Sam tomorrow",
        "call Sam and Ada",
        "don't call Sam",
    ],
)
def test_sentence_that_names_no_single_contact_does_not_match(context, text):
    assert match_intent(text=text, context=context) is None
