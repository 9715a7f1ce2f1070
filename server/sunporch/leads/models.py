import re
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunporch.addresses.models import AddressedRecord
from sunporch.clock import get_current_time
from sunporch.sync.conflicts import FieldTimestampsMixin
from sunporch.sync.versioning import SynchronizedRecord
from sunporch.teams.models import Member

US_PHONE_PATTERN = re.compile(r"^\+1(\d{3})(\d{3})(\d{4})$")
# Accents, apostrophes and periods. PostgreSQL and Python read this pattern alike.
UNSEARCHED_CHARACTERS = r"[\u0300-\u036f\u0027\u2019.]"
SEARCH_TEXT_EXPRESSION = (
    "lower(regexp_replace(normalize("
    "name || ' ' || address || ' ' || coalesce(address_key, '') || ' ' || coalesce(phone, ''), "
    f"NFD), '{UNSEARCHED_CHARACTERS}', '', 'g'))"
)


class Stage(StrEnum):
    KNOCKED = "knocked"
    INTERESTED = "interested"
    APPOINTMENT_SET = "appointment_set"
    PROPOSAL_SENT = "proposal_sent"
    SIGNED = "signed"
    PERMITTING = "permitting"
    INSTALLED = "installed"
    LOST = "lost"


SIGNED_STAGES = frozenset({Stage.SIGNED, Stage.PERMITTING, Stage.INSTALLED})


class LeadSource(StrEnum):
    KNOCK = "knock"
    INBOUND_CALL = "inbound_call"
    MANUAL = "manual"


class Lead(FieldTimestampsMixin, AddressedRecord):
    __tablename__ = "leads"
    __table_args__ = (
        Index(None, "team_id", "stage_changed_at", "id"),
        Index(None, "owner_id", "stage_changed_at", "id"),
        Index(
            None, "team_id", "stage", "stage_changed_at", "id", postgresql_include=["deal_value"]
        ),
        Index(
            None, "owner_id", "stage", "stage_changed_at", "id", postgresql_include=["deal_value"]
        ),
        Index(None, "owner_id", "sync_version", "id"),
        Index(None, "address_key"),
        Index(None, "phone", "team_id", postgresql_where=text("phone IS NOT NULL")),
        Index(None, "team_id", "email", postgresql_where=text("email IS NOT NULL")),
        Index(None, "team_id", "last_contact_at"),
        Index(
            None,
            "team_id",
            "created_at",
            postgresql_include=["owner_id"],
            postgresql_where=text("imported_at IS NULL"),
        ),
        Index(None, "team_id", "credited_at", postgresql_where=text("credited_at IS NOT NULL")),
        Index(None, "credited_member_id", postgresql_where=text("credited_member_id IS NOT NULL")),
        Index(
            None,
            "team_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    email: Mapped[str | None]
    source: Mapped[LeadSource]
    stage: Mapped[Stage] = mapped_column(default=Stage.KNOCKED)
    stage_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    lost_reason: Mapped[str | None]
    system_kw: Mapped[Decimal | None] = mapped_column(Numeric(9, 3))
    deal_value: Mapped[Decimal | None] = mapped_column(Numeric(12, 2))
    last_contact_at: Mapped[datetime] = mapped_column(default=get_current_time)
    sms_consent: Mapped[bool] = mapped_column(default=True)
    opted_out_sms: Mapped[bool] = mapped_column(default=False)
    opted_out_email: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    imported_at: Mapped[datetime | None]
    credited_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE")
    )
    # Null for a deal that was imported as signed, so that it counts in no period.
    credited_at: Mapped[datetime | None]
    credit_suspended_at: Mapped[datetime | None]
    search_text: Mapped[str] = mapped_column(
        Computed(SEARCH_TEXT_EXPRESSION, persisted=True), deferred=True
    )

    owner: Mapped[Member] = relationship(foreign_keys=owner_id)

    @property
    def street_line(self) -> str:
        return self.address.partition(",")[0]

    @property
    def display_name(self) -> str:
        formatted_phone = US_PHONE_PATTERN.sub(r"(\1) \2-\3", self.phone or "")
        return self.name or self.street_line or formatted_phone or "Unnamed lead"


class LeadAlias(SynchronizedRecord):
    """A lead id that has no row of its own: it merged into `lead`, or its lead was deleted."""

    __tablename__ = "lead_aliases"
    __table_args__ = (Index(None, "team_id", "member_id", "sync_version", "id"),)

    lead_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("leads.id", ondelete="SET NULL"), index=True
    )
    # The member whose device generated the id, and may have queued writes that use it.
    member_id: Mapped[UUID | None]

    lead: Mapped[Lead | None] = relationship()
