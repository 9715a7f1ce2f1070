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
from sunporch.leads.editing import record_edit
from sunporch.leads.models import Lead
from sunporch.leads.owners import resolve_new_owner
from sunporch.sync.models import RecordType
from sunporch.sync.tombstones import add_tombstone
from sunporch.tasks.due_times import compute_default_due_time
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
    assignee = (
        lead.owner if lead else resolve_new_owner(member, body.assignee_id, field_name="assigneeId")
    )
    task = Task(
        id=body.id,
        team_id=member.team_id,
        lead=lead,
        assignee_id=assignee.id,
        title=body.title,
        due_at=body.due_at or compute_default_due_time(assignee),
        created_at=body.created_at,
    )
    db.session.add(task)
    record_action(task, "created", member.id, body.created_at)
    db.session.flush()
    return task


def create_automatic_task(
    assignee: Member, title: str, note: str, *, lead: Lead | None = None
) -> Task:
    """Create a task for an event that the timeline or the call log already records."""
    task = Task(
        team_id=assignee.team_id,
        lead=lead,
        assignee_id=assignee.id,
        title=title,
        note=note,
        due_at=compute_default_due_time(assignee),
    )
    db.session.add(task)
    return task


def create_lead_task(lead: Lead, title: str, note: str) -> Task:
    return create_automatic_task(lead.owner, title, note, lead=lead)


def update_task(member: Member, task_id: UUID, body: TaskUpdate) -> Task:
    task = get_task(member, task_id)
    was_open = task.completed_at is None
    result = task.apply_write(body.get_changes(exclude={"updated_at"}), body.updated_at)
    if was_open and task.completed_at:
        record_action(task, "completed", member.id, task.completed_at)
    if task.lead and result.superseded_changes:
        changes = {"title": task.title} | result.superseded_changes
        record_edit(task.lead, changes, member.id, body.updated_at, is_superseded=True)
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
