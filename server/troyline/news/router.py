from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from troyline.news.queries import read_logo, read_news
from troyline.news.schemas import NewsItem
from troyline.response_cache import ResponseCache
from troyline.schemas import describe_errors


def create_news_router(cache: ResponseCache) -> APIRouter:
    router = APIRouter(responses=describe_errors(503))

    @router.get("/news", response_model=list[NewsItem])
    async def list_news(request: Request) -> Response:
        """The latest headlines, newest first."""
        return await cache.get_response(request, "news", read_news, ttl_seconds=30)

    @router.get(
        "/news/logos/{publisher_id}.png",
        response_class=Response,
        responses={200: {"content": {"image/png": {}}}, **describe_errors(404)},
    )
    async def get_publisher_logo(
        request: Request, publisher_id: Annotated[str, Path(pattern=r"^[a-z0-9-]{1,40}$")]
    ) -> Response:
        """A publisher's logo."""
        return await cache.get_response(
            request,
            f"logo:{publisher_id}",
            lambda session: read_logo(session, publisher_id),
            ttl_seconds=86_400,
            media_type="image/png",
        )

    return router
