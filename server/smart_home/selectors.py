from collections.abc import Sequence

from accounts.models import User
from smart_home.errors import DeviceNotFoundError, HubNotLinkedError
from smart_home.models import HomeLink
from smart_home.types import Device


def find_link(*, user: User) -> HomeLink | None:
    """Return the user's link without loading its devices."""
    return HomeLink.objects.filter(user=user).defer("device_rows").first()


def get_link(*, user: User) -> HomeLink:
    link = HomeLink.objects.filter(user=user).first()
    if link is None:
        raise HubNotLinkedError(f"user {user.id} has no linked hub")
    return link


def list_devices(*, user: User) -> list[Device]:
    """Return the stored devices, or an empty list when no hub is linked."""
    link = HomeLink.objects.filter(user=user).only("device_rows").first()
    return link.devices if link else []


def get_devices(*, link: HomeLink, entity_ids: Sequence[str]) -> list[Device]:
    """Return stored devices only: Home Assistant reads the id "all" as a whole domain."""
    devices_by_id = {device.entity_id: device for device in link.devices}
    if unknown_ids := set(entity_ids) - devices_by_id.keys():
        raise DeviceNotFoundError(f"{len(unknown_ids)} of entityIds are not in the device list")
    return [devices_by_id[entity_id] for entity_id in dict.fromkeys(entity_ids)]
