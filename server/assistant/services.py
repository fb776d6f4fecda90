from collections.abc import AsyncIterator

from assistant.answers import store_intent
from assistant.generation import ReplyGeneration
from assistant.generation_runner import generation_runner
from assistant.intents.matching import match_intent
from assistant.prompt import build_reply_request, convert_history, describe_context
from assistant.stream_events import encode_end_event, encode_start_event
from assistant.types import InputMode, RequestContext
from conversations.models import Message
from conversations.services.turns import RepeatedTurn, TurnRequest, start_turn
from core.background_loop import background_loop


def start_reply(
    *, turn_request: TurnRequest, input_mode: InputMode, context: RequestContext
) -> AsyncIterator[bytes]:
    """Store the user's message, start answering it, and return the reply's server-sent events."""
    turn = start_turn(user=context.user, request=turn_request)
    if isinstance(turn, RepeatedTurn):
        return _stream_stored_reply(turn.reply)

    text = turn.history[-1].content
    if intent := match_intent(text=text, context=context):
        return _stream_stored_reply(store_intent(reply=turn.reply, intent=intent, context=context))

    request = build_reply_request(
        messages=convert_history(turn.history),
        input_mode=input_mode,
        context_sections=describe_context(context, text=text),
    )
    generation = ReplyGeneration(reply=turn.reply, request=request, context=context)
    background_loop.run_function(generation_runner.start_generation, generation)
    return generation.stream_events()


async def _stream_stored_reply(reply: Message) -> AsyncIterator[bytes]:
    yield encode_start_event() + encode_end_event(reply)
