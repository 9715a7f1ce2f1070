"""The tasks that messages create. A lead has at most one open task of each kind."""

from datetime import datetime

from sqlalchemy import select

from sunporch.database import db
from sunporch.leads.models import Lead
from sunporch.messages.channels import Channel
from sunporch.tasks.models import Task
from sunporch.tasks.service import create_lead_task

# A member can edit a task's title but not its note, so the note identifies the kind.
REPLY_NOTE = "They wrote back"
REJECTION_NOTES = {
    Channel.SMS: "A text couldn’t be delivered",
    Channel.EMAIL: "An email couldn’t be delivered",
}
ADDRESS_LABELS = {Channel.SMS: "phone number", Channel.EMAIL: "email address"}


def find_open_task(lead: Lead, note: str) -> Task | None:
    return db.session.scalar(select(Task).filter_by(lead_id=lead.id, note=note, completed_at=None))


def create_rejection_task(lead: Lead, channel: Channel) -> None:
    note = REJECTION_NOTES[channel]
    if not find_open_task(lead, note):
        create_lead_task(lead, f"Check the {ADDRESS_LABELS[channel]} for {lead.display_name}", note)


def create_reply_task(lead: Lead) -> None:
    if not find_open_task(lead, REPLY_NOTE):
        create_lead_task(lead, f"Reply to {lead.display_name}", REPLY_NOTE)


def complete_reply_task(lead: Lead, now: datetime) -> None:
    if task := find_open_task(lead, REPLY_NOTE):
        task.completed_at = task.updated_at = now
