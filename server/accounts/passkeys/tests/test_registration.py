from uuid import uuid4

import pytest

from accounts.passkeys.models import Passkey
from accounts.passkeys.tests.ceremonies import (
    create_attestation,
    post_attestation,
    register_passkey,
)
from accounts.passkeys.tests.factories import PasskeyFactory
from accounts.tests.factories import UserFactory, create_api_client
from core.changes import Change, Resource


def test_registration_stores_the_passkey(api_client, user, authenticator):
    response = register_passkey(api_client, authenticator)

    assert response.status_code == 201
    assert response.json()["name"] == "Pixel 8"
    assert user.passkeys.get().credential_id == authenticator.credential_id


def test_registration_publishes_a_change(api_client, user, authenticator, published_changes):
    register_passkey(api_client, authenticator)

    assert published_changes == [Change(user.id, Resource.PASSKEYS)]


def test_options_require_a_resident_key_and_user_verification(api_client):
    options = api_client.post("/auth/passkeys/registration-options").json()

    assert options["authenticatorSelection"] == {
        "residentKey": "required",
        "requireResidentKey": True,
        "userVerification": "required",
    }


def test_options_exclude_registered_credentials(api_client, user):
    PasskeyFactory(user=user, credential_id=b"abc")

    options = api_client.post("/auth/passkeys/registration-options").json()

    assert options["excludeCredentials"] == [{"type": "public-key", "id": "YWJj"}]


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example"),
        ("is_user_verified", False),
        pytest.param("credential_id", bytes(1024), id="oversized-credential-id"),
    ],
)
def test_registration_rejects_an_invalid_attestation(api_client, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    response = register_passkey(api_client, authenticator)

    assert (response.status_code, response.json()["code"]) == (422, "passkey_not_added")
    assert not Passkey.objects.exists()


@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", ["A", "AAAA", "W10", "oA", "é"])
def test_registration_rejects_a_malformed_field(api_client, authenticator, field, value):
    credential = create_attestation(api_client, authenticator)
    credential["response"][field] = value

    assert post_attestation(api_client, credential).status_code == 422


def test_registration_challenge_is_single_use(api_client, authenticator):
    credential = create_attestation(api_client, authenticator)
    post_attestation(api_client, credential)
    Passkey.objects.get().delete()

    assert post_attestation(api_client, credential).status_code == 422


def test_registration_rejects_the_challenge_of_another_user(api_client, authenticator):
    credential = create_attestation(create_api_client(UserFactory()), authenticator)

    assert post_attestation(api_client, credential).status_code == 422


def test_registration_rejects_the_credential_id_of_another_user(api_client, user, authenticator):
    PasskeyFactory(credential_id=authenticator.credential_id)

    assert register_passkey(api_client, authenticator).status_code == 422
    assert not user.passkeys.exists()


def test_options_are_refused_at_the_passkey_limit(api_client, user):
    PasskeyFactory.create_batch(20, user=user)

    response = api_client.post("/auth/passkeys/registration-options")

    assert (response.status_code, response.json()["code"]) == (409, "passkey_limit_reached")


def test_registration_checks_the_passkey_limit_again(api_client, user, authenticator):
    credential = create_attestation(api_client, authenticator)
    PasskeyFactory.create_batch(20, user=user)

    assert post_attestation(api_client, credential).status_code == 409


def test_list_omits_the_passkeys_of_other_users(api_client, user):
    passkey = PasskeyFactory(user=user)
    PasskeyFactory()

    assert [row["id"] for row in api_client.get("/auth/passkeys").json()] == [str(passkey.id)]


def test_delete_removes_the_passkey(api_client, user):
    response = api_client.delete(f"/auth/passkeys/{PasskeyFactory(user=user).id}")

    assert response.status_code == 204
    assert not Passkey.objects.exists()


def test_delete_returns_404_for_another_user(api_client):
    response = api_client.delete(f"/auth/passkeys/{PasskeyFactory().id}")

    assert response.status_code == 404
    assert Passkey.objects.exists()


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/auth/passkeys"),
        ("POST", "/auth/passkeys"),
        ("POST", "/auth/passkeys/registration-options"),
        ("DELETE", "/auth/passkeys/{id}"),
    ],
)
def test_endpoint_requires_a_token(anonymous_client, method, path):
    assert anonymous_client.generic(method, path.format(id=uuid4())).status_code == 401
