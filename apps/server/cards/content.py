"""Loads the card definitions from decks/<deck>/*.toml."""

import tomllib
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

from django.db import models

from core.locales import LocalizedText

DECKS_DIRECTORY = Path(__file__).parent / "decks"


class CardDeck(models.TextChoices):
    TAROT = "tarot"
    LENORMAND = "lenormand"


@dataclass(frozen=True)
class CardMeaning:
    # A lower-case noun phrase, which a reading inserts into its sentences.
    theme: LocalizedText
    reflection: LocalizedText


@dataclass(frozen=True)
class CardDefinition:
    key: str
    name: LocalizedText
    face: Mapping[str, str | int]
    upright_meaning: CardMeaning
    # None in a deck that is read upright only.
    reversed_meaning: CardMeaning | None


@dataclass(frozen=True)
class DrawnCard:
    definition: CardDefinition
    is_reversed: bool = False

    @property
    def meaning(self) -> CardMeaning:
        if self.is_reversed and self.definition.reversed_meaning:
            return self.definition.reversed_meaning
        return self.definition.upright_meaning


@cache
def load_deck(deck: str) -> Mapping[str, CardDefinition]:
    """Return the cards of deck by key. Stored draws refer to these keys."""
    return {
        key: _parse_card(key, table)
        for path in sorted((DECKS_DIRECTORY / deck).glob("*.toml"))
        for key, table in tomllib.loads(path.read_text(encoding="utf-8")).items()
    }


def list_glyph_names() -> list[str]:
    cards = [card for deck in CardDeck.values for card in load_deck(deck).values()]
    return sorted({str(card.face["glyph"]) for card in cards})


def _parse_card(key: str, table: dict[str, Any]) -> CardDefinition:
    return CardDefinition(
        key=key,
        name=table["name"],
        face=table["face"],
        upright_meaning=CardMeaning(**table["upright"]),
        reversed_meaning=CardMeaning(**table["reversed"]) if "reversed" in table else None,
    )
