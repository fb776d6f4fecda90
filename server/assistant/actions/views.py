from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from assistant.actions.serializers import ActionResultSerializer, ConfirmActionSerializer
from assistant.actions.transitions import cancel_action, confirm_action, record_call_result
from assistant.actions.types import Confirmation
from conversations.serializers import MessageSerializer


class ConfirmActionView(APIView):
    @extend_schema(
        operation_id="confirmAction", request=ConfirmActionSerializer, responses=MessageSerializer
    )
    def post(self, request: AuthenticatedRequest, message_id: UUID) -> Response:
        """Run a proposed action. In any other state the message is returned unchanged."""
        serializer = ConfirmActionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        confirmation = Confirmation(user=request.user, **serializer.validated_data)
        message = confirm_action(message_id=message_id, confirmation=confirmation)
        return Response(MessageSerializer(message).data)


class CancelActionView(APIView):
    @extend_schema(operation_id="cancelAction", request=None, responses=MessageSerializer)
    def post(self, request: AuthenticatedRequest, message_id: UUID) -> Response:
        """Cancel a proposed action. In any other state the message is returned unchanged."""
        message = cancel_action(user=request.user, message_id=message_id)
        return Response(MessageSerializer(message).data)


class ActionResultView(APIView):
    @extend_schema(
        operation_id="reportActionResult",
        request=ActionResultSerializer,
        responses=MessageSerializer,
    )
    def post(self, request: AuthenticatedRequest, message_id: UUID) -> Response:
        """Record how a call ended on the phone. Any other action is returned unchanged."""
        serializer = ActionResultSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        message = record_call_result(
            user=request.user, message_id=message_id, **serializer.validated_data
        )
        return Response(MessageSerializer(message).data)
