from enum import StrEnum

from pydantic import ConfigDict, Field

from troyline.schemas import ApiModel


class InstrumentKind(StrEnum):
    SPOT = "spot"
    CRYPTO = "crypto"
    INDEX = "index"
    ETF = "etf"
    FUTURE = "future"
    MINER = "miner"


class Instrument(ApiModel):
    model_config = ConfigDict(frozen=True)

    symbol: str
    name: str
    kind: InstrumentKind


class MarketHours(ApiModel):
    is_open: bool
    next_change_at: int | None = Field(
        description="Epoch milliseconds of the next open or close; null when always open."
    )
