from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from sunporch.api.fields import ClientTimestamp, LongText, Timestamp
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.clock import get_current_time
from sunporch.timeline.models import TimelineEntryType


class TimelineCursor(BaseModel):
    """The sort key of the last entry of a page."""

    at: Timestamp
    sequence_number: int = Field(ge=0, lt=2**63)


class NoteCreate(RequestSchema):
    id: UUID
    body: Annotated[LongText, Field(min_length=1)]
    created_at: ClientTimestamp = Field(default_factory=get_current_time)


class TimelineEntryResponse(ResponseSchema):
    """The other fields depend on `type`; docs/leads.md lists them."""

    model_config = ConfigDict(extra="allow")

    id: UUID
    lead_id: UUID
    type: TimelineEntryType
    at: datetime
    by_id: UUID | Literal["agent"] | None = Field(validation_alias="byId")
    by_name: str | None
