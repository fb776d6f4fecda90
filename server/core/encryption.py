from functools import cache

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from django.conf import settings


class DecryptionError(Exception):
    """The value is corrupt, or its key is missing from FIELD_ENCRYPTION_KEYS."""


def encrypt_bytes(plaintext: bytes) -> bytes:
    return _build_cipher(*settings.FIELD_ENCRYPTION_KEYS).encrypt(plaintext)


def decrypt_bytes(token: bytes | str) -> bytes:
    try:
        return _build_cipher(*settings.FIELD_ENCRYPTION_KEYS).decrypt(token)
    except InvalidToken as error:
        raise DecryptionError("no key in FIELD_ENCRYPTION_KEYS decrypts the value") from error


def rotate_token(token: bytes | str) -> bytes:
    """Re-encrypt `token` with the first key in FIELD_ENCRYPTION_KEYS."""
    return encrypt_bytes(decrypt_bytes(token))


@cache
def _build_cipher(*keys: str) -> MultiFernet:
    return MultiFernet([Fernet(key) for key in keys])
