"""The World Gold Council's chart service: daily gold before CNBC's history starts."""

import json
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Any

from troyline.clock import convert_date_to_epoch_ms
from troyline.errors import NoFeedDataError
from troyline.feeds.client import FeedClient
from troyline.feeds.cnbc_bars import GOLD_HISTORY_START
from troyline.feeds.parsing import parse_items, parse_price
from troyline.feeds.protocols import HISTORY_START, DailyValues

ARCHIVE_YEARS = range(HISTORY_START.year, GOLD_HISTORY_START.year)
MIN_DAILY_PRICE_COUNT = 200


@dataclass
class GoldCouncilFeed:
    client: FeedClient
    url: str
    request_interval_seconds: float = 1
    name: str = "gold-council"
    years: range = ARCHIVE_YEARS

    def fetch_year(self, year: int) -> DailyValues:
        """One year per request, because longer windows are downsampled."""
        start_ms = convert_date_to_epoch_ms(date(year, 1, 1))
        end_ms = convert_date_to_epoch_ms(date(year + 1, 1, 1)) - 1
        return self.client.fetch_resource(
            f"{self.url}/{start_ms},{end_ms}",
            lambda body: parse_year(body, year),
            min_interval_seconds=self.request_interval_seconds,
        )


def parse_year(body: bytes, year: int) -> DailyValues:
    points = parse_items(json.loads(body)["chartData"]["USD"], parse_point)
    prices = {day: price for day, price in points if day.year == year}
    if len(prices) < MIN_DAILY_PRICE_COUNT:
        raise NoFeedDataError(f"{len(prices)} prices for {year} are not a daily series")
    return prices


def parse_point(point: list[Any]) -> tuple[date, float]:
    epoch_ms, price = point
    return datetime.fromtimestamp(epoch_ms / 1000, UTC).date(), parse_price(price)
