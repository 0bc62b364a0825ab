"""Create the prediction market table."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "prediction_market",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("question", sa.String, nullable=False),
        sa.Column("theme", sa.String, nullable=False),
        sa.Column("yes_probability", sa.Float, nullable=False),
        sa.Column("change_24h", sa.Float),
        sa.Column("volume", sa.Float, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("prediction_market")
