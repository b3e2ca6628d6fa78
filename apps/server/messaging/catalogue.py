"""Loads the reply catalogue, replies/<topic>.toml, and renders its templates."""

import random
import tomllib
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

from accounts.models import AssistantKey
from core.locales import Locale
from messaging.models import Expression

REPLIES_DIRECTORY = Path(__file__).parent / "replies"
ASSISTANT_NAMES: Mapping[str, str] = {
    AssistantKey.MONEY: "Ủn",
    AssistantKey.ENGLISH: "Két",
    AssistantKey.NUTRITION: "Bơ",
    AssistantKey.INFO: "Mây",
    AssistantKey.CARDS: "Mun",
    AssistantKey.LEISURE: "Bông",
}
WORD_JOINER = "\u2060"

TemplatesByLocale = Mapping[str, list[str]]


@dataclass(frozen=True)
class CatalogueEntry:
    expression: Expression
    shared_templates: TemplatesByLocale
    templates_by_assistant: Mapping[str, TemplatesByLocale]

    def list_templates(self, locale: str, assistant_key: str) -> list[str]:
        own_templates = self.templates_by_assistant.get(assistant_key, {})
        return [*own_templates.get(locale, []), *self.shared_templates[locale]]


@cache
def load_catalogue() -> Mapping[str, CatalogueEntry]:
    """Return every entry by its key, "<file name without .toml>.<table name>"."""
    return {
        f"{path.stem}.{table_name}": _parse_entry(table)
        for path in sorted(REPLIES_DIRECTORY.glob("*.toml"))
        for table_name, table in tomllib.loads(path.read_text(encoding="utf-8")).items()
    }


def render_text(
    key: str,
    *,
    locale: str,
    assistant_key: str = "",
    parameters: Mapping[str, object] | None = None,
) -> str:
    """Return a random variant of key. {assistant} is the name of assistant_key."""
    template = random.choice(load_catalogue()[key].list_templates(locale, assistant_key))
    values = {name: _escape_markup(str(value)) for name, value in (parameters or {}).items()}
    if assistant_key:
        values["assistant"] = ASSISTANT_NAMES[assistant_key]
    return template.format_map(values)


def _parse_entry(table: dict[str, Any]) -> CatalogueEntry:
    return CatalogueEntry(
        expression=Expression(table.get("expression", Expression.HAPPY)),
        shared_templates={locale: table[locale] for locale in Locale.values},
        templates_by_assistant={
            AssistantKey(name): templates
            for name, templates in table.items()
            if name not in ("expression", *Locale.values)
        },
    )


def _escape_markup(value: str) -> str:
    # With an invisible character on each side, an asterisk cannot become part of a "**" marker.
    return value.replace("*", f"{WORD_JOINER}*{WORD_JOINER}")
