"""Collects the FEATURE of every module in chat.features."""

import importlib
import pkgutil
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import TypeVar

from django.core.exceptions import ImproperlyConfigured

import chat.features
from chat.feature import AfterSaveHook, ChatFeature, RecordKind, SkillHandler
from messaging.drafts import AttachmentSerializer
from routing.skills import Skill

Key = TypeVar("Key")
Value = TypeVar("Value")


@dataclass(frozen=True)
class Registry:
    skill_handlers: Mapping[Skill, SkillHandler]
    record_kinds: Mapping[str, RecordKind]
    attachment_types: Mapping[str, type[AttachmentSerializer]]
    after_save_hooks: Sequence[AfterSaveHook]


@cache
def get_registry() -> Registry:
    modules = pkgutil.iter_modules(chat.features.__path__, prefix="chat.features.")
    return build_registry([importlib.import_module(module.name).FEATURE for module in modules])


def build_registry(features: Sequence[ChatFeature]) -> Registry:
    return Registry(
        skill_handlers=_build_unique_mapping(
            item for feature in features for item in feature.skill_handlers.items()
        ),
        record_kinds=_build_unique_mapping(
            (kind.name, kind) for feature in features for kind in feature.record_kinds
        ),
        attachment_types=_build_unique_mapping(
            (serializer.attachment_type, serializer)
            for feature in features
            for serializer in feature.attachment_types
        ),
        after_save_hooks=[feature.after_save for feature in features if feature.after_save],
    )


def _build_unique_mapping(items: Iterable[tuple[Key, Value]]) -> dict[Key, Value]:
    mapping: dict[Key, Value] = {}
    for key, value in items:
        if key in mapping:
            raise ImproperlyConfigured(f"Two chat features register the key '{key}'")
        mapping[key] = value
    return mapping
