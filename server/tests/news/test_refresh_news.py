from datetime import timedelta

import httpx
import pytest

from tests.feed_bodies import NOW
from tests.feed_faults import FAULTY_REPLIES
from tests.news.bodies import build_item, build_rss
from troyline.errors import FeedError
from troyline.news.refresh import refresh_news


def list_news_field(api, field="headline"):
    return [item[field] for item in api.get("/news").json()]


def test_article_is_served_with_its_tone_and_logo(engine, api, wire, upstream):
    upstream.add_route("wire.test", build_rss(build_item("Gold falls")))

    refresh_news(engine, [wire])

    [item] = api.get("/news").json()
    assert item == {
        "id": item["id"],
        "publisher": "Wire",
        "logoUrl": "/news/logos/wire.png",
        "headline": "Gold falls",
        "url": "https://wire.test/a",
        "publishedAt": NOW.timestamp() * 1000,
        "tone": -1,
    }


def test_articles_of_all_publishers_are_served_newest_first(engine, api, wire, daily, upstream):
    upstream.add_route("wire.test", build_rss(build_item("Gold falls", age=timedelta(hours=1))))
    upstream.add_route("daily.test", build_rss(build_item("Gold rises")))

    refresh_news(engine, [wire, daily])

    assert list_news_field(api, "publisher") == ["Daily", "Wire"]


@pytest.mark.parametrize(
    "item",
    [
        build_item("Chip stocks rise"),
        build_item(age=timedelta(days=8)),
        build_item(age=timedelta(hours=-1)),
    ],
    ids=["irrelevant", "expired", "future"],
)
def test_unsuitable_article_is_not_stored(engine, api, wire, upstream, item):
    upstream.add_route("wire.test", build_rss(item))

    refresh_news(engine, [wire])

    assert list_news_field(api) == []


def test_edited_headline_replaces_the_stored_one(engine, api, wire, upstream):
    upstream.add_route("wire.test", build_rss(build_item("Gold rises")))
    refresh_news(engine, [wire])
    edited_item = build_item("Gold falls", link="https://wire.test/a/?utm_source=rss")
    upstream.add_route("wire.test", build_rss(edited_item))

    refresh_news(engine, [wire])

    assert list_news_field(api) == ["Gold falls"]


def test_query_parameter_can_identify_an_article(engine, api, wire, upstream):
    items = [build_item(f"Gold rises {n}%", link=f"https://wire.test/?p={n}") for n in (1, 2)]
    upstream.add_route("wire.test", build_rss(*items))

    refresh_news(engine, [wire])

    assert len(list_news_field(api)) == 2


@pytest.mark.parametrize(
    ("first_title", "second_title"),
    [
        ("Gold's rally resumes", "Gold&#8217;s Rally Resumes."),
        ("India Gold price today: Gold rises", "Malaysia Gold price today: Gold rises"),
    ],
)
def test_repeated_story_keeps_its_earliest_copy(
    engine, api, wire, daily, upstream, first_title, second_title
):
    upstream.add_route("wire.test", build_rss(build_item(second_title)))
    refresh_news(engine, [wire])
    upstream.add_route("daily.test", build_rss(build_item(first_title, age=timedelta(hours=1))))

    refresh_news(engine, [wire, daily])

    assert list_news_field(api) == [first_title]


def test_same_headline_a_day_later_is_another_story(engine, api, wire, upstream):
    earlier_item = build_item(link="https://wire.test/b", age=timedelta(days=1))
    upstream.add_route("wire.test", build_rss(build_item(), earlier_item))

    refresh_news(engine, [wire])

    assert list_news_field(api) == ["Gold rises", "Gold rises"]


@pytest.mark.parametrize(("day_count", "expected"), [(6, ["Gold rises"]), (8, [])])
def test_article_is_pruned_after_seven_days(
    engine, api, wire, upstream, clock, day_count, expected
):
    upstream.add_route("wire.test", build_rss(build_item()))
    refresh_news(engine, [wire])
    clock.shift(timedelta(days=day_count))
    upstream.add_route("wire.test", build_rss(build_item("Chip stocks rise")))

    refresh_news(engine, [wire])

    assert list_news_field(api) == expected


@pytest.mark.parametrize("reply", FAULTY_REPLIES)
def test_failed_publisher_keeps_its_articles_while_others_refresh(
    engine, api, wire, daily, upstream, reply
):
    upstream.add_route("wire.test", build_rss(build_item("Gold falls", age=timedelta(hours=1))))
    refresh_news(engine, [wire])
    upstream.add_route("wire.test", reply)
    upstream.add_route("daily.test", build_rss(build_item("Gold rises")))

    refresh_news(engine, [wire, daily])

    assert list_news_field(api) == ["Gold rises", "Gold falls"]


def test_outage_of_every_publisher_fails_the_job_and_prunes_nothing(
    engine, api, wire, upstream, clock
):
    upstream.add_route("wire.test", build_rss(build_item()))
    refresh_news(engine, [wire])
    clock.shift(timedelta(days=8))
    upstream.add_route("wire.test", httpx.Response(503))

    with pytest.raises(FeedError, match="HTTP 503"):
        refresh_news(engine, [wire])

    assert list_news_field(api) == ["Gold rises"]


def test_rate_limited_publisher_is_not_requested_again_at_once(engine, wire, daily, upstream):
    upstream.add_route("wire.test", httpx.Response(429, headers={"retry-after": "3600"}))
    upstream.add_route("daily.test", build_rss(build_item()))

    refresh_news(engine, [wire, daily])
    refresh_news(engine, [wire, daily])

    assert len(upstream.list_urls("wire.test")) == 1
