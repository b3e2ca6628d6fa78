from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.idempotency import idempotent
from core.serializers import validate_body
from core.viewsets import UserScopedGenericViewSet
from vocabulary.models import VocabularyWord
from vocabulary.selectors import get_summary, list_answered_words
from vocabulary.serializers import (
    VocabularyAnswerSerializer,
    VocabularyLessonSerializer,
    VocabularySettingsSerializer,
    VocabularySummarySerializer,
    VocabularyWordSerializer,
)
from vocabulary.services import answer_word, serve_lesson, set_level


class SummaryView(APIView):
    @extend_schema(responses=VocabularySummarySerializer)
    def get(self, request: Request) -> Response:
        """The user's progress. It assigns no words."""
        summary = get_summary(user=get_request_user(request))
        return Response(VocabularySummarySerializer(summary).data)


class LessonView(APIView):
    @extend_schema(responses=VocabularyLessonSerializer)
    def get(self, request: Request) -> Response:
        """Today's words and due reviews. The first request of a local day assigns the words."""
        lesson = serve_lesson(user=get_request_user(request))
        return Response(VocabularyLessonSerializer(lesson).data)


class SettingsView(APIView):
    @extend_schema(request=VocabularySettingsSerializer, responses=VocabularyLessonSerializer)
    def put(self, request: Request) -> Response:
        fields = validate_body(VocabularySettingsSerializer, request)
        lesson = set_level(user=get_request_user(request), level=fields["level"])
        return Response(VocabularyLessonSerializer(lesson).data)


class AnswerView(APIView):
    @extend_schema(request=VocabularyAnswerSerializer, responses=VocabularyWordSerializer)
    @idempotent
    def post(self, request: Request) -> Response:
        fields = validate_body(VocabularyAnswerSerializer, request)
        word = answer_word(
            user=get_request_user(request),
            word_id=fields["word_id"],
            is_known=fields["is_known"],
            answered_at=fields["answered_at"],
        )
        return Response(VocabularyWordSerializer(word).data)


class HistoryViewSet(mixins.ListModelMixin, UserScopedGenericViewSet[VocabularyWord]):
    queryset = VocabularyWord.objects.none()
    serializer_class = VocabularyWordSerializer

    def get_queryset(self) -> QuerySet[VocabularyWord]:
        return list_answered_words(user=get_request_user(self.request))
