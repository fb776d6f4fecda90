import pytest

from assistant.intents.matching import match_intent


def match_arguments(text, context, *names):
    arguments = match_intent(text=text, context=context).arguments
    return tuple(arguments[name] for name in names)


@pytest.mark.parametrize(
    "text",
    [
        "remind me to water plants tomorrow at 8",
        "Remind me tomorrow at eight to water plants.",
        "remind me tomorrow to water plants at 8 a.m.",
        "Hey Sayso, could you please remind me to water plants tomorrow at 8?",
        "  set a reminder for 8am tomorrow  to water plants, please!",
        "Tomorrow at 8, remind me to water plants",
    ],
)
def test_reminder_phrasings_give_the_same_text_and_time(context, text):
    arguments = match_arguments(text, context, "text", "dueAt")

    assert arguments == ("Water plants", "2027-01-09T08:00:00+01:00")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("remind me to call Dr. Müller tomorrow", "Call Dr. Müller"),
        ("remind me to buy eggs, milk and tea on Monday", "Buy eggs, milk and tea"),
        ("remind me at 5 to go to the gym", "Go to the gym"),
        ("remind me at 5 to get some sun", "Get some sun"),
        ("remind me at 5 to say thank you", "Say thank you"),
        ("remind me about the dentist tomorrow at 5", "Dentist"),
    ],
)
def test_reminder_keeps_the_words_of_its_subject(context, text, expected):
    assert match_arguments(text, context, "text") == (expected,)


def test_reminder_without_an_hour_passes_only_the_day(context):
    assert match_arguments("remind me to pay rent on 14 March", context, "dueAt") == ("2027-03-14",)


def test_reminder_passes_its_recurrence(context):
    arguments = match_arguments("remind me every Monday at 9 to stretch", context, "recurrence")

    assert arguments == ("weekly:mon",)


@pytest.mark.parametrize(
    "text",
    [
        "set an alarm for 6:30 tomorrow",
        "WAKE ME UP TOMORROW AT HALF PAST SIX",
        "set a 6.30am alarm",
    ],
)
def test_alarm_phrasings_give_the_same_alarm(context, text):
    arguments = match_arguments(text, context, "dueAt", "isAlarm")

    assert arguments == ("2027-01-09T06:30:00+01:00", True)


@pytest.mark.parametrize(
    "text", ["set a timer for ten minutes", "start a 10-minute timer", "alarm for 10 minutes"]
)
def test_timer_is_an_alarm_counted_from_when_the_message_was_written(context, text):
    arguments = match_arguments(text, context, "dueAt", "isAlarm")

    assert arguments == ("2027-01-08T14:40:00+01:00", True)


@pytest.mark.parametrize(
    "text",
    [
        "add dentist on Friday at 3 pm",
        "put dentist on my calendar for today at 15:00",
        "add dentist at 3 to my calendar",
    ],
)
def test_event_phrasings_give_the_same_title_and_start(context, text):
    arguments = match_arguments(text, context, "title", "start")

    assert arguments == ("Dentist", "2027-01-08T15:00:00+01:00")


@pytest.mark.parametrize(
    "text",
    [
        "remind me what a noun is",
        "remind me every other Monday at 9 to water the plants",
        "remind me to water the plants every other Monday at 9",
        "remind me to leave 10 minutes before the train at 5",
        "remind me to book a table for 4 tomorrow",
        "remind me to catch bus 12 next Monday",
        "remind me to read chapter 5 in the morning",
        "remind me at ten to five to leave",
        "remind me tomorrow at 7 to run and set an alarm",
        "schedule lights off at 10 pm",
        "remind me to buy a cake for Saturday",
        "remind me at 8 about the exam on Monday",
        "remind me about it tomorrow",
        "remind me to take my pills at 8 and at 20:00",
        "don't remind me to run tomorrow",
        "set alarms for 6 and 7",
        "cancel the alarm for 7 am",
        "add milk to my list tomorrow at 5",
        "add lunch from 12 to 1 pm",
        "remind me at 5 to stretch. What is a noun",
    ],
)
def test_sentence_that_is_not_fully_understood_does_not_match(context, text):
    assert match_intent(text=text, context=context) is None


def test_long_message_does_not_match(context):
    assert match_intent(text=f"remind me to {'sing ' * 50}tomorrow", context=context) is None
