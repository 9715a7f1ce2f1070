from uuid import UUID

from pydantic import Field

from sunporch.api.fields import LongText, Money, Phone, ShortText
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.imports.column_mapping import ImportField
from sunporch.imports.limits import MAX_CELL_COUNT
from sunporch.leads.models import LeadSource, Stage
from sunporch.leads.schemas import LeadName, SystemKw

# A batch holds the team lock, so its size bounds how long a teammate's knock waits.
MAX_BATCH_ROW_COUNT = 200


class ImportPreviewResponse(ResponseSchema):
    columns: list[str]
    rows: list[list[str]]
    """Every data row of the file, with one cell per column."""
    row_numbers: list[int]
    """The number that a spreadsheet shows for each of `rows`."""
    column_mapping: dict[ImportField, int]
    """The index in `columns` that is suggested for each recognized field."""


class ImportRow(RequestSchema):
    row_number: int = Field(ge=1, le=MAX_CELL_COUNT)
    name: LeadName = ""
    phone: Phone | None = None
    email: ShortText | None = None
    """An invalid email rejects its row and not the batch."""
    address: ShortText = ""
    stage: Stage = Stage.KNOCKED
    lost_reason: ShortText = ""
    system_kw: SystemKw | None = None
    deal_value: Money | None = None
    note: LongText = ""
    source: LeadSource = LeadSource.MANUAL
    owner_email: ShortText = ""
    """If an active member has this email, that member owns the lead."""
    sms_consent: bool = False
    opted_out_sms: bool = False
    opted_out_email: bool = False


class ImportBatchCreate(RequestSchema):
    owner_id: UUID
    rows: list[ImportRow] = Field(min_length=1, max_length=MAX_BATCH_ROW_COUNT)


class RejectedRow(ResponseSchema):
    row_number: int
    reason: str


class ImportBatchResponse(ResponseSchema):
    imported_count: int
    merged_count: int
    """Includes the rows that an earlier import already stored."""
    rejected_rows: list[RejectedRow]
