from datetime import datetime
from uuid import UUID

from pydantic import Field

from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.notifications.models import NotificationKind, PushStatus


class NotificationResponse(ResponseSchema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    lead_id: UUID | None
    created_at: datetime
    read_at: datetime | None
    push_status: PushStatus
    """`muted` means that the member turned `kind` off, so the app shows no banner either."""


class NotificationReadRequest(RequestSchema):
    ids: list[UUID] = Field(max_length=10_000)
