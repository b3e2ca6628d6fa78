from typing import Any, TypeVar

from django.db.models import Model, QuerySet
from rest_framework import mixins, serializers, viewsets
from rest_framework.request import Request
from rest_framework.response import Response

from core.idempotency import idempotent

ModelT = TypeVar("ModelT", bound=Model)


class UserScopedGenericViewSet(viewsets.GenericViewSet[ModelT]):
    # The filter is here, not in get_queryset(), so that no override of it can omit the user.
    def filter_queryset(self, queryset: QuerySet[ModelT, Any]) -> QuerySet[ModelT, Any]:
        return queryset.filter(user=self.request.user)


class IdempotentCreateMixin(mixins.CreateModelMixin):
    @idempotent
    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        return super().create(request, *args, **kwargs)


class UserScopedViewSet(
    IdempotentCreateMixin,
    mixins.ListModelMixin,
    mixins.RetrieveModelMixin,
    mixins.UpdateModelMixin,
    mixins.DestroyModelMixin,
    UserScopedGenericViewSet[ModelT],
):
    # PUT is omitted: every update is a PATCH.
    http_method_names = ["get", "post", "patch", "delete", "head"]

    def perform_create(self, serializer: serializers.BaseSerializer[Any]) -> None:
        serializer.save(user=self.request.user)

    def get_serializer(self, *args: Any, **kwargs: Any) -> serializers.BaseSerializer[ModelT]:
        if self.action == "partial_update" and "data" in kwargs:
            # Saving a changed primary key would insert a copy or overwrite another row.
            kwargs["data"] = {key: value for key, value in kwargs["data"].items() if key != "id"}
        return super().get_serializer(*args, **kwargs)
