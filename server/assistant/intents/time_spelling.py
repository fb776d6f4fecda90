"""Reduce the many spellings of a time expression to the one that time_parser reads."""

import re

from core.number_words import replace_number_words

WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
WEEKDAYS_BY_PREFIX = {weekday[:3]: weekday for weekday in WEEKDAYS}

ORDINAL_WORDS = (
    *("first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth", "ninth"),
    *("tenth", "eleventh", "twelfth", "thirteenth", "fourteenth", "fifteenth", "sixteenth"),
    *("seventeenth", "eighteenth", "nineteenth", "twentieth"),
)
ORDINAL_VALUES = {word: value for value, word in enumerate(ORDINAL_WORDS, 1)} | {"thirtieth": 30}
ORDINAL_PATTERN = re.compile(rf"\b(?:(20|30) )?({'|'.join(ORDINAL_VALUES)})\b")

# "wed", "sat" and "sun" are also ordinary words, so they count only beside a word of a date.
SHORT_WEEKDAY_PATTERN = re.compile(
    r"\b(?:mon|tues?|thu|thurs?|fri)\b"
    r"|(?:(?<=\bon )|(?<=\bthis |\bnext )|(?<=\bevery ))(?:wed|sat|sun)\b"
    r"|\b(?:wed|sat|sun)(?= \d)"
)

REPLACEMENTS = tuple(
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"(?<=\d) ?: ?(?=\d)", ":"),
        (r"(?<=\d)[ .]?([ap]) ?\.? ?m\b(?: ?\.)?", r" \1m"),
        (r"(?<=\d)([ap])\b", r" \1m"),
        (r"\b(\d\d?)([0-5]\d)(?= [ap]m)", r"\1:\2"),
        (r" ?o ?'? ?clock\b", " oclock"),
        (r"\b(\d{1,2}) (?:oh|o) (\d)\b", r"\1:0\2"),
        (r"\b(?:12 )?(?:noon|midday)\b", "12 pm"),
        (r"(?<=[a-z])\.", ""),
        (r"\btomm?orr?ow\b", "tomorrow"),
        (r"\btonight\b", "today night"),
        (r"\bthis (morning|afternoon|evening)\b", r"today \1"),
        (r"\b(?:every|each) (morning|afternoon|evening|night)\b", r"daily \1"),
        (r"\b(?:every|each) ?day\b", "daily"),
        (r"\b(?:every|each) (week|month|year)\b", r"\1ly"),
        (r"\b(?:every|each) (weekday|weekend)\b", r"\1s"),
        (r"\b(?:every )?monday (?:to|through) friday\b", "weekdays"),
    )
)


def normalize_numbers(text: str) -> str:
    """Return `text` in lower case, with digits for number words and no commas or hyphens."""
    words = re.sub(r",| - |(?<=[a-z])-|-(?=[a-z])", " ", text.lower()).split()
    return " ".join(replace_number_words(words))


def normalize_time_text(text: str) -> str:
    normalized_text = ORDINAL_PATTERN.sub(format_ordinal, normalize_numbers(text))
    for pattern, replacement in REPLACEMENTS:
        normalized_text = pattern.sub(replacement, normalized_text)
    return SHORT_WEEKDAY_PATTERN.sub(
        lambda match: WEEKDAYS_BY_PREFIX[match[0][:3]], normalized_text
    )


def format_ordinal(match: re.Match[str]) -> str:
    return f"{int(match[1] or 0) + ORDINAL_VALUES[match[2]]}th"
