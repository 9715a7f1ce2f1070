from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunporch.addresses.models import AddressedRecord
from sunporch.clock import get_current_time
from sunporch.teams.models import Member


class Interest(StrEnum):
    NOT_HOME = "not_home"
    NOT_INTERESTED = "not_interested"
    MAYBE = "maybe"
    INTERESTED = "interested"


class Knock(AddressedRecord):
    __tablename__ = "knocks"
    __table_args__ = (
        Index(None, "team_id", "created_at", postgresql_include=["rep_id", "interest"]),
        Index(None, "rep_id", "created_at"),
        Index(None, "rep_id", "sync_version", "id"),
        Index(None, "team_id", "address_key"),
        Index(None, "lead_id", postgresql_where=text("lead_id IS NOT NULL")),
    )

    rep_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    lead_id: Mapped[UUID | None] = mapped_column(ForeignKey("leads.id", ondelete="SET NULL"))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    interest: Mapped[Interest]
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    rep: Mapped[Member] = relationship()
