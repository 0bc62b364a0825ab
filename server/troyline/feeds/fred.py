"""FRED's CSV download: yields, and the H.10 exchange rates that precede the ECB's."""

import csv
import io
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from troyline.errors import NoFeedDataError
from troyline.feeds.client import FeedClient
from troyline.feeds.parsing import parse_items, parse_number, parse_price, round_significant
from troyline.feeds.protocols import HISTORY_START, DailyValues
from troyline.fx.schemas import CurrencyCode
from troyline.rates.schemas import YieldSeries


class EarlyRateSeries(NamedTuple):
    series_id: str
    ecb_start: date = date(1999, 1, 4)
    is_usd_per_unit: bool = False


EARLY_RATE_SERIES = {
    CurrencyCode.CAD: EarlyRateSeries("DEXCAUS"),
    CurrencyCode.CHF: EarlyRateSeries("DEXSZUS"),
    CurrencyCode.JPY: EarlyRateSeries("DEXJPUS"),
    CurrencyCode.HKD: EarlyRateSeries("DEXHKUS"),
    CurrencyCode.GBP: EarlyRateSeries("DEXUSUK", is_usd_per_unit=True),
    CurrencyCode.AUD: EarlyRateSeries("DEXUSAL", is_usd_per_unit=True),
    CurrencyCode.CNY: EarlyRateSeries("DEXCHUS", ecb_start=date(2005, 4, 1)),
    CurrencyCode.INR: EarlyRateSeries("DEXINUS", ecb_start=date(2009, 1, 2)),
}


@dataclass
class FredFeed:
    client: FeedClient
    url: str
    name: str = "fred"
    currencies: Sequence[CurrencyCode] = tuple(EARLY_RATE_SERIES)

    def fetch_yields(self, series: YieldSeries, start: date) -> DailyValues:
        # A yield or a breakeven rate can be zero or negative.
        return self._fetch_series(series.value, start, parse_number)

    def fetch_early_rates(self, currency: CurrencyCode) -> DailyValues:
        series = EARLY_RATE_SERIES[currency]
        rates = self._fetch_series(series.series_id, HISTORY_START, parse_price)
        early_rates = {
            day: round_significant(1 / rate) if series.is_usd_per_unit else rate
            for day, rate in rates.items()
            if day < series.ecb_start
        }
        if not early_rates:
            raise NoFeedDataError(f"{series.series_id} has no rate before {series.ecb_start}")
        return early_rates

    def _fetch_series(
        self, series_id: str, start: date, parse_value: Callable[[str], float]
    ) -> DailyValues:
        return self.client.fetch_resource(
            self.url,
            lambda body: parse_series(body, series_id, parse_value),
            params={"id": series_id, "cosd": start.isoformat()},
        )


def parse_series(body: bytes, series_id: str, parse_value: Callable[[str], float]) -> DailyValues:
    """Missing values, which are empty or ".", are skipped."""
    header, *rows = csv.reader(io.StringIO(body.decode("utf-8-sig")))
    if header not in (["observation_date", series_id], ["DATE", series_id]):
        raise ValueError(f"unexpected header {header!r}")
    values = dict(parse_items(rows, lambda row: (date.fromisoformat(row[0]), parse_value(row[1]))))
    if not values:
        raise ValueError(f"no value for {series_id}")
    return values
