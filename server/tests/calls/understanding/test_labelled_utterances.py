import pytest

from benchmarks.understanding import Utterance, Verdict, score_utterance
from tests.calls.understanding.utterances import UTTERANCES


@pytest.fixture(scope="module")
def verdicts():
    return {utterance: score_utterance(utterance) for utterance in UTTERANCES}


def test_at_least_95_percent_are_understood(verdicts):
    assert list(verdicts.values()).count(Verdict.UNDERSTOOD) / len(verdicts) >= 0.95


def test_none_is_read_as_its_opposite_or_as_an_unchosen_slot(verdicts):
    assert [item.text for item, verdict in verdicts.items() if verdict is Verdict.WRONG] == []


@pytest.mark.parametrize(
    ("utterance", "expected"),
    [
        (Utterance("yes_no", "yes", True), Verdict.UNDERSTOOD),
        (Utterance("yes_no", "hmm", None), Verdict.UNDERSTOOD),
        (Utterance("yes_no", "hmm", True), Verdict.UNCLEAR),
        (Utterance("amount", "200", 300), Verdict.MISREAD),
        (Utterance("yes_no", "yes", False), Verdict.WRONG),
        (Utterance("slot", "Friday", "other"), Verdict.WRONG),
        (Utterance("yes_no", "yes", None, "Shall I book it?"), Verdict.WRONG),
    ],
)
def test_score_utterance_classifies_the_result(utterance, expected):
    assert score_utterance(utterance) is expected
