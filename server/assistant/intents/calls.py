"""Contacts never leave the phone, so a name is recognised by its form alone."""

import re

from assistant.intents.frames import Slots
from assistant.intents.subjects import is_complete_subject
from assistant.types import RequestContext
from llm.types import ToolCall

NAME_WORD = r"[^\W\d_]+(?:[-'][^\W\d_]{2,})*"
# Any other noun after "the" may be an idiom: "call the shots".
ROLE = "babysitter|bank|boss|dentist|doctor|landlord|office|pharmacy|plumber|school|vet"
CONTACT_PATTERN = re.compile(
    rf"(?:my |the (?=(?:{ROLE})$))?"
    rf"(?P<name>(?:(?:dr|mr|mrs|ms)\.? )?{NAME_WORD}(?P<second_word> {NAME_WORD})?)"
    r"(?:'s (?:cell|mobile|phone|number)(?: phone)?(?: number)?)?",
    re.IGNORECASE,
)

NON_NAME_PATTERN = re.compile(
    # Pronouns, determiners and particles: "call me Alex", "call it off".
    r"(?:^| )(?:i|me|you|him|her|it|us|them|my|your|his|our|their|some\w*|any\w*|every\w*|nobody"
    r"|a|an|the|this|that|these|those|all|no|not|who|what|how|is|was|are|and|or|up|off|out|in|on"
    r"|of|to|for|from|by|with|at|back|again|later|soon|now|please|thanks|thank|last"
    # An emergency needs advice, not a contact search.
    r"|emergency|police|ambulance|fire"
    # Compound nouns: "call history", "phone bill".
    r"|calls?|phone|numbers?|history|logs?|forwarding|waiting|cent(?:er|re)s?|options?|signs?|stack"
    r"|sizes?|tones?|cases?|bills?|plans?|battery|charger|settings|doorbell|quality|functions?)"
    r"(?= |$)",
    re.IGNORECASE,
)


def resolve_call(slots: Slots, _context: RequestContext) -> ToolCall | None:
    match = CONTACT_PATTERN.fullmatch(slots["contact"])
    if match is None:
        return None

    name = match["name"]
    if NON_NAME_PATTERN.search(name) or not is_complete_subject(name):
        return None
    return ToolCall(name="call_contact", arguments={"contactName": name})


def resolve_dial(slots: Slots, context: RequestContext) -> ToolCall | None:
    match = CONTACT_PATTERN.fullmatch(slots["contact"])
    return resolve_call(slots, context) if match and not match["second_word"] else None
