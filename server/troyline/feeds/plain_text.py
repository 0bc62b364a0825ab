import html
import re

MAX_TEXT_LENGTH = 300
MAX_MARKUP_LENGTH = 2000
LINE_BREAK_TAG_PATTERN = re.compile(r"</?(br|div|p)\b[^<>]*>", re.IGNORECASE)
TAG_PATTERN = re.compile(r"</?[a-zA-Z][^<>]*>|<!--.*?-->", re.DOTALL)


def parse_plain_text(markup: str) -> str:
    """Return one line without tags, entities or control characters."""
    if len(markup) > MAX_MARKUP_LENGTH:
        raise ValueError(f"markup exceeds {MAX_MARKUP_LENGTH} characters")
    words = TAG_PATTERN.sub("", LINE_BREAK_TAG_PATTERN.sub(" ", html.unescape(markup))).split()
    text = "".join(filter(str.isprintable, " ".join(words))).strip()
    if not 0 < len(text) <= MAX_TEXT_LENGTH:
        raise ValueError(f"text length {len(text)} is not between 1 and {MAX_TEXT_LENGTH}")
    return text
