"""A member's writes to one lead."""

from uuid import UUID

from sunporch.leads.access import LeadNotFoundError, can_access_lead, find_known_leads, get_lead
from sunporch.leads.alerts import notify_colleague_merge, notify_owner
from sunporch.leads.drafts import LeadDraft
from sunporch.leads.editing import edit_lead
from sunporch.leads.intake import IntakeResult, create_or_merge_lead
from sunporch.leads.models import Lead
from sunporch.leads.owners import resolve_new_owner
from sunporch.leads.reassignment import change_owner
from sunporch.leads.schemas import LeadCreate, LeadCreateResponse, LeadUpdate, StageUpdate
from sunporch.leads.stages import change_stage
from sunporch.messages.channels import Channel
from sunporch.messages.opt_outs import store_opt_outs
from sunporch.notifications.models import NotificationKind
from sunporch.teams.models import Member


def create_lead(member: Member, body: LeadCreate) -> IntakeResult:
    known_leads = find_known_leads(member.team_id, [body.id])
    if lead := known_leads.get(body.id):
        return IntakeResult(lead, merged=lead.id != body.id)
    if body.id in known_leads:
        raise LeadNotFoundError(member.team_id, body.id)

    owner = resolve_new_owner(member, body.owner_id, field_name="ownerId")
    store_declared_opt_outs(member.team_id, body)
    values = body.model_dump(exclude={"owner_id", "opted_out_sms", "opted_out_email"})
    draft = LeadDraft(owner_id=owner.id, **values)
    result = create_or_merge_lead(member.team_id, draft, actor_id=member.id)

    if result.merged and result.lead.owner_id != member.id:
        notify_colleague_merge(member, result.lead, body.address)
    elif result.lead.owner_id != member.id:
        notify_owner(result.lead, f"New lead from {member.display_name}", NotificationKind.NEW_LEAD)
    return result


def store_declared_opt_outs(team_id: UUID, body: LeadCreate) -> None:
    if body.phone and body.opted_out_sms:
        store_opt_outs(team_id, Channel.SMS, [body.phone])
    if body.email and body.opted_out_email:
        store_opt_outs(team_id, Channel.EMAIL, [body.email])


def build_intake_response(member: Member, result: IntakeResult | None) -> LeadCreateResponse:
    """Reveal only the owner's name for a lead that `member` may not see."""
    if result is None:
        return LeadCreateResponse()
    lead = result.lead
    return LeadCreateResponse(
        lead=lead if can_access_lead(member, lead) else None,
        merged=result.merged,
        owner_name=lead.owner.display_name if lead.owner_id != member.id else None,
    )


def update_lead(member: Member, lead_id: UUID, body: LeadUpdate) -> Lead:
    lead = get_lead(member, lead_id)
    details = body.get_changes(exclude={"updated_at", "stage", "lost_reason", "owner_id"})
    edit_lead(lead, details, member.id, body.updated_at)
    if body.stage:
        change_stage(
            lead, body.stage, actor_id=member.id, at=body.updated_at, lost_reason=body.lost_reason
        )
    if body.owner_id:
        change_owner(member, lead, resolve_new_owner(member, body.owner_id, field_name="ownerId"))
    return lead


def update_stage(member: Member, lead_id: UUID, body: StageUpdate) -> Lead:
    lead = get_lead(member, lead_id)
    change_stage(
        lead, body.stage, actor_id=member.id, at=body.updated_at, lost_reason=body.lost_reason
    )
    return lead
