"""Separate what an item is about from when it is due: "water plants | tomorrow at 8"."""

import re

from assistant.intents.durations import parse_delay
from assistant.intents.time_parser import MONTH, WEEKDAY, parse_time_parts
from assistant.intents.time_spelling import normalize_time_text

MAX_TIME_WORD_COUNT = 12

# A subject with one of these holds a time, a condition or a second request that was not read.
UNREAD_CLAUSE_PATTERN = re.compile(
    rf"\b(?:{WEEKDAY}s?|today|tomorrows?|yesterday|midnight|week(?:day|end)s?|oclock|\d+ [ap]m"
    r"|daily|weekly|monthly|yearly|annually|hourly|nightly|every|each|twice|repeat\w*|recurring"
    r"|(?:second|minute|hour|day|week|month|year)s|(?:an?|1|this|next) (?:hour|day|week|month|year)"
    r"|(?:at|by|from|between) \d\S*|\d+th|in the (?:morning|afternoon|evening)|at night"
    r"|january|february|march|april|june|july|august|september|october|november|december"
    r"|before|after|until|till|starting|except|unless|instead|if|when|whenever|then|also|but"
    r"|remind\w*|and (?:set|add|wake))\b|[?!;]"
)
# A subject that ends with one of these was cut in the middle of a phrase.
DANGLING_WORD_PATTERN = re.compile(
    r"\b(?:a|an|the|my|and|or|not|to|of|for|at|by|from|with|about|this|next|last|early|late"
    r"|black|good|please|thanks|for \d\S*)$"
)
# Such a subject is a question, or refers to something earlier in the conversation.
REFERENCE_PATTERN = re.compile(r"^(?:it|that|this|them|what|who|how|why|where|which|me|to)\b")
# In "remind me at ten to five to leave", the subject does not start at "five".
LEADING_NUMBER_PATTERN = re.compile(r"^\d")
SENTENCE_BREAK_PATTERN = re.compile(r"(?<!\b(?:dr|mr|ms|st))(?<!\bmrs)\. |, thank", re.IGNORECASE)
# In "catch bus 12 on Monday" and "book a table tomorrow for 4", the number is not an hour.
QUANTITY_PATTERN = re.compile(
    rf"(?:^|\bfor )\d[\d:. ]*+(?!(?:[ap]m|oclock|st|nd|rd|th|{MONTH})\b|-|min|hour)"
)


def split_trailing_time(text: str) -> tuple[str, str]:
    """Split `text` before the longest time expression that ends it, which may be empty."""
    words = text.split()
    for index in range(max(0, len(words) - MAX_TIME_WORD_COUNT), len(words)):
        time_text = " ".join(words[index:])
        if parse_delay(time_text) or parse_time_parts(time_text):
            if QUANTITY_PATTERN.search(normalize_time_text(time_text)):
                break
            return " ".join(words[:index]).rstrip(" ,"), time_text
    return text, ""


def is_complete_subject(subject: str) -> bool:
    normalized_subject = normalize_time_text(subject)
    return bool(normalized_subject) and not (
        SENTENCE_BREAK_PATTERN.search(subject)
        or UNREAD_CLAUSE_PATTERN.search(normalized_subject)
        or DANGLING_WORD_PATTERN.search(normalized_subject)
        or REFERENCE_PATTERN.search(normalized_subject)
        or LEADING_NUMBER_PATTERN.search(normalized_subject)
    )


def format_title(subject: str) -> str:
    """Return `subject` without a leading article and with a capital first letter."""
    title = re.sub(r"^(?:a|an|the|my) ", "", subject, flags=re.IGNORECASE)
    return title[:1].upper() + title[1:]
