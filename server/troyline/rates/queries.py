from sqlmodel import Session

from troyline.errors import DataUnavailableError
from troyline.history.queries import read_values
from troyline.rates.schemas import RealRate, YieldSeries
from troyline.schemas import build_daily_candles


def read_real_rate(session: Session) -> RealRate:
    breakevens = read_values(session, YieldSeries.BREAKEVEN_INFLATION)
    yields = read_values(session, YieldSeries.TREASURY_YIELD)
    real_rates = {
        day: round(yields[day] - breakeven, 4)
        for day, breakeven in breakevens.items()
        if day in yields
    }
    if not real_rates:
        raise DataUnavailableError("Yields are not stored yet.")
    latest_day = max(real_rates)
    return RealRate(
        date=latest_day,
        treasury_yield=yields[latest_day],
        breakeven_inflation=breakevens[latest_day],
        history=build_daily_candles(real_rates),
    )
