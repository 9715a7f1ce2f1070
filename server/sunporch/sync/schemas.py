from uuid import UUID

from pydantic import BaseModel, Field

from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.appointments.schemas import AppointmentResponse
from sunporch.do_not_knock.schemas import DoNotKnockAddressResponse
from sunporch.knocks.schemas import KnockResponse
from sunporch.leads.schemas import LeadResponse
from sunporch.notifications.schemas import NotificationResponse
from sunporch.sync.models import RecordType
from sunporch.tasks.schemas import TaskResponse
from sunporch.teams.schemas import MemberSummaryResponse, ProfileResponse, TeamResponse

MAX_UUID = UUID(int=2**128 - 1)


class SyncCursor(BaseModel):
    """The sort key of the last delivered change. The default `id` ends the whole `version`."""

    version: int = Field(ge=0, lt=2**63)
    id: UUID = MAX_UUID


class SyncQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=500)
    """Omit it for a full pull."""
    limit: int = Field(default=500, ge=1, le=500)


class TombstoneResponse(ResponseSchema):
    type: RecordType = Field(validation_alias="record_type")
    id: UUID = Field(validation_alias="record_id")


class LeadAliasResponse(ResponseSchema):
    id: UUID
    """The id that the device generated."""
    lead_id: UUID


class CapabilitiesResponse(ResponseSchema):
    realtime_url: str | None
    telephony_connected: bool
    push_connected: bool


class SyncResponse(ResponseSchema):
    cursor: str
    has_more: bool = False
    team: TeamResponse | None = None
    """Null when nothing in the team changed after the request's cursor."""
    member: ProfileResponse | None = None
    """The caller. Null when `team` is."""
    members: list[MemberSummaryResponse] = Field(default_factory=list)
    leads: list[LeadResponse] = Field(default_factory=list)
    knocks: list[KnockResponse] = Field(default_factory=list)
    appointments: list[AppointmentResponse] = Field(default_factory=list)
    tasks: list[TaskResponse] = Field(default_factory=list)
    notifications: list[NotificationResponse] = Field(default_factory=list)
    do_not_knock_addresses: list[DoNotKnockAddressResponse] = Field(default_factory=list)
    tombstones: list[TombstoneResponse] = Field(default_factory=list)
    lead_aliases: list[LeadAliasResponse] = Field(default_factory=list)
    capabilities: CapabilitiesResponse
