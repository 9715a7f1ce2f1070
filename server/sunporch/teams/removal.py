"""The end of a membership: removal by a manager, or the member's own departure."""

from uuid import UUID

from sqlalchemy import delete

from sunporch.auth.sessions import log_out_all_devices
from sunporch.database import db
from sunporch.errors import InvalidFieldError, InvalidInputError
from sunporch.leads.owners import get_new_owner
from sunporch.leads.reassignment import reassign_member_records
from sunporch.teams.members import find_other_manager, get_active_member
from sunporch.teams.models import Member, Role, Team
from sunporch.teams.scope import require_manager


class LastManagerError(InvalidInputError):
    code = "last_manager"

    def __init__(self) -> None:
        super().__init__(
            "You’re the only manager. Make someone else a manager, or delete the team.",
            detail="The last manager can leave only with successorId or deleteTeam=true",
        )


def remove_member(manager: Member, member_id: UUID, to_member_id: UUID) -> None:
    member = get_active_member(manager.team_id, member_id)
    if find_other_manager(member) is None:
        raise LastManagerError()
    new_owner = get_other_owner(member, to_member_id, field_name="toMemberId")
    deactivate_member(member, new_owner, actor=manager)


def leave_team(member: Member, successor_id: UUID | None, *, may_delete_team: bool) -> None:
    """Transfer the member's records to a manager, or delete the team if none would remain."""
    manager = (
        promote_successor(member, successor_id) if successor_id else find_other_manager(member)
    )
    if manager:
        deactivate_member(member, manager, actor=member)
    elif may_delete_team:
        db.session.execute(delete(Team).filter_by(id=member.team_id))
    else:
        raise LastManagerError()


def promote_successor(manager: Member, successor_id: UUID) -> Member:
    require_manager(manager)
    successor = get_other_owner(manager, successor_id, field_name="successorId")
    successor.role = Role.MANAGER
    return successor


def get_other_owner(member: Member, owner_id: UUID, *, field_name: str) -> Member:
    if owner_id == member.id:
        raise InvalidFieldError(
            field_name,
            "Choose someone else to take the leads.",
            detail=f"{field_name} must not be the departing member {member.id}",
        )
    return get_new_owner(member.team_id, owner_id, field_name=field_name)


def deactivate_member(member: Member, new_owner: Member, *, actor: Member) -> None:
    reassign_member_records(actor, member, new_owner)
    member.active = False
    log_out_all_devices(member)
