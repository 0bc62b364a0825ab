"""Response types that several subjects share."""

from collections.abc import Mapping
from datetime import date
from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from troyline.clock import convert_date_to_epoch_ms


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class Candle(TypedDict):
    """A value `c` at time `t` in epoch milliseconds; a daily `t` is UTC midnight of its date."""

    t: int
    c: float


class ErrorMessage(ApiModel):
    detail: str


def build_daily_candles(values: Mapping[date, float]) -> list[Candle]:
    return [{"t": convert_date_to_epoch_ms(day), "c": value} for day, value in values.items()]


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses` argument for errors with an `ErrorMessage` body."""
    return {status_code: {"model": ErrorMessage} for status_code in status_codes}
