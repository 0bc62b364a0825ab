from collections.abc import Mapping
from datetime import date

from sqlalchemy import ARRAY, ColumnElement, Date, Double, Select, cast, exists, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from troyline.history.models import DailyValue, ImportedSpan


def read_values(
    session: Session, series: str, first_day: date = date.min, *, exclude_imported: bool = False
) -> dict[date, float]:
    """Return the values from `first_day` on, in ascending date order."""
    statement = (
        Select[tuple[date, float]](col(DailyValue.day), col(DailyValue.value))
        .where(col(DailyValue.series) == series, col(DailyValue.day) >= first_day)
        .order_by(col(DailyValue.day))
    )
    if exclude_imported:
        statement = statement.where(~build_imported_condition())
    return dict(session.connection().execute(statement).tuples().all())


def read_latest_value(
    session: Session, series: str, last_day: date = date.max
) -> DailyValue | None:
    return session.exec(
        select(DailyValue)
        .where(DailyValue.series == series, DailyValue.day <= last_day)
        .order_by(col(DailyValue.day).desc())
        .limit(1)
    ).first()


def store_feed_values(session: Session, series: str, values: Mapping[date, float]) -> None:
    """Insert or update `values`, except those inside an imported span."""
    lock_series(session, series)
    spans = session.exec(
        select(col(ImportedSpan.first_day), col(ImportedSpan.last_day)).where(
            ImportedSpan.series == series
        )
    ).all()
    feed_values = {
        day: value
        for day, value in values.items()
        if not any(first_day <= day <= last_day for first_day, last_day in spans)
    }
    upsert_values(session, series, feed_values)


def delete_feed_values(session: Session, series: str) -> None:
    lock_series(session, series)
    session.exec(
        delete(DailyValue).where(col(DailyValue.series) == series, ~build_imported_condition())
    )


def store_imported_values(session: Session, series: str, values: Mapping[date, float]) -> None:
    """Replace every row from the first to the last date of `values`, and reserve that span."""
    lock_series(session, series)
    first_day, last_day = min(values), max(values)
    session.exec(
        delete(DailyValue).where(
            col(DailyValue.series) == series, col(DailyValue.day).between(first_day, last_day)
        )
    )
    upsert_values(session, series, values)
    session.merge(ImportedSpan(series=series, first_day=first_day, last_day=last_day))


def lock_series(session: Session, series: str) -> None:
    """Serialize an import and a refresh of `series` until the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext(series))))


def build_imported_condition() -> ColumnElement[bool]:
    return exists().where(
        col(ImportedSpan.series) == DailyValue.series,
        col(DailyValue.day).between(ImportedSpan.first_day, ImportedSpan.last_day),
    )


def upsert_values(session: Session, series: str, values: Mapping[date, float]) -> None:
    # Two array parameters keep a 15,000-row backfill to one short statement.
    rows = select(
        literal(series),
        func.unnest(cast(list(values), ARRAY(Date))),
        func.unnest(cast([float(value) for value in values.values()], ARRAY(Double))),
    )
    statement = insert(DailyValue).from_select(["series", "day", "value"], rows)
    session.exec(
        statement.on_conflict_do_update(
            index_elements=["series", "day"],
            set_={"value": statement.excluded.value},
            where=col(DailyValue.value) != statement.excluded.value,
        )
    )
