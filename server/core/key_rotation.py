from collections.abc import Iterator

from django.apps import apps
from django.db import models, transaction

from core.fields import EncryptedField


def rotate_encrypted_columns() -> Iterator[tuple[str, int]]:
    """Rewrite every encrypted value with the newest key. Yield each model's label and row count."""
    for model in apps.get_models():
        options = model._meta  # noqa: SLF001
        field_names = [field.name for field in options.fields if isinstance(field, EncryptedField)]
        if field_names:
            yield options.label, _rotate_rows(models.QuerySet(model), field_names)


def _rotate_rows(rows: models.QuerySet[models.Model], field_names: list[str]) -> int:
    row_count = 0
    for primary_key in rows.values_list("pk", flat=True).iterator():
        # One row is locked at a time, so the server keeps running and loses no concurrent write.
        with transaction.atomic():
            row = rows.filter(pk=primary_key)
            if plaintext_values := row.select_for_update().values(*field_names).first():
                row_count += row.update(**plaintext_values)
    return row_count
