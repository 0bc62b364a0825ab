import pytest

from troyline.feeds.protocols import FeedMarket
from troyline.odds.schemas import OddsTheme
from troyline.odds.selection import select_markets


def create_market(question, *, event_title=None, probability=0.4, volume=1):
    return FeedMarket(event_title or question, question, probability, None, volume)


@pytest.mark.parametrize(
    ("theme", "question"),
    [
        (OddsTheme.RATES, "Will the Fed cut rates in March?"),
        (OddsTheme.RATES, "Fed rate hike in 2027?"),
        (OddsTheme.INFLATION, "Will inflation exceed 4% in 2027?"),
        (OddsTheme.RECESSION, "US recession by end of 2027?"),
        (OddsTheme.RESERVES, "Will China raise its gold reserves in 2027?"),
        (OddsTheme.RESERVES, "Fort Knox audit by June?"),
    ],
)
def test_question_about_the_theme_is_selected(theme, question):
    market = create_market(question)

    assert select_markets(theme, [market]) == [market]


@pytest.mark.parametrize(
    ("theme", "question"),
    [
        (OddsTheme.RATES, "Will two governors dissent at the Fed meeting?"),
        (OddsTheme.RATES, "25 bps decrease?"),
        (OddsTheme.RATES, "Fed rate cut by ___?"),
        (OddsTheme.INFLATION, "Will Argentina's inflation exceed 20%?"),
        (OddsTheme.INFLATION, "Will unemployment reach 5%?"),
        (OddsTheme.RECESSION, "Will the president say recession this week?"),
        (OddsTheme.RECESSION, "U.K. recession in 2027?"),
        (OddsTheme.RESERVES, "Will gold reach $6,000?"),
        (OddsTheme.RESERVES, "US Bitcoin reserve in 2027?"),
    ],
)
def test_unrelated_or_incomplete_question_is_dropped(theme, question):
    assert select_markets(theme, [create_market(question)]) == []


def test_other_economy_in_the_event_title_drops_the_market():
    market = create_market("Will inflation exceed 4%?", event_title="Brazil inflation")

    assert select_markets(OddsTheme.INFLATION, [market]) == []


@pytest.mark.parametrize("probability", [0.005, 0.995])
def test_practically_decided_market_is_dropped(probability):
    market = create_market("US recession in 2027?", probability=probability)

    assert select_markets(OddsTheme.RECESSION, [market]) == []


@pytest.mark.parametrize(("event_title", "expected"), [(None, [5, 4, 3, 2]), ("Cuts", [5, 4, 3])])
def test_most_traded_are_selected_up_to_the_theme_and_event_limits(event_title, expected):
    markets = [
        create_market(f"{count} Fed rate cuts?", event_title=event_title, volume=count)
        for count in range(6)
    ]

    selected_markets = select_markets(OddsTheme.RATES, markets)

    assert [market.volume for market in selected_markets] == expected
