from dataclasses import dataclass
from textwrap import shorten

from django.db import models

MAX_SYNOPSIS_LENGTH = 600


class Catalog(models.TextChoices):
    FILMS = "films"
    BOOKS = "books"


@dataclass(frozen=True)
class Rating:
    value: float
    scale: int


@dataclass(frozen=True)
class Work:
    """A film or a book."""

    id: str
    title: str
    source_name: str
    author: str = ""
    year: int | None = None
    synopsis: str = ""
    rating: Rating | None = None
    url: str = ""


def shorten_synopsis(text: str) -> str:
    return shorten(text, MAX_SYNOPSIS_LENGTH, placeholder="…")
