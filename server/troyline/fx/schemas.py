import datetime
from enum import StrEnum
from typing import Literal

from pydantic import BaseModel

from troyline.schemas import ApiModel


class CurrencyCode(StrEnum):
    CAD = "CAD"
    USD = "USD"
    EUR = "EUR"
    GBP = "GBP"
    INR = "INR"
    AUD = "AUD"
    CHF = "CHF"
    JPY = "JPY"
    CNY = "CNY"
    HKD = "HKD"


FOREIGN_CURRENCIES = tuple(code for code in CurrencyCode if code is not CurrencyCode.USD)


class CurrencyRates(BaseModel):
    """Units of each currency per 1 USD."""

    CAD: float
    USD: float
    EUR: float
    GBP: float
    INR: float
    AUD: float
    CHF: float
    JPY: float
    CNY: float
    HKD: float


class FxRates(ApiModel):
    base: Literal["USD"]
    rates: CurrencyRates
    date: datetime.date
