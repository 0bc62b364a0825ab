from datetime import timedelta

import pytest

from dev.sample_article_pages import create_article_router
from dev.sample_news import create_sample_news_feeds, load_catalog
from tests.feed_bodies import NOW
from troyline.news.refresh import refresh_logos, refresh_news

FEEDS = create_sample_news_feeds("http://testserver")

pytestmark = pytest.mark.usefixtures("clock")


def test_sample_news_stays_fresh_without_repeats(engine, api, clock):
    refresh_news(engine, FEEDS)
    clock.shift(timedelta(days=3))

    refresh_news(engine, FEEDS)

    times = [item["publishedAt"] / 1000 for item in api.get("/news").json()]
    assert len(times) == len(load_catalog().articles)
    assert min(times) > (NOW + timedelta(days=2)).timestamp()


def test_every_sample_article_and_logo_opens(engine, api):
    api.app.include_router(create_article_router())

    refresh_news(engine, FEEDS)
    refresh_logos(engine, FEEDS)

    items = api.get("/news").json()
    assert {api.get(item["url"]).status_code for item in items} == {200}
    assert {api.get(item["logoUrl"]).headers["content-type"] for item in items} == {"image/png"}


def test_stored_links_follow_a_changed_api_url(engine, api):
    refresh_news(engine, FEEDS)

    refresh_news(engine, create_sample_news_feeds("http://127.0.0.1:8001/"))

    prefixes = {item["url"].rpartition("/")[0] for item in api.get("/news").json()}
    assert prefixes == {"http://127.0.0.1:8001/sample-articles"}
