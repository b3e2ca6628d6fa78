from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.serializers import validate_body
from flower_shop.selectors import find_game_save
from flower_shop.serializers import GameSaveSerializer, StoredGameSerializer
from flower_shop.services import store_game_save


class GameSaveView(APIView):
    @extend_schema(responses=StoredGameSerializer)
    def get(self, request: Request) -> Response:
        """gameSave is null until the first upload."""
        game_save = find_game_save(user=get_request_user(request))
        return Response(StoredGameSerializer({"game_save": game_save}).data)

    @extend_schema(request=GameSaveSerializer, responses=GameSaveSerializer)
    def put(self, request: Request) -> Response:
        """Keeps the save with the higher moveCount, and returns it."""
        body = validate_body(GameSaveSerializer, request)
        game_save = store_game_save(user=get_request_user(request), **body)
        return Response(GameSaveSerializer(game_save).data)
