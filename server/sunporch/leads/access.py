"""Resolution of a lead id, and who may use the lead."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select, union_all

from sunporch.database import db, find_team_record
from sunporch.errors import ForbiddenError, NotFoundError
from sunporch.leads.alerts import notify_forwarded_attachment
from sunporch.leads.models import Lead, LeadAlias
from sunporch.teams.models import Member

KNOWN_LEAD_IDS = union_all(
    select(Lead.id, Lead.team_id, Lead.id.label("lead_id")),
    select(LeadAlias.id, LeadAlias.team_id, LeadAlias.lead_id),
).subquery()

# The team is checked in Python, so that the primary keys are the planner's only indexes to use.
FIND_KNOWN_LEADS_STATEMENT = (
    select(KNOWN_LEAD_IDS.c.id, KNOWN_LEAD_IDS.c.team_id, Lead)
    .outerjoin_from(KNOWN_LEAD_IDS, Lead, Lead.id == KNOWN_LEAD_IDS.c.lead_id)
    .where(KNOWN_LEAD_IDS.c.id.in_(bindparam("lead_ids")))
)


class LeadNotFoundError(NotFoundError):
    def __init__(self, team_id: UUID, lead_id: UUID) -> None:
        super().__init__(
            "That lead no longer exists.", detail=f"Lead {lead_id} does not exist in team {team_id}"
        )


def find_known_leads(team_id: UUID, lead_ids: Collection[UUID]) -> dict[UUID, Lead | None]:
    """Map each id that was ever used to its lead, through aliases. None marks a deleted lead."""
    rows = db.session.execute(FIND_KNOWN_LEADS_STATEMENT, {"lead_ids": list(lead_ids)})
    return {row.id: row.Lead for row in rows if row.team_id == team_id}


def can_access_lead(member: Member, lead: Lead) -> bool:
    return member.is_manager or lead.owner_id == member.id


def get_lead(member: Member, lead_id: UUID) -> Lead:
    lead = find_known_leads(member.team_id, [lead_id]).get(lead_id)
    if lead is None:
        raise LeadNotFoundError(member.team_id, lead_id)
    if not can_access_lead(member, lead):
        raise ForbiddenError(
            f"That lead belongs to {lead.owner.display_name}.",
            detail=f"Lead {lead_id} is not owned by member {member.id}",
        )
    return lead


def get_lead_for_attachment(member: Member, lead_id: UUID, attachment_name: str) -> Lead:
    """Like `get_lead`, but also accept the member's own id that merged into a colleague's lead.

    Both members are then notified. `attachment_name` is text for them, such as "a task".
    """
    alias = find_team_record(LeadAlias, member.team_id, lead_id)
    if alias and alias.lead and alias.member_id == member.id != alias.lead.owner_id:
        notify_forwarded_attachment(member, alias.lead, attachment_name)
        return alias.lead
    return get_lead(member, lead_id)
