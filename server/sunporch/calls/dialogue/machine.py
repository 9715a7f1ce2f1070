from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from sunporch.calls.dialogue import phrases
from sunporch.calls.dialogue.answers import find_unprompted_answer, read_answer
from sunporch.calls.dialogue.details import DETAIL_STEPS, add_unprompted_detail
from sunporch.calls.dialogue.offers import filter_slots, select_offer
from sunporch.calls.dialogue.state import Answer, Caller, DialogueState, EndReason, Speaker, Step
from sunporch.calls.qualify_rule import Condition, parse_qualify_rule
from sunporch.calls.understanding.confirmation import find_changed_choice, parse_confirmation
from sunporch.calls.understanding.corrections import has_correction
from sunporch.calls.understanding.intents import (
    is_farewell,
    is_person_request,
    is_refusal,
    is_repeat_request,
)
from sunporch.calls.understanding.slot_choice import SlotRequest, parse_slot_choice

MAX_RETRY_COUNT = 2
MAX_OFFER_COUNT = 4
# The limit while the caller keeps asking for times that are free.
MAX_REQUESTED_OFFER_COUNT = 8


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


@dataclass
class Dialogue:
    """Advances `state`. Every public method ends with one turn by the agent."""

    state: DialogueState
    directory: TeamDirectory
    local_time: datetime

    def greet_caller(self, greeting: str) -> None:
        self._ask_next(phrases.format_greeting(greeting))

    def send_to_voicemail(self) -> None:
        self._end_dialogue(EndReason.VOICEMAIL, phrases.VOICEMAIL)

    def handle_utterance(self, utterance: str) -> None:
        self.state.add_turn(Speaker.CALLER, utterance)
        if is_person_request(utterance):
            self.send_to_voicemail()
        elif is_refusal(utterance, self.state.prompt):
            self._end_dialogue(EndReason.CALLER_DECLINED, phrases.FAREWELL)
        elif is_repeat_request(utterance):
            self._handle_non_answer(utterance)
        elif self.state.step == Step.QUESTION:
            self._handle_answer(utterance)
        elif self.state.step == Step.SLOT:
            self._handle_slot_choice(utterance)
        elif self.state.step == Step.CONFIRMATION:
            self._handle_confirmation(utterance)
        else:
            self._handle_detail(utterance)

    def _handle_answer(self, utterance: str) -> None:
        answers = self.state.answers
        question, condition = self._get_question(len(answers))
        if answer := read_answer(utterance, question, condition):
            answers.append(answer)
            while next_answer := self._find_unprompted_answer(utterance, len(answers)):
                answers.append(next_answer)
            self._ask_next(phrases.QUALIFIED if self.state.is_qualified else "")
        elif condition:
            hint = phrases.AMOUNT_HINT if condition.is_numeric else phrases.YES_NO_HINT
            self._handle_non_answer(utterance, hint)
        else:
            self._handle_non_answer(utterance)

    def _get_question(self, index: int) -> tuple[str, Condition | None]:
        questions = self.state.questions
        conditions = parse_qualify_rule(self.state.qualify_rule, len(questions))
        return questions[index], conditions.get(index)

    def _find_unprompted_answer(self, utterance: str, index: int) -> Answer | None:
        if index == len(self.state.questions):
            return None
        return find_unprompted_answer(utterance, *self._get_question(index))

    def _handle_detail(self, utterance: str) -> None:
        detail_step = DETAIL_STEPS[self.state.step]
        if detail := detail_step.parse_detail(utterance):
            setattr(self.state.caller, self.state.step, detail)
            if self.state.step == Step.NAME:
                add_unprompted_detail(self.state.caller, utterance)
            self._ask_next(phrases.THANKS)
        else:
            self._handle_non_answer(utterance, detail_step.hint)

    def _handle_slot_choice(self, utterance: str) -> None:
        choice = parse_slot_choice(utterance, self.state.offered_slots, self.local_time.date())
        if isinstance(choice, datetime):
            self._ask_confirmation(choice)
        elif choice:
            self._offer_slots(choice)
        else:
            self._handle_non_answer(utterance, phrases.SLOT_HINT)

    def _handle_confirmation(self, utterance: str) -> None:
        slot, today = self.state.offered_slots[0], self.local_time.date()
        confirmation = parse_confirmation(utterance, slot, today)
        if confirmation is True:
            self._book_slot(slot)
        elif other_slot := find_changed_choice(utterance, slot, self.state.previous_offer, today):
            self._ask_confirmation(other_slot)
        elif confirmation is None or is_farewell(utterance):
            self._handle_non_answer(utterance, phrases.YES_NO_HINT)
        else:
            self._offer_slots(confirmation or SlotRequest())

    def _handle_non_answer(self, utterance: str, hint: str = "") -> None:
        answers = [
            self._find_unprompted_answer(utterance, index) or answer
            for index, answer in enumerate(self.state.answers)
        ]
        if has_correction(utterance) and answers != self.state.answers:
            self.state.answers = answers
            self._resume_after_correction()
        elif is_farewell(utterance):
            self._end_dialogue(EndReason.CALLER_HUNG_UP, phrases.FAREWELL)
        else:
            self._ask_again(phrases.select_retry_preface(utterance), hint)

    def _resume_after_correction(self) -> None:
        if self.state.offered_slots and self.state.is_qualified:
            self._ask_caller(self.state.step, self.state.prompt, phrases.THANKS)
        else:
            self._ask_next(phrases.THANKS)

    def _book_slot(self, slot: datetime) -> None:
        availability = self.directory.find_availability(self.state.caller)
        if slot in availability.free_slots and not availability.has_appointment:
            farewell = phrases.format_booking(availability.rep_name, slot, self.local_time.date())
            self._end_dialogue(EndReason.BOOKED, farewell)
        else:
            # The offer that replaces a taken slot does not count toward MAX_OFFER_COUNT.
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
        state.declined_slots.update(request.list_declined_slots(state.offered_slots))
        state.declined_slots.update(filter(request.rejects_slot, availability.free_slots))
        slots = filter_slots(availability.free_slots, request, state)
        is_requested = slots and request.has_preference
        max_offer_count = MAX_REQUESTED_OFFER_COUNT if is_requested else MAX_OFFER_COUNT
        if not slots:
            preface = phrases.NO_MATCHING_SLOT
            any_other_time = SlotRequest(rejected=request.rejected)
            slots = filter_slots(availability.free_slots, any_other_time, state)
        if slots and state.offer_count <= max_offer_count:
            offer = select_offer(slots, self.local_time)
            self._present_slots(availability.rep_name, offer, preface)
        else:
            self._end_dialogue(EndReason.NO_SLOT, phrases.NO_SLOT)

    def _ask_confirmation(self, slot: datetime) -> None:
        self._present_slots(self.directory.find_availability(self.state.caller).rep_name, [slot])

    def _present_slots(self, rep_name: str, slots: list[datetime], preface: str = "") -> None:
        self.state.offered_slots = slots
        today = self.local_time.date()
        if len(slots) == 1:
            prompt = phrases.format_confirmation(rep_name, slots[0], today)
            self._ask_caller(Step.CONFIRMATION, prompt, preface)
        else:
            self.state.previous_offer = slots
            self._ask_caller(Step.SLOT, phrases.format_offer(rep_name, slots, today), preface)

    def _ask_caller(self, step: Step, prompt: str, preface: str) -> None:
        self.state.step = step
        self.state.prompt = prompt
        self.state.retry_count = 0
        self.state.add_turn(Speaker.AGENT, preface, prompt)

    def _ask_again(self, preface: str, hint: str) -> None:
        self.state.retry_count += 1
        if self.state.retry_count > MAX_RETRY_COUNT:
            self._end_dialogue(EndReason.VOICEMAIL, phrases.RETRIES_EXHAUSTED, phrases.VOICEMAIL)
        elif preface in (phrases.NOT_UNDERSTOOD, phrases.NOT_HEARD):
            self.state.add_turn(Speaker.AGENT, preface, self.state.prompt, hint)
        else:
            self.state.add_turn(Speaker.AGENT, preface, self.state.prompt)

    def _end_dialogue(self, end_reason: EndReason, *sentences: str) -> None:
        self.state.end_reason = end_reason
        self.state.add_turn(Speaker.AGENT, *sentences)
