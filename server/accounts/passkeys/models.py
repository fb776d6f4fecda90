from django.db import models

from accounts.models import User
from core.fields import EncryptedTextField
from core.models import BaseModel

MAX_NAME_LENGTH = 80
MAX_CREDENTIAL_ID_BYTES = 1023


class Passkey(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="passkeys")
    name = EncryptedTextField(max_length=MAX_NAME_LENGTH)
    credential_id = models.BinaryField(max_length=MAX_CREDENTIAL_ID_BYTES, unique=True)
    public_key = models.BinaryField()
    sign_count = models.PositiveBigIntegerField()
    last_used_at = models.DateTimeField(null=True, editable=False)


class UsedChallenge(BaseModel):
    """A challenge that was answered. Its `id` is the challenge's random part."""
