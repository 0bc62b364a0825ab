from datetime import date, datetime

from troyline.market.calendars import CRYPTO_CALENDAR, ONE_DAY, MetalsCalendar, TradingCalendar
from troyline.market.schemas import Instrument, InstrumentKind


class AlwaysOpenCalendar(MetalsCalendar):
    """Sessions that start at 18:00 New York every day, with no pause between them."""

    def is_trading_date(self, day: date) -> bool:
        return True

    def get_close_time(self, day: date) -> datetime:
        return self.get_open_time(day + ONE_DAY)


ALWAYS_OPEN_CALENDAR = AlwaysOpenCalendar()


def get_sample_calendar(instrument: Instrument) -> TradingCalendar:
    return CRYPTO_CALENDAR if instrument.kind is InstrumentKind.CRYPTO else ALWAYS_OPEN_CALENDAR
