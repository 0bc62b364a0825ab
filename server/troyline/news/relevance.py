"""Decides whether a headline is about gold or one of its macro drivers."""

import re

GOLD_PATTERN = re.compile(
    r"\b(gold|bullion|xau(usd)?|precious metals?|yellow metal|newmont|barrick|agnico|kinross)\b",
    re.IGNORECASE,
)
FIGURATIVE_GOLD_PATTERN = re.compile(
    r"\b(gold (medal\w*|cards?|coast|cup|glove|rush|standard (of|for)|star|visas?)"
    r"|(black|digital|liquid|olympic|wins?|won) gold)\b",
    re.IGNORECASE,
)
DRIVER_PATTERN = re.compile(
    r"""\b(
        (?-i:Fed)(?!\ up) | fomc | federal\ reserve | rate[ -](cut|hike)s?
        | (u\.?s\.?|core|wholesale)\ inflation | cpi | pce | ppi
        | (consumer|producer|wholesale)\ prices
        | inflation\ (data|expectations|gauge|rate|report|accelerates|cools|eases|rises|slows)
        | jobs\ report | payrolls | jobless\ claims | unemployment\ rate
        | u\.?s\.?\ (gdp|recession) | recession\ (fears?|odds|risks?)
        | u\.?s\.?\ dollar | dollar\ index | dxy | ^(the\ )?dollar(?!\ (general|tree|store))
        | (stronger|firmer|weaker|softer)\ dollar
        | (treasury|bond|real|10-year)\ yields?
    )\b""",
    re.IGNORECASE | re.VERBOSE,
)
OTHER_ECONOMY_PATTERN = re.compile(
    r"""\b(
        argentin\w+ | australian? | aussie | brazil\w* | britain | british | canad\w+ | chin(a|ese)
        | egypt\w* | england | euro\w* | france | french | german\w* | india\w* | indonesia\w*
        | ital(y|ian) | japan\w* | korean? | mexic\w+ | nigeria\w* | norw\w+ | poland | polish
        | russian? | singapore | south\ africa\w* | spain | spanish | swed\w+ | swiss | switzerland
        | tokyo | turk\w+ | u\.?k | venezuela\w* | zealand
        | ecb | bo[cej] | pboc | rb[ai] | rbnz | snb | banxico | bunds? | gilts? | jgbs?
        | franc | lira | peso | pound | rand | rupee | rupiah | sterling | yen | yuan
        | (?-i:[A-Z]{3}/[A-Z]{3})
    )\b""",
    re.IGNORECASE | re.VERBOSE,
)


def is_relevant_headline(headline: str) -> bool:
    """Gold counts anywhere; a macro driver counts only for the United States."""
    if GOLD_PATTERN.search(FIGURATIVE_GOLD_PATTERN.sub("", headline)):
        return True
    return bool(DRIVER_PATTERN.search(headline)) and not mentions_other_economy(headline)


def mentions_other_economy(text: str) -> bool:
    """Return whether `text` names a country, central bank or currency outside the United States."""
    return bool(OTHER_ECONOMY_PATTERN.search(text))
