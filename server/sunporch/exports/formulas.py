"""Keeps exported cells from being evaluated by a spreadsheet, in a way that an import reverses."""

import re

# Leading apostrophes are part of the pattern, so that a value which already looks escaped also
# survives a round trip. Some spreadsheets treat the full-width signs as operators too.
_FORMULA_PREFIX = re.compile(r"['\s]*[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]")


def escape_formula(cell: str) -> str:
    return f"'{cell}" if _FORMULA_PREFIX.match(cell) else cell


def unescape_formula(cell: str) -> str:
    return cell[1:] if cell.startswith("'") and _FORMULA_PREFIX.match(cell, 1) else cell
