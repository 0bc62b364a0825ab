import pytest

from troyline.news.tone import classify_tone


def parametrize_tones(tones_by_headline):
    return pytest.mark.parametrize(("headline", "expected"), tones_by_headline.items())


@parametrize_tones(
    {
        "Bullion rallied overnight": 1,
        "Gold slipping from its record high": -1,
        "Gold Price Forecast: XAU/USD climbs to $4,100": 1,
        "Gold futures and mining shares tumble": -1,
        "Sharp drop in gold surprises dealers": -1,
        "Gold stays below $4,000": -1,
        "Gold sets a record": 1,
    }
)
def test_first_move_of_gold_gives_the_tone(headline, expected):
    assert classify_tone(headline) == expected


@parametrize_tones(
    {
        "Dollar surges, gold sinks": -1,
        "Stocks fall while gold jumps": 1,
        "Gold in focus as yields surge": 0,
        "Dollar falls, gold awaits the Fed": 0,
        "Gold pauses on strong dollar": 0,
        "Rising yields pressure gold": -1,
        "Weaker dollar lifts gold": 1,
    }
)
def test_move_of_another_subject_is_not_a_move_of_gold(headline, expected):
    assert classify_tone(headline) == expected


@parametrize_tones(
    {
        "Gold erases early gains": -1,
        "Gold ends four-day losing streak": 1,
        "Gold rally fades": -1,
        "Gold's losses ease": 1,
    }
)
def test_reversed_move_has_the_opposite_tone(headline, expected):
    assert classify_tone(headline) == expected


@parametrize_tones(
    {
        "Dollar index rises to a two-week high": -1,
        "US dollar slides after payrolls": 1,
        "Stronger dollar weighs on metals": -1,
        "Treasury yields jump": -1,
        "10-year yield falls to 4%": 1,
        "Canadian dollar rises": 0,
        "Peso climbs against the US dollar": 0,
        "Notes sell at a high yield of 4.2%": 0,
    }
)
def test_dollar_and_yields_count_inversely(headline, expected):
    assert classify_tone(headline) == expected


@parametrize_tones(
    {
        "Fed cuts rates by a quarter point": 1,
        "Fed raises interest rates": -1,
        "Fed governor sounds hawkish": -1,
        "Fed rate cut bets fade": 0,
        "Fed sees no need for a hike": 0,
        "ECB cuts rates": 0,
    }
)
def test_fed_policy_gives_the_tone(headline, expected):
    assert classify_tone(headline) == expected


@pytest.mark.parametrize(
    "headline",
    [
        "Gold steady near last week's high",
        "Gold dips, but posts a weekly gain",
        "Will gold rise next year?",
        "Gold won't fall, says bank",
        "Gold imports jump in March",
        "Gold/silver ratio rises",
        "Consumer prices rise 0.4%",
        "",
    ],
)
def test_headline_without_one_price_direction_is_neutral(headline):
    assert classify_tone(headline) == 0
