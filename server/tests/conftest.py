import os

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlmodel import SQLModel

from dev.prepare_database import drop_database, prepare_database
from tests.feed_bodies import NOW
from tests.upstream import Upstream
from troyline.database import create_database_engine
from troyline.feeds.client import FeedClient
from troyline.main import create_app
from troyline.settings import Settings


@pytest.fixture(scope="session")
def database_url():
    """A freshly migrated database; TEST_DATABASE_URL overrides the default."""
    url = os.environ.get("TEST_DATABASE_URL", "postgresql:///troyline_test")
    url = Settings(database_url=url).database_url
    if "test" not in url.partition("?")[0].rpartition("/")[2]:
        pytest.exit("The database of TEST_DATABASE_URL is dropped: its name must contain 'test'.")
    drop_database(url)
    prepare_database(url)
    return url


@pytest.fixture
def engine(database_url):
    """An engine on empty tables."""
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        connection.execute(text("; ".join(f"DELETE FROM {n}" for n in SQLModel.metadata.tables)))
    yield engine
    engine.dispose()


@pytest.fixture
def api(engine):
    """An API client with an empty response cache."""
    with TestClient(create_app(engine)) as client:
        yield client


@pytest.fixture
def upstream():
    return Upstream()


@pytest.fixture
def feed_client(upstream):
    return FeedClient("Troyline/test", transport=upstream.transport)


@pytest.fixture
def clock(time_machine):
    """Stops the wall clock at NOW; `clock.move_to` changes it."""
    time_machine.move_to(NOW.timestamp(), tick=False)
    return time_machine
