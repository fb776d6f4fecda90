from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from privacy.encrypted_files import read_decrypted_file, save_encrypted_file
from privacy.export_json import generate_export_json
from privacy.models import EXPORT_LIFETIME, DataExport, ExportStatus


def write_export(*, export_id: UUID) -> None:
    matching_exports = DataExport.objects.filter(id=export_id)
    export = matching_exports.filter(status=ExportStatus.PENDING).first()
    if export is None:
        return

    try:
        content = generate_export_json(user_id=export.user_id)
        byte_count = save_encrypted_file(file_name=export.file_name, content=content)
    except Exception:
        matching_exports.update(status=ExportStatus.FAILED)
        raise

    updated_count = matching_exports.update(status=ExportStatus.DONE, byte_count=byte_count)
    if updated_count == 0:
        # The user's data was deleted while the file was being written.
        default_storage.delete(export.file_name)


@transaction.atomic
def delete_exports(*, exports: QuerySet[DataExport]) -> None:
    # The row lock delays the final update of a running job, which then deletes its own file.
    for export in exports.select_for_update():
        default_storage.delete(export.file_name)
        export.delete()


def delete_expired_exports() -> None:
    expiry_threshold = timezone.now() - EXPORT_LIFETIME
    delete_exports(exports=DataExport.objects.filter(created_at__lte=expiry_threshold))


@transaction.atomic
def reencrypt_export_files() -> int:
    """Encrypt each stored file with the newest key, and return the number of files."""
    exports = DataExport.objects.filter(status=ExportStatus.DONE).select_for_update()
    for export in exports:
        content = read_decrypted_file(file_name=export.file_name)
        save_encrypted_file(file_name=export.file_name, content=content)
    return len(exports)
