import secrets
import ssl
from contextlib import ExitStack

import pytest

from llm.tests.fake_llm import FakeLlm
from tests.deployment.client import DeploymentClient
from tests.deployment.nginx import create_certificate, run_nginx
from tests.processes import (
    build_production_environment,
    find_free_port,
    run_redis,
    run_uvicorn,
    run_worker,
)
from tests.smtp_sink import SmtpSink


@pytest.fixture(scope="package")
def deployment_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("deployment")


@pytest.fixture(scope="package")
def fake_llm():
    with FakeLlm() as server:
        yield server


@pytest.fixture(scope="package")
def smtp_sink():
    with SmtpSink() as server:
        yield server


@pytest.fixture(scope="package")
def redis_url(deployment_directory):
    port = find_free_port()
    with run_redis(port=port, directory=deployment_directory):
        yield f"redis://127.0.0.1:{port}"


@pytest.fixture(scope="package")
def environment(django_db_setup, deployment_directory, redis_url, fake_llm, smtp_sink):
    return build_production_environment(
        DATA_DIRECTORY=str(deployment_directory),
        EMAIL_URL=smtp_sink.url,
        LLM_BASE_URL=fake_llm.base_url,
        REDIS_URL=redis_url,
    )


@pytest.fixture(scope="package")
def ssl_context(deployment_directory):
    return ssl.create_default_context(cafile=create_certificate(deployment_directory))


@pytest.fixture(scope="package")
def proxy_port(deployment_directory, environment, ssl_context):
    """Start a worker and two server processes behind nginx, and return nginx's port."""
    with ExitStack() as processes:
        processes.enter_context(run_worker(environment=environment, directory=deployment_directory))

        upstream_ports = [find_free_port(), find_free_port()]
        for port in upstream_ports:
            log_path = deployment_directory / f"server-{port}.log"
            processes.enter_context(
                run_uvicorn(port=port, log_path=log_path, environment=environment)
            )

        port = find_free_port()
        with run_nginx(port=port, upstream_ports=upstream_ports, directory=deployment_directory):
            yield port


@pytest.fixture
def client(transactional_db, proxy_port, ssl_context, smtp_sink):
    """A client that has signed in to a new account through the proxy."""
    with DeploymentClient(port=proxy_port, ssl_context=ssl_context) as client:
        client.sign_in(f"{secrets.token_hex(8)}@example.com", smtp_sink)
        yield client
