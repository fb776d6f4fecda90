from http import HTTPStatus
from uuid import UUID

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.serializers import UserSerializer
from core.database import release_connection
from privacy.encrypted_files import stream_decrypted_file
from privacy.selectors import get_export, get_finished_export
from privacy.serializers import DataExportSerializer
from privacy.services.deletion import delete_account, delete_all_data
from privacy.services.export_requests import request_export


class ExportListView(APIView):
    @extend_schema(operation_id="createExport", request=None, responses={202: DataExportSerializer})
    def post(self, request: AuthenticatedRequest) -> Response:
        export = request_export(user=request.user)
        return Response(DataExportSerializer(export).data, status=HTTPStatus.ACCEPTED)


class ExportView(APIView):
    @extend_schema(operation_id="getExport", responses=DataExportSerializer)
    def get(self, request: AuthenticatedRequest, export_id: UUID) -> Response:
        export = get_export(user=request.user, export_id=export_id)
        return Response(DataExportSerializer(export).data)


class ExportFileView(APIView):
    @extend_schema(operation_id="downloadExport", responses=OpenApiTypes.OBJECT)
    def get(self, request: AuthenticatedRequest, export_id: UUID) -> StreamingHttpResponse:
        export = get_finished_export(user=request.user, export_id=export_id)
        release_connection()

        return StreamingHttpResponse(
            stream_decrypted_file(file_name=export.file_name),
            content_type="application/json",
            headers={
                "Content-Disposition": 'attachment; filename="sayso-export.json"',
                # Lets the client detect a download that was cut short.
                "Content-Length": str(export.byte_count),
            },
        )


class UserDataView(APIView):
    @extend_schema(operation_id="deleteAllData", responses={200: UserSerializer})
    def delete(self, request: AuthenticatedRequest) -> Response:
        return Response(UserSerializer(delete_all_data(user=request.user)).data)


class AccountView(APIView):
    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        delete_account(user=request.user)
        return Response(status=HTTPStatus.NO_CONTENT)
