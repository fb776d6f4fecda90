from zoneinfo import ZoneInfo

from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from assistant.serializers import STREAM_EVENT_SCHEMA, ReplySerializer
from assistant.services import start_reply
from assistant.types import InputMode, RequestContext
from conversations.services.turns import TurnRequest
from core.database import release_connection

STREAM_HEADERS = {
    "Content-Type": "text/event-stream",
    "X-Accel-Buffering": "no",
}


class ReplyStreamView(APIView):
    @extend_schema(
        operation_id="streamReply",
        request=ReplySerializer,
        responses={(200, "text/event-stream"): STREAM_EVENT_SCHEMA},
    )
    def post(self, request: AuthenticatedRequest) -> StreamingHttpResponse:
        """Store a message and stream its reply. Repeating a `replyId` returns the stored reply."""
        serializer = ReplySerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = serializer.validated_data

        events = start_reply(
            turn_request=TurnRequest(
                conversation_id=fields["conversation_id"],
                message_id=fields["message_id"],
                reply_id=fields["reply_id"],
                content=fields["content"],
                composed_at=fields["composed_at"],
            ),
            input_mode=InputMode(fields["input_mode"]),
            context=RequestContext(
                user=request.user,
                conversation_id=fields["conversation_id"],
                time_zone=ZoneInfo(fields["time_zone"]),
                composed_at=fields["composed_at"],
                uses_24_hour_clock=fields["uses_24_hour_clock"],
            ),
        )

        # Django would otherwise hold the connection until the stream ends.
        release_connection()
        return StreamingHttpResponse(events, headers=STREAM_HEADERS)
