import logging
from contextlib import suppress
from datetime import date, timedelta
from functools import partial

import httpx
import pytest
from sqlmodel import Session

from tests.feed_bodies import (
    build_cnbc_bars,
    build_yahoo_chart,
    parse_new_york_time,
)
from tests.feed_faults import FAULTY_REPLIES
from tests.support import read_series
from troyline.errors import FeedError
from troyline.history.queries import store_imported_values
from troyline.prices.refresh_candles import refresh_daily_closes

GOLD_BARS = "/XAU=/1D/"
YAHOO_GLD = "chart/GLD?"
YAHOO_GLD_FULL = "chart/GLD?period1=0&"
CNBC_GLD = "/GLD/1D/"
GLD_HISTORY = {"2020-01-02": 140, "2020-01-03": 142, "2020-01-06": 144, "2027-01-11": 200}


@pytest.fixture
def refresh_closes(engine, feeds, upstream):
    upstream.add_route(GOLD_BARS, build_cnbc_bars({"2027-01-12": 2000}))
    return lambda: refresh_daily_closes(engine, feeds)


@pytest.fixture
def stored_gld(refresh_closes, upstream):
    upstream.add_route(YAHOO_GLD, build_yahoo_chart(GLD_HISTORY))
    refresh_closes()


def import_values(engine, series, values):
    with Session(engine) as session, session.begin():
        store_imported_values(session, series, values)


def build_requested_chart(closes, request):
    start = int(request.url.params["period1"])
    days = [day for day in closes if parse_new_york_time(day).timestamp() >= start]
    return build_yahoo_chart({day: closes[day] for day in days})


def test_backfill_logs_its_progress(refresh_closes, caplog):
    caplog.set_level(logging.INFO, "troyline")

    refresh_closes()

    assert "Backfilled XAU from cnbc-bars: 1 closes since 2027-01-12" in caplog.messages


def test_later_run_fetches_only_recent_closes(refresh_closes, upstream):
    refresh_closes()
    refresh_closes()

    start_dates = [url.partition(GOLD_BARS)[2][:8] for url in upstream.list_urls(GOLD_BARS)]
    assert start_dates == ["20100101", "20270102"]


def test_restart_after_a_month_fetches_the_missed_closes(refresh_closes, upstream, clock):
    refresh_closes()
    clock.shift(timedelta(days=30))

    refresh_closes()

    assert f"{GOLD_BARS}20270102" in upstream.list_urls(GOLD_BARS)[-1]


def test_dated_contract_has_no_fallback(refresh_closes, upstream):
    refresh_closes()

    assert [url for url in upstream.list_urls(".CMX") if "yahoo" not in url] == []


def test_unfinished_session_is_not_stored(engine, refresh_closes, upstream):
    upstream.add_route(GOLD_BARS, build_cnbc_bars({"2027-01-12": 2000, "2027-01-13": 2010}))

    refresh_closes()

    assert read_series(engine, "XAU") == {"2027-01-12": 2000}


def test_session_is_stored_after_it_closes(engine, refresh_closes, upstream, clock):
    clock.move_to(parse_new_york_time("2027-01-13 17:20").timestamp())
    upstream.add_route(GOLD_BARS, build_cnbc_bars({"2027-01-13": 2010}))

    refresh_closes()

    assert read_series(engine, "XAU") == {"2027-01-13": 2010}


def test_weekend_placeholder_bars_are_dropped(engine, refresh_closes, upstream):
    closes = {"2027-01-08": 2000, "2027-01-09": 2000, "2027-01-10": 2000}
    upstream.add_route(GOLD_BARS, build_cnbc_bars(closes))

    refresh_closes()

    assert read_series(engine, "XAU") == {"2027-01-08": 2000}


def test_holiday_placeholder_bar_is_dropped(engine, refresh_closes, upstream):
    upstream.add_route(GOLD_BARS, build_cnbc_bars({"2026-12-31": 2000, "2027-01-01": 2000}))

    refresh_closes()

    assert read_series(engine, "XAU") == {"2026-12-31": 2000}


def test_bitcoin_keeps_its_weekend_bars(engine, refresh_closes, upstream):
    upstream.add_route("/BTC.CM=/1D/", build_cnbc_bars({"2027-01-09": 50_000}))

    refresh_closes()

    assert read_series(engine, "BTC") == {"2027-01-09": 50_000}


