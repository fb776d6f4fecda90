from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from accounts.services.quota import refund_quota
from core.changes import Resource, publish_change
from mini_apps.models import (
    RUNNING_BUILD_STATUSES,
    SAVED_BUILD_CONDITION,
    Build,
    BuildErrorCode,
    BuildStatus,
)

HEARTBEAT_TIMEOUT = timedelta(seconds=30)
QUEUE_TIMEOUT = timedelta(minutes=3)
UNSAVED_BUILD_RETENTION = timedelta(days=7)
REFUNDED_ERROR_CODES = (BuildErrorCode.UNAVAILABLE, BuildErrorCode.INTERRUPTED)


def update_unfinished_build(build: Build, **changes: object) -> bool:
    """Apply `changes`. Return False instead if the build has ended or was deleted."""
    updated_count = Build.objects.filter(
        id=build.id, status__in=(BuildStatus.QUEUED, *RUNNING_BUILD_STATUSES)
    ).update(**changes)
    publish_change(user_id=build.user_id, resource=Resource.BUILDS, resource_id=build.id)
    return updated_count == 1


def fail_build(build: Build, error_code: BuildErrorCode, *, refusal: str = "") -> None:
    is_updated = update_unfinished_build(
        build, status=BuildStatus.FAILED, error_code=error_code, refusal=refusal
    )
    if is_updated and error_code in REFUNDED_ERROR_CODES:
        refund_quota(user_id=build.user_id, consumed_at=build.created_at)


def fail_stalled_builds(*, user: User) -> None:
    """Fail builds that have no live worker. Reads call this, since no worker may be left to."""
    now = timezone.now()
    stalled_builds = user.builds.filter(
        Q(status=BuildStatus.QUEUED, created_at__lt=now - QUEUE_TIMEOUT)
        | Q(status__in=RUNNING_BUILD_STATUSES, heartbeat_at__lt=now - HEARTBEAT_TIMEOUT)
    )
    for build in stalled_builds:
        fail_build(build, BuildErrorCode.INTERRUPTED)


def delete_expired_builds() -> None:
    """Delete old builds that produced no version. Action cards link to an app through the rest."""
    expiry = timezone.now() - UNSAVED_BUILD_RETENTION
    Build.objects.filter(created_at__lt=expiry).exclude(SAVED_BUILD_CONDITION).delete()
