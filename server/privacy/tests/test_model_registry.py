"""Fails when a model that belongs to a user is missing from export or deletion."""

from django.apps import apps

from accounts.models import Session, User
from accounts.passkeys.models import Passkey
from accounts.tests.factories import UserFactory
from privacy.tables import USER_TABLES
from privacy.tests.downloads import export_data
from privacy.tests.factories import create_row_in_every_table


def refers_to_user(model, visited_models=()):
    return model is User or any(
        refers_to_user(field.related_model, (*visited_models, model))
        for field in model._meta.fields  # noqa: SLF001
        if field.is_relation and field.related_model not in visited_models
    )


def count_rows_by_model():
    return {model: model.objects.count() for model in apps.get_models() if refers_to_user(model)}


def get_models_with_rows():
    return {model for model, row_count in count_rows_by_model().items() if row_count > 0}


def test_sample_account_has_a_row_of_every_user_owned_model(user):
    create_row_in_every_table(user)

    assert get_models_with_rows() == set(count_rows_by_model())


def test_export_holds_exactly_the_rows_of_its_user(api_client, user):
    create_row_in_every_table(user)
    expected_counts = count_rows_by_model()
    create_row_in_every_table(UserFactory())

    document = export_data(api_client)

    assert {
        table.model: len(document[table.export_key]) for table in USER_TABLES
    } == expected_counts


def test_delete_all_data_keeps_only_the_sign_in_rows(api_client, user):
    create_row_in_every_table(user)

    api_client.delete("/me/data")

    assert get_models_with_rows() == {User, Session, Passkey}


def test_delete_account_removes_every_row(api_client, user):
    create_row_in_every_table(user)

    api_client.delete("/me/account")

    assert get_models_with_rows() == set()


def test_delete_all_data_keeps_the_rows_of_another_user(api_client):
    create_row_in_every_table(UserFactory())
    expected_counts = count_rows_by_model()

    assert api_client.delete("/me/data").status_code == 200

    assert count_rows_by_model() == expected_counts


def test_delete_account_keeps_the_rows_of_another_user(api_client):
    create_row_in_every_table(UserFactory())

    assert api_client.delete("/me/account").status_code == 204

    assert set(count_rows_by_model().values()) == {1}
