import asyncio
import gzip
import ssl
import threading

import pytest
from aiohttp import web

from smart_home.errors import HubCertificateError, HubUnreachableError, InvalidHubResponseError
from smart_home.hubs import connection, guard
from smart_home.hubs.connection import open_hub_connection
from smart_home.tests.certificates import write_self_signed_certificate
from smart_home.tests.factories import HUB_TOKEN
from smart_home.tests.fake_hub import respond_with, serve_fake_hub

# Only the fake resolver maps a name to this address, so a second lookup would miss the hub.
TLS_HUB_IP_ADDRESS = "127.0.0.2"


def request_devices(base_url):
    async def send_request():
        async with open_hub_connection(base_url=base_url, token=HUB_TOKEN) as hub_connection:
            return await hub_connection.send_request("GET", "/devices")

    return asyncio.run(send_request())


def receive_websocket_message(base_url):
    async def receive_message():
        async with (
            open_hub_connection(base_url=base_url, token=HUB_TOKEN) as hub_connection,
            hub_connection.open_websocket("/socket") as websocket,
        ):
            return await websocket.recv()

    return asyncio.run(receive_message())


async def send_host_over_websocket(request):
    websocket = web.WebSocketResponse()
    await websocket.prepare(request)
    await websocket.send_str(request.host)
    await websocket.receive()
    return websocket


@pytest.fixture
def tls_hub(loopback_allowed, tmp_path, monkeypatch):
    """Serve a hub with a trusted certificate for hub.localhost."""
    certificate_path = tmp_path / "hub.pem"
    write_self_signed_certificate(certificate_path, "hub.localhost")
    server_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    server_context.load_cert_chain(certificate_path)
    client_context = ssl.create_default_context(cafile=certificate_path)
    monkeypatch.setattr(connection, "SSL_CONTEXT", client_context)

    with serve_fake_hub(ip_address=TLS_HUB_IP_ADDRESS, ssl_context=server_context) as hub:
        yield hub


def test_request_goes_to_the_checked_address_with_the_original_host(tls_hub, dns_records):
    dns_records["hub.localhost"] = [TLS_HUB_IP_ADDRESS]

    request_devices(f"https://hub.localhost:{tls_hub.port}")

    assert tls_hub.requests[0].host == f"hub.localhost:{tls_hub.port}"


def test_websocket_goes_to_the_checked_address_with_the_original_host(tls_hub, dns_records):
    dns_records["hub.localhost"] = [TLS_HUB_IP_ADDRESS]
    tls_hub.routes["/socket"] = send_host_over_websocket

    message = receive_websocket_message(f"https://hub.localhost:{tls_hub.port}")

    assert message == f"hub.localhost:{tls_hub.port}"


def test_certificate_for_another_host_is_refused(tls_hub, dns_records):
    dns_records["other.localhost"] = [TLS_HUB_IP_ADDRESS]

    with pytest.raises(HubCertificateError):
        request_devices(f"https://other.localhost:{tls_hub.port}")


def test_request_follows_no_redirect(fake_hub):
    fake_hub.routes["/devices"] = respond_with(status=302, headers={"Location": "/moved"})

    request_devices(fake_hub.url)

    assert [request.path for request in fake_hub.requests] == ["/devices"]


def test_websocket_follows_no_redirect(fake_hub):
    fake_hub.routes["/socket"] = respond_with(status=302, headers={"Location": "/moved"})

    with pytest.raises(HubUnreachableError):
        receive_websocket_message(fake_hub.url)

    assert [request.path for request in fake_hub.requests] == ["/socket"]


def test_request_ignores_proxy_environment_variables(fake_hub, monkeypatch):
    with serve_fake_hub() as proxy:
        monkeypatch.setenv("http_proxy", proxy.url)
        monkeypatch.setenv("no_proxy", "")

        request_devices(fake_hub.url)

    assert proxy.requests == []


def test_oversized_response_is_refused(fake_hub, monkeypatch):
    monkeypatch.setattr(connection, "MAX_RESPONSE_BYTES", 1000)
    fake_hub.routes["/devices"] = respond_with(text=f"[{' ' * 1000}]")

    with pytest.raises(InvalidHubResponseError):
        request_devices(fake_hub.url)


def test_compressed_response_is_not_inflated(fake_hub):
    fake_hub.routes["/devices"] = respond_with(
        body=gzip.compress(b"[]"), headers={"Content-Encoding": "gzip"}
    )

    assert request_devices(fake_hub.url).body is None


def test_deeply_nested_response_has_no_body(fake_hub):
    fake_hub.routes["/devices"] = respond_with(text="[" * 100_000)

    assert request_devices(fake_hub.url).body is None


def test_timeout_covers_a_response_that_arrives_byte_by_byte(fake_hub, monkeypatch):
    async def send_bytes_slowly(request):
        response = web.StreamResponse()
        await response.prepare(request)
        for _ in range(500):
            await response.write(b" ")
            await asyncio.sleep(0.02)
        return response

    monkeypatch.setattr(connection, "HUB_TIMEOUT_SECONDS", 0.3)
    fake_hub.routes["/devices"] = send_bytes_slowly

    with pytest.raises(HubUnreachableError):
        request_devices(fake_hub.url)


def test_timeout_does_not_wait_for_a_stalled_lookup(monkeypatch):
    release_lookup = threading.Event()
    lookup_finished = threading.Event()

    def resolve_host_slowly(host):
        release_lookup.wait(timeout=30)
        lookup_finished.set()
        raise OSError

    monkeypatch.setattr(connection, "HUB_TIMEOUT_SECONDS", 0.05)
    monkeypatch.setattr(guard, "resolve_host", resolve_host_slowly)

    with pytest.raises(HubUnreachableError):
        request_devices("https://hub.localhost")

    assert not lookup_finished.is_set()
    release_lookup.set()
