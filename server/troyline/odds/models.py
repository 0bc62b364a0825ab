from sqlmodel import Field, SQLModel


class PredictionMarket(SQLModel, table=True):
    __tablename__ = "prediction_market"

    id: str = Field(primary_key=True)
    question: str
    theme: str
    yes_probability: float
    change_24h: float | None
    volume: float
