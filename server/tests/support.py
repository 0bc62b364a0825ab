"""Helpers that arrange and inspect stored data, processes and outages."""

import time
from contextlib import contextmanager
from datetime import date

from sqlmodel import Session

from dev.prepare_database import execute_on_server
from tests.feed_bodies import NOW
from troyline.history.queries import read_values, store_feed_values
from troyline.prices.models import LatestQuote


def store_series(engine, series, values):
    with Session(engine) as session, session.begin():
        dated_values = {date.fromisoformat(day): value for day, value in values.items()}
        store_feed_values(session, series, dated_values)


def read_series(engine, series):
    with Session(engine) as session:
        return {day.isoformat(): value for day, value in read_values(session, series).items()}


def store_latest_quote(engine, symbol="XAU", **overrides):
    fields = {"price": 2005, "previous_close": 2000, "high": 2008, "low": 1995, "quoted_at": NOW}
    with Session(engine) as session, session.begin():
        session.merge(LatestQuote(symbol=symbol, **fields | overrides))


def read_latest_quote(engine, symbol="XAU"):
    with Session(engine) as session:
        return session.get(LatestQuote, symbol)


def wait_until(condition, timeout_seconds=20):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"condition not met within {timeout_seconds} s"
        time.sleep(0.02)


@contextmanager
def stop_database(database_url):
    """End this database's connections and refuse new ones, as a server restart does."""
    name = database_url.partition("?")[0].rpartition("/")[2]
    execute_on_server(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    try:
        execute_on_server(
            database_url,
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            f" WHERE datname = '{name}' AND backend_type = 'client backend'",
        )
        yield
    finally:
        execute_on_server(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS true")


class FakeMonotonicClock:
    """Replaces a module's `time` import."""

    def __init__(self):
        self.seconds = 1000.0

    def monotonic(self):
        return self.seconds
