import pytest

from tests.feed_bodies import build_ecb_daily, build_zip
from tests.feed_faults import FAULTY_REPLIES
from tests.support import read_series
from troyline.errors import FeedError
from troyline.feeds.client import MAX_BODY_BYTES
from troyline.feeds.ecb import EcbFeed
from troyline.feeds.fred import FredFeed
from troyline.fx.refresh import backfill_fx_archive, refresh_fx_rates
from troyline.fx.schemas import CurrencyCode

HISTORY_CSV = "Date,USD,JPY,INR,\n2027-01-08,1.25,200,100,\n2027-01-07,1.6,160,N/A,\n"


@pytest.fixture
def ecb(engine, feed_client, upstream, clock):
    """The ECB feed, with its history to Friday 2027-01-08 already stored."""
    upstream.add_route("history.zip", build_zip(HISTORY_CSV))
    feed = EcbFeed(feed_client, "https://ecb.test/daily.xml", "https://ecb.test/history.zip")
    refresh_fx_rates(engine, feed)
    upstream.requests.clear()
    return feed


def create_fred(feed_client, *currencies):
    return FredFeed(feed_client, "https://fred.test", currencies=currencies)


@pytest.mark.usefixtures("ecb")
def test_rates_are_converted_to_units_per_usd(engine):
    assert read_series(engine, "JPY") == {"2027-01-07": 100, "2027-01-08": 160}


@pytest.mark.usefixtures("ecb")
def test_euro_rate_is_the_inverse_of_the_usd_column(engine):
    assert read_series(engine, "EUR") == {"2027-01-07": 0.625, "2027-01-08": 0.8}


@pytest.mark.usefixtures("ecb")
def test_missing_rate_is_skipped(engine):
    assert read_series(engine, "INR") == {"2027-01-08": 80}


def test_next_business_day_needs_only_the_daily_file(engine, ecb, upstream):
    upstream.add_route("daily.xml", build_ecb_daily("2027-01-11", USD=2, JPY=300))

    refresh_fx_rates(engine, ecb)

    assert read_series(engine, "JPY")["2027-01-11"] == 150
    assert upstream.list_urls() == ["https://ecb.test/daily.xml"]


def test_missed_business_day_is_filled_from_the_history_file(engine, ecb, upstream):
    upstream.add_route("daily.xml", build_ecb_daily("2027-01-12", USD=2, JPY=300))
    upstream.add_route("history.zip", build_zip("Date,USD,JPY\n2027-01-12,2,300\n2027-01-11,2,280"))

    refresh_fx_rates(engine, ecb)

    assert read_series(engine, "JPY")["2027-01-11"] == 140


def test_bad_rate_does_not_drop_the_other_currencies(engine, ecb, upstream):
    upstream.add_route("daily.xml", build_ecb_daily("2027-01-11", USD=2, JPY=-1, INR=180))

    refresh_fx_rates(engine, ecb)

    assert max(read_series(engine, "JPY")) == "2027-01-08"
    assert max(read_series(engine, "INR")) == "2027-01-11"


@pytest.mark.parametrize(
    "reply",
    [
        *FAULTY_REPLIES,
        "<!DOCTYPE a [<!ENTITY b 'c'>]><a>&b;</a>",
        build_ecb_daily("2027-01-11", USD=0, JPY=300),
        build_ecb_daily("2027-01-11", JPY=300),
    ],
)
def test_failure_keeps_the_stored_rates(engine, ecb, upstream, reply):
    upstream.add_route("daily.xml", reply)

    with pytest.raises(FeedError):
        refresh_fx_rates(engine, ecb)

    assert read_series(engine, "JPY") == {"2027-01-07": 100, "2027-01-08": 160}


def test_oversized_archive_member_is_refused(ecb, upstream):
    upstream.add_route("history.zip", build_zip("0" * (MAX_BODY_BYTES + 1)))

    with pytest.raises(FeedError, match="exceeds"):
        ecb.fetch_rates(None)


def test_early_usd_per_unit_series_is_inverted(engine, feed_client, upstream):
    upstream.add_route("id=DEXUSUK", "observation_date,DEXUSUK\n1980-01-02,2.5\n")

    backfill_fx_archive(engine, create_fred(feed_client, CurrencyCode.GBP))

    assert read_series(engine, "GBP") == {"1980-01-02": 0.4}


def test_early_rates_end_where_the_ecb_series_starts(engine, feed_client, upstream):
    upstream.add_route("id=DEXINUS", "observation_date,DEXINUS\n2008-12-31,48\n2009-01-02,49\n")

    backfill_fx_archive(engine, create_fred(feed_client, CurrencyCode.INR))

    assert read_series(engine, "INR") == {"2008-12-31": 48}


def test_only_the_failed_early_series_is_requested_again(engine, feed_client, upstream):
    upstream.add_route("id=DEXINUS", "observation_date,DEXINUS\n2008-12-31,48\n")
    fred = create_fred(feed_client, CurrencyCode.GBP, CurrencyCode.INR)

    for _ in range(2):
        with pytest.raises(FeedError, match="GBP"):
            backfill_fx_archive(engine, fred)

    assert [len(upstream.list_urls(name)) for name in ("DEXUSUK", "DEXINUS")] == [2, 1]
