from uuid import uuid4

import factory
from django.db import transaction

from accounts.tests.factories import UserFactory
from mini_apps.generation.document import add_base_stylesheet
from mini_apps.models import AppData, AppVersion, Build, BuildKind, BuildStatus, MiniApp
from mini_apps.tests.documents import make_document

DESCRIPTION = "A habit tracker with daily checkboxes"


class MiniAppFactory(factory.django.DjangoModelFactory):
    """Creates an app and its version 1, which holds `html`."""

    class Meta:
        model = MiniApp

    user = factory.SubFactory(UserFactory)
    name = "Habit Tracker"
    description = DESCRIPTION
    html = add_base_stylesheet(make_document())

    @classmethod
    @transaction.atomic
    def _create(cls, model_class, html, **fields):
        app = model_class.objects.create(current_version_id=uuid4(), **fields)
        AppVersionFactory(id=app.current_version_id, app=app, html=html, instruction=DESCRIPTION)
        return app


class AppVersionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AppVersion

    app = factory.SubFactory(MiniAppFactory)
    number = factory.LazyAttribute(lambda version: version.app.versions.count() + 1)
    html = make_document("<h1>Dark habits</h1>")
    instruction = "Add a dark theme"


class AppDataFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AppData

    app = factory.SubFactory(MiniAppFactory)
    key = "habits"
    value = '["Read"]'
    byte_count = factory.LazyAttribute(lambda entry: len((entry.key + entry.value).encode()))
    revision = 1


class BuildFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Build

    user = factory.SubFactory(UserFactory)
    kind = BuildKind.CREATE
    prompt = DESCRIPTION
    name = "Habit Tracker"
    status = BuildStatus.DONE
    html = make_document()
