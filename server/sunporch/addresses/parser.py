"""Reduces a typed US address to the parts that decide whether two addresses are one door.

An ambiguous word stays in the key. The worst result is then a missed duplicate, and not a merge
of two households.
"""

import re
import unicodedata
from dataclasses import dataclass

from sunporch.addresses.abbreviations import (
    DIRECTIONALS,
    STATE_PATTERN,
    STREET_SUFFIXES,
    abbreviate_word,
)

# Unicode decomposition can lengthen text, and a B-tree index entry holds about 2,700 bytes.
MAX_KEY_LENGTH = 300

# Suffixes that end the street when no comma does. The others in Publication 28 (Lake, Creek,
# Park) are as frequent in city names. Secondary suffixes also occur inside street names.
_PRIMARY_SUFFIXES = {"ave", "blvd", "dr", "ln", "rd", "st"}
_SECONDARY_SUFFIXES = {"aly", "cir", "ct", "hwy", "loop", "pkwy", "pl", "sq", "ter", "trl", "way"}
_SUFFIXES = _PRIMARY_SUFFIXES | _SECONDARY_SUFFIXES

_UNNUMBERED_UNITS = {
    "back": "rear",
    "basement": "bsmt",
    "casita": "casita",
    "downstairs": "lowr",
    "front": "frnt",
    "garage": "garage",
    "lobby": "lbby",
    "lower": "lowr",
    "office": "ofc",
    "penthouse": "ph",
    "rear": "rear",
    "side": "side",
    "upper": "uppr",
    "upstairs": "uppr",
}
_STREET_QUALIFIERS = {
    "ext",
    *DIRECTIONALS.values(),
    *_UNNUMBERED_UNITS,
    *_UNNUMBERED_UNITS.values(),
}

_UNIT_NUMBER = r"(?:[a-z]{0,2}\d[\w/-]*|[a-z])"
_UNIT_PATTERNS = (
    ("bldg", re.compile(rf"\b(?:building|bldg) (?:# )?({_UNIT_NUMBER})\b")),
    ("fl", re.compile(r"\b(?:floor|fl) (?:# )?(\d{1,3})\b")),
    ("fl", re.compile(r"\b(\d{1,3})(?:st|nd|rd|th) (?:floor|fl)\b")),
    ("#", re.compile(rf"\b(?:lot|no|room|rm|space|spc|trailer|trlr) (?:# )?({_UNIT_NUMBER})\b")),
    ("#", re.compile(r"(?:(?:#|\b(?:apartment|apt|suite|unit)) )+([\w/-]+(?: [a-z]\b)?)")),
    ("#", re.compile(rf"\bste ({_UNIT_NUMBER})\b")),
)
_PUNCTUATION_RULES = (
    (re.compile(r"['’\u0300-\u036f]"), ""),
    (re.compile(r"\b([ns])\. ?([ew])\b\.?"), r"\1\2 "),
    (re.compile(r"(?<=\d)-(?=[a-z]\b)|(?<=\b[a-z])-(?=\d)"), ""),
    (re.compile(r"\b(north|south)[ -](east|west)\b"), r"\1\2"),
    (re.compile(r"[\n;]"), ","),
    (re.compile(r"[^\w#,/-]|_|(?<!\d)[/-]|[/-](?!\d)"), " "),
    (re.compile(r"\b(?:apt|ste|unit) *(?:#|no\b|(?=\d))|#"), " # "),
)
_COUNTRY = re.compile(r"[ ,]+(?:usa?|u s(?: a)?|united states(?: of america)?)$")
_ZIP_CODE = re.compile(r"[ ,]+([0-9]{5})(?:[ -]?[0-9]{4})?$")
# With no city before them, New York and Washington are cities.
_STATE = re.compile(rf"(?!^(?:new york|washington)$)\b(?:{STATE_PATTERN})$")
_HOUSE_NUMBER = re.compile(r"\d[a-z]?\b")


@dataclass(frozen=True)
class ParsedAddress:
    """`key` holds the house number, street and unit. It is None without a house number."""

    key: str | None
    city: str | None
    zip_code: str | None

    def matches_address(self, other: "ParsedAddress") -> bool:
        if self.key is None or self.key != other.key:
            return False
        if self.zip_code and other.zip_code:
            return self.zip_code == other.zip_code
        return not (self.city and other.city) or self.city == other.city


