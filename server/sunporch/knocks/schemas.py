from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from sunporch.addresses.schemas import Address
from sunporch.api.fields import ClientTimestamp, LongText
from sunporch.api.pagination import PageQuery
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.clock import get_current_time
from sunporch.knocks.models import Interest
from sunporch.leads.schemas import ContactFields, LeadCreateResponse, LeadResponse
from sunporch.teams.scope import ScopeQuery


class KnockCreate(ContactFields):
    id: UUID
    address: Address
    interest: Interest
    lead_id: UUID | None = None
    """The id for the new lead, or the id of an existing one."""
    sms_consent: bool | None = None
    """Defaults to true, unless `interest` is `not_interested`."""
    note: LongText | None = None
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)
    created_at: ClientTimestamp = Field(default_factory=get_current_time)


class KnockQuery(ScopeQuery, PageQuery):
    """Selects whose knocks to list, and the page."""


class DoorHistoryQuery(RequestSchema):
    address: Address


class KnockResponse(ResponseSchema):
    id: UUID
    team_id: UUID
    rep_id: UUID
    lead_id: UUID | None
    address: str
    lat: float | None
    lng: float | None
    interest: Interest
    note: str
    created_at: datetime


class KnockCreateResponse(LeadCreateResponse):
    knock: KnockResponse


class KnockSummaryResponse(ResponseSchema):
    """The fields of a knock that every teammate may read."""

    rep_id: UUID
    rep_name: str = Field(validation_alias=AliasPath("rep", "display_name"))
    interest: Interest
    created_at: datetime


class DoorHistoryResponse(ResponseSchema):
    last_knock: KnockSummaryResponse | None
    lead: LeadResponse | None
    """Null if there is none, or the caller may not see it."""
    lead_owner_name: str | None
    """Set when the lead belongs to another member."""
    do_not_knock: bool
