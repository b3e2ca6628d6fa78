from typing import Any

from core.openapi import Schema


def constrain_discriminators(result: Schema, **kwargs: Any) -> Schema:
    """Limits each variant's discriminator to its own value, so that one branch of oneOf matches."""
    components = result["components"]["schemas"]
    for discriminator in filter(None, (item.get("discriminator") for item in components.values())):
        for value, reference in discriminator["mapping"].items():
            variant = components[reference.rpartition("/")[2]]
            variant["properties"][discriminator["propertyName"]]["enum"] = [value]
    return result
