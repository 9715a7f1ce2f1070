"""Runs the state machine with no HTTP and no database."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, time

from sunporch.calls.configuration import DEFAULT_QUALIFY_RULE, DEFAULT_QUESTIONS
from sunporch.calls.dialogue.machine import Availability, Dialogue
from sunporch.calls.dialogue.state import Caller, DialogueState, Step
from sunporch.calls.slots import WorkingHours, list_free_slots
from tests.factories.calls import CALLER_DETAILS, CALLER_PHONE, QUALIFYING_ANSWERS

NOW = datetime(2027, 1, 12, 23, tzinfo=UTC)
PRE_OFFER_ANSWERS = (*QUALIFYING_ANSWERS, *CALLER_DETAILS)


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
