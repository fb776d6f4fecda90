from collections.abc import Mapping
from uuid import UUID, uuid4

from django.db import transaction

from accounts.models import User
from accounts.services.users import lock_user
from core.changes import Resource, publish_change
from mini_apps.errors import AppLimitReachedError, BuildNotReadyError
from mini_apps.limits import MAX_APP_COUNT
from mini_apps.models import BuildStatus, MiniApp
from mini_apps.selectors import get_build, lock_app
from mini_apps.services.app_data import create_initial_data


def check_app_limit(*, user: User) -> None:
    if user.mini_apps.count() >= MAX_APP_COUNT:
        raise AppLimitReachedError(f"a user may have at most {MAX_APP_COUNT} apps")


@transaction.atomic
def save_app(*, user: User, build_id: UUID, name: str, stored_values: Mapping[str, str]) -> MiniApp:
    """Turn a build's preview into an app. Saving it again returns the same app."""
    lock_user(user_id=user.id)
    build = get_build(user=user, build_id=build_id)
    if build.status != BuildStatus.DONE:
        raise BuildNotReadyError(f"build status must be done, not {build.status}")
    if build.app is not None:
        return build.app
    check_app_limit(user=user)

    version_id = uuid4()
    app = MiniApp.objects.create(
        user=user, name=name or build.name, description=build.prompt, current_version_id=version_id
    )
    app.versions.create(id=version_id, number=1, html=build.html, instruction=build.prompt)
    create_initial_data(app=app, stored_values=stored_values)

    build.app = app
    build.html = ""
    build.save(update_fields=["app", "html"])
    publish_change(user_id=user.id, resource=Resource.APPS, resource_id=app.id)
    publish_change(user_id=user.id, resource=Resource.BUILDS, resource_id=build.id)
    return app


@transaction.atomic
def rename_app(*, user: User, app_id: UUID, name: str) -> MiniApp:
    app = lock_app(user=user, app_id=app_id)
    app.name = name
    app.save(update_fields=["name", "updated_at"])
    publish_change(user_id=app.user_id, resource=Resource.APPS, resource_id=app.id)
    return app


@transaction.atomic
def delete_app(*, user: User, app_id: UUID) -> None:
    app = lock_app(user=user, app_id=app_id)
    app.delete()
    publish_change(user_id=app.user_id, resource=Resource.APPS, resource_id=app_id)
    publish_change(user_id=app.user_id, resource=Resource.BUILDS)
