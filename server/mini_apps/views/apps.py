from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from mini_apps.selectors import get_app, list_apps, list_versions
from mini_apps.serializers import (
    AppDataRevisionSerializer,
    AppDataSerializer,
    AppDataWriteSerializer,
    AppVersionSerializer,
    MiniAppDetailSerializer,
    MiniAppSerializer,
    SaveAppSerializer,
)
from mini_apps.services.app_data import ValueWrite, write_value
from mini_apps.services.apps import delete_app, rename_app, save_app
from mini_apps.services.versions import restore_version


class AppListView(APIView):
    @extend_schema(operation_id="listApps", responses=MiniAppSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(MiniAppSerializer(list_apps(user=request.user), many=True).data)

    @extend_schema(
        operation_id="saveApp", request=SaveAppSerializer, responses={201: MiniAppDetailSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        serializer = SaveAppSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        fields = serializer.validated_data
        stored_values = {entry["key"]: entry["value"] for entry in fields.pop("entries")}
        app = save_app(user=request.user, stored_values=stored_values, **fields)
        return Response(MiniAppDetailSerializer(app).data, status=HTTPStatus.CREATED)


class AppView(APIView):
    @extend_schema(operation_id="getApp", responses=MiniAppDetailSerializer)
    def get(self, request: AuthenticatedRequest, app_id: UUID) -> Response:
        return Response(MiniAppDetailSerializer(get_app(user=request.user, app_id=app_id)).data)

    @extend_schema(
        operation_id="renameApp", request=MiniAppSerializer, responses=MiniAppDetailSerializer
    )
    def patch(self, request: AuthenticatedRequest, app_id: UUID) -> Response:
        serializer = MiniAppSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        app = rename_app(user=request.user, app_id=app_id, **serializer.validated_data)
        return Response(MiniAppDetailSerializer(app).data)

    @extend_schema(operation_id="deleteApp", responses={204: None})
    def delete(self, request: AuthenticatedRequest, app_id: UUID) -> Response:
        delete_app(user=request.user, app_id=app_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class VersionListView(APIView):
    @extend_schema(operation_id="listAppVersions", responses=AppVersionSerializer(many=True))
    def get(self, request: AuthenticatedRequest, app_id: UUID) -> Response:
        app = get_app(user=request.user, app_id=app_id)
        return Response(AppVersionSerializer(list_versions(app=app), many=True).data)


class RestoreVersionView(APIView):
    @extend_schema(
        operation_id="restoreAppVersion", request=None, responses=MiniAppDetailSerializer
    )
    def post(self, request: AuthenticatedRequest, app_id: UUID, version_id: UUID) -> Response:
        app = restore_version(user=request.user, app_id=app_id, version_id=version_id)
        return Response(MiniAppDetailSerializer(app).data)


class AppDataView(APIView):
    @extend_schema(operation_id="getAppData", responses=AppDataSerializer)
    def get(self, request: AuthenticatedRequest, app_id: UUID) -> Response:
        return Response(AppDataSerializer(get_app(user=request.user, app_id=app_id)).data)

    @extend_schema(
        operation_id="writeAppData",
        request=AppDataWriteSerializer,
        responses=AppDataRevisionSerializer,
    )
    def put(self, request: AuthenticatedRequest, app_id: UUID) -> Response:
        serializer = AppDataWriteSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        write = ValueWrite(**serializer.validated_data)
        return Response({"revision": write_value(user=request.user, app_id=app_id, write=write)})
