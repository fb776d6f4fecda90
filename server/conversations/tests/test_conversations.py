from base64 import b64encode
from datetime import timedelta

import pytest
from django.utils import timezone

from conversations.models import Conversation, Message
from conversations.tests.factories import ConversationFactory, MessageFactory
from core.changes import Change, Resource

DETAIL_ROUTES = [
    ("GET", "/conversations/{id}"),
    ("PATCH", "/conversations/{id}"),
    ("DELETE", "/conversations/{id}"),
    ("GET", "/conversations/{id}/messages"),
]


def get_titles(conversations):
    return [conversation["title"] for conversation in conversations]


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/conversations"), ("POST", "/conversations/search"), *DETAIL_ROUTES],
)
def test_route_returns_401_without_a_token(anonymous_client, method, path):
    response = anonymous_client.generic(method, path.format(id=ConversationFactory().id))

    assert response.status_code == 401


@pytest.mark.parametrize(("method", "path"), DETAIL_ROUTES)
def test_route_returns_404_for_another_users_conversation(api_client, method, path):
    response = api_client.generic(method, path.format(id=ConversationFactory().id))

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_list_omits_other_users_conversations(api_client):
    ConversationFactory()

    assert api_client.get("/conversations").json() == {"results": [], "next": None}


def test_list_is_ordered_by_latest_activity(api_client, user):
    ConversationFactory(user=user, title="Active")
    ConversationFactory(user=user, title="Idle", updated_at=timezone.now() - timedelta(days=1))

    assert get_titles(api_client.get("/conversations").json()["results"]) == ["Active", "Idle"]


def test_list_previews_the_last_message(api_client, user):
    conversation = ConversationFactory(user=user)
    MessageFactory(conversation=conversation, content="First")
    MessageFactory(conversation=conversation, content="x" * 500)

    assert api_client.get("/conversations").json()["results"][0]["preview"] == "x" * 160


def test_list_continues_from_the_cursor(api_client, user):
    ConversationFactory(user=user, title="Oldest")
    ConversationFactory.create_batch(50, user=user)
    cursor = api_client.get("/conversations").json()["next"]

    page = api_client.get("/conversations", {"cursor": cursor}).json()

    assert (get_titles(page["results"]), page["next"]) == (["Oldest"], None)


@pytest.mark.parametrize(
    "cursor", ["x", "é\0", b64encode(b"p=not-a-date"), b64encode(b"p=2030-01-01T00:00%2B23:59")]
)
def test_list_returns_404_for_an_invalid_cursor(api_client, cursor):
    assert api_client.get("/conversations", {"cursor": cursor}).status_code == 404


def test_list_is_empty_for_a_reverse_cursor_beyond_the_last_row(api_client):
    response = api_client.get("/conversations", {"cursor": b64encode(b"o=9&r=1")})

    assert response.json()["results"] == []


def test_list_has_a_constant_query_count(api_client, user, django_assert_num_queries):
    MessageFactory.create_batch(5, conversation__user=user)

    with django_assert_num_queries(2):
        api_client.get("/conversations")


def test_search_matches_part_of_the_users_own_titles_in_any_case(api_client, user):
    ConversationFactory(user=user, title="Trip to Zürich")
    ConversationFactory(user=user, title="Names for a cat")
    ConversationFactory(title="Another user in Zürich")

    response = api_client.post("/conversations/search", {"query": " ZÜR "})

    assert get_titles(response.json()) == ["Trip to Zürich"]


def test_rename_stores_the_trimmed_title(api_client, user):
    conversation = ConversationFactory(user=user)

    api_client.patch(f"/conversations/{conversation.id}", {"title": " Pets "})

    assert Conversation.objects.get().title == "Pets"


@pytest.mark.parametrize("title", [" ", "x" * 81, None])
def test_rename_rejects_an_invalid_title(api_client, user, title):
    conversation = ConversationFactory(user=user)

    response = api_client.patch(f"/conversations/{conversation.id}", {"title": title})

    assert list(response.json()["fieldErrors"]) == ["title"]


def test_delete_removes_the_conversation_and_its_messages(api_client, user):
    message = MessageFactory(conversation__user=user)

    api_client.delete(f"/conversations/{message.conversation_id}")

    assert not Conversation.objects.exists()
    assert not Message.objects.exists()


def test_delete_publishes_changes(api_client, user, published_changes):
    conversation = ConversationFactory(user=user)

    api_client.delete(f"/conversations/{conversation.id}")

    assert published_changes == [
        Change(user.id, Resource.MESSAGES, conversation.id),
        Change(user.id, Resource.CONVERSATIONS),
    ]
