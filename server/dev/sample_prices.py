"""Sample quotes and candles. One price path per instrument backs both, so they always agree."""

import math
import random
from collections.abc import Callable, Sequence
from datetime import UTC, date, datetime, timedelta
from functools import lru_cache

from dev.sample_calendar import get_sample_calendar
from dev.sample_database import SAMPLE_FEED_NAME
from dev.sample_walks import generate_bridge, generate_daily_values, load_levels
from troyline.clock import get_now
from troyline.feeds.protocols import DailyValues, FeedQuote
from troyline.market.calendars import ONE_DAY
from troyline.market.instruments import CONTRACT_MONTH_CODES, is_dated_contract
from troyline.market.schemas import Instrument, InstrumentKind
from troyline.prices.queries import BAR_INTERVAL

# Returns the value of a named walk at one fixed moment.
WalkReader = Callable[[str], float]

BARS_PER_SESSION = ONE_DAY // BAR_INTERVAL
REFERENCE_DAY = date(2026, 12, 31)
REFERENCE_GOLD_PRICE = 3578
ETF_ANNUAL_FEE = 0.004
FUTURES_ANNUAL_CARRY = 0.045
FRONT_MONTH_DAY_COUNT = 40
TICK_VOLATILITY = 0.0001

# Share prices on REFERENCE_DAY and listing dates.
ETFS = {
    "GLD": (326.9, date(2004, 11, 18)),
    "IAU": (67.1, date(2005, 1, 28)),
    "SGOL": (34.0, date(2009, 9, 9)),
}
# Share prices on REFERENCE_DAY, and sensitivity to gold and to the S&P 500.
MINERS = {
    "NEM": (78, 1.2, -0.3),
    "AEM": (134, 1.5, 0.1),
    "B": (33, 1.3, -0.5),
    "AU": (66, 1.8, -0.6),
    "GFI": (32, 1.9, -0.2),
    "KGC": (21, 1.7, 0.2),
    "WPM": (94, 1.3, 0.4),
    "FNV": (182, 0.8, 0.5),
}
MINER_HISTORY_START = date(2012, 1, 3)
FRONT_FUTURE_HISTORY_START = date(2000, 8, 30)


class SamplePriceFeed:
    name = SAMPLE_FEED_NAME

    def supports_instrument(self, instrument: Instrument) -> bool:
        return True

    def fetch_quotes(self, instruments: Sequence[Instrument]) -> list[FeedQuote]:
        return [build_quote(instrument, get_now()) for instrument in instruments]

    def fetch_daily_closes(self, instrument: Instrument, start: date) -> DailyValues:
        first_day = max(start, get_history_start(instrument))
        last_day = get_sample_calendar(instrument).get_last_completed_date(get_now())
        days = (first_day + timedelta(offset) for offset in range((last_day - first_day).days + 1))
        return {day: calculate_close(instrument, day) for day in days}

    def fetch_intraday_closes(
        self, instrument: Instrument, start: datetime
    ) -> dict[datetime, float]:
        calendar = get_sample_calendar(instrument)
        now = get_now()
        closes = {}
        day = calendar.get_trading_date(start)
        while calendar.get_open_time(day) <= now:
            closes.update(list_completed_bars(instrument, day, now))
            day += ONE_DAY
        return closes


def build_quote(instrument: Instrument, now: datetime) -> FeedQuote:
    calendar = get_sample_calendar(instrument)
    day = calendar.get_trading_date(now)
    position = min((now - calendar.get_open_time(day)) / BAR_INTERVAL, BARS_PER_SESSION)
    tick = random.Random(now.timestamp()).gauss(1, TICK_VOLATILITY)
    price = calculate_price(
        instrument, day, lambda name: read_intraday_value(name, day, position) * tick
    )
    prices = [price, *list_completed_bars(instrument, day, now).values()]
    return FeedQuote(
        symbol=instrument.symbol,
        price=price,
        quoted_at=now,
        previous_close=calculate_close(instrument, day - ONE_DAY),
        high=max(prices),
        low=min(prices),
    )


