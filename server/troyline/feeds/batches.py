"""Loops in which one item's FeedError does not stop the other items."""

from collections.abc import Callable, Iterable
from typing import TypeVar

from troyline.errors import FeedError

Item = TypeVar("Item")
Result = TypeVar("Result")


def fetch_each(items: Iterable[Item], fetch_item: Callable[[Item], Result]) -> list[Result]:
    """Return the results of the requests that succeed; raise the last error if none does."""
    results, errors = [], []
    for item in items:
        try:
            results.append(fetch_item(item))
        except FeedError as error:
            errors.append(error)
    if errors and not results:
        raise errors[-1]
    return results


def refresh_each(items: Iterable[Item], refresh_item: Callable[[Item], None]) -> None:
    """Refresh every item, then raise one FeedError that names those that failed."""
    failures = []
    for item in items:
        try:
            refresh_item(item)
        except FeedError as error:
            failures.append(f"{item}: {error}")
    if failures:
        raise FeedError("; ".join(failures))
