"""The `recurrence` tool argument: one string, because tool schemas are flat."""

from datetime import date

from assistant.actions.types import ClarificationError
from schedule.recurrence import Recurrence

WEEKDAY_NUMBERS = {"mon": 1, "tue": 2, "wed": 3, "thu": 4, "fri": 5, "sat": 6, "sun": 7}

UNSUPPORTED_RULE_QUESTION = (
    "I can't repeat it like that. I can repeat it every day, on chosen weekdays, every month or "
    "every year. Which would you like?"
)
AMBIGUOUS_MOVE_QUESTION = "That repeats on several days. Which days should it repeat on now?"


def parse_recurrence(rule: str, *, first_day: date) -> Recurrence | None:
    match rule.lower().replace(" ", "").split(":"):
        case ["none"]:
            return None
        case ["daily"]:
            return {"frequency": "daily"}
        case ["weekly"]:
            return {"frequency": "weekly", "weekdays": [first_day.isoweekday()]}
        case ["weekly", names] if set(names.split(",")) <= WEEKDAY_NUMBERS.keys():
            weekdays = {WEEKDAY_NUMBERS[name] for name in names.split(",")}
            return {"frequency": "weekly", "weekdays": sorted(weekdays)}
        case ["monthly"]:
            return {"frequency": "monthly"}
        case ["yearly"]:
            return {"frequency": "yearly"}
    raise ClarificationError(UNSUPPORTED_RULE_QUESTION)


def move_recurrence(recurrence: Recurrence, *, first_day: date) -> Recurrence:
    """Return the recurrence of a series that has been moved to `first_day`."""
    weekdays = recurrence.get("weekdays", [])
    if first_day.isoweekday() in weekdays:
        return recurrence
    if len(weekdays) > 1:
        raise ClarificationError(AMBIGUOUS_MOVE_QUESTION)
    if weekdays:
        return {"frequency": "weekly", "weekdays": [first_day.isoweekday()]}
    return {"frequency": recurrence["frequency"]}
