import math
from datetime import datetime, timedelta

from django.utils import timezone

from dev.sources import SAMPLE_SOURCE_NAME
from info.clock import VIETNAM_TIME_ZONE
from info.weather.cities import City
from info.weather.forecast import Forecast, ForecastStep, WeatherCondition
from sources.cache import FetchResult

HOUR_COUNT = 8 * 24
WARMEST_HOUR = 14
# From today on, so that today is always dry and tomorrow has rain.
AFTERNOON_CONDITIONS = [
    (WeatherCondition.PARTLY_CLOUDY, 0.0),
    (WeatherCondition.RAIN, 1.2),
    (WeatherCondition.THUNDERSTORM, 3.5),
    (WeatherCondition.LIGHT_RAIN, 0.3),
    (WeatherCondition.CLOUDY, 0.0),
]


def fetch_forecast(*, city: City, previous: Forecast | None) -> FetchResult:
    now = timezone.localtime(timezone=VIETNAM_TIME_ZONE)
    start = now.replace(minute=0, second=0, microsecond=0)
    times = (start + timedelta(hours=offset) for offset in range(HOUR_COUNT))
    steps = [_build_step(city, time, (time.date() - now.date()).days) for time in times]
    forecast = Forecast(source=SAMPLE_SOURCE_NAME, last_modified="", steps=steps)
    return FetchResult(forecast, timedelta(minutes=30))


def _build_step(city: City, time: datetime, day_offset: int) -> ForecastStep:
    warmth = math.cos((time.hour - WARMEST_HOUR) * math.pi / 12)
    condition, precipitation = WeatherCondition.PARTLY_CLOUDY, 0.0
    if 14 <= time.hour < 18:
        condition, precipitation = AFTERNOON_CONDITIONS[day_offset % len(AFTERNOON_CONDITIONS)]
    return ForecastStep(
        time=time.isoformat(),
        temperature=round(35 - 0.7 * city.latitude + 4.5 * warmth - day_offset % 3, 1),
        humidity=round(72 - 14 * warmth),
        condition=condition,
        is_night=not 6 <= time.hour < 18,
        precipitation=precipitation,
    )
