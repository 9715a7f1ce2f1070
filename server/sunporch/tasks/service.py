from datetime import datetime
from typing import Literal
from uuid import UUID

from sunporch.api.pagination import RecordPage, fetch_page
from sunporch.database import db, find_team_record, get_team_record
from sunporch.leads.access import get_lead_for_attachment
from sunporch.leads.attachments import (
    AttachmentQuery,
    require_attachment_access,
    select_attachments,
)
from sunporch.leads.models import Lead
from sunporch.sync.models import RecordType
from sunporch.sync.tombstones import add_tombstone
from sunporch.tasks.models import Task
from sunporch.tasks.schemas import TaskCreate, TaskUpdate
from sunporch.teams.models import Member
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry


def get_task(member: Member, task_id: UUID) -> Task:
    task = get_team_record(Task, member.team_id, task_id, label="task")
    require_attachment_access(member, task.assignee_id, label="task")
    return task


def list_tasks(member: Member, query: AttachmentQuery) -> RecordPage[Task]:
    statement = select_attachments(Task, Task.assignee_id, member, query)
    return fetch_page(statement, Task.due_at, query, descending=False)


def create_task(member: Member, body: TaskCreate) -> Task:
    if find_team_record(Task, member.team_id, body.id):
        return get_task(member, body.id)
    lead = get_lead_for_attachment(member, body.lead_id, "a task") if body.lead_id else None
    task = Task(
        id=body.id,
        team_id=member.team_id,
        lead=lead,
        assignee_id=lead.owner_id if lead else member.id,
        title=body.title,
        due_at=body.due_at,
        created_at=body.created_at,
    )
    db.session.add(task)
    record_action(task, "created", member.id, body.created_at)
    db.session.flush()
    return task


def create_lead_task(lead: Lead, title: str, note: str = "") -> Task:
    """Give the lead's owner a task that is due now. Its cause is already on the timeline."""
    task = Task(team_id=lead.team_id, lead=lead, assignee_id=lead.owner_id, title=title, note=note)
    db.session.add(task)
    return task


def update_task(member: Member, task_id: UUID, body: TaskUpdate) -> Task:
    task = get_task(member, task_id)
    was_open = task.completed_at is None
    for field_name, value in body.get_changes(exclude={"updated_at"}).items():
        if task.claim_field(field_name, body.updated_at):
            setattr(task, field_name, value)
    if was_open and task.completed_at:
        record_action(task, "completed", member.id, task.completed_at)
    return task


def delete_task(member: Member, task_id: UUID) -> None:
    task = get_task(member, task_id)
    add_tombstone(RecordType.TASK, task, task.assignee_id)
    db.session.delete(task)


def record_action(
    task: Task, action: Literal["created", "completed"], actor_id: UUID, at: datetime
) -> None:
    if task.lead:
        payload = {"taskId": task.id, "action": action, "title": task.title}
        add_timeline_entry(task.lead, TimelineEntryType.TASK, payload, actor_id=actor_id, at=at)
