from datetime import date, timedelta

import pytest

from tests.feed_bodies import NOW, build_gold_council_year, build_swissquote_platform
from troyline.errors import FeedError
from troyline.feeds.gold_council import GoldCouncilFeed
from troyline.feeds.protocols import FeedQuote
from troyline.feeds.swissquote import SwissquoteFeed
from troyline.market.instruments import GOLD


@pytest.fixture
def swissquote(feed_client):
    return SwissquoteFeed(feed_client, "https://swissquote.test")


@pytest.fixture
def gold_council(feed_client):
    return GoldCouncilFeed(feed_client, "https://council.test", request_interval_seconds=0)


def test_swissquote_price_is_the_midpoint_of_the_narrowest_spread(swissquote, upstream):
    upstream.add_route("/XAU/USD", [build_swissquote_platform((1990, 2020), (2000, 2001))])

    assert swissquote.fetch_quotes([GOLD]) == [FeedQuote("XAU", 2000.5, NOW)]


def test_swissquote_uses_the_newest_platform(swissquote, upstream):
    older = build_swissquote_platform((1900, 1900), quoted_at=NOW - timedelta(hours=1))
    upstream.add_route("/XAU/USD", [older, build_swissquote_platform((2000, 2002))])

    assert swissquote.fetch_quotes([GOLD]) == [FeedQuote("XAU", 2001, NOW)]


@pytest.mark.parametrize(
    "platforms", [[], [build_swissquote_platform()], [build_swissquote_platform((0, 2000))]]
)
def test_swissquote_without_a_valid_price_is_a_feed_error(swissquote, upstream, platforms):
    upstream.add_route("/XAU/USD", platforms)

    with pytest.raises(FeedError, match="no valid price"):
        swissquote.fetch_quotes([GOLD])


def test_gold_council_request_covers_one_calendar_year(gold_council, upstream):
    upstream.add_route("council.test", build_gold_council_year(1970))

    gold_council.fetch_year(1970)

    assert upstream.list_urls() == ["https://council.test/0,31535999999"]


def test_gold_council_null_price_is_skipped(gold_council, upstream):
    body = build_gold_council_year(1970)
    body["chartData"]["USD"][0][1] = None
    upstream.add_route("council.test", body)

    assert min(gold_council.fetch_year(1970)) == date(1970, 1, 2)


@pytest.mark.parametrize("body", [build_gold_council_year(1970, 52), build_gold_council_year(2024)])
def test_gold_council_sparse_or_other_year_is_refused(gold_council, upstream, body):
    upstream.add_route("council.test", body)

    with pytest.raises(FeedError, match="not a daily series"):
        gold_council.fetch_year(1970)
