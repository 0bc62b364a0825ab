"""Synthetic news feeds and logo images."""

import io
from datetime import timedelta
from email.utils import format_datetime

from PIL import Image

from tests.feed_bodies import NOW


def build_item(title="Gold rises", *, link="https://wire.test/a", age=timedelta(0), date=None):
    date = format_datetime(NOW - age) if date is None else date
    return (
        f'<item><title>{title}</title><link>{link}</link><guid isPermaLink="false">17</guid>'
        f"<pubDate>{date}</pubDate></item>"
    )


def build_rss(*items, image_url=None):
    image = f"<image><url>{image_url}</url></image>" if image_url else ""
    return f'<?xml version="1.0"?><rss><channel>{image}{"".join(items)}</channel></rss>'


def build_image(size, color="red", image_format="PNG"):
    output = io.BytesIO()
    Image.new("RGBA", size, color).save(output, image_format)
    return output.getvalue()
