from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta


class SourceError(Exception):
    """A failed fetch. The message is logged, so it must not contain a user's query."""

    def __init__(self, message: str, *, retry_after: timedelta | None = None) -> None:
        super().__init__(message)
        self.retry_after = retry_after


@contextmanager
def reject_unexpected_shape(source_name: str) -> Iterator[None]:
    """Convert the errors of parsing a response with an unexpected shape to SourceError."""
    try:
        yield
    except (
        ArithmeticError,
        AttributeError,
        LookupError,
        SyntaxError,
        TypeError,
        ValueError,
    ) as error:
        raise SourceError(
            f"source={source_name} returned an unexpected shape: {type(error).__name__}"
        ) from error
