import pytest

from sunporch.exports.formulas import escape_formula, unescape_formula


@pytest.mark.parametrize("cell", ["=1+1", "+14805550117", "-2", "@SUM(A1)", "\t=1", " =1", "\n=1"])
def test_escape_formula_prefixes_apostrophe(cell):
    assert escape_formula(cell) == f"'{cell}"


@pytest.mark.parametrize("cell", ["", "Ana", "'Tis", "a=b", "30000.50"])
def test_escape_formula_keeps_plain_text(cell):
    assert escape_formula(cell) == cell


@pytest.mark.parametrize("cell", ["=1+1", "'=1+1", "''@a", "'Tis", "'"])
def test_unescape_formula_reverses_escape_formula(cell):
    assert unescape_formula(escape_formula(cell)) == cell
