from datetime import datetime
from uuid import UUID

from pydantic import Field

from sunporch.api.fields import ClientTimestamp, Omittable, Timestamp
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.appointments.models import AppointmentStatus, BookedBy
from sunporch.clock import get_current_time
from sunporch.leads.attachments import AttachmentQuery


class AppointmentCreate(RequestSchema):
    id: UUID
    lead_id: UUID
    start: Timestamp
    end: Timestamp | None = None
    """Defaults to 60 minutes after `start`."""
    created_at: ClientTimestamp = Field(default_factory=get_current_time)


class AppointmentUpdate(RequestSchema):
    start: Omittable[Timestamp] = None
    """Without `end`, the appointment keeps its duration."""
    end: Omittable[Timestamp] = None
    status: Omittable[AppointmentStatus] = None
    updated_at: ClientTimestamp = Field(default_factory=get_current_time)


class AppointmentQuery(AttachmentQuery):
    ends_after: Timestamp | None = None
    starts_before: Timestamp | None = None


class AppointmentResponse(ResponseSchema):
    id: UUID
    lead_id: UUID
    rep_id: UUID
    start: datetime
    end: datetime
    status: AppointmentStatus
    booked_by: BookedBy
    created_at: datetime
    updated_at: datetime
