from django.db import transaction
from django.utils import timezone

from accounts.models import SignInCode, User
from accounts.services.sessions import close_ended_sockets
from accounts.services.users import lock_user
from core.changes import Resource, publish_change
from privacy.services.exports import delete_exports
from privacy.tables import CONTENT_TABLES


@transaction.atomic
def delete_all_data(*, user: User) -> User:
    """Delete the user's content. Phones drop whatever they stored before `data_deleted_at`."""
    _delete_content(user)
    user.data_deleted_at = timezone.now()
    user.save(update_fields=["data_deleted_at"])

    for resource in Resource:
        publish_change(user_id=user.id, resource=resource)
    return user


@transaction.atomic
def delete_account(*, user: User) -> None:
    _delete_content(user)
    SignInCode.objects.filter(email=user.email).delete()
    close_ended_sockets(user_id=user.id)
    user.delete()


def _delete_content(user: User) -> None:
    """Running replies and builds end at their next save, which finds no row to update."""
    lock_user(user_id=user.id)
    # App writes lock the app before its other rows; the same order avoids deadlocks.
    list(user.mini_apps.select_for_update().values("id"))
    delete_exports(exports=user.exports.all())

    for table in reversed(CONTENT_TABLES):
        # Django loads rows that other tables refer to; `only` avoids decrypting their columns.
        table.get_rows(user.id).only("pk").delete()
