"""Finds the header and the data rows of an uploaded file."""

import re
from dataclasses import dataclass
from statistics import median_high

from openpyxl.utils import get_column_letter

from sunporch.exports.formulas import unescape_formula
from sunporch.imports.column_mapping import count_known_headers
from sunporch.imports.errors import NotATableError, UnreadableTableError
from sunporch.imports.file_formats import read_rows
from sunporch.imports.limits import (
    MAX_CELL_COUNT,
    MAX_COLUMN_COUNT,
    MAX_HEADER_ROW_COUNT,
    MAX_ROW_COUNT,
    check_limit,
)

_DATA_VALUE = re.compile(r"^[(+]?\d|\S@\S")
_TOTAL_LABEL = re.compile(r"(?:grand |sub)?totals?:?", re.IGNORECASE)


@dataclass(frozen=True)
class Table:
    """Every row has one cell per column. `row_numbers` are those that a spreadsheet shows."""

    columns: list[str]
    rows: list[list[str]]
    row_numbers: list[int]


def read_table(content: bytes) -> Table:
    """Read a CSV or XLSX file, or raise UnreadableTableError with the cause."""
    rows_by_number = _read_nonempty_rows(content)
    header_number = _find_header_number(rows_by_number)
    header = rows_by_number.get(header_number, [])
    data_rows = {
        number: row
        for number, row in rows_by_number.items()
        if number > header_number and _is_data_row(row, header)
    }
    if not data_rows:
        raise UnreadableTableError("This file has no rows to import.", "file has no data rows")

    column_count = max(map(len, [header, *data_rows.values()]))
    check_limit(len(data_rows), MAX_ROW_COUNT, "rows")
    check_limit(len(data_rows) * column_count, MAX_CELL_COUNT, "cells")
    return Table(
        columns=[
            name or f"Column {get_column_letter(number)}"
            for number, name in enumerate(_pad_row(header, column_count), start=1)
        ],
        rows=[_pad_row(row, column_count) for row in data_rows.values()],
        row_numbers=list(data_rows),
    )


def _read_nonempty_rows(content: bytes) -> dict[int, list[str]]:
    rows_by_number = {}
    cell_count = 0
    for number, raw_row in enumerate(read_rows(content), start=1):
        if row := _clean_row(raw_row):
            rows_by_number[number] = row
            check_limit(len(row), MAX_COLUMN_COUNT, "columns")
            check_limit(len(rows_by_number) - MAX_HEADER_ROW_COUNT, MAX_ROW_COUNT, "rows")
        cell_count += len(raw_row) or 1
        check_limit(cell_count, MAX_CELL_COUNT, "cells")
    return rows_by_number


def _clean_row(raw_row: list[str]) -> list[str]:
    row = [unescape_formula(cell.strip()).replace("\r\n", "\n").strip() for cell in raw_row]
    while row and not row[-1]:
        row.pop()
    return row


def _is_data_row(row: list[str], header: list[str]) -> bool:
    """Exclude the header repeated by concatenated exports, totals and separator lines."""
    has_text = any(character.isalnum() for cell in row for character in cell)
    return has_text and row != header and not _TOTAL_LABEL.fullmatch(row[0])


def _pad_row(row: list[str], column_count: int) -> list[str]:
    return row + [""] * (column_count - len(row))


def _find_header_number(rows_by_number: dict[int, list[str]]) -> int:
    """Return the row number of the header, or 0 if the table starts with data."""
    sample = dict(list(rows_by_number.items())[:MAX_HEADER_ROW_COUNT])
    if not sample:
        return 0
    scores = {number: _score_header(row) for number, row in sample.items()}
    best_number = max(scores, key=lambda number: scores[number])
    if scores[best_number] > 0:
        return best_number

    typical_width = median_high(map(len, sample.values()))
    if typical_width < 2 or len(sample) < 2 or _is_prose(list(sample.values())):
        raise NotATableError("file has neither a recognized header nor delimited columns")
    first_number = next(number for number, row in sample.items() if len(row) >= typical_width)
    return first_number if scores[first_number] == 0 else 0


def _is_prose(rows: list[list[str]]) -> bool:
    """Commas split sentences into rows of unequal length, with no address, phone or email."""
    has_data_value = any(_DATA_VALUE.search(cell) for row in rows for cell in row)
    return not has_data_value and len(set(map(len, rows))) > 1


def _score_header(row: list[str]) -> int:
    """Count the recognized headers in `row`, less its addresses, phones and emails."""
    return count_known_headers(row) - sum(bool(_DATA_VALUE.search(cell)) for cell in row)
