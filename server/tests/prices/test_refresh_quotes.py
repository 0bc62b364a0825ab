from datetime import timedelta

import pytest

from tests.feed_bodies import (
    NOW,
    build_cnbc_quotes,
    build_cnbc_row,
    build_swissquote_platform,
    build_yahoo_chart,
    parse_new_york_time,
)
from tests.feed_faults import FAULTY_REPLIES
from tests.support import read_latest_quote, store_latest_quote, store_series
from troyline.errors import FeedError
from troyline.prices.refresh_quotes import refresh_quotes

CNBC = "restQuote"
SWISSQUOTE_GOLD = "/XAU/USD"
EARLIER_TODAY = NOW - timedelta(minutes=10)

FAULTS = [
    *FAULTY_REPLIES,
    *(
        pytest.param(build_cnbc_quotes(build_cnbc_row(last=price)), id=f"price-{price}")
        for price in ("0.00", "-5", "Infinity")
    ),
    pytest.param(build_cnbc_quotes(build_cnbc_row("GLD")), id="omitted-symbol"),
    pytest.param(
        build_cnbc_quotes(build_cnbc_row(last_time="2028-01-13T11:00:00.000-0500")),
        id="future-time",
    ),
]


@pytest.fixture
def refresh_from_swissquote(engine, feeds, upstream):
    def refresh_price(price):
        upstream.add_route(SWISSQUOTE_GOLD, [build_swissquote_platform((price, price))])
        refresh_quotes(engine, feeds)
        return read_latest_quote(engine)

    return refresh_price


def test_quote_goes_from_feed_to_api_with_the_feeds_time(engine, feeds, upstream, api):
    upstream.add_route(CNBC, build_cnbc_quotes(build_cnbc_row()))

    refresh_quotes(engine, feeds)

    ts = parse_new_york_time("2027-01-13 11:01:30").timestamp() * 1000
    assert api.get("/quotes?symbols=XAU").json() == [
        {"symbol": "XAU", "price": 2010.5, "prevClose": 2000, "high": 2020, "low": 1990, "ts": ts}
    ]


def test_fallback_is_not_asked_when_the_primary_feed_works(engine, feeds, upstream):
    upstream.add_route(CNBC, build_cnbc_quotes(build_cnbc_row()))

    refresh_quotes(engine, feeds)

    assert upstream.list_urls(SWISSQUOTE_GOLD) == []


@pytest.mark.parametrize("fault", FAULTS)
def test_fallback_supplies_gold_after_a_fault(upstream, refresh_from_swissquote, fault):
    upstream.add_route(CNBC, fault)

    assert refresh_from_swissquote(2003).price == 2003


@pytest.mark.parametrize("fault", FAULTS)
def test_last_quote_stays_when_every_feed_fails(engine, feeds, upstream, fault):
    store_latest_quote(engine, price=2005, quoted_at=EARLIER_TODAY)
    upstream.add_route("", fault)

    with pytest.raises(FeedError, match="XAU"):
        refresh_quotes(engine, feeds)

    assert read_latest_quote(engine).price == 2005


def test_stalled_spot_quote_triggers_the_fallback(upstream, refresh_from_swissquote):
    row = build_cnbc_row(last_time="2027-01-13T09:00:00.000-0500")
    upstream.add_route(CNBC, build_cnbc_quotes(row))

    assert refresh_from_swissquote(2003).price == 2003


def test_fridays_quote_is_current_on_saturday(engine, feeds, upstream, clock):
    clock.move_to(parse_new_york_time("2027-01-16 12:00").timestamp())
    row = build_cnbc_row(last_time="2027-01-15T16:59:00.000-0500")
    upstream.add_route(CNBC, build_cnbc_quotes(row))

    refresh_quotes(engine, feeds)

    assert upstream.list_urls(SWISSQUOTE_GOLD) == []


def test_future_is_never_a_fallback_for_spot(engine, feeds, upstream):
    upstream.add_route("yahoo", build_yahoo_chart({}))

    with pytest.raises(FeedError):
        refresh_quotes(engine, feeds)

    assert read_latest_quote(engine, "GC=F").price == 190.5
    assert read_latest_quote(engine, "XAU") is None


