import pytest

from benchmarks.understanding import CONFIRMATION_QUESTION, Utterance, parse_utterance

OWNERSHIP_QUESTION = "Do you own your home?"

pytestmark = pytest.mark.parametrize(
    "marker", ["sorry", "no wait", "I mean", "well actually", "oops", "I take that back"]
)


@pytest.mark.parametrize(
    ("question", "template", "expected"),
    [
        (OWNERSHIP_QUESTION, "yes {} we sold it", False),
        (OWNERSHIP_QUESTION, "no {} we do", True),
        (CONFIRMATION_QUESTION, "yes {} don't", False),
        (CONFIRMATION_QUESTION, "no {} go ahead", True),
    ],
)
def test_later_answer_replaces_the_earlier_one(marker, question, template, expected):
    assert parse_utterance(Utterance("yes_no", template.format(marker), None, question)) is expected


@pytest.mark.parametrize(
    ("utterance_type", "template", "expected"),
    [
        ("amount", "one fifty {} one eighty", 180),
        ("name", "it's Jen Walker {} Jen Foster", "Jen Foster"),
        ("address", "12 Oak Street {} 21 Oak Street", "21 Oak Street"),
        ("phone", "480 555 0142 {} 480 555 0124", "+14805550124"),
        ("slot", "Thursday {} Friday", "2027-01-15T17:30"),
    ],
)
def test_later_value_replaces_the_earlier_one(marker, utterance_type, template, expected):
    assert parse_utterance(Utterance(utterance_type, template.format(marker), None)) == expected


@pytest.mark.parametrize(
    ("utterance_type", "template"),
    [
        ("address", "12 Oak Street {} Oak Avenue"),
        ("address", "12 Oak Street {} 21"),
        ("phone", "480 555 0142 {} 0124"),
    ],
)
def test_partly_corrected_value_is_unclear(marker, utterance_type, template):
    assert parse_utterance(Utterance(utterance_type, template.format(marker), None)) is None
