from uuid import UUID

from celery import shared_task

from privacy.services import exports


@shared_task
def write_export(export_id: str) -> None:
    exports.write_export(export_id=UUID(export_id))


@shared_task
def delete_expired_exports() -> None:
    exports.delete_expired_exports()
