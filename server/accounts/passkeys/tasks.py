from celery import shared_task

from accounts.passkeys import challenges


@shared_task
def delete_expired_challenges() -> None:
    challenges.delete_expired_challenges()
