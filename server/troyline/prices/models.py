from datetime import date, datetime

from sqlmodel import Field, SQLModel


class LatestQuote(SQLModel, table=True):
    __tablename__ = "latest_quote"

    symbol: str = Field(primary_key=True)
    price: float
    previous_close: float
    high: float
    low: float
    quoted_at: datetime


class IntradayBar(SQLModel, table=True):
    """The last price of the five minutes from `started_at`."""

    __tablename__ = "intraday_bar"

    symbol: str = Field(primary_key=True)
    started_at: datetime = Field(primary_key=True)
    trading_date: date
    close: float
