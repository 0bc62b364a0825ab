"""Sample prediction markets, dated from today, with probabilities that move every hour."""

import math
import random
from datetime import datetime, timedelta

from troyline.clock import get_now
from troyline.feeds.protocols import FeedMarket
from troyline.odds.schemas import OddsTheme

# Each question has its mean probability; the most traded is first.
QUESTIONS_BY_THEME = {
    OddsTheme.RATES: {
        "Will the Fed cut rates by the end of {month}?": 0.62,
        "Will the Fed cut rates at least twice in {year}?": 0.41,
        "Will the Fed raise rates in {year}?": 0.12,
    },
    OddsTheme.INFLATION: {
        "Will US inflation be above 3% in {month}?": 0.54,
        "Will US inflation reach 4% in {year}?": 0.23,
    },
    OddsTheme.RECESSION: {"US recession by the end of {year}?": 0.26},
    OddsTheme.RESERVES: {
        "Will central banks buy over 1,000 tonnes of gold in {year}?": 0.47,
        "Will the gold in Fort Knox be audited in {year}?": 0.09,
    },
}
HORIZON = timedelta(days=60)
AMPLITUDE = 0.05
PERIOD_HOURS = 130


class SampleOddsFeed:
    def fetch_markets(self, theme: OddsTheme) -> list[FeedMarket]:
        questions = enumerate(QUESTIONS_BY_THEME[theme].items(), 1)
        return [build_market(template, mean, 1e6 / rank) for rank, (template, mean) in questions]


def build_market(template: str, mean: float, volume: float) -> FeedMarket:
    now = get_now()
    end_time = now + HORIZON
    question = template.format(month=f"{end_time:%B %Y}", year=end_time.year)
    probability = calculate_probability(template, mean, now)
    previous_probability = calculate_probability(template, mean, now - timedelta(days=1))
    return FeedMarket(
        event_title=question,
        question=question,
        yes_probability=probability,
        change_24h=round(probability - previous_probability, 3),
        volume=volume,
    )


def calculate_probability(seed: str, mean: float, time: datetime) -> float:
    cycle_count = time.timestamp() // 3600 / PERIOD_HOURS + random.Random(seed).random()
    return round(mean + AMPLITUDE * math.sin(math.tau * cycle_count), 3)
