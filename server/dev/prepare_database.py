"""Creates and migrates the database of DATABASE_URL: `python -m dev.prepare_database`."""

import sys

from sqlalchemy import make_url, text
from sqlalchemy.exc import DBAPIError

from dev.sample_database import check_live_database
from troyline.database import create_database_engine, describe_database_error, migrate_database
from troyline.settings import Settings

FIXES_BY_MESSAGE = {
    "does not exist": 'Create the role: sudo -u postgres createuser --createdb "$USER"',
    "permission denied": 'Allow it: sudo -u postgres psql -c "ALTER ROLE \\"$USER\\" CREATEDB"',
    "password": "Put a valid user and password in DATABASE_URL.",
    "authentication failed": "Put a valid user and password in DATABASE_URL.",
}
START_SERVER_FIX = (
    "Start PostgreSQL (sudo service postgresql start, or brew services start postgresql),"
    " or set DATABASE_URL."
)


def execute_on_server(database_url: str, statement: str) -> None:
    """Run `statement`, with `{name}` replaced by the database's name, outside that database."""
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="postgres").render_as_string(False))
    name = engine.dialect.identifier_preparer.quote(url.database or "")
    try:
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            connection.execute(text(statement.format(name=name)))
    finally:
        engine.dispose()


def drop_database(database_url: str) -> None:
    execute_on_server(database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def prepare_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        engine.connect().close()
    except DBAPIError:
        execute_on_server(database_url, "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
    migrate_database(engine)
    engine.dispose()


def main() -> None:
    settings = Settings()
    try:
        prepare_database(settings.database_url)
    except DBAPIError as error:
        message = describe_database_error(error)
        fixes = (fix for fragment, fix in FIXES_BY_MESSAGE.items() if fragment in message)
        cause = message.rpartition("failed: ")[2].removeprefix("FATAL:").strip()
        sys.exit(f"Cannot prepare the database ({cause}). {next(fixes, START_SERVER_FIX)}")
    if settings.feeds_file:
        check_live_database(settings)


if __name__ == "__main__":
    main()
