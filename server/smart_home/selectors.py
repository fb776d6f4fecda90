from collections.abc import Sequence

from accounts.models import User
from smart_home.capabilities import supports_command
from smart_home.errors import (
    DeviceNotFoundError,
    EntranceInGroupError,
    HubNotLinkedError,
    UnsupportedCommandError,
)
from smart_home.models import HomeLink
from smart_home.types import Device


def find_link(*, user: User) -> HomeLink | None:
    """Return the user's link without loading its devices."""
    return HomeLink.objects.filter(user=user).defer("device_table").first()


def get_link(*, user: User) -> HomeLink:
    link = HomeLink.objects.filter(user=user).first()
    if link is None:
        raise HubNotLinkedError(f"user {user.id} has no linked hub")
    return link


def list_devices(*, user: User) -> list[Device]:
    """Return the stored devices, or an empty list when no hub is linked."""
    link = HomeLink.objects.filter(user=user).only("device_table").first()
    return link.devices if link else []


def get_command_targets(
    *, link: HomeLink, entity_ids: Sequence[str], command_name: str
) -> list[Device]:
    """Return the devices of `entity_ids`, or raise if the command may not be sent to them."""
    # Only stored ids are accepted: Home Assistant reads the id "all" as a whole domain.
    devices_by_id = {device.entity_id: device for device in link.devices}
    if unknown_ids := set(entity_ids) - devices_by_id.keys():
        raise DeviceNotFoundError(f"{len(unknown_ids)} of entityIds are not in the device list")

    devices = [devices_by_id[entity_id] for entity_id in dict.fromkeys(entity_ids)]
    if not all(supports_command(device, command_name) for device in devices):
        raise UnsupportedCommandError(f"a device in entityIds does not support {command_name}")
    if len(devices) > 1 and any(device.is_entrance for device in devices):
        raise EntranceInGroupError("a garage door, door or gate must be the only id in entityIds")
    return devices
