from dataclasses import replace

import pytest

from assistant.intents.agenda import MAX_LISTED_COUNT
from assistant.intents.matching import match_intent
from schedule.tests.factories import EventFactory, ReminderFactory


def test_lists_the_items_of_the_day_in_order(user, context, now):
    EventFactory(user=user, title="Dentist", start=now.replace(day=9, hour=15), end=None)
    ReminderFactory(user=user, text="Water plants", due_at=now.replace(day=9, hour=8))
    ReminderFactory(user=user, text="Pay rent", due_at=now.replace(day=10))

    answer = match_intent(text="What's on tomorrow?", context=context)

    assert answer == (
        "Here is what you have tomorrow:\n\n- **08:30**: Water plants\n- **15:30**: Dentist"
    )


def test_names_the_date_of_an_empty_weekday(context):
    answer = match_intent(text="what do I have on Monday", context=context)

    assert answer == "You have nothing planned in Sayso's calendar on Monday, 11 January."


def test_omits_another_users_items(context, now):
    ReminderFactory(text="Pay rent", due_at=now)

    assert "Pay rent" not in match_intent(text="what's on today", context=context)


def test_follows_a_12_hour_clock(user, context, now):
    ReminderFactory(user=user, due_at=now)

    answer = match_intent(
        text="what's on today", context=replace(context, uses_24_hour_clock=False)
    )

    assert "**2:30 PM**" in answer


def test_escapes_markdown_in_a_title(user, context, now):
    ReminderFactory(user=user, text="[a](b)", due_at=now)

    assert match_intent(text="what's on today", context=context).endswith(r"\[a\](b)")


def test_says_when_the_list_is_incomplete(user, context, now):
    ReminderFactory.create_batch(MAX_LISTED_COUNT + 1, user=user, due_at=now)

    answer = match_intent(text="what's on today", context=context)

    assert answer.endswith("There is more in the Calendar tab.")


@pytest.mark.parametrize("text", ["what's on TV tomorrow", "what's on tomorrow afternoon"])
def test_question_about_more_than_a_day_does_not_match(context, text):
    assert match_intent(text=text, context=context) is None
