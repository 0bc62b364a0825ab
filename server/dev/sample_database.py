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
    if engine.url.database == LIVE_DATABASE_NAME or has_live_data(engine):
        sys.exit(
            f"Refusing to use sample data with the live database {engine.url.database!r}."
            " Unset DATABASE_URL, or point it at another database."
        )
    return engine


def has_live_data(engine: Engine) -> bool:
    with Session(engine) as session:
        live_cursors = session.exec(select(FeedCursor).where(FeedCursor.feed != SAMPLE_FEED_NAME))
        return live_cursors.first() is not None
