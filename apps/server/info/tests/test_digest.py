import pytest

from accounts.tests.clients import SignedInClient
from info.tasks import build_evening_digest
from info.tests.bodies import COMMON_FAILURES, build_feed, build_feed_item

FIRST_URL = "https://first.test/society.rss"
SECOND_URL = "https://second.test/business.rss"


@pytest.fixture(autouse=True)
def configure_feeds(settings):
    settings.NEWS_FEEDS = [["Báo Một", "society", FIRST_URL], ["Báo Hai", "business", SECOND_URL]]


def get_items(client, **query):
    return client.get("/digest", query).json()["items"]


def get_headlines(client, **query):
    return [item["headline"] for item in get_items(client, **query)]


def build_numbered_feed(word, item_count):
    items = (
        build_feed_item(f"{word} {index}", f"https://news.test/{word}/{index}")
        for index in range(item_count)
    )
    return build_feed(*items)


def test_item_has_plain_text_a_source_and_a_link(api_client, upstream):
    description = '<a href="https://news.test"><img src="a.jpg"></a></br>Mở từ <b>6 giờ</b>.'
    item = build_feed_item("Chợ hoa &amp;agrave; mở sớm", description=description)
    upstream.get(FIRST_URL, body=build_feed(item), content_type="text/xml")

    assert get_items(api_client) == [
        {
            "headline": "Chợ hoa à mở sớm",
            "summary": "Mở từ 6 giờ.",
            "url": "https://news.test/cho-hoa",
            "topic": "society",
            "sources": ["Báo Một"],
        }
    ]


def test_long_summary_is_truncated_at_a_word_boundary(api_client, upstream):
    upstream.get(FIRST_URL, body=build_feed(build_feed_item(description="hoa " * 100)))

    assert get_items(api_client)[0]["summary"] == "hoa " * 49 + "hoa…"


@pytest.mark.parametrize(
    "date",
    [
        "1/27/2027 5:30:00\u202fPM",
        "Wed, 27 Jan 27 17:30:00 +0700",
        "Wed, 27 Jan 2027 17:30:00 GMT+7",
    ],
)
def test_each_publisher_date_format_is_read(api_client, upstream, date):
    upstream.get(FIRST_URL, body=build_feed(build_feed_item(date=date)))

    assert get_headlines(api_client) == ["Chợ hoa mở sớm"]


@pytest.mark.parametrize(
    "fields",
    [
        {"link": "javascript:alert(1)"},
        {"link": "http://[broken"},
        {"date": "hôm qua"},
        {"date": "Mon, 25 Jan 2027 15:00:00 +0700"},
        {"title": ""},
        {"title": "Siêu thị tung ưu đãi dịp Tết"},
        {"link": "https://news.test/can-biet/sua-moi.htm"},
        {"title": "Án mạng trong đêm"},
        {"description": "Vụ va chạm làm hai người tử vong."},
    ],
)
def test_unsuitable_item_is_dropped_alone(api_client, upstream, fields):
    item = build_feed_item(**{"title": "Tin khác", "link": "https://news.test/khac", **fields})
    upstream.get(FIRST_URL, body=build_feed(item, build_feed_item()))

    assert get_headlines(api_client) == ["Chợ hoa mở sớm"]


def test_one_story_from_two_publishers_is_merged_and_ranked_first(api_client, upstream):
    story = build_feed_item("Giá xăng giảm 500 đồng từ chiều nay", "https://first.test/xang")
    copy = build_feed_item("Từ chiều nay, giá xăng giảm 500 đồng/lít", "https://second.test/xang")
    upstream.get(FIRST_URL, body=build_feed(build_feed_item(), story))
    upstream.get(SECOND_URL, body=build_feed(copy))

    assert [item["sources"] for item in get_items(api_client)] == [
        ["Báo Một", "Báo Hai"],
        ["Báo Một"],
    ]


def test_links_that_differ_only_in_their_query_are_merged(api_client, upstream):
    copy = build_feed_item("Tựa khác hẳn", "https://news.test/cho-hoa?utm_source=rss")
    upstream.get(FIRST_URL, body=build_feed(build_feed_item(), copy))

    assert get_headlines(api_client) == ["Chợ hoa mở sớm"]


def test_topics_are_interleaved(api_client, upstream):
    upstream.get(FIRST_URL, body=build_numbered_feed("A", 20))
    upstream.get(SECOND_URL, body=build_numbered_feed("B", 2))

    assert get_headlines(api_client) == ["A 0", "B 0", "A 1", "B 1", "A 2", "A 3", "A 4", "A 5"]


def test_only_the_selected_topics_are_listed(api_client, upstream):
    upstream.get(FIRST_URL, body=build_numbered_feed("A", 2))
    upstream.get(SECOND_URL, body=build_numbered_feed("B", 2))

    assert get_headlines(api_client, topics="business,sports") == ["B 0", "B 1"]


@pytest.mark.parametrize("topics", ["gossip", "world,,health"])
def test_unknown_topic_returns_400(api_client, topics):
    assert api_client.get("/digest", {"topics": topics}).status_code == 400


@pytest.mark.parametrize("failure", COMMON_FAILURES)
def test_failed_feed_leaves_the_others(api_client, upstream, failure):
    upstream.get(FIRST_URL, **COMMON_FAILURES[failure])
    upstream.get(SECOND_URL, body=build_feed(build_feed_item()))

    assert get_headlines(api_client) == ["Chợ hoa mở sớm"]


@pytest.mark.parametrize(
    ("time", "expected_date"), [("17:59", "2027-01-27"), ("18:00", "2027-01-28")]
)
def test_edition_changes_at_18_00(user, upstream, time_machine, time, expected_date):
    newer_item = build_feed_item("Tin mới", date="Thu, 28 Jan 2027 12:00:00 +0700")
    upstream.get(FIRST_URL, body=build_feed(build_feed_item(), newer_item))
    build_evening_digest()
    time_machine.move_to(f"2027-01-28T{time}:00+07:00", tick=False)

    assert SignedInClient(user).get("/digest").json()["date"] == expected_date


def test_empty_feeds_keep_the_previous_edition(user, upstream, time_machine):
    upstream.get(FIRST_URL, body=build_feed(build_feed_item()))
    upstream.get(FIRST_URL, body=build_feed())
    build_evening_digest()
    time_machine.move_to("2027-01-28T19:00:00+07:00")

    digest = SignedInClient(user).get("/digest").json()

    assert (digest["date"], digest["hasFetchFailed"]) == ("2027-01-27", True)


def test_digest_without_any_edition_returns_503(api_client):
    assert api_client.get("/digest").status_code == 503
