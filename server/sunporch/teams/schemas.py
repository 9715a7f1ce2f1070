from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AliasPath, Field

from sunporch.api.fields import Name, Omittable, Rate, ShortText, TimeOfDay
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.notifications.models import NotificationKind
from sunporch.teams.models import Member, PushPlatform, Role
from sunporch.teams.time_zones import TimeZoneName

SORTED_AND_UNIQUE = AfterValidator(lambda values: sorted(set(values)))

IsoWeekday = Annotated[int, Field(ge=1, le=7)]
WorkDays = Annotated[list[IsoWeekday], Field(max_length=7), SORTED_AND_UNIQUE]
NotificationKinds = Annotated[
    list[NotificationKind], Field(max_length=len(NotificationKind)), SORTED_AND_UNIQUE
]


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
    has_password: bool = Field(default=False, validation_alias=AliasPath("user", "has_password"))
    commission_rate: Rate | None
    muted_notification_kinds: list[NotificationKind]
    work_start: TimeOfDay
    work_end: TimeOfDay
    work_days: list[int]
    last_synced_at: datetime | None


class ProfileResponse(MemberResponse):
    """The caller's own member."""

    push_token: str | None
    push_platform: PushPlatform | None


class AccountResponse(ResponseSchema):
    member: ProfileResponse
    team: TeamResponse

    @classmethod
    def from_member(cls, member: Member) -> Self:
        return cls.model_validate({"member": member, "team": member.team})


class TeamOverviewResponse(ResponseSchema):
    member_count: int
    pending_invite_count: int
    active_sequence_count: int
    active_enrollment_count: int
    today_call_count: int
    call_agent_enabled: bool
    call_agent_line_number: str | None


class TimeZoneResponse(ResponseSchema):
    name: str
    utc_offset_minutes: int


class TimeZoneListResponse(ResponseSchema):
    time_zones: list[TimeZoneResponse]


class TeamUpdate(RequestSchema):
    name: Omittable[Name] = None
    time_zone: Omittable[TimeZoneName] = None
    postal_address: Annotated[ShortText, AfterValidator(lambda text: text or None)] | None = None
    default_commission_rate: Omittable[Rate] = None
    daily_knock_goal: Omittable[Annotated[int, Field(ge=1, le=1000)]] = None


class ProfileUpdate(RequestSchema):
    display_name: Omittable[Name] = None
    push_token: str | None = Field(default=None, min_length=1, max_length=4096)
    push_platform: PushPlatform | None = None
    muted_notification_kinds: Omittable[NotificationKinds] = None
    work_start: Omittable[TimeOfDay] = None
    work_end: Omittable[TimeOfDay] = None
    work_days: Omittable[WorkDays] = None
    """ISO weekdays: 1 is Monday."""


class MemberUpdate(RequestSchema):
    role: Omittable[Role] = None
    commission_rate: Rate | None = None
    """Null selects the team's default."""


class MemberRemovalQuery(RequestSchema):
    to_member_id: UUID


class DepartureQuery(RequestSchema):
    successor_id: UUID | None = None
    """For managers: the member who becomes a manager and receives the caller's records."""
    delete_team: bool = False
    """Confirms deleting the team and all its records if no other manager remains."""
