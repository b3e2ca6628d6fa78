from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone

from info.errors import InfoUnavailableError
from info.weather.cities import City
from info.weather.forecast import Forecast, ForecastDay, ForecastStep, get_step_time, summarize_days
from sources.cache import FetchResult, get_cached_value, get_or_fetch
from sources.registry import call_sources

HOUR_COUNT = 24
DAY_COUNT = 7


@dataclass(frozen=True)
class WeatherReport:
    city: City
    source: str
    fetched_at: datetime
    has_fetch_failed: bool
    current: ForecastStep
    hours: list[ForecastStep]
    days: list[ForecastDay]


def load_weather_report(*, city: City) -> WeatherReport:
    key = f"weather:{city.id}"

    def fetch_forecast() -> FetchResult:
        result: FetchResult = call_sources("weather", city=city, previous=get_cached_value(key=key))
        return result

    entry = get_or_fetch(key=key, fetch=fetch_forecast)
    if entry.value is None or entry.fetched_at is None:
        raise InfoUnavailableError
    forecast: Forecast = entry.value
    # A forecast has no observation, so the step of the current hour stands for "now".
    earliest_time = timezone.now() - timedelta(hours=1)
    steps = [step for step in forecast["steps"] if get_step_time(step) > earliest_time]
    if not steps:
        raise InfoUnavailableError
    latest_hour = get_step_time(steps[0]) + timedelta(hours=HOUR_COUNT)
    return WeatherReport(
        city=city,
        source=forecast["source"],
        fetched_at=entry.fetched_at,
        has_fetch_failed=entry.has_fetch_failed,
        current=steps[0],
        hours=[step for step in steps[1:] if get_step_time(step) <= latest_hour],
        days=summarize_days(steps)[:DAY_COUNT],
    )
