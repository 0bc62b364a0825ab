"""CNBC's quote service: every instrument except dated contracts, in one request."""

import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from troyline.feeds.client import FeedClient
from troyline.feeds.parsing import parse_items, parse_number, parse_optional_price, parse_price
from troyline.feeds.protocols import FeedQuote
from troyline.market.calendars import get_calendar
from troyline.market.instruments import is_dated_contract
from troyline.market.schemas import Instrument

CNBC_SYMBOLS = {"XAU": "XAU=", "XAG": "XAG=", "BTC": "BTC.CM=", "SPX": ".SPX", "GC=F": "@GC.1"}
FIXED_PARAMETERS = {
    "requestMethod": "itv",
    "noform": "1",
    "partnerId": "2",
    "fund": "1",
    "exthrs": "1",
    "output": "json",
}


def get_cnbc_symbol(instrument: Instrument) -> str:
    return CNBC_SYMBOLS.get(instrument.symbol, instrument.symbol)


@dataclass
class CnbcQuoteFeed:
    client: FeedClient
    url: str
    name: str = "cnbc-quote"

    def supports_instrument(self, instrument: Instrument) -> bool:
        return not is_dated_contract(instrument)

    def fetch_quotes(self, instruments: Sequence[Instrument]) -> list[FeedQuote]:
        requested = {get_cnbc_symbol(instrument): instrument for instrument in instruments}
        return self.client.fetch_resource(
            self.url,
            lambda body: parse_quotes(body, requested),
            params={"symbols": "|".join(requested), **FIXED_PARAMETERS},
        )


def parse_quotes(body: bytes, instruments: Mapping[str, Instrument]) -> list[FeedQuote]:
    """`instruments` is keyed by CNBC symbol."""
    rows = json.loads(body)["FormattedQuoteResult"]["FormattedQuote"]
    quotes = parse_items(rows, lambda row: parse_row(row, instruments[row["symbol"]]))
    if not quotes:
        raise ValueError("no valid quote")
    return quotes


def parse_row(row: dict[str, Any], instrument: Instrument) -> FeedQuote:
    if int(row["code"]) != 0:
        raise ValueError(f"code is {row['code']}")
    price = parse_price(row["last"])
    return FeedQuote(
        symbol=instrument.symbol,
        price=price,
        quoted_at=parse_quote_time(row["last_time"], instrument),
        previous_close=parse_previous_close(row, price),
        high=parse_optional_price(row.get("high")),
        low=parse_optional_price(row.get("low")),
    )


def parse_quote_time(last_time: str, instrument: Instrument) -> datetime:
    """A closed market's `last_time` is only a date, which stands for that session's close."""
    if "T" not in last_time:
        return get_calendar(instrument).get_close_time(date.fromisoformat(last_time))
    quoted_at = datetime.fromisoformat(last_time)
    if quoted_at.tzinfo is None:
        raise ValueError(f"last_time {last_time!r} has no UTC offset")
    return quoted_at


def parse_previous_close(row: dict[str, Any], price: float) -> float | None:
    """Between sessions `previous_day_closing` already equals `last`, and only `change` is valid."""
    previous_close = parse_optional_price(row.get("previous_day_closing"))
    if previous_close not in {None, price}:
        return previous_close
    try:
        return parse_price(round(price - parse_number(row.get("change")), 6))
    except ValueError:  # "UNCH"
        return None
