from unittest.mock import ANY

import pytest
from cryptography.fernet import Fernet
from django.core.management import CommandError, call_command

from privacy.models import DataExport
from privacy.tests.downloads import download_export, export_data
from privacy.tests.factories import create_row_in_every_table

NEW_KEY = Fernet.generate_key().decode()


@pytest.fixture(autouse=True)
def _store_rows_with_the_old_key(transactional_db, user):
    create_row_in_every_table(user)


def rotate_and_remove_old_key(settings):
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY, *settings.FIELD_ENCRYPTION_KEYS]
    call_command("rotate_encryption_key")
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]


def test_every_row_is_unchanged_after_rotation(api_client, settings):
    expected_data = export_data(api_client)

    rotate_and_remove_old_key(settings)

    assert export_data(api_client) == {**expected_data, "exports": ANY}


def test_stored_export_is_unchanged_after_rotation(api_client, settings):
    export_id = DataExport.objects.get().id
    expected_data = download_export(api_client, export_id)

    rotate_and_remove_old_key(settings)

    assert download_export(api_client, export_id) == expected_data


def test_rotation_without_the_old_key_fails(settings):
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]

    with pytest.raises(CommandError, match="append the previous key"):
        call_command("rotate_encryption_key")
