from collections.abc import Callable, Sequence
from dataclasses import dataclass

from troyline.feeds.client import FeedClient
from troyline.feeds.cnbc_bars import CnbcBarsFeed
from troyline.feeds.cnbc_quote import CnbcQuoteFeed
from troyline.feeds.config import FeedConfig
from troyline.feeds.ecb import EcbFeed
from troyline.feeds.fred import FredFeed
from troyline.feeds.gold_council import GoldCouncilFeed
from troyline.feeds.polymarket import PolymarketFeed
from troyline.feeds.protocols import (
    CandleFeed,
    FxArchiveFeed,
    FxFeed,
    GoldArchiveFeed,
    NewsFeed,
    OddsFeed,
    QuoteFeed,
    YieldFeed,
)
from troyline.feeds.publisher import PublisherFeed
from troyline.feeds.swissquote import SwissquoteFeed
from troyline.feeds.yahoo import YahooFeed
from troyline.market.calendars import TradingCalendar, get_calendar
from troyline.market.schemas import Instrument


@dataclass(frozen=True, kw_only=True)
class PriceFeeds:
    """`quotes` and `candles` are in order of preference; later feeds are fallbacks."""

    quotes: Sequence[QuoteFeed]
    candles: Sequence[CandleFeed]
    gold_archive: GoldArchiveFeed | None = None
    get_calendar: Callable[[Instrument], TradingCalendar] = get_calendar


@dataclass(frozen=True, kw_only=True)
class Feeds:
    """Everything that the worker reads."""

    prices: PriceFeeds
    fx: FxFeed
    fx_archive: FxArchiveFeed | None = None
    yields: YieldFeed
    news: Sequence[NewsFeed]
    odds: OddsFeed


def create_live_feeds(config: FeedConfig, client: FeedClient) -> Feeds:
    yahoo = YahooFeed(client, config.yahoo_chart_url)
    fred = FredFeed(client, config.fred_url)
    return Feeds(
        prices=PriceFeeds(
            quotes=[
                CnbcQuoteFeed(client, config.cnbc_quote_url),
                SwissquoteFeed(client, config.swissquote_url),
                yahoo,
            ],
            candles=[yahoo, CnbcBarsFeed(client, config.cnbc_bars_url)],
            gold_archive=GoldCouncilFeed(client, config.gold_council_url),
        ),
        fx=EcbFeed(client, config.ecb_daily_url, config.ecb_history_url),
        fx_archive=fred,
        yields=fred,
        news=[PublisherFeed(client, publisher) for publisher in config.publishers],
        odds=PolymarketFeed(client, config.polymarket_url),
    )
