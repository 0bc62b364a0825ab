from datetime import date

import httpx
import pytest

from tests.feed_bodies import NOW, build_yahoo_chart
from troyline.errors import FeedError
from troyline.feeds.protocols import HISTORY_START, FeedQuote
from troyline.feeds.yahoo import YahooFeed
from troyline.market.instruments import get_instruments

INSTRUMENTS = get_instruments(NOW.date())
GLD = INSTRUMENTS["GLD"]


@pytest.fixture
def feed(feed_client, clock):
    return YahooFeed(feed_client, "https://yahoo.test")


@pytest.fixture
def fetch_closes(feed, upstream):
    def fetch_chart(reply):
        upstream.add_route("yahoo.test", reply)
        return feed.fetch_daily_closes(GLD, HISTORY_START)

    return fetch_chart


def test_quote_uses_previous_close_and_not_chart_previous_close(feed, upstream):
    meta = {"regularMarketDayHigh": 191, "regularMarketDayLow": 188, "previousClose": 189}
    chart = build_yahoo_chart({"2027-01-13 09:30": 190}, "5m", chartPreviousClose=150, **meta)
    upstream.add_route("/GLD?", chart)

    assert feed.fetch_quotes([GLD]) == [FeedQuote("GLD", 190.5, NOW, 189, 191, 188)]


def test_quote_has_no_previous_close_before_the_session_trades(feed, upstream):
    upstream.add_route("/GC=F?", build_yahoo_chart({}, "5m", previousClose=190.5))

    [quote] = feed.fetch_quotes([INSTRUMENTS["GC=F"]])

    assert quote.previous_close is None


@pytest.mark.parametrize(
    "reply",
    [httpx.Response(404), httpx.Response(500), build_yahoo_chart({}, regularMarketPrice=0)],
)
def test_failed_symbol_does_not_drop_the_other_quotes(feed, upstream, reply):
    upstream.add_route("/GLD?", reply)
    upstream.add_route("/^GSPC?", build_yahoo_chart({}))

    quotes = feed.fetch_quotes([GLD, INSTRUMENTS["SPX"]])

    assert [quote.symbol for quote in quotes] == ["SPX"]


def test_full_history_is_requested_by_period(fetch_closes, upstream):
    fetch_closes(build_yahoo_chart({}))

    expected_url = f"https://yahoo.test/GLD?period1=0&period2={NOW.timestamp():.0f}&interval=1d"
    assert upstream.list_urls() == [expected_url]


def test_monthly_bars_are_refused(fetch_closes):
    with pytest.raises(FeedError, match="dataGranularity"):
        fetch_closes(build_yahoo_chart({"2026-12-01": 190}, "1mo"))


def test_null_close_is_skipped(fetch_closes):
    chart = build_yahoo_chart({"2027-01-11": None, "2027-01-12": 190})

    assert fetch_closes(chart) == {date(2027, 1, 12): 190}


def test_empty_result_has_no_closes(fetch_closes):
    assert fetch_closes(build_yahoo_chart({})) == {}


def test_summer_midnight_keeps_its_date_under_a_winter_offset(fetch_closes):
    assert fetch_closes(build_yahoo_chart({"2026-07-15 00:00": 190})) == {date(2026, 7, 15): 190}


def test_bitcoin_bar_is_dated_in_utc(fetch_closes):
    chart = build_yahoo_chart({"2027-01-11 19:00": 50_000}, exchangeTimezoneName="UTC")

    assert fetch_closes(chart) == {date(2027, 1, 12): 50_000}


def test_evening_session_does_not_replace_the_close(fetch_closes):
    chart = build_yahoo_chart({"2027-01-12 00:00": 2000, "2027-01-12 20:15": 2030})

    assert fetch_closes(chart) == {date(2027, 1, 12): 2000}


def test_close_excludes_dividends(fetch_closes):
    chart = build_yahoo_chart({"2027-01-12": 190})
    chart["chart"]["result"][0]["indicators"]["adjclose"] = [{"adjclose": [180]}]

    assert fetch_closes(chart) == {date(2027, 1, 12): 190}


def test_float_noise_is_rounded(fetch_closes):
    chart = build_yahoo_chart({"2027-01-12": 190.10000610351562})

    assert fetch_closes(chart) == {date(2027, 1, 12): 190.1}


def test_error_body_is_a_feed_error(fetch_closes):
    with pytest.raises(FeedError, match="Not Found"):
        fetch_closes({"chart": {"result": None, "error": {"code": "Not Found"}}})
