import json
import tracemalloc

from accounts.passkeys.tests.factories import PasskeyFactory
from conversations.tests.factories import MessageFactory
from mini_apps.tests.factories import AppVersionFactory, MiniAppFactory
from privacy.tests.downloads import export_data
from privacy.tests.factories import create_finished_export
from smart_home.tests.factories import HUB_TOKEN, HomeLinkFactory

LARGEST_HTML = "x" * 300_000


def test_export_holds_decrypted_text_under_camel_case_keys(api_client, user):
    message = MessageFactory(conversation__user=user, content='Zoë\'s "cat"\n🐈')

    [row] = export_data(api_client)["messages"]

    assert row["content"] == message.content
    assert row["conversationId"] == str(message.conversation_id)


def test_export_escapes_a_lone_surrogate(api_client, user):
    MessageFactory(conversation__user=user, action={"text": "\ud800"})

    assert export_data(api_client)["messages"][0]["action"] == {"text": "\ud800"}


def test_export_omits_secrets(api_client, user):
    HomeLinkFactory(user=user)

    text = json.dumps(export_data(api_client))

    secrets = [HUB_TOKEN, user.auth_subject, str(user.sessions.get().id)]
    assert [secret for secret in secrets if secret in text] == []


def test_export_omits_the_keys_of_a_passkey(api_client, user):
    PasskeyFactory(user=user)

    [row] = export_data(api_client)["passkeys"]

    assert set(row) == {"id", "userId", "name", "signCount", "createdAt", "lastUsedAt"}


def test_export_of_several_chunks_is_complete(api_client, user):
    MiniAppFactory.create_batch(3, user=user, html=LARGEST_HTML)

    versions = export_data(api_client)["appVersions"]

    assert [version["html"] for version in versions] == [LARGEST_HTML] * 3


def test_export_memory_does_not_grow_with_the_account(user):
    create_full_app(user)
    baseline_bytes = measure_export_peak_bytes(user)
    for _ in range(4):
        create_full_app(user)

    assert measure_export_peak_bytes(user) < 1.5 * baseline_bytes


def create_full_app(user):
    AppVersionFactory.create_batch(19, app=MiniAppFactory(user=user), html=LARGEST_HTML)


def measure_export_peak_bytes(user):
    tracemalloc.start()
    try:
        create_finished_export(user)
        return tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()
