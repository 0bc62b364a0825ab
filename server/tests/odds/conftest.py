import pytest

from troyline.feeds.polymarket import PolymarketFeed


@pytest.fixture
def polymarket(feed_client, clock):
    return PolymarketFeed(feed_client, "https://polymarket.test")
