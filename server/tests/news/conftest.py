import pytest

from troyline.feeds.publisher import PublisherConfig, PublisherFeed


def create_publisher(feed_client, publisher_id):
    config = PublisherConfig(
        id=publisher_id,
        name=publisher_id.title(),
        feed_url=f"https://feeds.{publisher_id}.test/rss",
        site_host=f"www.{publisher_id}.test",
    )
    return PublisherFeed(feed_client, config)


@pytest.fixture
def wire(feed_client, clock):
    return create_publisher(feed_client, "wire")


@pytest.fixture
def daily(feed_client, clock):
    return create_publisher(feed_client, "daily")
