from datetime import datetime, timedelta
from http import HTTPStatus
from itertools import pairwise
from typing import Any

from django.conf import settings
from django.utils import timezone
from django.utils.http import parse_http_date_safe

from info.weather.cities import City
from info.weather.forecast import Forecast, ForecastStep, WeatherCondition
from sources.cache import FetchResult
from sources.errors import SourceError, reject_unexpected_shape
from sources.http import SourceResponse, fetch_url

SOURCE_NAME = "MET Norway (CC BY 4.0)"
TIMEOUT_SECONDS = 6.0
MIN_LIFETIME = timedelta(minutes=30)
MIN_TEMPERATURE = -30
MAX_TEMPERATURE = 55

# The first fragment that a symbol_code contains decides: "heavyrainandthunder" is a thunderstorm.
CONDITIONS_BY_FRAGMENT = {
    "thunder": WeatherCondition.THUNDERSTORM,
    "snow": WeatherCondition.SNOW,
    "sleet": WeatherCondition.SNOW,
    "heavyrain": WeatherCondition.HEAVY_RAIN,
    "lightrain": WeatherCondition.LIGHT_RAIN,
    "rain": WeatherCondition.RAIN,
    "fog": WeatherCondition.FOG,
    "clearsky": WeatherCondition.CLEAR,
    "fair": WeatherCondition.PARTLY_CLOUDY,
    "partlycloudy": WeatherCondition.PARTLY_CLOUDY,
}


def fetch_forecast(*, city: City, previous: Forecast | None) -> FetchResult:
    """MET's terms require If-Modified-Since, and no new request before Expires."""
    last_modified = previous["last_modified"] if previous else ""
    response = fetch_url(
        settings.MET_NORWAY_URL,
        parameters={"lat": str(city.latitude), "lon": str(city.longitude)},
        headers={"If-Modified-Since": last_modified} if last_modified else None,
        timeout_seconds=TIMEOUT_SECONDS,
    )
    if previous and response.status_code == HTTPStatus.NOT_MODIFIED:
        return FetchResult(previous, _compute_lifetime(response))
    forecast = Forecast(
        source=SOURCE_NAME,
        last_modified=response.headers.get("Last-Modified", ""),
        steps=_parse_steps(response.parse_json()),
    )
    return FetchResult(forecast, _compute_lifetime(response))


def _compute_lifetime(response: SourceResponse) -> timedelta:
    expiry_timestamp = parse_http_date_safe(response.headers.get("Expires", "")) or 0
    return max(MIN_LIFETIME, timedelta(seconds=expiry_timestamp - timezone.now().timestamp()))


def _parse_steps(body: Any) -> list[ForecastStep]:
    with reject_unexpected_shape(SOURCE_NAME):
        entry_pairs = pairwise(body["properties"]["timeseries"])
        steps = [step for pair in entry_pairs if (step := _parse_step(*pair))]
    if not steps:
        raise SourceError(f"source={SOURCE_NAME} returned no forecast step")
    return steps


def _parse_step(entry: Any, next_entry: Any) -> ForecastStep | None:
    time = datetime.fromisoformat(entry["time"])
    # An hourly entry has a 6-hour block too. Only the block that ends at the next entry counts.
    is_hourly = datetime.fromisoformat(next_entry["time"]) - time == timedelta(hours=1)
    period = entry["data"].get("next_1_hours" if is_hourly else "next_6_hours")
    if period is None:
        return None
    details = entry["data"]["instant"]["details"]
    temperature = float(details["air_temperature"])
    if not MIN_TEMPERATURE <= temperature <= MAX_TEMPERATURE:
        raise SourceError(f"source={SOURCE_NAME} returned air_temperature={temperature}")
    symbol_code = period["summary"]["symbol_code"]
    conditions = (value for part, value in CONDITIONS_BY_FRAGMENT.items() if part in symbol_code)
    return ForecastStep(
        time=time.isoformat(),
        temperature=temperature,
        humidity=float(details["relative_humidity"]),
        condition=next(conditions, WeatherCondition.CLOUDY),
        is_night=symbol_code.endswith("_night"),
        precipitation=float(period.get("details", {}).get("precipitation_amount", 0)),
    )
