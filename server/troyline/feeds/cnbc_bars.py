"""CNBC's bars service: spot history, and the fallback for other history."""

import json
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from urllib.parse import quote

from troyline.clock import get_now
from troyline.errors import NoFeedDataError
from troyline.feeds.client import FeedClient
from troyline.feeds.cnbc_quote import get_cnbc_symbol
from troyline.feeds.parsing import parse_items, parse_price
from troyline.feeds.protocols import DailyValues
from troyline.market.calendars import NEW_YORK
from troyline.market.instruments import GOLD, is_dated_contract
from troyline.market.schemas import Instrument

GOLD_HISTORY_START = date(2010, 1, 1)
REQUEST_INTERVAL_SECONDS = 1


@dataclass
class CnbcBarsFeed:
    client: FeedClient
    url: str
    request_interval_seconds: float = REQUEST_INTERVAL_SECONDS
    name: str = "cnbc-bars"

    def supports_instrument(self, instrument: Instrument) -> bool:
        return not is_dated_contract(instrument)

    def fetch_daily_closes(self, instrument: Instrument, start: date) -> DailyValues:
        first_day = max(start, GOLD_HISTORY_START) if instrument == GOLD else start
        bars = self._fetch_bars(instrument, "1D", datetime.combine(first_day, time(0), NEW_YORK))
        return dict(parse_items(bars, parse_daily_bar))

    def fetch_intraday_closes(
        self, instrument: Instrument, start: datetime
    ) -> dict[datetime, float]:
        return dict(parse_items(self._fetch_bars(instrument, "5M", start), parse_intraday_bar))

    def _fetch_bars(self, instrument: Instrument, interval: str, start: datetime) -> list[Any]:
        symbol = quote(get_cnbc_symbol(instrument), safe="")
        window = f"{format_time(start)}/{format_time(get_now() + timedelta(days=1))}"
        return self.client.fetch_resource(
            f"{self.url}/{symbol}/{interval}/{window}/adjusted/EST5EDT.json",
            parse_bars,
            min_interval_seconds=self.request_interval_seconds,
        )


def format_time(moment: datetime) -> str:
    return f"{moment.astimezone(NEW_YORK):%Y%m%d%H%M%S}"


def parse_bars(body: bytes) -> list[Any]:
    document = json.loads(body)
    if document.get("status") == "ERROR":
        # Sent with HTTP 200 for an unknown symbol, and sometimes for an empty window.
        raise NoFeedDataError(f"{document.get('statusMessage')!r:.200}")
    return list(document["barData"]["priceBars"])


def parse_daily_bar(bar: dict[str, Any]) -> tuple[date, float]:
    return date.fromisoformat(bar["tradeTime"][:8]), parse_price(bar["close"])


def parse_intraday_bar(bar: dict[str, Any]) -> tuple[datetime, float]:
    return datetime.fromtimestamp(bar["tradeTimeinMills"] / 1000, UTC), parse_price(bar["close"])
