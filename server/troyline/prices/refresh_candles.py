import logging
from collections.abc import Callable, Sequence
from datetime import date, timedelta
from functools import partial

from sqlalchemy import Engine
from sqlmodel import Session, col, delete

from troyline.clock import get_now
from troyline.errors import FeedError
from troyline.feeds.container import PriceFeeds
from troyline.feeds.protocols import HISTORY_START, CandleFeed, DailyValues, GoldArchiveFeed
from troyline.history.cursors import get_fetch_start, read_cursor_day, store_cursor
from troyline.history.models import FeedCursor
from troyline.history.queries import delete_feed_values, read_values, store_feed_values
from troyline.market.calendars import TradingCalendar, is_weekday
from troyline.market.instruments import GOLD, get_instruments
from troyline.market.schemas import Instrument, InstrumentKind
from troyline.prices.models import IntradayBar
from troyline.prices.queries import store_intraday_prices

logger = logging.getLogger(__name__)

INTRADAY_RETENTION = timedelta(days=14)
# Futures prices are delayed by ten minutes.
SETTLEMENT_DELAY = timedelta(minutes=15)
RESTATEMENT_THRESHOLD = 0.01
SPLITTABLE_KINDS = {InstrumentKind.ETF, InstrumentKind.MINER}

# Receives the feed to use and the names of that feed and of those preferred to it.
InstrumentRefresh = Callable[[Instrument, TradingCalendar, CandleFeed, Sequence[str]], None]


def refresh_daily_closes(engine: Engine, feeds: PriceFeeds) -> None:
    refresh_instruments(feeds, "Daily closes", partial(refresh_daily_series, engine))


def refresh_intraday_bars(engine: Engine, feeds: PriceFeeds) -> None:
    with Session(engine) as session, session.begin():
        cutoff = get_now() - INTRADAY_RETENTION
        session.exec(delete(IntradayBar).where(col(IntradayBar.started_at) < cutoff))
    refresh_instruments(feeds, "Intraday bars", partial(refresh_intraday_series, engine))


def refresh_instruments(feeds: PriceFeeds, label: str, refresh: InstrumentRefresh) -> None:
    """Refresh each instrument from its first working feed. Raises FeedError without gold."""
    failed_symbols = []
    for instrument in get_instruments(get_now().date()).values():
        candidates = [feed for feed in feeds.candles if feed.supports_instrument(instrument)]
        for index, feed in enumerate(candidates):
            feed_names = [candidate.name for candidate in candidates[: index + 1]]
            try:
                refresh(instrument, feeds.get_calendar(instrument), feed, feed_names)
                break
            except FeedError as error:
                logger.warning("%s of %s failed: %s", label, instrument.symbol, error)
        else:
            failed_symbols.append(instrument.symbol)
    if GOLD.symbol in failed_symbols:
        raise FeedError(f"{label} are not current for {', '.join(failed_symbols)}")


def refresh_daily_series(
    engine: Engine,
    instrument: Instrument,
    calendar: TradingCalendar,
    feed: CandleFeed,
    feed_names: Sequence[str],
) -> None:
    """Fetch what is new; a preferred feed repeats a backfill that a fallback supplied."""
    symbol = instrument.symbol
    cursor_day = read_cursor_day(engine, symbol, feed_names)
    is_backfill = cursor_day is None
    closes = fetch_completed_closes(feed, instrument, calendar, get_fetch_start(cursor_day))
    is_restated = instrument.kind in SPLITTABLE_KINDS and has_restated_close(engine, symbol, closes)
    if is_restated and not is_backfill:
        is_backfill = True
        closes = fetch_completed_closes(feed, instrument, calendar, HISTORY_START)
    with Session(engine) as session, session.begin():
        if is_restated:
            delete_restated_history(session, symbol, closes)
        store_feed_values(session, symbol, closes)
        store_cursor(session, symbol, feed.name, max(closes), is_backfill=is_backfill)
    if is_backfill:
        logger.info(
            "Backfilled %s from %s: %d closes since %s", symbol, feed.name, len(closes), min(closes)
        )


