from typing import Any

from django.db import transaction

from accounts.models import User
from accounts.services import lock_user
from flower_shop.models import GameSave
from flower_shop.selectors import find_game_save


@transaction.atomic
def store_game_save(*, user: User, move_count: int, **fields: Any) -> GameSave:
    """Return the save with the higher move_count; the stored one wins a tie."""
    lock_user(user=user)
    stored_save = find_game_save(user=user)
    if stored_save and stored_save.move_count >= move_count:
        return stored_save
    game_save = GameSave(user=user, move_count=move_count, **fields)
    game_save.save()
    return game_save
