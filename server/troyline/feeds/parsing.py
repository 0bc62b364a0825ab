"""Item and number validation that the feeds share."""

import logging
import math
from collections.abc import Callable, Iterable
from typing import TypeVar

logger = logging.getLogger(__name__)

Item = TypeVar("Item")
Result = TypeVar("Result")

ITEM_ERRORS = (ArithmeticError, AttributeError, LookupError, OSError, TypeError, ValueError)


def parse_items(items: Iterable[Item], parse_item: Callable[[Item], Result]) -> list[Result]:
    """Return the results of the items that parse, so that one bad item does not drop its batch."""
    results = []
    for item in items:
        try:
            results.append(parse_item(item))
        except ITEM_ERRORS as error:
            logger.debug("Skipped item %.200r: %r", item, error)
    return results


def parse_number(value: object) -> float:
    """Return a finite number from a JSON number or a string such as "+4,288.59"."""
    number = float(str(value).replace(",", ""))
    if not math.isfinite(number):
        raise ValueError(f"{value!r} is not finite")
    return number


def parse_price(value: object) -> float:
    price = parse_number(value)
    if price <= 0:
        raise ValueError(f"price {value!r} is not positive")
    return price


def parse_optional_price(value: object) -> float | None:
    try:
        return parse_price(value)
    except ValueError:
        return None


def round_significant(value: float) -> float:
    """Keep seven digits, which removes the noise of a division or a 32-bit float."""
    return float(f"{value:.7g}")
