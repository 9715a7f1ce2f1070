from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, tuple_

from sunporch.api.pagination import PageQuery, RecordPage, decode_cursor, encode_cursor
from sunporch.database import db
from sunporch.leads.access import get_lead
from sunporch.teams.models import Member
from sunporch.timeline.models import TimelineEntry, TimelineEntryType
from sunporch.timeline.schemas import TimelineCursor, TimelineEntryResponse

KEY_COLUMNS = (TimelineEntry.at, TimelineEntry.sequence_number)


def list_timeline_entries(
    member: Member, lead_id: UUID, query: PageQuery
) -> RecordPage[TimelineEntry]:
    statement = select(TimelineEntry).filter_by(lead_id=get_lead(member, lead_id).id)
    if query.cursor:
        cursor = decode_cursor(TimelineCursor, query.cursor)
        statement = statement.where(tuple_(*KEY_COLUMNS) < (cursor.at, cursor.sequence_number))
    statement = statement.order_by(*(column.desc() for column in KEY_COLUMNS))
    entries = db.session.scalars(statement.limit(query.limit + 1)).all()
    if len(entries) <= query.limit:
        return RecordPage(entries, next_cursor=None)
    next_cursor = TimelineCursor.model_validate(entries[query.limit - 1], from_attributes=True)
    return RecordPage(entries[: query.limit], encode_cursor(next_cursor))


def build_entry_responses(
    team_id: UUID, entries: Sequence[TimelineEntry]
) -> list[TimelineEntryResponse]:
    """Resolve member names when reading, because account deletion erases a name."""
    rows = db.session.execute(select(Member.id, Member.display_name).filter_by(team_id=team_id))
    member_names = {row.id: row.display_name for row in rows}
    return [build_entry_response(entry, member_names) for entry in entries]


def build_entry_response(
    entry: TimelineEntry, member_names: dict[UUID, str]
) -> TimelineEntryResponse:
    fields = {
        "id": entry.id,
        "lead_id": entry.lead_id,
        "type": entry.type,
        "at": entry.at,
        "byId": entry.actor_id,
        "by_name": member_names[entry.actor_id] if entry.actor_id else None,
        **entry.payload,
    }
    if entry.type == TimelineEntryType.REASSIGNMENT:
        fields["fromName"] = member_names[UUID(entry.payload["fromMemberId"])]
        fields["toName"] = member_names[UUID(entry.payload["toMemberId"])]
    return TimelineEntryResponse.model_validate(fields)
