from datetime import UTC, date, datetime
from random import Random

import pytest
import time_machine

from accounts.tests.clients import SignedInClient
from cards.models import CardDraw, CardSpread
from cards.services import sample_cards
from cards.tests.factories import CardDrawFactory
from core.tests.concurrency import run_concurrently


def post_draw(client, spread="tarot_three", **fields):
    response = client.post("/card-draws", {"spread": spread, **fields})
    assert response.status_code == 200, response.content
    return response.json()


def sample_spreads(spread):
    return [sample_cards(spread=spread, random_source=Random(seed)) for seed in range(1000)]


@pytest.mark.parametrize(
    ("spread", "deck", "card_count"),
    [("tarot_one", "tarot", 1), ("tarot_three", "tarot", 3), ("lenormand_three", "lenormand", 3)],
)
def test_spread_sets_deck_and_card_count(api_client, spread, deck, card_count):
    draw = post_draw(api_client, spread)

    assert (draw["deck"], len(draw["cards"])) == (deck, card_count)


def test_spread_has_no_repeated_card():
    spreads = sample_spreads(CardSpread.LENORMAND_THREE)

    assert {len({card.definition.key for card in cards}) for cards in spreads} == {3}


@pytest.mark.parametrize(
    ("spread", "expected_count"), [(CardSpread.TAROT_THREE, 156), (CardSpread.LENORMAND_THREE, 36)]
)
def test_every_card_is_drawn_and_only_tarot_is_reversed(spread, expected_count):
    cards = [card for cards in sample_spreads(spread) for card in cards]

    assert len({(card.definition.key, card.is_reversed) for card in cards}) == expected_count


def test_second_request_for_a_deck_returns_the_first_draw(api_client):
    draw = post_draw(api_client)

    assert post_draw(api_client, "tarot_one") == draw


def test_each_deck_has_its_own_draw_today(api_client, user):
    CardDrawFactory(user=user)
    draws = [post_draw(api_client), post_draw(api_client, "lenormand_three")]

    assert api_client.get("/card-draws/today").json() == {"draws": draws}


def test_redraw_replaces_the_confirmed_draw(api_client):
    redraw = post_draw(api_client, "tarot_one", replacedDrawId=post_draw(api_client)["id"])

    assert redraw["spread"] == "tarot_one"
    assert api_client.get("/card-draws").json()["results"] == [redraw]


def test_redraw_keeps_the_draw_of_an_earlier_day(api_client, user):
    post_draw(api_client, replacedDrawId=str(CardDrawFactory(user=user).id))

    assert CardDraw.objects.count() == 2


def test_redraw_keeps_the_draw_of_another_user(api_client, other_user):
    post_draw(api_client, replacedDrawId=post_draw(SignedInClient(other_user))["id"])

    assert CardDraw.objects.filter(user=other_user).count() == 1


def test_concurrent_requests_store_one_draw(transactional_db, user):
    draws = run_concurrently(lambda: post_draw(SignedInClient(user)), thread_count=6)

    assert {draw["id"] for draw in draws} == {str(CardDraw.objects.get().id)}


def test_concurrent_redraws_replace_the_draw_once(transactional_db, user):
    first_id = post_draw(SignedInClient(user))["id"]

    draws = run_concurrently(
        lambda: post_draw(SignedInClient(user), replacedDrawId=first_id), thread_count=6
    )

    assert {draw["id"] for draw in draws} == {str(CardDraw.objects.exclude(id=first_id).get().id)}


@pytest.mark.parametrize(("minute", "hour", "expected"), [(59, 16, "01"), (0, 17, "02")])
def test_day_changes_at_local_midnight(user, minute, hour, expected):
    with time_machine.travel(datetime(2027, 3, 1, hour, minute, tzinfo=UTC)):
        assert post_draw(SignedInClient(user))["drawnOn"] == f"2027-03-{expected}"


def test_history_pages_are_newest_first_and_omit_other_users(api_client, user, other_user):
    CardDrawFactory(user=other_user, drawn_on=date(2026, 3, 3))
    CardDrawFactory(user=user, drawn_on=date(2026, 3, 1))
    CardDrawFactory(user=user, drawn_on=date(2026, 3, 2))

    first_page = api_client.get("/card-draws?limit=1").json()
    second_page = api_client.get("/card-draws", {"cursor": first_page["next"]}).json()

    draws = first_page["results"] + second_page["results"]
    assert [draw["drawnOn"] for draw in draws] == ["2026-03-02", "2026-03-01"]


def test_stored_draw_is_returned_in_the_current_locale(api_client, user):
    CardDrawFactory(user=user)
    api_client.patch("/me", {"locale": "en"})

    assert api_client.get("/card-draws").json()["results"][0]["cards"][0]["name"] == "The Hermit"
