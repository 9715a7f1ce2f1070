from sunporch.imports.errors import UnreadableTableError

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 1_000
# Empty cells take almost no space in a file, so its size does not bound their number.
MAX_CELL_COUNT = 5_000_000
MAX_UNCOMPRESSED_MEGABYTES = 100
# The header and the titles above it.
MAX_HEADER_ROW_COUNT = 20


def check_limit(count: float, limit: int, unit: str) -> None:
    if count > limit:
        raise UnreadableTableError(
            f"This file has more than {limit:,} {unit}. Split it into smaller files.",
            f"file must have at most {limit} {unit}, got at least {count}",
        )
