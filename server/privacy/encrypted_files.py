"""Files in the default storage that hold one Fernet token per line.

Fernet cannot stream, so the content is encrypted in chunks that each fit in memory.
"""

from collections.abc import AsyncIterator, Generator, Iterable, Iterator
from contextlib import closing
from tempfile import TemporaryFile

from asgiref.sync import sync_to_async
from django.core.files import File
from django.core.files.storage import default_storage

from core.encryption import decrypt_bytes, encrypt_bytes

MIN_CHUNK_BYTES = 64 * 1024


def save_encrypted_file(*, file_name: str, content: Iterable[bytes]) -> int:
    """Store `content` under `file_name`, and return its unencrypted size in bytes."""
    byte_count = 0
    with TemporaryFile() as temporary_file:
        for chunk in _join_into_chunks(content):
            temporary_file.write(encrypt_bytes(chunk) + b"\n")
            byte_count += len(chunk)

        # A storage may keep an existing file and give the new one another name.
        default_storage.delete(file_name)
        temporary_file.seek(0)
        default_storage.save(file_name, File(temporary_file))
    return byte_count


def read_decrypted_file(*, file_name: str) -> Generator[bytes, None, None]:
    with default_storage.open(file_name) as stored_file:
        for line in stored_file:
            yield decrypt_bytes(line.strip())


async def stream_decrypted_file(*, file_name: str) -> AsyncIterator[bytes]:
    # Under ASGI, Django reads a synchronous iterator to its end before it sends the first byte.
    with closing(read_decrypted_file(file_name=file_name)) as chunks:
        while chunk := await sync_to_async(lambda: next(chunks, b""))():
            yield chunk


def _join_into_chunks(parts: Iterable[bytes]) -> Iterator[bytes]:
    buffer = bytearray()
    for part in parts:
        buffer += part
        if len(buffer) >= MIN_CHUNK_BYTES:
            yield bytes(buffer)
            buffer.clear()
    yield bytes(buffer)
