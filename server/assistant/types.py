from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from accounts.models import User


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
