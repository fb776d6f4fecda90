from schedule.selectors import list_open_items
from schedule.services import set_reminder_done, update_reminder
from schedule.tests.factories import ReminderFactory
from schedule.tests.times import BERLIN, DAILY, parse_berlin

FIRST_DUE_AT = parse_berlin("2027-03-01T20:00")
NOW = parse_berlin("2027-03-10T12:00")


def get_next_open_start(user):
    items = list_open_items(
        user=user, start=FIRST_DUE_AT, time_zone=BERLIN, upcoming_limit=1, overdue_limit=0
    )
    return items.upcoming[0].start


def test_ticking_a_one_off_marks_it_done(user):
    reminder = ReminderFactory(user=user)

    set_reminder_done(user=user, reminder_id=reminder.id, done=True, now=NOW)

    assert user.reminders.get().done


def test_ticking_ends_a_snooze(user):
    reminder = ReminderFactory(user=user, snoozed_until=NOW)

    set_reminder_done(user=user, reminder_id=reminder.id, done=True, now=NOW)

    assert user.reminders.get().snoozed_until is None


def test_ticking_a_series_completes_it_through_today(user):
    reminder = ReminderFactory(user=user, due_at=FIRST_DUE_AT, recurrence=DAILY)

    set_reminder_done(user=user, reminder_id=reminder.id, done=True, now=NOW)

    assert get_next_open_start(user) == parse_berlin("2027-03-11T20:00")


def test_ticking_a_series_with_nothing_due_completes_its_next_occurrence(user):
    reminder = ReminderFactory(
        user=user,
        due_at=FIRST_DUE_AT,
        recurrence={"frequency": "monthly"},
        completed_through=FIRST_DUE_AT,
    )

    set_reminder_done(user=user, reminder_id=reminder.id, done=True, now=NOW)

    assert get_next_open_start(user) == parse_berlin("2027-05-01T20:00")


def test_unticking_a_series_reopens_its_last_ticked_occurrence(user):
    reminder = ReminderFactory(
        user=user, due_at=FIRST_DUE_AT, recurrence=DAILY, completed_through=NOW
    )

    set_reminder_done(user=user, reminder_id=reminder.id, done=False, now=NOW)

    assert get_next_open_start(user) == parse_berlin("2027-03-09T20:00")


def test_moving_a_done_reminder_reopens_it(user):
    reminder = ReminderFactory(user=user, due_at=FIRST_DUE_AT, done=True)

    update_reminder(user=user, reminder_id=reminder.id, fields={"due_at": NOW})

    assert not user.reminders.get().done
