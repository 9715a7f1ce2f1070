"""Translation of a search box's text into a condition on `Lead.search_text`."""

import re
import unicodedata

from sqlalchemy import ColumnElement, and_, true

from sunporch.addresses.abbreviations import abbreviate_word
from sunporch.leads.models import UNSEARCHED_CHARACTERS, Lead

PHONE_QUERY_PATTERN = re.compile(r"[\d\s()+-]+")
TERM_PATTERN = re.compile(r"[^\s,#()-]+")


def build_search_condition(search_query: str) -> ColumnElement[bool]:
    """Match leads that contain every term, or the digits of a query that looks like a phone."""
    text = re.sub(UNSEARCHED_CHARACTERS, "", unicodedata.normalize("NFD", search_query)).lower()
    terms = TERM_PATTERN.findall(text)
    has_every_term = and_(true(), *map(build_term_condition, terms))
    if len(terms) > 1 and PHONE_QUERY_PATTERN.fullmatch(text):
        return build_term_condition("".join(terms)) | has_every_term
    return has_every_term


def build_term_condition(term: str) -> ColumnElement[bool]:
    condition = Lead.search_text.contains(term, autoescape=True)
    abbreviation = abbreviate_word(term)
    if abbreviation == term:
        return condition
    # Whole words only, so that "west" finds "W Alder St" and not "Walter".
    return condition | Lead.search_text.contains(f" {abbreviation} ")
