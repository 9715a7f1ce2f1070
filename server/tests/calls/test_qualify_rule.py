import pytest

from sunporch.calls.qualify_rule import Condition, Requirement, parse_qualify_rule
from sunporch.calls.understanding.amounts import Amount, Bound


def test_conditions_are_keyed_by_question_index():
    assert parse_qualify_rule("Q3=No AND q1 >= 99.5", 3) == {
        0: Condition(Requirement.AT_LEAST, 99.5),
        2: Condition(Requirement.NO),
    }


def test_empty_rule_has_no_conditions():
    assert parse_qualify_rule(" ", 3) == {}


@pytest.mark.parametrize(
    "rule",
    [
        "q0 = yes",
        "q4 = yes",
        "q1 = maybe",
        "q1 = yes and",
        "q1 = yes or q2 = yes",
        "q1 = yes and q1 = no",
        "q2 >= 1e9",
        "q2 >= 50 + 50",
    ],
)
def test_malformed_rule_raises(rule):
    with pytest.raises(ValueError, match="qualifyRule"):
        parse_qualify_rule(rule, 3)


@pytest.mark.parametrize(
    ("rule", "answer", "expected"),
    [
        ("q1 = yes", True, True),
        ("q1 = no", True, False),
        ("q1 >= 100", Amount(100), True),
        ("q1 >= 100", Amount(99.99), False),
        ("q1 >= 100", Amount(100, Bound.BELOW), False),
        ("q1 <= 15", Amount(15), True),
        ("q1 <= 15", Amount(15, Bound.ABOVE), False),
    ],
)
def test_condition_checks_the_answer(rule, answer, expected):
    assert parse_qualify_rule(rule, 1)[0].accepts_answer(answer) is expected
