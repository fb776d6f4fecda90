from unittest.mock import Mock
from uuid import uuid4

import pytest
from django.db import connection

from assistant.answers import REFUSAL_TEXT, TRUNCATION_NOTICE
from assistant.tests.streams import build_reply_body
from conversations.models import MAX_CONTENT_LENGTH, Conversation, Message
from conversations.tests.factories import ConversationFactory, MessageFactory
from core.changes import Change, Resource
from llm.tests.fake_llm import DONE_EVENT, encode_delta


def test_stream_sends_start_then_deltas_then_the_stored_reply(send_message, fake_llm, api_client):
    fake_llm.queue_text("Miso, ", "Pixel ", "and Fig")

    start, *deltas, end = send_message()

    assert start == {"type": "start"}
    assert "".join(delta["text"] for delta in deltas) == "Miso, Pixel and Fig"
    assert end["message"] == api_client.get(f"/messages/{end['message']['id']}").json()


def test_stream_stores_both_messages(send_message, fake_llm):
    fake_llm.queue_text("Miso")

    send_message("Name my cat")

    assert list(
        Message.objects.order_by("sequence_number").values_list("role", "content", "status")
    ) == [("user", "Name my cat", "done"), ("assistant", "Miso", "done")]


def test_message_queued_offline_keeps_the_time_it_was_written(send_message):
    send_message(composedAt="2026-03-01T09:00:00+00:00")

    assert Message.objects.get(role="user").created_at.isoformat() == "2026-03-01T09:00:00+00:00"


def test_database_holds_no_plaintext(send_message, fake_llm):
    fake_llm.queue_text("Try Miso")

    send_message("Name my cat")

    with connection.cursor() as cursor:
        cursor.execute("SELECT * FROM conversations_message, conversations_conversation")
        rows = cursor.fetchall()
    assert len(rows) == 2
    assert "Name my cat" not in str(rows)
    assert "Try Miso" not in str(rows)


def test_title_is_the_first_message_on_one_line_cut_to_80_characters(send_message):
    send_message("Plan\n  a " + "x" * 100)

    assert Conversation.objects.get().title == "Plan a " + "x" * 73


def test_later_message_keeps_the_title_and_moves_the_conversation_up(send_message, user):
    conversation = ConversationFactory(user=user, title="Cats")

    send_message("And a dog?", conversationId=str(conversation.id))

    stored_conversation = Conversation.objects.get()
    assert stored_conversation.title == "Cats"
    assert stored_conversation.updated_at > conversation.updated_at


def test_stream_publishes_changes_at_the_start_and_the_end(send_message, user, published_changes):
    conversation_id = uuid4()

    send_message(conversationId=str(conversation_id))

    assert published_changes == 2 * [
        Change(user.id, Resource.MESSAGES, conversation_id),
        Change(user.id, Resource.CONVERSATIONS),
    ]


def test_tool_call_becomes_a_proposed_action_after_the_text(send_message, fake_llm):
    fake_llm.queue_tool_call("call_contact", {"contactName": "Sam"}, text="Good idea.")

    reply = send_message("I should really catch up with Sam")[-1]["message"]

    assert reply["content"].startswith("Good idea.\n\n")
    assert reply["action"]["type"] == "call_contact"
    assert reply["action"]["state"] == "proposed"


def test_matched_intent_is_answered_without_the_llm(send_message, fake_llm):
    _, end = send_message("Call Sam")

    assert end["message"]["action"]["type"] == "call_contact"
    assert fake_llm.requests == []


def test_query_count_does_not_grow_with_the_conversation(send_message, user):
    query_counts = []
    for message_count in (2, 40):
        conversation = ConversationFactory(user=user)
        MessageFactory.create_batch(message_count, conversation=conversation)
        record_query = Mock(side_effect=lambda execute, *args: execute(*args))
        with connection.execute_wrapper(record_query):
            send_message(conversationId=str(conversation.id))
        query_counts.append(record_query.call_count)

    assert 0 < query_counts[0] == query_counts[1]


def test_reply_over_the_length_limit_is_cut_with_a_notice(send_message, fake_llm):
    fake_llm.queue_text("a" * 5000, "b" * 5000)

    _, *deltas, end = send_message()

    assert sum(len(delta["text"]) for delta in deltas) == MAX_CONTENT_LENGTH
    assert len(end["message"]["content"]) == MAX_CONTENT_LENGTH
    assert end["message"]["content"].endswith(TRUNCATION_NOTICE)


def test_filtered_reply_is_replaced_by_an_explanation(send_message, fake_llm):
    fake_llm.queue_text("First, you take", finish_reason="content_filter")

    assert send_message()[-1]["message"]["content"] == REFUSAL_TEXT


def test_refusal_becomes_an_explanation(send_message, fake_llm):
    fake_llm.queue_stream(encode_delta(refusal="No."), encode_delta("stop"), DONE_EVENT)

    assert send_message()[-1]["message"]["content"] == REFUSAL_TEXT


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("content", " "),
        ("content", "x" * (MAX_CONTENT_LENGTH + 1)),
        ("content", "nul \0"),
        ("content", "surrogate \ud800"),
        ("timeZone", "../etc/passwd"),
        ("composedAt", "9999-12-31T23:59:59Z"),
        ("composedAt", "0001-01-01T00:00:00+14:00"),
        ("inputMode", "video"),
        ("replyId", "1"),
    ],
    ids=lambda value: ascii(value)[:20],
)
def test_stream_rejects_an_invalid_field(api_client, field_name, value):
    response = api_client.post("/assistant/stream", build_reply_body(**{field_name: value}))

    assert response.status_code == 400
    assert list(response.json()["fieldErrors"]) == [field_name]


def test_stream_rejects_equal_message_and_reply_ids(api_client):
    body = build_reply_body()

    response = api_client.post("/assistant/stream", {**body, "replyId": body["messageId"]})

    assert response.status_code == 400


def test_stream_returns_401_without_a_token(anonymous_client):
    response = anonymous_client.post(
        "/assistant/stream", build_reply_body(), headers={"Accept": "text/event-stream"}
    )

    assert response.status_code == 401


def test_stream_returns_404_for_another_users_conversation(api_client):
    body = build_reply_body(conversationId=str(ConversationFactory().id))

    response = api_client.post("/assistant/stream", body)

    assert response.status_code == 404
    assert not Message.objects.exists()


@pytest.mark.parametrize("field_name", ["messageId", "replyId"])
def test_stream_returns_409_for_the_id_of_another_users_message(api_client, user, field_name):
    body = build_reply_body(**{field_name: str(MessageFactory().id)})

    response = api_client.post("/assistant/stream", body)

    assert response.status_code == 409
    assert not user.conversations.exists()
