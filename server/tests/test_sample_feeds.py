from datetime import date

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from dev import prepare_database
from dev.sample_calendar import ALWAYS_OPEN_CALENDAR
from dev.sample_database import open_sample_database
from dev.sample_prices import SamplePriceFeed
from dev.worker import create_sample_feeds
from tests.feed_bodies import NOW, parse_new_york_time
from troyline.feeds.protocols import HISTORY_START
from troyline.history.models import FeedCursor
from troyline.main import create_app
from troyline.market.instruments import GOLD, get_instruments
from troyline.prices.refresh_quotes import refresh_quotes
from troyline.rates.refresh import refresh_yields
from troyline.settings import Settings

SATURDAY = parse_new_york_time("2027-01-16 12:00")
FEED = SamplePriceFeed()

pytestmark = pytest.mark.usefixtures("clock")


@pytest.mark.parametrize(
    ("last_year", "peak_day", "peak_price"),
    [
        (2006, date(1980, 1, 21), 850),
        (2019, date(2011, 9, 6), 1895),
        (2026, date(2026, 1, 28), 5416),
    ],
)
def test_sample_gold_has_the_historical_peaks(last_year, peak_day, peak_price):
    closes = FEED.fetch_daily_closes(GOLD, HISTORY_START)

    record = max((close, day) for day, close in closes.items() if day.year <= last_year)
    assert record == (peak_price, peak_day)


def test_sample_history_does_not_change_over_the_years(clock):
    earlier_closes = FEED.fetch_daily_closes(GOLD, date(2026, 1, 1))
    clock.move_to(parse_new_york_time("2031-06-02").timestamp())

    later_closes = FEED.fetch_daily_closes(GOLD, date(2026, 1, 1))

    assert earlier_closes.items() <= later_closes.items()


@pytest.mark.parametrize("instrument", get_instruments(NOW.date()).values(), ids=lambda i: i.symbol)
def test_sample_previous_close_is_the_last_daily_close(instrument):
    closes = FEED.fetch_daily_closes(instrument, date(2027, 1, 1))

    [quote] = FEED.fetch_quotes([instrument])

    assert quote.previous_close == closes[max(closes)]


def test_sample_quote_ticks_on_a_saturday(clock):
    clock.move_to(SATURDAY.timestamp())
    [first_quote] = FEED.fetch_quotes([GOLD])
    clock.shift(30)

    [second_quote] = FEED.fetch_quotes([GOLD])

    assert second_quote.price != first_quote.price


def test_sample_quote_ends_the_intraday_chart(engine, api, clock):
    clock.move_to(SATURDAY.timestamp())

    refresh_quotes(engine, create_sample_feeds().prices)

    [quote] = api.get("/quotes?symbols=XAU").json()
    assert api.get("/candles?symbol=XAU&range=1D").json()[-1]["c"] == quote["price"]


def test_sample_market_never_closes(engine, clock):
    clock.move_to(SATURDAY.timestamp())

    response = TestClient(create_app(engine, ALWAYS_OPEN_CALENDAR)).get("/market/hours")

    assert response.json() == {"isOpen": True, "nextChangeAt": None}


def test_sample_feeds_refuse_the_live_database_name():
    with pytest.raises(SystemExit, match="live database 'troyline'"):
        open_sample_database(Settings(database_url="postgresql:///troyline"))


def test_sample_feeds_refuse_a_database_that_a_real_feed_wrote_to(engine, database_url):
    with Session(engine) as session, session.begin():
        session.add(FeedCursor(name="XAU", feed="cnbc-bars", last_day=date(2027, 1, 12)))

    with pytest.raises(SystemExit, match="live database"):
        open_sample_database(Settings(database_url=database_url))


def test_missing_database_server_names_the_fix(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///troyline_dev?host={tmp_path}")

    with pytest.raises(SystemExit, match="Start PostgreSQL"):
        prepare_database.main()


def test_live_mode_refuses_a_database_with_sample_data(engine, database_url, monkeypatch):
    refresh_yields(engine, create_sample_feeds().yields)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("FEEDS_FILE", "unused.toml")

    with pytest.raises(SystemExit, match="holds sample data"):
        prepare_database.main()
