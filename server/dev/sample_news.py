"""Sample publishers, whose article links open on the sample API."""

import re
import tomllib
from datetime import datetime, timedelta
from functools import cache
from pathlib import Path

from pydantic import BaseModel

from dev.sample_logos import draw_logo
from troyline.clock import get_now
from troyline.feeds.logo_image import encode_logo
from troyline.feeds.protocols import FeedArticle

CATALOG_PATH = Path(__file__).with_name("sample_articles.toml")
DEFAULT_API_URL = "http://127.0.0.1:8000"
ARTICLES_PATH = "/sample-articles"


class SamplePublisher(BaseModel):
    name: str
    color: str


class SampleArticle(BaseModel):
    publisher_id: str
    minute: int
    headline: str
    summary: str
    paragraphs: list[str]

    @property
    def slug(self) -> str:
        return re.sub(r"\W+", "-", self.headline.lower())

    def get_publication_time(self) -> datetime:
        """Return the latest daily occurrence of `minute`."""
        now = get_now()
        time = now.replace(hour=self.minute // 60, minute=self.minute % 60, second=0, microsecond=0)
        return time if time <= now else time - timedelta(days=1)


class SampleCatalog(BaseModel):
    publishers: dict[str, SamplePublisher]
    articles: list[SampleArticle]


@cache
def load_catalog() -> SampleCatalog:
    return SampleCatalog.model_validate(tomllib.loads(CATALOG_PATH.read_text(encoding="utf-8")))


class SampleNewsFeed:
    def __init__(self, publisher_id: str, api_url: str) -> None:
        self._publisher = load_catalog().publishers[publisher_id]
        self._articles_url = api_url.rstrip("/") + ARTICLES_PATH
        self.id = publisher_id
        self.name = self._publisher.name

    def fetch_articles(self) -> list[FeedArticle]:
        return [
            FeedArticle(
                headline=article.headline,
                url=f"{self._articles_url}/{article.slug}",
                published_at=article.get_publication_time(),
            )
            for article in load_catalog().articles
            if article.publisher_id == self.id
        ]

    def fetch_logo(self) -> bytes:
        return encode_logo(draw_logo(self.id, self._publisher.color))


def create_sample_news_feeds(api_url: str) -> list[SampleNewsFeed]:
    return [SampleNewsFeed(publisher_id, api_url) for publisher_id in load_catalog().publishers]
