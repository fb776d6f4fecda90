from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from assistant.intents.time_resolver import resolve_time

ZONES = [ZoneInfo(name) for name in ("Europe/Berlin", "America/New_York", "Asia/Kolkata")]
FRAGMENTS = [
    *("at", "in", "on", "the", "next", "every", "half past", "quarter to", "am", "pm", "minutes"),
    *("days", "0", "8", "12", "31st", "99", "8:30", "twenty", "noon", "midnight", "monday", "feb"),
]

instants = st.builds(
    datetime.fromtimestamp, st.integers(1_800_000_000, 1_900_000_000), st.sampled_from(ZONES)
)


@given(now=instants, hour=st.integers(0, 23), minute=st.integers(0, 59))
def test_clock_time_with_a_meridiem_is_its_next_occurrence(now, hour, minute):
    clock_time = now.replace(hour=hour, minute=minute, second=0, fold=0)

    start = resolve_time(f"at {clock_time:%I:%M %p}", now=now).start

    assert start == (clock_time if clock_time > now else clock_time + timedelta(days=1))


@given(now=instants, minute_count=st.integers(1, 9999))
def test_delay_is_exact_in_every_zone(now, minute_count):
    start = resolve_time(f"in {minute_count} minutes", now=now).start

    assert start.astimezone(UTC) - now == timedelta(minutes=minute_count)


@settings(max_examples=1000)
@given(now=instants, fragments=st.lists(st.sampled_from(FRAGMENTS), max_size=4))
def test_any_mix_of_time_words_is_rejected_or_not_before_today(now, fragments):
    resolved_time = resolve_time(" ".join(fragments), now=now)

    assert resolved_time is None or resolved_time.start.toordinal() >= now.toordinal()
