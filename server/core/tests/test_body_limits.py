"""Requests go through the ASGI application, which Django's test client bypasses."""

import asyncio
import json
import tracemalloc
from itertools import repeat
from unittest.mock import Mock

import httpx
import pytest

from accounts.tests.factories import create_auth_headers
from config.asgi import application

MEBIBYTE = 1024 * 1024
MAX_PEAK_MEMORY_BYTES = 24 * MEBIBYTE


def send_chunks(method, path, chunks, headers=None):
    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    async def send_request():
        async with httpx.AsyncClient(
            transport=httpx.ASGITransport(application),
            base_url="http://testserver",
            headers={"Content-Type": "application/json"},
        ) as client:
            return await client.request(method, path, content=stream_chunks(), headers=headers)

    return asyncio.run(send_request())


def test_chunked_body_is_read(transactional_db, user):
    response = send_chunks("PATCH", "/me", [b'{"autoSpeak"', b": true}"], create_auth_headers(user))

    assert response.json()["autoSpeak"] is True


def test_oversized_body_is_refused_at_the_first_chunk_over_the_limit():
    chunks = repeat(b" " * MEBIBYTE, 100)

    response = send_chunks("POST", "/auth/code", chunks)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
    assert len(list(chunks)) == 95


def test_body_at_the_size_limit_is_not_written_to_disk(monkeypatch):
    roll_over = Mock()
    monkeypatch.setattr("tempfile.SpooledTemporaryFile.rollover", roll_over)

    send_chunks("GET", "/health", repeat(b" " * MEBIBYTE, 4)).raise_for_status()

    roll_over.assert_not_called()


@pytest.mark.parametrize("fragment", [b"[", b'{"a":', b"{},", b"0.5,", b'"ab",', b'"\\'])
def test_deep_or_wide_body_is_refused_within_the_memory_cap(fragment):
    body = b"[" + fragment * (4 * MEBIBYTE // len(fragment) - 3) + b"0]"
    send_chunks("POST", "/auth/code", [b"{}"])  # Imports the views before the measurement.

    tracemalloc.start()
    response = send_chunks("POST", "/auth/code", [body])
    _, peak_memory_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 400
    assert peak_memory_bytes < MAX_PEAK_MEMORY_BYTES


def test_brackets_and_quotes_inside_a_string_count_toward_no_limit(api_client):
    body = json.dumps({"ignored": '\\"[,' * 50_000})

    assert api_client.patch("/me", body, content_type="application/json").status_code == 200
