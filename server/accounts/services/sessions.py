from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from accounts.models import Session, User
from core.background_loop import background_loop
from core.changes import send_to_sockets

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_UPDATE_INTERVAL = timedelta(days=1)
SESSION_ID_CLAIM = "sid"


class SessionToken(Token):
    token_type = "session"  # noqa: S105
    # The session row decides expiry, so that an active user never has to sign in again.
    lifetime = timedelta(days=100 * 365)


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: User


def start_session(*, user: User) -> SignInResult:
    session = Session.objects.create(user=user)
    token = SessionToken()
    token[SESSION_ID_CLAIM] = str(session.id)
    # PyJWT rejects an issue time in the future, which clock skew between servers produces.
    del token["iat"]
    return SignInResult(token=str(token), user=user)


def resume_session(*, token: str) -> Session | None:
    """Return the live session that `token` refers to, and postpone its idle timeout."""
    now = timezone.now()
    try:
        # simplejwt annotates the encoded string as Token.
        session_id = SessionToken(token)[SESSION_ID_CLAIM]  # type: ignore[arg-type]
        session = Session.objects.select_related("user").get(id=session_id)
    except (TokenError, Session.DoesNotExist):
        return None

    idle_duration = now - session.last_used_at
    if idle_duration > SESSION_IDLE_TIMEOUT:
        return None
    if idle_duration > LAST_USED_UPDATE_INTERVAL:
        Session.objects.filter(id=session.id).update(last_used_at=now)
    return session


def end_session(*, session: Session) -> None:
    session.delete()
    close_ended_sockets(user_id=session.user_id)


def end_other_sessions(*, session: Session) -> None:
    Session.objects.filter(user_id=session.user_id).exclude(id=session.id).delete()
    close_ended_sockets(user_id=session.user_id)


def close_ended_sockets(*, user_id: UUID) -> None:
    """After commit, close each of the user's WebSockets whose session no longer exists."""
    transaction.on_commit(
        lambda: background_loop.run_function(
            send_to_sockets, user_id=user_id, event={"type": "verify.session"}
        )
    )


def delete_expired_sessions() -> None:
    Session.objects.filter(last_used_at__lt=timezone.now() - SESSION_IDLE_TIMEOUT).delete()
