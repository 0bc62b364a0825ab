import pytest

from tests.odds.bodies import QUESTION, build_market, build_page
from troyline.errors import FeedError
from troyline.feeds.protocols import FeedMarket
from troyline.odds.schemas import OddsTheme

MARKET = FeedMarket("March decision", QUESTION, 0.25, 0.008, 1000)


def test_yes_outcome_is_found_by_name(polymarket, upstream):
    upstream.add_route("fed-rates", build_page(build_market(outcomes='["No", "Yes"]')))

    [market] = polymarket.fetch_markets(OddsTheme.RATES)

    assert (market.yes_probability, market.change_24h) == (0.75, -0.008)


@pytest.mark.parametrize("change", [None, "NaN", 8])
def test_absent_or_invalid_change_is_unknown(polymarket, upstream, change):
    upstream.add_route("fed-rates", build_page(build_market(oneDayPriceChange=change)))

    assert polymarket.fetch_markets(OddsTheme.RATES)[0].change_24h is None


@pytest.mark.parametrize(
    "overrides",
    [
        {"closed": True},
        {"active": False},
        {"archived": True},
        {"endDate": "2027-01-12T00:00:00Z"},
        {"outcomePrices": None},
        {"outcomePrices": '["0", "1"]'},
        {"outcomePrices": '["-0.1", "1.1"]'},
        {"outcomePrices": '["NaN", "NaN"]'},
        {"outcomePrices": "["},
        {"outcomes": '["Up", "Down"]'},
        {"question": 7},
    ],
    ids=str,
)
def test_closed_or_invalid_market_does_not_drop_its_batch(polymarket, upstream, overrides):
    upstream.add_route("fed-rates", build_page(build_market(**overrides), build_market()))

    assert polymarket.fetch_markets(OddsTheme.RATES) == [MARKET]


def test_invalid_event_does_not_drop_its_batch(polymarket, upstream):
    page = build_page(build_market())
    page["events"][:0] = [None, {"title": "No markets"}]
    upstream.add_route("fed-rates", page)

    assert polymarket.fetch_markets(OddsTheme.RATES) == [MARKET]


@pytest.mark.parametrize(
    ("title", "outcome", "expected"),
    [
        ("Fed rate cut by ___?", "June 30", "Fed rate cut by June 30?"),
        (
            "How many Fed rate cuts in 2027?",
            "3 or more",
            "How many Fed rate cuts in 2027? 3 or more",
        ),
    ],
)
def test_shared_question_is_completed_with_its_outcome(
    polymarket, upstream, title, outcome, expected
):
    market = build_market(title, groupItemTitle=outcome)
    upstream.add_route("fed-rates", build_page(market, title=title))

    assert polymarket.fetch_markets(OddsTheme.RATES)[0].question == expected


def test_next_page_is_requested_with_the_cursor(polymarket, upstream):
    upstream.add_route("fed-rates", build_page(build_market(), next_cursor="abc"))
    upstream.add_route("after_cursor=abc", build_page(build_market("Second?")))

    markets = polymarket.fetch_markets(OddsTheme.RATES)

    assert [market.question for market in markets] == [QUESTION, "Second?"]


def test_paging_stops_when_the_cursor_never_ends(polymarket, upstream):
    upstream.add_route("fed-rates", build_page(build_market(), next_cursor="abc"))

    polymarket.fetch_markets(OddsTheme.RATES)

    assert len(upstream.requests) == 2


@pytest.mark.parametrize("body", [{"events": []}, {"pagination": {"totalResults": 0}}])
def test_search_can_be_empty(polymarket, upstream, body):
    upstream.add_route("public-search", body)

    assert polymarket.fetch_markets(OddsTheme.RESERVES) == []


def test_empty_tag_is_a_feed_error(polymarket, upstream):
    upstream.add_route("fed-rates", {"events": []})

    with pytest.raises(FeedError, match="no valid open market"):
        polymarket.fetch_markets(OddsTheme.RATES)
