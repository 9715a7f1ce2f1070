from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunporch.database import Base, TeamRecord
from sunporch.leads.models import Lead
from sunporch.messages.channels import Channel
from sunporch.sequences.models import Enrollment


class Direction(StrEnum):
    OUT = "out"
    IN = "in"


class MessageOrigin(StrEnum):
    SEQUENCE = "sequence"
    MEMBER = "member"
    HELP = "help"
    HOMEOWNER = "homeowner"


class MessageStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"


class FailureReason(StrEnum):
    TEMPORARY = "temporary"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class Message(TeamRecord):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("enrollment_id", "step_id"),
        Index(None, "lead_id", "at", "id"),
        Index(None, "contact_address", "at"),
        Index(None, "team_id", "sent_at"),
        Index("ix_messages_ready", "team_id", postgresql_where=text("is_ready")),
    )

    # Null for the response to a HELP from a number that matches no lead.
    lead_id: Mapped[UUID | None] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"))
    enrollment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("enrollments.id", ondelete="CASCADE")
    )
    # Not a foreign key: the message outlives a step that is removed from its sequence.
    step_id: Mapped[UUID | None]
    origin: Mapped[MessageOrigin]
    channel: Mapped[Channel]
    # The homeowner's phone number or email address.
    contact_address: Mapped[str]
    # Null for the gateway's default line, and for email.
    line_number: Mapped[str | None]
    subject: Mapped[str | None]
    body: Mapped[str]
    status: Mapped[MessageStatus]
    failure_reason: Mapped[FailureReason | None]
    provider_id: Mapped[str | None]
    at: Mapped[datetime]
    # True from queueing until an attempt's result is stored, so a worker crash loses nothing.
    is_ready: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # When the gateway accepted the message.
    sent_at: Mapped[datetime | None]

    lead: Mapped[Lead | None] = relationship()
    enrollment: Mapped[Enrollment | None] = relationship()

    @property
    def direction(self) -> Direction:
        return Direction.IN if self.origin is MessageOrigin.HOMEOWNER else Direction.OUT


class OptOut(TeamRecord):
    """Keyed by address rather than by lead, so that it survives deletion, merge and import."""

    __tablename__ = "opt_outs"
    __table_args__ = (UniqueConstraint("team_id", "contact_address"),)

    contact_address: Mapped[str] = mapped_column(index=True)


class DefaultLineOptOut(Base):
    """An opt-out on the gateway's default line, which applies to every team that uses it."""

    __tablename__ = "default_line_opt_outs"

    phone: Mapped[str] = mapped_column(primary_key=True)


class UnsubscribeToken(TeamRecord):
    """Stored rather than signed, so that links stay valid when SECRET_KEY changes."""

    __tablename__ = "unsubscribe_tokens"
    __table_args__ = (UniqueConstraint("team_id", "email"),)

    email: Mapped[str]
    token: Mapped[str] = mapped_column(unique=True)