def test_dated_contracts_come_only_from_yahoo(engine, feeds, upstream):
    upstream.add_route(CNBC, build_cnbc_quotes(build_cnbc_row()))
    upstream.add_route("/GCJ27.CMX", build_yahoo_chart({}))

    refresh_quotes(engine, feeds)

    assert read_latest_quote(engine, "GCJ27.CMX").price == 190.5
    assert "CMX" not in upstream.list_urls(CNBC)[0]


def test_older_quote_does_not_replace_a_newer_one(engine, feeds, upstream):
    store_latest_quote(engine, price=2005, quoted_at=NOW)
    upstream.add_route(CNBC, build_cnbc_quotes(build_cnbc_row()))

    refresh_quotes(engine, feeds)

    assert read_latest_quote(engine).price == 2005


def test_official_close_replaces_a_trade_timed_after_the_close(engine, feeds, upstream):
    late_row = build_cnbc_row("GLD", last_time="2027-01-12T16:00:02.000-0500")
    upstream.add_route(CNBC, build_cnbc_quotes(build_cnbc_row(), late_row))
    refresh_quotes(engine, feeds)
    closed_row = build_cnbc_row("GLD", last="2,006.00", last_time="2027-01-12")
    upstream.add_route(CNBC, build_cnbc_quotes(build_cnbc_row(), closed_row))

    refresh_quotes(engine, feeds)

    assert read_latest_quote(engine, "GLD").price == 2006


def test_missing_day_range_extends_todays_stored_range(engine, refresh_from_swissquote):
    store_latest_quote(engine, high=2008, low=1995, quoted_at=EARLIER_TODAY)

    quote = refresh_from_swissquote(2012)

    assert (quote.high, quote.low) == (2012, 1995)


def test_missing_day_range_restarts_with_the_session(engine, refresh_from_swissquote):
    store_latest_quote(engine, quoted_at=parse_new_york_time("2027-01-12 16:59"))

    quote = refresh_from_swissquote(2003)

    assert (quote.high, quote.low) == (2003, 2003)


def test_missing_previous_close_is_the_prior_daily_close(engine, refresh_from_swissquote):
    store_series(engine, "XAU", {"2027-01-11": 1970, "2027-01-12": 1980})

    assert refresh_from_swissquote(2003).previous_close == 1980


def test_missing_previous_close_is_kept_within_a_session(engine, refresh_from_swissquote):
    store_latest_quote(engine, previous_close=1999, quoted_at=EARLIER_TODAY)

    assert refresh_from_swissquote(2003).previous_close == 1999


def test_missing_previous_close_is_yesterdays_last_quote(engine, refresh_from_swissquote):
    store_latest_quote(engine, price=1985, quoted_at=parse_new_york_time("2027-01-12 16:59"))

    assert refresh_from_swissquote(2003).previous_close == 1985


def test_outdated_daily_close_is_not_the_previous_close(engine, refresh_from_swissquote):
    store_series(engine, "XAU", {"2026-12-31": 1500})

    assert refresh_from_swissquote(2003).previous_close == 2003


def test_stored_quotes_draw_the_intraday_chart(api, refresh_from_swissquote):
    refresh_from_swissquote(2003)

    bar_start_ms = parse_new_york_time("2027-01-13 11:00").timestamp() * 1000
    assert api.get("/candles?symbol=XAU&range=1D").json() == [{"t": bar_start_ms, "c": 2003}]


@pytest.mark.parametrize(
    ("last_time", "close_time"),
    [
        pytest.param("2027-01-12 17:30", "2027-01-12 17:00", id="daily-pause"),
        pytest.param("2027-01-09 18:23", "2027-01-08 17:00", id="saturday"),
        pytest.param("2027-01-10 17:59", "2027-01-08 17:00", id="sunday-before-open"),
        pytest.param("2027-01-01 10:00", "2026-12-31 17:00", id="holiday"),
    ],
)
def test_quote_outside_trading_hours_is_timed_at_the_last_close(
    engine, feeds, upstream, clock, last_time, close_time
):
    quoted_at = parse_new_york_time(last_time)
    clock.move_to(quoted_at.timestamp())
    upstream.add_route(CNBC, build_cnbc_quotes(build_cnbc_row(last_time=quoted_at.isoformat())))

    refresh_quotes(engine, feeds)

    assert read_latest_quote(engine).quoted_at == parse_new_york_time(close_time)
