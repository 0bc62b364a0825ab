from collections.abc import Mapping, Sequence
from datetime import date, datetime, timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from troyline.clock import convert_time_to_epoch_ms, get_now
from troyline.history.queries import read_values
from troyline.market.calendars import TradingCalendar
from troyline.prices.models import IntradayBar, LatestQuote
from troyline.prices.schemas import CandleRange, Quote
from troyline.schemas import Candle, build_daily_candles

BAR_INTERVAL = timedelta(minutes=5)
FIVE_DAY_BAR_INTERVAL = timedelta(minutes=30)

RANGE_MONTH_COUNTS = {
    CandleRange.ONE_MONTH: 1,
    CandleRange.SIX_MONTHS: 6,
    CandleRange.ONE_YEAR: 12,
    CandleRange.FIVE_YEARS: 60,
    CandleRange.TEN_YEARS: 120,
}


def read_quotes(session: Session, symbols: Sequence[str]) -> list[Quote]:
    """Return the stored quotes in the order of `symbols`."""
    rows = session.exec(select(LatestQuote).where(col(LatestQuote.symbol).in_(symbols)))
    return [
        Quote(
            symbol=row.symbol,
            price=row.price,
            prev_close=row.previous_close,
            high=row.high,
            low=row.low,
            ts=convert_time_to_epoch_ms(row.quoted_at),
        )
        for row in sorted(rows, key=lambda row: symbols.index(row.symbol))
    ]


def read_candles(session: Session, symbol: str, candle_range: CandleRange) -> list[Candle]:
    match candle_range:
        case CandleRange.ONE_DAY:
            return read_intraday_candles(session, symbol, 1, BAR_INTERVAL)
        case CandleRange.FIVE_DAYS:
            return read_intraday_candles(session, symbol, 5, FIVE_DAY_BAR_INTERVAL)
        case CandleRange.MAX:
            return build_daily_candles(read_values(session, symbol))
        case _:
            first_day = get_now().date() - relativedelta(months=RANGE_MONTH_COUNTS[candle_range])
            return build_daily_candles(read_values(session, symbol, first_day))


def read_intraday_candles(
    session: Session, symbol: str, trading_date_count: int, interval: timedelta
) -> list[Candle]:
    """Return the last bar of each `interval` in the latest stored trading sessions."""
    trading_dates = (
        select(col(IntradayBar.trading_date))
        .where(IntradayBar.symbol == symbol)
        .distinct()
        .order_by(col(IntradayBar.trading_date).desc())
        .limit(trading_date_count)
    )
    bars = session.exec(
        select(IntradayBar.started_at, IntradayBar.close)
        .where(IntradayBar.symbol == symbol, col(IntradayBar.trading_date).in_(trading_dates))
        .order_by(col(IntradayBar.started_at))
    )
    closes = {floor_time(started_at, interval): close for started_at, close in bars}
    return [{"t": convert_time_to_epoch_ms(start), "c": close} for start, close in closes.items()]


def read_session_closes(session: Session, symbol: str, trading_date: date) -> Sequence[float]:
    return session.exec(
        select(IntradayBar.close)
        .where(IntradayBar.symbol == symbol, IntradayBar.trading_date == trading_date)
        .order_by(col(IntradayBar.started_at))
    ).all()


def store_intraday_prices(
    session: Session, symbol: str, calendar: TradingCalendar, prices: Mapping[datetime, float]
) -> None:
    """Store the last price of each bar interval, skipping those outside trading hours."""
    closes = {floor_time(time, BAR_INTERVAL): price for time, price in sorted(prices.items())}
    rows = [
        {
            "symbol": symbol,
            "started_at": started_at,
            "trading_date": calendar.get_trading_date(started_at),
            "close": close,
        }
        for started_at, close in closes.items()
        if calendar.is_open(started_at)
    ]
    if rows:
        statement = insert(IntradayBar)
        session.exec(
            statement.on_conflict_do_update(
                index_elements=["symbol", "started_at"],
                set_={"close": statement.excluded.close},
                where=col(IntradayBar.close) != statement.excluded.close,
            ),
            params=rows,
        )


def floor_time(time: datetime, interval: timedelta) -> datetime:
    return time.replace(microsecond=0) - timedelta(seconds=int(time.timestamp())) % interval
