from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from sunporch.api.fields import Name, Omittable, ShortText
from sunporch.api.pagination import PageQuery
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.api.validation import FieldValueError
from sunporch.messages.channels import MAX_BODY_LENGTHS, Channel
from sunporch.sequences.models import EnrollmentStatus, SequenceKind, StopReason
from sunporch.sequences.placeholders import FIRST_NAME, REP_NAME, find_unknown_placeholders


def validate_placeholders(template: str) -> str:
    if unknown_placeholders := find_unknown_placeholders(template):
        placeholder = unknown_placeholders[0]
        raise FieldValueError(
            f"{placeholder} can’t be filled in. Use {FIRST_NAME} or {REP_NAME}.",
            detail=f"contains the unknown placeholder {placeholder!r}",
        )
    return template


class StepInput(RequestSchema):
    id: UUID | None = None
    """Identifies a saved step across edits. Without it, steps match by content, then by order."""
    channel: Channel
    delay_hours: int = Field(ge=0, le=720)
    subject: Annotated[ShortText, AfterValidator(validate_placeholders)] | None = Field(
        default=None, validate_default=True
    )
    body: Annotated[
        str,
        Field(min_length=1, max_length=max(MAX_BODY_LENGTHS.values())),
        AfterValidator(validate_placeholders),
    ]

    @field_validator("subject")
    @classmethod
    def validate_subject(cls, subject: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("channel") is not Channel.EMAIL:
            return None
        if not subject:
            raise FieldValueError("Add a subject.", detail="is required when channel is email")
        return subject

    @field_validator("body")
    @classmethod
    def validate_sms_length(cls, body: str, info: ValidationInfo) -> str:
        max_length = MAX_BODY_LENGTHS[Channel.SMS]
        if info.data.get("channel") is Channel.SMS and len(body) > max_length:
            raise FieldValueError(
                f"Keep a text to {max_length:,} characters or fewer.",
                detail=f"must have at most {max_length} characters when channel is sms",
            )
        return body


Steps = Annotated[list[StepInput], Field(min_length=1, max_length=10)]
QuietDays = Annotated[int, Field(ge=1, le=180)]


class SequenceCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    kind: SequenceKind
    quiet_days: QuietDays | None = None
    active: bool = True
    steps: Steps


class SequenceUpdate(RequestSchema):
    name: Omittable[Name] = None
    kind: Omittable[SequenceKind] = None
    quiet_days: QuietDays | None = None
    active: Omittable[bool] = None
    steps: Omittable[Steps] = None


class StepResponse(ResponseSchema):
    id: UUID
    sequence_id: UUID
    order: int
    channel: Channel
    delay_hours: int
    subject: str | None
    body: str


class SequenceResponse(ResponseSchema):
    id: UUID
    team_id: UUID
    name: str
    kind: SequenceKind
    quiet_days: int | None
    active: bool
    steps: list[StepResponse]
    enrolled_count: int = 0
    """Every enrollment so far."""
    active_count: int = 0
    replied_count: int = 0
    """Enrollments whose message got a reply other than an opt-out."""


class AudienceQuery(RequestSchema):
    quiet_days: QuietDays


class AudienceResponse(ResponseSchema):
    lead_count: int
    """Leads that the next scheduler run would enroll."""
    reachable_count: int
    """Those of them that can be texted or emailed."""


class EnrollmentCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    lead_id: UUID
    sequence_id: UUID


class EnrollmentQuery(PageQuery):
    lead_id: UUID


class EnrollmentResponse(ResponseSchema):
    id: UUID
    lead_id: UUID
    sequence_id: UUID
    sequence_name: str
    step_count: int
    status: EnrollmentStatus
    stop_reason: StopReason | None
    paused: bool
    """True while the sequence is inactive."""
    next_step_order: int | None
    """Starts at 1. Null, like the other `next` fields, once the enrollment has ended."""
    next_step_channel: Channel | None
    next_run_at: datetime | None
    enrolled_at: datetime
