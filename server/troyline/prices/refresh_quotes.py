import logging
from datetime import date, datetime, timedelta

from sqlalchemy import Engine
from sqlmodel import Session

from troyline.clock import get_now
from troyline.errors import FeedError
from troyline.feeds.container import PriceFeeds
from troyline.feeds.protocols import FeedQuote
from troyline.history.queries import read_latest_value
from troyline.market.calendars import TradingCalendar
from troyline.market.instruments import GOLD, get_instruments
from troyline.market.schemas import Instrument, InstrumentKind
from troyline.prices.models import LatestQuote
from troyline.prices.queries import read_session_closes, store_intraday_prices

logger = logging.getLogger(__name__)

MAX_CLOCK_SKEW = timedelta(minutes=2)
MAX_SPOT_QUOTE_AGE = timedelta(minutes=3)


def refresh_quotes(engine: Engine, feeds: PriceFeeds) -> None:
    """Ask each feed for the quotes that earlier feeds lacked. Raises FeedError without gold."""
    pending = dict(get_instruments(get_now().date()))
    for feed in feeds.quotes:
        instruments = [item for item in pending.values() if feed.supports_instrument(item)]
        if not instruments:
            continue
        try:
            quotes = {quote.symbol: quote for quote in feed.fetch_quotes(instruments)}
        except FeedError as error:
            logger.warning("Quotes from %s failed: %s", feed.name, error)
            continue
        now = get_now()
        with Session(engine) as session, session.begin():
            for instrument in instruments:
                quote = quotes.get(instrument.symbol)
                # A time in the future would make every later quote look older.
                if quote is None or quote.quoted_at > now + MAX_CLOCK_SKEW:
                    continue
                calendar = feeds.get_calendar(instrument)
                store_quote(session, quote, calendar)
                if not is_stale(quote, instrument, calendar, now):
                    del pending[instrument.symbol]
    if GOLD.symbol in pending:
        raise FeedError(f"No current quote for {', '.join(pending)}")
    if pending:
        logger.warning("No current quote for %s", ", ".join(pending))


def is_stale(
    quote: FeedQuote, instrument: Instrument, calendar: TradingCalendar, now: datetime
) -> bool:
    """Spot trades continuously, so an old quote in an open market means a stalled feed."""
    return (
        instrument.kind is InstrumentKind.SPOT
        and calendar.is_open(now)
        and now - quote.quoted_at > MAX_SPOT_QUOTE_AGE
    )


def store_quote(session: Session, quote: FeedQuote, calendar: TradingCalendar) -> None:
    """Store `quote` unless it is older than the stored one; stored data fills its gaps."""
    # Feeds time closing prices as late as Saturday evening, which clients would date as Sunday.
    quoted_at = calendar.clamp_to_session(quote.quoted_at)
    stored = session.get(LatestQuote, quote.symbol)
    if stored and quoted_at < stored.quoted_at:
        return
    trading_date = calendar.get_trading_date(quoted_at)
    known_prices = [quote.price]
    if quote.high is None or quote.low is None:
        known_prices += read_session_closes(session, quote.symbol, trading_date)
        if stored and calendar.get_trading_date(stored.quoted_at) == trading_date:
            known_prices += [stored.high, stored.low]
    known_prices += [price for price in (quote.high, quote.low) if price is not None]
    previous_close = quote.previous_close or find_previous_close(
        session, quote, stored, trading_date, calendar
    )
    session.merge(
        LatestQuote(
            symbol=quote.symbol,
            price=quote.price,
            previous_close=previous_close,
            high=max(known_prices),
            low=min(known_prices),
            quoted_at=quoted_at,
        )
    )
    # Quotes also extend the intraday chart, so that it stays current when the candle feeds fail.
    if calendar.is_open(quoted_at):
        store_intraday_prices(session, quote.symbol, calendar, {quoted_at: quote.price})


def find_previous_close(
    session: Session,
    quote: FeedQuote,
    stored: LatestQuote | None,
    trading_date: date,
    calendar: TradingCalendar,
) -> float:
    """Return the best stored figure for the close of the session before `trading_date`."""
    previous_date = calendar.get_previous_trading_date(trading_date)
    daily_close = read_latest_value(session, quote.symbol, previous_date)
    if daily_close and daily_close.day == previous_date:
        return daily_close.value
    stored_date = calendar.get_trading_date(stored.quoted_at) if stored else None
    if stored and stored_date == trading_date:
        return stored.previous_close
    if stored and stored_date == previous_date:
        return stored.price
    # An older close would report several days' move as today's, so the first price is used.
    return quote.price
