from sunporch.api.pagination import Page, PageQuery
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.notifications import service
from sunporch.notifications.schemas import NotificationReadRequest, NotificationResponse
from sunporch.teams.models import Member

blueprint = ApiBlueprint("notifications", __name__)


@blueprint.operation("GET", "/notifications", Access.MEMBER)
def list_notifications(member: Member, query: PageQuery) -> Page[NotificationResponse]:
    """List the caller's alerts, newest first."""
    return Page[NotificationResponse].model_validate(service.list_notifications(member, query))


@blueprint.operation("POST", "/notifications/read", Access.MEMBER)
def mark_notifications_read(member: Member, body: NotificationReadRequest) -> None:
    """Mark the caller's alerts as read. Ids of other records are ignored."""
    service.mark_notifications_read(member, body.ids)
