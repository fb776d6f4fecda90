import subprocess
from base64 import b64encode

import pytest

from smart_home.tests.factories import HUB_TOKEN
from tests.deployment import features
from tests.processes import get_test_database_url

pytestmark = pytest.mark.deployment


@pytest.fixture
def private_texts(client, fake_llm, fake_hub):
    """Use every feature, and return the texts that must not be readable anywhere."""
    with client.open_updates():
        features.use_chat(client, fake_llm)
        features.use_schedule(client)
        features.use_apps(client, fake_llm)
        features.use_smart_home(client, fake_hub)
        features.use_actions(client, fake_llm)
        features.use_passkeys(client)
        assert features.TEXT in client.export_data()

    return [features.MARKER, HUB_TOKEN, fake_hub.url, client.token]


def list_encodings(text):
    """Return `text` as is, in hex as pg_dump writes bytea, and in Base64 as Celery writes tasks."""
    data = text.encode()
    # Base64 depends on the offset modulo 3, and its last group depends on the following bytes.
    return [data, data.hex().encode(), *(b64encode(data[offset:])[:-4] for offset in range(3))]


def find_texts(texts, content):
    return [text for text in texts if any(data in content for data in list_encodings(text))]


def read_files(directory, pattern):
    return b"".join(path.read_bytes() for path in directory.rglob(pattern) if path.is_file())


def test_database_dump_holds_no_private_text(private_texts, client):
    dump = subprocess.check_output(["pg_dump", get_test_database_url()])

    assert find_texts([client.get("/me").json()["id"]], dump)
    assert find_texts(private_texts, dump) == []


def test_redis_never_held_private_text(private_texts, deployment_directory):
    written_commands = read_files(deployment_directory, "*.aof")

    assert find_texts(["run_build"], written_commands)
    assert find_texts(private_texts, written_commands) == []


def test_logs_hold_no_private_text(private_texts, deployment_directory):
    logs = read_files(deployment_directory, "*.log")

    assert find_texts(["provider reported an error"], logs)
    assert find_texts(private_texts, logs) == []


def test_stored_exports_hold_no_private_text(private_texts, deployment_directory):
    exports = read_files(deployment_directory / "files", "*")

    assert exports
    assert find_texts(private_texts, exports) == []
