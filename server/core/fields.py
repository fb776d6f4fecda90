import json
from typing import Any

from django.core.exceptions import FieldError
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from core.encryption import decrypt_bytes, encrypt_bytes


class EncryptedField(models.Field[Any, Any]):
    """A text column that holds a Fernet token. NULL stays NULL."""

    def encode_value(self, value: Any) -> bytes:
        raise NotImplementedError

    def decode_value(self, plaintext: bytes) -> Any:
        raise NotImplementedError

    def get_internal_type(self) -> str:
        return "TextField"

    def get_prep_value(self, value: Any) -> str | None:
        return None if value is None else encrypt_bytes(self.encode_value(value)).decode()

    def from_db_value(self, value: str | None, *_args: object) -> Any:
        return None if value is None else self.decode_value(decrypt_bytes(value))

    def get_lookup(self, lookup_name: str) -> type[models.Lookup[Any]] | None:
        # Equal values have different tokens, so a comparison would silently match nothing.
        if lookup_name != "isnull":
            raise FieldError(f"encrypted field {self.name!r} has no {lookup_name!r} lookup")
        return super().get_lookup(lookup_name)


class EncryptedTextField(EncryptedField, models.TextField[str, str]):
    def encode_value(self, value: str) -> bytes:
        return value.encode()

    def decode_value(self, plaintext: bytes) -> str:
        return plaintext.decode()


class EncryptedJSONField(EncryptedField):
    def encode_value(self, value: Any) -> bytes:
        return json.dumps(value, cls=DjangoJSONEncoder, separators=(",", ":")).encode()

    def decode_value(self, plaintext: bytes) -> Any:
        return json.loads(plaintext)
