import sys

from sqlalchemy import Engine
from sqlmodel import Session, select

from troyline.database import create_database_engine
from troyline.history.models import FeedCursor
from troyline.settings import Settings

LIVE_DATABASE_NAME = "troyline"
SAMPLE_FEED_NAME = "sample"


def open_sample_database(settings: Settings) -> Engine:
    """Exit if DATABASE_URL names the live database, or one that a real feed has written to."""
    engine = create_database_engine(settings.database_url)
    if engine.url.database == LIVE_DATABASE_NAME or read_feed_names(engine) - {SAMPLE_FEED_NAME}:
        sys.exit(
            f"Refusing to use sample data with the live database {engine.url.database!r}."
            " Unset DATABASE_URL, or point it at another database."
        )
    return engine


def check_live_database(settings: Settings) -> None:
    """Exit if the sample feeds have written to the database of DATABASE_URL."""
    engine = create_database_engine(settings.database_url)
    feed_names = read_feed_names(engine)
    engine.dispose()
    if SAMPLE_FEED_NAME in feed_names:
        sys.exit(
            f"FEEDS_FILE selects the live feeds, but the database {engine.url.database!r}"
            " holds sample data. Unset DATABASE_URL, or point it at another database."
        )


def read_feed_names(engine: Engine) -> set[str]:
    with Session(engine) as session:
        return set(session.exec(select(FeedCursor.feed)))
