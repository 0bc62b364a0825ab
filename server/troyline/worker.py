"""The refresh process: `FEEDS_FILE=feeds.toml python -m troyline.worker`."""

import sys
from datetime import timedelta
from functools import partial

from sqlalchemy import Engine

from troyline.database import create_database_engine
from troyline.feeds.client import FeedClient
from troyline.feeds.config import load_feed_config
from troyline.feeds.container import Feeds, create_live_feeds
from troyline.fx.refresh import backfill_fx_archive, refresh_fx_rates
from troyline.news.refresh import refresh_logos, refresh_news
from troyline.odds.refresh import refresh_odds
from troyline.prices.refresh_candles import (
    backfill_gold_archive,
    refresh_daily_closes,
    refresh_intraday_bars,
)
from troyline.prices.refresh_quotes import refresh_quotes
from troyline.rates.refresh import refresh_yields
from troyline.scheduler import Job, create_stop_event, run_scheduler
from troyline.settings import Settings, configure_logging


def create_jobs(engine: Engine, feeds: Feeds) -> list[Job]:
    jobs = [
        Job("quotes", partial(refresh_quotes, engine, feeds.prices), timedelta(seconds=30)),
        Job("intradayCandles", partial(refresh_intraday_bars, engine, feeds.prices)),
        Job("dailyCandles", partial(refresh_daily_closes, engine, feeds.prices)),
        Job("fx", partial(refresh_fx_rates, engine, feeds.fx)),
        Job("rates", partial(refresh_yields, engine, feeds.yields)),
        Job("news", partial(refresh_news, engine, feeds.news)),
        Job("logos", partial(refresh_logos, engine, feeds.news), timedelta(hours=6)),
        Job("odds", partial(refresh_odds, engine, feeds.odds)),
    ]
    if gold_archive := feeds.prices.gold_archive:
        jobs.append(Job("goldArchive", partial(backfill_gold_archive, engine, gold_archive)))
    if feeds.fx_archive:
        jobs.append(Job("fxArchive", partial(backfill_fx_archive, engine, feeds.fx_archive)))
    return jobs


def main() -> None:
    settings = Settings()
    if settings.feeds_file is None:
        sys.exit("Set FEEDS_FILE to the feed address file, such as FEEDS_FILE=feeds.toml.")
    if "database_url" not in settings.model_fields_set:
        sys.exit("Set DATABASE_URL to the live database: the default one is for sample data.")
    try:
        config = load_feed_config(settings.feeds_file)
    except (OSError, ValueError) as error:
        sys.exit(f"Cannot read FEEDS_FILE {settings.feeds_file}: {error}")
    configure_logging(settings)
    engine = create_database_engine(settings.database_url)
    stop_event = create_stop_event()
    feeds = create_live_feeds(config, FeedClient(config.user_agent, stop_event=stop_event))
    run_scheduler(engine, create_jobs(engine, feeds), stop_event)


if __name__ == "__main__":
    main()
