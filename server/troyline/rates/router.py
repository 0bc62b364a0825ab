from fastapi import APIRouter, Request, Response

from troyline.rates.queries import read_real_rate
from troyline.rates.schemas import RealRate
from troyline.response_cache import ResponseCache
from troyline.schemas import describe_errors


def create_rates_router(cache: ResponseCache) -> APIRouter:
    router = APIRouter(responses=describe_errors(503))

    @router.get("/rates/real", response_model=RealRate)
    async def get_real_rate(request: Request) -> Response:
        """The 10-year Treasury yield, breakeven inflation and the history of their difference."""
        return await cache.get_response(request, "real-rate", read_real_rate, ttl_seconds=30)

    return router
