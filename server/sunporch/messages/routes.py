from uuid import UUID

from flask import Response, render_template

from sunporch.api.pagination import Page, PageQuery
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.messages import service
from sunporch.messages.inbound_email import receive_email
from sunporch.messages.inbound_sms import receive_sms
from sunporch.messages.outcomes import record_receipt
from sunporch.messages.schemas import EmailReceivedEvent, MessageResponse, SmsEvent, TextCreate
from sunporch.messages.unsubscribe import Subscription, cancel_subscription, find_subscription
from sunporch.teams.models import Member

blueprint = ApiBlueprint("messages", __name__)


@blueprint.operation("GET", "/leads/<uuid:lead_id>/messages", Access.MEMBER)
def list_messages(member: Member, lead_id: UUID, query: PageQuery) -> Page[MessageResponse]:
    """List a lead's texts and emails, newest first."""
    return Page[MessageResponse].model_validate(service.list_messages(member, lead_id, query))


@blueprint.operation("POST", "/leads/<uuid:lead_id>/messages", Access.MEMBER, status=201)
def send_text(member: Member, lead_id: UUID, body: TextCreate) -> MessageResponse:
    """Text a lead. The worker makes one attempt, within seconds."""
    return MessageResponse.model_validate(service.queue_text(member, lead_id, body))


@blueprint.operation("POST", "/webhooks/sms", Access.GATEWAY)
def handle_sms_event(body: SmsEvent) -> None:
    """Receive a homeowner's text or a delivery receipt."""
    event = body.root
    if event.type == "sms.received":
        receive_sms(event.data)
    else:
        record_receipt(event.data)


@blueprint.operation("POST", "/webhooks/email", Access.GATEWAY)
def handle_email_event(body: EmailReceivedEvent) -> None:
    """Receive a homeowner's reply to an email."""
    receive_email(body.data)


@blueprint.operation("GET", "/unsubscribe/<token>", Access.PUBLIC, media_type="text/html")
def show_unsubscribe_page(token: str) -> Response:
    """Ask for confirmation. GET changes nothing, because mail scanners follow links."""
    return render_unsubscribe_page(find_subscription(token))


@blueprint.operation("POST", "/unsubscribe/<token>", Access.PUBLIC, media_type="text/html")
def unsubscribe_email(token: str) -> Response:
    """Opt out of a team's emails. This is also the RFC 8058 one-click target."""
    return render_unsubscribe_page(cancel_subscription(token))


def render_unsubscribe_page(subscription: Subscription | None) -> Response:
    html = render_template("unsubscribe.html", subscription=subscription)
    return Response(html, status=200 if subscription else 404)
