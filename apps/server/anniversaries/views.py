from anniversaries.models import Anniversary
from anniversaries.serializers import AnniversarySerializer
from core.viewsets import UserScopedViewSet


class AnniversaryViewSet(UserScopedViewSet[Anniversary]):
    queryset = Anniversary.objects.all()
    serializer_class = AnniversarySerializer
