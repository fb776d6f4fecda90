from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from assistant.types import RequestContext
from smart_home.tests.factories import HomeLinkFactory, build_device

BERLIN = ZoneInfo("Europe/Berlin")


@pytest.fixture
def now():
    """Friday 8 January 2027, 14:30 in Berlin."""
    return datetime(2027, 1, 8, 14, 30, tzinfo=BERLIN)


@pytest.fixture
def context(user, now, time_machine):
    time_machine.move_to(now.timestamp())
    return RequestContext(user=user, conversation_id=uuid4(), time_zone=BERLIN, composed_at=now)


@pytest.fixture
def home_link(user):
    return HomeLinkFactory(
        user=user,
        devices=[
            build_device(name="Kitchen light", area="Kitchen", is_dimmable=True),
            build_device(name="Lamp", area="Study", is_dimmable=True),
            build_device(name="Curtains", area="Study", domain="cover", state="closed"),
        ],
    )
