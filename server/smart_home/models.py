from dataclasses import fields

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

    # Encrypted names cannot be filtered in SQL, so every reader needs the whole list, and a row
    # per device would cost thousands of decryptions. The value is `{field name: [values]}`, which
    # is less than half the size of a list of objects.
    device_table = EncryptedJSONField()
    # The distinct words of the list, to tell without loading it whether a message is about it.
    device_terms = EncryptedTextField()
    devices_updated_at = models.DateTimeField()

    @property
    def devices(self) -> list[Device]:
        columns = (self.device_table[field.name] for field in fields(Device))
        return [Device(*values) for values in zip(*columns, strict=True)]

    @devices.setter
    def devices(self, devices: list[Device]) -> None:
        self.device_table = {
            field.name: [getattr(device, field.name) for device in devices]
            for field in fields(Device)
        }
        self.device_terms = " ".join({term for device in devices for term in get_all_terms(device)})
