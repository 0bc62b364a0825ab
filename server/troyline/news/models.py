from datetime import datetime

from sqlmodel import Field, SmallInteger, SQLModel

from troyline.news.schemas import Tone


class Article(SQLModel, table=True):
    __tablename__ = "article"

    id: str = Field(primary_key=True)
    publisher_id: str
    publisher_name: str
    headline: str
    url: str
    published_at: datetime = Field(index=True)
    tone: Tone = Field(sa_type=SmallInteger)


class PublisherLogo(SQLModel, table=True):
    __tablename__ = "publisher_logo"

    publisher_id: str = Field(primary_key=True)
    png: bytes
