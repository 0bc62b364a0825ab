"""Synthetic Polymarket responses."""

QUESTION = "Will the Fed cut rates in March?"


def build_market(question=QUESTION, **overrides):
    """A field whose override is None is absent."""
    fields = {
        "question": question,
        "outcomes": '["Yes", "No"]',
        "outcomePrices": '["0.25", "0.75"]',
        "oneDayPriceChange": 0.008,
        "volumeNum": 1000,
        "active": True,
        "closed": False,
        "endDate": "2027-03-18T00:00:00Z",
    }
    return {name: value for name, value in (fields | overrides).items() if value is not None}


def build_page(*markets, title="March decision", next_cursor=""):
    return {"events": [{"title": title, "markets": list(markets)}], "next_cursor": next_cursor}
