from celery import shared_task

from conversations.services import replies


@shared_task
def fail_stale_replies() -> None:
    replies.fail_stale_replies()
