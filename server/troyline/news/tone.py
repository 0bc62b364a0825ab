"""Reads the direction for gold from a headline, with the words of `lexicon`."""

import re
from collections.abc import Mapping
from itertools import dropwhile, pairwise, takewhile

from troyline.news import lexicon
from troyline.news.schemas import Tone

Clause = list[str]

REVERSAL_WINDOW_WORD_COUNT = 4
QUESTION_PATTERN = re.compile(r"[^:;?]*\?")
PHRASE_PATTERNS = {
    re.compile(rf"\b({phrase})\b"): word for phrase, word in lexicon.PHRASE_REPLACEMENTS.items()
}


def classify_tone(headline: str) -> Tone:
    """Return 1 if `headline` points to a higher gold price, -1 to a lower one, otherwise 0."""
    clauses = split_clauses(headline)
    if not clauses or clauses[0][0] in lexicon.COMMENTARY_WORDS:
        return 0
    if any("gold" in clause for clause in clauses):
        direction = read_subject_direction(clauses, "gold")
        if read_contrast_direction(clauses) == -direction:
            return 0
    else:
        direction = (
            -read_subject_direction(clauses, "dollar")
            or -read_subject_direction(clauses, "yields")
            or read_policy_direction(clauses)
        )
    return 1 if direction > 0 else -1 if direction < 0 else 0


def split_clauses(headline: str) -> list[Clause]:
    text = QUESTION_PATTERN.sub("", headline.lower())
    for pattern, word in PHRASE_PATTERNS.items():
        text = pattern.sub(word, text)
    clauses: list[Clause] = []
    for word in re.findall("[a-z]+|;", text):
        if not clauses or word in lexicon.CLAUSE_WORDS:
            clauses.append([])
        clauses[-1].append(word)
    return clauses


def read_contrast_direction(clauses: list[Clause]) -> int | None:
    """Read gold's second move, as in "gold dips, but posts a weekly gain"."""
    for previous_clause, clause in pairwise(clauses):
        if "gold" in previous_clause and clause[0] == "but" and all(map(is_not_subject, clause)):
            return find_direction(clause)
    return None


def read_subject_direction(clauses: list[Clause], subject: str) -> int:
    """Read the words after `subject` ("gold rises"), then those before it ("lifts gold")."""
    clause = next((clause for clause in clauses if subject in clause), None)
    if clause is None:
        return 0
    index = clause.index(subject)
    following_words = select_following_words(clause[index + 1 :], subject)
    preceding_words = list(takewhile(is_not_subject, reversed(clause[:index])))
    if (direction := find_direction(following_words)) is not None:
        return direction
    if direction := look_up_direction(preceding_words, lexicon.TRANSITIVE_DIRECTIONS):
        return direction
    # The words after an earlier subject describe that one: "dollar falls, gold waits".
    is_first_subject = len(preceding_words) == index
    if is_first_subject and (direction := find_direction(preceding_words)) is not None:
        return direction
    return look_up_direction(following_words, lexicon.WEAK_DIRECTIONS)


def look_up_direction(words: list[str], directions: Mapping[str, int]) -> int:
    return next((directions[word] for word in words if word in directions), 0)


def select_following_words(words: list[str], subject: str) -> list[str]:
    """Skip subjects that share the verb ("gold and silver fall"), and stop at any later one."""
    words = [word for word in words if word != subject and word not in lexicon.FILLER_WORDS]
    words = list(dropwhile(lambda word: word in lexicon.SUBJECTS, words))
    selected_words = list(takewhile(is_not_subject, words))
    if len(selected_words) < len(words) and {"on", "with", "by"} & set(selected_words[-2:-1]):
        # The last word describes the other subject: "on strong dollar".
        selected_words.pop()
    return selected_words


def is_not_subject(word: str) -> bool:
    return word not in lexicon.SUBJECTS


def find_direction(words: list[str]) -> int | None:
    """Return the direction of the first direction word or neutral word, or None without one."""
    for index, word in enumerate(words):
        if word in lexicon.NEUTRAL_WORDS or word in lexicon.NEGATIONS:
            return 0
        if direction := (word in lexicon.UP_WORDS) - (word in lexicon.DOWN_WORDS):
            return -direction if is_reversed(words, index) else direction
    return None


def is_reversed(words: list[str], index: int) -> bool:
    preceding_words = words[max(0, index - REVERSAL_WINDOW_WORD_COUNT) : index]
    if "on" in preceding_words:
        # "Struggles on weak demand" gives a cause, which is not reversed.
        return False
    return not (
        lexicon.LEADING_REVERSALS.isdisjoint(preceding_words)
        and lexicon.TRAILING_REVERSALS.isdisjoint(words[index + 1 : index + 2])
    )


def read_policy_direction(clauses: list[Clause]) -> int:
    """A Fed cut is positive and a hike negative; a clause that doubts either is neutral."""
    if all(lexicon.FED_WORDS.isdisjoint(clause) for clause in clauses):
        return 0
    for clause in clauses:
        if direction := look_up_direction(clause, lexicon.POLICY_DIRECTIONS):
            return direction if lexicon.POLICY_DOUBT_WORDS.isdisjoint(clause) else 0
    return 0
