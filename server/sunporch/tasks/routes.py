from uuid import UUID

from sunporch.api.pagination import Page
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.leads.attachments import AttachmentQuery
from sunporch.tasks import service
from sunporch.tasks.schemas import TaskCreate, TaskResponse, TaskUpdate
from sunporch.teams.models import Member

blueprint = ApiBlueprint("tasks", __name__)


@blueprint.operation("GET", "/tasks", Access.MEMBER)
def list_tasks(member: Member, query: AttachmentQuery) -> Page[TaskResponse]:
    """List open and completed tasks, earliest due first."""
    return Page[TaskResponse].model_validate(service.list_tasks(member, query))


@blueprint.operation("POST", "/tasks", Access.MEMBER, status=201)
def create_task(member: Member, body: TaskCreate) -> TaskResponse:
    """Create a task for the lead's owner, or for `assigneeId` if it has no lead."""
    return TaskResponse.model_validate(service.create_task(member, body))


@blueprint.operation("GET", "/tasks/<uuid:task_id>", Access.MEMBER)
def get_task(member: Member, task_id: UUID) -> TaskResponse:
    """Return one task."""
    return TaskResponse.model_validate(service.get_task(member, task_id))


@blueprint.operation("PATCH", "/tasks/<uuid:task_id>", Access.MEMBER)
def update_task(member: Member, task_id: UUID, body: TaskUpdate) -> TaskResponse:
    """Edit, complete or reopen a task. The later `updatedAt` wins each field."""
    return TaskResponse.model_validate(service.update_task(member, task_id, body))


@blueprint.operation("DELETE", "/tasks/<uuid:task_id>", Access.MEMBER)
def delete_task(member: Member, task_id: UUID) -> None:
    """Delete a task."""
    service.delete_task(member, task_id)
