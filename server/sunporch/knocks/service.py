from dataclasses import replace
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from sunporch.api.pagination import RecordPage, fetch_page
from sunporch.database import db, find_team_record, get_team_record
from sunporch.errors import ForbiddenError, InvalidInputError
from sunporch.knocks.models import Interest, Knock
from sunporch.knocks.schemas import KnockCreate, KnockCreateResponse, KnockQuery
from sunporch.leads.access import can_access_lead, find_known_leads
from sunporch.leads.alerts import notify_colleague_merge
from sunporch.leads.contact import record_contact
from sunporch.leads.drafts import LeadDraft
from sunporch.leads.duplicates import find_duplicate_lead
from sunporch.leads.intake import IntakeResult, create_or_merge_lead, merge_into_lead
from sunporch.leads.models import Lead, LeadSource, Stage
from sunporch.leads.service import build_intake_response
from sunporch.leads.stages import change_stage
from sunporch.sequences.models import StopReason
from sunporch.sequences.stopping import stop_enrollment
from sunporch.sync.models import RecordType
from sunporch.sync.tombstones import add_tombstone
from sunporch.teams.models import Member
from sunporch.teams.scope import resolve_scope
from sunporch.timeline.models import TimelineEntry, TimelineEntryType
from sunporch.timeline.service import add_timeline_entry


def create_knock(member: Member, body: KnockCreate) -> KnockCreateResponse:
    if knock := find_team_record(Knock, member.team_id, body.id):
        require_knock_access(member, knock)
        result = find_linked_lead(knock)
    else:
        result = resolve_lead(member, body)
        knock = add_knock(member, body, result)
    return KnockCreateResponse(knock=knock, **dict(build_intake_response(member, result)))


def find_linked_lead(knock: Knock) -> IntakeResult | None:
    if knock.lead_id is None:
        return None
    lead = db.session.get_one(Lead, knock.lead_id)
    # A lead takes its creation time from the knock that created it.
    return IntakeResult(lead, merged=lead.created_at != knock.created_at)


def resolve_lead(member: Member, body: KnockCreate) -> IntakeResult | None:
    """Find or create the knock's lead. A queued knock never restores a deleted one."""
    known_leads = find_known_leads(member.team_id, [body.lead_id]) if body.lead_id else {}
    draft = build_lead_draft(member, body)
    lead = known_leads.get(draft.id)
    if lead and not can_access_lead(member, lead):
        # Only a matching address or phone may attach a rep's knock to a colleague's lead.
        draft = replace(draft, id=uuid4())
    is_answered = body.interest != Interest.NOT_HOME
    if is_answered and draft.id not in known_leads:
        return create_or_merge_lead(member.team_id, draft, actor_id=member.id)

    lead = known_leads.get(draft.id) or find_duplicate_lead(member.team_id, address=body.address)
    if lead and is_answered:
        merge_into_lead(lead, draft, actor_id=member.id)
    return IntakeResult(lead, merged=True) if lead else None


def build_lead_draft(member: Member, body: KnockCreate) -> LeadDraft:
    default_consent = body.interest != Interest.NOT_INTERESTED
    return LeadDraft(
        id=body.lead_id or uuid4(),
        owner_id=member.id,
        source=LeadSource.KNOCK,
        has_knock=True,
        name=body.name or "",
        phone=body.phone,
        email=body.email,
        address=body.address,
        sms_consent=default_consent if body.sms_consent is None else body.sms_consent,
        created_at=body.created_at,
    )


def add_knock(member: Member, body: KnockCreate, result: IntakeResult | None) -> Knock:
    knock = Knock(
        id=body.id,
        team_id=member.team_id,
        rep_id=member.id,
        lead_id=result.lead.id if result else None,
        address=body.address,
        lat=body.lat,
        lng=body.lng,
        interest=body.interest,
        note=body.note or "",
        created_at=body.created_at,
    )
    db.session.add(knock)
    if result:
        add_knock_entry(knock, result.lead)
        if result.merged and knock.interest != Interest.NOT_HOME:
            apply_return_visit(member, knock, result.lead)
    return knock


def add_knock_entry(knock: Knock, lead: Lead) -> None:
    add_timeline_entry(
        lead,
        TimelineEntryType.KNOCK,
        {"interest": knock.interest, "note": knock.note, "address": knock.address},
        actor_id=knock.rep_id,
        at=knock.created_at,
        entry_id=knock.id,
    )


def apply_return_visit(member: Member, knock: Knock, lead: Lead) -> None:
    """Apply an answered knock to a lead that existed before it."""
    record_contact(lead, knock.created_at)
    if knock.interest == Interest.NOT_INTERESTED:
        stop_enrollment(lead, StopReason.NOT_INTERESTED)
    elif lead.stage == Stage.LOST:
        change_stage(lead, Stage.KNOCKED, actor_id=member.id, at=knock.created_at)
    if lead.owner_id != member.id:
        notify_colleague_merge(member, lead, knock.address)


def delete_knock(member: Member, knock_id: UUID) -> None:
    knock = get_team_record(Knock, member.team_id, knock_id, label="knock")
    require_knock_access(member, knock)
    if knock.interest != Interest.NOT_HOME:
        raise InvalidInputError(
            "Only a Not home knock can be undone.",
            detail=f"interest of knock {knock_id} must be not_home, got {knock.interest}",
        )
    db.session.execute(delete(TimelineEntry).filter_by(id=knock.id, lead_id=knock.lead_id))
    add_tombstone(RecordType.KNOCK, knock, knock.rep_id)
    db.session.delete(knock)


def require_knock_access(member: Member, knock: Knock) -> None:
    if knock.rep_id != member.id and not member.is_manager:
        raise ForbiddenError(
            "That knock is a teammate’s.",
            detail=f"Knock {knock.id} was not made by member {member.id}",
        )


def list_knocks(member: Member, query: KnockQuery) -> RecordPage[Knock]:
    rep_id = resolve_scope(member, query)
    in_scope = Knock.rep_id == rep_id if rep_id else Knock.team_id == member.team_id
    return fetch_page(select(Knock).where(in_scope), Knock.created_at, query)
