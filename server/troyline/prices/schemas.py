from enum import StrEnum

from pydantic import Field

from troyline.schemas import ApiModel


class Quote(ApiModel):
    """Prices in USD."""

    symbol: str
    price: float
    prev_close: float
    high: float
    low: float
    ts: int = Field(description="The feed's time of the price, in epoch milliseconds.")


class CandleRange(StrEnum):
    ONE_DAY = "1D"
    FIVE_DAYS = "5D"
    ONE_MONTH = "1M"
    SIX_MONTHS = "6M"
    ONE_YEAR = "1Y"
    FIVE_YEARS = "5Y"
    TEN_YEARS = "10Y"
    MAX = "MAX"
