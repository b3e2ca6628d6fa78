from django.urls import path

from erasure.views import DeletableCurrentUserView, DeletionPageView

urlpatterns = [
    path("me", DeletableCurrentUserView.as_view()),
    path("delete-account", DeletionPageView.as_view()),
]
