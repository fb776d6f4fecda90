from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User
from core.changes import Resource, publish_change


def lock_user(*, user_id: UUID) -> User:
    """Reload the user under a row lock, which is held until the current transaction ends."""
    return get_object_or_404(User.objects.select_for_update(no_key=True), id=user_id)


def update_user(*, user: User, changes: dict[str, Any]) -> User:
    for field_name, value in changes.items():
        setattr(user, field_name, value)

    user.save(update_fields=changes)
    publish_change(user_id=user.id, resource=Resource.ME)
    return user
