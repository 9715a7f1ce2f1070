"""Updates to `Lead.last_contact_at`, and timeline entries for `Lead.sms_consent`."""

from datetime import datetime
from uuid import UUID

from sunporch.clock import get_current_time
from sunporch.leads.models import Lead
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry


def record_contact(lead: Lead, at: datetime | None = None) -> None:
    lead.last_contact_at = max(lead.last_contact_at, at or get_current_time())


def record_consent(lead: Lead, actor_id: UUID | None, at: datetime) -> None:
    payload = {"smsConsent": lead.sms_consent, "phone": lead.phone}
    add_timeline_entry(lead, TimelineEntryType.CONSENT, payload, actor_id=actor_id, at=at)
