"""The instruments that the server tracks."""

import calendar
from collections.abc import Iterator, Mapping
from datetime import date
from functools import lru_cache
from itertools import count, dropwhile, islice

from troyline.market.schemas import Instrument, InstrumentKind

GOLD = Instrument(symbol="XAU", name="Gold", kind=InstrumentKind.SPOT)
FRONT_FUTURE = Instrument(symbol="GC=F", name="Gold front month", kind=InstrumentKind.FUTURE)

BENCHMARKS = (
    GOLD,
    Instrument(symbol="XAG", name="Silver", kind=InstrumentKind.SPOT),
    Instrument(symbol="BTC", name="Bitcoin", kind=InstrumentKind.CRYPTO),
    Instrument(symbol="SPX", name="S&P 500", kind=InstrumentKind.INDEX),
    Instrument(symbol="GLD", name="SPDR Gold Shares", kind=InstrumentKind.ETF),
    Instrument(symbol="IAU", name="iShares Gold Trust", kind=InstrumentKind.ETF),
    Instrument(symbol="SGOL", name="abrdn Physical Gold Shares", kind=InstrumentKind.ETF),
)

MINERS = tuple(
    Instrument(symbol=symbol, name=name, kind=InstrumentKind.MINER)
    for symbol, name in {
        "NEM": "Newmont",
        "AEM": "Agnico Eagle Mines",
        # Barrick's former ticker, GOLD, now belongs to another company.
        "B": "Barrick Mining",
        "AU": "AngloGold Ashanti",
        "GFI": "Gold Fields",
        "KGC": "Kinross Gold",
        "WPM": "Wheaton Precious Metals",
        "FNV": "Franco-Nevada",
    }.items()
)

CONTRACT_MONTH_CODES = {2: "G", 4: "J", 6: "M", 8: "Q", 10: "V", 12: "Z"}
DATED_CONTRACT_COUNT = 3
OCTOBER = 10


@lru_cache(maxsize=2)
def get_instruments(today: date) -> Mapping[str, Instrument]:
    """Return the instruments by symbol, in display order."""
    contracts = [build_contract(month) for month in list_contract_months(today)]
    instruments = (*BENCHMARKS, FRONT_FUTURE, *contracts, *MINERS)
    return {instrument.symbol: instrument for instrument in instruments}


def is_dated_contract(instrument: Instrument) -> bool:
    return instrument.kind is InstrumentKind.FUTURE and instrument != FRONT_FUTURE


def list_contract_months(today: date) -> list[date]:
    """Return the delivery months that follow the front month.

    The front month rolls before its delivery month starts, and skips the thinly traded October.
    """
    months_from_front = dropwhile(
        lambda month: month <= today or month.month == OCTOBER, iterate_delivery_months(today.year)
    )
    return list(islice(months_from_front, 1, 1 + DATED_CONTRACT_COUNT))


def iterate_delivery_months(first_year: int) -> Iterator[date]:
    return (date(year, month, 1) for year in count(first_year) for month in CONTRACT_MONTH_CODES)


def build_contract(month: date) -> Instrument:
    return Instrument(
        symbol=f"GC{CONTRACT_MONTH_CODES[month.month]}{month:%y}.CMX",
        name=f"Gold {calendar.month_abbr[month.month]} {month.year}",
        kind=InstrumentKind.FUTURE,
    )
