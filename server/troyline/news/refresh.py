import logging
from collections.abc import Callable, Sequence
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import Engine
from sqlmodel import Session, col, delete, select

from troyline.clock import get_now
from troyline.errors import FeedError
from troyline.feeds.batches import fetch_each
from troyline.feeds.protocols import NewsFeed
from troyline.news.duplicates import create_article_id, remove_duplicates
from troyline.news.models import Article, PublisherLogo
from troyline.news.relevance import is_relevant_headline
from troyline.news.tone import classify_tone

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

RETENTION = timedelta(days=7)


def refresh_news(engine: Engine, feeds: Sequence[NewsFeed]) -> None:
    """Store new articles and prune old ones. If every feed fails, nothing changes."""
    batches = fetch_from_publishers(feeds, fetch_relevant_articles)
    with Session(engine) as session, session.begin():
        store_articles(session, [article for batch in batches for article in batch])


def refresh_logos(engine: Engine, feeds: Sequence[NewsFeed]) -> None:
    logos = fetch_from_publishers(feeds, fetch_publisher_logo)
    with Session(engine) as session, session.begin():
        for logo in logos:
            session.merge(logo)


def fetch_from_publishers(
    feeds: Sequence[NewsFeed], fetch: Callable[[NewsFeed], Result]
) -> list[Result]:
    """Log each publisher that fails, and raise FeedError only if all of them do."""

    def fetch_or_log(feed: NewsFeed) -> Result:
        try:
            return fetch(feed)
        except FeedError as error:
            logger.warning("%s failed for %s: %s", fetch.__name__, feed.name, error)
            raise

    return fetch_each(feeds, fetch_or_log)


def fetch_publisher_logo(feed: NewsFeed) -> PublisherLogo:
    return PublisherLogo(publisher_id=feed.id, png=feed.fetch_logo())


def fetch_relevant_articles(feed: NewsFeed) -> list[Article]:
    """An article dated in the future is left for a later run."""
    return [
        Article(
            id=create_article_id(feed.id, article.url),
            publisher_id=feed.id,
            publisher_name=feed.name,
            headline=article.headline,
            url=article.url,
            published_at=article.published_at,
            tone=classify_tone(article.headline),
        )
        for article in feed.fetch_articles()
        if article.published_at <= get_now() and is_relevant_headline(article.headline)
    ]


def store_articles(session: Session, fetched_articles: Sequence[Article]) -> None:
    """A fetched article replaces the stored one of the same id, since headlines get edited."""
    stored_articles = session.exec(select(Article)).all()
    latest_articles = {article.id: article for article in [*stored_articles, *fetched_articles]}
    cutoff = get_now() - RETENTION
    articles = remove_duplicates(
        article for article in latest_articles.values() if article.published_at >= cutoff
    )
    session.exec(delete(Article).where(col(Article.id).not_in([row.id for row in articles])))
    for article in articles:
        session.merge(article)
