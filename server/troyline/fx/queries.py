from sqlmodel import Session

from troyline.errors import DataUnavailableError
from troyline.fx.schemas import FOREIGN_CURRENCIES, CurrencyRates, FxRates
from troyline.history.queries import read_latest_value


def read_fx_rates(session: Session) -> FxRates:
    """Return each currency's latest rate, dated with the oldest of them."""
    rows = [row for code in FOREIGN_CURRENCIES if (row := read_latest_value(session, code))]
    if len(rows) < len(FOREIGN_CURRENCIES):
        raise DataUnavailableError("Exchange rates are not stored yet.")
    return FxRates(
        base="USD",
        rates=CurrencyRates(USD=1, **{row.series: row.value for row in rows}),
        date=min(row.day for row in rows),
    )
