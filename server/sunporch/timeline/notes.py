from uuid import UUID

from sunporch.database import db, find_team_record
from sunporch.errors import ForbiddenError
from sunporch.leads.access import get_lead_for_attachment
from sunporch.teams.models import Member
from sunporch.timeline.models import TimelineEntry, TimelineEntryType
from sunporch.timeline.schemas import NoteCreate
from sunporch.timeline.service import add_timeline_entry


def create_note(member: Member, lead_id: UUID, body: NoteCreate) -> TimelineEntry:
    if entry := find_team_record(TimelineEntry, member.team_id, body.id):
        if (entry.type, entry.actor_id) != (TimelineEntryType.NOTE, member.id):
            raise ForbiddenError(
                "That note is a teammate’s.",
                detail=f"Timeline entry {body.id} is not a note by member {member.id}",
            )
        return entry

    entry = add_timeline_entry(
        get_lead_for_attachment(member, lead_id, "a note"),
        TimelineEntryType.NOTE,
        {"body": body.body},
        actor_id=member.id,
        at=body.created_at,
        entry_id=body.id,
    )
    db.session.flush()
    return entry
