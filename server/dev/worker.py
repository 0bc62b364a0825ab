"""The sample worker: `python -m dev.worker`."""

import argparse

from dev.sample_calendar import get_sample_calendar
from dev.sample_database import open_sample_database
from dev.sample_news import DEFAULT_API_URL, create_sample_news_feeds
from dev.sample_odds import SampleOddsFeed
from dev.sample_prices import SamplePriceFeed
from dev.sample_rates import SampleFxFeed, SampleYieldFeed
from troyline.feeds.container import Feeds, PriceFeeds
from troyline.scheduler import create_stop_event, run_scheduler
from troyline.settings import Settings, configure_logging
from troyline.worker import create_jobs


def create_sample_feeds(api_url: str = DEFAULT_API_URL) -> Feeds:
    price_feed = SamplePriceFeed()
    return Feeds(
        prices=PriceFeeds(
            quotes=[price_feed], candles=[price_feed], get_calendar=get_sample_calendar
        ),
        fx=SampleFxFeed(),
        yields=SampleYieldFeed(),
        news=create_sample_news_feeds(api_url),
        odds=SampleOddsFeed(),
    )


def main() -> None:
    parser = argparse.ArgumentParser(description="Refresh the database from the sample feeds.")
    parser.add_argument("--api-url", default=DEFAULT_API_URL, help="base of the article links")
    feeds = create_sample_feeds(parser.parse_args().api_url)
    settings = Settings()
    configure_logging(settings)
    engine = open_sample_database(settings)
    run_scheduler(engine, create_jobs(engine, feeds), create_stop_event())


if __name__ == "__main__":
    main()
