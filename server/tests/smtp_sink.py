import threading
from email import message_from_bytes
from socketserver import StreamRequestHandler, ThreadingTCPServer


class SmtpSink(ThreadingTCPServer):
    """Accepts every message on loopback, and keeps the latest one for each recipient."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), _SessionHandler)
        self.url = f"smtp://127.0.0.1:{self.server_address[1]}"
        self.messages_by_recipient = {}

    def __enter__(self):
        threading.Thread(target=self.serve_forever).start()
        return self

    def __exit__(self, *exception_info):
        self.shutdown()
        self.server_close()


class _SessionHandler(StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            command = line.strip().upper()
            if command == b"DATA":
                self._receive_message()
            self.wfile.write(b"221 Closing\r\n" if command == b"QUIT" else b"250 OK\r\n")

    def _receive_message(self):
        self.wfile.write(b"354 Continue\r\n")
        message = message_from_bytes(b"".join(iter(self.rfile.readline, b".\r\n")))
        self.server.messages_by_recipient[message["To"]] = message
