from uuid import UUID

from sqlalchemy import update

from sunporch.appointments.models import Appointment
from sunporch.database import db
from sunporch.knocks.models import Knock
from sunporch.leads.access import get_lead
from sunporch.leads.models import Lead, LeadAlias
from sunporch.notifications.models import Notification
from sunporch.sync.models import RecordType
from sunporch.sync.tombstones import add_tombstones_where
from sunporch.sync.versioning import lock_team
from sunporch.tasks.models import Task
from sunporch.teams.models import Member


def delete_lead(member: Member, lead_id: UUID, *, follow_alias: bool) -> None:
    """Foreign keys delete its appointments, tasks, enrollments, messages, alerts and timeline."""
    lead = get_lead(member, lead_id)
    if lead.id != lead_id and not follow_alias:
        return
    for record_type, member_column, lead_column in (
        (RecordType.LEAD, Lead.owner_id, Lead.id),
        (RecordType.APPOINTMENT, Appointment.rep_id, Appointment.lead_id),
        (RecordType.TASK, Task.assignee_id, Task.lead_id),
        (RecordType.NOTIFICATION, Notification.recipient_id, Notification.lead_id),
    ):
        add_tombstones_where(lead.team_id, record_type, member_column, lead_column == lead.id)
    db.session.execute(
        update(Knock)
        .filter_by(lead_id=lead.id)
        .values(lead_id=None, sync_version=lock_team(lead.team_id))
    )
    # The alias keeps the id in use, so that a queued create cannot restore the lead.
    db.session.add(LeadAlias(id=lead.id, team_id=lead.team_id))
    db.session.delete(lead)
