from alembic import context
from sqlmodel import SQLModel

import troyline.main  # noqa: F401 (its imports register every table)
from troyline.database import create_database_engine
from troyline.settings import Settings

engine = context.config.attributes.get("engine") or create_database_engine(Settings().database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
