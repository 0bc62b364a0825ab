from typing import Literal

from pydantic import Field

from troyline.schemas import ApiModel


class Health(ApiModel):
    database: Literal["up", "down"]
    age_seconds: dict[str, int] = Field(
        description="Seconds since each data set was last refreshed; absent before the first time."
    )
