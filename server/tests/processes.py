import os
import socket
import subprocess
import sys
from contextlib import contextmanager

from django.conf import settings
from django.db import connection

from config.settings.environment import SERVER_DIRECTORY
from core.tests.waiting import wait_until

SHUTDOWN_TIMEOUT_SECONDS = 20


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def get_test_database_url():
    url, query_separator, query = os.environ["DATABASE_URL"].partition("?")
    server_url, _, _ = url.rpartition("/")
    return f"{server_url}/{connection.settings_dict['NAME']}{query_separator}{query}"


def build_production_environment(**variables):
    """Name no settings module. The keys are this process's, so its rows and tokens are valid."""
    return {
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        "ALLOWED_HOSTS": "sayso.example,127.0.0.1",
        "DATABASE_URL": get_test_database_url(),
        "FIELD_ENCRYPTION_KEYS": ",".join(settings.FIELD_ENCRYPTION_KEYS),
        "HUB_ALLOWED_NETWORKS": "127.0.0.1/32",
        "LLM_API_KEY": settings.LLM_API_KEY,
        "LLM_MODEL": settings.LLM_MODEL,
        "SECRET_KEY": settings.SECRET_KEY,
        **variables,
    }


@contextmanager
def run_process(command, *, log_path, environment=None):
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file
        )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        finally:
            process.kill()


@contextmanager
def run_server(command, *, port, log_path, environment=None):
    """Run `command`, and enter the block once it accepts connections on `port`."""

    def is_listening():
        assert process.poll() is None, log_path.read_text()
        with socket.socket() as client:
            return client.connect_ex(("127.0.0.1", port)) == 0

    with run_process(command, log_path=log_path, environment=environment) as process:
        wait_until(is_listening)
        yield process


def run_uvicorn(*, port, log_path, environment):
    options = [f"--port={port}", "--ws-max-size=4096"]
    command = [sys.executable, "-m", "uvicorn", "config.asgi:application", *options]
    return run_server(command, port=port, log_path=log_path, environment=environment)


def run_redis(*, port, directory):
    # The append-only file records every key and value ever written, including deleted ones.
    options = f"--bind 127.0.0.1 --port {port} --appendonly yes --appendfsync always".split()
    command = ["redis-server", *options, "--dir", directory]
    return run_server(command, port=port, log_path=directory / "redis.log")


def run_worker(*, environment, directory):
    options = ["--pool=threads", "--concurrency=8", "--loglevel=INFO"]
    command = [sys.executable, "-m", "celery", "-A", "config", "worker", *options]
    return run_process(command, log_path=directory / "worker.log", environment=environment)
