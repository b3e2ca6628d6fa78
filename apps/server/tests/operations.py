"""The operations of openapi.yaml, and what each app declares in its tests/routes.py.

ROW_FACTORIES maps a path that ends in an id parameter to a callable that takes `user=` and returns
that user's row; it also covers longer paths. PUBLIC_OPERATIONS lists those that need no token.
"""

import re
from collections import ChainMap
from dataclasses import dataclass
from importlib import import_module
from uuid import uuid4

import yaml
from django.conf import settings

SCHEMA = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text(encoding="utf-8"))
ID_PARAMETER_PATTERN = re.compile(r"\{(id|\w+Id|\w+_id)\}")
ROUTE_MODULES = [
    import_module(f"{app_name}.tests.routes")
    for app_name in settings.PROJECT_APPS
    if (settings.BASE_DIR / app_name / "tests" / "routes.py").exists()
]


def collect_declarations(name):
    return [getattr(module, name) for module in ROUTE_MODULES if hasattr(module, name)]


PUBLIC_OPERATIONS = set().union(*collect_declarations("PUBLIC_OPERATIONS"))
ROW_FACTORIES = ChainMap(*collect_declarations("ROW_FACTORIES"))


def resolve_schema(schema):
    if "$ref" in schema:
        return SCHEMA["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def build_example_value(schema):
    schema = resolve_schema(schema)
    if "enum" in schema:
        return schema["enum"][0]
    if schema.get("format") == "date":
        return "2027-01-28"
    return 1 if schema.get("type") == "integer" else uuid4()


@dataclass
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def row_path(self):
        match = ID_PARAMETER_PATTERN.search(self.path)
        return self.path[: match.end()] if match else None

    @property
    def json_body_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {}).get("application/json")
        return resolve_schema(content["schema"]) if content else None

    def list_parameters(self, location):
        return [item for item in self.definition.get("parameters", []) if item["in"] == location]

    def create_row_parameters(self, *, owner):
        """Create a row of `owner`, and return the path parameter that names it, if any."""
        match = ID_PARAMETER_PATTERN.search(self.path)
        if not match:
            return {}
        assert self.row_path in ROW_FACTORIES, (
            f"ROW_FACTORIES in <app>/tests/routes.py has no entry for {self.row_path}"
        )
        return {match[1]: str(ROW_FACTORIES[self.row_path](user=owner).pk)}

    def build_url(self, *, owner=None):
        """Fill the path parameters; with `owner`, the id is that of a new row of that user."""
        values = {
            parameter["name"]: build_example_value(parameter["schema"])
            for parameter in self.list_parameters("path")
        }
        if owner:
            values |= self.create_row_parameters(owner=owner)
        return self.path.format(**values)

    def send_request(self, client, url, body="{}"):
        return client.generic(self.method, url, body, content_type="application/json")


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in SCHEMA["paths"].items()
    for method, definition in definitions.items()
]
