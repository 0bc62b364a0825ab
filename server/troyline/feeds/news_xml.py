"""Parses the two formats that publishers use: RSS 2.0 and the Google News sitemap."""

import re
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from xml.etree.ElementTree import Element

from defusedxml.ElementTree import fromstring

from troyline.feeds.parsing import parse_items
from troyline.feeds.plain_text import parse_plain_text
from troyline.feeds.protocols import FeedArticle

HTTPS_URL_PATTERN = re.compile(r"https://(?P<host>[a-zA-Z0-9.-]{1,253})([/?][^\s\\]{0,2000})?")


def parse_articles(body: bytes) -> list[FeedArticle]:
    root = parse_document(body)
    if root.tag == "rss":
        articles = parse_items(root.iterfind("channel/item"), parse_rss_item)
    else:
        articles = parse_items(root.iterfind("{*}url"), parse_sitemap_entry)
    if not articles:
        raise ValueError("no valid article")
    return articles


def parse_image_url(body: bytes) -> str:
    """Return the address of an RSS channel's `<image>`, or an empty string."""
    return read_text(parse_document(body), "channel/image/url")


def parse_document(body: bytes) -> Element:
    # Content management systems often emit a blank line before the XML declaration.
    root: Element = fromstring(body.lstrip())
    return root


def parse_rss_item(item: Element) -> FeedArticle:
    # "-0000" means UTC, but the parser reads it as no time zone.
    published_at = parsedate_to_datetime(read_text(item, "pubDate").replace("-0000", "+0000"))
    return build_article(read_text(item, "title"), read_text(item, "link"), published_at)


def parse_sitemap_entry(entry: Element) -> FeedArticle:
    published_at = datetime.fromisoformat(read_text(entry, "{*}news/{*}publication_date"))
    return build_article(
        read_text(entry, "{*}news/{*}title"), read_text(entry, "{*}loc"), published_at
    )


def read_text(parent: Element, path: str) -> str:
    element = parent.find(path)
    return "" if element is None else "".join(element.itertext()).strip()


def build_article(title: str, url: str, published_at: datetime) -> FeedArticle:
    if not HTTPS_URL_PATTERN.fullmatch(url):
        raise ValueError(f"url {url!r} is not an https address")
    if published_at.tzinfo is None:
        raise ValueError(f"published_at {published_at} has no time zone")
    return FeedArticle(parse_plain_text(title), url, published_at.astimezone(UTC))
