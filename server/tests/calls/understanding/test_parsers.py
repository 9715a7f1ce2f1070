"""Behaviour that the labelled utterances cannot express."""

from datetime import UTC, datetime

import pytest

from benchmarks.understanding import AMOUNT_QUESTION, OFFERED_SLOTS, TODAY
from sunporch.calls.understanding.addresses import parse_spoken_address
from sunporch.calls.understanding.amounts import Amount, Bound, parse_amount
from sunporch.calls.understanding.intents import is_person_request
from sunporch.calls.understanding.names import parse_name
from sunporch.calls.understanding.slot_choice import parse_slot_choice
from sunporch.calls.understanding.yes_no import parse_yes_no


def build_slot(day, hour, minute=0):
    return datetime(2027, 1, day, hour, minute, tzinfo=UTC)


@pytest.mark.parametrize(
    ("question", "utterance", "expected"),
    [
        ("Is your roof shaded?", "It's very sunny", False),
        ("Is your roof shaded?", "Lots of trees", True),
        ("Do you rent your home?", "We own it", False),
        ("Do you rent your home?", "Yes, we rent", True),
        ("Do you rent or own?", "We own", True),
        ("Do you have a pool?", "We don't have a pool", False),
        ("Do you have a pool?", "We rent", None),
        ("Do you own an electric car?", "We own the house", None),
    ],
)
def test_yes_no_depends_on_the_question(question, utterance, expected):
    assert parse_yes_no(utterance, question) is expected


@pytest.mark.parametrize(
    ("question", "utterance", "expected"),
    [
        (AMOUNT_QUESTION, "less than a hundred", Amount(100, Bound.BELOW)),
        (AMOUNT_QUESTION, "over 200", Amount(200, Bound.ABOVE)),
        (AMOUNT_QUESTION, "never under 100", Amount(100)),
        ("How old is your roof?", "about eight years", Amount(8)),
        ("How old is your roof?", "eighteen months", Amount(1.5)),
        ("How old is your roof?", "It was redone in 2019", None),
        ("How old is your roof?", "twenty nineteen", None),
        ("What is your average electric bill?", "2400 a year", Amount(200)),
        ("What do you spend on power in a year?", "2400 a year", Amount(2400)),
    ],
)
def test_amount_has_the_stated_bound_and_unit(question, utterance, expected):
    assert parse_amount(utterance, question) == expected


@pytest.mark.parametrize(
    ("utterance", "expected"),
    [
        ("it's ann o'neil-park", "Ann O'Neil-Park"),
        ("THIS IS ANN LEE", "Ann Lee"),
        ("I'm DeShawn McKay", "DeShawn McKay"),
    ],
)
def test_name_is_capitalized(utterance, expected):
    assert parse_name(utterance) == expected


@pytest.mark.parametrize(
    ("utterance", "expected"),
    [
        ("twelve elm street apartment four b", "12 Elm Street Apt 4B"),
        ("77 Saguaro Way in Mesa, AZ 85201", "77 Saguaro Way, Mesa, AZ 85201"),
        ("73 Willow Circle, it's the blue house", "73 Willow Circle"),
    ],
)
def test_address_is_formatted(utterance, expected):
    assert parse_spoken_address(utterance) == expected


@pytest.mark.parametrize(
    ("utterance", "matching_slot", "other_slot"),
    [
        ("Saturday morning", build_slot(16, 9), build_slot(16, 12)),
        ("Friday at five", build_slot(15, 17), build_slot(15, 17, 30)),
        ("anything after six?", build_slot(13, 18, 30), build_slot(13, 17)),
        ("next Thursday", build_slot(21, 14), build_slot(14, 14)),
        ("Monday between one and three", build_slot(18, 14), build_slot(18, 15)),
        ("January 20th at noon", build_slot(20, 12), build_slot(13, 12)),
        ("any day but Friday", build_slot(16, 9), build_slot(15, 9)),
    ],
)
def test_slot_request_matches_only_the_requested_times(utterance, matching_slot, other_slot):
    request = parse_slot_choice(utterance, OFFERED_SLOTS, TODAY)

    assert request.matches_slot(matching_slot)
    assert not request.matches_slot(other_slot)


@pytest.mark.parametrize("utterance", ["two", "the third one", "the middle one"])
def test_ambiguous_or_missing_position_is_unclear(utterance):
    offered_slots = [build_slot(13, 14), build_slot(14, 10)]

    assert parse_slot_choice(utterance, offered_slots, TODAY) is None


@pytest.mark.parametrize(
    "utterance",
    ["I need to talk to my wife", "I'm not a morning person", "Can someone come on Friday?"],
)
def test_mention_of_a_person_is_not_a_person_request(utterance):
    assert not is_person_request(utterance)
