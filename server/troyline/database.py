from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, create_engine
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"

CONNECTION_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)


def create_database_engine(database_url: str) -> Engine:
    """Return an engine that reconnects after a restart and detects a dead server in seconds."""
    return create_engine(
        database_url,
        pool_pre_ping=True,
        pool_timeout=5,
        connect_args={
            "connect_timeout": 3,
            "keepalives_idle": 10,
            "keepalives_interval": 5,
            "tcp_user_timeout": 15_000,
        },
    )


def migrate_database(engine: Engine) -> None:
    config = Config(ALEMBIC_CONFIG_PATH)
    config.attributes["engine"] = engine
    command.upgrade(config, "head")


def describe_database_error(error: Exception) -> str:
    """Return the driver's message without the statement and its parameters."""
    return str(getattr(error, "orig", error)).strip().partition("\n")[0]
