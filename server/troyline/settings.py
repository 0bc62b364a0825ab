import logging
from pathlib import Path
from typing import Literal

from pydantic import field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Process settings, each read from the environment variable of the same name."""

    # An invalid DATABASE_URL can still hold a password.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = "postgresql+psycopg:///troyline_dev"
    feeds_file: Path | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        scheme, separator, remainder = database_url.partition("://")
        if not separator or scheme not in {"postgres", "postgresql", "postgresql+psycopg"}:
            raise ValueError("DATABASE_URL must start with postgresql://")
        return f"postgresql+psycopg://{remainder}"


def configure_logging(settings: Settings) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    for name in ("troyline", "dev"):
        logging.getLogger(name).setLevel(settings.log_level)
