from fastapi import APIRouter, Request, Response

from troyline.clock import convert_time_to_epoch_ms, get_now
from troyline.market.calendars import TradingCalendar
from troyline.market.instruments import get_instruments
from troyline.market.schemas import Instrument, MarketHours
from troyline.response_cache import ResponseCache


def create_market_router(cache: ResponseCache, gold_calendar: TradingCalendar) -> APIRouter:
    router = APIRouter()

    @router.get("/instruments", response_model=list[Instrument])
    async def list_instruments(request: Request) -> Response:
        """Every symbol that has quotes and candles, in display order."""
        return await cache.get_response(
            request,
            "instruments",
            lambda _: list(get_instruments(get_now().date()).values()),
            ttl_seconds=60,
        )

    @router.get("/market/hours", response_model=MarketHours)
    async def get_market_hours(request: Request) -> Response:
        """Whether spot gold is trading."""
        return await cache.get_response(
            request, "market-hours", lambda _: build_market_hours(gold_calendar), ttl_seconds=1
        )

    return router


def build_market_hours(calendar: TradingCalendar) -> MarketHours:
    now = get_now()
    next_change = calendar.get_next_change(now)
    return MarketHours(
        is_open=calendar.is_open(now),
        next_change_at=convert_time_to_epoch_ms(next_change) if next_change else None,
    )
