from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunporch.database import TeamRecord
from sunporch.leads.models import Lead


class TimelineEntryType(StrEnum):
    CREATED = "created"
    KNOCK = "knock"
    NOTE = "note"
    STAGE_CHANGE = "stage_change"
    EDIT = "edit"
    MERGE = "merge"
    CONSENT = "consent"
    REASSIGNMENT = "reassignment"
    APPOINTMENT = "appointment"
    TASK = "task"
    MESSAGE = "message"
    ENROLLMENT = "enrollment"
    STEP_SKIPPED = "step_skipped"
    OPT_OUT = "opt_out"
    CALL = "call"


class TimelineEntry(TeamRecord):
    __tablename__ = "timeline_entries"
    __table_args__ = (Index(None, "team_id"), Index(None, "lead_id", "at", "sequence_number"))

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[TimelineEntryType]
    at: Mapped[datetime]
    # Orders entries with equal `at`, such as a knock and its merge, by insertion.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # The fields that depend on `type`, with the camelCase names that the response uses.
    payload: Mapped[dict[str, Any]]

    lead: Mapped[Lead] = relationship()
