from fastapi import APIRouter, Request, Response

from troyline.fx.queries import read_fx_rates
from troyline.fx.schemas import CurrencyCode, FxRates
from troyline.history.queries import read_values
from troyline.response_cache import ResponseCache
from troyline.schemas import Candle, build_daily_candles, describe_errors


def create_fx_router(cache: ResponseCache) -> APIRouter:
    router = APIRouter(responses=describe_errors(503))

    @router.get("/fx", response_model=FxRates)
    async def get_fx_rates(request: Request) -> Response:
        """The latest units per USD of every currency."""
        return await cache.get_response(request, "fx", read_fx_rates, ttl_seconds=30)

    @router.get("/fx/history", response_model=list[Candle])
    async def list_fx_history(request: Request, currency: CurrencyCode) -> Response:
        """Every daily rate in units per USD, ascending. Empty for USD."""
        return await cache.get_response(
            request,
            f"fx-history:{currency}",
            lambda session: build_daily_candles(read_values(session, currency)),
            ttl_seconds=30,
        )

    return router
