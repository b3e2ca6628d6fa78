"""Composes a reading from the meanings of its cards and the sentences in readings.toml."""

import tomllib
from collections.abc import Sequence
from functools import cache
from pathlib import Path
from typing import Any

from cards.content import DrawnCard
from cards.models import CardDraw

TEMPLATES_PATH = Path(__file__).with_name("readings.toml")


@cache
def load_templates() -> dict[str, Any]:
    return tomllib.loads(TEMPLATES_PATH.read_text(encoding="utf-8"))


def format_card_name(card: DrawnCard, *, locale: str) -> str:
    name = card.definition.name[locale]
    template: str = load_templates()["reversed_name"][locale]
    return template.format(name=name) if card.is_reversed else name


def format_reading(template: str, cards: Sequence[DrawnCard], *, locale: str) -> str:
    return template.format(
        names=[format_card_name(card, locale=locale) for card in cards],
        themes=[card.meaning.theme[locale] for card in cards],
        reflections=[card.meaning.reflection[locale] for card in cards],
    )


def build_reading(draw: CardDraw, *, locale: str) -> str:
    templates = load_templates()[draw.spread][locale]
    # The id selects the variant, so a draw reads the same on every request.
    template = templates[draw.id.int % len(templates)]
    return format_reading(template, draw.list_cards(), locale=locale)
