import logging
from uuid import UUID

from celery import Task
from kombu.exceptions import KombuError

from core.database import release_connection
from core.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


def queue_job(task: "Task[[str], None]", *, row_id: UUID) -> None:
    """Send `task` to the broker. Call this after the row has been committed."""
    release_connection()
    try:
        task.delay(str(row_id))
    except (KombuError, OSError) as error:
        logger.warning("%s did not reach the broker: %s", task.name, type(error).__name__)
        raise ServiceUnavailableError("the job broker is unreachable") from error
