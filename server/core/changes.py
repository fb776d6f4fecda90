"""Tells a user's connected phones which resource to refetch. No content is ever sent."""

import asyncio
import logging
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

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
    transaction.on_commit(lambda: async_to_sync(send_changes)(changes))


async def send_changes(changes: Sequence[Change]) -> None:
    for change in changes:
        await send_change(change)


async def send_change(change: Change) -> None:
    event = {
        "type": "forward.change",
        "resource": change.resource.value,
        "id": str(change.resource_id) if change.resource_id else None,
    }
    await send_to_sockets(user_id=change.user_id, event=event)


async def send_to_sockets(*, user_id: UUID, event: dict[str, str | None]) -> None:
    """Deliver `event` to the user's consumers. A failure is logged, as the write has committed."""
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_group_name(user_id), event)
    except Exception as error:  # noqa: BLE001
        logger.warning("Channel layer dropped %s: %s", event["type"], type(error).__name__)


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"
