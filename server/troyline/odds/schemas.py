from enum import StrEnum

from pydantic import Field

from troyline.schemas import ApiModel


class OddsTheme(StrEnum):
    RATES = "rates"
    INFLATION = "inflation"
    RECESSION = "recession"
    RESERVES = "reserves"


class MarketOdds(ApiModel):
    id: str
    question: str
    theme: OddsTheme
    yes_prob: float = Field(ge=0, le=1)
    change_24h: float | None = Field(
        alias="change24h",
        description="Change of yesProb over 24 hours; null where the feed gives none.",
    )
