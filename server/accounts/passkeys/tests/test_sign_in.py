from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.passkeys.models import UsedChallenge
from accounts.passkeys.tasks import delete_expired_challenges
from accounts.passkeys.tests.authenticator import SoftwareAuthenticator
from accounts.passkeys.tests.ceremonies import (
    create_assertion,
    post_assertion,
    register_passkey,
    sign_in_with_passkey,
)


@pytest.fixture(autouse=True)
def passkey(api_client, user, authenticator):
    register_passkey(api_client, authenticator)
    return user.passkeys.get()


def test_sign_in_returns_a_token_for_the_owner(anonymous_client, user, authenticator):
    token = sign_in_with_passkey(anonymous_client, authenticator).json()["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == user.email


def test_sign_in_records_the_time_of_use(anonymous_client, passkey, authenticator):
    sign_in_with_passkey(anonymous_client, authenticator)

    passkey.refresh_from_db()
    assert passkey.last_used_at is not None


def test_sign_in_accepts_the_android_origin(anonymous_client, authenticator):
    authenticator.origin = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"

    assert sign_in_with_passkey(anonymous_client, authenticator).status_code == 200


def test_synced_passkey_signs_in_twice_with_sign_count_zero(anonymous_client, authenticator):
    sign_in_with_passkey(anonymous_client, authenticator)

    assert sign_in_with_passkey(anonymous_client, authenticator).status_code == 200


def test_sign_in_rejects_a_sign_count_that_did_not_increase(anonymous_client, authenticator):
    authenticator.sign_count = 7
    sign_in_with_passkey(anonymous_client, authenticator)

    assert sign_in_with_passkey(anonymous_client, authenticator).status_code == 401


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example"),
        ("origin", "android:apk-key-hash:AAAA"),
        ("is_user_verified", False),
        ("credential_id", b"unknown"),
        ("user_handle", "b3RoZXI"),
        ("private_key", SoftwareAuthenticator().private_key),
    ],
)
def test_sign_in_rejects_an_invalid_assertion(anonymous_client, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    response = sign_in_with_passkey(anonymous_client, authenticator)

    assert (response.status_code, response.json()["code"]) == (401, "passkey_not_recognized")


@pytest.mark.parametrize(
    "field", ["clientDataJSON", "authenticatorData", "signature", "userHandle"]
)
@pytest.mark.parametrize("value", ["A", "AAAA", "W10", "é"])
def test_sign_in_rejects_a_malformed_field(anonymous_client, authenticator, field, value):
    credential = create_assertion(anonymous_client, authenticator)
    credential["response"][field] = value

    assert post_assertion(anonymous_client, credential).status_code == 401


def test_sign_in_challenge_is_single_use(anonymous_client, authenticator):
    credential = create_assertion(anonymous_client, authenticator)

    status_codes = [post_assertion(anonymous_client, credential).status_code for _ in range(2)]

    assert status_codes == [200, 401]


def test_sign_in_challenge_expires_after_five_minutes(
    anonymous_client, authenticator, time_machine
):
    credential = create_assertion(anonymous_client, authenticator)
    time_machine.move_to(timezone.now() + timedelta(minutes=5, seconds=1))

    assert post_assertion(anonymous_client, credential).status_code == 401


def test_sign_in_rejects_a_challenge_that_the_server_did_not_issue(anonymous_client, authenticator):
    credential = authenticator.create_assertion({"rpId": "sayso.example", "challenge": "_zox"})

    assert post_assertion(anonymous_client, credential).status_code == 401


def test_sign_in_rejects_a_registration_challenge(api_client, anonymous_client, authenticator):
    options = api_client.post("/auth/passkeys/registration-options").json()
    credential = authenticator.create_assertion({**options, "rpId": "sayso.example"})

    assert post_assertion(anonymous_client, credential).status_code == 401


def test_sign_in_options_run_no_query(anonymous_client, django_assert_num_queries):
    with django_assert_num_queries(0):
        assert anonymous_client.post("/auth/passkeys/sign-in-options").status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(5, 1), (16, 0)])
def test_used_challenge_is_kept_until_it_has_expired(time_machine, age_minutes, expected_count):
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    delete_expired_challenges()

    assert UsedChallenge.objects.count() == expected_count
