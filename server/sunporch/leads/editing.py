"""Edits to a lead's details, resolved per field."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel

from sunporch.leads.contact import record_consent
from sunporch.leads.models import Lead
from sunporch.messages.opt_outs import apply_opt_outs
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry


def edit_lead(lead: Lead, values: dict[str, Any], actor_id: UUID, at: datetime) -> None:
    """Apply each of `values` that has no newer write. Record the others as superseded."""
    result = lead.apply_write(values, at)
    changes = result.applied_changes
    if changes.keys() & {"phone", "email"}:
        apply_opt_outs(lead.team_id, [lead])
    # Consent applies to one number, so a new `phone` needs an entry of its own.
    if changes.pop("sms_consent", None) is not None or changes.get("phone"):
        record_consent(lead, actor_id, at)
    record_edit(lead, changes, actor_id, at, is_superseded=False)
    record_edit(lead, result.superseded_changes, actor_id, at, is_superseded=True)


def record_edit(
    lead: Lead, changes: dict[str, Any], actor_id: UUID, at: datetime, *, is_superseded: bool
) -> None:
    if changes:
        payload = {
            "changes": {to_camel(name): value for name, value in changes.items()},
            "superseded": is_superseded,
        }
        add_timeline_entry(lead, TimelineEntryType.EDIT, payload, actor_id=actor_id, at=at)
