from django.db import transaction
from kombu.exceptions import OperationalError

from accounts.models import User
from accounts.services.users import lock_user
from core.errors import ServiceUnavailableError
from privacy import tasks
from privacy.models import DataExport, ExportStatus
from privacy.services.exports import delete_exports


def request_export(*, user: User) -> DataExport:
    """Return the user's pending export, or queue a new one that replaces the previous one."""
    with transaction.atomic():
        previous_export = lock_user(user_id=user.id).exports.first()
        if previous_export and previous_export.effective_status == ExportStatus.PENDING:
            return previous_export

        delete_exports(exports=user.exports.all())
        export = DataExport.objects.create(user=user)

    try:
        tasks.write_export.delay(str(export.id))
    except OperationalError as error:
        export.delete()
        raise ServiceUnavailableError("the job broker is unreachable") from error
    return export
