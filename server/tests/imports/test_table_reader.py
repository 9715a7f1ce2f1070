import io
import zipfile

import pytest

from sunporch.imports.errors import UnreadableTableError
from sunporch.imports.limits import MAX_ROW_COUNT, MAX_UNCOMPRESSED_MEGABYTES
from sunporch.imports.table_reader import read_table
from tests.factories.tables import build_csv, build_xlsx

COLUMNS = ["Name", "Phone", "Address", "Notes"]
ROWS = [
    ["José Muñoz", "(480) 555-0117", "418 Juniper Ct, Gilbert", 'Said "maybe"; call\nafter 5'],
    ["Tom O’Neil", "", "92 W Alder St", ""],
]
TABLE = [COLUMNS, *ROWS]
TITLED_TABLE = [["Lead report, January"], [], COLUMNS, ROWS[0], ["", "", "", ""], ROWS[1]]


def build_zip(name, content):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return buffer.getvalue()


def get_error_message(content):
    with pytest.raises(UnreadableTableError) as error_info:
        read_table(content)
    return error_info.value.message


VARIANTS = {
    "clean": build_csv(TABLE),
    "semicolons": build_csv(TABLE, delimiter=";"),
    "tabs": build_csv(TABLE, delimiter="\t"),
    "line_feeds": build_csv(TABLE, line_terminator="\n"),
    "byte_order_mark": build_csv(TABLE, encoding="utf-8-sig"),
    "windows_1252": build_csv(TABLE, encoding="cp1252"),
    "utf_16": build_csv(TABLE, delimiter="\t", encoding="utf-16"),
    "title_and_empty_rows": build_csv(TITLED_TABLE, delimiter=";"),
    "separator_hint": b"sep=;\r\n" + build_csv(TABLE, delimiter=";"),
    "repeated_header": build_csv([COLUMNS, ROWS[0], COLUMNS, ROWS[1]]),
    "separator_and_total": build_csv([*TABLE, ["---", "---"], ["Total", "2"]]),
    "nul_character": build_csv(TABLE).replace(b"Tom", b"Tom\x00"),
    "trailing_delimiters": build_csv([[*row, "", ""] for row in TABLE]),
    "xlsx": build_xlsx(TITLED_TABLE),
    "xlsx_second_sheet": build_xlsx([["Read me"]], TABLE),
}


@pytest.mark.parametrize("variant", VARIANTS)
def test_read_table_returns_same_cells_for_each_variant(variant):
    table = read_table(VARIANTS[variant])

    assert (table.columns, table.rows) == (COLUMNS, ROWS)


@pytest.mark.parametrize("build_file", [build_csv, build_xlsx])
def test_read_table_numbers_rows_as_a_spreadsheet_does(build_file):
    assert read_table(build_file(TITLED_TABLE)).row_numbers == [4, 6]


def test_read_table_formats_xlsx_numbers_without_float_artifacts():
    content = build_xlsx([["Phone", "Zip", "kW"], [14805550117.0, 85234, 0.1 + 8.2]])

    assert read_table(content).rows == [["14805550117", "85234", "8.3"]]


def test_read_table_keeps_first_row_of_table_without_header():
    table = read_table(b"Ana,12 Oak St\nTom,14 Oak St\n")

    assert (table.columns, table.row_numbers) == (["Column A", "Column B"], [1, 2])


def test_read_table_accepts_unrecognized_header():
    table = read_table(b"Clientes\nNombre;Calle\nAna;12 Oak St\nTom;14 Oak St\n")

    assert table.columns == ["Nombre", "Calle"]


def test_read_table_accepts_maximum_row_count():
    assert len(read_table(b"Address\n" + b"1 Oak St\n" * MAX_ROW_COUNT).rows) == MAX_ROW_COUNT


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        pytest.param(b"", "no rows", id="empty"),
        pytest.param(b"Name,Address\n", "no rows", id="header_only"),
        pytest.param(b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x00\x81", "isn’t a table", id="png"),
        pytest.param(b"%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\n", "isn’t a table", id="pdf"),
        pytest.param(b"<html>\n<p>a, b</p>\n<p>c, d</p>\n", "isn’t a table", id="html"),
        pytest.param(b'[\n{"name": "Ana", "age": 3}\n]', "isn’t a table", id="json"),
        pytest.param(b"Dear team,\nGreat week.\nDana\n", "isn’t a table", id="prose"),
        pytest.param(b"Hi, all\nThanks, team, bye.\nDana\n", "isn’t a table", id="prose_commas"),
        pytest.param(build_zip("word/document.xml", "<a/>"), "isn’t a table", id="docx"),
        pytest.param(build_xlsx(TABLE)[:-200], "isn’t a table", id="truncated_xlsx"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "old or password-protected", id="xls"),
        pytest.param(b'Name,Address\nA,1\n"B,2\nC,3\n', "marks in row 3", id="unclosed_quote"),
        pytest.param(b"Address\n" + b"1\n" * (MAX_ROW_COUNT + 1), "50,000 rows", id="rows"),
        pytest.param(b"Name," * 1001, "1,000 columns", id="columns"),
    ],
)
def test_read_table_refuses_file_with_cause(content, expected_cause):
    assert expected_cause in get_error_message(content)


def test_read_table_refuses_workbook_that_expands_beyond_limit():
    content = build_zip("xl/worksheets/sheet1.xml", bytes(MAX_UNCOMPRESSED_MEGABYTES * 10**6 + 1))

    assert "100 MB of data" in get_error_message(content)


def test_read_table_counts_workbook_rows_before_parsing():
    sheet_xml = '<row><c><v>1</v></c><c s="1"/></row>' * (2 * MAX_ROW_COUNT)

    assert "50,000 rows" in get_error_message(build_zip("xl/worksheets/sheet1.xml", sheet_xml))
