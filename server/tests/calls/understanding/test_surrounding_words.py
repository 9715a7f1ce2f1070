"""Answers that come with a reason, a condition or a remark."""

import pytest

from benchmarks.understanding import OFFERED_SLOTS, TODAY
from sunporch.calls.understanding.confirmation import parse_confirmation
from sunporch.calls.understanding.intents import is_person_request
from sunporch.calls.understanding.names import parse_name
from sunporch.calls.understanding.slot_choice import SlotRequest, parse_slot_choice
from sunporch.calls.understanding.yes_no import parse_yes_no

WEDNESDAY, THURSDAY, FRIDAY = OFFERED_SLOTS
OWNERSHIP_QUESTION = "Do you own your home?"
SUN_QUESTION = "Does your roof get good sun?"


@pytest.mark.parametrize(
    ("utterance", "expected"),
    [
        ("the 10 am while the kids are at school", WEDNESDAY),
        ("tomorrow before the snow comes", WEDNESDAY),
        ("might as well get it done tomorrow", WEDNESDAY),
        ("The morning one, I nap in the afternoon.", WEDNESDAY),
        ("the baby naps at two so that one's perfect", THURSDAY),
        ("Thursday, just don't ring the bell.", THURSDAY),
        ("let's do thursday i don't want to rush", THURSDAY),
        ("Not tomorrow and not Friday, the other one.", THURSDAY),
        ("friday 5:30 that's when my wife gets home", FRIDAY),
        ("Friday's better, I'm off the train by five.", FRIDAY),
        ("friday night's good", FRIDAY),
        ("the after work one", FRIDAY),
        ("The latest of the three, please.", FRIDAY),
    ],
)
def test_slot_is_chosen_beside_other_words(utterance, expected):
    assert parse_slot_choice(utterance, OFFERED_SLOTS, TODAY) == expected


@pytest.mark.parametrize(
    "utterance",
    [
        "I'll see my doctor Thursday",
        "Thursday, that's when I see my doctor",
        "Thursday would interfere with my class",
        "I would do Thursday but I'm in Denver",
        "tomorrow's out and so is Thursday",
        "I'm busy tomorrow, Thursday too",
        "Friday I have a dog show",
    ],
)
def test_slot_named_as_a_conflict_is_not_chosen(utterance):
    assert parse_slot_choice(utterance, OFFERED_SLOTS, TODAY) not in OFFERED_SLOTS


@pytest.mark.parametrize(
    "utterance",
    [
        "Monday would be a whole lot better.",
        "could he swing through Sunday after church",
        "those are all terrible",
        "Can we wait until spring?",
    ],
)
def test_other_times_are_requested_beside_other_words(utterance):
    assert isinstance(parse_slot_choice(utterance, OFFERED_SLOTS, TODAY), SlotRequest)


@pytest.mark.parametrize(
    ("utterance", "expected"),
    [
        ("No, that's perfect, go ahead and book it.", True),
        ("i wasn't sure but yeah let's book it", True),
        ("let me check my calendar okay yes", True),
        ("yep and tell him not to park in the driveway", True),
        ("Sure, it can't hurt.", True),
        ("Wednesday at 10, please.", True),
        ("Please don't book anything.", False),
        ("yes if it's free", None),
        ("yes after I check with my husband", None),
        ("is it free, book it", None),
        ("hold on, yeah", None),
        ("Wait, book it?", None),
        ("tomorrow at ten", None),
        ("it's usually about hello can you hear me", None),
    ],
)
def test_confirmation_requires_unconditional_consent(utterance, expected):
    assert parse_confirmation(utterance, WEDNESDAY, TODAY) is expected


def test_refusal_that_names_another_day_requests_other_times():
    assert isinstance(parse_confirmation("Not today.", WEDNESDAY, TODAY), SlotRequest)


@pytest.mark.parametrize(
    ("question", "utterance", "expected"),
    [
        (OWNERSHIP_QUESTION, "yeah why does that matter", True),
        (OWNERSHIP_QUESTION, "i'm the one who owns it", True),
        (OWNERSHIP_QUESTION, "no chief i rent", False),
        (OWNERSHIP_QUESTION, "Ha, not on my salary.", False),
        (SUN_QUESTION, "it's texas it gets plenty", True),
        (SUN_QUESTION, "it does since the ash tree came down", True),
        (SUN_QUESTION, "it didn't used to but we took the maple down and now it does", True),
        (SUN_QUESTION, "Shade's never been a problem.", True),
        (SUN_QUESTION, "hardly any we're down in a holler", False),
        (SUN_QUESTION, "I'd be lying if I said yes.", False),
        (SUN_QUESTION, "we get a lot the trees are all on the north side", None),
    ],
)
def test_yes_no_is_not_reversed_by_other_words(question, utterance, expected):
    assert parse_yes_no(utterance, question) is expected


@pytest.mark.parametrize(
    ("utterance", "expected"),
    [
        ("caitlin moore sorry it's loud in here", "Caitlin Moore"),
        ("this is Ann Lee sorry I'm sick", "Ann Lee"),
        ("Tom Baker, sorry, kids are yelling", "Tom Baker"),
        ("Jen Walker sorry it's Jen Foster now", "Jen Foster"),
        ("marge marge olson", "Marge Olson"),
    ],
)
def test_name_excludes_remarks_and_repetitions(utterance, expected):
    assert parse_name(utterance) == expected


@pytest.mark.parametrize(
    "utterance",
    [
        "I'd rather do this with a person.",
        "Could you have a person pick up?",
        "could I get one of the folks in your office",
    ],
)
def test_indirect_wording_is_a_person_request(utterance):
    assert is_person_request(utterance)
