from tests.support import stop_database
from troyline.errors import FeedError
from troyline.scheduler import Job, run_job


def raise_feed_error():
    raise FeedError("timeout")


def test_health_reports_the_age_of_each_data_set(engine, api, clock):
    run_job(engine, Job("quotes", lambda: None))
    clock.shift(90)

    assert api.get("/health").json() == {"database": "up", "ageSeconds": {"quotes": 90}}


def test_failed_refresh_does_not_reset_the_age(engine, api, clock):
    run_job(engine, Job("quotes", lambda: None))
    clock.shift(90)

    run_job(engine, Job("quotes", raise_feed_error))

    assert api.get("/health").json()["ageSeconds"] == {"quotes": 90}


def test_health_is_a_503_without_the_database(api, database_url):
    with stop_database(database_url):
        response = api.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, "down")
