"""What the news and odds jobs need from a feed. Every fetch method raises FeedError on failure."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from troyline.odds.schemas import OddsTheme


@dataclass(frozen=True)
class FeedArticle:
    headline: str
    url: str
    published_at: datetime


@dataclass(frozen=True)
class FeedMarket:
    """An open yes/no market. The markets of one event are its alternative outcomes."""

    event_title: str
    question: str
    yes_probability: float
    change_24h: float | None
    volume: float


class NewsFeed(Protocol):
    """One publisher. `id` appears in the logo's path."""

    id: str
    name: str

    def fetch_articles(self) -> list[FeedArticle]:
        """Return the latest articles on any topic."""

    def fetch_logo(self) -> bytes:
        """Return a small square PNG."""


class OddsFeed(Protocol):
    def fetch_markets(self, theme: OddsTheme) -> list[FeedMarket]:
        """Return the candidates for `theme`, which can include unrelated markets."""
