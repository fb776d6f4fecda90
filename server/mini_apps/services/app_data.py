from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from accounts.models import User
from core.changes import Resource, publish_change
from mini_apps.errors import AppDataConflictError, AppDataFullError
from mini_apps.limits import MAX_DATA_BYTE_COUNT, MAX_DATA_KEY_COUNT
from mini_apps.models import AppData, MiniApp
from mini_apps.selectors import lock_app

ABSENT_KEY_REVISION = 0


@dataclass(frozen=True, kw_only=True)
class ValueWrite:
    """`value` is JSON text, or None to remove `key`."""

    key: str
    value: str | None
    base_revision: int
    writer_id: UUID | None = None


def create_initial_data(*, app: MiniApp, stored_values: Mapping[str, str]) -> None:
    revision = _advance_revision(app)
    entries = [
        AppData(
            app=app, key=key, value=value, byte_count=_count_bytes(key, value), revision=revision
        )
        for key, value in stored_values.items()
    ]
    _check_quota([entry.byte_count for entry in entries])
    AppData.objects.bulk_create(entries)


@transaction.atomic
def write_value(*, user: User, app_id: UUID, write: ValueWrite) -> int:
    """Apply `write` and return its key's revision."""
    app = lock_app(user=user, app_id=app_id)
    entry = _find_entry(app, write.key)

    if entry is None:
        entry = AppData(app=app, key=write.key)
    elif entry.value == write.value:
        return entry.revision
    else:
        _check_conflict(entry, write)

    entry.revision = _advance_revision(app)
    publish_change(user_id=user.id, resource=Resource.APP_DATA, resource_id=app.id)
    if write.value is None:
        entry.delete()
        return ABSENT_KEY_REVISION

    entry.value = write.value
    entry.byte_count = _count_bytes(write.key, write.value)
    entry.writer_id = write.writer_id
    other_byte_counts = app.entries.exclude(id=entry.id).values_list("byte_count", flat=True)
    _check_quota([*other_byte_counts, entry.byte_count])
    entry.save()
    return entry.revision


def _find_entry(app: MiniApp, key: str) -> AppData | None:
    # Keys are encrypted, so the database cannot look one up.
    entry_id = dict(app.entries.values_list("key", "id")).get(key)
    return app.entries.get(id=entry_id) if entry_id else None


def _check_conflict(entry: AppData, write: ValueWrite) -> None:
    """Refuse to replace a value that the writer neither read nor wrote."""
    is_own_value = write.writer_id is not None and write.writer_id == entry.writer_id
    if write.base_revision != entry.revision and not is_own_value:
        raise AppDataConflictError(f"baseRevision ({write.base_revision}) must be {entry.revision}")


def _advance_revision(app: MiniApp) -> int:
    app.data_revision += 1
    app.save(update_fields=["data_revision"])
    return app.data_revision


def _count_bytes(key: str, value: str) -> int:
    return len(key.encode()) + len(value.encode())


def _check_quota(byte_counts: Sequence[int]) -> None:
    byte_count = sum(byte_counts)
    if byte_count > MAX_DATA_BYTE_COUNT or len(byte_counts) > MAX_DATA_KEY_COUNT:
        raise AppDataFullError(
            f"{byte_count} bytes in {len(byte_counts)} keys exceed the limit of "
            f"{MAX_DATA_BYTE_COUNT} bytes in {MAX_DATA_KEY_COUNT} keys"
        )
