from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunporch.clock import get_current_time
from sunporch.leads.models import Lead
from sunporch.sync.conflicts import FieldTimestampsMixin
from sunporch.sync.versioning import SynchronizedRecord


class Task(FieldTimestampsMixin, SynchronizedRecord):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "team_id", "due_at", "id"),
        Index(None, "assignee_id", "due_at", "id"),
        Index(None, "assignee_id", "sync_version", "id"),
    )

    lead_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("leads.id", ondelete="CASCADE"), index=True
    )
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    title: Mapped[str]
    note: Mapped[str] = mapped_column(default="")
    due_at: Mapped[datetime] = mapped_column(default=get_current_time)
    completed_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    lead: Mapped[Lead | None] = relationship()
