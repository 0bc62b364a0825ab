import asyncio
import threading

import pytest
from fastapi import Request

from tests.support import FakeMonotonicClock, stop_database, store_latest_quote, store_series
from troyline.response_cache import ResponseCache

QUOTES_URL = "/quotes?symbols=XAU"
CANDLES_URL = "/candles?symbol=XAU&range=MAX"
REQUEST = Request({"type": "http", "headers": []})


@pytest.fixture(autouse=True)
def monotonic_clock(monkeypatch):
    clock = FakeMonotonicClock()
    monkeypatch.setattr("troyline.response_cache.time", clock)
    return clock


@pytest.fixture
def stored_candles(engine):
    store_series(engine, "XAU", {f"2026-12-{day:02}": 2000 for day in range(1, 31)})


def get_price(api):
    return api.get(QUOTES_URL).json()[0]["price"]


def test_repeated_request_does_not_query_the_database(engine, api):
    store_latest_quote(engine, price=2005)
    get_price(api)
    store_latest_quote(engine, price=2006)

    assert get_price(api) == 2005


def test_quote_is_at_most_one_second_behind_the_database(engine, api, monotonic_clock):
    store_latest_quote(engine, price=2005)
    get_price(api)
    store_latest_quote(engine, price=2006)

    monotonic_clock.seconds += 1

    assert get_price(api) == 2006


def test_empty_series_is_cached_for_one_second_only(api):
    assert api.get(CANDLES_URL).headers["cache-control"] == "max-age=1"


@pytest.mark.usefixtures("stored_candles")
@pytest.mark.parametrize("template", ["{tag}", "W/{tag}", '"other", W/{tag}', "*"])
def test_matching_etag_gets_a_304(api, template):
    etag = api.get(CANDLES_URL).headers["etag"]
    if_none_match = template.format(tag=etag.removeprefix("W/"))

    response = api.get(CANDLES_URL, headers={"if-none-match": if_none_match})

    assert (response.status_code, response.content, response.headers["etag"]) == (304, b"", etag)


def test_outdated_etag_gets_the_new_body(engine, api, monotonic_clock):
    store_latest_quote(engine, price=2005)
    etag = api.get(QUOTES_URL).headers["etag"]
    store_latest_quote(engine, price=2006)
    monotonic_clock.seconds += 1

    assert api.get(QUOTES_URL, headers={"if-none-match": etag}).json()[0]["price"] == 2006


@pytest.mark.usefixtures("stored_candles")
@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("gzip, br", "gzip"), ("gzip;q=0.5", "gzip"), ("gzip;q=0, br", None), ("identity", None)],
)
def test_gzip_follows_accept_encoding(api, accept_encoding, expected_encoding):
    response = api.get(CANDLES_URL, headers={"accept-encoding": accept_encoding})

    assert response.headers.get("content-encoding") == expected_encoding
    assert len(response.json()) == 30


def test_expired_response_is_served_during_an_outage(engine, api, database_url, monotonic_clock):
    store_latest_quote(engine, price=2005)
    get_price(api)
    monotonic_clock.seconds += 3600

    with stop_database(database_url):
        assert get_price(api) == 2005


def test_uncached_response_is_a_503_during_an_outage(api, database_url):
    with stop_database(database_url):
        assert api.get(QUOTES_URL).status_code == 503


def test_api_recovers_after_an_outage(engine, api, database_url, monotonic_clock):
    store_latest_quote(engine, price=2005)
    get_price(api)
    monotonic_clock.seconds += 1
    with stop_database(database_url):
        get_price(api)

    store_latest_quote(engine, price=2006)
    monotonic_clock.seconds += 1

    assert get_price(api) == 2006


def test_expired_response_is_served_while_the_database_hangs(engine, monotonic_clock):
    cache = ResponseCache(engine)
    release_event = threading.Event()

    async def request_during_hang():
        await cache.get_response(REQUEST, "key", lambda _: "old", ttl_seconds=1)
        monotonic_clock.seconds += 1
        response = await cache.get_response(
            REQUEST, "key", lambda _: release_event.wait(30), ttl_seconds=1
        )
        release_event.set()
        return response

    assert asyncio.run(request_during_hang()).body == b'"old"'


def test_concurrent_requests_share_one_load(engine):
    cache = ResponseCache(engine)
    sessions = []

    async def request_concurrently():
        await asyncio.gather(
            *(cache.get_response(REQUEST, "key", sessions.append, ttl_seconds=1) for _ in range(50))
        )

    asyncio.run(request_concurrently())

    assert len(sessions) == 1


def test_memory_is_bounded_for_any_number_of_keys(engine):
    cache = ResponseCache(engine, max_bytes=20_000)

    async def request_distinct_keys():
        for index in range(100):
            await cache.get_response(REQUEST, str(index), lambda _: "x" * 1000, ttl_seconds=1)

    asyncio.run(request_distinct_keys())

    assert 0 < cache.size_bytes <= 20_000
