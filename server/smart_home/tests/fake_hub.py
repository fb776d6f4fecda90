"""A generic hub on loopback, served from a background thread. Tests can replace any route."""

import asyncio
import threading
from contextlib import contextmanager

from aiohttp import web

from smart_home.tests.factories import HUB_TOKEN


class FakeHub:
    def __init__(self):
        self.port = None
        self.rows = {}
        self.requests = []
        self.commands = []
        self.routes = {"/devices": self.list_devices, "/command": self.run_command}

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    def add_devices(self, *devices):
        for device in devices:
            self.rows[device.entity_id] = {
                "entityId": device.entity_id,
                "name": device.name,
                "domain": device.domain,
                "area": device.area,
                "state": device.state,
                "brightness": device.brightness,
            }

    async def list_devices(self, request):
        return web.json_response(list(self.rows.values()))

    async def run_command(self, request):
        command = await request.json()
        self.commands.append(command)
        row = self.rows.get(command["entityId"])
        if row is None:
            raise web.HTTPNotFound

        if row["state"] != "unavailable":
            states = {"turn_off": "off", "open": "opening", "close": "closing"}
            row["state"] = states.get(command["command"], "on")
            row["brightness"] = command.get("brightness", row["brightness"])
        return web.json_response(row)

    async def handle_request(self, request):
        self.requests.append(request)
        if request.path not in self.routes:
            raise web.HTTPNotFound

        is_websocket = "Upgrade" in request.headers
        if not is_websocket and request.headers["Authorization"] != f"Bearer {HUB_TOKEN}":
            raise web.HTTPUnauthorized
        return await self.routes[request.path](request)


def respond_with(**response_options):
    async def send_response(request):
        return web.Response(**response_options)

    return send_response


async def never_respond(request):
    await asyncio.Event().wait()


@contextmanager
def serve_fake_hub(*, ip_address="127.0.0.1", ssl_context=None):
    hub = FakeHub()

    async def start_server():
        server = web.Server(hub.handle_request, handler_cancellation=True, access_log=None)
        runner = web.ServerRunner(server, shutdown_timeout=0.01)
        await runner.setup()
        await web.TCPSite(runner, ip_address, 0, ssl_context=ssl_context).start()
        return runner

    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as loop_runner:
        server_runner = loop_runner.run(start_server())
        hub.port = server_runner.addresses[0][1]
        loop = loop_runner.get_loop()
        thread = threading.Thread(target=loop.run_forever)
        thread.start()
        try:
            yield hub
        finally:
            loop.call_soon_threadsafe(loop.stop)
            thread.join()
            loop_runner.run(server_runner.cleanup())
