from datetime import date

import pytest

from tests.feed_bodies import parse_new_york_time
from troyline.market.calendars import GOLD_CALENDAR, STOCK_CALENDAR
from troyline.market.instruments import get_instruments, is_dated_contract


@pytest.mark.parametrize(
    ("now", "is_open", "next_change"),
    [
        ("2027-01-13 11:00", True, "2027-01-13 17:00"),
        ("2027-01-13 17:00", False, "2027-01-13 18:00"),
        ("2027-01-13 18:00", True, "2027-01-14 17:00"),
        ("2027-01-15 17:00", False, "2027-01-17 18:00"),
        ("2027-01-18 11:00", True, "2027-01-18 17:00"),
        ("2027-03-13 12:00", False, "2027-03-14 18:00"),
        ("2027-03-26 12:00", False, "2027-03-28 18:00"),
        ("2026-12-25 12:00", False, "2026-12-27 18:00"),
        ("2026-12-31 17:00", False, "2027-01-03 18:00"),
        ("2027-11-06 12:00", False, "2027-11-07 18:00"),
        ("2027-12-24 12:00", True, "2027-12-24 17:00"),
        ("2033-12-26 12:00", False, "2033-12-26 18:00"),
    ],
)
def test_market_hours(api, clock, now, is_open, next_change):
    clock.move_to(parse_new_york_time(now).timestamp())

    assert api.get("/market/hours").json() == {
        "isOpen": is_open,
        "nextChangeAt": parse_new_york_time(next_change).timestamp() * 1000,
    }


def test_saturday_time_belongs_to_fridays_session():
    moment = parse_new_york_time("2027-01-16 18:23")

    assert GOLD_CALENDAR.get_trading_date(moment) == date(2027, 1, 15)


def test_previous_stock_session_skips_a_holiday():
    assert STOCK_CALENDAR.get_previous_trading_date(date(2027, 1, 19)) == date(2027, 1, 15)


@pytest.mark.parametrize(
    ("today", "expected_symbols"),
    [
        (date(2027, 1, 31), ["GCJ27.CMX", "GCM27.CMX", "GCQ27.CMX"]),
        (date(2027, 2, 1), ["GCM27.CMX", "GCQ27.CMX", "GCV27.CMX"]),
        (date(2027, 9, 15), ["GCG28.CMX", "GCJ28.CMX", "GCM28.CMX"]),
        (date(2027, 12, 15), ["GCJ28.CMX", "GCM28.CMX", "GCQ28.CMX"]),
    ],
)
def test_dated_contracts_follow_the_front_month(today, expected_symbols):
    instruments = get_instruments(today).values()

    assert [item.symbol for item in instruments if is_dated_contract(item)] == expected_symbols


def test_instruments_list_barrick_under_its_current_symbol(api):
    instruments = api.get("/instruments").json()

    assert {"symbol": "B", "name": "Barrick Mining", "kind": "miner"} in instruments
