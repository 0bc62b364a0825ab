"""Scores `classify_tone` on labelled headlines: `python -m troyline.news.score_tone FILE`."""

import argparse
import csv
import hashlib
import re
import sys
from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple

from troyline.news.tone import classify_tone

SPLITS = ("tuning", "held-out")


class LabelledHeadline(NamedTuple):
    headline: str
    tone: int


def get_split(headline: str) -> str:
    """Hash only the letters, so that headlines differing in figures or case share a split."""
    letters = re.sub("[^a-z]", "", headline.lower())
    return SPLITS[hashlib.sha256(letters.encode()).digest()[0] % len(SPLITS)]


def read_labelled_headlines(path: Path) -> list[LabelledHeadline]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, restval="")
        if not {"headline", "tone"} <= set(reader.fieldnames or []):
            raise ValueError("the header must have the columns headline and tone")
        rows = []
        for row in reader:
            if row["tone"].strip() not in {"-1", "0", "1"}:
                raise ValueError(f"line {reader.line_num}: tone {row['tone']!r} is not -1, 0 or 1")
            rows.append(LabelledHeadline(row["headline"], int(row["tone"])))
    return rows


def parse_arguments(argv: Sequence[str] | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        prog="python -m troyline.news.score_tone",
        description="Compare classify_tone with the labels of a CSV file.",
    )
    parser.add_argument("file", type=Path, help="has the columns headline,tone (-1, 0 or 1)")
    parser.add_argument("--split", choices=SPLITS, help="score only this half of the file")
    parser.add_argument("--errors", action="store_true", help="list the misclassified headlines")
    return parser.parse_args(argv)


def main(argv: Sequence[str] | None = None) -> None:
    arguments = parse_arguments(argv)
    try:
        rows = read_labelled_headlines(arguments.file)
    except (OSError, ValueError, csv.Error) as error:
        sys.exit(f"{arguments.file}: {error}")
    rows = [row for row in rows if arguments.split in {None, get_split(row.headline)}]
    if not rows:
        sys.exit(f"{arguments.file}: no headline to score")

    errors = [(row, tone) for row in rows if (tone := classify_tone(row.headline)) != row.tone]
    opposite_count = sum(row.tone == -tone for row, tone in errors)
    if arguments.errors:
        for row, tone in errors:
            print(f"expected {row.tone:2}, got {tone:2}: {row.headline}")
    print(
        f"{len(rows)} headlines: {1 - len(errors) / len(rows):.1%} correct,"
        f" {opposite_count / len(rows):.1%} with the opposite sign"
    )


if __name__ == "__main__":
    main()
