"""Deleting all data while the LLM is paused in the middle of its output."""

import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from conversations.models import Message
from core.tests.waiting import wait_until
from mini_apps.models import Build
from mini_apps.tasks import run_build
from mini_apps.tests.factories import BuildFactory


@pytest.fixture(autouse=True)
def _delete_data_once_the_llm_is_called(transactional_db, api_client, fake_llm):
    def delete_data():
        wait_until(lambda: fake_llm.requests)
        api_client.delete("/me/data")
        connection.close()

    llm_resumed = threading.Event()
    fake_llm.queue_text("First words", llm_resumed)
    with ThreadPoolExecutor() as executor:
        deletion = executor.submit(delete_data)
        yield
        llm_resumed.set()
        deletion.result()


def test_deletion_ends_a_running_reply(send_message, fake_llm):
    events = send_message("Tell me a story")

    wait_until(fake_llm.client_disconnected.is_set)
    assert events[-1] == {"type": "error", "code": "not_found"}
    assert not Message.objects.exists()


def test_deletion_ends_a_running_build(user, fake_llm):
    run_build(str(BuildFactory(user=user, status="queued").id))

    wait_until(fake_llm.client_disconnected.is_set)
    assert not Build.objects.exists()
