from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from assistant.serializers import STREAM_EVENT_SCHEMA, ReplySerializer


class ReplyStreamView(APIView):
    @extend_schema(
        operation_id="streamReply",
        request=ReplySerializer,
        responses={(200, "text/event-stream"): STREAM_EVENT_SCHEMA},
    )
    def post(self, request: AuthenticatedRequest) -> StreamingHttpResponse:
        """Store a message and stream its reply. Repeating a `replyId` returns the stored reply."""
        raise NotImplementedError
