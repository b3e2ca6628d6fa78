import unicodedata
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone

from accounts.services import set_active_assistants
from chat.tests.api import get_reply
from leisure.phrases import GENRE_PHRASES
from leisure.suggestions import list_bundled_works
from leisure.works import Catalog, Work
from sources.errors import SourceError
from sources.models import SourceCacheEntry


@pytest.fixture
def source(monkeypatch):
    search_films = Mock(return_value=[Work(id="Q1", title="Con đò", source_name="Test")])
    monkeypatch.setattr("dev.sources.leisure.search_films", search_films)
    return search_films


def test_spellings_of_one_query_share_one_fetch(api_client, source):
    for query in ["con đò", "  CON   ĐÒ ", unicodedata.normalize("NFD", "Con đò")]:
        response = api_client.get("/films", {"q": query})

    assert (source.call_count, response.json()["works"][0]["title"]) == (1, "Con đò")


def test_failed_fetch_returns_the_cached_works(api_client, source):
    api_client.get("/films", {"q": "con đò"})
    SourceCacheEntry.objects.update(expires_at=timezone.now() - timedelta(seconds=1))
    source.side_effect = SourceError("status=503")

    body = api_client.get("/films", {"q": "con đò"}).json()

    assert (body["works"][0]["title"], body["hasFetchFailed"]) == ("Con đò", True)


def test_failed_fetch_without_a_cached_value_returns_503(api_client, source):
    source.side_effect = SourceError("status=503")

    response = api_client.get("/films", {"q": "con đò"})

    assert (response.status_code, response.json()["code"]) == (503, "search_unavailable")


def test_21st_search_in_a_minute_returns_429(api_client, source, time_machine):
    time_machine.move_to(timezone.now(), tick=False)

    statuses = [api_client.get("/films", {"q": "con đò"}).status_code for _ in range(21)]

    assert statuses == [200] * 20 + [429]


def test_genre_gives_suggestions_without_a_fetch(api_client, source):
    body = api_client.get("/films", {"q": "trinh tham"}).json()

    assert {work["title"] for work in body["works"]} == {"Hồi ức kẻ sát nhân", "Kẻ đâm lén"}
    assert source.call_count == 0


@pytest.mark.parametrize("genre", GENRE_PHRASES)
def test_every_genre_has_a_suggestion(genre):
    assert any(
        list_bundled_works(catalog=catalog, locale="vi", genre=genre) for catalog in Catalog.values
    )


def test_chat_reply_carries_the_search_without_a_fetch(api_client, user, source):
    set_active_assistants(user=user, assistant_keys=["leisure"])

    reply = get_reply(api_client, "tìm phim Mắt Biếc")

    assert reply["attachment"] == {"type": "catalogSearch", "catalog": "films", "query": "Mắt Biếc"}
    assert source.call_count == 0
