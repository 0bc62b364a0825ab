"""Synthetic response bodies in the upstream formats."""

import io
import zipfile
from datetime import UTC, date, datetime, time, timedelta

from troyline.market.calendars import NEW_YORK


def parse_new_york_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=NEW_YORK)


# A Wednesday, with every market open.
NOW = parse_new_york_time("2027-01-13 11:02")


def build_cnbc_row(symbol="XAU=", **overrides):
    return {
        "symbol": symbol,
        "code": 0,
        "last": "2,010.50",
        "change": "+10.50",
        "previous_day_closing": "2,000.00",
        "high": "2,020.00",
        "low": "1,990.00",
        "last_time": "2027-01-13T11:01:30.000-0500",
        **overrides,
    }


def build_cnbc_quotes(*rows):
    return {"FormattedQuoteResult": {"FormattedQuote": list(rows)}}


def build_cnbc_bars(closes):
    """`closes` is keyed by New York date or time."""
    times = {parse_new_york_time(text): close for text, close in closes.items()}
    bars = [
        {
            "close": str(close),
            "tradeTime": f"{moment:%Y%m%d%H%M%S}",
            "tradeTimeinMills": int(moment.timestamp() * 1000),
        }
        for moment, close in times.items()
    ]
    return {"barData": {"priceBars": bars}}


def build_swissquote_platform(*spreads, quoted_at=NOW):
    return {
        "spreadProfilePrices": [{"bid": bid, "ask": ask} for bid, ask in spreads],
        "ts": int(quoted_at.timestamp() * 1000),
    }


def build_yahoo_chart(closes, interval="1d", **meta):
    """`closes` is keyed by New York date or time."""
    result = {
        "meta": {
            "regularMarketPrice": 190.5,
            "regularMarketTime": int(NOW.timestamp()),
            "exchangeTimezoneName": "America/New_York",
            "gmtoffset": -18000,
            "dataGranularity": interval,
            **meta,
        },
        "indicators": {"quote": [{"close": list(closes.values())} if closes else {}]},
    }
    if closes:
        result["timestamp"] = [int(parse_new_york_time(text).timestamp()) for text in closes]
    return {"chart": {"result": [result], "error": None}}


def build_gold_council_year(year, day_count=365, price=400):
    days = (date(year, 1, 1) + timedelta(offset) for offset in range(day_count))
    points = [[datetime.combine(day, time(0), UTC).timestamp() * 1000, price] for day in days]
    return {"chartData": {"USD": points}}


def build_ecb_daily(day, **rates):
    cubes = "".join(f"<Cube currency='{code}' rate='{rate}'/>" for code, rate in rates.items())
    return (
        "<g:Envelope xmlns:g='urn:example:envelope' xmlns='urn:example:rates'>"
        f"<Cube><Cube time='{day}'>{cubes}</Cube></Cube></g:Envelope>"
    )


def build_zip(text):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("history.csv", text)
    return buffer.getvalue()
