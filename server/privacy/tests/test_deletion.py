import pytest
from django.core.files.storage import default_storage

from accounts.models import SignInCode
from accounts.services.quota import consume_quota
from accounts.tests.factories import create_api_client
from core.changes import Resource
from privacy.tests.factories import create_finished_export, create_row_in_every_table

DELETION_PATHS = ["/me/data", "/me/account"]


def test_delete_all_data_tells_another_phone_when_it_happened(api_client, user):
    other_client = create_api_client(user)

    deleted_at = api_client.delete("/me/data").json()["dataDeletedAt"]

    assert deleted_at is not None
    assert other_client.get("/me").json()["dataDeletedAt"] == deleted_at


def test_delete_all_data_invalidates_every_resource(api_client, user, published_changes):
    create_row_in_every_table(user)

    api_client.delete("/me/data")

    assert {change.resource for change in published_changes} == set(Resource)


def test_delete_all_data_does_not_reset_the_quota(api_client, user):
    consume_quota(user_id=user.id)

    api_client.delete("/me/data")

    user.refresh_from_db()
    assert user.quota_used_count == 1


def test_delete_account_signs_out_every_phone(api_client, user):
    other_client = create_api_client(user)

    api_client.delete("/me/account")

    assert other_client.get("/me").status_code == 401


def test_delete_account_removes_the_sign_in_codes_of_its_address(api_client, user):
    api_client.post("/auth/code", {"email": user.email})
    api_client.post("/auth/code", {"email": "other@example.com"})

    api_client.delete("/me/account")

    assert SignInCode.objects.get().email == "other@example.com"


@pytest.mark.parametrize("path", DELETION_PATHS)
def test_deletion_removes_the_export_file(api_client, user, path):
    export = create_finished_export(user)

    api_client.delete(path)

    assert not default_storage.exists(export.file_name)


@pytest.mark.parametrize("path", DELETION_PATHS)
def test_deletion_requires_a_token(anonymous_client, path):
    assert anonymous_client.delete(path).status_code == 401
