from django.db import models

from accounts.models import User
from core.fields import EncryptedJSONField, EncryptedTextField
from core.models import BaseModel
from smart_home.names import get_all_terms
from smart_home.types import Device, HubType, LinkStatus


class HomeLink(BaseModel):
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="home_link")
    hub_type = models.CharField(max_length=20, choices=HubType)
    base_url = EncryptedTextField()
    token = EncryptedTextField()
    status = models.CharField(max_length=20, choices=LinkStatus, default=LinkStatus.OK)
    last_checked_at = models.DateTimeField()

    # Encrypted names cannot be filtered in SQL, so every reader needs the whole list. One column
    # costs one decryption, where a row per device would cost thousands.
    device_rows = EncryptedJSONField()
    # The distinct words of the list, to tell without loading it whether a message is about it.
    device_terms = EncryptedTextField()
    devices_updated_at = models.DateTimeField()

    @property
    def devices(self) -> list[Device]:
        return [Device(**row) for row in self.device_rows]

    @devices.setter
    def devices(self, devices: list[Device]) -> None:
        self.device_rows = [vars(device) for device in devices]
        self.device_terms = " ".join({term for device in devices for term in get_all_terms(device)})
