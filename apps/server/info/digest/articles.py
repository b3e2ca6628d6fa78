from typing import TypedDict

from django.db import models


class NewsTopic(models.TextChoices):
    SOCIETY = "society"
    WORLD = "world"
    BUSINESS = "business"
    HEALTH = "health"
    EDUCATION = "education"
    SPORTS = "sports"


class Article(TypedDict):
    headline: str
    summary: str
    url: str
    topic: str
    # The publisher of `url` comes first.
    sources: list[str]
