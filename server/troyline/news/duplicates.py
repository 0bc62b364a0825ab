"""Recognises one article under several addresses, and one story from several publishers."""

import hashlib
import re
from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

from troyline.news.models import Article

# Shorter than a day, so that a daily column with an unchanged headline is kept.
DUPLICATE_WINDOW = timedelta(hours=18)
TRACKING_PARAMETER_PATTERN = re.compile(r"utm_\w+|mod|ref|src")
# Publishers repeat "India Gold price today: ..." for several countries.
REGIONAL_PREFIX_PATTERN = re.compile(r"^.* price today:")


def create_article_id(publisher_id: str, url: str) -> str:
    """The host, the fragment and tracking parameters do not change the result."""
    parts = urlsplit(url)
    parameters = [
        (name, value)
        for name, value in parse_qsl(parts.query)
        if not TRACKING_PARAMETER_PATTERN.fullmatch(name)
    ]
    key = f"{publisher_id}{parts.path.rstrip('/')}{sorted(parameters)}"
    return hashlib.blake2b(key.encode(), digest_size=8).hexdigest()


def remove_duplicates(articles: Iterable[Article]) -> list[Article]:
    """Keep the earliest of the articles that share a headline within DUPLICATE_WINDOW."""
    groups: defaultdict[str, list[Article]] = defaultdict(list)
    for article in sorted(articles, key=lambda article: (article.published_at, article.id)):
        group = groups[normalize_headline(article.headline)]
        if not group or article.published_at - group[-1].published_at > DUPLICATE_WINDOW:
            group.append(article)
    return [article for group in groups.values() for article in group]


def normalize_headline(headline: str) -> str:
    return re.sub(r"\W", "", REGIONAL_PREFIX_PATTERN.sub("", headline.casefold()))
