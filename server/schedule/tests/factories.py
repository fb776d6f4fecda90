from datetime import timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from schedule.models import Event, Reminder


class EventFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Event

    user = factory.SubFactory(UserFactory)
    title = "Dentist"
    start = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    time_zone = "Europe/Berlin"


class ReminderFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Reminder

    user = factory.SubFactory(UserFactory)
    text = "Water plants"
    due_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    time_zone = "Europe/Berlin"
