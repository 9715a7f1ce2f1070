from uuid import UUID

from sunporch.api.pagination import Page
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.calls import configuration, service, webhooks
from sunporch.calls.events import CallEvent
from sunporch.calls.schemas import (
    AgentReplyResponse,
    CallAgentResponse,
    CallAgentUpdate,
    CallQuery,
    CallResponse,
    CallSimulationRequest,
    CallSimulationResponse,
    LineListResponse,
)
from sunporch.teams.models import Member

blueprint = ApiBlueprint("calls", __name__)


@blueprint.operation("GET", "/call-agent", Access.MANAGER)
def get_call_agent(member: Member) -> CallAgentResponse:
    """Get the call agent's configuration, or the defaults if none is saved."""
    return CallAgentResponse.model_validate(configuration.get_config(member.team))


@blueprint.operation(
    "PUT", "/call-agent", Access.MANAGER, precondition=configuration.verify_line_number
)
def update_call_agent(member: Member, body: CallAgentUpdate) -> CallAgentResponse:
    """Replace the call agent's configuration."""
    return CallAgentResponse.model_validate(configuration.update_config(member.team, body))


@blueprint.operation("GET", "/call-agent/lines", Access.MANAGER)
def list_lines(member: Member) -> LineListResponse:
    """List the phone numbers that the gateway assigned to the team."""
    return LineListResponse(line_numbers=configuration.list_line_numbers(member.team))


@blueprint.operation("POST", "/call-agent/simulate", Access.MANAGER, read_only=True)
def simulate_call(member: Member, body: CallSimulationRequest) -> CallSimulationResponse:
    """Hold a conversation with a draft configuration. Nothing is saved."""
    return CallSimulationResponse.model_validate(configuration.simulate_call(member.team, body))


@blueprint.operation("GET", "/calls", Access.MANAGER)
def list_calls(member: Member, query: CallQuery) -> Page[CallResponse]:
    """List the team's inbound calls, newest first."""
    return Page[CallResponse].model_validate(service.list_calls(member, query))


@blueprint.operation("GET", "/calls/<uuid:call_id>", Access.MEMBER)
def get_call(member: Member, call_id: UUID) -> CallResponse:
    """Get a call, as a manager or as the owner of its lead."""
    return CallResponse.model_validate(service.get_call(member, call_id))


@blueprint.operation("POST", "/webhooks/calls", Access.GATEWAY)
def receive_call_event(body: CallEvent) -> AgentReplyResponse:
    """Take one event of a call and return what the agent says and does next."""
    return webhooks.handle_call_event(body.root)
