"""Chooses the few markets that a theme shows."""

import re
from collections import Counter
from collections.abc import Iterable

from troyline.feeds.protocols import FeedMarket
from troyline.news.relevance import mentions_other_economy
from troyline.odds.schemas import OddsTheme

MAX_MARKETS_PER_THEME = 4
MAX_MARKETS_PER_EVENT = 3
# An outcome this close to 0 or 1 is practically decided, however much it was traded.
MIN_PROBABILITY = 0.02

# The question itself must match, so that it makes sense without its event's title.
QUESTION_PATTERNS = {
    OddsTheme.RATES: re.compile(
        r"\b(fed|fomc|federal (funds|reserve))\b.*\b(rates?|(upper|lower) bound)\b", re.IGNORECASE
    ),
    OddsTheme.INFLATION: re.compile(r"\b(inflation|cpi|pce)\b.*\d ?%", re.IGNORECASE),
    OddsTheme.RECESSION: re.compile(r"\brecession\b", re.IGNORECASE),
    OddsTheme.RESERVES: re.compile(
        r"\bgold reserves?\b|\bcentral banks?\b.*\bgold\b"
        r"|\b(audit\w*|gold)\b.*\bfort knox\b|\bfort knox\b.*\b(audit\w*|gold)\b",
        re.IGNORECASE,
    ),
}
# Unfilled templates, and bets on what a person says.
EXCLUDED_QUESTION_PATTERN = re.compile(r"__|\.\.\.|…|\b(say|mention|tweet)s?\b", re.IGNORECASE)


def select_markets(theme: OddsTheme, markets: Iterable[FeedMarket]) -> list[FeedMarket]:
    """Return the most traded suitable markets, each question once."""
    selected_markets: dict[str, FeedMarket] = {}
    counts_by_event: Counter[str] = Counter()
    for market in sorted(markets, key=lambda market: market.volume, reverse=True):
        if (
            is_suitable_market(theme, market)
            and market.question not in selected_markets
            and counts_by_event[market.event_title] < MAX_MARKETS_PER_EVENT
        ):
            selected_markets[market.question] = market
            counts_by_event[market.event_title] += 1
    return list(selected_markets.values())[:MAX_MARKETS_PER_THEME]


def is_suitable_market(theme: OddsTheme, market: FeedMarket) -> bool:
    """Reserves can concern any central bank; the other themes concern the United States."""
    is_other_economy = mentions_other_economy(f"{market.event_title} {market.question}")
    return (
        MIN_PROBABILITY <= market.yes_probability <= 1 - MIN_PROBABILITY
        and QUESTION_PATTERNS[theme].search(market.question) is not None
        and EXCLUDED_QUESTION_PATTERN.search(market.question) is None
        and (theme is OddsTheme.RESERVES or not is_other_economy)
    )
