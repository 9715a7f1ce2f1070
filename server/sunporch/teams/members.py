"""Finding, adding and editing members."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import joinedload

from sunporch.api.pagination import PageQuery, RecordPage, fetch_page
from sunporch.auth.models import AuthSession, User
from sunporch.database import assign_attributes, db, get_team_record
from sunporch.errors import InvalidFieldError, NotFoundError
from sunporch.teams.models import Member, Role, Team
from sunporch.teams.schemas import MemberUpdate, ProfileUpdate


def list_members(manager: Member, query: PageQuery) -> RecordPage[Member]:
    statement = (
        select(Member)
        .filter_by(team_id=manager.team_id, active=True)
        .options(joinedload(Member.user))
    )
    return fetch_page(statement, Member.created_at, query, descending=False)


def get_active_member(team_id: UUID, member_id: UUID) -> Member:
    member = get_team_record(Member, team_id, member_id, label="teammate")
    if not member.active:
        raise NotFoundError(
            "That person is no longer on the team.", detail=f"Member {member_id} is not active"
        )
    return member


def find_longest_serving_teammate(
    member: Member, *conditions: ColumnElement[bool]
) -> Member | None:
    return db.session.scalar(
        select(Member)
        .where(Member.team_id == member.team_id, Member.id != member.id, Member.active, *conditions)
        .order_by(Member.created_at, Member.id)
        .limit(1)
    )


def find_other_manager(member: Member) -> Member | None:
    return find_longest_serving_teammate(member, Member.role == Role.MANAGER)


def add_member(team: Team, user: User, role: Role, display_name: str) -> Member:
    """If `user` was on `team` before, reactivate that member, with its knocks and commission."""
    former_member = db.session.scalar(select(Member).filter_by(team_id=team.id, user_id=user.id))
    member = former_member or Member(team_id=team.id, user_id=user.id)
    member.role = role
    member.display_name = display_name
    member.active = True
    db.session.add(member)
    db.session.flush()
    return member


def update_member(manager: Member, member_id: UUID, body: MemberUpdate) -> Member:
    member = get_active_member(manager.team_id, member_id)
    if body.role == Role.REP and find_other_manager(member) is None:
        raise InvalidFieldError(
            "role",
            "A team needs a manager. Make someone else a manager first.",
            detail=f"role cannot be rep, because member {member_id} is the last manager",
        )
    assign_attributes(member, body.get_changes())
    return member


def update_profile(member: Member, auth_session: AuthSession, body: ProfileUpdate) -> None:
    assign_attributes(member, body.get_changes())
    if member.work_start >= member.work_end:
        raise InvalidFieldError(
            "workEnd",
            "Choose an end time after the start time.",
            detail=f"workEnd must be after workStart {member.work_start}, got {member.work_end}",
        )
    if body.push_token:
        auth_session.push_token = body.push_token
        # After an offline sign-out, the device's previous member may still have this token.
        db.session.execute(
            update(Member)
            .where(Member.push_token == body.push_token, Member.id != member.id)
            .values(push_token=None)
        )
