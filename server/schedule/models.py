from django.db import models

from accounts.models import User
from core.fields import EncryptedTextField
from core.models import BaseModel

MAX_TITLE_LENGTH = 200
MAX_ALARM_MINUTES = 10_080


class ScheduleItem(BaseModel):
    # Occurrences keep their clock time in this IANA zone.
    time_zone = models.CharField(max_length=64, default="UTC")
    recurrence = models.JSONField(null=True)
    snoozed_until = models.DateTimeField(null=True)

    class Meta:
        abstract = True


class Event(ScheduleItem):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="events")
    title = EncryptedTextField(max_length=MAX_TITLE_LENGTH)
    # When all_day is set, these are the first and the last date: see schedule.all_day.
    start = models.DateTimeField()
    end = models.DateTimeField(null=True)
    all_day = models.BooleanField(default=False)
    alarm_minutes_before = models.PositiveSmallIntegerField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "created_at", "id"]),
            models.Index(fields=["user", "start"]),
        ]


class Reminder(ScheduleItem):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="reminders")
    text = EncryptedTextField(max_length=MAX_TITLE_LENGTH)
    due_at = models.DateTimeField()
    is_alarm = models.BooleanField(default=False)
    # A one-off reminder is ticked with done, and a series with completed_through.
    done = models.BooleanField(default=False)
    completed_through = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "created_at", "id"]),
            models.Index(fields=["user", "due_at"]),
        ]