def parse_address(address: str) -> ParsedAddress:
    text, units = _extract_units(_COUNTRY.sub("", _normalize_text(address)))
    zip_match = _ZIP_CODE.search(text)
    street_words, city_words = _split_street_and_city(_ZIP_CODE.sub("", text))
    key = " ".join(_abbreviate_street(street_words) + units)[:MAX_KEY_LENGTH]
    return ParsedAddress(
        key=key if _HOUSE_NUMBER.search(" ".join(street_words[:-1])) else None,
        city=" ".join(map(abbreviate_word, city_words)) or None,
        zip_code=zip_match[1] if zip_match else None,
    )


def _normalize_text(address: str) -> str:
    text = unicodedata.normalize("NFKD", address.replace("½", " 1/2")).casefold()
    for pattern, replacement in _PUNCTUATION_RULES:
        text = pattern.sub(replacement, text)
    return _collapse_separators(text)


def _collapse_separators(text: str) -> str:
    segments = (" ".join(segment.split()) for segment in text.split(","))
    return ",".join(filter(None, segments))


def _extract_units(text: str) -> tuple[str, list[str]]:
    """Return `text` without its numbered units, and those units in a fixed order."""
    units = []
    for designator, pattern in _UNIT_PATTERNS:
        units += [designator + number.replace(" ", "") for number in pattern.findall(text)]
        text = pattern.sub(",", text)
    return _collapse_separators(text), units


def _split_street_and_city(text: str) -> tuple[list[str], list[str]]:
    first_segment, _, locality = text.partition(",")
    *middle_segments, city = _STATE.sub("", locality).strip(" ,").split(",")
    words = " ".join([first_segment, *middle_segments]).split()
    has_street_name = len(words) > 1
    if has_street_name and _may_be_city(city.split()):
        return words, city.split()

    words += city.split()
    street_length = _find_street_length(words)
    city_words = _STATE.sub("", " ".join(words[street_length:])).split()
    if _may_be_city(city_words):
        return words[:street_length], city_words
    return words[:street_length] + city_words, []


def _may_be_city(words: list[str]) -> bool:
    """A last word such as "B" or "2" indicates a unit with an unknown designator: "Duplex B"."""
    return not all(map(_is_street_qualifier, words)) and not re.fullmatch(_UNIT_NUMBER, words[-1])


def _find_street_length(words: list[str]) -> int:
    """Count the leading `words` that belong to the street, when no comma marks the city."""
    abbreviations = [abbreviate_word(word) for word in words]
    suffix_indexes = [index for index in range(2, len(words)) if abbreviations[index] in _SUFFIXES]
    primary_indexes = [
        index
        for index in suffix_indexes
        if abbreviations[index] in _PRIMARY_SUFFIXES and not _may_mean_saint(abbreviations, index)
    ]
    if not suffix_indexes:
        return _find_street_length_before_state(words)
    length = max(primary_indexes or suffix_indexes) + 1
    while length < len(words) and _is_street_qualifier(words[length]):
        length += 1
    return length


def _find_street_length_before_state(words: list[str]) -> int:
    """Accept any suffix before exactly one word and a state, as in "12 Citrus Cove Mesa AZ"."""
    text, state_count = _STATE.subn("", " ".join(words))
    street_length = len(text.split()) - 1
    if not state_count or street_length < 3:
        return len(words)
    name, suffix, city = map(abbreviate_word, text.split()[-3:])
    ends_street = suffix in STREET_SUFFIXES and city not in STREET_SUFFIXES
    return street_length if ends_street and name not in DIRECTIONALS.values() else len(words)


def _may_mean_saint(abbreviations: list[str], index: int) -> bool:
    """Recognize "St" as in "12 N St Andrews Ct" and "12 Oak Ave St Louis"."""
    previous_word = abbreviations[index - 1]
    return abbreviations[index] == "st" and (
        previous_word in _SUFFIXES or previous_word in DIRECTIONALS.values()
    )


def _is_street_qualifier(word: str) -> bool:
    """Recognize a word that follows the suffix, as in "Main St NW" and "County Rd 12"."""
    abbreviation = abbreviate_word(word)
    return (
        abbreviation in _STREET_QUALIFIERS
        or abbreviation in _SECONDARY_SUFFIXES
        or len(word) == 1
        or not word.isalpha()
    )


def _abbreviate_street(words: list[str]) -> list[str]:
    abbreviations = [_UNNUMBERED_UNITS.get(word) or abbreviate_word(word) for word in words]
    for index, word in enumerate(words[:-1]):
        # "East St" is not "E St", and "Parks Ave" is not "Park Ave".
        is_street_name = index == 1 and word in DIRECTIONALS and len(words) == 3
        loses_plural = word.endswith("s") and not abbreviations[index].endswith("s")
        if abbreviations[index + 1] in _SUFFIXES and (is_street_name or loses_plural):
            abbreviations[index] = word
    return abbreviations
