from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunporch.clock import get_current_time
from sunporch.leads.models import Lead
from sunporch.sync.conflicts import FieldTimestampsMixin
from sunporch.sync.versioning import SynchronizedRecord

DEFAULT_DURATION = timedelta(minutes=60)
MAX_DURATION = timedelta(hours=24)


class AppointmentStatus(StrEnum):
    SCHEDULED = "scheduled"
    DONE = "done"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


class BookedBy(StrEnum):
    REP = "rep"
    AGENT = "agent"


class Appointment(FieldTimestampsMixin, SynchronizedRecord):
    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "team_id", "created_at", postgresql_include=["rep_id", "status"]),
        Index(None, "team_id", "start", "id"),
        Index(None, "rep_id", "start", "id"),
        Index(None, "rep_id", "sync_version", "id"),
    )

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"), index=True)
    rep_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.SCHEDULED)
    booked_by: Mapped[BookedBy] = mapped_column(default=BookedBy.REP)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    lead: Mapped[Lead] = relationship()
