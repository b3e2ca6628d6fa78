from datetime import date
from random import Random, SystemRandom
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.services import lock_user
from cards.content import DrawnCard, load_deck
from cards.models import CardDraw, CardSpread

REVERSAL_PROBABILITY = 0.3


def sample_cards(*, spread: CardSpread, random_source: Random) -> list[DrawnCard]:
    definitions = random_source.sample(list(load_deck(spread.deck).values()), spread.card_count)
    return [
        DrawnCard(
            definition,
            is_reversed=definition.reversed_meaning is not None
            and random_source.random() < REVERSAL_PROBABILITY,
        )
        for definition in definitions
    ]


@transaction.atomic(savepoint=False)
def get_or_create_draw(
    *, user: User, spread: CardSpread, drawn_on: date, replaced_draw_id: UUID | None = None
) -> tuple[CardDraw, bool]:
    """Return the draw of the spread's deck on drawn_on, and whether this call created it.

    An existing draw is replaced only if its id is replaced_draw_id, so a repeated or concurrent
    redraw replaces it once.
    """
    lock_user(user=user)
    existing_draw = CardDraw.objects.filter(user=user, deck=spread.deck, drawn_on=drawn_on).first()
    if existing_draw:
        if existing_draw.id != replaced_draw_id:
            return existing_draw, False
        existing_draw.delete()

    cards = sample_cards(spread=spread, random_source=SystemRandom())
    draw = CardDraw.objects.create(
        user=user,
        deck=spread.deck,
        spread=spread,
        drawn_on=drawn_on,
        cards=[{"key": card.definition.key, "reversed": card.is_reversed} for card in cards],
    )
    return draw, True
