import pytest
from hypothesis import assume, given, seed
from hypothesis import strategies as st

from sunporch.sequences.placeholders import fill_placeholders, find_unknown_placeholders


@pytest.mark.parametrize(
    ("lead_name", "expected_text"),
    [
        ("Marisol Vega", "Hi Marisol"),
        ("", "Hi there"),
        ("  ", "Hi there"),
        ("Dr. Ana Ruiz", "Hi Ana"),
        ("Mrs. Ruiz", "Hi Mrs. Ruiz"),
        ("Mr. and Mrs. Ruiz", "Hi Mr. and Mrs. Ruiz"),
        ("{repName} Vega", "Hi {repName}"),
        (r"\1\g<0>", r"Hi \1\g<0>"),
    ],
)
def test_fill_placeholders_renders_first_name(lead_name, expected_text):
    text = fill_placeholders("Hi {firstName}", lead_name=lead_name, rep_name="Dana")

    assert text == expected_text


def test_fill_placeholders_keeps_rep_name_on_one_line():
    assert fill_placeholders("{repName}", lead_name="", rep_name="Dana\r\nCole") == "Dana Cole"


@pytest.mark.parametrize(
    ("template", "expected_placeholders"),
    [
        ("Hi {firstName}, it's {repName} :-{", []),
        ("Hi {lastName}", ["{lastName}"]),
        ("Hi {firstname}", ["{firstname}"]),
        ("Hi {{firstName}}", ["{{firstName}}"]),
        ("Hi {firstName.title} {}", ["{firstName.title}", "{}"]),
    ],
)
def test_find_unknown_placeholders_lists_each_one(template, expected_placeholders):
    assert find_unknown_placeholders(template) == expected_placeholders


@seed(1)
@given(parts=st.lists(st.sampled_from(["{firstName}", "{repName}", "{", " "]) | st.text()))
def test_accepted_template_renders_without_placeholders(parts):
    template = "".join(parts)
    assume(not find_unknown_placeholders(template))

    text = fill_placeholders(template, lead_name="Ana", rep_name="Dana")

    assert "{firstName}" not in text
    assert "{repName}" not in text
