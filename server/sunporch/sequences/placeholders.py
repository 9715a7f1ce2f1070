"""The placeholders of a step's subject and body."""

import re

PLACEHOLDER = re.compile(r"\{+[^{}]*\}+")
FIRST_NAME = "{firstName}"
REP_NAME = "{repName}"
MISSING_FIRST_NAME = "there"
HONORIFICS = frozenset({"mr", "mrs", "ms", "miss", "dr"})


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def find_unknown_placeholders(template: str) -> list[str]:
    return [name for name in PLACEHOLDER.findall(template) if name not in (FIRST_NAME, REP_NAME)]


def extract_first_name(lead_name: str) -> str:
    """Return the name to greet: "Ana" for "Dr. Ana Ruiz", and "Mrs. Ruiz" for "Mrs. Ruiz"."""
    words = lead_name.split()
    if not words:
        return MISSING_FIRST_NAME
    if words[0].rstrip(".").casefold() not in HONORIFICS:
        return words[0]
    has_given_name = len(words) > 2 and words[1] not in ("and", "&")
    return words[1] if has_given_name else " ".join(words)


def fill_placeholders(template: str, *, lead_name: str, rep_name: str) -> str:
    """Substitute in a single pass, so that braces inside a name are never expanded."""
    values = {FIRST_NAME: extract_first_name(lead_name), REP_NAME: collapse_whitespace(rep_name)}
    return PLACEHOLDER.sub(lambda match: values[match.group()], template)
