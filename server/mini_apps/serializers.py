import json
from typing import Any, NoReturn

from rest_framework import serializers

from mini_apps import limits
from mini_apps.errors import AppDataFullError
from mini_apps.models import AppData, AppVersion, Build, MiniApp


def _reject_constant(name: str) -> NoReturn:
    raise ValueError(f"{name} is not JSON")


class JsonTextField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, help_text="JSON text.", **kwargs)

    def to_internal_value(self, data: str) -> str:
        text = super().to_internal_value(data)
        # Checked before decoding, which can take 25 times the text's size in memory.
        if len(text) > limits.MAX_DATA_BYTE_COUNT:
            raise AppDataFullError(f"value exceeds {limits.MAX_DATA_BYTE_COUNT} bytes")

        try:
            json.loads(text, parse_constant=_reject_constant)
        except (ValueError, RecursionError) as error:
            raise serializers.ValidationError("Must be JSON text.") from error
        return text


class AppVersionSerializer(serializers.ModelSerializer[AppVersion]):
    class Meta:
        model = AppVersion
        fields = ["id", "number", "instruction", "createdAt"]
        extra_kwargs = {"createdAt": {"source": "created_at"}}


class MiniAppSerializer(serializers.ModelSerializer[MiniApp]):
    currentVersionId = serializers.UUIDField(source="current_version_id", read_only=True)
    dataRevision = serializers.IntegerField(source="data_revision", read_only=True)

    class Meta:
        model = MiniApp
        fields = ["id", "name", "currentVersionId", "dataRevision", "createdAt", "updatedAt"]
        extra_kwargs = {
            "createdAt": {"source": "created_at"},
            "updatedAt": {"source": "updated_at"},
        }


class MiniAppDetailSerializer(MiniAppSerializer):
    versionNumber = serializers.IntegerField(source="current_version.number")
    html = serializers.CharField(source="current_version.html")

    class Meta(MiniAppSerializer.Meta):
        fields = [*MiniAppSerializer.Meta.fields, "description", "versionNumber", "html"]


class StoredValueSerializer(serializers.Serializer[Any]):
    key = serializers.CharField(max_length=limits.MAX_DATA_KEY_LENGTH, trim_whitespace=False)
    value = JsonTextField()


class SaveAppSerializer(serializers.Serializer[Any]):
    buildId = serializers.UUIDField(source="build_id")
    name = serializers.CharField(
        max_length=limits.MAX_NAME_LENGTH,
        allow_blank=True,
        default="",
        help_text="Defaults to the build's name.",
    )
    entries = serializers.ListSerializer[Any](
        child=StoredValueSerializer(),
        max_length=limits.MAX_DATA_KEY_COUNT,
        default=list,
        help_text="What was entered in the preview.",
    )


class AppDataEntrySerializer(serializers.ModelSerializer[AppData]):
    writerId = serializers.UUIDField(source="writer_id", allow_null=True)

    class Meta:
        model = AppData
        fields = ["key", "value", "revision", "writerId"]


class AppDataSerializer(serializers.Serializer[MiniApp]):
    revision = serializers.IntegerField(source="data_revision")
    entries = AppDataEntrySerializer(many=True)


class AppDataWriteSerializer(StoredValueSerializer):
    """A null value removes the key."""

    value = JsonTextField(allow_null=True)
    baseRevision = serializers.IntegerField(
        source="base_revision",
        min_value=0,
        help_text="The key's revision that the writer read, or 0 if the key was absent.",
    )
    writerId = serializers.UUIDField(
        source="writer_id",
        required=False,
        help_text="One run of the app. Its successive writes do not conflict with each other.",
    )


class AppDataRevisionSerializer(serializers.Serializer[Any]):
    revision = serializers.IntegerField(help_text="The key's revision, or 0 if it was removed.")


class BuildSerializer(serializers.ModelSerializer[Build]):
    appId = serializers.UUIDField(source="app_id", allow_null=True)
    lineCount = serializers.IntegerField(source="line_count")
    errorCode = serializers.CharField(source="error_code", help_text="Empty unless it failed.")

    class Meta:
        model = Build
        fields = [
            "id",
            "kind",
            "appId",
            "prompt",
            "name",
            "status",
            "lineCount",
            "errorCode",
            "refusal",
            "createdAt",
        ]
        read_only_fields = ["name", "status", "refusal"]
        extra_kwargs = {"createdAt": {"source": "created_at"}}


class BuildDetailSerializer(BuildSerializer):
    html = serializers.CharField(help_text="The preview of a new app. Empty once it is saved.")

    class Meta(BuildSerializer.Meta):
        fields = [*BuildSerializer.Meta.fields, "html"]


class NewAppBuildSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="build_id")
    description = serializers.CharField(
        min_length=limits.MIN_DESCRIPTION_LENGTH, max_length=limits.MAX_PROMPT_LENGTH
    )
    name = serializers.CharField(max_length=limits.MAX_NAME_LENGTH, allow_blank=True, default="")


class ImprovementBuildSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="build_id")
    appId = serializers.UUIDField(source="app_id")
    instruction = serializers.CharField(max_length=limits.MAX_PROMPT_LENGTH)
