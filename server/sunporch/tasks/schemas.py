from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sunporch.api.fields import ClientTimestamp, Omittable, ShortText, Timestamp
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.clock import get_current_time

TaskTitle = Annotated[ShortText, Field(min_length=1)]


class TaskCreate(RequestSchema):
    id: UUID
    lead_id: UUID | None = None
    assignee_id: UUID | None = None
    """Defaults to the caller. Only a manager may name another member. Ignored with `leadId`."""
    title: TaskTitle
    due_at: Timestamp | None = None
    """Defaults to two hours from now, or from the start of the assignee's next working hours."""
    created_at: ClientTimestamp = Field(default_factory=get_current_time)


class TaskUpdate(RequestSchema):
    title: Omittable[TaskTitle] = None
    due_at: Omittable[Timestamp] = None
    completed_at: ClientTimestamp | None = None
    """Null reopens the task."""
    updated_at: ClientTimestamp = Field(default_factory=get_current_time)


class TaskResponse(ResponseSchema):
    id: UUID
    lead_id: UUID | None
    assignee_id: UUID
    title: str
    note: str
    """Why the server created the task. Empty for a task that a member created."""
    due_at: datetime
    completed_at: datetime | None
    created_at: datetime
    updated_at: datetime
