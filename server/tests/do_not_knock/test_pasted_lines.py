import pytest

from sunporch.do_not_knock.pasted_lines import parse_pasted_line


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("1. 12 Oak St", ("12 Oak St", "")),
        ("20) 12 Oak St", ("12 Oak St", "")),
        ("• 12 Oak St", ("12 Oak St", "")),
        ("12 Oak St - no soliciting", ("12 Oak St", "no soliciting")),
        ("12 Oak St, Mesa, AZ 85201, 1/5/2027", ("12 Oak St, Mesa, AZ 85201", "1/5/2027")),
        ("12 Oak St\tMesa\tAZ\t85201-0001\tDog", ("12 Oak St\tMesa\tAZ\t85201-0001", "Dog")),
    ],
)
def test_parse_pasted_line_separates_list_marker_and_remark(line, expected):
    assert parse_pasted_line(line) == expected


@pytest.mark.parametrize(
    "line",
    ["12. Oak St", "12 Oak St - Apt B", "12 Oak St - Rear", "12 Oak St, Mesa, AZ 85201, Apt 2"],
)
def test_parse_pasted_line_keeps_house_number_and_unit(line):
    assert parse_pasted_line(line) == (line, "")
