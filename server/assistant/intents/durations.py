import re
from datetime import timedelta

from assistant.intents.time_spelling import normalize_numbers

FRACTIONS = (
    (r"\b(?:a )?half (?:an )?hour", "30 minutes"),
    (r"\b(?:a )?quarter (?:of an )?hour", "15 minutes"),
    (r"\b(?:and a half hours?|hours? and a half)", "hours 30 minutes"),
    (r"\b(?:and a half minutes?|minutes? and a half)", "minutes 30 seconds"),
    (r"\ban? ", "1 "),
)

DURATION_PATTERN = re.compile(
    r"(?:(?P<hours>\d{1,3}(?:\.\d{1,2})?) ?(?:hours?|hrs?|h)(?: and | |$))?"
    r"(?:(?P<minutes>\d{1,4}) ?(?:minutes?|mins?)(?: and | |$))?"
    r"(?:(?P<seconds>\d{1,4}) ?(?:seconds?|secs?))?"
)
DELAY_PATTERN = re.compile(
    r"(?:in |for )?(.+) (?:from now|later)|(?:in|after) (.+?)(?:'? time)?", re.IGNORECASE
)


def parse_duration(text: str) -> timedelta | None:
    """Parse a positive length of time, such as "an hour and a half"."""
    normalized_text = normalize_numbers(text)
    for pattern, replacement in FRACTIONS:
        normalized_text = re.sub(pattern, replacement, normalized_text)

    match = DURATION_PATTERN.fullmatch(normalized_text)
    if match is None:
        return None

    amounts = {unit: float(amount) for unit, amount in match.groupdict("0").items()}
    return timedelta(**amounts) or None


def parse_delay(text: str) -> timedelta | None:
    """Parse a duration that counts from now, such as "in 20 minutes"."""
    match = DELAY_PATTERN.fullmatch(text)
    return parse_duration(match[1] or match[2]) if match else None
