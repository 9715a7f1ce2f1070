from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sunporch.clock import get_current_time
from sunporch.leads.models import LeadSource, Stage


@dataclass(frozen=True, kw_only=True)
class LeadDraft:
    """The lead fields from a knock, form, call or import row, before duplicate detection."""

    owner_id: UUID
    source: LeadSource
    id: UUID = field(default_factory=uuid4)
    name: str = ""
    phone: str | None = None
    email: str | None = None
    address: str = ""
    sms_consent: bool = True
    stage: Stage = Stage.KNOCKED
    lost_reason: str | None = None
    system_kw: Decimal | None = None
    deal_value: Decimal | None = None
    created_at: datetime = field(default_factory=get_current_time)
    last_contact_at: datetime | None = None
    is_imported: bool = False
    # `source` cannot tell: an import or an API client may also name a knock as the source.
    has_knock: bool = False
