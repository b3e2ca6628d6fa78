import csv
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from routing.text import build_item_key

CITIES_PATH = Path(__file__).with_name("cities.csv")
DEFAULT_CITY_ID = "tp-ho-chi-minh"


@dataclass(frozen=True)
class City:
    id: str
    name: str
    province: str
    latitude: float
    longitude: float
    aliases: tuple[str, ...]


@cache
def load_cities() -> Mapping[str, City]:
    """Return the cities by id, with the six centrally governed cities first."""
    rows = csv.DictReader(CITIES_PATH.read_text(encoding="utf-8").splitlines())
    cities = (
        City(
            id=build_item_key(row["name"]).replace(" ", "-"),
            name=row["name"],
            province=row["province"],
            latitude=float(row["latitude"]),
            longitude=float(row["longitude"]),
            aliases=tuple(filter(None, row["aliases"].split("|"))),
        )
        for row in rows
    )
    return {city.id: city for city in cities}


def find_city(text: str) -> City | None:
    """Return the city with the longest name in text, so that "Trà Vinh" is not "Vinh"."""
    padded_words = f" {build_item_key(text)} "
    cities_by_name = _index_cities_by_name()
    names = [name for name in cities_by_name if f" {name} " in padded_words]
    return cities_by_name[max(names, key=len)] if names else None


@cache
def _index_cities_by_name() -> Mapping[str, City]:
    return {
        build_item_key(name): city
        for city in load_cities().values()
        for name in (city.name, *city.aliases)
    }
