import logging
from functools import partial

from sqlalchemy import Engine
from sqlmodel import Session

from troyline.clock import get_now
from troyline.errors import FeedError
from troyline.feeds.batches import refresh_each
from troyline.feeds.protocols import FxArchiveFeed, FxFeed
from troyline.fx.schemas import CurrencyCode
from troyline.history.cursors import read_cursor_day, store_cursor
from troyline.history.queries import store_feed_values

logger = logging.getLogger(__name__)

CURSOR_NAME = "fx"


def refresh_fx_rates(engine: Engine, feed: FxFeed) -> None:
    cursor_day = read_cursor_day(engine, CURSOR_NAME, [feed.name])
    today = get_now().date()
    rates = {
        currency: {day: rate for day, rate in values.items() if day <= today}
        for currency, values in feed.fetch_rates(cursor_day).items()
    }
    days = {day for values in rates.values() for day in values}
    if not days:
        raise FeedError(f"{feed.name} has no exchange rate up to {today}")
    with Session(engine) as session, session.begin():
        for currency in sorted(rates):
            store_feed_values(session, currency.value, rates[currency])
        store_cursor(session, CURSOR_NAME, feed.name, max(days), is_backfill=cursor_day is None)
    if cursor_day is None:
        logger.info("Backfilled exchange rates from %s: %d dates", feed.name, len(days))


def backfill_fx_archive(engine: Engine, archive: FxArchiveFeed) -> None:
    """Fetch each currency's early rates once."""
    refresh_each(archive.currencies, partial(backfill_currency, engine, archive))


def backfill_currency(engine: Engine, archive: FxArchiveFeed, currency: CurrencyCode) -> None:
    cursor_name = f"{currency}:archive"
    if read_cursor_day(engine, cursor_name, [archive.name]):
        return
    rates = archive.fetch_early_rates(currency)
    with Session(engine) as session, session.begin():
        store_feed_values(session, currency.value, rates)
        store_cursor(session, cursor_name, archive.name, max(rates), is_backfill=True)
    logger.info("Backfilled %s from %s: %d rates", currency, archive.name, len(rates))
