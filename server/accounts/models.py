import secrets

from django.contrib.auth.base_user import AbstractBaseUser
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from core.models import BaseModel

DEFAULT_LOCALE = "en"
MAX_LOCALE_LENGTH = 64
MIN_TTS_RATE = 0.5
MAX_TTS_RATE = 2.0


class User(BaseModel, AbstractBaseUser):
    email = models.EmailField(unique=True)
    auth_subject = models.CharField(max_length=64, unique=True, default=secrets.token_urlsafe)
    locale = models.CharField(max_length=MAX_LOCALE_LENGTH, default=DEFAULT_LOCALE)
    tts_rate = models.FloatField(
        default=1.0, validators=[MinValueValidator(MIN_TTS_RATE), MaxValueValidator(MAX_TTS_RATE)]
    )
    auto_speak = models.BooleanField(default=False)
    data_deleted_at = models.DateTimeField(null=True)
    quota_used_count = models.PositiveIntegerField(default=0)
    quota_resets_at = models.DateTimeField(null=True)

    # Sign-in is by e-mail code or passkey, so the inherited columns are removed.
    password = None  # type: ignore[assignment]
    last_login = None

    USERNAME_FIELD = "email"


class Session(BaseModel):
    """One signed-in phone. Deleting the row revokes its token."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    last_used_at = models.DateTimeField(default=timezone.now)


class SignInCode(BaseModel):
    """An e-mailed code. The row outlives the code, because the rate limits count rows."""

    email = models.EmailField(db_index=True)
    code_hash = models.CharField(max_length=64)
    client_network_hash = models.CharField(max_length=64, db_index=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    is_used = models.BooleanField(default=False)
