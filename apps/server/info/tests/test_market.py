from datetime import timedelta
from decimal import Decimal

import pytest
from django.conf import settings

from info.market.gold import fetch_pnj_prices, fetch_vang_today_prices
from info.market.prices import Price
from info.market.rates import fetch_vietcombank_json_rates, fetch_vietcombank_xml_rates
from info.models import MarketQuote
from info.tasks import refresh_market_quotes
from info.tests.bodies import (
    COMMON_FAILURES,
    VANG_TODAY_BODY,
    VIETCOMBANK_JSON_BODY,
    build_pnj_body,
    build_vietcombank_xml,
)
from sources.errors import SourceError

CLIENT_URLS = {
    fetch_pnj_prices: settings.PNJ_URL,
    fetch_vang_today_prices: settings.VANG_TODAY_URL,
    fetch_vietcombank_xml_rates: settings.VIETCOMBANK_XML_URL,
    fetch_vietcombank_json_rates: settings.VIETCOMBANK_JSON_URL,
}


def get_boards(client, **query):
    return client.get("/market", query).json()["boards"]


def test_pnj_prices_become_dong_per_luong(upstream):
    upstream.get(settings.PNJ_URL, json=build_pnj_body())

    price_list = fetch_pnj_prices()

    assert price_list.prices == [Price("bar", 158_500_000, 160_500_000)]
    assert price_list.published_at.isoformat() == "2027-01-02T08:30:00+07:00"


def test_pnj_timestamp_is_optional(upstream):
    upstream.get(settings.PNJ_URL, json={"data": build_pnj_body()["data"]})

    assert fetch_pnj_prices().published_at is None


def test_vang_today_omits_the_world_price(upstream):
    upstream.get(settings.VANG_TODAY_URL, json=VANG_TODAY_BODY)

    assert fetch_vang_today_prices().prices == [Price("bar", 158_000_000, 160_000_000)]


def test_vietcombank_xml_lists_quoted_currencies_with_usd_first(upstream):
    upstream.get(settings.VIETCOMBANK_XML_URL, body=build_vietcombank_xml())

    assert fetch_vietcombank_xml_rates().prices == [
        Price("USD", 26_150, 26_450),
        Price("DKK", Decimal("4010.25"), Decimal("4160.50")),
    ]


def test_vietcombank_xml_date_is_month_first(upstream):
    upstream.get(settings.VIETCOMBANK_XML_URL, body=build_vietcombank_xml())

    assert fetch_vietcombank_xml_rates().published_at.isoformat() == "2027-01-02T13:05:00+07:00"


def test_vietcombank_json_omits_zero_rates(upstream):
    upstream.get(f"{settings.VIETCOMBANK_JSON_URL}?date=2027-01-28", json=VIETCOMBANK_JSON_BODY)

    assert fetch_vietcombank_json_rates().prices == [Price("USD", 26_130, 26_430)]


@pytest.mark.parametrize("fetch_prices", CLIENT_URLS)
@pytest.mark.parametrize("failure", COMMON_FAILURES)
def test_client_reports_a_failed_fetch(upstream, fetch_prices, failure):
    response = upstream.get(CLIENT_URLS[fetch_prices], **COMMON_FAILURES[failure])

    with pytest.raises(SourceError):
        fetch_prices()

    assert response.call_count == 1


@pytest.mark.parametrize(
    ("fetch_prices", "response"),
    [
        (fetch_pnj_prices, {"json": {"data": []}}),
        (fetch_vang_today_prices, {"json": {**VANG_TODAY_BODY, "prices": {}}}),
        (fetch_vietcombank_xml_rates, {"body": build_vietcombank_xml("-", "-")}),
        (fetch_vietcombank_json_rates, {"json": {**VIETCOMBANK_JSON_BODY, "Data": []}}),
    ],
)
def test_empty_quote_list_is_a_failed_fetch(upstream, fetch_prices, response):
    upstream.get(CLIENT_URLS[fetch_prices], **response)

    with pytest.raises(SourceError, match="returned no"):
        fetch_prices()


@pytest.mark.parametrize(
    ("buy", "sell"), [(1585, 1605), (158_500, 160_500), (16050, 15850), (-1, 5), ("NaN", 16050)]
)
def test_implausible_gold_price_is_a_failed_fetch(upstream, buy, sell):
    upstream.get(settings.PNJ_URL, json=build_pnj_body(buy, sell))

    with pytest.raises(SourceError, match=r"outside|implausible|InvalidOperation"):
        fetch_pnj_prices()


def test_implausible_dollar_rate_is_a_failed_fetch(upstream):
    upstream.get(settings.VIETCOMBANK_XML_URL, body=build_vietcombank_xml("26.15", "26.45"))

    with pytest.raises(SourceError, match="outside"):
        fetch_vietcombank_xml_rates()


def test_first_request_fills_the_cache(api_client, upstream):
    upstream.get(settings.PNJ_URL, json=build_pnj_body())

    assert get_boards(api_client, kind="gold") == [
        {
            "kind": "gold",
            "unit": "luong",
            "source": "PNJ",
            "publishedAt": "2027-01-02T01:30:00Z",
            "fetchedAt": "2027-01-28T02:10:00Z",
            "hasFetchFailed": False,
            "quotes": [{"code": "bar", "buy": 158_500_000, "sell": 160_500_000}],
        }
    ]


def test_fallback_answers_when_the_primary_refuses(api_client, upstream):
    upstream.get(settings.PNJ_URL, status=403)
    upstream.get(settings.VANG_TODAY_URL, json=VANG_TODAY_BODY)

    [board] = get_boards(api_client, kind="gold")

    assert (board["source"], board["hasFetchFailed"]) == ("vang.today", False)


def test_failed_refresh_leaves_the_quotes_and_their_time(api_client, upstream, time_machine):
    upstream.get(settings.VIETCOMBANK_XML_URL, body=build_vietcombank_xml())
    time_machine.shift(timedelta(hours=-1))
    refresh_market_quotes()
    upstream.replace("GET", settings.VIETCOMBANK_XML_URL, **COMMON_FAILURES["html_page"])
    time_machine.shift(timedelta(hours=1))

    [board] = get_boards(api_client, kind="fx")

    assert board["quotes"][0] == {"code": "USD", "buy": 26_150, "sell": 26_450}
    assert (board["fetchedAt"], board["hasFetchFailed"]) == ("2027-01-28T01:10:00Z", True)


def test_scheduled_refresh_replaces_the_quotes(db, upstream, time_machine):
    upstream.get(settings.PNJ_URL, json=build_pnj_body())
    upstream.get(settings.PNJ_URL, json=build_pnj_body(buy=15900))
    refresh_market_quotes()
    time_machine.shift(timedelta(minutes=30))

    refresh_market_quotes()

    assert MarketQuote.objects.get().buy == 159_000_000


def test_failing_gold_sources_leave_the_rates(api_client, upstream):
    upstream.get(settings.VIETCOMBANK_XML_URL, body=build_vietcombank_xml())

    assert [board["kind"] for board in get_boards(api_client)] == ["fx"]


def test_market_without_any_value_returns_503(api_client):
    response = api_client.get("/market")

    assert (response.status_code, response.json()["code"]) == (503, "info_unavailable")
