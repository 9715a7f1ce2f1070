"""Decodes the bytes of a CSV or XLSX file into rows of text."""

import csv
import io
import math
import re
import zipfile
from collections.abc import Iterator
from datetime import date
from itertools import islice
from statistics import median_low

import charset_normalizer
import openpyxl
from openpyxl.worksheet.worksheet import Worksheet

from sunporch.imports.column_mapping import count_known_headers
from sunporch.imports.errors import NotATableError, UnreadableTableError
from sunporch.imports.limits import (
    MAX_HEADER_ROW_COUNT,
    MAX_ROW_COUNT,
    MAX_UNCOMPRESSED_MEGABYTES,
    check_limit,
)

_SAMPLE_ROW_COUNT = 50
_DELIMITERS = ",;\t|"
# In order of preference. charset-normalizer's own ranking suits prose: it takes some short UTF-8
# tables for Windows-1252.
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_MARKUP_PREFIXES = ("<", "{", "[", "%PDF")
_ZIP_SIGNATURE = b"PK\x03\x04"
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# A cell with a value, then any empty cells, then the end of a worksheet row.
_NONEMPTY_ROW_END = re.compile(rb"</c>(?:<c [^<>]*/>)*</row>")


def read_rows(content: bytes) -> Iterator[list[str]]:
    """Yield every row, empty ones included, so that positions equal spreadsheet row numbers."""
    if content.startswith(_OLE_SIGNATURE):
        raise UnreadableTableError(
            "This is an old or password-protected Excel file. Save it as CSV or XLSX first.",
            "file is an OLE compound document",
        )
    if content.startswith(_ZIP_SIGNATURE):
        return _read_workbook_rows(content)
    return _read_csv_rows(_decode_text(content))


def _score_rows(rows: Iterator[list[str]]) -> tuple[int, int]:
    """Rank a delimiter or a worksheet by its recognized headers, then by its typical width."""
    sample = [row for row in islice(rows, _SAMPLE_ROW_COUNT) if any(row)] or [[]]
    return max(map(count_known_headers, sample)), median_low(map(len, sample))


def _parse_csv(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline="")
    return csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)


def _decode_text(content: bytes) -> str:
    matches = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS, threshold=math.inf)
    match = min(matches, key=lambda match: _ENCODINGS.index(match.encoding), default=None)
    if match is None:
        raise NotATableError("file is not text in UTF-8, UTF-16 or Windows-1252")
    return str(match)


def _find_delimiter(text: str) -> str:
    # csv.Sniffer fails on a file with a title above its header.
    sample = text[: csv.field_size_limit()]
    scores = {
        delimiter: _score_rows(_parse_csv(sample, delimiter, strict=False))
        for delimiter in _DELIMITERS
    }
    known_header_count, _ = max(scores.values())
    is_other_format = "\x00" in sample or sample.lstrip().startswith(_MARKUP_PREFIXES)
    if known_header_count == 0 and is_other_format:
        raise NotATableError("file is a binary, markup, JSON or PDF document")
    return max(scores, key=lambda delimiter: scores[delimiter])


def _read_csv_rows(text: str) -> Iterator[list[str]]:
    delimiter = _find_delimiter(text)
    row_number = 1
    try:
        # In lenient mode, an unclosed quotation mark would absorb the rows that follow it.
        for row in _parse_csv(text.replace("\x00", ""), delimiter, strict=True):
            yield row
            row_number += 1
    except csv.Error as error:
        raise UnreadableTableError(
            f"This isn’t a valid CSV table. Check the quotation marks in row {row_number}.",
            f"file is malformed at row {row_number}: {error}",
        ) from error


def _read_workbook_rows(content: bytes) -> Iterator[list[str]]:
    try:
        _check_workbook_size(content)
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        best_sheet = max(sheets, key=lambda sheet: _score_rows(_read_sheet_rows(sheet)))
        yield from _read_sheet_rows(best_sheet)
    except UnreadableTableError:
        raise
    # openpyxl has no exception base class: a damaged workbook raises whatever its parsers raise.
    except Exception as error:
        raise NotATableError(f"file is not an XLSX workbook: {type(error).__name__}") from error


def _check_workbook_size(content: bytes) -> None:
    """Refuse a large workbook before parsing it, which takes seconds."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        megabytes = sum(member.file_size for member in archive.infolist()) / 1e6
        check_limit(megabytes, MAX_UNCOMPRESSED_MEGABYTES, "MB of data")
        for member in archive.infolist():
            row_count = len(_NONEMPTY_ROW_END.findall(archive.read(member)))
            check_limit(row_count - MAX_HEADER_ROW_COUNT, MAX_ROW_COUNT, "rows")


def _read_sheet_rows(sheet: Worksheet) -> Iterator[list[str]]:
    # Some exporters declare wrong dimensions, which would truncate the rows.
    sheet.reset_dimensions()
    for values in sheet.iter_rows(values_only=True):
        yield [_format_cell_value(value) for value in values]


def _format_cell_value(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, date):
        return value.isoformat()
    if isinstance(value, float):
        # A spreadsheet keeps 15 significant digits, and stores phones and ZIP codes as floats.
        return f"{value:.15g}"
    return str(value)
