"""The one path by which knocks, forms, calls and imports create leads."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sunporch.database import db
from sunporch.leads.contact import record_consent
from sunporch.leads.credit import update_credit
from sunporch.leads.drafts import LeadDraft
from sunporch.leads.duplicates import DuplicateIndex, LeadMatch, MatchedField
from sunporch.leads.merging import merge_draft
from sunporch.leads.models import Lead, LeadAlias
from sunporch.messages.opt_outs import apply_opt_outs
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry


@dataclass(frozen=True)
class IntakeResult:
    lead: Lead
    merged: bool


def create_or_merge_lead(team_id: UUID, draft: LeadDraft, *, actor_id: UUID | None) -> IntakeResult:
    return create_or_merge_leads(team_id, [draft], actor_id=actor_id)[0]


def create_or_merge_leads(
    team_id: UUID, drafts: Sequence[LeadDraft], *, actor_id: UUID | None
) -> list[IntakeResult]:
    """Process `drafts` in order, so they also merge with each other. Their ids must be unused."""
    index = DuplicateIndex(
        team_id, [draft.address for draft in drafts], [draft.phone for draft in drafts]
    )
    results = [process_draft(team_id, draft, index, actor_id) for draft in drafts]
    apply_opt_outs(team_id, [result.lead for result in results])
    db.session.flush()
    return results


def merge_into_lead(lead: Lead, draft: LeadDraft, *, actor_id: UUID) -> None:
    """Merge a draft whose id already names `lead`."""
    index = DuplicateIndex(lead.team_id, [], [draft.phone])
    merge_draft(LeadMatch(lead, MatchedField.ID), draft, index, actor_id)
    apply_opt_outs(lead.team_id, [lead])


def process_draft(
    team_id: UUID, draft: LeadDraft, index: DuplicateIndex, actor_id: UUID | None
) -> IntakeResult:
    if match := index.find_match(draft.address, draft.phone):
        lead = match.lead
        merge_draft(match, draft, index, actor_id)
        member_id = None if draft.is_imported else actor_id
        db.session.add(LeadAlias(id=draft.id, team_id=team_id, lead=lead, member_id=member_id))
    else:
        lead = build_lead(team_id, draft)
        db.session.add(lead)
        record_creation(lead, draft, actor_id)
    index.add_lead(lead)
    return IntakeResult(lead, merged=match is not None)


def build_lead(team_id: UUID, draft: LeadDraft) -> Lead:
    lead = Lead(
        id=draft.id,
        team_id=team_id,
        owner_id=draft.owner_id,
        source=draft.source,
        name=draft.name,
        phone=draft.phone,
        email=draft.email,
        address=draft.address,
        sms_consent=draft.sms_consent,
        stage=draft.stage,
        lost_reason=draft.lost_reason,
        system_kw=draft.system_kw,
        deal_value=draft.deal_value,
        created_at=draft.created_at,
        updated_at=draft.created_at,
        stage_changed_at=draft.created_at,
        last_contact_at=draft.last_contact_at or draft.created_at,
        field_timestamps={},
    )
    update_credit(lead, draft.created_at)
    if draft.is_imported:
        lead.imported_at = draft.created_at
        lead.credited_at = None
    return lead


def record_creation(lead: Lead, draft: LeadDraft, actor_id: UUID | None) -> None:
    # A knock has a timeline entry of its own.
    if not draft.has_knock:
        payload = {"source": lead.source, "imported": draft.is_imported}
        add_timeline_entry(
            lead, TimelineEntryType.CREATED, payload, actor_id=actor_id, at=lead.created_at
        )
    if lead.phone:
        record_consent(lead, actor_id, lead.created_at)
