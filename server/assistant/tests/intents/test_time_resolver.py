from datetime import UTC, date, datetime, timedelta

import pytest

from assistant.intents.time_resolver import resolve_time


def format_start(resolved_time):
    return f"{resolved_time.start:%Y-%m-%d %H:%M}"


@pytest.mark.parametrize(
    ("clock_text", "expected"),
    [
        ("8", "08:00"),
        ("8:30", "08:30"),
        ("8.30", "08:30"),
        ("20:30", "20:30"),
        ("05:15", "05:15"),
        ("8pm", "20:00"),
        ("8 P.M.", "20:00"),
        ("12 am", "00:00"),
        ("eight thirty", "08:30"),
        ("nine oh five", "09:05"),
        ("ten forty-five pm", "22:45"),
        ("nine o'clock", "09:00"),
        ("noon", "12:00"),
        ("half past six", "18:30"),
        ("a quarter to nine", "08:45"),
        ("twenty to nine", "08:40"),
        ("7 in the evening", "19:00"),
    ],
)
def test_reads_each_spelling_of_a_clock_time(now, clock_text, expected):
    resolved_time = resolve_time(f"tomorrow at {clock_text}", now=now)

    assert format_start(resolved_time) == f"2027-01-09 {expected}"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tomorrow", date(2027, 1, 9)),
        ("the day after tomorrow", date(2027, 1, 10)),
        ("on Monday", date(2027, 1, 11)),
        ("next Tue", date(2027, 1, 12)),
        ("in three days", date(2027, 1, 11)),
        ("14 March", date(2027, 3, 14)),
        ("March 14th", date(2027, 3, 14)),
        ("the twenty-first of May", date(2027, 5, 21)),
        ("on the 3rd", date(2027, 2, 3)),
        ("2 January", date(2028, 1, 2)),
        ("2027-06-01", date(2027, 6, 1)),
    ],
)
def test_reads_each_spelling_of_a_day(now, text, expected):
    assert resolve_time(text, now=now).start == expected


@pytest.mark.parametrize(
    ("text", "minute_count"),
    [
        ("in 20 minutes", 20),
        ("in half an hour", 30),
        ("in an hour and a half", 90),
        ("two hours and five minutes from now", 125),
    ],
)
def test_counts_a_delay_from_now(now, text, minute_count):
    assert resolve_time(text, now=now).start == now + timedelta(minutes=minute_count)


def test_delay_is_elapsed_time_across_a_daylight_saving_change(now):
    before_change = now.replace(month=3, day=28, hour=1)

    resolved_time = resolve_time("in 2 hours", now=before_change)

    assert resolved_time.start == datetime(2027, 3, 28, 2, 30, tzinfo=UTC)


def test_hour_without_meridiem_is_in_the_daytime(now):
    assert format_start(resolve_time("tomorrow at 6", now=now)) == "2027-01-09 18:00"


def test_daytime_starts_earlier_for_an_alarm(now):
    assert format_start(resolve_time("tomorrow at 6", now=now, is_alarm=True)) == "2027-01-09 06:00"


def test_hour_takes_its_evening_reading_once_the_morning_one_has_passed(now):
    assert format_start(resolve_time("at 8", now=now)) == "2027-01-08 20:00"


def test_tonight_selects_the_evening_reading(now):
    assert format_start(resolve_time("tonight at 8", now=now.replace(hour=5))) == "2027-01-08 20:00"


def test_passed_clock_time_without_a_day_is_tomorrow(now):
    assert format_start(resolve_time("at 9 am", now=now)) == "2027-01-09 09:00"


def test_passed_clock_time_on_the_current_weekday_is_next_week(now):
    assert format_start(resolve_time("Friday at 9", now=now)) == "2027-01-15 09:00"


def test_passed_time_on_a_named_day_stays_in_the_past(now):
    assert format_start(resolve_time("today at 9 am", now=now)) == "2027-01-08 09:00"


def test_midnight_tonight_is_the_end_of_today(now):
    assert format_start(resolve_time("tonight at midnight", now=now)) == "2027-01-09 00:00"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("every morning at 8", "daily"),
        ("on weekdays at 8", "weekly:mon,tue,wed,thu,fri"),
        ("every Monday, Wednesday and Friday at 8", "weekly:mon,wed,fri"),
        ("Sundays at 8", "weekly:sun"),
        ("on the 1st of every month", "monthly"),
        ("every year on 14 March", "yearly"),
    ],
)
def test_reads_a_recurrence(now, text, expected):
    assert resolve_time(text, now=now).recurrence == expected


@pytest.mark.parametrize(
    "text", ["at 25:00", "at 8:75", "at 15 am", "30 February", "Monday 14 March", "in 0 minutes"]
)
def test_rejects_an_impossible_time(now, text):
    assert resolve_time(text, now=now) is None


@pytest.mark.parametrize(
    "text",
    ["3/4 at 8", "next Sunday", "tonight", "tonight at 1", "Monday at midnight", "at 5 to 6"],
)
def test_rejects_an_ambiguous_time(now, text):
    assert resolve_time(text, now=now) is None


@pytest.mark.parametrize("text", ["at 6 and 7", "every other day at 8", "at 8 London time"])
def test_rejects_an_expression_with_unread_words(now, text):
    assert resolve_time(text, now=now) is None
