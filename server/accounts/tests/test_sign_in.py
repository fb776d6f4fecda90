import re
from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import SignInCode, User
from accounts.tasks import delete_expired_sign_in_codes
from accounts.tests.factories import UserFactory
from core.tests.concurrency import run_concurrently

EMAIL = "sam@example.com"


def post_code_request(email=EMAIL, **extra):
    return APIClient().post("/auth/code", {"email": email}, **extra)


def request_code(email=EMAIL):
    post_code_request(email)
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body).group()


def verify_code(code, email=EMAIL, **fields):
    return APIClient().post("/auth/verify", {"email": email, "code": code, **fields})


def build_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def test_emailed_code_returns_a_working_token():
    token = verify_code(request_code()).json()["token"]

    response = APIClient().get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_address_ignores_case_and_surrounding_spaces():
    user = UserFactory(email=EMAIL)

    response = verify_code(request_code(" Sam@Example.com "), email="SAM@example.com")

    assert response.json()["user"]["id"] == str(user.id)


def test_account_stores_the_device_locale():
    verify_code(request_code(), locale="de-AT")

    assert User.objects.get().locale == "de-AT"


def test_code_request_does_not_reveal_whether_the_account_exists(user):
    responses = [post_code_request(user.email), post_code_request("new@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_code_and_client_address_are_stored_hashed():
    code = request_code()

    assert {code, "127.0.0.1"}.isdisjoint(SignInCode.objects.values_list().get())


def test_wrong_code_returns_401_and_creates_no_account():
    response = verify_code(build_wrong_code(request_code()))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")
    assert not User.objects.exists()


def test_code_does_not_work_for_another_address():
    assert verify_code(request_code(), email="other@example.com").status_code == 401


def test_code_works_once_under_concurrent_requests(transactional_db):
    code = request_code()

    status_codes = run_concurrently(lambda: verify_code(code).status_code, call_count=4)

    assert sorted(status_codes) == [200, 401, 401, 401]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(time_machine, elapsed_minutes, expected_status):
    time_machine.move_to(timezone.now(), tick=False)
    code = request_code()

    time_machine.shift(timedelta(minutes=elapsed_minutes))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_is_void_after_five_wrong_attempts(attempt_count, expected_status):
    code = request_code()

    for _ in range(attempt_count):
        verify_code(build_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(monkeypatch):
    generate_code = Mock(side_effect=["111111", "222222"])
    monkeypatch.setattr("accounts.services.sign_in_codes.get_random_string", generate_code)
    previous_code = request_code()

    request_code()

    assert verify_code(previous_code).status_code == 401


def test_limit_per_address_is_exact_under_concurrent_requests(transactional_db):
    status_codes = run_concurrently(lambda: post_code_request().status_code, call_count=8)

    assert sorted(status_codes) == [204] * 5 + [429] * 3


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("192.0.2.1", "192.0.2.2", 204),
    ],
)
def test_limit_per_client_network(settings, first_address, second_address, expected_status):
    settings.SIGN_IN_CODES_PER_IP_PER_HOUR = 1
    post_code_request("first@example.com", REMOTE_ADDR=first_address)

    response = post_code_request("second@example.com", REMOTE_ADDR=second_address)

    assert response.status_code == expected_status


def test_smtp_failure_returns_503_and_counts_toward_no_limit(monkeypatch):
    send_mail = Mock(side_effect=SMTPServerDisconnected)
    monkeypatch.setattr("accounts.services.sign_in_codes.send_mail", send_mail)

    response = post_code_request()

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")
    assert not SignInCode.objects.exists()


def test_undelivered_code_that_was_guessed_at_counts_toward_the_limit(monkeypatch, settings):
    def guess_and_fail(*, email, code):
        verify_code(build_wrong_code(code))
        raise SMTPServerDisconnected

    settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 1
    monkeypatch.setattr("accounts.services.sign_in_codes._send_code_email", guess_and_fail)
    post_code_request()

    assert post_code_request().status_code == 429


@pytest.mark.parametrize(
    "email", ["sam", "sam@example.com\nBcc: other@example.com", f"sam@{'ü' * 63}.example"]
)
def test_invalid_address_returns_400(email):
    response = post_code_request(email)

    assert list(response.json()["fieldErrors"]) == ["email"]


def test_clean_up_keeps_only_the_codes_that_the_limits_count(time_machine):
    request_code("old@example.com")
    time_machine.move_to(timezone.now() + timedelta(minutes=61))
    request_code("recent@example.com")

    delete_expired_sign_in_codes()

    assert SignInCode.objects.get().email == "recent@example.com"
