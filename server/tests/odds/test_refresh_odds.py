import httpx
import pytest

from dev.sample_odds import SampleOddsFeed
from tests.feed_faults import FAULTY_REPLIES
from tests.odds.bodies import QUESTION, build_market, build_page
from troyline.errors import FeedError
from troyline.odds.refresh import refresh_odds

INFLATION_QUESTION = "Will inflation exceed 4% in 2027?"
RECESSION_QUESTION = "US recession in 2027?"


@pytest.fixture(autouse=True)
def add_routes(upstream):
    upstream.add_route("tag_slug=", build_page(build_market(), build_market(INFLATION_QUESTION)))
    upstream.add_route("public-search", {"events": []})
    recession_market = build_market(RECESSION_QUESTION, oneDayPriceChange=None)
    upstream.add_route("q=recession", build_page(recession_market))


def list_questions(api):
    return [item["question"] for item in api.get("/odds").json()]


def test_each_market_is_served_once_under_its_theme(engine, api, polymarket):
    refresh_odds(engine, polymarket)

    fields = ("theme", "question", "yesProb", "change24h")
    assert [tuple(item[field] for field in fields) for item in api.get("/odds").json()] == [
        ("rates", QUESTION, 0.25, 0.008),
        ("inflation", INFLATION_QUESTION, 0.25, 0.008),
        ("recession", RECESSION_QUESTION, 0.25, None),
    ]


def test_market_is_removed_when_it_closes(engine, api, polymarket, upstream):
    refresh_odds(engine, polymarket)
    upstream.add_route("q=recession", build_page(build_market(RECESSION_QUESTION, closed=True)))

    refresh_odds(engine, polymarket)

    assert list_questions(api) == [QUESTION, INFLATION_QUESTION]


@pytest.mark.parametrize("reply", FAULTY_REPLIES)
def test_outage_keeps_the_stored_odds(engine, api, polymarket, upstream, reply):
    refresh_odds(engine, polymarket)
    upstream.add_route("polymarket.test", reply)

    with pytest.raises(FeedError):
        refresh_odds(engine, polymarket)

    assert list_questions(api) == [QUESTION, INFLATION_QUESTION, RECESSION_QUESTION]


def test_failed_theme_does_not_stop_the_others(engine, api, polymarket, upstream):
    upstream.add_route("fed-rates", httpx.Response(500))

    with pytest.raises(FeedError, match=r"^rates: "):
        refresh_odds(engine, polymarket)

    assert list_questions(api) == [INFLATION_QUESTION, RECESSION_QUESTION]


def test_rate_limit_stops_the_remaining_requests(engine, polymarket, upstream):
    upstream.add_route("polymarket.test", httpx.Response(429, headers={"retry-after": "60"}))

    with pytest.raises(FeedError, match="backing off"):
        refresh_odds(engine, polymarket)

    assert len(upstream.requests) == 1


def test_sample_odds_cover_every_theme(engine, api):
    refresh_odds(engine, SampleOddsFeed())

    themes = {item["theme"] for item in api.get("/odds").json()}
    assert themes == {"rates", "inflation", "recession", "reserves"}
