"""Writes to the timeline, for every feature."""

from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import ColumnElement, func, insert, literal, select, update
from sqlalchemy.dialects.postgresql import JSONB

from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.leads.models import Lead
from sunporch.timeline.models import TimelineEntry, TimelineEntryType


def add_timeline_entry(
    lead: Lead,
    entry_type: TimelineEntryType,
    payload: dict[str, Any],
    *,
    actor_id: UUID | None = None,
    at: datetime | None = None,
    entry_id: UUID | None = None,
) -> TimelineEntry:
    entry = TimelineEntry(
        id=entry_id,
        team_id=lead.team_id,
        lead_id=lead.id,
        actor_id=actor_id,
        type=entry_type,
        at=at or get_current_time(),
        payload=serialize_payload(payload),
    )
    db.session.add(entry)
    return entry


def add_timeline_entries_where(
    lead_condition: ColumnElement[bool],
    entry_type: TimelineEntryType,
    payload: dict[str, Any],
    actor_id: UUID,
) -> None:
    """Add the same entry to every lead that matches `lead_condition`, with one statement."""
    rows = select(
        func.gen_random_uuid(),
        Lead.team_id,
        Lead.id,
        literal(actor_id),
        literal(entry_type.value),
        literal(get_current_time()),
        literal(serialize_payload(payload), JSONB),
    ).where(lead_condition)
    column_names = ["id", "team_id", "lead_id", "actor_id", "type", "at", "payload"]
    db.session.execute(insert(TimelineEntry).from_select(column_names, rows))


def update_timeline_payload(entry_id: UUID, changes: dict[str, Any]) -> None:
    payload = TimelineEntry.payload.concat(serialize_payload(changes))
    db.session.execute(update(TimelineEntry).filter_by(id=entry_id).values(payload=payload))


def serialize_payload(payload: dict[str, Any]) -> dict[str, Any]:
    return {key: serialize_value(value) for key, value in payload.items()}


def serialize_value(value: object) -> object:
    if isinstance(value, dict):
        return serialize_payload(value)
    # pydantic writes a Decimal as a string, but the API's amounts are JSON numbers.
    return float(value) if isinstance(value, Decimal) else to_jsonable_python(value)
