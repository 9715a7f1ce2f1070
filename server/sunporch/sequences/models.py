from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunporch.database import Base, TeamRecord
from sunporch.leads.models import Lead
from sunporch.messages.channels import Channel


class SequenceKind(StrEnum):
    FOLLOW_UP = "follow_up"
    RE_ENGAGEMENT = "re_engagement"


class EnrollmentStatus(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    STOPPED = "stopped"


class StopReason(StrEnum):
    MANUAL = "manual"
    REPLACED = "replaced"
    REPLIED = "replied"
    OPTED_OUT = "opted_out"
    STAGE_CHANGED = "stage_changed"
    NOT_INTERESTED = "not_interested"
    SEQUENCE_DELETED = "sequence_deleted"


class SequenceStep(Base):
    __tablename__ = "sequence_steps"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence_id: Mapped[UUID] = mapped_column(
        ForeignKey("sequences.id", ondelete="CASCADE"), index=True
    )
    # Starts at 1.
    order: Mapped[int]
    channel: Mapped[Channel]
    delay_hours: Mapped[int]
    subject: Mapped[str | None]
    body: Mapped[str]


class Sequence(TeamRecord):
    __tablename__ = "sequences"
    __table_args__ = (Index(None, "team_id", "created_at"),)

    name: Mapped[str]
    kind: Mapped[SequenceKind]
    quiet_days: Mapped[int | None]
    active: Mapped[bool]
    created_at: Mapped[datetime]
    # The row stays, because its enrollments enforce the 30-day re-engagement limit.
    deleted_at: Mapped[datetime | None]

    steps: Mapped[list[SequenceStep]] = relationship(
        order_by=SequenceStep.order, cascade="all, delete-orphan", lazy="selectin"
    )


IS_ACTIVE = text("status = 'active'")


class Enrollment(TeamRecord):
    __tablename__ = "enrollments"
    __table_args__ = (
        Index("uq_enrollments_active_lead_id", "lead_id", unique=True, postgresql_where=IS_ACTIVE),
        Index(None, "team_id", "status", "due_at"),
        Index(None, "lead_id", "enrolled_at"),
        Index(None, "sequence_id", "status", "has_reply"),
    )

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"))
    sequence_id: Mapped[UUID] = mapped_column(ForeignKey("sequences.id", ondelete="CASCADE"))
    # The sequence's kind at enrollment, which a later edit must not change.
    kind: Mapped[SequenceKind]
    status: Mapped[EnrollmentStatus]
    stop_reason: Mapped[StopReason | None]
    # Also set by a reply to the last step, which arrives after the enrollment has completed.
    has_reply: Mapped[bool] = mapped_column(default=False)
    enrolled_at: Mapped[datetime]
    # Sent and skipped steps. Ids, unlike an index, stay correct when the steps are reordered.
    processed_step_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # The enrollment time, then the time of the latest processed step.
    delay_started_at: Mapped[datetime]
    # The send window is not applied here, because the team's time zone can change.
    due_at: Mapped[datetime]

    lead: Mapped[Lead] = relationship()
    sequence: Mapped[Sequence] = relationship()

    @property
    def next_step(self) -> SequenceStep | None:
        if self.status is not EnrollmentStatus.ACTIVE:
            return None
        steps = (step for step in self.sequence.steps if step.id not in self.processed_step_ids)
        return next(steps, None)
