from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Session
from accounts.tasks import delete_expired_sessions
from accounts.tests.factories import UserFactory, create_api_client, create_auth_headers


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me"),
        ("PATCH", "/me"),
        ("POST", "/auth/sign-out"),
        ("POST", "/auth/sign-out-others"),
    ],
)
def test_route_returns_401_without_a_token(anonymous_client, method, path):
    response = anonymous_client.generic(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_token_with_another_tokens_signature_returns_401(anonymous_client, user):
    claims, _, _ = create_auth_headers(user)["Authorization"].rpartition(".")
    _, _, signature = create_auth_headers(user)["Authorization"].rpartition(".")

    response = anonymous_client.get("/me", headers={"Authorization": f"{claims}.{signature}"})

    assert response.status_code == 401


def test_sign_out_revokes_only_its_own_token(api_client, user):
    other_phone_client = create_api_client(user)

    api_client.post("/auth/sign-out")

    assert api_client.get("/me").status_code == 401
    assert other_phone_client.get("/me").status_code == 200


def test_sign_out_others_revokes_only_the_users_other_tokens(api_client, user):
    other_phone_client = create_api_client(user)
    other_user_client = create_api_client(UserFactory())

    api_client.post("/auth/sign-out-others")

    assert other_phone_client.get("/me").status_code == 401
    assert api_client.get("/me").status_code == 200
    assert other_user_client.get("/me").status_code == 200


def test_active_user_stays_signed_in_for_years(api_client, time_machine):
    for _ in range(12):
        time_machine.move_to(timezone.now() + timedelta(days=89))

        assert api_client.get("/me").status_code == 200


def test_session_expires_after_90_idle_days(api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=91))

    assert api_client.get("/me").status_code == 401


def test_clean_up_deletes_only_expired_sessions(user):
    Session.objects.create(user=user, last_used_at=timezone.now() - timedelta(days=91))
    live_session = Session.objects.create(user=user)

    delete_expired_sessions()

    assert Session.objects.get() == live_session
