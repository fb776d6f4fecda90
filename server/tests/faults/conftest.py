from contextlib import ExitStack
from urllib.parse import quote

import httpx
import pytest
from django.db import connection

from accounts.tests.factories import create_auth_headers
from tests.faults.relay import Relay
from tests.processes import (
    build_production_environment,
    find_free_port,
    run_redis,
    run_uvicorn,
    run_worker,
)
from tests.smtp_sink import SmtpSink

REQUEST_TIMEOUT_SECONDS = 45


@pytest.fixture
def database_relay(transactional_db):
    connection.ensure_connection()
    host, port = connection.connection.info.host, connection.connection.info.port
    with Relay(f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)) as relay:
        yield relay


@pytest.fixture
def redis_relay(tmp_path):
    port = find_free_port()
    with run_redis(port=port, directory=tmp_path), Relay(("127.0.0.1", port)) as relay:
        yield relay


@pytest.fixture
def smtp_relay():
    with SmtpSink() as smtp_sink, Relay(smtp_sink.server_address) as relay:
        yield relay


@pytest.fixture
def pool_size():
    """With a single connection, a request that holds it during a fault blocks all others."""
    return 1


@pytest.fixture
def environment(database_relay, redis_relay, smtp_relay, fake_llm, pool_size, tmp_path):
    database = connection.connection.info
    credentials = f"{quote(database.user, safe='')}:{quote(database.password, safe='')}"
    return build_production_environment(
        DATABASE_URL=f"postgres://{credentials}@{database_relay.address}/{database.dbname}",
        DATABASE_POOL_SIZE=str(pool_size),
        DATA_DIRECTORY=str(tmp_path),
        EMAIL_URL=f"smtp://{smtp_relay.address}",
        LLM_BASE_URL=fake_llm.base_url,
        REDIS_URL=f"redis://{redis_relay.address}",
    )


@pytest.fixture
def processes(environment):
    """Stops the test's processes before the relays that they are connected to."""
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def start_server(processes, environment, port, tmp_path):
    return lambda: processes.enter_context(
        run_uvicorn(port=port, log_path=tmp_path / "server.log", environment=environment)
    )


@pytest.fixture
def start_worker(processes, environment, tmp_path):
    return lambda: processes.enter_context(run_worker(environment=environment, directory=tmp_path))


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def client(server, port, user):
    with httpx.Client(
        base_url=f"http://127.0.0.1:{port}",
        headers={**create_auth_headers(user), "X-Forwarded-Proto": "https"},
        limits=httpx.Limits(max_keepalive_connections=0),
        timeout=REQUEST_TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield client
