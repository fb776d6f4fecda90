from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from accounts.models import User
from smart_home.models import HomeLink
from smart_home.selectors import find_link, list_devices
from smart_home.types import Device


class InputMode(StrEnum):
    TEXT = "text"
    VOICE = "voice"


@dataclass(frozen=True)
class RequestContext:
    """Who wrote a message, where and when. Relative times count from `composed_at`."""

    user: User
    conversation_id: UUID
    time_zone: ZoneInfo
    composed_at: datetime
    uses_24_hour_clock: bool = True

    @property
    def local_time(self) -> datetime:
        return self.composed_at.astimezone(self.time_zone)

    @cached_property
    def home_link(self) -> HomeLink | None:
        return find_link(user=self.user)

    @cached_property
    def devices(self) -> list[Device]:
        """Loaded once, for every reading of the sentence and for the proposal."""
        return list_devices(user=self.user)
