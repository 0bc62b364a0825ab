import datetime
from enum import StrEnum

from pydantic import Field

from troyline.schemas import ApiModel, Candle


class YieldSeries(StrEnum):
    """Stored yield series, named by their FRED ids."""

    TREASURY_YIELD = "DGS10"
    BREAKEVEN_INFLATION = "T10YIE"


class RealRate(ApiModel):
    """Ten-year figures in percent, on the latest date that both series have."""

    date: datetime.date
    treasury_yield: float
    breakeven_inflation: float
    history: list[Candle] = Field(description="Yield minus breakeven on every common date.")
