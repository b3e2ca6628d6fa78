from datetime import timedelta
from uuid import UUID

from django.core.files.storage import default_storage
from django.http import HttpResponse
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import User
from chat.selectors import find_exchange
from core.errors import NotFoundError
from core.idempotency import IdempotencyKeySerializer
from core.jobs import enqueue_task
from core.parsers import JsonObjectParser
from core.rate_limits import RateLimit
from core.serializers import validate_body
from photos.errors import build_analysis_error
from photos.images import MAX_FILE_SIZE, build_size_error
from photos.models import PhotoState, PhotoUpload
from photos.selectors import find_photo
from photos.serializers import PendingPhotoSerializer, PhotoResultSerializer, PhotoUploadSerializer
from photos.services import create_photo, wait_for_analysis
from photos.tasks import run_photo_analysis

UPLOAD_RATE_LIMIT = RateLimit("photos", limit=30, window=timedelta(minutes=1))
# The allowance covers the other form fields and the multipart headers.
MAX_BODY_SIZE = MAX_FILE_SIZE + 4096


class PhotosView(APIView):
    parser_classes = [CamelCaseMultiPartParser, JsonObjectParser]

    @extend_schema(
        request={
            "multipart/form-data": PhotoUploadSerializer,
            "application/json": IdempotencyKeySerializer,
        },
        responses={200: PhotoResultSerializer, 202: PendingPhotoSerializer},
    )
    def post(self, request: Request) -> Response:
        """Analyzes a photo. After a 202, send the id alone to get the result."""
        user = get_request_user(request)
        UPLOAD_RATE_LIMIT.consume(user.id)
        if int(request.headers.get("Content-Length") or 0) > MAX_BODY_SIZE:
            raise build_size_error()
        photo_id = validate_body(IdempotencyKeySerializer, request)["id"]
        photo = find_photo(user=user, photo_id=photo_id) or create_photo(
            user=user, **validate_body(PhotoUploadSerializer, request)
        )
        if photo.state == PhotoState.PENDING:
            # Also on a repeat, in case the broker was unreachable the first time.
            enqueue_task(run_photo_analysis, str(photo.id))
            photo = wait_for_analysis(photo=photo)
        return _build_upload_response(user, photo)


class PhotoImageView(APIView):
    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID) -> HttpResponse:
        photo = find_photo(user=get_request_user(request), photo_id=id)
        if photo is None or not photo.storage_key:
            raise NotFoundError
        with default_storage.open(photo.storage_key) as file:
            content = file.read()
        return HttpResponse(
            content,
            content_type="image/jpeg",
            headers={"Cache-Control": "private, max-age=31536000", "Vary": "Authorization"},
        )


def _build_upload_response(user: User, photo: PhotoUpload) -> Response:
    if photo.state == PhotoState.FAILED:
        raise build_analysis_error(photo.error_code)
    if photo.state == PhotoState.PENDING:
        return Response(PendingPhotoSerializer(photo).data, status.HTTP_202_ACCEPTED)
    exchange = find_exchange(user=user, message_id=photo.id)
    if exchange is None:
        raise NotFoundError
    result = {"photo_id": photo.id, "parsed": photo.parsed, **vars(exchange)}
    return Response(PhotoResultSerializer(result).data)
