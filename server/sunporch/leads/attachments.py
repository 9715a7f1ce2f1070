"""Access rules shared by appointments and tasks, which belong to the owner of their lead."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute

from sunporch.api.pagination import PageQuery
from sunporch.database import TeamRecordT
from sunporch.errors import ForbiddenError
from sunporch.leads.access import get_lead
from sunporch.teams.models import Member
from sunporch.teams.scope import ScopeQuery, resolve_scope


class AttachmentQuery(ScopeQuery, PageQuery):
    lead_id: UUID | None = None
    """Limits the result to one lead, whatever `scope` and `memberId` are."""


def require_attachment_access(member: Member, owner_id: UUID, *, label: str) -> None:
    """`label` is shown to the user."""
    if not member.is_manager and owner_id != member.id:
        raise ForbiddenError(
            f"That {label} belongs to a teammate.",
            detail=f"The {label} is assigned to member {owner_id}, not to member {member.id}",
        )


def select_attachments(
    model: type[TeamRecordT],
    owner_column: InstrumentedAttribute[UUID],
    member: Member,
    query: AttachmentQuery,
) -> Select[TeamRecordT]:
    if query.lead_id:
        return select(model).filter_by(lead_id=get_lead(member, query.lead_id).id)
    if owner_id := resolve_scope(member, query):
        return select(model).where(owner_column == owner_id)
    return select(model).filter_by(team_id=member.team_id)
