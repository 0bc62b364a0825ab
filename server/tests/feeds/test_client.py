import gzip
import json
import threading
from contextlib import suppress
from unittest.mock import Mock, call

import httpx
import pytest

from tests.support import FakeMonotonicClock
from troyline.errors import FeedError
from troyline.feeds.client import INITIAL_BACKOFF_SECONDS, FeedClient

URL = "https://feed.test/data"


@pytest.fixture
def monotonic_clock(monkeypatch):
    clock = FakeMonotonicClock()
    monkeypatch.setattr("troyline.feeds.client.time", clock)
    return clock


def attempt_fetches(client, count, url=URL):
    for _ in range(count):
        with suppress(FeedError):
            client.fetch_resource(url, json.loads)


def test_sends_the_product_user_agent(feed_client, upstream):
    upstream.add_route(URL, {})

    feed_client.fetch_resource(URL, json.loads)

    assert upstream.requests[0].headers["user-agent"] == "Troyline/test"


@pytest.mark.parametrize(
    ("reply", "message"),
    [
        (httpx.ReadTimeout("timed out"), "ReadTimeout"),
        (httpx.ConnectError("refused"), "ConnectError"),
        (httpx.Response(429, text="Too Many Requests"), "HTTP 429"),
        (httpx.Response(502), "HTTP 502"),
        ("<!DOCTYPE html><title>Checking your browser</title>", "bot challenge"),
        ("", "empty body"),
        ('{"price": ', "malformed body"),
        ("1" * 101, "exceeds 100 bytes"),
    ],
)
def test_failure_names_the_host_and_cause(feed_client, upstream, reply, message):
    upstream.add_route(URL, reply)

    with pytest.raises(FeedError, match=f"feed.test: .*{message}"):
        feed_client.fetch_resource(URL, json.loads, max_bytes=100)


def test_size_limit_applies_after_decompression(feed_client, upstream):
    stream = httpx.ByteStream(gzip.compress(b"1" * 10_000))
    upstream.add_route(
        URL, httpx.Response(200, headers={"content-encoding": "gzip"}, stream=stream)
    )

    with pytest.raises(FeedError, match="exceeds 1000 bytes"):
        feed_client.fetch_resource(URL, json.loads, max_bytes=1000)


def test_slow_download_is_abandoned(monotonic_clock):
    def generate_chunks():
        while True:
            monotonic_clock.seconds += 9
            yield b"1"

    transport = httpx.MockTransport(lambda _: httpx.Response(200, content=generate_chunks()))

    with pytest.raises(FeedError, match="download exceeds"):
        FeedClient("Troyline/test", transport).fetch_resource(URL, json.loads)


def test_backs_off_after_three_consecutive_failures(feed_client, upstream):
    upstream.add_route(URL, httpx.Response(500))

    attempt_fetches(feed_client, 10)

    assert len(upstream.requests) == 3


def test_backoff_doubles_while_the_host_keeps_failing(feed_client, upstream, monotonic_clock):
    upstream.add_route(URL, httpx.Response(429))
    request_counts = []

    for _ in range(8):
        attempt_fetches(feed_client, 1)
        request_counts.append(len(upstream.requests))
        monotonic_clock.seconds += INITIAL_BACKOFF_SECONDS

    assert request_counts == [1, 2, 2, 3, 3, 3, 3, 4]


def test_success_resets_the_failure_count(feed_client, upstream):
    upstream.add_route(URL, httpx.Response(500))
    upstream.add_route("/working", {})

    attempt_fetches(feed_client, 2)
    attempt_fetches(feed_client, 1, "https://feed.test/working")
    attempt_fetches(feed_client, 10)

    assert len(upstream.list_urls(URL)) == 5


@pytest.mark.usefixtures("clock")
@pytest.mark.parametrize("status_code", [429, 503])
@pytest.mark.parametrize("retry_after", ["600", "Wed, 13 Jan 2027 16:12:00 GMT"])
def test_respects_retry_after(feed_client, upstream, monotonic_clock, status_code, retry_after):
    upstream.add_route(URL, httpx.Response(status_code, headers={"retry-after": retry_after}))
    request_counts = []

    for elapsed_seconds in (0, 599, 2):
        monotonic_clock.seconds += elapsed_seconds
        attempt_fetches(feed_client, 1)
        request_counts.append(len(upstream.requests))

    assert request_counts == [1, 1, 2]


def test_invalid_retry_after_still_backs_off(feed_client, upstream):
    upstream.add_route(URL, httpx.Response(429, headers={"retry-after": "soon"}))

    attempt_fetches(feed_client, 2)

    assert len(upstream.requests) == 1


def test_backoff_does_not_affect_other_hosts(feed_client, upstream):
    upstream.add_route(URL, httpx.Response(429))
    upstream.add_route("other.test", [1])
    attempt_fetches(feed_client, 1)

    assert feed_client.fetch_resource("https://other.test/", json.loads) == [1]


@pytest.mark.parametrize("status_code", [400, 404])
def test_request_without_data_does_not_start_backoff(feed_client, upstream, status_code):
    upstream.add_route(URL, httpx.Response(status_code))

    attempt_fetches(feed_client, 5)

    assert len(upstream.requests) == 5


@pytest.mark.usefixtures("monotonic_clock")
def test_waits_between_requests_to_one_host(upstream):
    upstream.add_route(URL, {})
    stop_event = Mock(**{"wait.return_value": False})
    client = FeedClient("Troyline/test", upstream.transport, stop_event)

    client.fetch_resource(URL, json.loads, min_interval_seconds=1)
    client.fetch_resource(URL, json.loads, min_interval_seconds=1)

    assert stop_event.wait.call_args_list == [call(0), call(1)]


def test_follows_an_https_redirect(feed_client, upstream):
    upstream.add_route(URL, httpx.Response(301, headers={"location": "/moved"}))
    upstream.add_route("/moved", [1])

    assert feed_client.fetch_resource(URL, json.loads) == [1]


@pytest.mark.parametrize(
    ("location", "message"), [("http://feed.test/plain", "not https"), (URL, "redirects")]
)
def test_refuses_an_insecure_or_endless_redirect(feed_client, upstream, location, message):
    upstream.add_route(URL, httpx.Response(302, headers={"location": location}))

    with pytest.raises(FeedError, match=message):
        feed_client.fetch_resource(URL, json.loads)


def test_sends_nothing_once_the_worker_is_stopping(upstream):
    stop_event = threading.Event()
    stop_event.set()

    attempt_fetches(FeedClient("Troyline/test", upstream.transport, stop_event), 1)

    assert upstream.requests == []
