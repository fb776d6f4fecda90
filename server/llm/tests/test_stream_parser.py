import json
from contextlib import suppress
from itertools import pairwise

import pytest
from hypothesis import given, strategies

from llm.errors import LlmError
from llm.event_stream import MAX_EVENT_BYTES
from llm.stream_parser import CompletionStreamParser
from llm.tests.fake_llm import DONE_EVENT, encode_delta, encode_event
from llm.types import FinishReason, ToolCall

JSON_VALUES = strategies.recursive(
    strategies.none() | strategies.integers() | strategies.text(max_size=5),
    lambda children: (
        strategies.lists(children, max_size=2)
        | strategies.dictionaries(
            strategies.sampled_from(["type", "text", "id", "function", "name", "arguments"]),
            children,
        )
    ),
    max_leaves=8,
)


def parse_stream(*parts):
    parser = CompletionStreamParser()
    text = "".join(parser.parse_bytes(part) for part in parts) + parser.flush_text()
    return text, parser.build_end()


def parse_text(*parts):
    text, _ = parse_stream(*parts, DONE_EVENT)
    return text


def encode_tool_fragment(name=None, arguments=None, **identifiers):
    function = {"name": name, "arguments": arguments}
    return encode_delta(tool_calls=[{**identifiers, "function": function}])


@pytest.mark.parametrize(
    "event",
    [
        b":\n\n",
        b"event: ping\nid: 1\n\n",
        encode_event({"choices": [], "usage": {"total_tokens": 3}}),
        encode_event({"choices": [{"content_filter_results": {}}]}),
        encode_delta(role="assistant", content=None, tool_calls=None, refusal=None),
        encode_delta(reasoning="Hmm", reasoning_content="Hmm"),
        encode_delta(content=[{"type": "thinking", "thinking": [{"text": "Hmm"}]}]),
    ],
)
def test_event_without_answer_text_is_skipped(event):
    assert parse_text(event, encode_delta(content="Hi"), event) == "Hi"


def test_content_may_be_a_list_of_parts():
    parts = [{"type": "text", "text": "Hi "}, {"type": "text", "text": "Sam"}]

    assert parse_text(encode_delta(content=parts)) == "Hi Sam"


@pytest.mark.parametrize(
    ("chunks", "expected_text"),
    [
        (["\n<th", "ink>Hmm</th", "ink>\n\n", "Hi"], "Hi"),
        (["<think>a</think> <think>b</think>Hi"], "Hi"),
        (["<think>never closed"], ""),
        (["<", "html>"], "<html>"),
        (["<"], "<"),
        (["Write ", "<think>a</think>"], "Write <think>a</think>"),
    ],
)
def test_only_leading_think_blocks_are_removed(chunks, expected_text):
    assert parse_text(*(encode_delta(content=chunk) for chunk in chunks)) == expected_text


def test_unstorable_characters_are_removed():
    assert parse_text(encode_delta(content="a\0b\ud800c")) == "ab\ufffdc"


@pytest.mark.parametrize(
    ("finish_reason", "expected_reason"),
    [
        ("stop", FinishReason.STOP),
        ("eos", FinishReason.STOP),
        ("length", FinishReason.LENGTH),
        ("content_filter", FinishReason.REFUSAL),
    ],
)
def test_finish_reason_ends_a_stream_that_lacks_done(finish_reason, expected_reason):
    _, end = parse_stream(encode_delta(finish_reason).rstrip())

    assert end.finish_reason is expected_reason


@pytest.mark.parametrize(
    "fragments",
    [
        pytest.param(
            [
                encode_tool_fragment("a", '{"x"', id="1", index=0),
                encode_tool_fragment("b", "", id="2", index=1),
                encode_tool_fragment(arguments=": 1}", index=0),
            ],
            id="interleaved fragments",
        ),
        pytest.param(
            [
                encode_tool_fragment("a", '{"x": 1}', id="1", index=0),
                encode_tool_fragment("b", "{}", id="2", index=0),
            ],
            id="repeated index",
        ),
        pytest.param(
            [
                encode_tool_fragment("a", '{"x"', id="1"),
                encode_tool_fragment(arguments=": 1}"),
                encode_tool_fragment("b", "{}", id="2"),
            ],
            id="no index",
        ),
        pytest.param(
            [
                encode_tool_fragment("a", '{"x": 1}', index=0),
                encode_tool_fragment("b", "{}", index=0),
            ],
            id="whole calls with no id",
        ),
        pytest.param(
            [encode_tool_fragment("a", {"x": 1}, index=0), encode_tool_fragment("b", {}, index=1)],
            id="object arguments",
        ),
    ],
)
def test_tool_calls_are_assembled(fragments):
    _, end = parse_stream(*fragments, encode_delta("stop"))

    assert end.tool_calls == (ToolCall("a", {"x": 1}), ToolCall("b", {}))


@pytest.mark.parametrize(
    ("parts", "expected_message"),
    [
        ([encode_delta(content="Hi")], "neither a finish reason"),
        ([encode_event({"error": {"message": "Overloaded"}}), DONE_EVENT], "reported an error"),
        ([encode_event({"object": "error", "message": {}}), DONE_EVENT], "reported an error"),
        ([encode_delta("error"), DONE_EVENT], "reported an error"),
        ([b'data: {"choices": [{"del'], "not a Chat Completions chunk"),
        ([encode_tool_fragment("a", '{"x": '), DONE_EVENT], "not complete JSON"),
        ([encode_tool_fragment("a", "[]"), DONE_EVENT], "not a JSON object"),
        ([encode_tool_fragment("a", ""), encode_delta("length")], "truncated a tool call"),
        ([b"data: ", b"x" * MAX_EVENT_BYTES], "exceeds"),
    ],
)
def test_failed_stream_raises(parts, expected_message):
    with pytest.raises(LlmError, match=expected_message):
        parse_stream(*parts)


def test_text_before_an_error_in_the_same_read_is_returned():
    data = encode_delta(content="Hi") + encode_event({"error": "Overloaded"})

    assert CompletionStreamParser().parse_bytes(data) == "Hi"


@given(
    chunks=strategies.lists(strategies.text(alphabet='a é🐈"\\\r\n\u2028\x85')),
    line_ending=strategies.sampled_from(["\n", "\r\n", "\r"]),
    split_offsets=strategies.sets(strategies.integers(1, 600)),
)
def test_text_does_not_depend_on_where_the_bytes_are_split(chunks, line_ending, split_offsets):
    payloads = [
        json.dumps({"choices": [{"delta": {"content": chunk}}]}, ensure_ascii=False)
        for chunk in ["<think>", "Hmm</think>Answer:", *chunks]
    ]
    body = "".join(f"data: {payload}{line_ending * 2}" for payload in payloads).encode()
    parts = [body[start:end] for start, end in pairwise([0, *sorted(split_offsets), None])]

    assert parse_text(*parts) == "Answer:" + "".join(chunks)


@given(content=JSON_VALUES, tool_calls=JSON_VALUES, finish_reason=JSON_VALUES)
def test_malformed_chunk_raises_nothing_but_llm_error(content, tool_calls, finish_reason):
    with suppress(LlmError):
        parse_text(encode_delta(finish_reason, content=content, tool_calls=tool_calls))
