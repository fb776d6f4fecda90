from datetime import timedelta

from django.db import models
from django.utils import timezone

from accounts.models import User
from core.models import BaseModel

EXPORT_LIFETIME = timedelta(hours=24)
EXPORT_TIMEOUT = timedelta(minutes=10)


class ExportStatus(models.TextChoices):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class DataExport(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="exports")
    status = models.CharField(max_length=16, choices=ExportStatus, default=ExportStatus.PENDING)
    byte_count = models.PositiveBigIntegerField(default=0, help_text="Size of the decrypted JSON.")

    @property
    def file_name(self) -> str:
        return f"exports/{self.id}.json.encrypted"

    @property
    def effective_status(self) -> str:
        """`status`, except that an export whose job was lost counts as failed."""
        is_timed_out = timezone.now() - self.created_at > EXPORT_TIMEOUT
        if self.status == ExportStatus.PENDING and is_timed_out:
            return ExportStatus.FAILED
        return self.status
