"""Separates the address in a pasted line from the text that would prevent it from matching."""

import re

from sunporch.addresses.parser import parse_address

_LIST_MARKER = re.compile(r"^(?:\d+[.)]\s+|[-•*]\s*)(?=\d)")
_REMARK_AFTER_ZIP_CODE = re.compile(r"(.+\b[A-Z]{2}[\s,]+\d{5}(?:-\d{4})?)[\s,;]\W*(\w.*)")
_REMARK_AFTER_DASH = re.compile(r"(.+) [-\u2013\u2014] (.+)")


def parse_pasted_line(line: str) -> tuple[str, str]:
    """Return the address without its list marker, and the remark after it or an empty string."""
    text = _LIST_MARKER.sub("", line)
    parsed_address = parse_address(text)
    if parsed_address.zip_code is None:
        if match := _REMARK_AFTER_ZIP_CODE.fullmatch(text):
            return match[1], match[2]
        match = _REMARK_AFTER_DASH.fullmatch(text)
        # The keys differ if a unit follows the dash.
        if match and parse_address(match[1]).key == parsed_address.key:
            return match[1], match[2]
    return text, ""
