from rest_framework import serializers

from privacy.models import DataExport, ExportStatus


class DataExportSerializer(serializers.ModelSerializer[DataExport]):
    status = serializers.ChoiceField(ExportStatus.choices, source="effective_status")

    class Meta:
        model = DataExport
        fields = ["id", "status"]
