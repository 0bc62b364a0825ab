from pathlib import Path

import pytest

from troyline.feeds.config import load_feed_config
from troyline.feeds.container import create_live_feeds


@pytest.fixture
def feeds(feed_client, clock):
    """The release's price feeds and addresses, on the in-process upstream."""
    config = load_feed_config(Path(__file__).parents[2] / "feeds.toml")
    feeds = create_live_feeds(config, feed_client).prices
    feeds.candles[-1].request_interval_seconds = 0
    feeds.gold_archive.request_interval_seconds = 0
    return feeds
