from accounts.models import User
from flower_shop.models import GameSave


def find_game_save(*, user: User) -> GameSave | None:
    return GameSave.objects.filter(user=user).first()
