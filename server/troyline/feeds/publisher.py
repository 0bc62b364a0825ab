"""A publisher's headlines and logo."""

from typing import Annotated

from PIL import Image
from pydantic import BaseModel, ConfigDict, StringConstraints

from troyline.errors import FeedError, NoFeedDataError
from troyline.feeds.batches import fetch_each
from troyline.feeds.client import FeedClient
from troyline.feeds.logo_image import encode_logo, parse_logo_image
from troyline.feeds.news_xml import HTTPS_URL_PATTERN, parse_articles, parse_image_url
from troyline.feeds.protocols import FeedArticle

SITE_ICON_PATHS = ("/favicon.ico", "/apple-touch-icon.png")
MAX_IMAGE_BYTES = 1024 * 1024


class PublisherConfig(BaseModel):
    """One `[[publishers]]` table of FEEDS_FILE."""

    model_config = ConfigDict(extra="forbid", frozen=True)

    id: Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]{1,40}$")]
    name: str
    feed_url: Annotated[str, StringConstraints(pattern=r"^https://\S+$")]
    site_host: Annotated[str, StringConstraints(pattern=r"^[a-z0-9.-]+$")]


class PublisherFeed:
    def __init__(self, client: FeedClient, config: PublisherConfig) -> None:
        self.id = config.id
        self.name = config.name
        self._client = client
        self._config = config

    def fetch_articles(self) -> list[FeedArticle]:
        return self._client.fetch_resource(self._config.feed_url, parse_articles)

    def fetch_logo(self) -> bytes:
        """Return the largest site icon or, without one, the feed's own image."""
        icon_urls = [f"https://{self._config.site_host}{path}" for path in SITE_ICON_PATHS]
        try:
            image = max(fetch_each(icon_urls, self._fetch_image), key=lambda icon: icon.width)
        except FeedError:
            image = self._fetch_image(self._fetch_feed_image_url())
        return encode_logo(image)

    def _fetch_image(self, url: str) -> Image.Image:
        return self._client.fetch_resource(
            url, parse_logo_image, max_bytes=MAX_IMAGE_BYTES, is_optional=True
        )

    def _fetch_feed_image_url(self) -> str:
        """The feed chooses this address, so it must be on the publisher's own domain."""
        url = self._client.fetch_resource(self._config.feed_url, parse_image_url)
        domain = self._config.site_host.removeprefix("www.")
        match = HTTPS_URL_PATTERN.fullmatch(url)
        if not match or not f".{match['host']}".endswith(f".{domain}"):
            raise NoFeedDataError(f"no site icon, and no https feed image on {domain}")
        return url
