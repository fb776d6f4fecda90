from datetime import date

import pytest

from schedule.descriptions import describe_recurrence


@pytest.mark.parametrize(
    ("recurrence", "expected"),
    [
        ({"frequency": "daily"}, "every day"),
        ({"frequency": "weekly", "weekdays": [7]}, "every Sunday"),
        ({"frequency": "weekly", "weekdays": [5, 1, 3]}, "every Monday, Wednesday and Friday"),
        ({"frequency": "weekly", "weekdays": [1, 2, 3, 4, 5]}, "every weekday"),
        ({"frequency": "weekly", "weekdays": [1, 2, 3, 4, 5, 6, 7]}, "every day"),
        ({"frequency": "monthly"}, "every month on the 8th"),
        ({"frequency": "monthly", "monthDay": 31}, "every month on the 31st"),
        ({"frequency": "yearly"}, "every year on 8 January"),
    ],
)
def test_describe_recurrence(recurrence, expected):
    assert describe_recurrence(recurrence=recurrence, start_date=date(2027, 1, 8)) == expected
