from celery import shared_task

from accounts.services import sessions, sign_in_codes


@shared_task
def delete_expired_sign_in_codes() -> None:
    sign_in_codes.delete_expired_sign_in_codes()


@shared_task
def delete_expired_sessions() -> None:
    sessions.delete_expired_sessions()
