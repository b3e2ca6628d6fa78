from django.db import models

from accounts.models import User


class GameSave(models.Model):
    user = models.OneToOneField(
        User, on_delete=models.CASCADE, primary_key=True, related_name="game_save"
    )
    move_count = models.PositiveIntegerField()
    coins = models.PositiveIntegerField()
    level = models.PositiveSmallIntegerField()
    inventory = models.JSONField()
    # The rest of the game state, serialized by the app, which owns the rules.
    progress = models.TextField()
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return f"game save at move {self.move_count}"
