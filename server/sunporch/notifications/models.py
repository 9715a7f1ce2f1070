from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunporch.clock import get_current_time
from sunporch.sync.versioning import SynchronizedRecord
from sunporch.teams.models import Member


class NotificationKind(StrEnum):
    NEW_LEAD = "new_lead"
    REASSIGNMENT = "reassignment"
    APPOINTMENT = "appointment"
    REPLY = "reply"
    TEAMMATE_ACTIVITY = "teammate_activity"


class PushStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    MUTED = "muted"


class Notification(SynchronizedRecord):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "team_id"),
        Index(None, "recipient_id", "sync_version", "id"),
        Index(None, "recipient_id", "created_at", "id"),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
    )

    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    lead_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("leads.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]
    push_status: Mapped[PushStatus]
    push_attempt_count: Mapped[int] = mapped_column(default=0)
    # The time of the next delivery attempt, or null when there will be none.
    push_due_at: Mapped[datetime | None]

    recipient: Mapped[Member] = relationship()
