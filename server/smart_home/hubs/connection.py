"""The only code that opens sockets to a hub: pinned address, no redirects, bounded responses."""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from http import HTTPStatus

import httpx
from websockets.asyncio.client import connect
from websockets.exceptions import WebSocketException

from smart_home.errors import (
    HubCertificateError,
    HubForbiddenError,
    HubUnauthorizedError,
    HubUnreachableError,
    InvalidHubResponseError,
)
from smart_home.hubs.addresses import parse_hub_address
from smart_home.hubs.guard import ResolvedHubAddress, resolve_hub_address

HUB_TIMEOUT_SECONDS = 8.0
MAX_RESPONSE_BYTES = 32 * 1024 * 1024
MAX_CONCURRENT_REQUEST_COUNT = 10

# Shared, because loading the CA bundle takes tens of milliseconds.
SSL_CONTEXT = httpx.create_ssl_context()

_GATEWAY_ERROR_STATUSES = frozenset(
    {HTTPStatus.BAD_GATEWAY, HTTPStatus.SERVICE_UNAVAILABLE, HTTPStatus.GATEWAY_TIMEOUT}
)


@dataclass(frozen=True)
class HubResponse:
    is_success: bool
    # The parsed JSON of a successful response, otherwise None.
    body: object


class _ConnectWithoutRedirects(connect):
    def process_redirect(self, exc: Exception) -> Exception:
        return exc


class HubConnection:
    def __init__(
        self, *, address: ResolvedHubAddress, token: str, http_client: httpx.AsyncClient
    ) -> None:
        self.url = address.url
        self.token = token
        self._ip_address = address.ip_address
        self._http_client = http_client
        self._request_semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUEST_COUNT)

    async def send_request(self, method: str, path: str, body: object = None) -> HubResponse:
        """Request the percent-encoded `path`, which starts at the host's root."""
        request_url = self.url.copy_with(host=self._ip_address, raw_path=path.encode())
        headers = {
            "Host": self.url.netloc.decode(),
            "Authorization": f"Bearer {self.token}",
            "Accept": "application/json",
            # Nothing is decompressed, so the size limit also bounds memory.
            "Accept-Encoding": "identity",
        }
        extensions = {"sni_hostname": self.url.raw_host.decode()}

        async with (
            self._request_semaphore,
            self._http_client.stream(
                method, request_url, json=body, headers=headers, extensions=extensions
            ) as response,
        ):
            _raise_for_hub_failure(response.status_code)
            if not response.is_success:
                return HubResponse(is_success=False, body=None)
            return HubResponse(is_success=True, body=parse_json(await _read_body(response)))

    def open_websocket(self, path: str) -> connect:
        is_secure = self.url.scheme == "https"
        return _ConnectWithoutRedirects(
            f"{'wss' if is_secure else 'ws'}://{self.url.netloc.decode()}{path}",
            host=self._ip_address,
            ssl=SSL_CONTEXT if is_secure else None,
            proxy=None,
            max_size=MAX_RESPONSE_BYTES,
            # Closing runs after the timeout has fired, so it must not wait for the hub.
            close_timeout=0,
        )


@asynccontextmanager
async def open_hub_connection(*, base_url: str, token: str) -> AsyncIterator[HubConnection]:
    """Yield a connection. The lookup and the whole `async with` block share one timeout."""
    try:
        async with asyncio.timeout(HUB_TIMEOUT_SECONDS):
            address = await resolve_hub_address(parse_hub_address(base_url))
            async with httpx.AsyncClient(
                verify=SSL_CONTEXT,
                trust_env=False,
                follow_redirects=False,
                timeout=HUB_TIMEOUT_SECONDS,
            ) as http_client:
                yield HubConnection(address=address, token=token, http_client=http_client)
    except TimeoutError as error:
        raise HubUnreachableError(f"the hub took over {HUB_TIMEOUT_SECONDS} seconds") from error
    except (httpx.HTTPError, httpx.InvalidURL, WebSocketException, OSError) as error:
        if "CERTIFICATE_VERIFY_FAILED" in str(error):
            raise HubCertificateError("the hub's TLS certificate failed verification") from error
        raise HubUnreachableError(f"the connection failed with {type(error).__name__}") from error


def parse_json(content: str | bytes | bytearray) -> object:
    """Return the parsed `content`, or None when it is not JSON."""
    try:
        return json.loads(content)
    except (ValueError, RecursionError):
        return None


def _raise_for_hub_failure(status_code: int) -> None:
    message = f"the hub answered with status {status_code}"
    if status_code == HTTPStatus.UNAUTHORIZED:
        raise HubUnauthorizedError(message)
    if status_code == HTTPStatus.FORBIDDEN:
        raise HubForbiddenError(message)
    if status_code in _GATEWAY_ERROR_STATUSES:
        raise HubUnreachableError(message)


async def _read_body(response: httpx.Response) -> bytearray:
    body = bytearray()
    async for chunk in response.aiter_raw():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise InvalidHubResponseError(f"the response exceeds {MAX_RESPONSE_BYTES} bytes")
    return body
