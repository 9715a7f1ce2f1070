from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from sunporch.api.fields import Rate, TimeOfDay
from sunporch.api.schemas import ResponseSchema
from sunporch.notifications.models import NotificationKind
from sunporch.teams.models import Role


class TeamResponse(ResponseSchema):
    id: UUID
    name: str
    time_zone: str
    postal_address: str | None
    default_commission_rate: Rate
    daily_knock_goal: int
    created_at: datetime


class MemberSummaryResponse(ResponseSchema):
    """The fields of a member that every teammate may read."""

    id: UUID
    display_name: str
    role: Role
    active: bool


class MemberResponse(MemberSummaryResponse):
    """The fields of a member that only that member and managers may read."""

    team_id: UUID
    user_id: UUID | None
    email: str | None = Field(default=None, validation_alias=AliasPath("user", "email"))
    email_verified: bool = Field(
        default=False, validation_alias=AliasPath("user", "email_verified")
    )
    commission_rate: Rate | None
    muted_notification_kinds: list[NotificationKind]
    work_start: TimeOfDay
    work_end: TimeOfDay
    work_days: list[int]
    last_synced_at: datetime | None
