from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlmodel import SQLModel

from troyline.export_openapi import OPENAPI_PATH, render_openapi


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run python -m troyline.export_openapi"


def test_migrations_match_the_table_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []
