from uuid import UUID

from django.db import transaction

from accounts.models import User
from core.changes import Resource, publish_change
from mini_apps.limits import MAX_VERSION_COUNT
from mini_apps.models import AppVersion, MiniApp
from mini_apps.selectors import get_version, list_versions, lock_app


def add_version(*, locked_app: MiniApp, html: str, instruction: str) -> None:
    number = list_versions(app=locked_app)[0].number + 1
    version = locked_app.versions.create(number=number, html=html, instruction=instruction)
    _set_current_version(locked_app, version)
    locked_app.versions.filter(number__lte=number - MAX_VERSION_COUNT).delete()


@transaction.atomic
def restore_version(*, user: User, app_id: UUID, version_id: UUID) -> MiniApp:
    app = lock_app(user=user, app_id=app_id)
    _set_current_version(app, get_version(app=app, version_id=version_id))
    return app


def _set_current_version(app: MiniApp, version: AppVersion) -> None:
    app.current_version = version
    app.save(update_fields=["current_version", "updated_at"])
    publish_change(user_id=app.user_id, resource=Resource.APPS, resource_id=app.id)
