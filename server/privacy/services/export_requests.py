from django.db import transaction

from accounts.models import User
from accounts.services.users import lock_user
from core.errors import ServiceUnavailableError
from core.jobs import queue_job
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
        queue_job(tasks.write_export, row_id=export.id)
    except ServiceUnavailableError:
        export.delete()
        raise
    return export
