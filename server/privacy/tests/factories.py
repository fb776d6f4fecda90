import factory

from accounts.passkeys.tests.factories import PasskeyFactory
from accounts.services.sessions import start_session
from accounts.tests.factories import UserFactory
from conversations.tests.factories import MessageFactory
from mini_apps.tests.factories import AppDataFactory, BuildFactory
from privacy.models import DataExport
from privacy.services.exports import write_export
from schedule.tests.factories import EventFactory, ReminderFactory
from smart_home.tests.factories import HomeLinkFactory, build_device


class DataExportFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DataExport

    user = factory.SubFactory(UserFactory)


def create_finished_export(user):
    export = DataExportFactory(user=user)
    write_export(export_id=export.id)
    return export


def create_row_in_every_table(user):
    start_session(user=user)
    PasskeyFactory(user=user)
    MessageFactory(conversation__user=user)
    EventFactory(user=user)
    ReminderFactory(user=user)
    AppDataFactory(app__user=user)
    BuildFactory(user=user)
    HomeLinkFactory(user=user, devices=[build_device()])
    create_finished_export(user)
