"""Which member a signed deal counts for, and on which date."""

from datetime import datetime, timedelta

from sunporch.leads.models import SIGNED_STAGES, Lead, Stage

CREDIT_RESTORE_WINDOW = timedelta(hours=24)


def update_credit(lead: Lead, at: datetime) -> None:
    """Apply the credit rules to a lead that entered its current stage at `at`."""
    if lead.stage in SIGNED_STAGES:
        if lead.credited_member_id is None or has_credit_expired(lead, at):
            lead.credited_member_id = lead.owner_id
            lead.credited_at = at
        lead.credit_suspended_at = None
    elif lead.stage != Stage.LOST and lead.credited_member_id and not lead.credit_suspended_at:
        lead.credit_suspended_at = at


def has_credit_expired(lead: Lead, at: datetime) -> bool:
    suspended_at = lead.credit_suspended_at
    return suspended_at is not None and at - suspended_at > CREDIT_RESTORE_WINDOW
