from datetime import datetime
from uuid import UUID

from sunporch.clock import get_current_time
from sunporch.leads.credit import update_credit
from sunporch.leads.models import SIGNED_STAGES, Lead, Stage
from sunporch.sequences.models import StopReason
from sunporch.sequences.stopping import stop_enrollment
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry


def change_stage(
    lead: Lead,
    stage: Stage,
    *,
    actor_id: UUID | None,
    at: datetime | None = None,
    lost_reason: str | None = None,
) -> None:
    """Move `lead` unless it has a newer move. An `actor_id` of None is the call agent."""
    at = at or get_current_time()
    is_superseded = not lead.claim_field("stage", at)
    if not is_superseded and (stage, lost_reason) == (lead.stage, lead.lost_reason):
        return

    payload = {
        "from": lead.stage,
        "to": stage,
        "byId": actor_id or "agent",
        "lostReason": lost_reason,
        "superseded": is_superseded,
    }
    add_timeline_entry(lead, TimelineEntryType.STAGE_CHANGE, payload, actor_id=actor_id, at=at)
    if is_superseded:
        return

    lead.lost_reason = lost_reason
    if stage != lead.stage:
        enter_stage(lead, stage, at)


def enter_stage(lead: Lead, stage: Stage, at: datetime) -> None:
    lead.stage = stage
    lead.stage_changed_at = at
    update_credit(lead, at)
    if stage in SIGNED_STAGES or stage == Stage.LOST:
        stop_enrollment(lead, StopReason.STAGE_CHANGED)
