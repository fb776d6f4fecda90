from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services.quota import consume_quota
from accounts.services.users import lock_user
from core.changes import Resource, publish_change
from core.errors import ConflictError, ServiceUnavailableError
from core.jobs import queue_job
from mini_apps import tasks
from mini_apps.models import SAVED_BUILD_CONDITION, Build, BuildErrorCode, BuildKind, BuildStatus
from mini_apps.selectors import lock_app
from mini_apps.services.apps import check_app_limit
from mini_apps.services.build_lifecycle import fail_build


@transaction.atomic
def start_app_build(*, user: User, build_id: UUID, description: str, name: str) -> Build:
    if existing_build := _find_repeated_build(user, build_id):
        return existing_build

    check_app_limit(user=user)
    return _queue_build(
        Build(id=build_id, user=user, kind=BuildKind.CREATE, prompt=description, name=name)
    )


@transaction.atomic
def start_improvement(*, user: User, build_id: UUID, app_id: UUID, instruction: str) -> Build:
    if existing_build := _find_repeated_build(user, build_id):
        return existing_build

    app = lock_app(user=user, app_id=app_id)
    build = Build(
        id=build_id,
        user=user,
        kind=BuildKind.IMPROVE,
        prompt=instruction,
        app=app,
        base_version_id=app.current_version_id,
    )
    return _queue_build(build)


def cancel_build(*, build: Build) -> None:
    """Stop a running build, or discard a failure or an unsaved preview."""
    Build.objects.filter(id=build.id).exclude(SAVED_BUILD_CONDITION).update(
        status=BuildStatus.CANCELLED, html=""
    )
    publish_change(user_id=build.user_id, resource=Resource.BUILDS, resource_id=build.id)


def _find_repeated_build(user: User, build_id: UUID) -> Build | None:
    # The lock makes a concurrent request with the same id wait for this one.
    lock_user(user_id=user.id)
    build = Build.objects.filter(id=build_id).first()
    if build is not None and build.user_id != user.id:
        raise ConflictError(f"build id {build_id} is in use")
    return build


def _queue_build(build: Build) -> Build:
    consume_quota(user_id=build.user_id)
    # refund_quota needs a time inside the quota window, which may have opened only just now.
    build.created_at = timezone.now()
    build.save(force_insert=True)
    publish_change(user_id=build.user_id, resource=Resource.BUILDS, resource_id=build.id)
    transaction.on_commit(lambda: _send_task(build))
    return build


def _send_task(build: Build) -> None:
    try:
        queue_job(tasks.run_build, row_id=build.id)
    except ServiceUnavailableError:
        fail_build(build, BuildErrorCode.UNAVAILABLE)
