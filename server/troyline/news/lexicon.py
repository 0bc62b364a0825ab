"""The words that `classify_tone` knows, in lower case."""

import re


def inflect_words(stems: str) -> frozenset[str]:
    """Return each stem with its regular -s, -ed and -ing forms. Some are not real words."""
    forms = set()
    for stem in stems.split():
        roots = [stem, stem.removesuffix("e"), stem + stem[-1], re.sub("y$", "i", stem)]
        forms |= {stem, f"{stem}s"}
        forms |= {root + suffix for root in roots for suffix in ("es", "ed", "ing")}
    return frozenset(forms)


def split_words(words: str) -> frozenset[str]:
    return frozenset(words.split())


# Phrases are replaced with single words, in this order, before a headline is split.
PHRASE_REPLACEMENTS = {
    r"xau/usd|yellow metal|precious metals?|bullion|gold(m|petal|guinea)": "gold",
    r"(australian|canadian|zealand|singapore|kong|taiwan) dollar|[a-z]{3}/[a-z]{3}": "currency",
    r"(against|vs\.?|versus) (the )?(u\.?s\.? )?(dollar|usd)|high.yield": "",
    r"(u\.?s\.? |united states )?dollar( index)?|usd(?! ?\d)|dxy|greenback": "dollar",
    r"((u\.?s\.?|treasury|bond|real|\d+-year) )*yields?": "yields",
    r"pull(s|ed|ing)? back|sell-off": "pullback",
    r"top(?= \$| rs )|in the green": "up",
    r"in (the )?red": "down",
    r"under (\w+ )?pressure": "pressured",
    r"(end|break)s?(?=( its| a)?( \w+-\w+)?( winning| losing)? (streak|rally|slide))": "snaps",
    r"giv(es?|ing) (up|back)": "erases",
    r"(kick|take|shrug)s? off|sets? up|weighs in": "",
    r"(raises?|raising) (interest )?rates|hawkish": "hike",
    r"(lowers?|lowering) (interest )?rates|dovish": "cut",
}

UP_WORDS = inflect_words(
    """advance bounce climb gain high improve inflow jump leap peak pop rally rebound reclaim recoup
    recover regain retake rise soar spike spurt strengthen surge win zoom"""
) | split_words(
    """up higher highest rose risen best firm firms firmer strong stronger strongest strength
    positive bullish shines tops recovery upswing upside uptrend upward breakout costlier boosted
    buoyed lifted"""
)
DOWN_WORDS = inflect_words(
    """crash decline dip dive drop dull ease fall lose low outflow plummet plunge retreat sag shed
    sink skid slide slip slump soften tumble weaken"""
) | split_words(
    """down lower lowest fell fallen lost loss losses sank slid worst weak weaker weakest weakness
    softer negative bearish pressured correction selloff pullback downside downtrend downward
    cheaper"""
)

# These verbs move their object, not their subject: "dollar weighs on gold".
TRANSITIVE_DIRECTIONS = {
    **dict.fromkeys(inflect_words("boost buoy lift"), 1),
    **dict.fromkeys(inflect_words("dent drag hurt pressure weigh"), -1),
}

# These give a direction only where the clause has none of the words above.
WEAK_DIRECTIONS = {"above": 1, "atop": 1, "record": 1, "below": -1, "under": -1, "off": -1}

# The price is unchanged, or the subject is a quantity and not the price.
NEUTRAL_WORDS = inflect_words("import export") | split_words(
    """flat steady steadies unchanged mixed sideways between demand output production consumption
    reserves holdings sales duty smuggling ratio profit earnings revenue"""
)

# "t" is the end of a contraction such as "won't".
NEGATIONS = split_words("no not t never unlikely")

# These invert a move that follows them ("erases gains") or precedes them ("rally fades").
LEADING_REVERSALS = inflect_words("erase fail halt snap struggle")
TRAILING_REVERSALS = inflect_words("cool ease fade falter fizzle recede stall wane") | {"ends"}

# A direction word next to one of these is about that subject.
SUBJECTS = split_words(
    """gold dollar yields currency stocks shares equities oil crude silver copper platinum palladium
    bitcoin rupee euro yen dow nasdaq inflation"""
)

# These can stand between two subjects that share a verb: "gold futures and mining shares rise".
FILLER_WORDS = split_words("and price prices futures rate today metals mining")

# These start a clause that gives a cause or a contrast.
CLAUSE_WORDS = split_words("; as but while amid despite after ahead before")

# A headline that starts with one of these reports no move.
COMMENTARY_WORDS = split_words("how what why if sell buy")

FED_WORDS = split_words("fed fomc federal")
POLICY_DIRECTIONS = {"hike": -1, "hikes": -1, "cut": 1, "cuts": 1}
POLICY_DOUBT_WORDS = (
    NEGATIONS
    | LEADING_REVERSALS
    | TRAILING_REVERSALS
    | DOWN_WORDS
    | split_words("against out fewer less pare pares pause pauses trim trims")
)
