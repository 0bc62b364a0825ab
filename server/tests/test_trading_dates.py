"""The app dates a metal quote by its New York time plus six hours; the server must agree."""

from datetime import UTC, timedelta

import pytest

from dev.sample_calendar import ALWAYS_OPEN_CALENDAR
from tests.feed_bodies import parse_new_york_time
from troyline.market.calendars import GOLD_CALENDAR, NEW_YORK

HALF_HOUR = timedelta(minutes=30)

pytestmark = pytest.mark.parametrize(
    "first_day",
    [
        pytest.param("2027-01-10", id="ordinary"),
        pytest.param("2027-03-10", id="daylight-saving-start"),
        pytest.param("2027-11-03", id="daylight-saving-end"),
        pytest.param("2027-03-23", id="good-friday"),
        pytest.param("2026-12-28", id="year-end"),
    ],
)


def list_week_times(first_day):
    start = parse_new_york_time(first_day).astimezone(UTC)
    return [start + index * HALF_HOUR for index in range(timedelta(weeks=1) // HALF_HOUR)]


def get_app_trading_date(quoted_at):
    return (quoted_at.astimezone(NEW_YORK) + timedelta(hours=6)).date()


@pytest.mark.parametrize("calendar", [GOLD_CALENDAR, ALWAYS_OPEN_CALENDAR], ids=["live", "sample"])
def test_app_and_server_give_a_quote_the_same_trading_date(calendar, first_day):
    times = list_week_times(first_day)

    app_dates = [get_app_trading_date(calendar.clamp_to_session(time)) for time in times]

    assert app_dates == [calendar.get_trading_date(time) for time in times]
