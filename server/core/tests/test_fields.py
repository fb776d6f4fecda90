import pytest
from cryptography.fernet import Fernet
from django.core.exceptions import FieldError

from conversations.models import Message
from conversations.tests.factories import MessageFactory
from core.encryption import DecryptionError
from core.key_rotation import rotate_encrypted_columns


@pytest.mark.parametrize("content", ["", "Grüße 🐈"])
def test_text_round_trips(content):
    MessageFactory(content=content)

    assert Message.objects.get().content == content


def test_json_keeps_key_order_and_characters_that_jsonb_rejects():
    MessageFactory(action={"z": "\0", "a": "\ud800"})

    assert list(Message.objects.get().action.items()) == [("z", "\0"), ("a", "\ud800")]


def test_filtering_by_value_raises():
    with pytest.raises(FieldError):
        Message.objects.filter(content="Miso")


def test_reading_with_a_wrong_key_raises(settings):
    MessageFactory()
    settings.FIELD_ENCRYPTION_KEYS = [Fernet.generate_key().decode()]

    with pytest.raises(DecryptionError):
        Message.objects.get()


def test_rotated_rows_are_readable_without_the_old_key(settings):
    MessageFactory(content="Miso", action={"state": "done"}, conversation__title="Cats")
    new_key = Fernet.generate_key().decode()
    settings.FIELD_ENCRYPTION_KEYS = [new_key, *settings.FIELD_ENCRYPTION_KEYS]

    list(rotate_encrypted_columns())

    settings.FIELD_ENCRYPTION_KEYS = [new_key]
    values = Message.objects.values_list("content", "action", "conversation__title").get()
    assert values == ("Miso", {"state": "done"}, "Cats")
