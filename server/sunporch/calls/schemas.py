from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from sunporch.api.fields import Phone, ShortText
from sunporch.api.pagination import PageQuery
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.api.validation import FieldValueError
from sunporch.appointments.schemas import AppointmentResponse
from sunporch.calls.dialogue.state import CallOutcome, DialogueState, EndReason, Speaker, Step
from sunporch.calls.qualify_rule import parse_qualify_rule

SpokenLine = Annotated[ShortText, Field(min_length=1)]


class CallScript(RequestSchema):
    greeting: SpokenLine
    questions: list[SpokenLine] = Field(max_length=10)
    qualify_rule: ShortText
    """Conditions joined by `and`, such as `q1 = yes and q2 >= 100`. Empty qualifies everyone."""

    @field_validator("qualify_rule")
    @classmethod
    def validate_qualify_rule(cls, qualify_rule: str, info: ValidationInfo) -> str:
        # `questions` is absent if it failed its own validation.
        if "questions" in info.data:
            try:
                parse_qualify_rule(qualify_rule, len(info.data["questions"]))
            except ValueError as error:
                raise FieldValueError(
                    "Check the answer that each question needs.", detail=str(error)
                ) from error
        return qualify_rule


class CallAgentUpdate(CallScript):
    line_number: Phone | None = None
    enabled: bool


class CallAgentResponse(ResponseSchema):
    team_id: UUID
    line_number: str | None
    greeting: str
    questions: list[str]
    qualify_rule: str
    enabled: bool


class LineListResponse(ResponseSchema):
    line_numbers: list[str]


class CallQuery(PageQuery):
    outcome: CallOutcome | None = None


class CallTurnResponse(ResponseSchema):
    speaker: Speaker
    text: str
    """Empty if the caller was silent."""


class CallAnswerResponse(ResponseSchema):
    question: str
    text: str
    label: str | None
    """The question and answer in a few words, such as "Owns home", for the usual questions."""
    passed: bool | None
    """Null if the qualifying rule accepts any answer."""


class CallLeadResponse(ResponseSchema):
    id: UUID
    owner_id: UUID
    name: str
    phone: str | None
    address: str


class CallResponse(ResponseSchema):
    id: UUID
    team_id: UUID
    from_number: str | None
    caller_name: str
    started_at: datetime
    duration_sec: int
    outcome: CallOutcome | None
    """Null while the agent is still talking."""
    transcript: str
    turns: list[CallTurnResponse]
    answers: list[CallAnswerResponse]
    voicemail_transcript: str | None
    lead_id: UUID | None
    lead: CallLeadResponse | None
    appointment_id: UUID | None
    appointment: AppointmentResponse | None


class CallAction(StrEnum):
    LISTEN = "listen"
    VOICEMAIL = "voicemail"
    HANGUP = "hangup"


class AgentReplyResponse(ResponseSchema):
    speech_text: str
    action: CallAction
    expected_input_type: Step | None = None
    slot_start_times: list[datetime] = Field(default_factory=list)

    @classmethod
    def from_state(cls, state: DialogueState) -> Self:
        speech_text = state.turns[-1].text
        if state.end_reason == EndReason.VOICEMAIL:
            return cls(speech_text=speech_text, action=CallAction.VOICEMAIL)
        if state.end_reason:
            return cls(speech_text=speech_text, action=CallAction.HANGUP)
        return cls(
            speech_text=speech_text,
            action=CallAction.LISTEN,
            expected_input_type=state.step,
            slot_start_times=state.offered_slots,
        )


class CallSimulationRequest(CallScript):
    utterances: list[ShortText] = Field(default_factory=list, max_length=100)
    """Everything that the caller has said so far, in order."""


class CallSimulationResponse(ResponseSchema):
    turns: list[CallTurnResponse]
    answers: list[CallAnswerResponse]
    step: Step
    outcome: CallOutcome | None
    """Null while the agent expects another utterance."""
