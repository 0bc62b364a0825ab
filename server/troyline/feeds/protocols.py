"""What the refresh jobs need from a feed. Every fetch method raises FeedError on failure."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Protocol

from troyline.fx.schemas import CurrencyCode
from troyline.market.schemas import Instrument
from troyline.odds.schemas import OddsTheme
from troyline.rates.schemas import YieldSeries

HISTORY_START = date(1970, 1, 1)

DailyValues = dict[date, float]


@dataclass(frozen=True)
class FeedQuote:
    """A field is None when the feed does not supply it."""

    symbol: str
    price: float
    quoted_at: datetime
    previous_close: float | None = None
    high: float | None = None
    low: float | None = None


@dataclass(frozen=True)
class FeedArticle:
    headline: str
    url: str
    published_at: datetime


@dataclass(frozen=True)
class FeedMarket:
    """An open yes/no market. The markets of one event are its alternative outcomes."""

    event_title: str
    question: str
    yes_probability: float
    change_24h: float | None
    volume: float


class PriceFeed(Protocol):
    name: str

    def supports_instrument(self, instrument: Instrument) -> bool: ...


class QuoteFeed(PriceFeed, Protocol):
    def fetch_quotes(self, instruments: Sequence[Instrument]) -> list[FeedQuote]:
        """Return the quotes that are available, which can be fewer than `instruments`."""


class CandleFeed(PriceFeed, Protocol):
    def fetch_daily_closes(self, instrument: Instrument, start: date) -> DailyValues:
        """Return closes by trading date. The last one can be unfinished."""

    def fetch_intraday_closes(
        self, instrument: Instrument, start: datetime
    ) -> dict[datetime, float]:
        """Return five-minute closes by bar start time."""


class GoldArchiveFeed(Protocol):
    """Gold prices of the years that the candle feeds lack."""

    name: str
    years: range

    def fetch_year(self, year: int) -> DailyValues: ...


class FxFeed(Protocol):
    name: str

    def fetch_rates(self, last_stored_day: date | None) -> dict[CurrencyCode, DailyValues]:
        """Return units per USD from `last_stored_day` on, or the full history for None."""


class FxArchiveFeed(Protocol):
    """Exchange rates of the dates before the FX feed's history starts."""

    name: str
    currencies: Sequence[CurrencyCode]

    def fetch_early_rates(self, currency: CurrencyCode) -> DailyValues: ...


class YieldFeed(Protocol):
    name: str

    def fetch_yields(self, series: YieldSeries, start: date) -> DailyValues: ...


class NewsFeed(Protocol):
    """One publisher. `id` appears in the logo's path."""

    id: str
    name: str

    def fetch_articles(self) -> list[FeedArticle]:
        """Return the latest articles on any topic."""

    def fetch_logo(self) -> bytes:
        """Return a small square PNG."""


class OddsFeed(Protocol):
    def fetch_markets(self, theme: OddsTheme) -> list[FeedMarket]:
        """Return the candidates for `theme`, which can include unrelated markets."""
