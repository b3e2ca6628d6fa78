import pytest
import requests
import responses
from responses.matchers import query_param_matcher

from leisure.clients.books import search_books
from leisure.clients.films import search_films
from leisure.works import Rating
from sources.errors import SourceError

WIKIDATA_URL = "https://www.wikidata.org/w/api.php"
WIKIPEDIA_URL = "https://vi.wikipedia.org/w/api.php"
OPEN_LIBRARY_URL = "https://openlibrary.org/search.json"
FAILURES = {
    "timeout": {"body": requests.Timeout()},
    "429": {"status": 429},
    "503": {"status": 503},
    "changed shape": {"json": {"error": {"code": "maxlag"}}},
    "empty reply": {"body": ""},
}
each_failure = pytest.mark.parametrize("failure", FAILURES.values(), ids=FAILURES)


@pytest.fixture
def http():
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock


def build_claims(*values):
    return [{"mainsnak": {"datavalue": {"value": value}}} for value in values]


def add_wikidata_item(http, *, scores=("83%", "3/4")):
    entity = {
        "id": "Q1",
        "labels": {"en": {"value": "The Ferry"}, "vi": {"value": "Con đò"}},
        "descriptions": {"vi": {"value": "phim Việt Nam"}},
        "sitelinks": {"viwiki": {"title": "Con đò (phim)"}},
        "claims": {
            "P577": [
                {"mainsnak": {"snaktype": "somevalue"}},
                *build_claims({"time": "+2004-00-00T00:00:00Z"}, {"time": "+2003-05-01T00:00:00Z"}),
            ],
            "P444": build_claims(*scores),
        },
    }
    for action, body in [
        ("query", {"query": {"search": [{"title": "Q1"}]}}),
        ("wbgetentities", {"entities": {"Q1": entity}}),
    ]:
        matcher = query_param_matcher({"action": action}, strict_match=False)
        http.get(WIKIDATA_URL, json=body, match=[matcher])


def add_open_library_book(http):
    document = {"key": "/works/OL1W", "title": "Bến quê", "author_name": ["Lê An"]}
    document |= {"first_publish_year": 1985, "ratings_average": 4.26}
    http.get(OPEN_LIBRARY_URL, json={"docs": [document]})


def test_film_has_its_title_earliest_year_synopsis_and_rating(http):
    add_wikidata_item(http)
    pages = [{"title": "Con đò (phim)", "extract": "Chuyện người lái đò."}]
    http.get(WIKIPEDIA_URL, json={"query": {"pages": pages}})

    [film] = search_films(query="con đò", locale="vi")

    assert (film.title, film.year, film.synopsis) == ("Con đò", 2003, "Chuyện người lái đò.")
    assert film.rating == Rating(7.5, 10)


def test_film_without_a_score_has_no_rating(http):
    add_wikidata_item(http, scores=())

    assert search_films(query="con đò", locale="vi")[0].rating is None


@each_failure
def test_wikipedia_failure_leaves_the_short_description(http, failure):
    add_wikidata_item(http)
    http.get(WIKIPEDIA_URL, **failure)

    assert search_films(query="con đò", locale="vi")[0].synopsis == "phim Việt Nam"


@each_failure
def test_wikidata_failure_raises_source_error(http, failure):
    http.get(WIKIDATA_URL, **failure)

    with pytest.raises(SourceError):
        search_films(query="con đò", locale="vi")


def test_search_operators_in_the_query_stay_text(http):
    http.get(WIKIDATA_URL, json={"query": {"search": []}})

    search_films(query='insource:/a*/ OR -"b"', locale="vi")

    assert http.calls[0].request.params["srsearch"].startswith("insource a or b haswbstatement:")


@pytest.mark.parametrize("description", ["Một bến sông.", {"value": "Một bến sông."}])
def test_book_has_its_author_year_synopsis_and_rating(http, description):
    add_open_library_book(http)
    http.get("https://openlibrary.org/works/OL1W.json", json={"description": description})

    [book] = search_books(query="bến quê", locale="vi")

    assert (book.author, book.year, book.synopsis) == ("Lê An", 1985, "Một bến sông.")
    assert book.rating == Rating(4.3, 5)


@each_failure
def test_book_is_listed_when_its_synopsis_fails(http, failure):
    add_open_library_book(http)
    http.get("https://openlibrary.org/works/OL1W.json", **failure)

    assert [book.title for book in search_books(query="bến quê", locale="vi")] == ["Bến quê"]


@pytest.mark.parametrize(
    "reply", [{"json": {"docs": []}}, *FAILURES.values()], ids=["no match", *FAILURES]
)
def test_wikidata_answers_when_open_library_does_not(http, reply):
    http.get(OPEN_LIBRARY_URL, **reply)
    add_wikidata_item(http)

    assert [book.title for book in search_books(query="con đò", locale="vi")] == ["Con đò"]
