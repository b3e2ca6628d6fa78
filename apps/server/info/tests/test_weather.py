from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from json import dumps
from threading import Event

import pytest
from django.conf import settings

from accounts.services import set_active_assistants
from accounts.tests.clients import SignedInClient
from chat.tests.api import get_reply
from core.tests.concurrency import run_concurrently
from info.tests.bodies import COMMON_FAILURES, build_met_body
from info.weather.cities import find_city, load_cities
from info.weather.met_norway import fetch_forecast
from sources.errors import SourceError

URL = settings.MET_NORWAY_URL
LAST_MODIFIED = "Thu, 28 Jan 2027 02:00:00 GMT"
FAILURES = {
    **COMMON_FAILURES,
    "no_steps": {"json": {"properties": {"timeseries": []}}},
    "kelvin": {"json": build_met_body(temperature=293.0)},
}


def get_weather(client):
    return client.get("/weather", {"city": "da-lat"}).json()


def fetch_da_lat_forecast():
    return fetch_forecast(city=load_cities()["da-lat"], previous=None)


def test_current_weather_is_the_step_of_the_current_hour(api_client, upstream):
    upstream.get(f"{URL}?lat=11.94&lon=108.44", json=build_met_body())

    assert get_weather(api_client)["current"] == {
        "time": "2027-01-28T02:00:00+00:00",
        "condition": "partly_cloudy",
        "isNight": False,
        "temperature": 20.0,
        "humidity": 62.5,
    }


def test_next_24_hours_are_listed(api_client, upstream):
    upstream.get(URL, json=build_met_body())

    assert len(get_weather(api_client)["hours"]) == 24


def test_days_follow_vietnam_time_and_count_rain_once(api_client, upstream):
    upstream.get(URL, json=build_met_body())

    days = get_weather(api_client)["days"]

    assert [(day["date"], day["maxTemperature"], day["precipitation"]) for day in days] == [
        ("2027-01-28", 20.0, 1.5),
        ("2027-01-29", 21.0, 2.4),
        ("2027-01-30", 22.0, 5.3),
        ("2027-01-31", 23.0, 8.0),
        ("2027-02-01", 24.0, 8.0),
    ]


def test_day_with_some_rain_is_a_rainy_day(api_client, upstream):
    upstream.get(URL, json=build_met_body())

    assert get_weather(api_client)["days"][2]["condition"] == "rain"


@pytest.mark.parametrize(
    ("symbol_code", "expected_condition"),
    [
        ("clearsky_night", "clear"),
        ("cloudy", "cloudy"),
        ("lightrainshowers_day", "light_rain"),
        ("heavyrain", "heavy_rain"),
        ("heavyrainandthunder", "thunderstorm"),
    ],
)
def test_symbol_code_maps_to_a_condition(upstream, symbol_code, expected_condition):
    upstream.get(URL, json=build_met_body(symbol_code=symbol_code))

    assert fetch_da_lat_forecast().value["steps"][0]["condition"] == expected_condition


@pytest.mark.parametrize("failure", FAILURES)
def test_client_reports_a_failed_fetch(upstream, failure):
    response = upstream.get(URL, **FAILURES[failure])

    with pytest.raises(SourceError):
        fetch_da_lat_forecast()

    assert response.call_count == 1


def test_forecast_is_kept_until_expires(upstream):
    upstream.get(URL, json=build_met_body(), headers={"Expires": "Thu, 28 Jan 2027 02:55:00 GMT"})

    assert fetch_da_lat_forecast().lifetime == timedelta(minutes=45)


def test_304_keeps_the_forecast_and_renews_its_time(user, upstream, time_machine):
    upstream.get(URL, json=build_met_body(), headers={"Last-Modified": LAST_MODIFIED})
    upstream.get(URL, status=304)
    get_weather(SignedInClient(user))
    time_machine.shift(timedelta(hours=1))

    weather = get_weather(SignedInClient(user))

    assert upstream.calls[1].request.headers["If-Modified-Since"] == LAST_MODIFIED
    assert (weather["fetchedAt"], weather["hasFetchFailed"]) == ("2027-01-28T03:10:00Z", False)


def test_failed_refresh_serves_the_last_forecast(user, upstream, time_machine):
    upstream.get(URL, json=build_met_body())
    upstream.get(URL, status=500)
    get_weather(SignedInClient(user))
    time_machine.shift(timedelta(days=1))

    weather = get_weather(SignedInClient(user))

    assert (weather["current"]["temperature"], weather["hasFetchFailed"]) == (21.0, True)


def test_weather_without_any_value_returns_503(api_client):
    assert api_client.get("/weather").status_code == 503


def test_unknown_city_returns_400(api_client):
    response = api_client.get("/weather", {"city": "atlantis"})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["city"])


def test_100_concurrent_requests_cause_one_fetch(transactional_db, user, upstream):
    upstream.get(URL, json=build_met_body())
    clients = [SignedInClient(user) for _ in range(100)]

    reports = run_concurrently(lambda: get_weather(clients.pop()), thread_count=100)

    assert {report["current"]["temperature"] for report in reports} == {20.0}
    assert len(upstream.calls) == 1


def test_chat_answers_while_more_requests_than_connections_wait(transactional_db, user, upstream):
    set_active_assistants(user=user, assistant_keys=["info"])
    clients = [SignedInClient(user) for _ in range(20)]
    fetch_started, chat_answered = Event(), Event()

    def respond_after_chat(request):
        fetch_started.set()
        return (200 if chat_answered.wait(timeout=60) else 504), {}, dumps(build_met_body())

    upstream.add_callback("GET", URL, respond_after_chat)
    with ThreadPoolExecutor() as executor:
        waiting_requests = executor.submit(
            run_concurrently, lambda: get_weather(clients.pop()), thread_count=20
        )
        assert fetch_started.wait(timeout=60)
        reply = get_reply(SignedInClient(user), "mai Đà Lạt có mưa không")
        chat_answered.set()

    assert reply["attachment"]["cityId"] == "da-lat"
    assert any("current" in report for report in waiting_requests.result())


def test_cities_cover_the_34_provinces(api_client):
    assert len({city["province"] for city in api_client.get("/weather/cities").json()}) == 34


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("thoi tiet SAI GON", "tp-ho-chi-minh"),
        ("Trà Vinh có mưa không", "tra-vinh"),
        ("vịnh Hạ Long nắng không", "ha-long"),
        ("Nghệ An lạnh không?", "vinh"),
        ("thời tiết Hoà Bình", "hoa-binh"),
    ],
)
def test_city_is_found_by_any_of_its_names(text, expected_id):
    assert find_city(text).id == expected_id
