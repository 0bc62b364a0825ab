from datetime import date

from sqlmodel import Field, SQLModel


class DailyValue(SQLModel, table=True):
    """One close, exchange rate or yield. `series` is a symbol, a currency code or a yield id."""

    __tablename__ = "daily_value"

    series: str = Field(primary_key=True)
    day: date = Field(primary_key=True)
    value: float


class ImportedSpan(SQLModel, table=True):
    """Dates that an operator imported. Feeds neither write nor delete inside them."""

    __tablename__ = "imported_span"

    series: str = Field(primary_key=True)
    first_day: date = Field(primary_key=True)
    last_day: date = Field(primary_key=True)


class FeedCursor(SQLModel, table=True):
    """Backfill progress: `feed` supplied the full history, which is current to `last_day`."""

    __tablename__ = "feed_cursor"

    name: str = Field(primary_key=True)
    feed: str
    last_day: date
