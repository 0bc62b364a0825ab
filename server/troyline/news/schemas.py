from typing import Literal

from pydantic import Field

from troyline.schemas import ApiModel

Tone = Literal[-1, 0, 1]


class NewsItem(ApiModel):
    id: str
    publisher: str
    logo_url: str = Field(
        description="A path relative to the API's base address; 404 when no logo is stored."
    )
    headline: str
    url: str
    published_at: int = Field(description="Epoch milliseconds.")
    tone: Tone = Field(description="The headline's direction for gold.")
