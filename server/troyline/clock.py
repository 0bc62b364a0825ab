"""The one source of the current time, and conversions to the API's epoch milliseconds."""

from datetime import UTC, date, datetime

MILLISECONDS_PER_DAY = 86_400_000
EPOCH_ORDINAL = date(1970, 1, 1).toordinal()


def get_now() -> datetime:
    return datetime.now(UTC)


def convert_time_to_epoch_ms(time: datetime) -> int:
    return round(time.timestamp() * 1000)


def convert_date_to_epoch_ms(day: date) -> int:
    """Return UTC midnight of `day`."""
    return (day.toordinal() - EPOCH_ORDINAL) * MILLISECONDS_PER_DAY
