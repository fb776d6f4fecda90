from datetime import timedelta

from django.db import models
from django.utils import timezone

from accounts.models import User
from core.fields import EncryptedJSONField, EncryptedTextField
from core.models import BaseModel

MAX_TITLE_LENGTH = 80
MAX_CONTENT_LENGTH = 8000
STALE_REPLY_TIMEOUT = timedelta(seconds=15)


class Conversation(BaseModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="conversations", db_index=False
    )
    title = EncryptedTextField(max_length=MAX_TITLE_LENGTH)
    updated_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        indexes = [models.Index(fields=["user", "-updated_at"], name="conversation_recency")]


class MessageRole(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(models.TextChoices):
    STREAMING = "streaming"
    DONE = "done"
    FAILED = "failed"
    STOPPED = "stopped"


class Message(BaseModel):
    # Services delete the messages first. CASCADE would take one query per 100 conversations.
    conversation = models.ForeignKey(
        Conversation, on_delete=models.DO_NOTHING, related_name="messages", db_index=False
    )
    sequence_number = models.PositiveIntegerField()
    role = models.CharField(max_length=16, choices=MessageRole)
    content = EncryptedTextField(max_length=MAX_CONTENT_LENGTH, blank=True)
    action = EncryptedJSONField(null=True)
    status = models.CharField(max_length=16, choices=MessageStatus)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["conversation", "sequence_number"], name="message_sequence"
            )
        ]
        indexes = [
            models.Index(
                fields=["status"],
                condition=models.Q(status=MessageStatus.STREAMING),
                name="message_streaming",
            ),
            models.Index(
                fields=["conversation", "sequence_number"],
                condition=models.Q(action__isnull=False),
                name="message_with_action",
            ),
        ]

    @property
    def is_stale(self) -> bool:
        """Whether this is a streaming reply that its process has stopped saving."""
        is_overdue = timezone.now() - self.updated_at > STALE_REPLY_TIMEOUT
        return self.status == MessageStatus.STREAMING and is_overdue

    @property
    def effective_status(self) -> str:
        return MessageStatus.FAILED if self.is_stale else self.status
