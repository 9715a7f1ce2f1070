from datetime import datetime
from enum import StrEnum

from pydantic import BaseModel


class Step(StrEnum):
    """What the agent is asking for."""

    QUESTION = "question"
    NAME = "name"
    ADDRESS = "address"
    PHONE = "phone"
    SLOT = "slot"
    CONFIRMATION = "confirmation"


class EndReason(StrEnum):
    BOOKED = "booked"
    NO_SLOT = "no_slot"
    HAS_APPOINTMENT = "has_appointment"
    UNQUALIFIED = "unqualified"
    VOICEMAIL = "voicemail"
    CALLER_DECLINED = "caller_declined"
    CALLER_HUNG_UP = "caller_hung_up"


class CallOutcome(StrEnum):
    QUALIFIED_BOOKED = "qualified_booked"
    QUALIFIED_NO_SLOT = "qualified_no_slot"
    UNQUALIFIED = "unqualified"
    ABANDONED = "abandoned"


class Speaker(StrEnum):
    AGENT = "agent"
    CALLER = "caller"


OUTCOMES_BY_END_REASON = {
    EndReason.BOOKED: CallOutcome.QUALIFIED_BOOKED,
    EndReason.NO_SLOT: CallOutcome.QUALIFIED_NO_SLOT,
    EndReason.HAS_APPOINTMENT: CallOutcome.QUALIFIED_NO_SLOT,
    EndReason.UNQUALIFIED: CallOutcome.UNQUALIFIED,
    EndReason.VOICEMAIL: CallOutcome.ABANDONED,
    EndReason.CALLER_DECLINED: CallOutcome.ABANDONED,
    EndReason.CALLER_HUNG_UP: CallOutcome.ABANDONED,
}


class Turn(BaseModel):
    speaker: Speaker
    text: str


class Answer(BaseModel):
    question: str
    text: str
    label: str | None = None
    passed: bool | None = None


class Caller(BaseModel):
    """What this call revealed. It never holds a lead's stored details."""

    name: str = ""
    address: str = ""
    phone: str | None = None


class DialogueState(BaseModel):
    # Copied when the call starts, so that editing the configuration does not affect a live call.
    questions: list[str]
    qualify_rule: str

    caller: Caller
    step: Step = Step.QUESTION
    end_reason: EndReason | None = None
    turns: list[Turn] = []
    answers: list[Answer] = []
    prompt: str = ""
    retry_count: int = 0
    offer_count: int = 0
    # Slots keep the offset of the team's time zone. A confirmation offers exactly one.
    offered_slots: list[datetime] = []
    # The last offer of several slots, which the caller can still refer to during confirmation.
    previous_offer: list[datetime] = []
    declined_slots: set[datetime] = set()

    @property
    def outcome(self) -> CallOutcome | None:
        return OUTCOMES_BY_END_REASON[self.end_reason] if self.end_reason else None

    @property
    def is_qualified(self) -> bool:
        is_complete = len(self.answers) == len(self.questions)
        return is_complete and all(answer.passed is not False for answer in self.answers)

    def add_turn(self, speaker: Speaker, *sentences: str) -> None:
        self.turns.append(Turn(speaker=speaker, text=" ".join(filter(None, sentences))))
