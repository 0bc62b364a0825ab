"""The European Central Bank's reference rates, converted from per EUR to per USD."""

import csv
import io
import zipfile
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date, timedelta

from defusedxml import ElementTree

from troyline.feeds.client import MAX_BODY_BYTES, FeedClient
from troyline.feeds.parsing import parse_items, parse_optional_price, parse_price, round_significant
from troyline.feeds.protocols import DailyValues
from troyline.fx.schemas import FOREIGN_CURRENCIES, CurrencyCode
from troyline.market.calendars import is_weekday

RatesByCurrency = dict[CurrencyCode, DailyValues]


@dataclass
class EcbFeed:
    client: FeedClient
    daily_url: str
    history_url: str
    name: str = "ecb"

    def fetch_rates(self, last_stored_day: date | None) -> RatesByCurrency:
        """Download the full history only when the daily file would leave a gap."""
        if last_stored_day is not None:
            rates = self.client.fetch_resource(self.daily_url, parse_daily_xml)
            if not has_weekday_between(last_stored_day, max(rates[CurrencyCode.EUR])):
                return rates
        return self.client.fetch_resource(self.history_url, parse_history_zip)


def has_weekday_between(first_day: date, last_day: date) -> bool:
    offsets = range(1, (last_day - first_day).days)
    return any(is_weekday(first_day + timedelta(days=offset)) for offset in offsets)


def parse_daily_xml(body: bytes) -> RatesByCurrency:
    return convert_rows(
        {"Date": cube.get("time"), **{rate.get("currency"): rate.get("rate") for rate in cube}}
        for cube in ElementTree.fromstring(body).iterfind(".//{*}Cube[@time]")
    )


def parse_history_zip(body: bytes) -> RatesByCurrency:
    with zipfile.ZipFile(io.BytesIO(body)) as archive:
        member = archive.infolist()[0]
        if member.file_size > MAX_BODY_BYTES:
            raise ValueError(f"{member.filename!r} exceeds {MAX_BODY_BYTES} bytes")
        return convert_rows(csv.DictReader(io.StringIO(archive.read(member).decode())))


def convert_rows(rows: Iterable[Mapping[str, str]]) -> RatesByCurrency:
    rates: RatesByCurrency = {}
    for day, day_rates in parse_items(rows, convert_row):
        for currency, rate in day_rates.items():
            rates.setdefault(currency, {})[day] = rate
    if not rates:
        raise ValueError("no row has a date and a USD rate")
    return rates


def convert_row(row: Mapping[str, str]) -> tuple[date, dict[CurrencyCode, float]]:
    usd_per_eur = parse_price(row["USD"])
    per_eur = {**row, "EUR": "1"}
    return date.fromisoformat(row["Date"]), {
        currency: round_significant(rate / usd_per_eur)
        for currency in FOREIGN_CURRENCIES
        if (rate := parse_optional_price(per_eur.get(currency)))
    }
