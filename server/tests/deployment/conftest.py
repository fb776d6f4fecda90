import os
import secrets
import ssl
from contextlib import ExitStack

import pytest
from cryptography.fernet import Fernet

from llm.tests.fake_llm import FakeLlm
from tests.deployment.client import DeploymentClient
from tests.deployment.services import create_certificate, run_nginx, run_redis, run_worker
from tests.deployment.smtp_sink import SmtpSink
from tests.processes import find_free_port, get_test_database_url, run_uvicorn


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
    """Names no settings module, so every process uses the production settings."""
    return {
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        "ALLOWED_HOSTS": "sayso.example,127.0.0.1",
        "DATABASE_URL": get_test_database_url(),
        "DATA_DIRECTORY": str(deployment_directory),
        "EMAIL_URL": smtp_sink.url,
        "FIELD_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        "HUB_ALLOWED_NETWORKS": "127.0.0.1/32",
        "LLM_API_KEY": "test-key",
        "LLM_BASE_URL": fake_llm.base_url,
        "LLM_MODEL": "test-model",
        "REDIS_URL": redis_url,
        "SECRET_KEY": secrets.token_urlsafe(50),
    }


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
