from http import HTTPStatus

from core.errors import ApplicationError


class HubNotLinkedError(ApplicationError):
    code = "hub_not_linked"
    status_code = HTTPStatus.NOT_FOUND


class DeviceNotFoundError(ApplicationError):
    code = "device_not_found"
    status_code = HTTPStatus.NOT_FOUND


class UnsupportedCommandError(ApplicationError):
    code = "device_command_unsupported"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class EntranceInGroupError(ApplicationError):
    code = "device_entrance_in_group"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class HubError(ApplicationError):
    """A failed exchange with a hub. Messages never contain the hub's address or token.

    The status is never 401, which would end the user's own session.
    """

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidHubAddressError(HubError):
    code = "hub_address_invalid"


class PrivateHubAddressError(HubError):
    code = "hub_address_private"


class InsecureHubAddressError(HubError):
    code = "hub_address_insecure"


class HubCertificateError(HubError):
    code = "hub_certificate_invalid"


class HubUnauthorizedError(HubError):
    code = "hub_unauthorized"


class HubForbiddenError(HubError):
    code = "hub_forbidden"


class HubUnreachableError(HubError):
    code = "hub_unreachable"


class InvalidHubResponseError(HubError):
    code = "hub_response_invalid"


class HubWebSocketError(HubError):
    code = "hub_websocket_refused"
