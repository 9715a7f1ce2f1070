import string

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from sunporch.exports.formulas import escape_formula
from sunporch.imports.errors import UnreadableTableError
from sunporch.imports.table_reader import read_table
from tests.factories.tables import build_csv, build_xlsx

SEED = 20270108
COLUMNS = ["Name", "Address", "Notes"]
WORKBOOK = build_xlsx([COLUMNS, ["Ana", "12 Oak St", "South roof"]])

cells = st.text(string.ascii_letters + string.digits + " ,;\t|\n\"'=+-@éñ’").map(str.strip)
data_rows = st.lists(st.tuples(cells, st.just("12 Oak St"), cells).map(list), min_size=1)
damaged_workbooks = st.builds(
    lambda offset, patch: WORKBOOK[:offset] + patch + WORKBOOK[offset + len(patch) :],
    st.integers(0, len(WORKBOOK)),
    st.binary(min_size=1, max_size=8),
)
delimited_texts = st.text('a1,;\t"\r\n \x00').map(lambda text: f"Name,Address\n{text}".encode())


def is_rectangular_or_refused(content):
    try:
        table = read_table(content)
    except UnreadableTableError:
        return True
    return {len(row) for row in table.rows} == {len(table.columns)}


@seed(SEED)
@settings(deadline=None, max_examples=300)
@given(
    data_rows, st.sampled_from(",;\t"), st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"])
)
def test_read_table_reverses_csv_writer(rows, delimiter, encoding):
    escaped_rows = [list(map(escape_formula, row)) for row in rows]
    content = build_csv([COLUMNS, *escaped_rows], delimiter=delimiter, encoding=encoding)

    assert read_table(content).rows == rows


@seed(SEED)
@settings(deadline=None, max_examples=500)
@given(st.binary() | st.text().map(str.encode) | delimited_texts | damaged_workbooks)
def test_read_table_returns_rectangular_table_or_refuses(content):
    assert is_rectangular_or_refused(content)
