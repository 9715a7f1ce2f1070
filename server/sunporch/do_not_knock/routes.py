from uuid import UUID

from sunporch.api.pagination import Page, PageQuery
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.do_not_knock import service
from sunporch.do_not_knock.schemas import (
    DoNotKnockAddressCreate,
    DoNotKnockAddressResponse,
    DoNotKnockBulkCreate,
    DoNotKnockBulkResponse,
)
from sunporch.teams.models import Member

blueprint = ApiBlueprint("do_not_knock", __name__)


@blueprint.operation("GET", "/do-not-knock", Access.MEMBER)
def list_do_not_knock_addresses(
    member: Member, query: PageQuery
) -> Page[DoNotKnockAddressResponse]:
    """List the team's do-not-knock addresses, newest first."""
    return Page[DoNotKnockAddressResponse].model_validate(service.list_addresses(member, query))


@blueprint.operation("POST", "/do-not-knock", Access.MEMBER, status=201)
def create_do_not_knock_address(
    member: Member, body: DoNotKnockAddressCreate
) -> DoNotKnockAddressResponse:
    """Add a door to the list. A door that is already listed returns the existing record."""
    return DoNotKnockAddressResponse.model_validate(service.create_address(member, body))


@blueprint.operation("POST", "/do-not-knock/bulk", Access.MANAGER)
def create_do_not_knock_addresses(
    member: Member, body: DoNotKnockBulkCreate
) -> DoNotKnockBulkResponse:
    """Add a pasted list of addresses."""
    return service.create_addresses(member, body)


@blueprint.operation("DELETE", "/do-not-knock/<uuid:address_id>", Access.MANAGER)
def delete_do_not_knock_address(member: Member, address_id: UUID) -> None:
    """Remove an address from the list."""
    service.delete_address(member, address_id)
