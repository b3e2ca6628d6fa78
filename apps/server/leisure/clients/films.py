from leisure.clients.wikidata import search_works
from leisure.works import Work

# Film, animated film, feature film and animated feature film.
FILM_CLASS_IDS = ("Q11424", "Q202866", "Q24869", "Q29168811")


def search_films(*, query: str, locale: str) -> list[Work]:
    return search_works(query=query, locale=locale, class_ids=FILM_CLASS_IDS)
