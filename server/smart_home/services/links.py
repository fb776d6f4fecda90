import asyncio
from collections.abc import Callable, Coroutine
from typing import Any, TypeVar
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services.users import lock_user
from core.changes import Resource, publish_change
from core.database import release_connection
from smart_home.errors import HubError, HubUnauthorizedError
from smart_home.hubs.operations import Hub, discover_hub
from smart_home.models import HomeLink
from smart_home.types import LinkStatus

Result = TypeVar("Result")


def link_hub(*, user: User, base_url: str, token: str) -> HomeLink:
    """Fetch the hub's devices, and only then replace the user's link."""
    hub, devices = _run_hub_operation(discover_hub(address=base_url, token=token))
    now = timezone.now()

    with transaction.atomic():
        lock_user(user_id=user.id)
        # The new row has a new id, so a call still running with the old token cannot update it.
        HomeLink.objects.filter(user=user).delete()
        link = HomeLink(
            user=user,
            hub_type=hub.hub_type,
            base_url=hub.base_url,
            token=hub.token,
            last_checked_at=now,
            devices_updated_at=now,
        )
        link.devices = devices
        link.save()
        _publish_link_change(user.id)

    return link


def unlink_hub(*, user: User) -> None:
    HomeLink.objects.filter(user=user).delete()
    _publish_link_change(user.id)


def call_hub(link: HomeLink, operation: Callable[[Hub], Coroutine[Any, Any, Result]]) -> Result:
    """Run `operation` against the linked hub and record the link's resulting status."""
    if link.status == LinkStatus.UNAUTHORIZED:
        # Each further attempt would count toward Home Assistant's ban of this server's address.
        raise HubUnauthorizedError("the hub refused the stored token; PUT /home/link replaces it")

    hub = Hub(hub_type=link.hub_type, base_url=link.base_url, token=link.token)
    try:
        result = _run_hub_operation(operation(hub))
    except HubUnauthorizedError:
        _record_status(link, LinkStatus.UNAUTHORIZED)
        raise
    except HubError:
        _record_status(link, LinkStatus.UNREACHABLE)
        raise

    _record_status(link, LinkStatus.OK)
    return result


def _run_hub_operation(operation: Coroutine[Any, Any, Result]) -> Result:
    """Block only the calling request's thread, on an event loop of its own.

    On the server's loop, parsing a large response would delay other users' reply streams.
    """
    release_connection()
    return asyncio.run(operation)


def _record_status(link: HomeLink, status: LinkStatus) -> None:
    HomeLink.objects.filter(id=link.id).exclude(status=LinkStatus.UNAUTHORIZED).update(
        status=status, last_checked_at=timezone.now()
    )
    if status != link.status:
        publish_change(user_id=link.user_id, resource=Resource.HOME_LINK)


def _publish_link_change(user_id: UUID) -> None:
    publish_change(user_id=user_id, resource=Resource.HOME_LINK)
    publish_change(user_id=user_id, resource=Resource.DEVICES)
