"""Where each series' next fetch starts."""

from collections.abc import Collection
from datetime import date, timedelta

from sqlalchemy import Engine
from sqlmodel import Session

from troyline.feeds.protocols import HISTORY_START
from troyline.history.models import FeedCursor

# Recent values are fetched again, to pick up corrections and to detect restated history.
OVERLAP = timedelta(days=10)


def read_cursor_day(engine: Engine, name: str, feed_names: Collection[str]) -> date | None:
    """Return the cursor's date, or None unless one of `feed_names` did the backfill."""
    with Session(engine) as session:
        cursor = session.get(FeedCursor, name)
    return cursor.last_day if cursor and cursor.feed in feed_names else None


def get_fetch_start(cursor_day: date | None) -> date:
    return cursor_day - OVERLAP if cursor_day else HISTORY_START


def store_cursor(
    session: Session, name: str, feed_name: str, last_day: date, *, is_backfill: bool
) -> None:
    """A fallback does not advance a preferred feed's cursor, so that feed replaces its values."""
    cursor = session.get(FeedCursor, name)
    if is_backfill or cursor is None:
        session.merge(FeedCursor(name=name, feed=feed_name, last_day=last_day))
    elif cursor.feed == feed_name:
        cursor.last_day = max(cursor.last_day, last_day)
