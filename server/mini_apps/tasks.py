from uuid import UUID

from celery import shared_task

from mini_apps.services import build_execution, build_lifecycle


@shared_task
def run_build(build_id: str) -> None:
    build_execution.run_build(build_id=UUID(build_id))


@shared_task
def delete_expired_builds() -> None:
    build_lifecycle.delete_expired_builds()
