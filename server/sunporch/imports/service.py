"""Imports store leads, notes and opt-outs, and create no message, enrollment or alert."""

from uuid import UUID, uuid5

from sqlalchemy import select

from sunporch.api.fields import normalize_email
from sunporch.api.validation import FieldValueError
from sunporch.auth.models import User
from sunporch.database import db
from sunporch.imports.column_mapping import suggest_column_mapping
from sunporch.imports.schemas import (
    ImportBatchCreate,
    ImportBatchResponse,
    ImportPreviewResponse,
    ImportRow,
    RejectedRow,
)
from sunporch.imports.table_reader import read_table
from sunporch.leads.access import find_known_leads
from sunporch.leads.drafts import LeadDraft
from sunporch.leads.intake import create_or_merge_leads
from sunporch.leads.models import Stage
from sunporch.leads.owners import get_new_owner
from sunporch.messages.channels import Channel
from sunporch.messages.opt_outs import store_opt_outs
from sunporch.teams.models import Member
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry

DEFAULT_LOST_REASON = "Imported as lost"


def build_preview(content: bytes) -> ImportPreviewResponse:
    table = read_table(content)
    return ImportPreviewResponse(
        columns=table.columns,
        rows=table.rows,
        row_numbers=table.row_numbers,
        column_mapping=suggest_column_mapping(table.columns, table.rows),
    )


def import_batch(manager: Member, batch: ImportBatchCreate) -> ImportBatchResponse:
    team_id = manager.team_id
    default_owner = get_new_owner(team_id, batch.owner_id, field_name="ownerId")
    rows, rejected_rows = partition_rows(batch.rows)
    store_row_opt_outs(team_id, rows)

    member_ids = get_member_ids_by_email(team_id)
    new_rows = assign_unused_ids(team_id, {derive_lead_id(team_id, row): row for row in rows})
    drafts = [
        build_draft(lead_id, row, member_ids.get(row.owner_email.lower(), default_owner.id))
        for lead_id, row in new_rows.items()
    ]
    results = create_or_merge_leads(team_id, drafts, actor_id=manager.id)
    for row, result in zip(new_rows.values(), results, strict=True):
        if row.note:
            payload = {"body": row.note}
            add_timeline_entry(result.lead, TimelineEntryType.NOTE, payload, actor_id=manager.id)

    imported_count = sum(not result.merged for result in results)
    return ImportBatchResponse(
        imported_count=imported_count,
        merged_count=len(rows) - imported_count,
        rejected_rows=rejected_rows,
    )


def partition_rows(rows: list[ImportRow]) -> tuple[list[ImportRow], list[RejectedRow]]:
    valid_rows, rejected_rows = [], []
    for row in rows:
        try:
            valid_rows.append(normalize_row(row))
        except FieldValueError as error:
            rejected_rows.append(RejectedRow(row_number=row.row_number, reason=error.message))
    return valid_rows, rejected_rows


def normalize_row(row: ImportRow) -> ImportRow:
    # A lead from a call may have no address, and must survive an export and import.
    if not row.address and not row.phone:
        raise FieldValueError("No address or phone.", detail="address or phone is required")
    return row.model_copy(update={"email": normalize_email(row.email) if row.email else None})


def store_row_opt_outs(team_id: UUID, rows: list[ImportRow]) -> None:
    phones = [row.phone for row in rows if row.opted_out_sms and row.phone]
    emails = [row.email for row in rows if row.opted_out_email and row.email]
    store_opt_outs(team_id, Channel.SMS, phones)
    store_opt_outs(team_id, Channel.EMAIL, emails)


def get_member_ids_by_email(team_id: UUID) -> dict[str, UUID]:
    statement = (
        select(User.email, Member.id)
        .join(Member.user)
        .where(Member.team_id == team_id, Member.active)
    )
    return {row.email: row.id for row in db.session.execute(statement)}


def derive_lead_id(namespace: UUID, row: ImportRow) -> UUID:
    """Hash the row's values, so that a repeated import recognizes it in any batch or position."""
    return uuid5(namespace, row.model_dump_json(exclude={"row_number"}, exclude_defaults=True))


def assign_unused_ids(team_id: UUID, rows_by_id: dict[UUID, ImportRow]) -> dict[UUID, ImportRow]:
    """Drop the rows that are already stored. A row whose lead was deleted gets its next id."""
    new_rows: dict[UUID, ImportRow] = {}
    while rows_by_id:
        known_leads = find_known_leads(team_id, rows_by_id)
        new_rows |= {key: row for key, row in rows_by_id.items() if key not in known_leads}
        rows_by_id = {
            derive_lead_id(lead_id, rows_by_id[lead_id]): rows_by_id[lead_id]
            for lead_id, lead in known_leads.items()
            if lead is None
        }
    return new_rows


def build_draft(lead_id: UUID, row: ImportRow, owner_id: UUID) -> LeadDraft:
    return LeadDraft(
        id=lead_id,
        owner_id=owner_id,
        source=row.source,
        name=row.name or "",
        phone=row.phone,
        email=row.email,
        address=row.address,
        sms_consent=row.sms_consent,
        stage=row.stage,
        lost_reason=(row.lost_reason or DEFAULT_LOST_REASON) if row.stage == Stage.LOST else None,
        system_kw=row.system_kw,
        deal_value=row.deal_value,
        is_imported=True,
    )
