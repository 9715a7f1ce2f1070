from uuid import UUID

from flask import Response, render_template

from sunporch.api.pagination import Page, PageQuery
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.invites import service
from sunporch.invites.schemas import (
    InviteCreate,
    InvitePreviewRequest,
    InvitePreviewResponse,
    InviteResponse,
)
from sunporch.teams.models import Member

blueprint = ApiBlueprint("invites", __name__)


@blueprint.operation("GET", "/invites", Access.MANAGER)
def list_invites(member: Member, query: PageQuery) -> Page[InviteResponse]:
    """List the team's pending and expired invites, newest first."""
    return Page[InviteResponse].model_validate(service.list_invites(member, query))


@blueprint.operation("POST", "/invites", Access.MANAGER, status=201)
def create_invite(member: Member, body: InviteCreate) -> InviteResponse:
    """Email a link that joins the team as a rep."""
    return InviteResponse.model_validate(service.create_invite(member, body))


@blueprint.operation("POST", "/invites/<uuid:invite_id>/resend", Access.MANAGER)
def resend_invite(member: Member, invite_id: UUID) -> InviteResponse:
    """Email a new link, which replaces the previous one and restarts the expiry."""
    return InviteResponse.model_validate(service.resend_invite(member, invite_id))


@blueprint.operation("DELETE", "/invites/<uuid:invite_id>", Access.MANAGER)
def revoke_invite(member: Member, invite_id: UUID) -> None:
    """Revoke an invite."""
    service.revoke_invite(member, invite_id)


@blueprint.operation("POST", "/invites/preview", Access.PUBLIC, read_only=True)
def preview_invite(body: InvitePreviewRequest) -> InvitePreviewResponse:
    """Get the team and email of an invite, for the sign-up form."""
    return InvitePreviewResponse.model_validate(service.get_valid_invite(body.invite_token))


@blueprint.operation("GET", "/join/<invite_token>", Access.PUBLIC, media_type="text/html")
def render_join_page(invite_token: str) -> Response:
    """Show the page that an invite email links to, which opens the app."""
    invite = service.find_valid_invite(invite_token)
    page = render_template(
        "join.html",
        invite=invite,
        invite_token=invite_token,
        join_url=service.build_join_url(invite_token),
    )
    return Response(page, status=200 if invite else 404)
