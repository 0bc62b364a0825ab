"""Imports an operator's daily history: `python -m troyline.import_history --symbol XAU FILE`."""

import argparse
import sys
from collections.abc import Sequence
from pathlib import Path

from sqlalchemy.exc import DBAPIError
from sqlmodel import Session

from troyline.clock import get_now
from troyline.database import create_database_engine, describe_database_error
from troyline.history.cell_formats import HistoryFileError
from troyline.history.history_file import read_fx_file, read_symbol_file
from troyline.history.queries import store_imported_values
from troyline.market.instruments import get_instruments
from troyline.rates.schemas import YieldSeries
from troyline.settings import Settings


def parse_arguments(argv: Sequence[str] | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        prog="python -m troyline.import_history",
        description="Replace the stored history within a CSV file's dates, in DATABASE_URL.",
    )
    content = parser.add_mutually_exclusive_group(required=True)
    content.add_argument(
        "--symbol",
        type=str.upper,
        choices=[*get_instruments(get_now().date()), *(series.value for series in YieldSeries)],
        help="the file has the columns date,close: prices in USD, or yields in percent",
    )
    content.add_argument(
        "--fx", action="store_true", help="the file has the columns date,CAD,EUR,...: units per USD"
    )
    parser.add_argument("file", type=Path)
    return parser.parse_args(argv)


def main(argv: Sequence[str] | None = None) -> None:
    arguments = parse_arguments(argv)
    path = arguments.file
    try:
        series = read_fx_file(path) if arguments.fx else read_symbol_file(path, arguments.symbol)
    except HistoryFileError as error:
        location = f"{path}:{error.line_number}" if error.line_number else path
        sys.exit(f"{location}: {error}. Nothing was imported.")

    engine = create_database_engine(Settings().database_url)
    try:
        with Session(engine) as session, session.begin():
            for name in sorted(series):
                store_imported_values(session, name, series[name])
    except DBAPIError as error:
        sys.exit(f"DATABASE_URL: {describe_database_error(error)}. Nothing was imported.")
    finally:
        engine.dispose()

    for name, values in sorted(series.items()):
        first_day, last_day = min(values), max(values)
        print(
            f"Imported {len(values)} {name} values into {engine.url.database}:"
            f" {values[first_day]} on {first_day} to {values[last_day]} on {last_day}"
        )


if __name__ == "__main__":
    main()
