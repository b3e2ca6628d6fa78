"""Routes that exercise the core helpers, using Session as a user-owned row with a UUID."""

from django.urls import include, path
from rest_framework import serializers
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.views import APIView

from accounts.models import Session
from config.urls import handler400, handler404, handler500  # noqa: F401
from core.serializers import NfcCharField, validate_body
from core.viewsets import UserScopedViewSet


class RowSerializer(serializers.ModelSerializer):
    id = serializers.UUIDField()

    class Meta:
        model = Session
        fields = ["id", "expires_at"]


class RowViewSet(UserScopedViewSet):
    serializer_class = RowSerializer

    def get_queryset(self):
        return Session.objects.filter(expires_at__year=2001).order_by("-expires_at")


class MemberSerializer(serializers.Serializer):
    display_name = NfcCharField(max_length=4)


class EchoSerializer(serializers.Serializer):
    amount = serializers.IntegerField(min_value=1, max_value=10**12, required=False)
    occurred_on = serializers.DateField(required=False)
    members = MemberSerializer(many=True, max_length=2, required=False)
    payload = serializers.JSONField(required=False)


class EchoView(APIView):
    def post(self, request):
        return Response(validate_body(EchoSerializer, request))


class FailingView(APIView):
    def get(self, request):
        raise RuntimeError("internal detail")


router = SimpleRouter(trailing_slash=False)
router.register("rows", RowViewSet, basename="row")

urlpatterns = [
    path("echo", EchoView.as_view()),
    path("failure", FailingView.as_view()),
    path("", include(router.urls)),
]
