from dataclasses import dataclass, field
from datetime import UTC, datetime, time

import pytest

from sunporch.calls.configuration import DEFAULT_QUALIFY_RULE, DEFAULT_QUESTIONS
from sunporch.calls.dialogue import phrases
from sunporch.calls.dialogue.machine import MAX_OFFER_COUNT, Availability, Dialogue
from sunporch.calls.dialogue.state import Caller, DialogueState, EndReason, Speaker, Step
from sunporch.calls.slots import WorkingHours, list_free_slots
from tests.factories.calls import CALLER_DETAILS, CALLER_PHONE, QUALIFYING_ANSWERS

NOW = datetime(2027, 1, 12, 23, tzinfo=UTC)
UNTIL_OFFER = (*QUALIFYING_ANSWERS, *CALLER_DETAILS)


@dataclass
class FakeDirectory:
    stored_details: set[Step] = field(default_factory=set)

    def find_stored_details(self, caller):
        return self.stored_details

    def find_availability(self, caller):
        hours = WorkingHours(range(1, 7), time(9), time(20), UTC)
        return Availability("Dana", list_free_slots(hours, [], NOW))


def run_dialogue(*utterances, directory=None, **overrides):
    defaults = {
        "questions": DEFAULT_QUESTIONS,
        "qualify_rule": DEFAULT_QUALIFY_RULE,
        "caller": Caller(phone=CALLER_PHONE),
    }
    dialogue = Dialogue(DialogueState(**defaults | overrides), directory or FakeDirectory(), NOW)
    dialogue.greet_caller("Thanks for calling.")
    for utterance in utterances:
        dialogue.handle_utterance(utterance)
    return dialogue.state


def test_agent_speaks_in_the_documented_order():
    state = run_dialogue(*UNTIL_OFFER, "Tomorrow's good.", "Yes.")

    assert [turn.text for turn in state.turns if turn.speaker == Speaker.AGENT] == [
        "Thanks for calling. I'm an automated assistant, and this call is transcribed. "
        "Do you own your home?",
        "About how much is your monthly power bill?",
        "Does your roof get good sun?",
        "Great, let's set up a visit. What's your name?",
        "Thanks. What's the address of the home?",
        "Thanks. Dana can come tomorrow at 10 AM, Thursday at 2 PM, or Friday at 5:30 PM. "
        "Which works for you?",
        "Dana can be there tomorrow at 10 AM. Shall I book it?",
        "You're booked. Dana will see you tomorrow at 10 AM. Goodbye.",
    ]


@pytest.mark.parametrize(
    "answers", [("We rent", "200", "Yes"), ("Yes", "Sixty", "Yes"), ("Yes", "200", "Not really")]
)
def test_one_failed_condition_disqualifies(answers):
    assert run_dialogue(*answers).end_reason == EndReason.UNQUALIFIED


def test_question_without_a_condition_keeps_the_answer_as_spoken():
    state = run_dialogue("A neighbor.", questions=["How did you hear of us?"], qualify_rule="")

    assert (state.answers[0].text, state.step) == ("A neighbor.", Step.NAME)


@pytest.mark.parametrize("answer_count", range(len(UNTIL_OFFER) + 2))
@pytest.mark.parametrize(("silence_count", "expected"), [(2, None), (3, EndReason.VOICEMAIL)])
def test_every_step_is_asked_again_twice_before_voicemail(answer_count, silence_count, expected):
    answers = (*UNTIL_OFFER, "The first one")[:answer_count]

    assert run_dialogue(*answers, *[""] * silence_count).end_reason == expected


def test_retry_count_restarts_at_each_step():
    assert run_dialogue("", "", "Yes", "", "").end_reason is None


def test_repeat_request_gets_the_prompt_without_an_apology():
    assert run_dialogue("Can you repeat that?").turns[-1].text == DEFAULT_QUESTIONS[0]


@pytest.mark.parametrize("answer_count", range(len(UNTIL_OFFER) + 1))
def test_person_request_goes_to_voicemail(answer_count):
    state = run_dialogue(*UNTIL_OFFER[:answer_count], "Can I talk to a real person?")

    assert state.end_reason == EndReason.VOICEMAIL


@pytest.mark.parametrize(
    ("stored_details", "expected"),
    [
        ({Step.NAME}, Step.ADDRESS),
        ({Step.ADDRESS}, Step.NAME),
        ({Step.NAME, Step.ADDRESS}, Step.SLOT),
    ],
)
def test_stored_details_are_not_asked_for(stored_details, expected):
    assert (
        run_dialogue(*QUALIFYING_ANSWERS, directory=FakeDirectory(stored_details)).step == expected
    )


def test_withheld_number_is_asked_for():
    assert run_dialogue(*UNTIL_OFFER, caller=Caller()).step == Step.PHONE


def test_declined_offer_is_followed_by_different_slots():
    first_offer = run_dialogue(*UNTIL_OFFER).offered_slots

    second_offer = run_dialogue(*UNTIL_OFFER, "None of those").offered_slots

    assert len(set(first_offer + second_offer)) == 6


def test_declining_every_offer_ends_with_no_slot():
    state = run_dialogue(*UNTIL_OFFER, *["None of those"] * MAX_OFFER_COUNT)

    assert state.end_reason == EndReason.NO_SLOT


@pytest.mark.parametrize(
    ("utterance", "expected"),
    [
        ("How about tomorrow at 4?", datetime(2027, 1, 13, 16, tzinfo=UTC)),
        ("Saturday at ten", datetime(2027, 1, 16, 10, tzinfo=UTC)),
    ],
)
def test_free_time_that_was_not_offered_goes_to_confirmation(utterance, expected):
    state = run_dialogue(*UNTIL_OFFER, utterance)

    assert (state.step, state.offered_slots) == (Step.CONFIRMATION, [expected])


def test_requested_weekday_is_offered_on_its_next_date():
    state = run_dialogue(*UNTIL_OFFER, "Anything on Saturday?")

    assert [slot.day for slot in state.offered_slots] == [16, 16, 16]


def test_request_outside_working_days_gets_other_slots():
    state = run_dialogue(*UNTIL_OFFER, "Can you come Sunday?")

    assert state.turns[-1].text.startswith(f"{phrases.NO_MATCHING_SLOT} Dana can come")


def test_two_acceptable_slots_are_offered_again():
    state = run_dialogue(*UNTIL_OFFER, "Thursday or Friday")

    assert [slot.day for slot in state.offered_slots] == [14, 15]


def test_refused_confirmation_offers_other_slots():
    state = run_dialogue(*UNTIL_OFFER, "The first one", "No")

    assert state.step == Step.SLOT
    assert datetime(2027, 1, 13, 10, tzinfo=UTC) not in state.offered_slots


def test_time_changed_during_confirmation_is_confirmed_again():
    state = run_dialogue(*UNTIL_OFFER, "Thursday", "Yes, but can we do three instead?")

    assert state.turns[-1].text == "Dana can be there Thursday at 3 PM. Shall I book it?"
