"""The rows that one member's device caches, as one sequence ordered by version and id."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    Uuid,
    bindparam,
    literal,
    select,
    tuple_,
    union_all,
)

from sunporch.appointments.models import Appointment
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.do_not_knock.models import DoNotKnockAddress
from sunporch.knocks.models import Knock
from sunporch.leads.models import Lead, LeadAlias
from sunporch.notifications.models import Notification
from sunporch.sync.models import RecordType, Tombstone
from sunporch.sync.schemas import SyncCursor
from sunporch.sync.versioning import SynchronizedRecord
from sunporch.tasks.models import Task
from sunporch.teams.models import Member

HISTORY_WINDOW = timedelta(days=30)

TEAM_ID = bindparam("team_id", type_=Uuid)
MEMBER_ID = bindparam("member_id", type_=Uuid)
PAGE_SIZE = bindparam("page_size", type_=BigInteger)
START_KEY = tuple_(bindparam("start_version", type_=BigInteger), bindparam("start_id", type_=Uuid))
END_KEY = tuple_(bindparam("end_version", type_=BigInteger), bindparam("end_id", type_=Uuid))


@dataclass(frozen=True)
class ChangeSource:
    """The rows of `model` that go into one list of the response."""

    collection_name: str
    model: type[SynchronizedRecord]
    condition: ColumnElement[bool]
    record_type: RecordType | None = None

    def select_keys(self, source_index: int) -> Select[Any, Any, Any]:
        key_columns = (self.model.sync_version, self.model.id)
        return (
            select(*key_columns, literal(source_index).label("source_index"))
            .where(self.condition, tuple_(*key_columns) > START_KEY)
            .order_by(*key_columns)
            .limit(PAGE_SIZE)
        )

    def select_records(self) -> Select[Any]:
        key = tuple_(self.model.sync_version, self.model.id)
        return select(self.model).where(self.condition, key > START_KEY, key <= END_KEY)


IS_RECENT_KNOCK = Knock.created_at >= bindparam("history_start")
IS_RECENT_NOTIFICATION = Notification.created_at >= bindparam("history_start")
IS_TEAM_TOMBSTONE = Tombstone.team_id == TEAM_ID
IS_TEAM_ALIAS = (LeadAlias.team_id == TEAM_ID) & LeadAlias.lead_id.is_not(None)

SOURCES = (
    ChangeSource("members", Member, Member.team_id == TEAM_ID),
    ChangeSource("leads", Lead, Lead.owner_id == MEMBER_ID, RecordType.LEAD),
    ChangeSource("knocks", Knock, (Knock.rep_id == MEMBER_ID) & IS_RECENT_KNOCK, RecordType.KNOCK),
    ChangeSource(
        "appointments", Appointment, Appointment.rep_id == MEMBER_ID, RecordType.APPOINTMENT
    ),
    ChangeSource("tasks", Task, Task.assignee_id == MEMBER_ID, RecordType.TASK),
    ChangeSource(
        "notifications",
        Notification,
        (Notification.recipient_id == MEMBER_ID) & IS_RECENT_NOTIFICATION,
        RecordType.NOTIFICATION,
    ),
    ChangeSource(
        "do_not_knock_addresses",
        DoNotKnockAddress,
        DoNotKnockAddress.team_id == TEAM_ID,
        RecordType.DO_NOT_KNOCK_ADDRESS,
    ),
    ChangeSource("lead_aliases", LeadAlias, IS_TEAM_ALIAS & (LeadAlias.member_id == MEMBER_ID)),
    # Two sources, because an OR would prevent an ordered index scan.
    ChangeSource("tombstones", Tombstone, IS_TEAM_TOMBSTONE & (Tombstone.member_id == MEMBER_ID)),
    ChangeSource("tombstones", Tombstone, IS_TEAM_TOMBSTONE & Tombstone.member_id.is_(None)),
)

# Built once, because every write in a team makes each of its devices execute them.
RECORD_STATEMENTS = [source.select_records() for source in SOURCES]
KEYS_STATEMENT = (
    union_all(*(source.select_keys(index) for index, source in enumerate(SOURCES)))
    .order_by("sync_version", "id")
    # A client may use one id in two tables, and a cursor cannot separate those rows.
    .fetch(PAGE_SIZE, with_ties=True)
)


@dataclass(frozen=True)
class ChangePage:
    collections: dict[str, list[Any]]
    # None on the last page.
    next_cursor: SyncCursor | None


def fetch_changes(member: Member, cursor: SyncCursor, page_size: int) -> ChangePage:
    """Find the keys of the next page, then load only the sources that have a row in it."""
    parameters = {
        "team_id": member.team_id,
        "member_id": member.id,
        "history_start": get_current_time() - HISTORY_WINDOW,
        "start_version": cursor.version,
        "start_id": cursor.id,
        "page_size": page_size,
    }
    keys = db.session.execute(KEYS_STATEMENT, parameters).all()
    if not keys:
        return ChangePage({}, next_cursor=None)

    end_cursor = SyncCursor(version=keys[-1].sync_version, id=keys[-1].id)
    parameters |= {"end_version": end_cursor.version, "end_id": end_cursor.id}
    collections: dict[str, list[Any]] = {source.collection_name: [] for source in SOURCES}
    for index in {key.source_index for key in keys}:
        records = db.session.scalars(RECORD_STATEMENTS[index], parameters)
        collections[SOURCES[index].collection_name].extend(records)
    collections["tombstones"] = list_current_tombstones(collections)
    return ChangePage(collections, end_cursor if len(keys) >= page_size else None)


def list_current_tombstones(collections: dict[str, list[Any]]) -> list[Tombstone]:
    """Omit the tombstone of a record that has since returned to the member."""
    present_records = {
        (source.record_type, record.id)
        for source in SOURCES
        for record in collections[source.collection_name]
    }
    return [
        tombstone
        for tombstone in collections["tombstones"]
        if (tombstone.record_type, tombstone.record_id) not in present_records
    ]
