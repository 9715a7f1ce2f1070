from uuid import UUID

from sunporch.api.pagination import Page, PageQuery
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.auth.models import AuthSession
from sunporch.database import assign_attributes
from sunporch.teams import members, overview, removal, time_zones
from sunporch.teams.models import Member
from sunporch.teams.schemas import (
    AccountResponse,
    DepartureQuery,
    MemberRemovalQuery,
    MemberResponse,
    MemberUpdate,
    ProfileUpdate,
    TeamOverviewResponse,
    TeamResponse,
    TeamUpdate,
    TimeZoneListResponse,
)

blueprint = ApiBlueprint("teams", __name__)


@blueprint.operation("GET", "/me", Access.MEMBER)
def get_account(member: Member) -> AccountResponse:
    """Get the caller's member and team."""
    return AccountResponse.from_member(member)


@blueprint.operation("PATCH", "/me", Access.MEMBER)
def update_profile(
    member: Member, auth_session: AuthSession, body: ProfileUpdate
) -> AccountResponse:
    """Change the caller's name, working hours, push token or notification toggles."""
    members.update_profile(member, auth_session, body)
    return AccountResponse.from_member(member)


@blueprint.operation("DELETE", "/me/membership", Access.MEMBER)
def leave_team(member: Member, query: DepartureQuery) -> None:
    """Leave the team and keep the account. The caller's records go to a manager."""
    removal.leave_team(member, query.successor_id, may_delete_team=query.delete_team)


@blueprint.operation("PATCH", "/team", Access.MANAGER)
def update_team(member: Member, body: TeamUpdate) -> TeamResponse:
    """Change the team's settings."""
    assign_attributes(member.team, body.get_changes())
    return TeamResponse.model_validate(member.team)


@blueprint.operation("GET", "/team/overview", Access.MANAGER)
def get_team_overview(member: Member) -> TeamOverviewResponse:
    """Count the team's members, invites, sequences and today's calls."""
    return overview.get_team_overview(member.team)


@blueprint.operation("GET", "/time-zones", Access.MEMBER)
def list_time_zones() -> TimeZoneListResponse:
    """List the time zones that a team can choose, with their current offsets."""
    return TimeZoneListResponse.model_validate({"time_zones": time_zones.list_time_zones()})


@blueprint.operation("GET", "/members", Access.MANAGER)
def list_members(member: Member, query: PageQuery) -> Page[MemberResponse]:
    """List the team's active members, longest-serving first."""
    return Page[MemberResponse].model_validate(members.list_members(member, query))


@blueprint.operation("PATCH", "/members/<uuid:member_id>", Access.MANAGER)
def update_member(member: Member, member_id: UUID, body: MemberUpdate) -> MemberResponse:
    """Change a member's role or commission rate."""
    return MemberResponse.model_validate(members.update_member(member, member_id, body))


@blueprint.operation("DELETE", "/members/<uuid:member_id>", Access.MANAGER)
def remove_member(member: Member, member_id: UUID, query: MemberRemovalQuery) -> None:
    """Remove a member, and reassign their leads, open tasks and appointments."""
    removal.remove_member(member, member_id, query.to_member_id)
