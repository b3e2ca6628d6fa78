from typing import Any

Endpoint = tuple[str, str, str, Any]


def exclude_dev_routes(endpoints: list[Endpoint]) -> list[Endpoint]:
    return [
        (path, path_regex, method, view)
        for path, path_regex, method, view in endpoints
        if not view.cls.__module__.startswith("dev.")
    ]
