"""The member filter of lists, aggregates and exports."""

from enum import StrEnum
from uuid import UUID

from sunporch.api.schemas import RequestSchema
from sunporch.database import get_team_record
from sunporch.errors import ForbiddenError
from sunporch.teams.models import Member


class Scope(StrEnum):
    OWN = "own"
    TEAM = "team"


class ScopeQuery(RequestSchema):
    scope: Scope = Scope.OWN
    member_id: UUID | None = None
    """Limits the result to one member, whatever `scope` is."""


def require_manager(member: Member) -> None:
    if not member.is_manager:
        raise ForbiddenError(
            "Only a manager can do that.", detail=f"role must be manager, got {member.role}"
        )


def resolve_scope(member: Member, query: ScopeQuery) -> UUID | None:
    """Return the id of the member to filter by, or None for the whole team."""
    if query.member_id == member.id or (query.member_id is None and query.scope == Scope.OWN):
        return member.id
    require_manager(member)
    if query.member_id is None:
        return None
    return get_team_record(Member, member.team_id, query.member_id, label="teammate").id
