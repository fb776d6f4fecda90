import os
import subprocess
import sys
import threading

import pytest
from django.utils import timezone

from config.settings.environment import SERVER_DIRECTORY
from core.tests.waiting import wait_until
from mini_apps.services.build_lifecycle import HEARTBEAT_TIMEOUT
from mini_apps.tasks import run_build
from mini_apps.tests.factories import BuildFactory
from tests.deployment.services import run_worker
from tests.processes import get_test_database_url


@pytest.fixture
def environment(transactional_db, fake_llm, tmp_path):
    return {
        **os.environ,
        "DATABASE_URL": get_test_database_url(),
        "DATA_DIRECTORY": str(tmp_path),
        "DJANGO_SETTINGS_MODULE": "config.settings.development",
        "LLM_BASE_URL": fake_llm.base_url,
    }


def send_build_task(build, environment):
    """Send from another process, because this one runs its tasks eagerly."""
    arguments = ["-A", "config", "call", run_build.name, f'--args=["{build.id}"]']
    command = [sys.executable, "-m", "celery", *arguments]
    subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, check=True)


def test_build_fails_after_its_worker_is_killed(
    api_client, user, environment, fake_llm, time_machine, tmp_path
):
    fake_llm.queue_text("<html>\n", threading.Event())
    build = BuildFactory(user=user, status="queued")
    send_build_task(build, environment)

    with run_worker(environment=environment, directory=tmp_path) as worker:
        wait_until(lambda: api_client.get(f"/builds/{build.id}").json()["lineCount"] == 1)
        worker.kill()
    time_machine.move_to(timezone.now() + HEARTBEAT_TIMEOUT)

    assert api_client.get(f"/builds/{build.id}").json()["errorCode"] == "build_interrupted"
