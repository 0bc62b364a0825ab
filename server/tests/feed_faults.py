"""Replies that every feed must treat as a failure."""

import httpx
import pytest

from troyline.feeds.client import MAX_BODY_BYTES

FAULTY_REPLIES = [
    pytest.param(httpx.ReadTimeout("timed out"), id="timeout"),
    pytest.param(httpx.Response(429, headers={"retry-after": "120"}), id="429"),
    pytest.param(httpx.Response(503), id="503"),
    pytest.param("<!DOCTYPE html><title>Checking your browser</title>", id="challenge-page"),
    pytest.param({"error": "internal error"}, id="error-as-200"),
    pytest.param("", id="empty"),
    pytest.param("<rss><channel><item>", id="malformed"),
    pytest.param(lambda request: b"x" * (MAX_BODY_BYTES + 1), id="oversized"),
]
