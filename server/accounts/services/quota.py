"""The hourly limit on assistant requests. A window opens with its first request."""

from datetime import datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from accounts.errors import QuotaExceededError
from accounts.models import User
from accounts.services.users import lock_user

QUOTA_WINDOW = timedelta(hours=1)


@transaction.atomic
def consume_quota(*, user_id: UUID) -> None:
    consume_locked_quota(locked_user=lock_user(user_id=user_id))


def consume_locked_quota(*, locked_user: User) -> None:
    """Count one request for a user that `lock_user` returned in the current transaction."""
    now = timezone.now()
    if locked_user.quota_resets_at is None or locked_user.quota_resets_at <= now:
        locked_user.quota_resets_at = now + QUOTA_WINDOW
        locked_user.quota_used_count = 0

    limit = settings.ASSISTANT_REQUESTS_PER_HOUR
    if locked_user.quota_used_count >= limit:
        raise QuotaExceededError(
            f"limit of {limit} assistant requests per hour is reached",
            retry_after_seconds=(locked_user.quota_resets_at - now).total_seconds(),
        )

    locked_user.quota_used_count += 1
    locked_user.save(update_fields=["quota_resets_at", "quota_used_count"])


def refund_quota(*, user_id: UUID, consumed_at: datetime) -> None:
    """Give one request back, unless a new window has opened since `consumed_at`."""
    User.objects.filter(
        id=user_id, quota_resets_at__lte=consumed_at + QUOTA_WINDOW, quota_used_count__gt=0
    ).update(quota_used_count=F("quota_used_count") - 1)
