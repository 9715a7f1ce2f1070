from uuid import UUID

from sunporch.api.pagination import Page
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.leads import access, deletion, queries, reassignment, service
from sunporch.leads.schemas import (
    LeadCreate,
    LeadCreateResponse,
    LeadDeleteQuery,
    LeadQuery,
    LeadResponse,
    LeadUpdate,
    PipelineQuery,
    PipelineResponse,
    ReassignmentRequest,
    ReassignmentResponse,
    StageUpdate,
)
from sunporch.teams.models import Member

blueprint = ApiBlueprint("leads", __name__)


@blueprint.operation("GET", "/pipeline", Access.MEMBER)
def get_pipeline(member: Member, query: PipelineQuery) -> PipelineResponse:
    """Get each stage's totals and its first 20 leads."""
    return queries.get_pipeline(member, query)


@blueprint.operation("GET", "/leads", Access.MEMBER)
def list_leads(member: Member, query: LeadQuery) -> Page[LeadResponse]:
    """List or search leads, most recently moved first."""
    return Page[LeadResponse].model_validate(queries.list_leads(member, query))


@blueprint.operation("POST", "/leads", Access.MEMBER, status=201)
def create_lead(member: Member, body: LeadCreate) -> LeadCreateResponse:
    """Create a lead, or merge it into the team's lead with the same address or phone."""
    return service.build_intake_response(member, service.create_lead(member, body))


@blueprint.operation("GET", "/leads/<uuid:lead_id>", Access.MEMBER)
def get_lead(member: Member, lead_id: UUID) -> LeadResponse:
    """Get a lead by its id, or by an id that merged into it."""
    return LeadResponse.model_validate(access.get_lead(member, lead_id))


@blueprint.operation("PATCH", "/leads/<uuid:lead_id>", Access.MEMBER)
def update_lead(member: Member, lead_id: UUID, body: LeadUpdate) -> LeadResponse:
    """Edit a lead. Each field keeps the write with the latest `updatedAt`."""
    return LeadResponse.model_validate(service.update_lead(member, lead_id, body))


@blueprint.operation("PATCH", "/leads/<uuid:lead_id>/stage", Access.MEMBER)
def update_lead_stage(member: Member, lead_id: UUID, body: StageUpdate) -> LeadResponse:
    """Move a lead to another stage."""
    return LeadResponse.model_validate(service.update_stage(member, lead_id, body))


@blueprint.operation("DELETE", "/leads/<uuid:lead_id>", Access.MEMBER)
def delete_lead(member: Member, lead_id: UUID, query: LeadDeleteQuery) -> None:
    """Delete a lead with its appointments, tasks and messages. Its knocks and calls stay."""
    deletion.delete_lead(member, lead_id, follow_alias=query.follow_alias)


@blueprint.operation("POST", "/leads/<uuid:lead_id>/reassign", Access.MANAGER)
def reassign_lead(member: Member, lead_id: UUID, body: ReassignmentRequest) -> LeadResponse:
    """Reassign a lead, with its appointments and tasks, to another member."""
    lead = reassignment.reassign_lead(member, lead_id, body.to_member_id)
    return LeadResponse.model_validate(lead)


@blueprint.operation("POST", "/members/<uuid:member_id>/reassign", Access.MANAGER)
def reassign_member_leads(
    member: Member, member_id: UUID, body: ReassignmentRequest
) -> ReassignmentResponse:
    """Reassign all of a member's leads, with their appointments and tasks, to another member."""
    lead_count = reassignment.reassign_member_leads(member, member_id, body.to_member_id)
    return ReassignmentResponse(lead_count=lead_count)