@pytest.mark.parametrize("reply", [*FAULTY_REPLIES, build_cnbc_bars({}), {"status": "ERROR"}])
def test_failure_keeps_the_stored_closes(engine, refresh_closes, upstream, reply):
    refresh_closes()
    upstream.add_route(GOLD_BARS, reply)

    with pytest.raises(FeedError, match="XAU"):
        refresh_closes()

    assert read_series(engine, "XAU") == {"2027-01-12": 2000}


def test_gold_failure_does_not_stop_other_symbols(engine, refresh_closes, upstream):
    upstream.add_route(GOLD_BARS, httpx.Response(403, text="<html>Denied</html>"))
    upstream.add_route(YAHOO_GLD, build_yahoo_chart(GLD_HISTORY))

    with suppress(FeedError):
        refresh_closes()

    assert read_series(engine, "GLD") == GLD_HISTORY


@pytest.mark.usefixtures("stored_gld")
def test_fallback_continues_the_series(engine, refresh_closes, upstream):
    upstream.add_route("yahoo", httpx.Response(429))
    upstream.add_route(f"{CNBC_GLD}20270101", build_cnbc_bars({"2027-01-12": 201}))

    refresh_closes()

    assert read_series(engine, "GLD") == {**GLD_HISTORY, "2027-01-12": 201}


def test_recovered_primary_feed_replaces_every_fallback_close(
    engine, refresh_closes, upstream, clock
):
    primary_closes = {"2027-01-04": 2004, "2027-01-11": 2011, "2027-01-19": 2019}
    upstream.add_route("chart/GC=F?", build_yahoo_chart({"2027-01-04": 2004, "2027-01-11": 2011}))
    refresh_closes()
    clock.shift(timedelta(weeks=1))
    upstream.add_route("chart/GC=F?", httpx.Response(404))
    upstream.add_route("/@GC.1/1D/", build_cnbc_bars(dict.fromkeys(primary_closes, 2050)))
    refresh_closes()
    upstream.add_route("chart/GC=F?", partial(build_requested_chart, primary_closes))

    refresh_closes()

    assert read_series(engine, "GC=F") == primary_closes


def test_primary_feed_repeats_a_backfill_that_the_fallback_supplied(
    engine, refresh_closes, upstream
):
    upstream.add_route(CNBC_GLD, build_cnbc_bars({"2027-01-11": 200}))
    refresh_closes()
    upstream.add_route(YAHOO_GLD_FULL, build_yahoo_chart(GLD_HISTORY))

    refresh_closes()

    assert read_series(engine, "GLD") == GLD_HISTORY


@pytest.mark.usefixtures("stored_gld")
def test_split_replaces_the_whole_series(engine, refresh_closes, upstream):
    restated = {"2020-01-03": 71, "2020-01-06": 72, "2027-01-11": 100, "2027-01-12": 101}
    upstream.add_route(YAHOO_GLD, build_yahoo_chart({"2027-01-11": 100, "2027-01-12": 101}))
    upstream.add_route(YAHOO_GLD_FULL, build_yahoo_chart(restated))

    refresh_closes()

    assert read_series(engine, "GLD") == restated


@pytest.mark.usefixtures("stored_gld")
@pytest.mark.parametrize("reply", [httpx.Response(500), build_yahoo_chart({"2027-01-11": 100})])
def test_split_changes_nothing_without_the_restated_history(
    engine, refresh_closes, upstream, reply
):
    upstream.add_route(YAHOO_GLD, build_yahoo_chart({"2027-01-11": 100, "2027-01-12": 101}))
    upstream.add_route(YAHOO_GLD_FULL, reply)

    refresh_closes()

    assert read_series(engine, "GLD") == GLD_HISTORY


@pytest.mark.usefixtures("stored_gld")
def test_split_keeps_imported_rows(engine, refresh_closes, upstream):
    import_values(engine, "GLD", {date(2020, 1, 2): 139})
    restated = {day: close / 2 for day, close in GLD_HISTORY.items()}
    upstream.add_route(YAHOO_GLD, build_yahoo_chart(restated))

    refresh_closes()

    assert read_series(engine, "GLD") == {**restated, "2020-01-02": 139}


def test_feed_writes_only_outside_an_imported_span(engine, refresh_closes, upstream):
    import_values(engine, "XAU", {date(2027, 1, 5): 1905, date(2027, 1, 7): 1907})
    upstream.add_route(GOLD_BARS, build_cnbc_bars({f"2027-01-0{day}": 2000 for day in range(4, 9)}))

    refresh_closes()

    expected = {"2027-01-04": 2000, "2027-01-05": 1905, "2027-01-07": 1907, "2027-01-08": 2000}
    assert read_series(engine, "XAU") == expected
