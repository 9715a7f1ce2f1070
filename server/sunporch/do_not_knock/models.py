from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sunporch.addresses.models import AddressedRecord
from sunporch.clock import get_current_time


class DoNotKnockAddress(AddressedRecord):
    __tablename__ = "do_not_knock_addresses"
    __table_args__ = (
        Index(None, "team_id", "sync_version", "id"),
        Index(None, "team_id", "created_at", "id"),
        Index(None, "team_id", "address_key"),
    )

    added_by_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
