from sqlmodel import Session, col, select

from troyline.odds.models import PredictionMarket
from troyline.odds.schemas import MarketOdds, OddsTheme


def read_odds(session: Session) -> list[MarketOdds]:
    """Return the markets in theme order, the most traded first within a theme."""
    markets = session.exec(
        select(PredictionMarket).order_by(
            col(PredictionMarket.volume).desc(), col(PredictionMarket.id)
        )
    ).all()
    return [
        MarketOdds(
            id=market.id,
            question=market.question,
            theme=theme,
            yes_prob=market.yes_probability,
            change_24h=market.change_24h,
        )
        for theme in OddsTheme
        for market in markets
        if market.theme == theme
    ]
