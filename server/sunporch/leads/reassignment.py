"""Transfer of leads, with their appointments and tasks, to another member."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import InstrumentedAttribute

from sunporch.appointments.models import Appointment
from sunporch.clock import get_current_time
from sunporch.database import db, get_team_record
from sunporch.errors import InvalidFieldError
from sunporch.leads.access import get_lead
from sunporch.leads.alerts import notify_reassignment
from sunporch.leads.models import Lead
from sunporch.leads.owners import get_new_owner
from sunporch.sync.models import RecordType
from sunporch.sync.tombstones import add_tombstones_where
from sunporch.sync.versioning import lock_team
from sunporch.tasks.models import Task
from sunporch.teams.models import Member
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entries_where


def reassign_lead(actor: Member, lead_id: UUID, to_member_id: UUID) -> Lead:
    lead = get_lead(actor, lead_id)
    change_owner(actor, lead, get_new_owner(actor.team_id, to_member_id, field_name="toMemberId"))
    return lead


def change_owner(actor: Member, lead: Lead, to_member: Member) -> None:
    from_member = lead.owner
    if to_member != from_member:
        transfer_leads(actor, from_member, to_member, Lead.id == lead.id)
        notify_reassignment(from_member, to_member, 1, lead)


def reassign_member_leads(actor: Member, from_member_id: UUID, to_member_id: UUID) -> int:
    from_member = get_team_record(Member, actor.team_id, from_member_id, label="teammate")
    to_member = get_new_owner(actor.team_id, to_member_id, field_name="toMemberId")
    if to_member == from_member:
        raise InvalidFieldError(
            "toMemberId",
            "Choose a different teammate.",
            detail=f"toMemberId must differ from the current owner, got {to_member_id}",
        )
    return reassign_leads(actor, from_member, to_member)


def reassign_member_records(actor: Member, from_member: Member, to_member: Member) -> int:
    """Transfer a departing member's leads and open tasks. Return the lead count."""
    # `reassign_leads` transfers the tasks of leads. A second transfer would address a tombstone
    # for each of them to `to_member`.
    is_open_task = (Task.assignee_id == from_member.id) & Task.completed_at.is_(None)
    condition = is_open_task & Task.lead_id.is_(None)
    transfer_records(RecordType.TASK, Task.assignee_id, condition, to_member)
    return reassign_leads(actor, from_member, to_member)


def reassign_leads(actor: Member, from_member: Member, to_member: Member) -> int:
    is_owned = Lead.owner_id == from_member.id
    lead_count = db.session.scalars(select(func.count()).where(is_owned)).one()
    if lead_count:
        transfer_leads(actor, from_member, to_member, is_owned)
        notify_reassignment(from_member, to_member, lead_count)
    return lead_count


def transfer_leads(
    actor: Member, from_member: Member, to_member: Member, condition: ColumnElement[bool]
) -> None:
    payload = {"fromMemberId": from_member.id, "toMemberId": to_member.id}
    add_timeline_entries_where(condition, TimelineEntryType.REASSIGNMENT, payload, actor.id)
    lead_ids = select(Lead.id).where(condition)
    transfer_records(
        RecordType.APPOINTMENT, Appointment.rep_id, Appointment.lead_id.in_(lead_ids), to_member
    )
    transfer_records(RecordType.TASK, Task.assignee_id, Task.lead_id.in_(lead_ids), to_member)
    # The leads are updated last, because `condition` may test their owner.
    transfer_records(RecordType.LEAD, Lead.owner_id, condition, to_member)


def transfer_records(
    record_type: RecordType,
    member_column: InstrumentedAttribute[UUID],
    condition: ColumnElement[bool],
    to_member: Member,
) -> None:
    add_tombstones_where(to_member.team_id, record_type, member_column, condition)
    values = {
        member_column.key: to_member.id,
        "updated_at": get_current_time(),
        "sync_version": lock_team(to_member.team_id),
    }
    db.session.execute(update(member_column.parent.entity).where(condition).values(values))
