"""Parses an operator's CSV file of daily history into validated series."""

import csv
import io
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from troyline.clock import get_now
from troyline.feeds.protocols import DailyValues
from troyline.fx.schemas import FOREIGN_CURRENCIES
from troyline.history.cell_formats import Cell, HistoryFileError, parse_dates, parse_numbers
from troyline.market.calendars import get_calendar
from troyline.market.instruments import get_instruments
from troyline.rates.schemas import YieldSeries

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_HEADER_LINE_NUMBER = 50
EARLIEST_DATE = date(1900, 1, 1)
DELIMITERS = ",;\t|"
DATE_COLUMN_NAMES = {"date", "observation_date"}
MISSING_VALUE_MARKERS = {"", ".", "N/A", "#N/A"}


@dataclass(frozen=True)
class Table:
    delimiter: str
    header_line_number: int
    column_names: list[str]
    rows: list[list[Cell]]

    def get_column(self, names: set[str]) -> list[Cell] | None:
        indexes = [index for index, name in enumerate(self.column_names) if name in names]
        if len(indexes) > 1:
            message = f"more than one column is named {' or '.join(sorted(names))}"
            raise HistoryFileError(message, self.header_line_number)
        return [row[indexes[0]] for row in self.rows] if indexes else None


def read_symbol_file(path: Path, symbol: str) -> dict[str, DailyValues]:
    """Read a `date,close` file of prices or yields."""
    table = read_table(path)
    # FRED's downloads name the column after the series.
    column = table.get_column({"close"}) or table.get_column({symbol.lower()})
    if column is None:
        raise HistoryFileError("the header has no close column", table.header_line_number)
    now = get_now()
    if symbol in set(YieldSeries):
        return build_series(table, {symbol: column}, now.date(), allows_gaps=True, is_signed=True)
    # Feeds never correct an imported row, so it must not hold a running session's price.
    last_day = get_calendar(get_instruments(now.date())[symbol]).get_last_completed_date(now)
    return build_series(table, {symbol: column}, last_day)


def read_fx_file(path: Path) -> dict[str, DailyValues]:
    """Read a file with a date column and one column of units per USD for each currency."""
    table = read_table(path)
    for cell in table.get_column({"usd"}) or []:
        if parse_numbers([cell], table.delimiter) != [1]:
            raise HistoryFileError(f"USD is {cell.text}: rates must be per 1 USD", cell.line_number)
    columns = {
        currency.value: column
        for currency in FOREIGN_CURRENCIES
        if (column := table.get_column({currency.lower()}))
    }
    if not columns:
        message = f"the header has none of the columns {', '.join(FOREIGN_CURRENCIES)}"
        raise HistoryFileError(message, table.header_line_number)
    return build_series(table, columns, get_now().date(), allows_gaps=True)


def build_series(
    table: Table,
    columns: Mapping[str, Sequence[Cell]],
    last_day: date,
    *,
    allows_gaps: bool = False,
    is_signed: bool = False,
) -> dict[str, DailyValues]:
    days = read_days(table, last_day)
    entries = [
        (name, day, column[index])
        for index, day in enumerate(days)
        for name, column in columns.items()
        if not (allows_gaps and column[index].text in MISSING_VALUE_MARKERS)
    ]
    if not entries:
        raise HistoryFileError("the file has no values")
    numbers = parse_numbers([cell for _, _, cell in entries], table.delimiter)
    series: dict[str, DailyValues] = {}
    for (name, day, cell), number in zip(entries, numbers, strict=True):
        if number <= 0 and not is_signed:
            raise HistoryFileError(f"{name} value {cell.text} is not positive", cell.line_number)
        if series.setdefault(name, {}).setdefault(day, number) != number:
            raise HistoryFileError(f"{day} repeats with another {name} value", cell.line_number)
    return series


def read_days(table: Table, last_day: date) -> list[date]:
    cells = table.get_column(DATE_COLUMN_NAMES) or []
    days = parse_dates(cells)
    for cell, day in zip(cells, days, strict=True):
        if day < EARLIEST_DATE:
            raise HistoryFileError(f"date {day} is before {EARLIEST_DATE}", cell.line_number)
        if day > last_day:
            message = f"date {day} is after {last_day}, the last date that can have a final value"
            raise HistoryFileError(message, cell.line_number)
    return days


def read_table(path: Path) -> Table:
    lines = io.StringIO(read_text(path)).readlines()
    header_line_number, delimiter, column_names = find_header(lines)
    reader = csv.reader(
        lines[header_line_number:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    rows = []
    line_number = header_line_number + 1
    try:
        for fields in reader:
            texts = [field.strip() for field in fields]
            if any(texts[len(column_names) :]):
                raise HistoryFileError("the row has more cells than the header", line_number)
            if any(texts):
                texts += [""] * (len(column_names) - len(texts))
                rows.append([Cell(line_number, text) for text in texts])
            line_number = header_line_number + reader.line_num + 1
    except csv.Error as error:
        raise HistoryFileError(f"invalid CSV: {error}", line_number) from error
    if not rows:
        raise HistoryFileError("no rows follow the header", header_line_number)
    return Table(delimiter, header_line_number, column_names, rows)


def read_text(path: Path) -> str:
    try:
        if path.stat().st_size > MAX_FILE_BYTES:
            raise HistoryFileError(f"the file exceeds {MAX_FILE_BYTES // 2**20} MB")
        return path.read_text(encoding="utf-8-sig")
    except OSError as error:
        raise HistoryFileError(str(error.strerror)) from error
    except UnicodeDecodeError as error:
        raise HistoryFileError('the file is not UTF-8 text: save it as "CSV UTF-8"') from error


def find_header(lines: Sequence[str]) -> tuple[int, str, list[str]]:
    """Return the line number, delimiter and lowercase names of the first row with a date column."""
    for line_number, line in enumerate(lines[:MAX_HEADER_LINE_NUMBER], start=1):
        for delimiter in DELIMITERS:
            header = line[: csv.field_size_limit()].rstrip().rstrip(delimiter)
            fields = next(csv.reader([header], delimiter=delimiter, skipinitialspace=True), [])
            names = [field.strip().lower() for field in fields]
            if len(names) > 1 and DATE_COLUMN_NAMES.intersection(names):
                return line_number, delimiter, names
    raise HistoryFileError("no header row with a date column, such as date,close")
