from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.exceptions import RequestValidationError

from troyline.clock import get_now
from troyline.errors import NotFoundError
from troyline.market.instruments import get_instruments
from troyline.prices.queries import read_candles, read_quotes
from troyline.prices.schemas import CandleRange, Quote
from troyline.response_cache import ResponseCache
from troyline.schemas import Candle, describe_errors

MAX_SYMBOL_COUNT = 50
MAX_SYMBOL_LENGTH = 20

SymbolsParameter = Annotated[
    str,
    Query(
        min_length=1,
        max_length=MAX_SYMBOL_COUNT * (MAX_SYMBOL_LENGTH + 1),
        description=f"At most {MAX_SYMBOL_COUNT} comma-separated symbols.",
    ),
]


def create_prices_router(cache: ResponseCache) -> APIRouter:
    router = APIRouter()

    @router.get("/quotes", response_model=list[Quote], responses=describe_errors(503))
    async def list_quotes(request: Request, symbols: SymbolsParameter) -> Response:
        """Latest quotes in the requested order. Unknown symbols are omitted."""
        known_symbols = parse_symbols(symbols)
        return await cache.get_response(
            request,
            f"quotes:{','.join(known_symbols)}",
            lambda session: read_quotes(session, known_symbols),
            ttl_seconds=1,
        )

    @router.get("/candles", response_model=list[Candle], responses=describe_errors(404, 503))
    async def list_candles(
        request: Request,
        symbol: Annotated[str, Query(min_length=1, max_length=MAX_SYMBOL_LENGTH)],
        candle_range: Annotated[CandleRange, Query(alias="range")],
    ) -> Response:
        """Ascending closes: intraday for 1D and 5D, every completed trading date otherwise."""
        if symbol not in get_instruments(get_now().date()):
            raise NotFoundError(f"Unknown symbol {symbol!r}. /instruments lists the symbols.")
        is_intraday = candle_range in {CandleRange.ONE_DAY, CandleRange.FIVE_DAYS}
        return await cache.get_response(
            request,
            f"candles:{symbol}:{candle_range}",
            lambda session: read_candles(session, symbol, candle_range),
            ttl_seconds=5 if is_intraday else 30,
        )

    return router


def parse_symbols(symbols: str) -> list[str]:
    """Return the distinct known symbols of a comma-separated list."""
    requested_symbols = symbols.split(",")
    if len(requested_symbols) > MAX_SYMBOL_COUNT:
        message = f"At most {MAX_SYMBOL_COUNT} symbols are allowed, got {len(requested_symbols)}"
        raise RequestValidationError(
            [{"type": "too_long", "loc": ("query", "symbols"), "msg": message}]
        )
    instruments = get_instruments(get_now().date())
    distinct_symbols = dict.fromkeys(map(str.strip, requested_symbols))
    return [symbol for symbol in distinct_symbols if symbol in instruments]
