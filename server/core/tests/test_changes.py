from unittest.mock import AsyncMock

from channels.layers import get_channel_layer
from django.db import transaction

from core.changes import Change, Resource, publish_change


def test_change_is_sent_only_after_the_commit(user, published_changes):
    with transaction.atomic():
        publish_change(user_id=user.id, resource=Resource.ME)
        assert published_changes == []

    assert published_changes == [Change(user.id, Resource.ME)]


def test_write_succeeds_while_the_channel_layer_is_down(transactional_db, api_client, monkeypatch):
    group_send = AsyncMock(side_effect=ConnectionError)
    monkeypatch.setattr(get_channel_layer(), "group_send", group_send)

    response = api_client.patch("/me", {"autoSpeak": True})

    group_send.assert_awaited_once()
    assert response.status_code == 200
