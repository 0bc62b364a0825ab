"""In-process stand-in for the upstream hosts. No test opens a connection to a feed."""

import json
from urllib.parse import unquote

import httpx


class Upstream:
    def __init__(self):
        self.requests = []
        self.transport = httpx.MockTransport(self.handle_request)
        self._routes = []

    def add_route(self, url_fragment, reply):
        """Answer URLs that contain `url_fragment`; the newest matching route wins.

        `reply` is a body (bytes, text or a JSON value), an httpx.Response, an exception to
        raise, or a function from the request to one of those. Other URLs get a 404.
        """
        self._routes.insert(0, (url_fragment, reply))

    def list_urls(self, url_fragment=""):
        urls = [unquote(str(request.url)) for request in self.requests]
        return [url for url in urls if url_fragment in url]

    def handle_request(self, request):
        self.requests.append(request)
        url = unquote(str(request.url))
        replies = (reply for fragment, reply in self._routes if fragment in url)
        reply = next(replies, httpx.Response(404))
        if callable(reply):
            reply = reply(request)
        if isinstance(reply, Exception):
            raise reply
        if isinstance(reply, httpx.Response):
            return httpx.Response(reply.status_code, headers=reply.headers, stream=reply.stream)
        body = reply if isinstance(reply, bytes | str) else json.dumps(reply)
        return httpx.Response(200, content=body)
