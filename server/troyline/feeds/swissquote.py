"""Swissquote's public bid and ask: the fallback for the spot price."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from troyline.feeds.batches import fetch_each
from troyline.feeds.client import FeedClient
from troyline.feeds.parsing import parse_items, parse_price
from troyline.feeds.protocols import FeedQuote
from troyline.market.schemas import Instrument, InstrumentKind


@dataclass
class SwissquoteFeed:
    client: FeedClient
    url: str
    name: str = "swissquote"

    def supports_instrument(self, instrument: Instrument) -> bool:
        return instrument.kind is InstrumentKind.SPOT

    def fetch_quotes(self, instruments: Sequence[Instrument]) -> list[FeedQuote]:
        return fetch_each([instrument.symbol for instrument in instruments], self._fetch_quote)

    def _fetch_quote(self, symbol: str) -> FeedQuote:
        return self.client.fetch_resource(
            f"{self.url}/{symbol}/USD", lambda body: parse_quote(body, symbol)
        )


def parse_quote(body: bytes, symbol: str) -> FeedQuote:
    """Return the quote of the platform with the newest time."""
    quotes = parse_items(json.loads(body), lambda platform: parse_platform(platform, symbol))
    if not quotes:
        raise ValueError("no valid price")
    return max(quotes, key=lambda quote: quote.quoted_at)


def parse_platform(platform: dict[str, Any], symbol: str) -> FeedQuote:
    """The price is the midpoint of the narrowest spread."""
    spreads = parse_items(platform["spreadProfilePrices"], parse_spread)
    bid, ask = min(spreads, key=lambda spread: spread[1] - spread[0])
    return FeedQuote(
        symbol=symbol,
        price=round((bid + ask) / 2, 4),
        quoted_at=datetime.fromtimestamp(platform["ts"] / 1000, UTC),
    )


def parse_spread(profile: dict[str, Any]) -> tuple[float, float]:
    bid, ask = parse_price(profile["bid"]), parse_price(profile["ask"])
    if bid > ask:
        raise ValueError(f"bid {bid} exceeds ask {ask}")
    return bid, ask
