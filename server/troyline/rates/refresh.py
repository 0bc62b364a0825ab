import logging
from functools import partial

from sqlalchemy import Engine
from sqlmodel import Session

from troyline.clock import get_now
from troyline.errors import FeedError
from troyline.feeds.batches import refresh_each
from troyline.feeds.protocols import YieldFeed
from troyline.history.cursors import get_fetch_start, read_cursor_day, store_cursor
from troyline.history.queries import store_feed_values
from troyline.rates.schemas import YieldSeries

logger = logging.getLogger(__name__)


def refresh_yields(engine: Engine, feed: YieldFeed) -> None:
    refresh_each(YieldSeries, partial(refresh_series, engine, feed))


def refresh_series(engine: Engine, feed: YieldFeed, series: YieldSeries) -> None:
    cursor_day = read_cursor_day(engine, series.value, [feed.name])
    today = get_now().date()
    fetched = feed.fetch_yields(series, get_fetch_start(cursor_day))
    values = {day: value for day, value in fetched.items() if day <= today}
    if not values:
        raise FeedError(f"{feed.name} has no value up to {today}")
    with Session(engine) as session, session.begin():
        store_feed_values(session, series.value, values)
        store_cursor(session, series.value, feed.name, max(values), is_backfill=cursor_day is None)
    if cursor_day is None:
        logger.info("Backfilled %s from %s: %d values", series, feed.name, len(values))
