import io

import httpx
import pytest
from PIL import Image

from tests.feed_faults import FAULTY_REPLIES
from tests.news.bodies import build_image, build_rss
from troyline.errors import FeedError
from troyline.news.refresh import refresh_logos

RED, BLUE, WHITE = (255, 0, 0), (0, 0, 255), (255, 255, 255)
MISSING_ICON_REPLIES = [httpx.Response(403), "<!DOCTYPE html><title>Page not found</title>"]


def get_logo(api, publisher_id="wire"):
    return Image.open(io.BytesIO(api.get(f"/news/logos/{publisher_id}.png").content))


def get_center_color(api, publisher_id="wire"):
    return get_logo(api, publisher_id).getpixel((64, 64))


def test_site_icon_is_served_as_a_small_png(engine, api, wire, upstream):
    upstream.add_route("www.wire.test/favicon.ico", build_image((256, 256), image_format="ICO"))

    refresh_logos(engine, [wire])

    logo = get_logo(api)
    assert (logo.format, logo.size) == ("PNG", (128, 128))


def test_largest_site_icon_is_used(engine, api, wire, upstream):
    upstream.add_route("favicon.ico", build_image((32, 32), RED))
    upstream.add_route("apple-touch-icon.png", build_image((180, 180), BLUE))

    refresh_logos(engine, [wire])

    assert get_center_color(api) == BLUE


@pytest.mark.parametrize("reply", MISSING_ICON_REPLIES)
def test_missing_icon_does_not_block_the_other_icon(engine, api, wire, upstream, reply):
    upstream.add_route("favicon.ico", reply)
    upstream.add_route("apple-touch-icon.png", build_image((180, 180), BLUE))

    refresh_logos(engine, [wire])

    assert get_center_color(api) == BLUE


def test_retry_after_on_an_icon_is_respected(wire, upstream):
    upstream.add_route("favicon.ico", httpx.Response(429, headers={"retry-after": "60"}))

    with pytest.raises(FeedError):
        wire.fetch_logo()

    assert upstream.list_urls("apple-touch-icon.png") == []


def test_transparent_logo_gets_a_white_background(engine, api, wire, upstream):
    upstream.add_route("favicon.ico", build_image((64, 64), (0, 0, 0, 0)))

    refresh_logos(engine, [wire])

    assert get_center_color(api) == WHITE


def test_feed_image_is_used_without_a_site_icon(engine, api, wire, upstream):
    upstream.add_route("/rss", build_rss(image_url="https://images.wire.test/logo.gif"))
    upstream.add_route("logo.gif", build_image((96, 64), BLUE, "GIF"))

    refresh_logos(engine, [wire])

    assert get_center_color(api) == BLUE


@pytest.mark.parametrize("url", ["http://wire.test/logo.png", "https://newswire.test/logo.png"])
def test_insecure_or_third_party_feed_image_is_not_requested(wire, upstream, url):
    upstream.add_route("/rss", build_rss(image_url=url))

    with pytest.raises(FeedError, match="no https feed image"):
        wire.fetch_logo()

    assert upstream.list_urls("logo.png") == []


@pytest.mark.parametrize(
    "body",
    [
        build_image((16, 16)),
        build_image((400, 40)),
        build_image((2100, 2100)),
        build_image((64, 64))[:60],
        '<svg xmlns="http://www.w3.org/2000/svg"/>',
    ],
    ids=["tiny", "banner", "huge", "truncated", "svg"],
)
def test_unusable_image_leaves_the_logo_missing(engine, api, wire, daily, upstream, body):
    upstream.add_route("wire.test/favicon.ico", body)
    upstream.add_route("daily.test/favicon.ico", build_image((64, 64)))

    refresh_logos(engine, [wire, daily])

    assert api.get("/news/logos/wire.png").status_code == 404
    assert get_center_color(api, "daily") == RED


@pytest.mark.parametrize("reply", FAULTY_REPLIES)
def test_failed_refresh_keeps_the_stored_logo(engine, api, wire, upstream, reply):
    upstream.add_route("favicon.ico", build_image((64, 64), RED))
    refresh_logos(engine, [wire])
    upstream.add_route("wire.test", reply)

    with pytest.raises(FeedError):
        refresh_logos(engine, [wire])

    assert get_center_color(api) == RED
