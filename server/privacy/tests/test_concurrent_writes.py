from functools import partial

import pytest

from core.tests.concurrency import run_blocked_by
from mini_apps.models import MiniApp
from mini_apps.selectors import lock_app
from mini_apps.services.app_data import ValueWrite, write_value
from mini_apps.tests.factories import AppDataFactory

pytestmark = pytest.mark.django_db(transaction=True)


def test_deletion_waits_for_an_app_data_write_without_a_deadlock(api_client, user):
    entry = AppDataFactory(app__user=user)
    write = ValueWrite(key=entry.key, value="[]", base_revision=entry.revision)
    lock_rows = partial(lock_app, user=user, app_id=entry.app_id)

    with run_blocked_by(lock_rows, lambda: api_client.delete("/me/data")):
        write_value(user=user, app_id=entry.app_id, write=write)

    assert not MiniApp.objects.exists()
