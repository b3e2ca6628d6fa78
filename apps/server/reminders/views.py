from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from accounts.authentication import get_request_user
from core.serializers import validate_body
from core.viewsets import UserScopedViewSet
from reminders.models import Reminder
from reminders.selectors import list_current_reminders
from reminders.serializers import ReminderOccurrenceSerializer, ReminderSerializer
from reminders.services import create_reminder, fire_reminder, update_reminder


class ReminderViewSet(UserScopedViewSet[Reminder]):
    queryset = Reminder.objects.all()
    serializer_class = ReminderSerializer

    def get_queryset(self) -> QuerySet[Reminder]:
        if self.action == "list":
            return list_current_reminders(user=get_request_user(self.request))
        return super().get_queryset()

    def perform_create(self, serializer: BaseSerializer[Reminder]) -> None:
        user = get_request_user(self.request)
        serializer.instance = create_reminder(user=user, **serializer.validated_data)

    def perform_update(self, serializer: BaseSerializer[Reminder]) -> None:
        assert serializer.instance is not None
        serializer.instance = update_reminder(
            user=get_request_user(self.request),
            reminder_id=serializer.instance.id,
            **serializer.validated_data,
        )

    @extend_schema(request=ReminderOccurrenceSerializer, responses=ReminderSerializer)
    @action(detail=True, methods=["post"], url_path="fire")
    def report_fired(self, request: Request, pk: str) -> Response:
        """Reports that an occurrence is due. The first report adds it to the chat."""
        reminder = fire_reminder(
            user=get_request_user(request),
            reminder_id=self.get_object().id,
            **validate_body(ReminderOccurrenceSerializer, request),
        )
        return Response(ReminderSerializer(reminder).data)
