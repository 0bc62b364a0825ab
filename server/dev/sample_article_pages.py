"""The pages that the sample headlines link to."""

from html import escape
from pathlib import Path
from string import Template

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.sample_news import ARTICLES_PATH, SampleArticle, load_catalog
from troyline.errors import NotFoundError

TEMPLATE_PATH = Path(__file__).with_name("sample_article.html")


def create_article_router() -> APIRouter:
    router = APIRouter(prefix=ARTICLES_PATH, include_in_schema=False)
    articles_by_slug = {article.slug: article for article in load_catalog().articles}

    @router.get("/{slug}")
    def get_sample_article(slug: str) -> HTMLResponse:
        if slug not in articles_by_slug:
            raise NotFoundError(f"No sample article has the slug {slug!r}.")
        return HTMLResponse(render_article(articles_by_slug[slug]))

    return router


def render_article(article: SampleArticle) -> str:
    publisher = load_catalog().publishers[article.publisher_id]
    published_at = article.get_publication_time()
    return Template(TEMPLATE_PATH.read_text(encoding="utf-8")).substitute(
        publisher=escape(publisher.name),
        color=publisher.color,
        logo_url=f"/news/logos/{article.publisher_id}.png",
        headline=escape(article.headline),
        summary=escape(article.summary),
        published_at=f"{published_at:%B} {published_at.day}, {published_at:%Y, %H:%M} UTC",
        paragraphs="".join(f"<p>{escape(paragraph)}</p>" for paragraph in article.paragraphs),
    )
