from uuid import UUID

from sunporch.api.pagination import Page
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.knocks import history, service
from sunporch.knocks.schemas import (
    DoorHistoryQuery,
    DoorHistoryResponse,
    KnockCreate,
    KnockCreateResponse,
    KnockQuery,
    KnockResponse,
)
from sunporch.teams.models import Member

blueprint = ApiBlueprint("knocks", __name__)


@blueprint.operation("GET", "/knocks", Access.MEMBER)
def list_knocks(member: Member, query: KnockQuery) -> Page[KnockResponse]:
    """List knocks, newest first."""
    return Page[KnockResponse].model_validate(service.list_knocks(member, query))


@blueprint.operation("POST", "/knocks", Access.MEMBER, status=201)
def create_knock(member: Member, body: KnockCreate) -> KnockCreateResponse:
    """Log a knock. An answered door also creates a lead, or merges into an existing one."""
    return service.create_knock(member, body)


@blueprint.operation("DELETE", "/knocks/<uuid:knock_id>", Access.MEMBER)
def delete_knock(member: Member, knock_id: UUID) -> None:
    """Undo a Not home knock."""
    service.delete_knock(member, knock_id)


@blueprint.operation("GET", "/door-history", Access.MEMBER)
def get_door_history(member: Member, query: DoorHistoryQuery) -> DoorHistoryResponse:
    """Get the team's last knock at an address, its lead and its do-not-knock status."""
    return history.get_door_history(member, query.address)
