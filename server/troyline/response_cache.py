"""Serves every data route from encoded, compressed bytes held in memory."""

import asyncio
import gzip
import hashlib
import logging
import re
import time
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass

from cachetools import LRUCache
from fastapi import Request, Response
from pydantic_core import to_json
from sqlalchemy import Engine
from sqlmodel import Session

from troyline.database import CONNECTION_ERRORS, describe_database_error
from troyline.errors import DataUnavailableError

logger = logging.getLogger(__name__)

MAX_CACHE_BYTES = 48 * 1024 * 1024
ENTRY_OVERHEAD_BYTES = 2048
GZIP_LEVEL = 5
RETRY_SECONDS = 1
RELOAD_TIMEOUT_SECONDS = 0.5
GZIP_ACCEPTED_PATTERN = re.compile(r"gzip(?!\s*;\s*q=0(\.0*)?\s*(,|$))")

Loader = Callable[[Session], object]


@dataclass(slots=True)
class CacheEntry:
    body: bytes
    gzip_body: bytes
    etag: str
    headers: dict[str, str]
    expires_at: float

    def count_bytes(self) -> int:
        return len(self.body) + len(self.gzip_body) + ENTRY_OVERHEAD_BYTES


class ResponseCache:
    """A byte-limited LRU cache with one database load per key at a time.

    An expired entry is served only while the database is slow or unreachable.
    """

    def __init__(self, engine: Engine, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self._engine = engine
        self._entries: LRUCache[str, CacheEntry] = LRUCache(max_bytes, CacheEntry.count_bytes)
        self._loads: dict[str, asyncio.Task[CacheEntry]] = {}

    @property
    def size_bytes(self) -> float:
        return self._entries.currsize

    async def get_response(
        self,
        request: Request,
        key: str,
        load: Loader,
        *,
        ttl_seconds: int,
        media_type: str = "application/json",
    ) -> Response:
        """Answer with the cached result of `load`: `bytes` unchanged, anything else as JSON."""
        entry = self._entries.get(key)
        if entry is None:
            entry = await self._join_load(key, load, ttl_seconds)
        elif entry.expires_at <= time.monotonic():
            with suppress(TimeoutError):
                async with asyncio.timeout(RELOAD_TIMEOUT_SECONDS):
                    entry = await self._join_load(key, load, ttl_seconds)

        if_none_match = request.headers.get("if-none-match", "")
        if entry.etag in if_none_match or if_none_match == "*":
            return Response(status_code=304, headers=entry.headers)
        is_compressible = len(entry.gzip_body) < len(entry.body)
        accept_encoding = request.headers.get("accept-encoding", "")
        if is_compressible and GZIP_ACCEPTED_PATTERN.search(accept_encoding):
            headers = {**entry.headers, "content-encoding": "gzip"}
            return Response(entry.gzip_body, headers=headers, media_type=media_type)
        return Response(entry.body, headers=entry.headers, media_type=media_type)

    async def _join_load(self, key: str, load: Loader, ttl_seconds: int) -> CacheEntry:
        if key not in self._loads:
            self._loads[key] = asyncio.create_task(self._load_entry(key, load, ttl_seconds))
        return await asyncio.shield(self._loads[key])

    async def _load_entry(self, key: str, load: Loader, ttl_seconds: int) -> CacheEntry:
        try:
            entry = await asyncio.to_thread(self._build_entry, load, ttl_seconds)
        except CONNECTION_ERRORS as error:
            logger.warning("Cannot load %s: %s", key, describe_database_error(error))
            if key not in self._entries:
                raise DataUnavailableError("The database is unreachable.") from error
            entry = self._entries[key]
            entry.expires_at = time.monotonic() + RETRY_SECONDS
        finally:
            del self._loads[key]
        self._entries[key] = entry
        return entry

    def _build_entry(self, load: Loader, ttl_seconds: int) -> CacheEntry:
        started_at = time.monotonic()
        with Session(self._engine) as session:
            content = load(session)
        if content == []:
            # The first backfill is about to fill it.
            ttl_seconds = RETRY_SECONDS
        body = content if isinstance(content, bytes) else to_json(content)
        etag = f'"{hashlib.blake2b(body, digest_size=8).hexdigest()}"'
        headers = {
            # Weak, because the plain and the gzip body share it.
            "etag": f"W/{etag}",
            "cache-control": f"max-age={ttl_seconds}",
            "vary": "accept-encoding",
        }
        gzip_body = gzip.compress(body, compresslevel=GZIP_LEVEL, mtime=0)
        return CacheEntry(body, gzip_body, etag, headers, started_at + ttl_seconds)
