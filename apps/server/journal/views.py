from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_request_user
from core.idempotency import idempotent
from core.serializers import validate_body
from core.viewsets import UserScopedGenericViewSet
from journal.models import JournalEntry
from journal.selectors import list_journal_entries
from journal.serializers import (
    JournalAppendSerializer,
    JournalEditSerializer,
    JournalEntrySerializer,
)
from journal.services import append_to_journal, edit_journal_entry


class JournalEntryViewSet(
    mixins.ListModelMixin, mixins.DestroyModelMixin, UserScopedGenericViewSet[JournalEntry]
):
    # The schema generator reads the model from this attribute.
    queryset = JournalEntry.objects.none()
    serializer_class = JournalEntrySerializer

    def get_queryset(self) -> QuerySet[JournalEntry]:
        return list_journal_entries(user=get_request_user(self.request))

    @extend_schema(request=JournalAppendSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="append")
    @idempotent
    def append_text(self, request: Request) -> Response:
        """Adds a line or a mood to the entry of a date, and creates that entry if necessary."""
        body = validate_body(JournalAppendSerializer, request)
        append_to_journal(user=get_request_user(request), **body)
        # The response is stored for a repeat, so a body would outlast the entry's deletion.
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=JournalEditSerializer)
    @action(detail=True, methods=["post"], url_path="edit")
    def edit_entry(self, request: Request, pk: str) -> Response:
        """Replaces the text. If it has changed since baseVersion, both texts are kept."""
        entry = edit_journal_entry(
            user=get_request_user(request),
            entry_id=self.get_object().id,
            **validate_body(JournalEditSerializer, request),
        )
        return Response(JournalEntrySerializer(entry).data)
