import factory
from django.utils import timezone
from django.utils.text import slugify

from accounts.tests.factories import UserFactory
from smart_home.models import HomeLink
from smart_home.types import Device, Domain, HubType

HUB_TOKEN = "valid-hub-token"


def build_device(*, name="Kitchen light", domain=Domain.LIGHT, area=None, **overrides):
    object_id = slugify(f"{area or ''} {name}").replace("-", "_")
    fields = {"entity_id": f"{domain}.{object_id}", "state": "off", **overrides}
    return Device(name=name, domain=domain, area=area, **fields)


class HomeLinkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = HomeLink

    user = factory.SubFactory(UserFactory)
    hub_type = HubType.GENERIC
    # The address guard refuses loopback unless a test allows it, so this contacts nothing.
    base_url = "http://127.0.0.1:1"
    token = HUB_TOKEN
    devices = factory.LazyFunction(list)
    last_checked_at = factory.LazyFunction(timezone.now)
    devices_updated_at = factory.LazyFunction(timezone.now)
