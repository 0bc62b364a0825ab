import pytest

from tests.feed_bodies import build_gold_council_year
from tests.support import read_series
from troyline.errors import FeedError
from troyline.prices.refresh_candles import backfill_gold_archive


def test_archive_backfill_resumes_at_the_year_that_failed(engine, feeds, upstream):
    feeds.gold_archive.years = range(1970, 1972)
    upstream.add_route("/31536000000,", build_gold_council_year(1971))
    with pytest.raises(FeedError):
        backfill_gold_archive(engine, feeds.gold_archive)
    upstream.requests.clear()
    upstream.add_route("/0,", build_gold_council_year(1970))

    backfill_gold_archive(engine, feeds.gold_archive)

    assert len(upstream.requests) == 1
    assert {day[:4] for day in read_series(engine, "XAU")} == {"1970", "1971"}
