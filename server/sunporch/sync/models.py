from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from sunporch.sync.versioning import SynchronizedRecord


class RecordType(StrEnum):
    LEAD = "lead"
    KNOCK = "knock"
    APPOINTMENT = "appointment"
    TASK = "task"
    NOTIFICATION = "notification"
    DO_NOT_KNOCK_ADDRESS = "do_not_knock_address"


class Tombstone(SynchronizedRecord):
    """Removes a deleted or reassigned record from the cache of a device."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "team_id", "member_id", "sync_version", "id"),)

    # Null addresses every member of the team.
    member_id: Mapped[UUID | None]
    record_type: Mapped[RecordType]
    record_id: Mapped[UUID]
