"""Polymarket's Gamma API: events, each with its markets."""

import json
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from typing import Any

from troyline.clock import get_now
from troyline.errors import NoFeedDataError
from troyline.feeds.client import FeedClient
from troyline.feeds.parsing import parse_items, parse_number
from troyline.feeds.plain_text import parse_plain_text
from troyline.feeds.protocols import FeedMarket
from troyline.odds.schemas import OddsTheme

TAGS_BY_THEME = {OddsTheme.RATES: ["fed-rates"], OddsTheme.INFLATION: ["inflation", "economy"]}
# These themes have no tag, and an event's slug changes every year.
SEARCHES_BY_THEME = {
    OddsTheme.RECESSION: ["recession"],
    OddsTheme.RESERVES: ["gold reserves", "Fort Knox"],
}
PAGE_SIZE = 50
MAX_PAGE_COUNT = 2
SEARCH_RESULT_COUNT = 20


@dataclass(frozen=True)
class EventPage:
    markets: list[FeedMarket]
    next_cursor: str | None


@dataclass
class PolymarketFeed:
    client: FeedClient
    url: str

    def fetch_markets(self, theme: OddsTheme) -> list[FeedMarket]:
        """Fail if any request fails: a partial result would remove stored markets."""
        markets = []
        for tag in TAGS_BY_THEME.get(theme, []):
            markets += self._fetch_tagged_markets(tag)
        for text in SEARCHES_BY_THEME.get(theme, []):
            markets += self._search_markets(text)
        return markets

    def _fetch_tagged_markets(self, tag: str) -> list[FeedMarket]:
        params: dict[str, str | int] = {
            "tag_slug": tag,
            "closed": "false",
            "order": "volume24hr",
            "ascending": "false",
            "limit": PAGE_SIZE,
        }
        markets = []
        for _ in range(MAX_PAGE_COUNT):
            page = self.client.fetch_resource(
                f"{self.url}/events/keyset", parse_page, params=params
            )
            markets += page.markets
            if not page.next_cursor:
                break
            params["after_cursor"] = page.next_cursor
        if not markets:
            # These tags always have open markets; only a search can be empty.
            raise NoFeedDataError(f"tag {tag!r} has no valid open market")
        return markets

    def _search_markets(self, text: str) -> list[FeedMarket]:
        return self.client.fetch_resource(
            f"{self.url}/public-search",
            parse_page,
            params={"q": text, "events_status": "active", "limit_per_type": SEARCH_RESULT_COUNT},
        ).markets


def parse_page(body: bytes) -> EventPage:
    page = json.loads(body)
    # A search without results can have `pagination` and no `events`.
    events = (page.get("events") or []) if "pagination" in page else page["events"]
    if not isinstance(events, list):
        raise TypeError(f"events {events!r} is not a list")
    markets = [market for markets in parse_items(events, parse_event) for market in markets]
    return EventPage(markets, page.get("next_cursor"))


def parse_event(event: dict[str, Any]) -> list[FeedMarket]:
    return parse_items(event["markets"], partial(parse_market, parse_plain_text(event["title"])))


def parse_market(event_title: str, market: dict[str, Any]) -> FeedMarket:
    if not is_market_open(market):
        raise ValueError("the market is not open")
    # Both arrays are JSON inside a JSON string.
    yes_index = json.loads(market["outcomes"]).index("Yes")
    yes_probability = parse_number(json.loads(market["outcomePrices"])[yes_index])
    if not 0 < yes_probability < 1:
        raise ValueError(f"yes_probability {yes_probability} is not between 0 and 1")
    question = parse_plain_text(market["question"])
    if question == event_title and (outcome := market.get("groupItemTitle")):
        question = add_outcome(question, parse_plain_text(outcome))
    return FeedMarket(
        event_title=event_title,
        question=question,
        yes_probability=yes_probability,
        change_24h=parse_change(market.get("oneDayPriceChange"), yes_index),
        volume=parse_number(market["volumeNum"]),
    )


def is_market_open(market: dict[str, Any]) -> bool:
    """A closed market of an open event keeps `active: true`."""
    end_date = market.get("endDate")
    has_ended = end_date and datetime.fromisoformat(end_date).timestamp() < get_now().timestamp()
    return bool(market["active"]) and not (market["closed"] or market.get("archived") or has_ended)


def add_outcome(question: str, outcome: str) -> str:
    """Complete a question that the markets of an event share, such as "Rate cut by ___?"."""
    if "___" in question:
        return question.replace("___", outcome)
    return question if outcome in question else f"{question} {outcome}"


def parse_change(value: object, yes_index: int) -> float | None:
    """`value` is the price change of the first outcome, and is often absent."""
    try:
        change = parse_number(value)
    except ValueError:
        return None
    if abs(change) > 1:
        return None
    return change if yes_index == 0 else -change
