"""Yahoo's chart service: history of everything but spot, dated contracts, and fallback quotes."""

import json
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from typing import Any, TypeVar
from urllib.parse import quote
from zoneinfo import ZoneInfo

from troyline.clock import get_now
from troyline.errors import NoFeedDataError
from troyline.feeds.batches import fetch_each
from troyline.feeds.client import FeedClient
from troyline.feeds.parsing import parse_items, parse_optional_price, parse_price, round_significant
from troyline.feeds.protocols import DailyValues, FeedQuote
from troyline.market.schemas import Instrument, InstrumentKind

Result = TypeVar("Result")
Chart = dict[str, Any]

YAHOO_SYMBOLS = {"BTC": "BTC-USD", "SPX": "^GSPC"}


@dataclass
class YahooFeed:
    client: FeedClient
    url: str
    name: str = "yahoo"

    def supports_instrument(self, instrument: Instrument) -> bool:
        return instrument.kind is not InstrumentKind.SPOT

    def fetch_quotes(self, instruments: Sequence[Instrument]) -> list[FeedQuote]:
        return fetch_each(instruments, self._fetch_quote)

    def fetch_daily_closes(self, instrument: Instrument, start: date) -> DailyValues:
        parameters = build_period_parameters(datetime.combine(start, time(0), UTC), "1d")
        return self._fetch_chart(instrument, parameters, parse_daily_closes)

    def fetch_intraday_closes(
        self, instrument: Instrument, start: datetime
    ) -> dict[datetime, float]:
        parameters = build_period_parameters(start, "5m")
        return self._fetch_chart(instrument, parameters, parse_intraday_closes)

    def _fetch_quote(self, instrument: Instrument) -> FeedQuote:
        return self._fetch_chart(
            instrument,
            {"range": "1d", "interval": "5m"},
            lambda chart: parse_quote(chart, instrument.symbol),
        )

    def _fetch_chart(
        self, instrument: Instrument, parameters: dict[str, str], parse: Callable[[Chart], Result]
    ) -> Result:
        symbol = quote(YAHOO_SYMBOLS.get(instrument.symbol, instrument.symbol), safe="")
        return self.client.fetch_resource(
            f"{self.url}/{symbol}", lambda body: parse(parse_chart(body)), params=parameters
        )


def build_period_parameters(start: datetime, interval: str) -> dict[str, str]:
    """Explicit periods, because `range=max` silently returns monthly bars."""
    return {
        "period1": str(int(start.timestamp())),
        "period2": str(int(get_now().timestamp())),
        "interval": interval,
    }


def parse_chart(body: bytes) -> Chart:
    document = json.loads(body)["chart"]
    if document.get("error"):
        raise NoFeedDataError(f"{document['error']!r:.200}")
    return dict(document["result"][0])


def parse_quote(chart: Chart, symbol: str) -> FeedQuote:
    meta = chart["meta"]
    price = parse_price(meta["regularMarketPrice"])
    # Not `chartPreviousClose`, which precedes the requested range.
    previous_close = parse_optional_price(meta.get("previousClose"))
    is_before_first_trade = "timestamp" not in chart and previous_close == price
    return FeedQuote(
        symbol=symbol,
        price=price,
        quoted_at=datetime.fromtimestamp(meta["regularMarketTime"], UTC),
        previous_close=None if is_before_first_trade else previous_close,
        high=parse_optional_price(meta.get("regularMarketDayHigh")),
        low=parse_optional_price(meta.get("regularMarketDayLow")),
    )


def parse_daily_closes(chart: Chart) -> DailyValues:
    closes: DailyValues = {}
    for started_at, close in parse_bars(chart, "1d"):
        # An evening futures session is appended as a second bar of the date that just closed.
        closes.setdefault(started_at.date(), close)
    return closes


def parse_intraday_closes(chart: Chart) -> dict[datetime, float]:
    return {started_at.astimezone(UTC): close for started_at, close in parse_bars(chart, "5m")}


def parse_bars(chart: Chart, interval: str) -> list[tuple[datetime, float]]:
    """Return split-adjusted closes, timed in the exchange's zone. Null closes are skipped."""
    meta = chart["meta"]
    if meta["dataGranularity"] != interval:
        raise ValueError(f"dataGranularity is {meta['dataGranularity']!r}, expected {interval!r}")
    zone = ZoneInfo(meta["exchangeTimezoneName"])
    closes = chart["indicators"]["quote"][0].get("close", [])
    return parse_items(
        zip(chart.get("timestamp", []), closes, strict=True),
        lambda bar: (datetime.fromtimestamp(bar[0], zone), round_significant(parse_price(bar[1]))),
    )
