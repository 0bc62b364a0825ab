import pytest

from tests.feed_bodies import build_cnbc_bars, build_yahoo_chart, parse_new_york_time
from tests.feed_faults import FAULTY_REPLIES
from troyline.errors import FeedError
from troyline.prices.refresh_candles import refresh_intraday_bars

GOLD_BARS = "/XAU=/5M/"


@pytest.fixture
def refresh_gold(engine, feeds, upstream):
    def refresh_closes(closes):
        upstream.add_route(GOLD_BARS, build_cnbc_bars(closes))
        refresh_intraday_bars(engine, feeds)

    return refresh_closes


def get_closes(api, symbol, candle_range):
    candles = api.get("/candles", params={"symbol": symbol, "range": candle_range}).json()
    return [candle["c"] for candle in candles]


def test_one_day_starts_at_the_evening_open(api, refresh_gold):
    refresh_gold({"2027-01-12 16:55": 1, "2027-01-12 18:00": 2, "2027-01-13 10:00": 3})

    assert get_closes(api, "XAU", "1D") == [2, 3]


def test_one_day_is_fridays_session_on_a_weekend(api, refresh_gold, clock):
    clock.move_to(parse_new_york_time("2027-01-17 12:00").timestamp())

    refresh_gold({"2027-01-14 12:00": 1, "2027-01-15 12:00": 2, "2027-01-16 12:00": 3})

    assert get_closes(api, "XAU", "1D") == [2]


def test_five_days_are_five_trading_sessions(api, refresh_gold):
    refresh_gold({f"2027-01-{day:02} 10:00": day for day in (5, 6, 7, 8, 11, 12, 13)})

    assert get_closes(api, "XAU", "5D") == [7, 8, 11, 12, 13]


def test_five_days_keep_the_last_close_of_each_half_hour(api, refresh_gold):
    refresh_gold({"2027-01-13 10:00": 1, "2027-01-13 10:25": 2, "2027-01-13 10:30": 3})

    assert get_closes(api, "XAU", "5D") == [2, 3]


def test_stock_bars_are_limited_to_regular_hours(api, refresh_gold, upstream):
    closes = {f"2027-01-12 {t}": c for c, t in enumerate(["09:25", "09:30", "15:55", "16:00"], 1)}
    upstream.add_route("/GLD/5M/", build_cnbc_bars(closes))

    refresh_gold({"2027-01-13 10:00": 2000})

    assert get_closes(api, "GLD", "1D") == [2, 3]


def test_live_point_updates_its_own_bar(api, refresh_gold, upstream):
    chart = build_yahoo_chart({"2027-01-13 11:00": 1, "2027-01-13 11:01:45": 2}, "5m")
    upstream.add_route("chart/GLD?", chart)

    refresh_gold({"2027-01-13 10:00": 2000})

    assert get_closes(api, "GLD", "1D") == [2]


def test_later_run_fetches_only_the_current_session(refresh_gold, upstream):
    refresh_gold({"2027-01-13 10:00": 1})
    refresh_gold({"2027-01-13 10:05": 2})

    assert "/5M/20270112180000/" in upstream.list_urls(GOLD_BARS)[-1]


def test_restart_after_a_week_fetches_the_missed_sessions(refresh_gold, upstream, clock):
    refresh_gold({"2027-01-13 10:00": 1})
    clock.move_to(parse_new_york_time("2027-01-20 12:00").timestamp())

    refresh_gold({"2027-01-20 10:00": 2})

    assert "/5M/20270112180000/" in upstream.list_urls(GOLD_BARS)[-1]


@pytest.mark.parametrize("reply", FAULTY_REPLIES)
def test_failure_keeps_the_stored_bars(engine, api, feeds, refresh_gold, upstream, reply):
    refresh_gold({"2027-01-13 10:00": 1})
    upstream.add_route(GOLD_BARS, reply)

    with pytest.raises(FeedError, match="XAU"):
        refresh_intraday_bars(engine, feeds)

    assert get_closes(api, "XAU", "1D") == [1]


def test_old_bars_are_pruned(api, refresh_gold, clock):
    refresh_gold({"2027-01-13 10:00": 1})
    clock.move_to(parse_new_york_time("2027-01-28 12:00").timestamp())

    refresh_gold({"2027-01-28 10:00": 2})

    assert get_closes(api, "XAU", "5D") == [2]
