from datetime import date

import pytest

from tests.feed_bodies import (
    NOW,
    build_cnbc_bars,
    build_cnbc_quotes,
    build_cnbc_row,
    parse_new_york_time,
)
from troyline.errors import FeedError
from troyline.feeds.cnbc_bars import CnbcBarsFeed
from troyline.feeds.cnbc_quote import CnbcQuoteFeed
from troyline.feeds.protocols import HISTORY_START, FeedQuote
from troyline.market.instruments import GOLD, get_instruments

INSTRUMENTS = get_instruments(NOW.date())


@pytest.fixture
def fetch_quotes(feed_client, upstream):
    def fetch_rows(*rows):
        upstream.add_route("quote.test", build_cnbc_quotes(*rows))
        instruments = [INSTRUMENTS[symbol] for symbol in ("XAU", "GLD", "GC=F")]
        return CnbcQuoteFeed(feed_client, "https://quote.test/").fetch_quotes(instruments)

    return fetch_rows


@pytest.fixture
def bars_feed(feed_client, clock):
    return CnbcBarsFeed(feed_client, "https://bars.test", request_interval_seconds=0)


def test_quote_parses_numbers_with_commas(fetch_quotes):
    quoted_at = parse_new_york_time("2027-01-13 11:01:30")

    assert fetch_quotes(build_cnbc_row()) == [FeedQuote("XAU", 2010.5, quoted_at, 2000, 2020, 1990)]


def test_quote_request_encodes_all_symbols_in_one_batch(fetch_quotes, upstream):
    fetch_quotes(build_cnbc_row())

    [request] = upstream.requests
    assert b"symbols=XAU%3D%7CGLD%7C%40GC.1&" in request.url.query


def test_quote_treats_a_zero_day_range_as_missing(fetch_quotes):
    [quote] = fetch_quotes(build_cnbc_row(high="0.00", low="0.00"))

    assert (quote.high, quote.low) == (None, None)


@pytest.mark.parametrize(
    ("last_time", "expected_time"),
    [("2027-01-12", "2027-01-12 16:00"), ("2026-11-27", "2026-11-27 13:00")],
)
def test_quote_with_only_a_date_is_timed_at_the_close(fetch_quotes, last_time, expected_time):
    [quote] = fetch_quotes(build_cnbc_row("GLD", last_time=last_time))

    assert quote.quoted_at == parse_new_york_time(expected_time)


def test_quote_derives_previous_close_from_change_between_sessions(fetch_quotes):
    [quote] = fetch_quotes(build_cnbc_row(previous_day_closing="2,010.50", change="-4.50"))

    assert quote.previous_close == 2015


def test_quote_has_no_previous_close_when_unchanged_between_sessions(fetch_quotes):
    [quote] = fetch_quotes(build_cnbc_row(previous_day_closing="2,010.50", change="UNCH"))

    assert quote.previous_close is None


@pytest.mark.parametrize(
    "bad_row",
    [
        {"symbol": "GLD", "code": 1},
        build_cnbc_row("GLD", code=1),
        build_cnbc_row("UNREQUESTED"),
        build_cnbc_row("GLD", last_time="yesterday"),
        build_cnbc_row("GLD", last_time="2027-01-13T11:00:00"),
        *(build_cnbc_row("GLD", last=last) for last in ("0.00", "-1", "NaN", "1e999", None)),
        None,
    ],
)
def test_bad_row_does_not_drop_its_batch(fetch_quotes, bad_row):
    quotes = fetch_quotes(bad_row, build_cnbc_row())

    assert [quote.symbol for quote in quotes] == ["XAU"]


def test_bars_request_uses_new_york_time(bars_feed, upstream):
    upstream.add_route("bars.test", build_cnbc_bars({}))

    bars_feed.fetch_intraday_closes(GOLD, parse_new_york_time("2027-01-12 18:00"))

    assert upstream.list_urls() == [
        "https://bars.test/XAU=/5M/20270112180000/20270114110200/adjusted/EST5EDT.json"
    ]


def test_gold_bars_are_not_requested_before_2010(bars_feed, upstream):
    upstream.add_route("/XAU=/1D/20100101000000/", build_cnbc_bars({"2010-01-04": 1120}))

    assert bars_feed.fetch_daily_closes(GOLD, HISTORY_START) == {date(2010, 1, 4): 1120}


def test_daily_bar_is_dated_by_trade_time(bars_feed, upstream):
    upstream.add_route("bars.test", build_cnbc_bars({"2027-01-11 23:00": 2000}))

    assert bars_feed.fetch_daily_closes(GOLD, date(2027, 1, 1)) == {date(2027, 1, 11): 2000}


def test_bad_bar_does_not_drop_its_batch(bars_feed, upstream):
    upstream.add_route("bars.test", build_cnbc_bars({"2027-01-11": "0.0000", "2027-01-12": 2000}))

    assert bars_feed.fetch_daily_closes(GOLD, date(2027, 1, 1)) == {date(2027, 1, 12): 2000}


def test_bars_error_sent_as_200_is_a_feed_error(bars_feed, upstream):
    upstream.add_route("bars.test", {"status": "ERROR", "statusMessage": "no such symbol"})

    with pytest.raises(FeedError, match="no such symbol"):
        bars_feed.fetch_daily_closes(GOLD, date(2027, 1, 1))
