from calendar import day_name
from datetime import date

from django.contrib.humanize.templatetags.humanize import ordinal
from django.utils.text import get_text_list

from schedule.recurrence import Recurrence

WEEKDAY_SET_NAMES = {(1, 2, 3, 4, 5): "weekday", (1, 2, 3, 4, 5, 6, 7): "day"}


def describe_recurrence(*, recurrence: Recurrence, start_date: date) -> str:
    """Return a lower-case English phrase such as "every Monday and Friday"."""
    match recurrence["frequency"]:
        case "daily":
            return "every day"
        case "weekly":
            return f"every {_describe_weekdays(sorted(recurrence['weekdays']))}"
        case "monthly":
            return f"every month on the {ordinal(recurrence.get('monthDay', start_date.day))}"
        case "yearly":
            return f"every year on {start_date.day} {start_date:%B}"


def _describe_weekdays(weekdays: list[int]) -> str:
    names = [day_name[weekday - 1] for weekday in weekdays]
    return WEEKDAY_SET_NAMES.get(tuple(weekdays)) or get_text_list(names, "and")
