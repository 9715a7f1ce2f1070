"""Merge of a draft into the lead that it duplicates."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel

from sunporch.addresses.parser import parse_address
from sunporch.database import assign_attributes
from sunporch.leads.contact import record_consent
from sunporch.leads.drafts import LeadDraft
from sunporch.leads.duplicates import DuplicateIndex, LeadMatch, MatchedField
from sunporch.leads.models import Lead, Stage
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry

MERGED_FIELDS = ("name", "phone", "email", "address", "system_kw", "deal_value")
EMPTY_VALUES = (None, "")


def merge_draft(
    match: LeadMatch, draft: LeadDraft, index: DuplicateIndex, actor_id: UUID | None
) -> None:
    """Fill empty fields only, because a prefilled address can be the neighbour's."""
    lead = match.lead
    details = get_typed_details(draft)
    filled_values = {
        name: value for name, value in details.items() if can_fill_field(lead, name, draft)
    }
    if index.has_phone(draft.phone):
        filled_values.pop("phone", None)
    if filled_values:
        assign_attributes(lead, filled_values)
        lead.updated_at = max(lead.updated_at, draft.created_at)
    if "phone" in filled_values and lead.claim_field("sms_consent", draft.created_at):
        lead.sms_consent = draft.sms_consent
        record_consent(lead, actor_id, draft.created_at)

    differing_fields = list_differing_fields(lead, details)
    details |= get_typed_stage(draft)
    # A return visit to a lead that the rep chose is not a duplicate.
    if match.matched_field != MatchedField.ID or filled_values or differing_fields:
        payload = {
            "source": draft.source,
            "matchedOn": match.matched_field,
            "details": {to_camel(name): value for name, value in details.items()},
            "differingFields": [to_camel(name) for name in differing_fields],
        }
        add_timeline_entry(
            lead, TimelineEntryType.MERGE, payload, actor_id=actor_id, at=draft.created_at
        )


def get_typed_details(draft: LeadDraft) -> dict[str, Any]:
    field_names = (*MERGED_FIELDS, "sms_consent") if draft.phone else MERGED_FIELDS
    values = {name: getattr(draft, name) for name in field_names}
    return {name: value for name, value in values.items() if value not in EMPTY_VALUES}


def get_typed_stage(draft: LeadDraft) -> dict[str, Any]:
    """A merge never applies these values, so only its timeline entry keeps them."""
    values = {"stage": draft.stage, "lost_reason": draft.lost_reason}
    return {name: value for name, value in values.items() if value not in (None, Stage.KNOCKED)}


def can_fill_field(lead: Lead, field_name: str, draft: LeadDraft) -> bool:
    """A field that someone cleared after the draft was typed stays empty."""
    is_empty = getattr(lead, field_name) in EMPTY_VALUES
    return is_empty and not lead.has_newer_write(field_name, draft.created_at)


def list_differing_fields(lead: Lead, details: dict[str, Any]) -> list[str]:
    return [
        name
        for name, value in details.items()
        if value != getattr(lead, name)
        and not (name == "address" and lead.matches_address(parse_address(value)))
    ]
