"""Edits to a lead's details, resolved per field."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel

from sunporch.database import assign_attributes
from sunporch.leads.contact import record_consent
from sunporch.leads.models import Lead
from sunporch.messages.opt_outs import apply_opt_outs
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry


def edit_lead(lead: Lead, values: dict[str, Any], actor_id: UUID, at: datetime) -> None:
    """Apply each of `values` that has no newer write. The others go only on the timeline."""
    claimed_fields = {name for name in values if lead.claim_field(name, at)}
    changes = {name: value for name, value in values.items() if value != getattr(lead, name)}
    applied_changes = {name: changes[name] for name in changes.keys() & claimed_fields}
    superseded_changes = {name: changes[name] for name in changes.keys() - claimed_fields}

    assign_attributes(lead, applied_changes)
    if applied_changes.keys() & {"phone", "email"}:
        apply_opt_outs(lead.team_id, [lead])
    if applied_changes.pop("sms_consent", None) is not None:
        record_consent(lead, actor_id, at)
    record_edit(lead, applied_changes, actor_id, at, is_superseded=False)
    record_edit(lead, superseded_changes, actor_id, at, is_superseded=True)


def record_edit(
    lead: Lead, changes: dict[str, Any], actor_id: UUID, at: datetime, *, is_superseded: bool
) -> None:
    if changes:
        payload = {
            "changes": {to_camel(name): value for name, value in changes.items()},
            "superseded": is_superseded,
        }
        add_timeline_entry(lead, TimelineEntryType.EDIT, payload, actor_id=actor_id, at=at)
