"""Reads a file's dates and numbers in the one format that fits all of them."""

import re
from collections.abc import Callable, Sequence
from datetime import date, datetime
from functools import partial
from typing import NamedTuple, TypeVar

from troyline.errors import TroylineError

Value = TypeVar("Value")

DATE_FORMATS = (
    *("%Y/%m/%d", "%Y.%m.%d", "%Y-%m-%d"),
    *("%d/%m/%Y", "%m/%d/%Y", "%d-%m-%Y", "%m-%d-%Y", "%d.%m.%Y"),
    *("%d %b %Y", "%d %B %Y", "%d-%b-%Y", "%b %d, %Y", "%B %d, %Y"),
)
MIDNIGHT_PATTERN = re.compile(r"[T ]0?0:00(:00(\.0+)?)?(Z|[+-]\d\d:?\d\d)?$")
UNIT_PATTERN = re.compile(r"^(\$|USD)\s*|\s*(\$|USD|%)$")
NUMBER_PATTERNS = {
    ".": re.compile(r"[+-]?([1-9]\d{0,2}([,\s']\d{3})+|\d+|(?=\.))(\.\d+)?([eE][+-]?\d\d?)?"),
    ",": re.compile(r"[+-]?([1-9]\d{0,2}([.\s']\d{3})+|\d+)(,\d+)?([eE][+-]?\d\d?)?"),
}
MAX_NUMBER_LENGTH = 40


class Cell(NamedTuple):
    line_number: int
    text: str


class HistoryFileError(TroylineError):
    def __init__(self, message: str, line_number: int | None = None) -> None:
        super().__init__(message)
        self.line_number = line_number


def parse_dates(cells: Sequence[Cell]) -> list[date]:
    parsers: list[Callable[[str], date]] = [parse_iso_date]
    parsers += [partial(parse_date, pattern=pattern) for pattern in DATE_FORMATS]
    return parse_cells(cells, parsers, "date", "2024-01-31")


def parse_numbers(cells: Sequence[Cell], delimiter: str) -> list[float]:
    """A decimal comma is considered only where a semicolon or a cell's comma suggests one."""
    may_have_decimal_comma = delimiter == ";" or any("," in cell.text for cell in cells)
    marks = ".," if may_have_decimal_comma else "."
    parsers = [partial(parse_decimal, decimal_mark=mark) for mark in marks]
    return parse_cells(cells, parsers, "number", "1234.50")


def parse_cells(
    cells: Sequence[Cell], parsers: Sequence[Callable[[str], Value]], kind: str, example: str
) -> list[Value]:
    """Return the values of the parsers that accept every cell, provided that they agree."""
    attempts = [parse_until_error(cells, parser) for parser in parsers]
    values = max(attempts, key=len)
    if len(values) < len(cells):
        cell = cells[len(values)]
        message = f"{cell.text!r:.60} is not a {kind} in the file's format, such as {example}"
        raise HistoryFileError(message, cell.line_number)
    for other_values in (attempt for attempt in attempts if len(attempt) == len(cells)):
        for cell, value, other_value in zip(cells, values, other_values, strict=True):
            if value != other_value:
                raise HistoryFileError(
                    f"{cell.text!r} is ambiguous ({value} or {other_value}):"
                    f" save the file with commas between columns and {kind}s such as {example}",
                    cell.line_number,
                )
    return values


def parse_until_error(cells: Sequence[Cell], parser: Callable[[str], Value]) -> list[Value]:
    values = []
    for cell in cells:
        try:
            values.append(parser(cell.text))
        except ValueError:
            break
    return values


def parse_iso_date(text: str) -> date:
    return date.fromisoformat(MIDNIGHT_PATTERN.sub("", text))


def parse_date(text: str, pattern: str) -> date:
    return datetime.strptime(MIDNIGHT_PATTERN.sub("", text), pattern).date()  # noqa: DTZ007


def parse_decimal(text: str, decimal_mark: str) -> float:
    if len(text) > MAX_NUMBER_LENGTH:
        raise ValueError(f"number exceeds {MAX_NUMBER_LENGTH} characters")
    number = UNIT_PATTERN.sub("", text).replace("\N{MINUS SIGN}", "-")
    if not NUMBER_PATTERNS[decimal_mark].fullmatch(number):
        raise ValueError(f"{text!r} is not a number with decimal_mark {decimal_mark!r}")
    return float(re.sub(rf"[^\deE{decimal_mark}+-]", "", number).replace(",", "."))
