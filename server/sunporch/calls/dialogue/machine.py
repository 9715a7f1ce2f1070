from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from sunporch.calls.dialogue import phrases
from sunporch.calls.dialogue.answers import read_answer
from sunporch.calls.dialogue.offers import filter_slots, select_offer
from sunporch.calls.dialogue.state import Caller, DialogueState, EndReason, Speaker, Step
from sunporch.calls.qualify_rule import parse_qualify_rule
from sunporch.calls.understanding.addresses import parse_spoken_address
from sunporch.calls.understanding.confirmation import parse_confirmation
from sunporch.calls.understanding.intents import is_person_request, is_repeat_request
from sunporch.calls.understanding.names import parse_name
from sunporch.calls.understanding.phones import parse_phone
from sunporch.calls.understanding.slot_choice import SlotRequest, parse_slot_choice

MAX_RETRY_COUNT = 2
MAX_OFFER_COUNT = 4


@dataclass(frozen=True)
class Availability:
    rep_name: str
    free_slots: list[datetime]
    has_appointment: bool = False


class TeamDirectory(Protocol):
    """What the dialogue may ask about the team's records."""

    def find_stored_details(self, caller: Caller) -> set[Step]:
        """Return the steps whose detail the caller's lead already has."""

    def find_availability(self, caller: Caller) -> Availability:
        """Return the free slots of the member who would visit the caller."""


@dataclass(frozen=True)
class DetailStep:
    prompt: str
    parse_detail: Callable[[str], str | None]
    hint: str = ""


# Each step's value names the attribute of Caller that it fills.
DETAIL_STEPS = {
    Step.NAME: DetailStep(phrases.ASK_NAME, parse_name),
    Step.ADDRESS: DetailStep(phrases.ASK_ADDRESS, parse_spoken_address, phrases.ADDRESS_HINT),
    Step.PHONE: DetailStep(phrases.ASK_PHONE, parse_phone, phrases.PHONE_HINT),
}


