from django.db import models
from django.utils import timezone

from accounts.models import User
from core.fields import EncryptedTextField
from core.models import BaseModel
from mini_apps.limits import MAX_NAME_LENGTH


class MiniApp(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="mini_apps")
    name = EncryptedTextField(max_length=MAX_NAME_LENGTH)
    description = EncryptedTextField()
    # The constraint is checked at commit, so an app and its first version can refer to each other.
    current_version = models.OneToOneField(
        "AppVersion", on_delete=models.DO_NOTHING, related_name="+"
    )
    data_revision = models.PositiveIntegerField(default=0, help_text="Counts AppData writes.")
    updated_at = models.DateTimeField(auto_now=True)


class AppVersion(BaseModel):
    app = models.ForeignKey(MiniApp, on_delete=models.CASCADE, related_name="versions")
    number = models.PositiveIntegerField()
    html = EncryptedTextField()
    instruction = EncryptedTextField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("app", "number"), name="unique_app_version_number"),
        )


class AppData(BaseModel):
    app = models.ForeignKey(MiniApp, on_delete=models.CASCADE, related_name="entries")
    key = EncryptedTextField()
    # JSON is kept as text: parsing it would lose key order and number formats.
    value = EncryptedTextField()
    byte_count = models.PositiveIntegerField()
    revision = models.PositiveIntegerField(help_text="The app's data revision at the last write.")
    writer_id = models.UUIDField(null=True, help_text="The run of the app that wrote last.")

    class Meta:
        ordering = ["created_at"]


class BuildKind(models.TextChoices):
    CREATE = "create"
    IMPROVE = "improve"


class BuildStatus(models.TextChoices):
    QUEUED = "queued"
    GENERATING = "generating"
    VALIDATING = "validating"
    DONE = "done"
    FAILED = "failed"
    CANCELLED = "cancelled"


class BuildErrorCode(models.TextChoices):
    INVALID_OUTPUT = "build_invalid_output"
    REFUSED = "build_refused"
    UNAVAILABLE = "build_unavailable"
    INTERRUPTED = "build_interrupted"
    VERSION_CHANGED = "build_version_changed"


RUNNING_BUILD_STATUSES = (BuildStatus.GENERATING, BuildStatus.VALIDATING)
SAVED_BUILD_CONDITION = models.Q(status=BuildStatus.DONE, app__isnull=False)


class Build(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="builds")
    kind = models.CharField(max_length=16, choices=BuildKind)
    app = models.ForeignKey(
        MiniApp,
        on_delete=models.CASCADE,
        null=True,
        related_name="builds",
        help_text="The app to improve, or the app that was saved from this build.",
    )
    base_version_id = models.UUIDField(null=True)
    prompt = EncryptedTextField(help_text="The description, or the instruction to improve.")
    name = EncryptedTextField(default="")
    status = models.CharField(max_length=16, choices=BuildStatus, default=BuildStatus.QUEUED)
    line_count = models.PositiveIntegerField(default=0, help_text="Lines generated so far.")
    html = EncryptedTextField(default="", help_text="The preview, until it is saved.")
    error_code = models.CharField(max_length=32, choices=BuildErrorCode, blank=True)
    refusal = EncryptedTextField(default="", help_text="The LLM's reason for refusing.")
    heartbeat_at = models.DateTimeField(default=timezone.now)
