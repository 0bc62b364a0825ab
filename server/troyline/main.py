"""The API process: `python -m troyline.main`."""

import argparse

import uvicorn
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from sqlalchemy import Engine

from troyline.database import create_database_engine
from troyline.errors import DataUnavailableError, NotFoundError
from troyline.fx.router import create_fx_router
from troyline.health.router import create_health_router
from troyline.market.calendars import GOLD_CALENDAR, TradingCalendar
from troyline.market.router import create_market_router
from troyline.news.router import create_news_router
from troyline.odds.router import create_odds_router
from troyline.prices.router import create_prices_router
from troyline.rates.router import create_rates_router
from troyline.response_cache import ResponseCache
from troyline.settings import Settings, configure_logging


def create_app(engine: Engine, gold_calendar: TradingCalendar = GOLD_CALENDAR) -> FastAPI:
    app = FastAPI(
        title="Troyline API",
        version="1",
        generate_unique_id_function=get_operation_id,
        docs_url=None,
        redoc_url=None,
        # OpenTelemetry request spans would record client addresses.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.add_exception_handler(NotFoundError, handle_not_found)
    app.add_exception_handler(DataUnavailableError, handle_data_unavailable)

    cache = ResponseCache(engine)
    app.include_router(create_prices_router(cache))
    app.include_router(create_market_router(cache, gold_calendar))
    app.include_router(create_fx_router(cache))
    app.include_router(create_rates_router(cache))
    app.include_router(create_news_router(cache))
    app.include_router(create_odds_router(cache))
    app.include_router(create_health_router(engine))
    return app


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


async def handle_not_found(request: Request, error: Exception) -> JSONResponse:
    return JSONResponse({"detail": str(error)}, status_code=404)


async def handle_data_unavailable(request: Request, error: Exception) -> JSONResponse:
    return JSONResponse({"detail": str(error)}, status_code=503, headers={"retry-after": "5"})


def serve_app(app: FastAPI) -> None:
    """Serve `app` on the command line's `--host` and `--port`."""
    parser = argparse.ArgumentParser(description="Serve the Troyline API.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()
    uvicorn.run(
        app,
        host=arguments.host,
        port=arguments.port,
        # The access log and the WebSocket handshake log would record client addresses.
        access_log=False,
        ws="none",
        # The app has no startup or shutdown work.
        lifespan="off",
        proxy_headers=False,
        server_header=False,
        # Under load, uvloop leaves a burst of new connections waiting for seconds.
        loop="asyncio",
        # Longer than the app's 30 s poll interval, so that polls reuse their connection.
        timeout_keep_alive=75,
    )


def main() -> None:
    settings = Settings()
    configure_logging(settings)
    serve_app(create_app(create_database_engine(settings.database_url)))


if __name__ == "__main__":
    main()
