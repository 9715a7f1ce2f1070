import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from zoneinfo import ZoneInfo

from sunporch.exports.formulas import escape_formula

CHUNK_LENGTH = 64 * 1024
# Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
BYTE_ORDER_MARK = "\ufeff"


def generate_csv(
    headers: Iterable[str], rows: Iterable[Sequence[object]], time_zone: ZoneInfo
) -> Iterator[str]:
    """Yield a CSV file in chunks, so that memory use does not depend on the number of rows."""
    buffer = io.StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer)
    writer.writerow(headers)
    for row in rows:
        writer.writerow([format_cell(value, time_zone) for value in row])
        if buffer.tell() >= CHUNK_LENGTH:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()


def format_cell(value: object, time_zone: ZoneInfo) -> str:
    match value:
        case None:
            return ""
        case StrEnum():
            return value.replace("_", " ").title()
        case str():
            return escape_formula(value)
        case bool():
            return "Yes" if value else "No"
        case datetime():
            return f"{value.astimezone(time_zone):%Y-%m-%d %H:%M:%S}"
        case Decimal():
            return f"{value.normalize():f}"
        case _:
            return str(value)
