import pytest

from tests.feed_bodies import NOW
from tests.news.bodies import build_item, build_rss
from troyline.errors import FeedError
from troyline.feeds.protocols import FeedArticle

ARTICLE = FeedArticle("Gold rises", "https://wire.test/a", NOW)


@pytest.mark.parametrize(
    "date",
    [
        "Wed, 13 Jan 2027 16:02:00 GMT",
        "Wed, 13 Jan 2027 16:02 GMT",
        "Wed, 13 Jan 2027 11:02:00 EST",
        "Wed, 13 Jan 2027 17:02:00 +0100",
        "Wed, 13 Jan 2027 16:02:00 -0000",
    ],
)
def test_rss_date_formats_give_the_same_article(wire, upstream, date):
    upstream.add_route("/rss", build_rss(build_item(date=date)))

    assert wire.fetch_articles() == [ARTICLE]


def test_news_sitemap_is_read(wire, upstream):
    upstream.add_route(
        "/rss",
        """<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9"
            xmlns:news="http://www.google.com/schemas/sitemap-news/0.9">
          <url><loc>https://wire.test/a</loc><news:news>
            <news:publication_date>2027-01-13T16:02:00.000Z</news:publication_date>
            <news:title>Gold rises</news:title>
          </news:news></url>
        </urlset>""",
    )

    assert wire.fetch_articles() == [ARTICLE]


def test_blank_line_before_the_xml_declaration_is_accepted(wire, upstream):
    upstream.add_route("/rss", "\n" + build_rss(build_item()))

    assert wire.fetch_articles() == [ARTICLE]


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("<![CDATA[ Gold <b>rises</b>\n again ]]>", "Gold rises again"),
        ("<![CDATA[Gold<br/>rises<p>again</p>]]>", "Gold rises again"),
        ("<![CDATA[Gold <!-- draft -->rises]]>", "Gold rises"),
        ("Gold <i>rises</i> again", "Gold rises again"),
        ("Gold &amp;amp; the S&amp;P&#160;500", "Gold & the S&P 500"),
        ("&amp;lt;img src=x&amp;gt;Gold", "Gold"),
        ("Gold &lt; $4,000, silver &gt; $50", "Gold < $4,000, silver > $50"),
        ("Gold &#x202e;rises", "Gold rises"),
    ],
)
def test_headline_is_plain_text(wire, upstream, title, expected):
    upstream.add_route("/rss", build_rss(build_item(title)))

    assert wire.fetch_articles()[0].headline == expected


@pytest.mark.parametrize(
    "invalid_item",
    [
        build_item(link="http://wire.test/b"),
        build_item(link="javascript:alert(1)"),
        build_item(link="https://wire.test@other.test/b"),
        build_item(link="/b"),
        build_item(link=""),
        build_item(date="yesterday"),
        build_item(date=""),
        build_item(date="Wed, 13 Jan 2027 16:02:00"),
        build_item(""),
        build_item("Gold " * 100),
    ],
)
def test_invalid_item_does_not_drop_its_batch(wire, upstream, invalid_item):
    upstream.add_route("/rss", build_rss(invalid_item, build_item()))

    assert wire.fetch_articles() == [ARTICLE]


@pytest.mark.parametrize("body", [build_rss(), "<error>Try again later</error>"])
def test_document_without_articles_is_a_feed_error(wire, upstream, body):
    upstream.add_route("/rss", body)

    with pytest.raises(FeedError, match="no valid article"):
        wire.fetch_articles()


def test_entity_declaration_is_refused(wire, upstream):
    upstream.add_route("/rss", '<!DOCTYPE rss [<!ENTITY a "Gold">]><rss>&a;</rss>')

    with pytest.raises(FeedError, match="EntitiesForbidden"):
        wire.fetch_articles()
