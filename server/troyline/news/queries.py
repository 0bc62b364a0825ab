from sqlmodel import Session, col, select

from troyline.clock import convert_time_to_epoch_ms
from troyline.errors import NotFoundError
from troyline.news.models import Article, PublisherLogo
from troyline.news.schemas import NewsItem

MAX_NEWS_ITEM_COUNT = 100


def read_news(session: Session) -> list[NewsItem]:
    articles = session.exec(
        select(Article)
        .order_by(col(Article.published_at).desc(), col(Article.id))
        .limit(MAX_NEWS_ITEM_COUNT)
    )
    return [
        NewsItem(
            id=article.id,
            publisher=article.publisher_name,
            logo_url=f"/news/logos/{article.publisher_id}.png",
            headline=article.headline,
            url=article.url,
            published_at=convert_time_to_epoch_ms(article.published_at),
            tone=article.tone,
        )
        for article in articles
    ]


def read_logo(session: Session, publisher_id: str) -> bytes:
    logo = session.get(PublisherLogo, publisher_id)
    if logo is None:
        raise NotFoundError(f"No logo is stored for publisher_id {publisher_id!r}.")
    return logo.png