@dataclass
class Dialogue:
    """Advances `state`. Every public method ends with one turn by the agent."""

    state: DialogueState
    directory: TeamDirectory
    local_time: datetime

    def greet_caller(self, greeting: str) -> None:
        self._ask_next(f"{greeting} {phrases.NOTICE}")

    def send_to_voicemail(self) -> None:
        self._end_dialogue(EndReason.VOICEMAIL, phrases.VOICEMAIL)

    def handle_utterance(self, utterance: str) -> None:
        self.state.add_turn(Speaker.CALLER, utterance)
        if is_person_request(utterance):
            self.send_to_voicemail()
        elif is_repeat_request(utterance):
            self._ask_again(preface="")
        elif self.state.step == Step.QUESTION:
            self._handle_answer(utterance)
        elif self.state.step == Step.SLOT:
            self._handle_slot_choice(utterance)
        elif self.state.step == Step.CONFIRMATION:
            self._handle_confirmation(utterance)
        else:
            self._handle_detail(utterance)

    def _handle_answer(self, utterance: str) -> None:
        questions, index = self.state.questions, len(self.state.answers)
        condition = parse_qualify_rule(self.state.qualify_rule, len(questions)).get(index)
        if answer := read_answer(utterance, questions[index], condition):
            self.state.answers.append(answer)
            self._ask_next(phrases.QUALIFIED if self.state.is_qualified else "")
        elif condition:
            self._ask_again(phrases.AMOUNT_HINT if condition.is_numeric else phrases.YES_NO_HINT)
        else:
            self._ask_again()

    def _handle_detail(self, utterance: str) -> None:
        detail_step = DETAIL_STEPS[self.state.step]
        if detail := detail_step.parse_detail(utterance):
            setattr(self.state.caller, self.state.step, detail)
            self._ask_next("Thanks.")
        else:
            self._ask_again(detail_step.hint)

    def _handle_slot_choice(self, utterance: str) -> None:
        choice = parse_slot_choice(utterance, self.state.offered_slots, self.local_time.date())
        if isinstance(choice, datetime):
            rep_name = self.directory.find_availability(self.state.caller).rep_name
            self._present_slots(rep_name, [choice])
        elif choice:
            self._offer_slots(choice)
        else:
            self._ask_again(phrases.SLOT_HINT)

    def _handle_confirmation(self, utterance: str) -> None:
        slot = self.state.offered_slots[0]
        confirmation = parse_confirmation(utterance, slot, self.local_time.date())
        if confirmation is True:
            self._book_slot(slot)
        elif confirmation is None:
            self._ask_again(phrases.YES_NO_HINT)
        else:
            self._offer_slots(confirmation or SlotRequest())

    def _book_slot(self, slot: datetime) -> None:
        availability = self.directory.find_availability(self.state.caller)
        if slot in availability.free_slots and not availability.has_appointment:
            farewell = phrases.format_booking(availability.rep_name, slot, self.local_time.date())
            self._end_dialogue(EndReason.BOOKED, farewell)
        else:
            # Losing a slot to another caller does not use up this caller's offers.
            self.state.offer_count -= 1
            self._offer_slots(SlotRequest(), phrases.SLOT_TAKEN)

    def _ask_next(self, preface: str) -> None:
        state = self.state
        if len(state.answers) < len(state.questions):
            self._ask_caller(Step.QUESTION, state.questions[len(state.answers)], preface)
        elif not state.is_qualified:
            self._end_dialogue(EndReason.UNQUALIFIED, phrases.UNQUALIFIED)
        elif step := self._find_missing_detail():
            self._ask_caller(step, DETAIL_STEPS[step].prompt, preface)
        else:
            self._offer_slots(SlotRequest(), preface)

    def _find_missing_detail(self) -> Step | None:
        caller = self.state.caller
        steps = [step for step in DETAIL_STEPS if not getattr(caller, step)]
        stored_steps = self.directory.find_stored_details(caller) if steps and caller.phone else ()
        return next((step for step in steps if step not in stored_steps), None)

    def _offer_slots(self, request: SlotRequest, preface: str = "") -> None:
        state = self.state
        availability = self.directory.find_availability(state.caller)
        if availability.has_appointment:
            self._end_dialogue(EndReason.HAS_APPOINTMENT, phrases.CALLBACK)
            return
        state.offer_count += 1
        state.declined_slots += request.list_declined_slots(state.offered_slots)
        slots = filter_slots(availability.free_slots, request, state)
        if not slots:
            preface = phrases.NO_MATCHING_SLOT
            any_other_time = SlotRequest(rejected=request.rejected)
            slots = filter_slots(availability.free_slots, any_other_time, state)
        if slots and state.offer_count <= MAX_OFFER_COUNT:
            offer = select_offer(slots, self.local_time)
            self._present_slots(availability.rep_name, offer, preface)
        else:
            self._end_dialogue(EndReason.NO_SLOT, phrases.NO_SLOT)

    def _present_slots(self, rep_name: str, slots: list[datetime], preface: str = "") -> None:
        self.state.offered_slots = slots
        today = self.local_time.date()
        if len(slots) == 1:
            prompt = phrases.format_confirmation(rep_name, slots[0], today)
            self._ask_caller(Step.CONFIRMATION, prompt, preface)
        else:
            self._ask_caller(Step.SLOT, phrases.format_offer(rep_name, slots, today), preface)

    def _ask_caller(self, step: Step, prompt: str, preface: str) -> None:
        self.state.step = step
        self.state.prompt = prompt
        self.state.retry_count = 0
        self.state.add_turn(Speaker.AGENT, preface, prompt)

    def _ask_again(self, hint: str = "", preface: str = phrases.NOT_UNDERSTOOD) -> None:
        self.state.retry_count += 1
        if self.state.retry_count > MAX_RETRY_COUNT:
            self._end_dialogue(EndReason.VOICEMAIL, preface, phrases.VOICEMAIL)
        else:
            self.state.add_turn(Speaker.AGENT, preface, self.state.prompt, hint)

    def _end_dialogue(self, end_reason: EndReason, *sentences: str) -> None:
        self.state.end_reason = end_reason
        self.state.add_turn(Speaker.AGENT, *sentences)
