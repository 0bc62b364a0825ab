import pytest

from tests.feed_faults import FAULTY_REPLIES
from tests.support import read_series
from troyline.errors import FeedError
from troyline.feeds.fred import FredFeed
from troyline.rates.refresh import refresh_yields


@pytest.fixture
def fred(feed_client, upstream, clock):
    upstream.add_route("id=DGS10", "observation_date,DGS10\n2027-01-11,4.5\n")
    upstream.add_route("id=T10YIE", "observation_date,T10YIE\n2027-01-11,2.2\n")
    return FredFeed(feed_client, "https://fred.test")


@pytest.mark.parametrize(("date_header", "missing"), [("observation_date", ""), ("DATE", ".")])
def test_both_csv_formats_are_read(engine, fred, upstream, date_header, missing):
    upstream.add_route("id=DGS10", f"{date_header},DGS10\n2027-01-11,{missing}\n2027-01-12,4.6\n")

    refresh_yields(engine, fred)

    assert read_series(engine, "DGS10") == {"2027-01-12": 4.6}


def test_negative_breakeven_is_valid(engine, fred, upstream):
    upstream.add_route("id=T10YIE", "observation_date,T10YIE\n2027-01-11,-0.1\n")

    refresh_yields(engine, fred)

    assert read_series(engine, "T10YIE") == {"2027-01-11": -0.1}


def test_later_run_fetches_only_recent_values(engine, fred, upstream):
    refresh_yields(engine, fred)
    refresh_yields(engine, fred)

    start_dates = [url.partition("cosd=")[2] for url in upstream.list_urls("DGS10")]
    assert start_dates == ["1970-01-01", "2027-01-01"]


@pytest.mark.parametrize(
    "reply",
    [
        *FAULTY_REPLIES,
        "observation_date,OTHER\n2027-01-11,9\n",
        "observation_date,DGS10\n2027-01-11,nan\n",
    ],
)
def test_failure_keeps_the_stored_yields(engine, fred, upstream, reply):
    refresh_yields(engine, fred)
    upstream.add_route("id=DGS10", reply)

    with pytest.raises(FeedError, match="DGS10"):
        refresh_yields(engine, fred)

    assert read_series(engine, "DGS10") == {"2027-01-11": 4.5}


def test_failed_series_does_not_stop_the_other(engine, fred, upstream):
    upstream.add_route("id=DGS10", "")

    with pytest.raises(FeedError, match="DGS10"):
        refresh_yields(engine, fred)

    assert read_series(engine, "T10YIE") == {"2027-01-11": 2.2}
