"""Validation of the member whom a request names as the new owner of a lead or task."""

from uuid import UUID

from sunporch.database import get_team_record
from sunporch.errors import InvalidFieldError
from sunporch.teams.models import Member
from sunporch.teams.scope import require_manager


def get_new_owner(team_id: UUID, member_id: UUID, *, field_name: str) -> Member:
    member = get_team_record(Member, team_id, member_id, label="teammate")
    if not member.active:
        raise InvalidFieldError(
            field_name,
            "Choose someone who is still on the team.",
            detail=f"{field_name} must be an active member, got {member_id}",
        )
    return member


def resolve_new_owner(actor: Member, member_id: UUID | None, *, field_name: str) -> Member:
    """Default to `actor`. Only a manager may name another member."""
    if member_id is None or member_id == actor.id:
        return actor
    require_manager(actor)
    return get_new_owner(actor.team_id, member_id, field_name=field_name)
