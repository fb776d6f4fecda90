"""The tables that hold a user's rows. Export and deletion both read these lists."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Model, QuerySet

from accounts.models import Session, User
from accounts.passkeys.models import Passkey
from conversations.models import Conversation, Message
from mini_apps.models import AppData, AppVersion, Build, MiniApp
from privacy.models import DataExport
from schedule.models import Event, Reminder
from smart_home.models import HomeLink

DEFAULT_BATCH_SIZE = 200
# For tables in which one row can hold 300 KB of HTML or 1 MB of app data.
LARGE_ROW_BATCH_SIZE = 4


@dataclass(frozen=True)
class UserTable:
    export_key: str
    model: type[Model]
    user_lookup: str = "user"
    unexported_fields: tuple[str, ...] = ()
    batch_size: int = DEFAULT_BATCH_SIZE

    def get_rows(self, user_id: UUID) -> QuerySet[Any]:
        return QuerySet(self.model).filter(**{self.user_lookup: user_id})


# "Delete all data" keeps these, so that the user stays signed in.
ACCOUNT_TABLES = (
    UserTable("users", User, user_lookup="id", unexported_fields=("auth_subject",)),
    UserTable("sessions", Session, unexported_fields=("id",)),
    UserTable("passkeys", Passkey, unexported_fields=("credential_id", "public_key")),
)

# Each table comes after the tables that it refers to.
CONTENT_TABLES = (
    UserTable("conversations", Conversation),
    UserTable("messages", Message, user_lookup="conversation__user"),
    UserTable("events", Event),
    UserTable("reminders", Reminder),
    UserTable("apps", MiniApp),
    UserTable("appVersions", AppVersion, user_lookup="app__user", batch_size=LARGE_ROW_BATCH_SIZE),
    UserTable("appData", AppData, user_lookup="app__user", batch_size=LARGE_ROW_BATCH_SIZE),
    UserTable("builds", Build, batch_size=LARGE_ROW_BATCH_SIZE),
    UserTable("homeLinks", HomeLink, unexported_fields=("token", "device_terms")),
    UserTable("exports", DataExport),
)

USER_TABLES = ACCOUNT_TABLES + CONTENT_TABLES
