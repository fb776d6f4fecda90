"""Tells a user's connected phones which resource to refetch. No content is ever sent."""

import asyncio
import json
import logging
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import groupby
from operator import attrgetter
from typing import Any
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from core.background_loop import background_loop

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 1


class Resource(StrEnum):
    ME = "me"
    CONVERSATIONS = "conversations"
    MESSAGES = "messages"
    EVENTS = "events"
    REMINDERS = "reminders"
    BUILDS = "builds"
    APPS = "apps"
    APP_DATA = "appData"
    HOME_LINK = "homeLink"
    DEVICES = "devices"
    PASSKEYS = "passkeys"


@dataclass(frozen=True)
class Change:
    user_id: UUID
    resource: Resource
    resource_id: UUID | None = None


def publish_change(*, user_id: UUID, resource: Resource, resource_id: UUID | None = None) -> None:
    """Send an invalidation once the current transaction commits."""
    publish_changes([Change(user_id, resource, resource_id)])


def publish_changes(changes: Sequence[Change]) -> None:
    transaction.on_commit(lambda: background_loop.run_function(send_changes, changes))


async def send_changes(changes: Sequence[Change]) -> None:
    for user_id, user_changes in groupby(changes, key=attrgetter("user_id")):
        messages = [_encode_change(change) for change in user_changes]
        event = {"type": "forward.changes", "messages": messages}
        await send_to_sockets(user_id=user_id, event=event)


async def send_to_sockets(*, user_id: UUID, event: dict[str, Any]) -> None:
    """Deliver `event` to the user's consumers. A failure is logged, as the write has committed."""
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_group_name(user_id), event)
    except Exception as error:  # noqa: BLE001
        logger.warning("Channel layer dropped %s: %s", event["type"], type(error).__name__)


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def _encode_change(change: Change) -> str:
    return json.dumps({"resource": change.resource, "id": change.resource_id}, default=str)
