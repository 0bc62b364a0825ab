"""The HTTP client of every feed: size and time limits, outage detection and per-host backoff."""

import re
import threading
import time
from collections import defaultdict
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from email.utils import parsedate_to_datetime
from typing import TypeVar

import httpx

from troyline.clock import get_now
from troyline.errors import FeedError, NoFeedDataError

Result = TypeVar("Result")

TIMEOUT_SECONDS = 10
DOWNLOAD_TIMEOUT_SECONDS = 60
MAX_BODY_BYTES = 8 * 1024 * 1024
MAX_REDIRECT_COUNT = 3
TOLERATED_FAILURE_COUNT = 2
INITIAL_BACKOFF_SECONDS = 45
MAX_BACKOFF_SECONDS = 30 * 60
MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60
HTML_PATTERN = re.compile(rb"(\xef\xbb\xbf)?\s*<(!doctype\s+html|html)", re.IGNORECASE)


class RefusalError(FeedError):
    """The host refused this client, so backoff starts without further attempts."""

    def __init__(self, message: str, retry_after_seconds: float = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


@dataclass
class HostState:
    """Times are `time.monotonic` values."""

    lock: threading.Lock = field(default_factory=threading.Lock)
    failure_count: int = 0
    backoff_seconds: float = 0
    blocked_until: float = 0
    next_request_at: float = 0

    def record_success(self) -> None:
        self.failure_count = 0
        self.backoff_seconds = 0

    def record_failure(self, error: FeedError) -> None:
        # A few failures are tolerated, so that one broken symbol does not block the others.
        self.failure_count += 1
        if isinstance(error, RefusalError):
            self.start_backoff(error.retry_after_seconds)
        elif self.failure_count > TOLERATED_FAILURE_COUNT:
            self.start_backoff(0)

    def start_backoff(self, minimum_seconds: float) -> None:
        doubled_seconds = self.backoff_seconds * 2 or INITIAL_BACKOFF_SECONDS
        self.backoff_seconds = min(doubled_seconds, MAX_BACKOFF_SECONDS)
        blocked_until = time.monotonic() + max(self.backoff_seconds, minimum_seconds)
        # A request that was already in flight must not shorten a Retry-After.
        self.blocked_until = max(self.blocked_until, blocked_until)


class FeedClient:
    """A failed request is not repeated: the caller uses its fallback, and its next run retries."""

    def __init__(
        self,
        user_agent: str,
        transport: httpx.BaseTransport | None = None,
        stop_event: threading.Event | None = None,
    ) -> None:
        self._client = httpx.Client(
            headers={"user-agent": user_agent}, timeout=TIMEOUT_SECONDS, transport=transport
        )
        self._stop_event = stop_event or threading.Event()
        self._hosts: defaultdict[bytes, HostState] = defaultdict(HostState)

    def fetch_resource(
        self,
        url: str,
        parse: Callable[[bytes], Result],
        *,
        params: Mapping[str, str | int] | None = None,
        max_bytes: int = MAX_BODY_BYTES,
        min_interval_seconds: float = 0,
        is_optional: bool = False,
    ) -> Result:
        """GET `url` and return `parse(body)`. Every failure, `parse`'s included, is a FeedError.

        `min_interval_seconds` is the pause before the next request to the same host.
        `is_optional` marks a `url` that a working host may lack and answer with any error.
        """
        try:
            request = self._client.build_request("GET", url, params=params)
        except httpx.InvalidURL as error:
            raise FeedError(f"Invalid url {url!r}: {error}") from error
        host = self._hosts[request.url.netloc]
        with host.lock:
            if (remaining_seconds := host.blocked_until - time.monotonic()) > 0:
                raise FeedError(f"{request.url.host}: backing off for {remaining_seconds:.0f} s")
            if self._stop_event.wait(max(0, host.next_request_at - time.monotonic())):
                raise FeedError("The worker is stopping")
            host.next_request_at = time.monotonic() + min_interval_seconds
        try:
            result = parse_body(self._download_body(request, max_bytes), parse)
        except FeedError as error:
            if is_host_failure(error, is_optional):
                host.record_failure(error)
            error.args = (f"{request.url.host}: {error}",)
            raise
        host.record_success()
        return result

    def _download_body(self, request: httpx.Request, max_bytes: int) -> bytes:
        try:
            for _ in range(MAX_REDIRECT_COUNT + 1):
                response = self._client.send(request, stream=True)
                try:
                    if response.next_request is None:
                        check_status(response)
                        return read_body(response, max_bytes)
                finally:
                    response.close()
                request = response.next_request
                if request.url.scheme != "https":
                    raise FeedError(f"redirect to {request.url} is not https")
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise FeedError(f"{type(error).__name__}: {error}") from error
        raise FeedError(f"more than {MAX_REDIRECT_COUNT} redirects")


def is_host_failure(error: FeedError, is_optional: bool) -> bool:
    if is_optional:
        return isinstance(error, RefusalError) and error.retry_after_seconds > 0
    return not isinstance(error, NoFeedDataError)


def check_status(response: httpx.Response) -> None:
    if response.is_success:
        return
    message = f"HTTP {response.status_code}"
    if response.status_code in {400, 404, 410}:
        raise NoFeedDataError(message)
    if response.status_code in {401, 403, 429} or "retry-after" in response.headers:
        raise RefusalError(message, parse_retry_after(response.headers.get("retry-after", "")))
    raise FeedError(message)


def parse_retry_after(header: str) -> float:
    """Return the delay of a Retry-After header in seconds, or 0 when it is invalid."""
    try:
        if header.isdecimal():
            return min(int(header), MAX_RETRY_AFTER_SECONDS)
        delay = parsedate_to_datetime(header) - get_now()
    except (TypeError, ValueError):
        return 0
    return min(delay.total_seconds(), MAX_RETRY_AFTER_SECONDS)


def read_body(response: httpx.Response, max_bytes: int) -> bytes:
    deadline = time.monotonic() + DOWNLOAD_TIMEOUT_SECONDS
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > max_bytes:
            raise FeedError(f"body exceeds {max_bytes} bytes")
        if time.monotonic() > deadline:
            raise FeedError(f"download exceeds {DOWNLOAD_TIMEOUT_SECONDS} s")
    return bytes(body)


def parse_body(body: bytes, parse: Callable[[bytes], Result]) -> Result:
    if not body.strip():
        raise FeedError("empty body")
    if HTML_PATTERN.match(body):
        raise RefusalError("HTML page instead of data, probably a bot challenge")
    try:
        return parse(body)
    except FeedError:
        raise
    except Exception as error:
        raise FeedError(f"malformed body: {type(error).__name__}: {error!s:.200}") from error
