from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from privacy.errors import ExportNotReadyError
from privacy.models import EXPORT_LIFETIME, DataExport, ExportStatus


def get_export(*, user: User, export_id: UUID) -> DataExport:
    return get_object_or_404(
        DataExport, user=user, id=export_id, created_at__gt=timezone.now() - EXPORT_LIFETIME
    )


def get_finished_export(*, user: User, export_id: UUID) -> DataExport:
    export = get_export(user=user, export_id=export_id)
    if export.status != ExportStatus.DONE:
        raise ExportNotReadyError(f"export status is {export.effective_status}, not done")
    return export
