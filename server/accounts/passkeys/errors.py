from http import HTTPStatus

from core.errors import ApplicationError, ConflictError


class PasskeySignInError(ApplicationError):
    code = "passkey_not_recognized"
    status_code = HTTPStatus.UNAUTHORIZED


class PasskeyRegistrationError(ApplicationError):
    code = "passkey_not_added"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class PasskeyLimitError(ConflictError):
    code = "passkey_limit_reached"
