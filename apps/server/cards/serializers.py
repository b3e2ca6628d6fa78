from typing import Any

from rest_framework import serializers

from accounts.models import AssistantKey
from cards.content import CardDeck, list_glyph_names
from cards.models import CardDraw, CardSpread
from cards.readings import build_reading


class CardFaceSerializer(serializers.Serializer[Any]):
    glyph = serializers.ChoiceField(list_glyph_names())
    tint = serializers.ChoiceField(AssistantKey.choices)
    numeral = serializers.CharField(required=False)
    pip_count = serializers.IntegerField(required=False)
    suit_glyph = serializers.ChoiceField(["wands", "cups", "swords", "pentacles"], required=False)


class DrawnCardSerializer(serializers.Serializer[Any]):
    key = serializers.CharField()
    name = serializers.CharField()
    reversed = serializers.BooleanField()
    theme = serializers.CharField()
    reflection = serializers.CharField()
    face = CardFaceSerializer()


class CardDrawSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    deck = serializers.ChoiceField(CardDeck.choices)
    spread = serializers.ChoiceField(CardSpread.choices)
    drawn_on = serializers.DateField()
    cards = DrawnCardSerializer(many=True)
    reading = serializers.CharField()


class DailyCardDrawsSerializer(serializers.Serializer[Any]):
    draws = CardDrawSerializer(many=True)


class NewCardDrawSerializer(serializers.Serializer[Any]):
    spread = serializers.ChoiceField(CardSpread.choices)
    replaced_draw_id = serializers.UUIDField(
        required=False, help_text="Today's draw of the same deck, which the user agreed to replace."
    )


def localize_draw(draw: CardDraw, *, locale: str) -> dict[str, Any]:
    """Return the fields of CardDrawSerializer, with their text in locale."""
    return {
        "id": draw.id,
        "deck": draw.deck,
        "spread": draw.spread,
        "drawn_on": draw.drawn_on,
        "reading": build_reading(draw, locale=locale),
        "cards": [
            {
                "key": card.definition.key,
                "name": card.definition.name[locale],
                "reversed": card.is_reversed,
                "theme": card.meaning.theme[locale],
                "reflection": card.meaning.reflection[locale],
                "face": card.definition.face,
            }
            for card in draw.list_cards()
        ],
    }
