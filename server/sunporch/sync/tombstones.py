from uuid import UUID

from sqlalchemy import ColumnElement, func, insert, literal, select
from sqlalchemy.orm import InstrumentedAttribute

from sunporch.database import db
from sunporch.sync.models import RecordType, Tombstone
from sunporch.sync.versioning import SynchronizedRecord, lock_team


def add_tombstone(
    record_type: RecordType, record: SynchronizedRecord, member_id: UUID | None
) -> None:
    """Remove `record` from the devices of `member_id`, or of every member if it is None."""
    db.session.add(
        Tombstone(
            team_id=record.team_id,
            member_id=member_id,
            record_type=record_type,
            record_id=record.id,
        )
    )


def add_tombstones_where(
    team_id: UUID,
    record_type: RecordType,
    member_column: InstrumentedAttribute[UUID],
    condition: ColumnElement[bool],
) -> None:
    """Remove each row that matches `condition` from the devices of its `member_column`."""
    rows = select(
        func.gen_random_uuid(),
        literal(team_id),
        literal(lock_team(team_id)),
        member_column,
        literal(record_type.value),
        member_column.parent.entity.id,
    ).where(condition)
    column_names = ["id", "team_id", "sync_version", "member_id", "record_type", "record_id"]
    db.session.execute(insert(Tombstone).from_select(column_names, rows))
