from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from smart_home.selectors import find_link, get_link
from smart_home.serializers import (
    DeviceCommandResultSerializer,
    DeviceCommandSerializer,
    DeviceListSerializer,
    HomeLinkLookupSerializer,
    HomeLinkSerializer,
    HubCredentialsSerializer,
)
from smart_home.services.devices import refresh_devices, send_device_command
from smart_home.services.links import link_hub, unlink_hub


class HomeLinkView(APIView):
    @extend_schema(operation_id="getHomeLink", responses=HomeLinkLookupSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(HomeLinkLookupSerializer({"link": find_link(user=request.user)}).data)

    @extend_schema(
        operation_id="linkHub", request=HubCredentialsSerializer, responses=HomeLinkSerializer
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Test the address and token by fetching the devices. Nothing is saved when that fails."""
        serializer = HubCredentialsSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        link = link_hub(user=request.user, **serializer.validated_data)
        return Response(HomeLinkSerializer(link).data)

    @extend_schema(operation_id="unlinkHub", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        unlink_hub(user=request.user)
        return Response(status=HTTPStatus.NO_CONTENT)


class DeviceListView(APIView):
    @extend_schema(operation_id="listDevices", responses=DeviceListSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Return the stored devices without calling the hub."""
        return Response(DeviceListSerializer(get_link(user=request.user)).data)


class DeviceRefreshView(APIView):
    @extend_schema(operation_id="refreshDevices", request=None, responses=DeviceListSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        """Fetch the devices from the hub, store them and return them."""
        return Response(DeviceListSerializer(refresh_devices(user=request.user)).data)


class DeviceCommandView(APIView):
    @extend_schema(
        operation_id="sendDeviceCommand",
        request=DeviceCommandSerializer,
        responses=DeviceCommandResultSerializer(many=True),
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Run a command and return each device's outcome, as read back from the hub."""
        serializer = DeviceCommandSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        results = send_device_command(user=request.user, **serializer.validated_data)
        return Response(DeviceCommandResultSerializer(results, many=True).data)
