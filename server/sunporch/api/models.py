from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunporch.clock import get_current_time
from sunporch.database import Base


class StoredResponse(Base):
    """The first response to a request that its sender may repeat."""

    __abstract__ = True

    status: Mapped[int]
    body: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class IdempotencyRecord(StoredResponse):
    __tablename__ = "idempotency_records"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[UUID] = mapped_column(primary_key=True)
    request_line: Mapped[str]


class WebhookReceipt(StoredResponse):
    __tablename__ = "webhook_receipts"

    webhook_id: Mapped[str] = mapped_column(primary_key=True)
