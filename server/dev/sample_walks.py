"""Deterministic random walks through fixed levels: a past date always has the same value."""

import math
import random
import tomllib
from datetime import date, timedelta
from functools import cache, lru_cache
from itertools import accumulate, pairwise
from pathlib import Path

from pydantic import BaseModel

from troyline.feeds.protocols import DailyValues
from troyline.market.calendars import is_weekday

LEVELS_PATH = Path(__file__).with_name("sample_levels.toml")
TRADING_DAYS_PER_YEAR = 260


class Levels(BaseModel):
    volatility: float
    first_year: int = 0
    year_ends: list[float] = []
    dates: dict[date, float]


@cache
def load_levels() -> dict[str, Levels]:
    tables = tomllib.loads(LEVELS_PATH.read_text(encoding="utf-8"))
    return {name: Levels.model_validate(table) for name, table in tables.items()}


def generate_bridge(seed: str, step_count: int, volatility: float) -> list[float]:
    """Return `step_count + 1` points of a random walk that starts and ends at zero."""
    generator = random.Random(seed)
    # Exponentially distributed sizes give the occasional large move that markets have.
    sizes = (generator.expovariate(math.sqrt(2) / volatility) for _ in range(step_count))
    steps = (size if generator.random() < 0.5 else -size for size in sizes)
    walk = list(accumulate(steps, initial=0.0))
    return [value - walk[-1] * index / step_count for index, value in enumerate(walk)]


@lru_cache(maxsize=32)
def generate_daily_values(name: str, last_year: int) -> DailyValues:
    """Return a value for every calendar date; without weekend trading, Friday's value repeats."""
    levels = load_levels()[name]
    is_yield = name in {"DGS10", "T10YIE"}
    anchors = {
        day: level if is_yield else math.log(level)
        for day, level in build_anchors(name, levels, last_year).items()
    }
    values = {}
    record = -math.inf
    for (first_day, first_value), (last_day, last_value) in pairwise(anchors.items()):
        days = [first_day + timedelta(offset) for offset in range((last_day - first_day).days + 1)]
        step_indexes = list(
            accumulate((name == "BTC" or is_weekday(day) for day in days[1:]), initial=0)
        )
        step_count = step_indexes[-1]
        noise = generate_bridge(f"{name}:{first_day}", step_count, levels.volatility)
        record = max(record, first_value, last_value)
        for day, index in zip(days, step_indexes, strict=True):
            value = first_value + (last_value - first_value) * index / step_count + noise[index]
            # Reflecting at the record keeps the historical peaks the highest points.
            values[day] = record - abs(record - value) if name in {"XAU", "BTC"} else value
    return values if is_yield else {day: math.exp(value) for day, value in values.items()}


def build_anchors(name: str, levels: Levels, last_year: int) -> DailyValues:
    """Return the fixed levels in date order, extended with invented year ends."""
    year_ends = enumerate(levels.year_ends, levels.first_year)
    anchors = {date(year, 12, 31): level for year, level in year_ends} | levels.dates
    last_known_day = max(anchors)
    level = anchors[last_known_day]
    for year in range(last_known_day.year + 1, last_year + 1):
        relative_volatility = min(levels.volatility, 0.01) * math.sqrt(TRADING_DAYS_PER_YEAR)
        level *= math.exp(random.Random(f"{name}:{year}").uniform(-0.5, 1) * relative_volatility)
        anchors[date(year, 12, 31)] = level
    return dict(sorted(anchors.items()))
