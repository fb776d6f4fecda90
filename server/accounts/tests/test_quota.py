from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.errors import QuotaExceededError
from accounts.services.quota import consume_quota, refund_quota
from accounts.tests.factories import UserFactory
from core.tests.concurrency import run_concurrently


@pytest.fixture(autouse=True)
def _allow_one_request(settings):
    settings.ASSISTANT_REQUESTS_PER_HOUR = 1


def try_consume_quota(user):
    try:
        consume_quota(user_id=user.id)
    except QuotaExceededError:
        return False
    return True


def test_limit_is_exact_under_concurrent_requests(transactional_db, user, settings):
    settings.ASSISTANT_REQUESTS_PER_HOUR = 60

    results = run_concurrently(lambda: try_consume_quota(user), call_count=70)

    assert results.count(True) == 60


def test_limit_is_per_user(user):
    consume_quota(user_id=user.id)

    assert try_consume_quota(UserFactory())


def test_limit_resets_an_hour_after_the_first_request(user, time_machine):
    consume_quota(user_id=user.id)

    time_machine.move_to(timezone.now() + timedelta(hours=1))

    assert try_consume_quota(user)


def test_refund_allows_one_more_request(user):
    consume_quota(user_id=user.id)

    refund_quota(user_id=user.id, consumed_at=timezone.now())

    assert [try_consume_quota(user), try_consume_quota(user)] == [True, False]


def test_refund_does_not_reach_into_the_next_window(user, time_machine):
    consume_quota(user_id=user.id)
    consumed_at = timezone.now()
    time_machine.move_to(consumed_at + timedelta(hours=1))
    consume_quota(user_id=user.id)

    refund_quota(user_id=user.id, consumed_at=consumed_at)

    assert not try_consume_quota(user)
