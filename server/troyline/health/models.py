from datetime import datetime

from sqlmodel import Field, SQLModel


class DataSetRefresh(SQLModel, table=True):
    """The last successful run of the worker job `name`."""

    __tablename__ = "data_set_refresh"

    name: str = Field(primary_key=True)
    refreshed_at: datetime
