from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import Session, User
from accounts.services.sessions import resume_session


class AuthenticatedRequest(Request):
    """The type of `request` in a view that requires a token."""

    user: User
    auth: Session


class SessionTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Session]:
        session = resume_session(token=key)
        if session is None:
            raise AuthenticationFailed("token is invalid or its session has ended")
        return session.user, session
