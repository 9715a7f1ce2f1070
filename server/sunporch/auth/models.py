from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunporch.clock import get_current_time
from sunporch.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    email_verified: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The push token that this device last registered. The member's may be another device's.
    push_token: Mapped[str | None]
    # Server time minus device time.
    clock_offset: Mapped[timedelta] = mapped_column(default=timedelta(0))


class EmailCode(Base):
    """The latest code sent to an address, which need not belong to a user."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    digest: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
