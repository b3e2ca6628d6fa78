"""The views that the stores call. They are not part of the app's API."""

import logging

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.serializers import validate_body
from core.views import PublicApiView
from subscriptions.errors import StoreError
from subscriptions.serializers import (
    AppStoreNotificationSerializer,
    GooglePlayNotificationSerializer,
)
from subscriptions.services import receive_notification
from subscriptions.stores import app_store, google_notifications
from subscriptions.stores.base import Notification

logger = logging.getLogger(__name__)


class NotificationView(PublicApiView):
    def parse_notification(self, request: Request) -> Notification | None:
        raise NotImplementedError

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        try:
            notification = self.parse_notification(request)
        except StoreError as error:
            logger.warning("Refusing a notification at path=%s: %s", request.path, error.reason)
            raise
        if notification:
            receive_notification(notification=notification)
        return Response(status=200)


class AppStoreNotificationView(NotificationView):
    def parse_notification(self, request: Request) -> Notification | None:
        body = validate_body(AppStoreNotificationSerializer, request)
        return app_store.parse_notification(body["signed_payload"])


class GooglePlayNotificationView(NotificationView):
    def parse_notification(self, request: Request) -> Notification | None:
        google_notifications.authenticate_push(request.headers.get("Authorization", ""))
        body = validate_body(GooglePlayNotificationSerializer, request)
        return google_notifications.parse_notification(**body["message"])
