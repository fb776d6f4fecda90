from datetime import timedelta
from unittest.mock import Mock

import pytest
from cryptography.fernet import Fernet
from django.core.files.storage import default_storage
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.tests.factories import UserFactory
from privacy.models import DataExport
from privacy.services.exports import reencrypt_export_files, write_export
from privacy.tasks import delete_expired_exports
from privacy.tests.downloads import download_export, read_body
from privacy.tests.factories import DataExportFactory, create_finished_export


def get_status(client, export_id):
    return client.get(f"/exports/{export_id}").json()["status"]


def test_request_runs_the_export_job(api_client):
    response = api_client.post("/exports")

    assert response.status_code == 202
    assert get_status(api_client, response.json()["id"]) == "done"


def test_request_returns_the_pending_export(api_client, user):
    export = DataExportFactory(user=user)

    assert api_client.post("/exports").json()["id"] == str(export.id)


def test_request_replaces_the_finished_export(api_client, user):
    previous_export = create_finished_export(user)

    api_client.post("/exports")

    assert user.exports.get() != previous_export
    assert not default_storage.exists(previous_export.file_name)


def test_request_returns_503_when_the_broker_is_unreachable(api_client, monkeypatch):
    monkeypatch.setattr("privacy.tasks.write_export.delay", Mock(side_effect=OperationalError))

    assert api_client.post("/exports").status_code == 503
    assert not DataExport.objects.exists()


def test_export_fails_when_the_storage_fails(api_client, user, monkeypatch):
    export = DataExportFactory(user=user)
    monkeypatch.setattr(default_storage, "save", Mock(side_effect=OSError("disk full")))

    with pytest.raises(OSError, match="disk full"):
        write_export(export_id=export.id)

    assert get_status(api_client, export.id) == "failed"


def test_export_whose_job_was_lost_counts_as_failed(api_client, user):
    export = DataExportFactory(user=user, created_at=timezone.now() - timedelta(minutes=11))

    assert get_status(api_client, export.id) == "failed"


def test_job_removes_its_file_when_the_data_is_deleted_meanwhile(api_client, user, monkeypatch):
    export = DataExportFactory(user=user)

    def delete_data_while_generating(user_id):
        api_client.delete("/me/data")
        yield b"{}"

    monkeypatch.setattr(
        "privacy.services.exports.generate_export_json", delete_data_while_generating
    )
    write_export(export_id=export.id)

    assert not default_storage.exists(export.file_name)


def test_stored_file_is_encrypted(user):
    export = create_finished_export(user)

    with default_storage.open(export.file_name) as stored_file:
        assert user.email.encode() not in stored_file.read()


def test_reencrypted_file_is_readable_without_the_old_key(api_client, user, settings):
    export = create_finished_export(user)
    new_key = Fernet.generate_key().decode()
    settings.FIELD_ENCRYPTION_KEYS = [new_key, *settings.FIELD_ENCRYPTION_KEYS]

    reencrypt_export_files()

    settings.FIELD_ENCRYPTION_KEYS = [new_key]
    assert download_export(api_client, export.id)["users"][0]["email"] == user.email


def test_download_declares_its_length(api_client, user):
    response = api_client.get(f"/exports/{create_finished_export(user).id}/file")

    assert int(response["Content-Length"]) == len(read_body(response))


def test_download_of_a_pending_export_returns_409(api_client, user):
    response = api_client.get(f"/exports/{DataExportFactory(user=user).id}/file")

    assert (response.status_code, response.json()["code"]) == (409, "export_not_ready")


def test_download_returns_404_after_24_hours(api_client, user, time_machine):
    export = create_finished_export(user)
    time_machine.move_to(timezone.now() + timedelta(hours=24))

    assert api_client.get(f"/exports/{export.id}/file").status_code == 404


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (24, False)])
def test_expiry_task_deletes_exports_after_24_hours(user, time_machine, age_hours, is_kept):
    export = create_finished_export(user)
    time_machine.move_to(timezone.now() + timedelta(hours=age_hours))

    delete_expired_exports()

    assert DataExport.objects.exists() == is_kept
    assert default_storage.exists(export.file_name) == is_kept


@pytest.mark.parametrize("path", ["/exports/{id}", "/exports/{id}/file"])
def test_export_of_another_user_returns_404(api_client, path):
    export = create_finished_export(UserFactory())

    assert api_client.get(path.format(id=export.id)).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/exports"), ("GET", "/exports/{id}"), ("GET", "/exports/{id}/file")],
)
def test_endpoint_requires_a_token(anonymous_client, user, method, path):
    export = create_finished_export(user)

    assert anonymous_client.generic(method, path.format(id=export.id)).status_code == 401
