from datetime import datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from sunporch.addresses.schemas import Address
from sunporch.api.fields import (
    ClientTimestamp,
    DecimalNumber,
    Email,
    Money,
    Omittable,
    Phone,
    ShortText,
)
from sunporch.api.pagination import PageQuery
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.clock import get_current_time
from sunporch.errors import InvalidFieldError
from sunporch.leads.models import LeadSource, Stage
from sunporch.teams.scope import ScopeQuery


def round_to_watts(system_kw: Decimal) -> Decimal:
    return round(system_kw, 3)


SystemKw = Annotated[DecimalNumber, Field(ge=0, le=100_000), AfterValidator(round_to_watts)]
LeadName = Annotated[
    Annotated[str, Field(max_length=120)] | None, AfterValidator(lambda name: name or "")
]


class ContactFields(RequestSchema):
    name: LeadName = ""
    phone: Phone | None = None
    email: Email | None = None


class StageFields(RequestSchema):
    stage: Omittable[Stage] = None
    lost_reason: ShortText | None = None
    """Required when `stage` is `lost`, and ignored otherwise."""

    @model_validator(mode="after")
    def validate_lost_reason(self) -> Self:
        if self.stage != Stage.LOST:
            self.lost_reason = None
        elif not self.lost_reason:
            raise InvalidFieldError(
                "lostReason",
                "Say why this deal was lost.",
                detail="lostReason is required when stage is lost",
            )
        return self


class LeadCreate(ContactFields, StageFields):
    id: UUID
    address: Address
    owner_id: UUID | None = None
    """Defaults to the caller. Only a manager may name another member."""
    source: LeadSource = LeadSource.MANUAL
    stage: Stage = Stage.KNOCKED
    system_kw: SystemKw | None = None
    deal_value: Money | None = None
    sms_consent: bool = True
    opted_out_sms: bool = False
    """True stores an opt-out for `phone`. False never clears one."""
    opted_out_email: bool = False
    """True stores an opt-out for `email`. False never clears one."""
    last_contact_at: ClientTimestamp | None = None
    """Defaults to `createdAt`."""
    created_at: ClientTimestamp = Field(default_factory=get_current_time)


class LeadUpdate(ContactFields, StageFields):
    owner_id: Omittable[UUID] = None
    """Reassigns the lead. Only a manager may name another member."""
    address: Omittable[Address] = None
    system_kw: SystemKw | None = None
    deal_value: Money | None = None
    sms_consent: Omittable[bool] = None
    updated_at: ClientTimestamp = Field(default_factory=get_current_time)


class StageUpdate(StageFields):
    stage: Stage
    updated_at: ClientTimestamp = Field(default_factory=get_current_time)


class LeadDeleteQuery(RequestSchema):
    follow_alias: bool = True
    """If false and the id has merged into another lead, that lead is not deleted."""


class ReassignmentRequest(RequestSchema):
    to_member_id: UUID


class PipelineQuery(ScopeQuery):
    q: str = Field(default="", max_length=200)
    """Words that the name, address or phone must contain."""


class LeadQuery(PipelineQuery, PageQuery):
    stage: Stage | None = None


class LeadResponse(ResponseSchema):
    id: UUID
    team_id: UUID
    owner_id: UUID
    name: str
    phone: str | None
    email: str | None
    address: str
    """Empty for a caller who gave no address."""
    source: LeadSource
    stage: Stage
    stage_changed_at: datetime
    lost_reason: str | None
    system_kw: float | None
    deal_value: float | None
    last_contact_at: datetime
    sms_consent: bool
    opted_out_sms: bool
    opted_out_email: bool
    credited_member_id: UUID | None
    """The member who owned the deal when it was signed."""
    imported_at: datetime | None
    created_at: datetime
    updated_at: datetime


class LeadCreateResponse(ResponseSchema):
    lead: LeadResponse | None = None
    """Null if there is none, or the caller may not see it."""
    merged: bool = False
    owner_name: str | None = None
    """Set when the lead belongs to another member."""


class PipelineStageResponse(ResponseSchema):
    stage: Stage
    lead_count: int = 0
    total_deal_value: DecimalNumber = Decimal(0)
    items: list[LeadResponse] = Field(default_factory=list)
    next_cursor: str | None = None
    """Continues the column in `GET /leads` with the same filters and this `stage`."""


class PipelineResponse(ResponseSchema):
    stages: list[PipelineStageResponse]


class ReassignmentResponse(ResponseSchema):
    lead_count: int
