from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from mini_apps.models import Build
from mini_apps.selectors import get_build, list_open_builds
from mini_apps.serializers import (
    BuildDetailSerializer,
    BuildSerializer,
    ImprovementBuildSerializer,
    NewAppBuildSerializer,
)
from mini_apps.services.build_lifecycle import fail_stalled_builds
from mini_apps.services.builds import cancel_build, start_app_build, start_improvement


def _start_build(request: AuthenticatedRequest) -> Build:
    if isinstance(request.data, dict) and "appId" in request.data:
        improvement = ImprovementBuildSerializer(data=request.data)
        improvement.is_valid(raise_exception=True)
        return start_improvement(user=request.user, **improvement.validated_data)

    new_app = NewAppBuildSerializer(data=request.data)
    new_app.is_valid(raise_exception=True)
    return start_app_build(user=request.user, **new_app.validated_data)


def _respond_with_build(
    request: AuthenticatedRequest, build_id: UUID, status: HTTPStatus = HTTPStatus.OK
) -> Response:
    build = get_build(user=request.user, build_id=build_id)
    return Response(BuildDetailSerializer(build).data, status=status)


class BuildListView(APIView):
    @extend_schema(operation_id="listBuilds", responses=BuildSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the newest builds that are running, failed or waiting to be saved."""
        fail_stalled_builds(user=request.user)
        return Response(BuildSerializer(list_open_builds(user=request.user), many=True).data)

    @extend_schema(
        operation_id="createBuild",
        request=PolymorphicProxySerializer(
            "Build", [NewAppBuildSerializer, ImprovementBuildSerializer], None
        ),
        responses={201: BuildDetailSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Queue a build. Repeating its id returns the same build and uses no quota."""
        return _respond_with_build(request, _start_build(request).id, HTTPStatus.CREATED)


class BuildView(APIView):
    @extend_schema(operation_id="getBuild", responses=BuildDetailSerializer)
    def get(self, request: AuthenticatedRequest, build_id: UUID) -> Response:
        fail_stalled_builds(user=request.user)
        return _respond_with_build(request, build_id)


class CancelBuildView(APIView):
    @extend_schema(operation_id="cancelBuild", request=None, responses=BuildDetailSerializer)
    def post(self, request: AuthenticatedRequest, build_id: UUID) -> Response:
        """Stop or discard a build. One that produced a version is returned unchanged."""
        cancel_build(build=get_build(user=request.user, build_id=build_id))
        return _respond_with_build(request, build_id)