def list_completed_bars(instrument: Instrument, day: date, now: datetime) -> dict[datetime, float]:
    open_time = get_sample_calendar(instrument).get_open_time(day).astimezone(UTC)
    bar_count = min((now - open_time) // BAR_INTERVAL, BARS_PER_SESSION)
    return {
        open_time + index * BAR_INTERVAL: calculate_bar_close(instrument, day, index)
        for index in range(bar_count)
    }


def calculate_bar_close(instrument: Instrument, day: date, index: int) -> float:
    return calculate_price(instrument, day, lambda name: generate_session(name, day)[index + 1])


def calculate_close(instrument: Instrument, day: date) -> float:
    return calculate_price(instrument, day, lambda name: read_daily_value(name, day))


def calculate_price(instrument: Instrument, day: date, read_walk: WalkReader) -> float:
    """Derive silver, ETFs, futures and miners from gold, so that they move with it."""
    symbol = instrument.symbol
    if symbol in load_levels():
        return round(read_walk(symbol), 2)
    gold_price = read_walk("XAU")
    gold_factor = gold_price / REFERENCE_GOLD_PRICE
    match instrument.kind:
        case InstrumentKind.ETF:
            # By calendar year, so that Friday's close also holds over the weekend.
            fee_factor = (1 - ETF_ANNUAL_FEE) ** (day.year - REFERENCE_DAY.year)
            return round(ETFS[symbol][0] * gold_factor * fee_factor, 2)
        case InstrumentKind.FUTURE:
            year_count = count_days_to_delivery(instrument, day) / 365
            return round(gold_price * (1 + FUTURES_ANNUAL_CARRY * year_count), 1)
        case InstrumentKind.MINER:
            price, gold_beta, market_beta = MINERS[symbol]
            market_factor = read_walk("SPX") / load_levels()["SPX"].year_ends[-1]
            factor = math.pow(gold_factor, gold_beta) * math.pow(market_factor, market_beta)
            return round(price * factor, 2)
        case _:
            return round(gold_price / read_walk("GOLD_SILVER_RATIO"), 3)


def count_days_to_delivery(future: Instrument, day: date) -> int:
    if not is_dated_contract(future):
        return FRONT_MONTH_DAY_COUNT
    month = next(month for month, code in CONTRACT_MONTH_CODES.items() if code == future.symbol[2])
    last_weekday = day - timedelta(max(0, day.weekday() - 4))
    return (date(2000 + int(future.symbol[3:5]), month, 26) - last_weekday).days


def get_history_start(instrument: Instrument) -> date:
    if is_dated_contract(instrument):
        return date(get_now().year - 2, 1, 1)
    match instrument.kind:
        case InstrumentKind.ETF:
            return ETFS[instrument.symbol][1]
        case InstrumentKind.FUTURE:
            return FRONT_FUTURE_HISTORY_START
        case InstrumentKind.MINER:
            return MINER_HISTORY_START
        case _:
            return min(load_levels().get(instrument.symbol, load_levels()["XAU"]).dates)


def read_daily_value(name: str, day: date) -> float:
    return generate_daily_values(name, max(day.year, REFERENCE_DAY.year + 1))[day]


def read_intraday_value(name: str, day: date, position: float) -> float:
    """Interpolate the session at `position`, counted in bars since its open."""
    session = generate_session(name, day)
    index = min(int(position), BARS_PER_SESSION - 1)
    return session[index] + (session[index + 1] - session[index]) * (position - index)


@lru_cache(maxsize=128)
def generate_session(name: str, day: date) -> list[float]:
    """Return the walk at each bar boundary, from the previous close to the close of `day`."""
    previous_close, close = read_daily_value(name, day - ONE_DAY), read_daily_value(name, day)
    bar_volatility = load_levels()[name].volatility / math.sqrt(BARS_PER_SESSION)
    noise = generate_bridge(f"{name}:{day}:intraday", BARS_PER_SESSION, bar_volatility)
    return [
        previous_close * (close / previous_close) ** (index / BARS_PER_SESSION) * math.exp(value)
        for index, value in enumerate(noise)
    ]
