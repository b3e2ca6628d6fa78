"""Keeps users' text out of the log, where libraries would otherwise quote it."""

import logging
from copy import copy
from traceback import format_tb
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Omits query strings, which hold searches, and exception messages, which quote values."""

    def format(self, record: logging.LogRecord) -> str:
        record = copy(record)
        # Another handler may have cached the complete traceback.
        record.exc_text = None
        if record.name == "uvicorn.access" and isinstance(record.args, tuple):
            record.args = tuple(
                value.partition("?")[0] if isinstance(value, str) else value
                for value in record.args
            )
        if record.name.startswith("celery") and isinstance(record.args, dict):
            # Celery also puts the repr of a task's exception in the message.
            record.args = {**record.args, "exc": "(message omitted)"}
        return super().format(record)

    def formatException(self, ei: Any) -> str:  # noqa: N802
        chain: list[BaseException] = []
        exception = ei[1]
        while exception is not None and exception not in chain:
            chain.append(exception)
            exception = exception.__cause__ or exception.__context__
        return "\n".join(_format_traceback(item) for item in reversed(chain))


def _format_traceback(exception: BaseException) -> str:
    frames = "".join(format_tb(exception.__traceback__))
    class_name = f"{type(exception).__module__}.{type(exception).__qualname__}"
    return f"Traceback (most recent call last):\n{frames}{class_name}"
