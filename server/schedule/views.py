from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.pagination import CursorPagination
from schedule import selectors, services
from schedule.models import Event, Reminder
from schedule.serializers import (
    EventFieldsSerializer,
    EventSerializer,
    ItemFieldsSerializer,
    NewEventSerializer,
    NewReminderSerializer,
    ReminderFieldsSerializer,
    ReminderSerializer,
)


class SchedulePagination(CursorPagination):
    # An immutable order, so an edit during paging cannot hide an item and cancel its alert.
    ordering = ("created_at", "id")
    page_size_query_param = "pageSize"
    max_page_size = 500


def _read_fields(
    request: AuthenticatedRequest, serializer_class: type[ItemFieldsSerializer]
) -> Any:
    serializer = serializer_class(data=request.data, partial=request.method == "PATCH")
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


@extend_schema_view(get=extend_schema(operation_id="listEvents"))
class EventListView(ListAPIView[Event]):
    request: AuthenticatedRequest
    serializer_class = EventSerializer
    pagination_class = SchedulePagination

    def get_queryset(self) -> QuerySet[Event]:
        return selectors.list_events(user=self.request.user)

    @extend_schema(
        operation_id="createEvent", request=NewEventSerializer, responses={201: EventSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Create an event. The same id again returns the stored event."""
        fields = _read_fields(request, NewEventSerializer)
        event = services.create_event(user=request.user, event_id=fields.pop("id"), fields=fields)
        return Response(EventSerializer(event).data, status=HTTPStatus.CREATED)


class EventView(APIView):
    @extend_schema(
        operation_id="updateEvent", request=EventFieldsSerializer, responses=EventSerializer
    )
    def patch(self, request: AuthenticatedRequest, event_id: UUID) -> Response:
        fields = _read_fields(request, EventFieldsSerializer)
        event = services.update_event(user=request.user, event_id=event_id, fields=fields)
        return Response(EventSerializer(event).data)

    @extend_schema(operation_id="deleteEvent", responses={204: None})
    def delete(self, request: AuthenticatedRequest, event_id: UUID) -> Response:
        services.delete_event(user=request.user, event_id=event_id)
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema_view(get=extend_schema(operation_id="listReminders"))
class ReminderListView(ListAPIView[Reminder]):
    request: AuthenticatedRequest
    serializer_class = ReminderSerializer
    pagination_class = SchedulePagination

    def get_queryset(self) -> QuerySet[Reminder]:
        return selectors.list_reminders(user=self.request.user)

    @extend_schema(
        operation_id="createReminder",
        request=NewReminderSerializer,
        responses={201: ReminderSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Create a reminder. The same id again returns the stored reminder."""
        fields = _read_fields(request, NewReminderSerializer)
        reminder = services.create_reminder(
            user=request.user, reminder_id=fields.pop("id"), fields=fields
        )
        return Response(ReminderSerializer(reminder).data, status=HTTPStatus.CREATED)


class ReminderView(APIView):
    @extend_schema(
        operation_id="updateReminder",
        request=ReminderFieldsSerializer,
        responses=ReminderSerializer,
    )
    def patch(self, request: AuthenticatedRequest, reminder_id: UUID) -> Response:
        fields = _read_fields(request, ReminderFieldsSerializer)
        reminder = services.update_reminder(
            user=request.user, reminder_id=reminder_id, fields=fields
        )
        return Response(ReminderSerializer(reminder).data)

    @extend_schema(operation_id="deleteReminder", responses={204: None})
    def delete(self, request: AuthenticatedRequest, reminder_id: UUID) -> Response:
        services.delete_reminder(user=request.user, reminder_id=reminder_id)
        return Response(status=HTTPStatus.NO_CONTENT)
