"""Create the article and publisher logo tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "article",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("publisher_id", sa.String, nullable=False),
        sa.Column("publisher_name", sa.String, nullable=False),
        sa.Column("headline", sa.String, nullable=False),
        sa.Column("url", sa.String, nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("tone", sa.SmallInteger, nullable=False),
    )
    op.create_table(
        "publisher_logo",
        sa.Column("publisher_id", sa.String, primary_key=True),
        sa.Column("png", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("publisher_logo")
    op.drop_table("article")
