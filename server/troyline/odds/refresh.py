import hashlib
from functools import partial

from sqlalchemy import Engine
from sqlmodel import Session, col, delete

from troyline.feeds.batches import refresh_each
from troyline.feeds.protocols import FeedMarket, OddsFeed
from troyline.odds.models import PredictionMarket
from troyline.odds.schemas import OddsTheme
from troyline.odds.selection import select_markets


def refresh_odds(engine: Engine, feed: OddsFeed) -> None:
    """Replace the markets of each theme. A theme whose fetch fails keeps its stored markets."""
    refresh_each(OddsTheme, partial(refresh_theme, engine, feed))


def refresh_theme(engine: Engine, feed: OddsFeed, theme: OddsTheme) -> None:
    markets = select_markets(theme, feed.fetch_markets(theme))
    with Session(engine) as session, session.begin():
        session.exec(delete(PredictionMarket).where(col(PredictionMarket.theme) == theme.value))
        session.add_all(build_row(theme, market) for market in markets)


def build_row(theme: OddsTheme, market: FeedMarket) -> PredictionMarket:
    return PredictionMarket(
        id=hashlib.blake2b(f"{theme}:{market.question}".encode(), digest_size=8).hexdigest(),
        question=market.question,
        theme=theme.value,
        yes_probability=market.yes_probability,
        change_24h=market.change_24h,
        volume=market.volume,
    )
