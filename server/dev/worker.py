"""The sample worker: `python -m dev.worker`."""

from dev.sample_calendar import get_sample_calendar
from dev.sample_database import open_sample_database
from dev.sample_prices import SamplePriceFeed
from dev.sample_rates import SampleFxFeed, SampleYieldFeed
from troyline.feeds.container import Feeds, PriceFeeds
from troyline.scheduler import create_stop_event, run_scheduler
from troyline.settings import Settings, configure_logging
from troyline.worker import create_jobs


def create_sample_feeds() -> Feeds:
    price_feed = SamplePriceFeed()
    return Feeds(
        prices=PriceFeeds(
            quotes=[price_feed], candles=[price_feed], get_calendar=get_sample_calendar
        ),
        fx=SampleFxFeed(),
        yields=SampleYieldFeed(),
    )


def main() -> None:
    settings = Settings()
    configure_logging(settings)
    engine = open_sample_database(settings)
    run_scheduler(engine, create_jobs(engine, create_sample_feeds()), create_stop_event())


if __name__ == "__main__":
    main()
