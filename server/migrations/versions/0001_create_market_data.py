"""Create the quote, candle, daily series and refresh tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "latest_quote",
        sa.Column("symbol", sa.String, primary_key=True),
        sa.Column("price", sa.Float, nullable=False),
        sa.Column("previous_close", sa.Float, nullable=False),
        sa.Column("high", sa.Float, nullable=False),
        sa.Column("low", sa.Float, nullable=False),
        sa.Column("quoted_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "intraday_bar",
        sa.Column("symbol", sa.String, primary_key=True),
        sa.Column("started_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("trading_date", sa.Date, nullable=False),
        sa.Column("close", sa.Float, nullable=False),
    )
    op.create_table(
        "daily_value",
        sa.Column("series", sa.String, primary_key=True),
        sa.Column("day", sa.Date, primary_key=True),
        sa.Column("value", sa.Float, nullable=False),
    )
    op.create_table(
        "imported_span",
        sa.Column("series", sa.String, primary_key=True),
        sa.Column("first_day", sa.Date, primary_key=True),
        sa.Column("last_day", sa.Date, primary_key=True),
    )
    op.create_table(
        "feed_cursor",
        sa.Column("name", sa.String, primary_key=True),
        sa.Column("feed", sa.String, nullable=False),
        sa.Column("last_day", sa.Date, nullable=False),
    )
    op.create_table(
        "data_set_refresh",
        sa.Column("name", sa.String, primary_key=True),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("data_set_refresh")
    op.drop_table("feed_cursor")
    op.drop_table("imported_span")
    op.drop_table("daily_value")
    op.drop_table("intraday_bar")
    op.drop_table("latest_quote")
