from django.urls import path

from vocabulary.views import AnswerView, HistoryViewSet, LessonView, SettingsView, SummaryView

urlpatterns = [
    path("vocabulary/summary", SummaryView.as_view()),
    path("vocabulary/lesson", LessonView.as_view()),
    path("vocabulary/settings", SettingsView.as_view()),
    path("vocabulary/answers", AnswerView.as_view()),
    path("vocabulary/history", HistoryViewSet.as_view({"get": "list"})),
]
