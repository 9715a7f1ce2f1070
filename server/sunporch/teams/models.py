from datetime import datetime, time
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ForeignKey, Index, Numeric, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunporch.auth.models import User
from sunporch.clock import get_current_time
from sunporch.database import Base
from sunporch.sync.versioning import SynchronizedRecord

MONDAY_TO_SATURDAY = (1, 2, 3, 4, 5, 6)


class Role(StrEnum):
    MANAGER = "manager"
    REP = "rep"


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Team(Base):
    __tablename__ = "teams"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    time_zone: Mapped[str]
    postal_address: Mapped[str | None]
    default_commission_rate: Mapped[Decimal] = mapped_column(Numeric(7, 6), default=Decimal(0))
    daily_knock_goal: Mapped[int] = mapped_column(default=60)
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class Member(SynchronizedRecord):
    __tablename__ = "members"
    __table_args__ = (
        Index(None, "team_id", "sync_version"),
        Index("uq_members_active_user_id", "user_id", unique=True, postgresql_where=text("active")),
        Index(None, "user_id"),
        # A hash index, because a token can exceed the size limit of a B-tree entry.
        Index(None, "push_token", postgresql_using="hash"),
    )

    # Null after account deletion: the row stays so that the team's past figures do not change.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    role: Mapped[Role]
    display_name: Mapped[str]
    commission_rate: Mapped[Decimal | None] = mapped_column(Numeric(7, 6))
    push_token: Mapped[str | None]
    push_platform: Mapped[PushPlatform | None]
    muted_notification_kinds: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    work_start: Mapped[time] = mapped_column(default=time(9))
    work_end: Mapped[time] = mapped_column(default=time(20))
    work_days: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=lambda: list(MONDAY_TO_SATURDAY)
    )
    active: Mapped[bool] = mapped_column(default=True)
    last_synced_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    team: Mapped[Team] = relationship()
    user: Mapped[User | None] = relationship()

    @property
    def is_manager(self) -> bool:
        return self.role == Role.MANAGER

    def get_user(self) -> User:
        if self.user is None:
            raise ValueError(f"Member {self.id} has no user, because its account was deleted")
        return self.user
