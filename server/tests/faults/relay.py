import socket
import threading
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer

BUFFER_BYTES = 64 * 1024
POLL_INTERVAL_SECONDS = 0.01


class Relay(ThreadingTCPServer):
    """Forwards loopback connections to a service, so a test can cut them without stopping it.

    `upstream_address` is a `(host, port)` pair or the path of a Unix socket.
    """

    daemon_threads = True
    request_queue_size = 128

    def __init__(self, upstream_address):
        super().__init__(("127.0.0.1", 0), _ConnectionHandler)
        self.address = f"127.0.0.1:{self.server_address[1]}"
        self.connection_count = 0
        self._upstream_address = upstream_address
        self._client_sockets = set()
        self._is_cut = False
        self._forwarding = threading.Event()

    def __enter__(self):
        self.restore_connections()
        threading.Thread(target=self.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        return self

    def __exit__(self, *exception_info):
        self.cut_connections()
        self.shutdown()
        self.server_close()

    def cut_connections(self):
        """Close the open connections, and each new one as soon as it is accepted."""
        self._is_cut = True
        _shut_down_sockets(*self._client_sockets)
        self._forwarding.set()

    def stall_connections(self):
        """Keep accepting connections, but forward nothing."""
        self._forwarding.clear()

    def restore_connections(self):
        self._is_cut = False
        self._forwarding.set()

    def verify_request(self, request, client_address):
        self.connection_count += 1
        self._client_sockets.add(request)
        return not self._is_cut

    def relay_connection(self, client):
        with self._connect_upstream() as upstream:
            responses = threading.Thread(target=self._forward_bytes, args=[upstream, client])
            responses.start()
            self._forward_bytes(client, upstream)
            responses.join()

    def _connect_upstream(self):
        if isinstance(self._upstream_address, tuple):
            return socket.create_connection(self._upstream_address)

        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(self._upstream_address)
        return upstream

    def _forward_bytes(self, source, destination):
        with suppress(OSError):
            while data := source.recv(BUFFER_BYTES):
                self._forwarding.wait()
                destination.sendall(data)
        _shut_down_sockets(source, destination)


class _ConnectionHandler(BaseRequestHandler):
    def handle(self):
        self.server.relay_connection(self.request)


def _shut_down_sockets(*sockets):
    for open_socket in sockets:
        with suppress(OSError):
            open_socket.shutdown(socket.SHUT_RDWR)
