import logging
from typing import Any

from django.conf import settings
from django.utils.module_loading import import_string

from sources.errors import SourceError

logger = logging.getLogger(__name__)


def call_sources(kind: str, **arguments: object) -> Any:
    """Return the result of the first function of DATA_SOURCES[kind] that succeeds."""
    *preferred_paths, last_path = settings.DATA_SOURCES[kind]
    for path in preferred_paths:
        try:
            return import_string(path)(**arguments)
        except SourceError as error:
            logger.warning("Using the next source of kind=%s: %s", kind, error)
    return import_string(last_path)(**arguments)
