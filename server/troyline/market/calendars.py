"""Trading sessions: which date a time belongs to, and when that date opens and closes."""

from abc import ABC, abstractmethod
from calendar import SUNDAY
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo

import holidays
from dateutil.easter import easter

from troyline.market.schemas import Instrument, InstrumentKind

NEW_YORK = ZoneInfo("America/New_York")
ONE_DAY = timedelta(days=1)


def is_weekday(day: date) -> bool:
    return day.weekday() < 5


class TradingCalendar(ABC):
    @abstractmethod
    def is_trading_date(self, day: date) -> bool: ...

    @abstractmethod
    def get_open_time(self, day: date) -> datetime: ...

    @abstractmethod
    def get_close_time(self, day: date) -> datetime: ...

    def get_trading_date(self, moment: datetime) -> date:
        """Return the date of the last session that opened at or before `moment`."""
        day = moment.astimezone(UTC).date() + ONE_DAY
        while not self.is_trading_date(day) or self.get_open_time(day) > moment:
            day -= ONE_DAY
        return day

    def get_previous_trading_date(self, day: date) -> date:
        return self.get_trading_date(self.get_open_time(day) - timedelta(seconds=1))

    def get_last_completed_date(self, moment: datetime) -> date:
        day = self.get_trading_date(moment)
        return self.get_previous_trading_date(day) if self.is_open(moment) else day

    def is_open(self, moment: datetime) -> bool:
        return moment < self.get_close_time(self.get_trading_date(moment))

    def clamp_to_session(self, moment: datetime) -> datetime:
        """Return `moment` during a session, otherwise the time of the last close."""
        return min(moment, self.get_close_time(self.get_trading_date(moment)))

    def get_next_change(self, moment: datetime) -> datetime | None:
        """Return the next open or close, or None for a market that never closes."""
        day = self.get_trading_date(moment)
        if self.is_open(moment):
            close_time = self.get_close_time(day)
            return None if self.is_open(close_time) else close_time
        day += ONE_DAY
        while not self.is_trading_date(day):
            day += ONE_DAY
        return self.get_open_time(day)


class MetalsCalendar(TradingCalendar):
    """Spot metals and their futures: 18:00 on the previous day to 17:00, New York time."""

    def is_trading_date(self, day: date) -> bool:
        return is_weekday(day) and day not in list_metals_holidays(day.year)

    def get_open_time(self, day: date) -> datetime:
        return datetime.combine(day - ONE_DAY, time(18), NEW_YORK)

    def get_close_time(self, day: date) -> datetime:
        return datetime.combine(day, time(17), NEW_YORK)


class StockCalendar(TradingCalendar):
    """Regular hours of the New York Stock Exchange."""

    def is_trading_date(self, day: date) -> bool:
        return is_weekday(day) and day not in list_nyse_dates(day.year, "public")

    def get_open_time(self, day: date) -> datetime:
        return datetime.combine(day, time(9, 30), NEW_YORK)

    def get_close_time(self, day: date) -> datetime:
        is_half_day = day in list_nyse_dates(day.year, "half_day")
        return datetime.combine(day, time(13 if is_half_day else 16), NEW_YORK)


class CryptoCalendar(TradingCalendar):
    """Every UTC day, without a pause."""

    def is_trading_date(self, day: date) -> bool:
        return True

    def get_open_time(self, day: date) -> datetime:
        return datetime.combine(day, time(0), UTC)

    def get_close_time(self, day: date) -> datetime:
        return self.get_open_time(day + ONE_DAY)


@cache
def list_nyse_dates(year: int, category: str) -> frozenset[date]:
    return frozenset(holidays.financial_holidays("NYSE", years=year, categories=category))


@cache
def list_metals_holidays(year: int) -> frozenset[date]:
    """Return Good Friday, New Year's Day and Christmas Day. A Sunday is observed on Monday."""
    good_friday = easter(year) - timedelta(days=2)
    return frozenset(
        day + ONE_DAY if day.weekday() == SUNDAY else day
        for day in (good_friday, date(year, 1, 1), date(year, 12, 25))
    )


GOLD_CALENDAR = MetalsCalendar()
STOCK_CALENDAR = StockCalendar()
CRYPTO_CALENDAR = CryptoCalendar()


def get_calendar(instrument: Instrument) -> TradingCalendar:
    match instrument.kind:
        case InstrumentKind.SPOT | InstrumentKind.FUTURE:
            return GOLD_CALENDAR
        case InstrumentKind.CRYPTO:
            return CRYPTO_CALENDAR
        case InstrumentKind.INDEX | InstrumentKind.ETF | InstrumentKind.MINER:
            return STOCK_CALENDAR
