from uuid import uuid4

from django.conf import settings
from django.db import models

from cards.content import CardDeck, DrawnCard, load_deck


class CardSpread(models.TextChoices):
    TAROT_ONE = "tarot_one"
    TAROT_THREE = "tarot_three"
    LENORMAND_THREE = "lenormand_three"

    @property
    def deck(self) -> CardDeck:
        return CardDeck.LENORMAND if self is CardSpread.LENORMAND_THREE else CardDeck.TAROT

    @property
    def card_count(self) -> int:
        return 1 if self is CardSpread.TAROT_ONE else 3


class CardDraw(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    deck = models.CharField(max_length=16, choices=CardDeck)
    spread = models.CharField(max_length=16, choices=CardSpread)
    # [{"key": str, "reversed": bool}], in the order of the spread's positions.
    cards = models.JSONField()
    drawn_on = models.DateField()

    class Meta:
        ordering = ["-drawn_on", "-deck"]
        constraints = [
            models.UniqueConstraint(
                fields=["user", "drawn_on", "deck"], name="card_draw_unique_deck_per_day"
            )
        ]

    def __str__(self) -> str:
        return f"{self.drawn_on} {self.spread}"

    def list_cards(self) -> list[DrawnCard]:
        definitions = load_deck(self.deck)
        return [DrawnCard(definitions[card["key"]], card["reversed"]) for card in self.cards]
