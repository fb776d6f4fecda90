import pytest
from django.utils import timezone

from accounts.services.quota import consume_quota
from conversations.models import STALE_REPLY_TIMEOUT, Message
from conversations.tasks import fail_stale_replies
from conversations.tests.factories import ConversationFactory, MessageFactory

ROUTES = [("GET", "/messages/{id}"), ("POST", "/messages/{id}/stop")]


@pytest.fixture
def conversation(user):
    return ConversationFactory(user=user)


@pytest.fixture
def stale_reply(conversation):
    last_saved_at = timezone.now() - 2 * STALE_REPLY_TIMEOUT
    return MessageFactory(conversation=conversation, status="streaming", updated_at=last_saved_at)


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_route_returns_401_without_a_token(anonymous_client, method, path):
    assert anonymous_client.generic(method, path.format(id=MessageFactory().id)).status_code == 401


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_route_returns_404_for_another_users_message(api_client, method, path):
    assert api_client.generic(method, path.format(id=MessageFactory().id)).status_code == 404


def test_list_pages_from_newest_to_oldest(api_client, conversation):
    messages = MessageFactory.create_batch(60, conversation=conversation)
    path = f"/conversations/{conversation.id}/messages"

    first_page = api_client.get(path).json()
    second_page = api_client.get(path, {"cursor": first_page["next"]}).json()

    listed_ids = [message["id"] for message in first_page["results"] + second_page["results"]]
    assert listed_ids == [str(message.id) for message in reversed(messages)]


def test_list_has_a_constant_query_count(api_client, conversation, django_assert_num_queries):
    MessageFactory.create_batch(5, conversation=conversation)

    with django_assert_num_queries(3):
        api_client.get(f"/conversations/{conversation.id}/messages")


@pytest.mark.parametrize("displayed_text", ["", "How about "])
def test_stop_keeps_the_displayed_text(api_client, conversation, displayed_text):
    reply = MessageFactory(conversation=conversation, status="streaming")

    api_client.post(f"/messages/{reply.id}/stop", {"content": displayed_text})

    assert Message.objects.values_list("status", "content").get() == ("stopped", displayed_text)


def test_stop_leaves_a_finished_reply_unchanged(api_client, conversation):
    reply = MessageFactory(conversation=conversation, content="Miso")

    response = api_client.post(f"/messages/{reply.id}/stop", {"content": "Mi"})

    assert response.json()["status"] == "done"
    assert Message.objects.get().content == "Miso"


def test_stale_reply_reads_as_failed(api_client, stale_reply):
    assert api_client.get(f"/messages/{stale_reply.id}").json()["status"] == "failed"


def test_clean_up_fails_only_stale_replies(conversation, stale_reply, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    live_reply = MessageFactory(conversation=conversation, status="streaming")

    fail_stale_replies()

    statuses = dict(Message.objects.values_list("id", "status"))
    assert statuses == {stale_reply.id: "failed", live_reply.id: "streaming"}


def test_clean_up_refunds_the_quota_of_a_stale_reply(user, conversation, time_machine):
    consume_quota(user_id=user.id)
    MessageFactory(conversation=conversation, status="streaming")
    time_machine.move_to(timezone.now() + 2 * STALE_REPLY_TIMEOUT)

    fail_stale_replies()

    user.refresh_from_db()
    assert user.quota_used_count == 0
