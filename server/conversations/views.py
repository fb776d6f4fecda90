from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from conversations.models import Conversation, Message
from conversations.selectors import (
    get_conversation,
    get_message,
    list_conversations,
    list_messages,
    search_conversations,
)
from conversations.serializers import (
    ConversationSearchSerializer,
    ConversationSerializer,
    MessageSerializer,
    StopMessageSerializer,
)
from conversations.services.conversations import delete_conversation, rename_conversation
from conversations.services.replies import stop_reply
from core.pagination import CursorPagination


class ConversationPagination(CursorPagination):
    ordering = ("-updated_at", "id")


class MessagePagination(CursorPagination):
    ordering = "-sequence_number"


@extend_schema_view(get=extend_schema(operation_id="listConversations"))
class ConversationListView(ListAPIView[Conversation]):
    request: AuthenticatedRequest
    serializer_class = ConversationSerializer
    pagination_class = ConversationPagination

    def get_queryset(self) -> QuerySet[Conversation]:
        return list_conversations(user=self.request.user)


class ConversationSearchView(APIView):
    @extend_schema(
        operation_id="searchConversations",
        request=ConversationSearchSerializer,
        responses=ConversationSerializer(many=True),
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Find conversations by title. The query is in the body to keep it out of proxy logs."""
        serializer = ConversationSearchSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        matches = search_conversations(user=request.user, **serializer.validated_data)
        return Response(ConversationSerializer(matches, many=True).data)


class ConversationView(APIView):
    @extend_schema(operation_id="getConversation", responses=ConversationSerializer)
    def get(self, request: AuthenticatedRequest, conversation_id: UUID) -> Response:
        conversation = get_conversation(user=request.user, conversation_id=conversation_id)
        return Response(ConversationSerializer(conversation).data)

    @extend_schema(
        operation_id="renameConversation",
        request=ConversationSerializer,
        responses=ConversationSerializer,
    )
    def patch(self, request: AuthenticatedRequest, conversation_id: UUID) -> Response:
        conversation = get_conversation(user=request.user, conversation_id=conversation_id)
        serializer = ConversationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        conversation = rename_conversation(conversation=conversation, **serializer.validated_data)
        return Response(ConversationSerializer(conversation).data)

    @extend_schema(operation_id="deleteConversation", responses={204: None})
    def delete(self, request: AuthenticatedRequest, conversation_id: UUID) -> Response:
        conversation = get_conversation(user=request.user, conversation_id=conversation_id)
        delete_conversation(conversation=conversation)
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema_view(get=extend_schema(operation_id="listMessages"))
class MessageListView(ListAPIView[Message]):
    request: AuthenticatedRequest
    serializer_class = MessageSerializer
    pagination_class = MessagePagination

    def get_queryset(self) -> QuerySet[Message]:
        conversation = get_conversation(
            user=self.request.user, conversation_id=self.kwargs["conversation_id"]
        )
        return list_messages(conversation_id=conversation.id)


class MessageView(APIView):
    @extend_schema(operation_id="getMessage", responses=MessageSerializer)
    def get(self, request: AuthenticatedRequest, message_id: UUID) -> Response:
        message = get_message(user=request.user, message_id=message_id)
        return Response(MessageSerializer(message).data)


class StopMessageView(APIView):
    @extend_schema(
        operation_id="stopMessage", request=StopMessageSerializer, responses=MessageSerializer
    )
    def post(self, request: AuthenticatedRequest, message_id: UUID) -> Response:
        """Stop a streaming reply. Any other message is returned unchanged."""
        message = get_message(user=request.user, message_id=message_id)
        serializer = StopMessageSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        stop_reply(user_id=request.user.id, reply=message, **serializer.validated_data)
        return Response(MessageSerializer(message).data)
