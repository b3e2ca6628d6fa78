"""The cached form of a forecast, and its summary by day."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from itertools import groupby
from typing import TypedDict

from django.db import models

from info.clock import VIETNAM_TIME_ZONE

# Less rain than this over a whole day does not make it a rainy day.
RAINY_DAY_MILLIMETRES = 0.5
# Later days have four steps. With fewer, the range would miss the night or the afternoon.
MIN_STEPS_PER_DAY = 4


class WeatherCondition(models.TextChoices):
    # In order of severity.
    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    LIGHT_RAIN = "light_rain"
    RAIN = "rain"
    HEAVY_RAIN = "heavy_rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


class ForecastStep(TypedDict):
    # ISO 8601, with an offset.
    time: str
    temperature: float
    humidity: float
    condition: str
    is_night: bool
    # In millimetres, until the next step.
    precipitation: float


class Forecast(TypedDict):
    source: str
    last_modified: str
    steps: list[ForecastStep]


@dataclass(frozen=True)
class ForecastDay:
    date: date
    condition: str
    min_temperature: float
    max_temperature: float
    precipitation: float


def get_step_time(step: ForecastStep) -> datetime:
    return datetime.fromisoformat(step["time"]).astimezone(VIETNAM_TIME_ZONE)


def summarize_days(steps: Sequence[ForecastStep]) -> list[ForecastDay]:
    days: list[ForecastDay] = []
    for day, group in groupby(steps, key=lambda step: get_step_time(step).date()):
        day_steps = list(group)
        if not days or len(day_steps) >= MIN_STEPS_PER_DAY:
            days.append(_summarize_day(day, day_steps))
    return days


def _summarize_day(day: date, steps: Sequence[ForecastStep]) -> ForecastDay:
    temperatures = [step["temperature"] for step in steps]
    conditions = [step["condition"] for step in steps]
    precipitation = round(sum(step["precipitation"] for step in steps), 1)
    if precipitation >= RAINY_DAY_MILLIMETRES:
        condition = max(conditions, key=WeatherCondition.values.index)
    else:
        condition = Counter(conditions).most_common(1)[0][0]
    return ForecastDay(day, condition, min(temperatures), max(temperatures), precipitation)
