import tomllib
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints

from troyline.feeds.publisher import PublisherConfig

FeedUrl = Annotated[str, StringConstraints(pattern=r"^https?://\S+$")]


class FeedConfig(BaseModel):
    """The contents of FEEDS_FILE. No address has a default."""

    model_config = ConfigDict(extra="forbid", frozen=True)

    user_agent: str
    cnbc_quote_url: FeedUrl
    cnbc_bars_url: FeedUrl
    swissquote_url: FeedUrl
    yahoo_chart_url: FeedUrl
    gold_council_url: FeedUrl
    ecb_daily_url: FeedUrl
    ecb_history_url: FeedUrl
    fred_url: FeedUrl
    polymarket_url: FeedUrl
    publishers: list[PublisherConfig]


def load_feed_config(path: Path) -> FeedConfig:
    return FeedConfig.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
