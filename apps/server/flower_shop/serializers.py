from typing import Any

from rest_framework import serializers

from flower_shop.models import GameSave

MAX_PROGRESS_LENGTH = 8_000


class GameInventorySerializer(serializers.Serializer[Any]):
    daisy = serializers.IntegerField(min_value=0)
    rose = serializers.IntegerField(min_value=0)
    tulip = serializers.IntegerField(min_value=0)
    lotus = serializers.IntegerField(min_value=0)
    apricot = serializers.IntegerField(min_value=0)
    orchid = serializers.IntegerField(min_value=0)


class GameSaveSerializer(serializers.ModelSerializer[GameSave]):
    inventory = GameInventorySerializer()
    progress = serializers.CharField(max_length=MAX_PROGRESS_LENGTH)

    class Meta:
        model = GameSave
        fields = ["move_count", "coins", "level", "inventory", "progress", "updated_at"]


class StoredGameSerializer(serializers.Serializer[Any]):
    game_save = GameSaveSerializer(allow_null=True)
