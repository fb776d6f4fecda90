import json
from uuid import uuid4

import pytest
from asgiref.sync import sync_to_async
from asgiref.testing import ApplicationCommunicator
from django.db import connections
from rest_framework.test import APIClient

from accounts.consumers import TIMEOUT_CLOSE_CODE, UNAUTHORIZED_CLOSE_CODE
from accounts.services.sessions import start_session
from config.asgi import application
from core.changes import Change, Resource, send_changes

RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture
def token(transactional_db, user):
    return start_session(user=user).token


@pytest.fixture
async def socket(transactional_db):
    communicator = ApplicationCommunicator(application, {"type": "websocket", "path": "/updates"})
    yield communicator
    await communicator.send_input({"type": "websocket.disconnect", "code": 1000})
    await communicator.wait(RECEIVE_TIMEOUT_SECONDS)
    await sync_to_async(connections.close_all)()


async def open_socket(socket):
    await socket.send_input({"type": "websocket.connect"})
    assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["type"] == "websocket.accept"


async def authenticate_socket(socket, token):
    await open_socket(socket)
    await socket.send_input({"type": "websocket.receive", "text": json.dumps({"token": token})})
    assert await receive_json(socket) == {"ready": True}


async def receive_json(socket):
    return json.loads((await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["text"])


async def receive_close_code(socket):
    return (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


async def post_with_token(path, token):
    await sync_to_async(APIClient().post)(path, headers={"Authorization": f"Bearer {token}"})


async def test_socket_receives_its_users_change(socket, token, user):
    await authenticate_socket(socket, token)
    conversation_id = uuid4()

    await send_changes([Change(user.id, Resource.MESSAGES, conversation_id)])

    assert await receive_json(socket) == {"resource": "messages", "id": str(conversation_id)}


async def test_socket_does_not_receive_another_users_change(socket, token, user):
    await authenticate_socket(socket, token)

    await send_changes([Change(uuid4(), Resource.EVENTS)])
    await send_changes([Change(user.id, Resource.ME)])

    assert await receive_json(socket) == {"resource": "me", "id": None}


@pytest.mark.parametrize(
    "text", ['{"token": "wrong"}', '{"token": null}', '{"token": "\\ud800"}', "[]", "not JSON"]
)
async def test_invalid_first_message_closes_the_socket(socket, text):
    await open_socket(socket)

    await socket.send_input({"type": "websocket.receive", "text": text})

    assert await receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


async def test_socket_on_another_path_is_refused(socket):
    socket.scope["path"] = "/unknown"

    await socket.send_input({"type": "websocket.connect"})

    assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == {"type": "websocket.close"}


async def test_socket_without_a_token_times_out(socket, monkeypatch):
    monkeypatch.setattr("accounts.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    await open_socket(socket)

    assert await receive_close_code(socket) == TIMEOUT_CLOSE_CODE


async def test_sign_out_closes_the_socket(socket, token):
    await authenticate_socket(socket, token)

    await post_with_token("/auth/sign-out", token)

    assert await receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


async def test_sign_out_others_keeps_the_callers_socket(socket, token, user):
    await authenticate_socket(socket, token)

    await post_with_token("/auth/sign-out-others", token)
    await send_changes([Change(user.id, Resource.ME)])

    assert await receive_json(socket) == {"resource": "me", "id": None}
