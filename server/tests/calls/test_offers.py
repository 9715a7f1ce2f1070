from datetime import UTC, datetime

import pytest

from sunporch.calls.dialogue import phrases
from sunporch.calls.dialogue.machine import MAX_OFFER_COUNT, MAX_REQUESTED_OFFER_COUNT
from sunporch.calls.dialogue.state import EndReason, Step
from tests.calls.dialogue_runner import PRE_OFFER_ANSWERS, run_dialogue


def test_declined_offer_is_followed_by_different_slots():
    first_offer = run_dialogue(*PRE_OFFER_ANSWERS).offered_slots

    second_offer = run_dialogue(*PRE_OFFER_ANSWERS, "None of those").offered_slots

    assert len(set(first_offer + second_offer)) == 6


def test_declining_every_offer_ends_with_no_slot():
    state = run_dialogue(*PRE_OFFER_ANSWERS, *["None of those"] * MAX_OFFER_COUNT)

    assert state.end_reason == EndReason.NO_SLOT


@pytest.mark.parametrize(
    ("utterance", "expected"),
    [
        ("How about tomorrow at 4?", datetime(2027, 1, 13, 16, tzinfo=UTC)),
        ("Saturday at ten", datetime(2027, 1, 16, 10, tzinfo=UTC)),
    ],
)
def test_free_time_that_was_not_offered_goes_to_confirmation(utterance, expected):
    state = run_dialogue(*PRE_OFFER_ANSWERS, utterance)

    assert (state.step, state.offered_slots) == (Step.CONFIRMATION, [expected])


def test_requested_weekday_is_offered_on_its_next_date():
    state = run_dialogue(*PRE_OFFER_ANSWERS, "Anything on Saturday?")

    assert [slot.day for slot in state.offered_slots] == [16, 16, 16]


def test_request_outside_working_days_gets_other_slots():
    state = run_dialogue(*PRE_OFFER_ANSWERS, "Can you come Sunday?")

    assert state.turns[-1].text.startswith(f"{phrases.NO_MATCHING_SLOT} Dana can come")


def test_two_acceptable_slots_are_offered_again():
    state = run_dialogue(*PRE_OFFER_ANSWERS, "Thursday or Friday")

    assert [slot.day for slot in state.offered_slots] == [14, 15]


def test_refused_confirmation_offers_other_slots():
    state = run_dialogue(*PRE_OFFER_ANSWERS, "The first one", "No")

    assert state.step == Step.SLOT
    assert datetime(2027, 1, 13, 10, tzinfo=UTC) not in state.offered_slots


@pytest.mark.parametrize(
    ("utterance", "expected"),
    [
        ("Yes, but can we do three instead?", "Thursday at 3 PM"),
        ("Make it ten", "Thursday at 10 AM"),
        ("No wait, the first one", "tomorrow at 10 AM"),
        ("Actually, Friday", "Friday at 5:30 PM"),
    ],
)
def test_time_changed_during_confirmation_is_confirmed_again(utterance, expected):
    state = run_dialogue(*PRE_OFFER_ANSWERS, "Thursday", utterance)

    assert state.turns[-1].text == f"Dana can be there {expected}. Shall I book it?"


def test_keypad_2_refuses_the_confirmation():
    assert run_dialogue(*PRE_OFFER_ANSWERS, "1", "2").step == Step.SLOT


@pytest.mark.parametrize(
    ("utterances", "expected"),
    [
        (["Any of them is fine"], "be there tomorrow at 10 AM"),
        (["Saturday?", "How about 11?"], "be there Saturday at 11 AM"),
        (["Saturday?", "Anything later?"], "come Saturday at 6 PM, 6:30 PM, or 7 PM"),
        (["Tomorrow", "Can you make it earlier?"], "come tomorrow at 9 AM, or 9:30 AM"),
        (["Next week", "Friday at 4"], "be there Friday the 22nd at 4 PM"),
    ],
)
def test_request_is_read_relative_to_the_last_offer(utterances, expected):
    assert run_dialogue(*PRE_OFFER_ANSWERS, *utterances).prompt.startswith(f"Dana can {expected}.")


def test_rejected_days_stay_out_of_later_offers():
    state = run_dialogue(*PRE_OFFER_ANSWERS, "I'm out of town this week", "None of those")

    assert min(state.offered_slots).day == 18


def test_requests_for_free_times_continue_past_the_offer_limit():
    state = run_dialogue(*PRE_OFFER_ANSWERS, *["None of those"] * (MAX_OFFER_COUNT - 1), "Saturday")

    assert state.end_reason is None


def test_repeated_requests_end_with_no_slot():
    state = run_dialogue(*PRE_OFFER_ANSWERS, *["Saturday"] * MAX_REQUESTED_OFFER_COUNT)

    assert state.end_reason == EndReason.NO_SLOT