def fetch_completed_closes(
    feed: CandleFeed, instrument: Instrument, calendar: TradingCalendar, start: date
) -> DailyValues:
    """Drop the unfinished session, and the placeholder bars."""
    last_day = calendar.get_last_completed_date(get_now() - SETTLEMENT_DELAY)
    closes = {
        day: close
        for day, close in feed.fetch_daily_closes(instrument, start).items()
        if day <= last_day and not is_placeholder_date(day, instrument, calendar)
    }
    if not closes:
        raise FeedError(f"{feed.name} has no completed close since {start}")
    return closes


def is_placeholder_date(day: date, instrument: Instrument, calendar: TradingCalendar) -> bool:
    """Feeds repeat the last close on weekends, and for spot metals also on holidays."""
    if instrument.kind is InstrumentKind.SPOT and not calendar.is_trading_date(day):
        return True
    return instrument.kind is not InstrumentKind.CRYPTO and not is_weekday(day)


def has_restated_close(engine: Engine, symbol: str, closes: DailyValues) -> bool:
    """Return whether `closes` contradict a close that a feed supplied earlier."""
    with Session(engine) as session:
        stored = read_values(session, symbol, min(closes), exclude_imported=True)
    return any(
        abs(closes[day] / close - 1) > RESTATEMENT_THRESHOLD
        for day, close in stored.items()
        if day in closes
    )


def delete_restated_history(session: Session, symbol: str, closes: DailyValues) -> None:
    """Delete the prices from before a split, provided that `closes` can replace them."""
    stored_count = len(read_values(session, symbol, exclude_imported=True))
    if len(closes) < stored_count / 2:
        raise FeedError(f"{len(closes)} restated closes cannot replace {stored_count} stored ones")
    logger.warning("Replacing the restated history of %s, except imported spans", symbol)
    delete_feed_values(session, symbol)
    session.exec(delete(IntradayBar).where(col(IntradayBar.symbol) == symbol))
    session.exec(delete(FeedCursor).where(col(FeedCursor.name) == f"{symbol}:intraday"))


def refresh_intraday_series(
    engine: Engine,
    instrument: Instrument,
    calendar: TradingCalendar,
    feed: CandleFeed,
    feed_names: Sequence[str],
) -> None:
    """Fetch from the start of the cursor's session."""
    now = get_now()
    cursor_name = f"{instrument.symbol}:intraday"
    cursor_day = read_cursor_day(engine, cursor_name, feed_names)
    start = now - INTRADAY_RETENTION
    if cursor_day:
        start = max(start, calendar.get_open_time(cursor_day))
    closes = {
        started_at: close
        for started_at, close in feed.fetch_intraday_closes(instrument, start).items()
        if start <= started_at <= get_now()
    }
    if not closes:
        raise FeedError(f"{feed.name} has no bar since {start:%Y-%m-%d %H:%M %Z}")
    with Session(engine) as session, session.begin():
        store_intraday_prices(session, instrument.symbol, calendar, closes)
        last_day = calendar.get_trading_date(max(closes))
        store_cursor(session, cursor_name, feed.name, last_day, is_backfill=cursor_day is None)


def backfill_gold_archive(engine: Engine, archive: GoldArchiveFeed) -> None:
    """Fetch each missing year once, newest first, and stop at the first that fails."""
    for year in reversed(archive.years):
        cursor_name = f"{GOLD.symbol}:{year}"
        if read_cursor_day(engine, cursor_name, [archive.name]):
            continue
        closes = {day: close for day, close in archive.fetch_year(year).items() if is_weekday(day)}
        with Session(engine) as session, session.begin():
            store_feed_values(session, GOLD.symbol, closes)
            store_cursor(session, cursor_name, archive.name, max(closes), is_backfill=True)
        logger.info("Backfilled %s from %s: %d closes", cursor_name, archive.name, len(closes))
