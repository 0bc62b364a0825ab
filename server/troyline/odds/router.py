from fastapi import APIRouter, Request, Response

from troyline.odds.queries import read_odds
from troyline.odds.schemas import MarketOdds
from troyline.response_cache import ResponseCache
from troyline.schemas import describe_errors


def create_odds_router(cache: ResponseCache) -> APIRouter:
    router = APIRouter(responses=describe_errors(503))

    @router.get("/odds", response_model=list[MarketOdds])
    async def list_odds(request: Request) -> Response:
        """Open prediction markets by theme, the most traded first. A theme can be empty."""
        return await cache.get_response(request, "odds", read_odds, ttl_seconds=30)

    return router
