from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from mini_apps.models import SAVED_BUILD_CONDITION, AppVersion, Build, BuildStatus, MiniApp

MAX_LISTED_BUILD_COUNT = 50


def list_apps(*, user: User) -> QuerySet[MiniApp]:
    return MiniApp.objects.filter(user=user).order_by("-updated_at", "id")


def get_app(*, user: User, app_id: UUID) -> MiniApp:
    return get_object_or_404(MiniApp, user=user, id=app_id)


def lock_app(*, user: User, app_id: UUID) -> MiniApp:
    """Reload the app under the row lock that guards its versions and data."""
    return get_object_or_404(MiniApp.objects.select_for_update(), user=user, id=app_id)


def list_versions(*, app: MiniApp) -> QuerySet[AppVersion]:
    return app.versions.defer("html").order_by("-number")


def get_version(*, app: MiniApp, version_id: UUID) -> AppVersion:
    return get_object_or_404(AppVersion, app=app, id=version_id)


def get_stored_values(*, app: MiniApp) -> dict[str, str]:
    return dict(app.entries.values_list("key", "value"))


def list_open_builds(*, user: User) -> QuerySet[Build]:
    """Return the builds that are running, failed or waiting to be saved, newest first."""
    return (
        Build.objects.filter(user=user)
        .exclude(status=BuildStatus.CANCELLED)
        .exclude(SAVED_BUILD_CONDITION)
        .defer("html")
        .order_by("-created_at")[:MAX_LISTED_BUILD_COUNT]
    )


def get_build(*, user: User, build_id: UUID) -> Build:
    return get_object_or_404(Build, user=user, id=build_id)
