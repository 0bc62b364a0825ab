import pytest

from tests.feed_bodies import parse_new_york_time
from tests.support import store_latest_quote, store_series
from troyline.fx.schemas import FOREIGN_CURRENCIES

DAY_MS = 86_400_000


def list_symbols(response):
    return [quote["symbol"] for quote in response.json()]


def test_quotes_follow_the_requested_order(engine, api):
    store_latest_quote(engine, "GC=F")
    store_latest_quote(engine, "XAU")

    assert list_symbols(api.get("/quotes?symbols=XAU,GC=F")) == ["XAU", "GC=F"]


@pytest.mark.parametrize("symbols", ["XAU,NOPE", "XAU,XAU", " XAU ,", "XAU,GLD", "XAU,%00,%ff,'"])
def test_quotes_omit_unknown_repeated_and_unstored_symbols(engine, api, symbols):
    store_latest_quote(engine, "XAU")

    assert list_symbols(api.get(f"/quotes?symbols={symbols}")) == ["XAU"]


def test_quotes_accept_fifty_symbols(api):
    assert api.get("/quotes", params={"symbols": ",".join(["XAU"] * 50)}).status_code == 200


@pytest.mark.parametrize(
    ("url", "parameter"),
    [
        ("/quotes", "symbols"),
        ("/quotes?symbols=", "symbols"),
        ("/quotes?symbols=" + ",".join(["XAU"] * 51), "symbols"),
        ("/quotes?symbols=" + "X" * 5000, "symbols"),
        ("/candles?range=1D", "symbol"),
        ("/candles?symbol=XAU", "range"),
        ("/candles?symbol=XAU&range=2D", "range"),
        ("/candles?symbol=XAU&range=%ed%a0%80", "range"),
        ("/candles?range=1D&symbol=" + "X" * 5000, "symbol"),
        ("/fx/history", "currency"),
        ("/fx/history?currency=%00", "currency"),
        ("/fx/history?currency=XAU", "currency"),
    ],
    ids=lambda value: value[:40],
)
def test_bad_parameter_is_named_in_a_422(api, url, parameter):
    response = api.get(url)

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["query", parameter]


@pytest.mark.parametrize("publisher_id", ["%00", "wire%0A", "x" * 41])
def test_bad_publisher_id_is_named_in_a_422(api, publisher_id):
    response = api.get(f"/news/logos/{publisher_id}.png")

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["path", "publisher_id"]


def test_repeated_parameter_uses_its_last_value(engine, api):
    store_latest_quote(engine, "XAU")
    store_latest_quote(engine, "GLD")

    assert list_symbols(api.get("/quotes?symbols=XAU&symbols=GLD")) == ["GLD"]


def test_contract_is_not_quoted_after_it_leaves_the_instrument_list(engine, api, clock):
    store_latest_quote(engine, "GCJ27.CMX")
    store_latest_quote(engine, "GCM27.CMX")

    clock.move_to(parse_new_york_time("2027-02-01 12:00").timestamp())

    assert list_symbols(api.get("/quotes?symbols=GCJ27.CMX,GCM27.CMX")) == ["GCM27.CMX"]


@pytest.mark.parametrize("symbol", ["GOLD", "EUR", "%00"])
def test_candles_of_an_unknown_symbol_are_a_404(api, symbol):
    response = api.get(f"/candles?symbol={symbol}&range=MAX")

    assert response.status_code == 404
    assert "symbol" in response.json()["detail"]


def test_daily_candles_ascend_at_utc_midnight(engine, api):
    store_series(engine, "XAU", {"1970-01-02": 35.1, "1969-12-31": 35})

    assert api.get("/candles?symbol=XAU&range=MAX").json() == [
        {"t": -DAY_MS, "c": 35},
        {"t": DAY_MS, "c": 35.1},
    ]


@pytest.mark.usefixtures("clock")
@pytest.mark.parametrize(
    ("candle_range", "expected_count"),
    [("1M", 1), ("6M", 2), ("1Y", 3), ("5Y", 4), ("10Y", 5), ("MAX", 6)],
)
def test_range_reaches_back_by_calendar_months(engine, api, candle_range, expected_count):
    days = ["2026-12-13", "2026-07-13", "2026-01-13", "2022-01-13", "2017-01-13", "2017-01-12"]
    store_series(engine, "XAU", dict.fromkeys(days, 2000))

    assert len(api.get(f"/candles?symbol=XAU&range={candle_range}").json()) == expected_count


def test_fx_has_the_latest_rate_of_all_ten_currencies(engine, api):
    for currency in FOREIGN_CURRENCIES:
        store_series(engine, currency, {"2027-01-07": 0.8, "2027-01-08": 0.9})

    assert api.get("/fx").json() == {
        "base": "USD",
        "rates": {"USD": 1, **dict.fromkeys(FOREIGN_CURRENCIES, 0.9)},
        "date": "2027-01-08",
    }


def test_fx_is_unavailable_while_a_currency_is_missing(engine, api):
    store_series(engine, "EUR", {"2027-01-08": 0.9})

    assert api.get("/fx").status_code == 503


def test_fx_history_is_the_whole_series(engine, api):
    store_series(engine, "JPY", {"1970-01-02": 358, "2027-01-08": 160})

    assert [candle["c"] for candle in api.get("/fx/history?currency=JPY").json()] == [358, 160]


def test_real_rate_joins_on_common_dates(engine, api):
    store_series(engine, "DGS10", {"1970-01-01": 5.1, "1970-01-02": 5.21})
    store_series(engine, "T10YIE", {"1970-01-02": 2.2, "1970-01-03": 2.3})

    assert api.get("/rates/real").json() == {
        "date": "1970-01-02",
        "treasuryYield": 5.21,
        "breakevenInflation": 2.2,
        "history": [{"t": DAY_MS, "c": 3.01}],
    }


def test_real_rate_is_unavailable_before_the_first_refresh(api):
    assert api.get("/rates/real").status_code == 503
