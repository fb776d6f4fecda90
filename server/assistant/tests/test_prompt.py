from datetime import UTC, datetime

import pytest

from conversations.models import MAX_CONTENT_LENGTH
from conversations.tests.factories import ConversationFactory, MessageFactory
from llm.safety import SAFETY_PROMPT


@pytest.fixture
def conversation(user):
    return ConversationFactory(user=user)


def create_turn(conversation, question, answer):
    MessageFactory(conversation=conversation, role="user", content=question)
    MessageFactory(conversation=conversation, role="assistant", content=answer)


def get_system_prompt(fake_llm):
    return fake_llm.requests[-1]["messages"][0]["content"]


def get_history(fake_llm):
    return [message["content"] for message in fake_llm.requests[-1]["messages"][1:]]


def test_prompt_starts_with_the_safety_rules(send_message, fake_llm):
    send_message()

    assert get_system_prompt(fake_llm).startswith(SAFETY_PROMPT)


def test_prompt_gives_the_time_in_the_users_zone(send_message, fake_llm):
    composed_at = datetime(2030, 1, 1, 23, 30, tzinfo=UTC)

    send_message(composedAt=composed_at.isoformat(), timeZone="Asia/Tokyo")

    assert "Wednesday 2030-01-02T08:30 (Asia/Tokyo)" in get_system_prompt(fake_llm)


@pytest.mark.parametrize(("input_mode", "is_expected"), [("voice", True), ("text", False)])
def test_only_voice_input_asks_for_a_short_reply(send_message, fake_llm, input_mode, is_expected):
    send_message(inputMode=input_mode)

    assert ("one to three short sentences" in get_system_prompt(fake_llm)) is is_expected


def test_prompt_names_the_phones_clock_format(send_message, fake_llm):
    send_message(uses24HourClock=False)

    assert "write 12-hour times" in get_system_prompt(fake_llm)


def test_history_holds_the_last_twenty_messages(send_message, fake_llm, conversation):
    for index in range(12):
        create_turn(conversation, f"Question {index}", f"Answer {index}")

    send_message("Latest question", conversationId=str(conversation.id))

    history = get_history(fake_llm)
    assert (history[0], history[-1], len(history)) == ("Question 2", "Latest question", 21)


def test_history_drops_the_oldest_messages_over_the_length_limit(
    send_message, fake_llm, conversation
):
    create_turn(conversation, "a" * MAX_CONTENT_LENGTH, "b" * MAX_CONTENT_LENGTH)
    create_turn(conversation, "c" * MAX_CONTENT_LENGTH, "d" * MAX_CONTENT_LENGTH)

    send_message("e", conversationId=str(conversation.id))

    assert [content[0] for content in get_history(fake_llm)] == ["c", "d", "e"]


def test_history_describes_an_earlier_action_as_text(send_message, fake_llm, conversation):
    fake_llm.queue_tool_call("call_contact", {"contactName": "Sam"})
    send_message("I should really catch up with Sam", conversationId=str(conversation.id))

    send_message("Tell me a joke first", conversationId=str(conversation.id))

    assert "call_contact" in get_history(fake_llm)[1]
