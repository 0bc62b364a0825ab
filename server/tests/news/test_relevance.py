import pytest

from troyline.news.relevance import is_relevant_headline


@pytest.mark.parametrize(
    "headline",
    [
        "China adds to its gold reserves",
        "XAU/USD tests support",
        "Newmont opens a mine",
        "Fed's chair to speak on Friday",
        "U.S. inflation slows in March",
        "Dollar slips before payrolls",
        "Treasury yields jump",
    ],
)
def test_gold_and_its_drivers_are_relevant(headline):
    assert is_relevant_headline(headline)


@pytest.mark.parametrize(
    "headline",
    [
        "Goldman names a new partner",
        "Sprinter wins gold in Paris",
        "The AI gold rush reaches Gold Coast property",
        "Fed up with airline fees",
        "Grass-fed beef gets dearer",
        "Dollar General opens more stores",
        "How I beat inflation with coupons",
    ],
)
def test_other_meanings_of_a_keyword_are_irrelevant(headline):
    assert not is_relevant_headline(headline)


@pytest.mark.parametrize(
    "headline",
    [
        "UK CPI surprises",
        "ECB weighs a rate cut",
        "Yen firms against the US dollar",
        "EUR/USD waits for the Fed",
    ],
)
def test_macro_news_of_another_economy_is_irrelevant(headline):
    assert not is_relevant_headline(headline)
