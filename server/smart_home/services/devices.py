import asyncio
from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from core.changes import Resource, publish_change
from smart_home.errors import HubNotLinkedError
from smart_home.hubs.operations import fetch_devices, run_command
from smart_home.models import HomeLink
from smart_home.selectors import get_command_targets, get_link
from smart_home.services.links import call_hub
from smart_home.types import Command, CommandOutcome, CommandResult, Device


def refresh_devices(*, user: User, max_wait_seconds: float | None = None) -> HomeLink:
    """Replace the stored devices with the hub's.

    `max_wait_seconds` gives up early with `TimeoutError`, which leaves the link's status as it is.
    """
    link = get_link(user=user)
    devices = call_hub(link, lambda hub: asyncio.wait_for(fetch_devices(hub), max_wait_seconds))

    with transaction.atomic():
        current_link = _lock_link(link.id)
        # A command that finished during the fetch has stored a state newer than the fetched one.
        newer_devices = _list_changed_devices(link, current_link)
        current_link.devices_updated_at = timezone.now()
        current_link.save(update_fields=["devices_updated_at"])
        _store_devices(current_link, _merge_devices(devices, newer_devices))

    return current_link


def send_device_command(
    *, user: User, entity_ids: Sequence[str], command: Command
) -> list[CommandResult]:
    link = get_link(user=user)
    devices = get_command_targets(link=link, entity_ids=entity_ids, command_name=command.name)
    results = call_hub(link, lambda hub: run_command(hub, devices, command))

    reported_devices = [
        result.device for result in results if result.outcome != CommandOutcome.REFUSED
    ]
    with transaction.atomic():
        current_link = _lock_link(link.id)
        _store_devices(current_link, _merge_devices(current_link.devices, reported_devices))

    return results


def _lock_link(link_id: UUID) -> HomeLink:
    link = HomeLink.objects.select_for_update().filter(id=link_id).first()
    if link is None:
        raise HubNotLinkedError(f"link {link_id} was removed during the hub call")
    return link


def _list_changed_devices(previous_link: HomeLink, current_link: HomeLink) -> list[Device]:
    previous_devices = {device.entity_id: device for device in previous_link.devices}
    return [
        device
        for device in current_link.devices
        if device != previous_devices.get(device.entity_id)
    ]


def _merge_devices(devices: list[Device], replacements: list[Device]) -> list[Device]:
    replacements_by_id = {device.entity_id: device for device in replacements}
    return [replacements_by_id.get(device.entity_id, device) for device in devices]


def _store_devices(link: HomeLink, devices: list[Device]) -> None:
    if devices == link.devices:
        return

    link.devices = devices
    link.save(update_fields=["device_table", "device_terms"])
    publish_change(user_id=link.user_id, resource=Resource.DEVICES)
