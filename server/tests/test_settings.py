import pytest

from troyline.settings import Settings


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_the_psycopg_driver(scheme):
    settings = Settings(database_url=f"{scheme}://db.test/troyline")

    assert settings.database_url == "postgresql+psycopg://db.test/troyline"


def test_invalid_database_url_is_reported_without_its_password():
    with pytest.raises(ValueError, match="DATABASE_URL") as error:
        Settings(database_url="mysql://user:secret@db.test/troyline")

    assert "secret" not in str(error.value)
