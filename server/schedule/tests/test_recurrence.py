import json
from calendar import monthrange
from datetime import UTC, datetime, timedelta
from itertools import islice, pairwise
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from schedule.recurrence import MAX_INTERVAL_DAYS, find_latest_start, iterate_starts

# The app's recurrence tests read the same file.
CASES = json.loads((Path(__file__).parent / "recurrence_cases.json").read_text())
SEED = 20270328
ZONE_NAMES = ["Europe/Berlin", "America/New_York", "America/Santiago", "Australia/Lord_Howe"]

first_starts = st.builds(
    datetime.fromtimestamp,
    st.integers(1_600_000_000, 2_000_000_000),
    st.sampled_from(ZONE_NAMES).map(ZoneInfo),
)
weekly_rules = st.fixed_dictionaries(
    {
        "frequency": st.just("weekly"),
        "weekdays": st.lists(st.integers(1, 7), min_size=1, unique=True),
    }
)
rules = weekly_rules | st.fixed_dictionaries(
    {"frequency": st.sampled_from(["daily", "monthly", "yearly"])}
)


def check_property(*strategies):
    return lambda test: seed(SEED)(settings(deadline=None)(given(*strategies)(test)))


def list_starts(first_start, recurrence, not_before=None, count=40):
    starts = iterate_starts(
        first_start=first_start, recurrence=recurrence, not_before=not_before or first_start
    )
    return list(islice(starts, count))


def list_local_starts(first_start, recurrence):
    return [start.astimezone(first_start.tzinfo) for start in list_starts(first_start, recurrence)]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_iterate_starts_matches_the_shared_cases(case):
    first_start = datetime.fromisoformat(case["firstStart"]).astimezone(ZoneInfo(case["timeZone"]))
    not_before = datetime.fromisoformat(case["notBefore"])
    expected = [datetime.fromisoformat(start) for start in case["expectedStarts"]]

    assert list_starts(first_start, case["recurrence"], not_before, len(expected)) == expected


def test_one_off_has_no_start_after_its_own():
    start = datetime(2027, 1, 8, tzinfo=UTC)

    assert list_starts(start, None) == [start]


@check_property(first_starts, rules)
def test_starts_increase_by_at_most_one_interval(first_start, recurrence):
    max_distance = timedelta(days=MAX_INTERVAL_DAYS[recurrence["frequency"]], hours=1)

    for earlier, later in pairwise(list_starts(first_start, recurrence)):
        assert timedelta(0) < later - earlier <= max_distance


# No zone in ZONE_NAMES skips a clock time after 04:00.
@check_property(first_starts.filter(lambda start: start.hour >= 4), rules)
def test_starts_keep_their_clock_time(first_start, recurrence):
    starts = list_local_starts(first_start, recurrence)

    assert {start.time() for start in starts} == {first_start.time()}


@check_property(first_starts, weekly_rules)
def test_weekly_starts_cover_exactly_the_chosen_weekdays(first_start, recurrence):
    starts = list_local_starts(first_start, recurrence)

    assert {start.isoweekday() for start in starts} == set(recurrence["weekdays"])


@check_property(first_starts, st.integers(1, 31))
def test_monthly_starts_fall_on_the_day_or_the_end_of_the_month(first_start, month_day):
    for start in list_local_starts(first_start, {"frequency": "monthly", "monthDay": month_day}):
        assert start.day == min(month_day, monthrange(start.year, start.month)[1])


@check_property(first_starts, rules, st.integers(0, 30))
def test_resuming_after_a_start_gives_the_following_starts(first_start, recurrence, index):
    starts = list_starts(first_start, recurrence)

    resumed = list_starts(first_start, recurrence, starts[index] + timedelta.resolution, count=5)

    assert resumed == starts[index + 1 : index + 6]


@check_property(first_starts, rules, st.integers(1, 30))
def test_latest_start_before_a_start_is_its_predecessor(first_start, recurrence, index):
    starts = list_starts(first_start, recurrence)
    not_after = starts[index] - timedelta.resolution

    latest = find_latest_start(first_start=first_start, recurrence=recurrence, not_after=not_after)

    assert latest == starts[index - 1]
