"""Sample exchange rates and yields."""

from datetime import date

from dev.sample_database import SAMPLE_FEED_NAME
from dev.sample_walks import generate_daily_values
from troyline.clock import get_now
from troyline.feeds.protocols import HISTORY_START, DailyValues
from troyline.fx.schemas import FOREIGN_CURRENCIES, CurrencyCode
from troyline.market.calendars import is_weekday
from troyline.rates.schemas import YieldSeries


class SampleFxFeed:
    name = SAMPLE_FEED_NAME

    def fetch_rates(self, last_stored_day: date | None) -> dict[CurrencyCode, DailyValues]:
        start = last_stored_day or HISTORY_START
        return {code: list_published_values(code, start, 4) for code in FOREIGN_CURRENCIES}


class SampleYieldFeed:
    name = SAMPLE_FEED_NAME

    def fetch_yields(self, series: YieldSeries, start: date) -> DailyValues:
        return list_published_values(series, start, 2)


def list_published_values(name: str, start: date, decimal_count: int) -> DailyValues:
    today = get_now().date()
    return {
        day: round(value, decimal_count)
        for day, value in generate_daily_values(name, today.year + 1).items()
        if start <= day < today and is_weekday(day)
    }
