from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from sunporch.api.pagination import decode_cursor, encode_cursor
from sunporch.auth.sessions import load_session
from sunporch.clock import get_current_time
from sunporch.context import get_gateways, get_settings
from sunporch.database import begin_snapshot, db
from sunporch.errors import InvalidFieldError
from sunporch.sync.changes import fetch_changes
from sunporch.sync.schemas import CapabilitiesResponse, SyncCursor, SyncQuery, SyncResponse
from sunporch.teams.models import Member

# Limits `last_synced_at` updates, so that most pulls write nothing.
LAST_SYNCED_RESOLUTION = timedelta(minutes=5)
FULL_PULL_CURSOR = SyncCursor(version=0, id=UUID(int=0))


def pull_changes(session_id: UUID, member: Member, query: SyncQuery) -> SyncResponse:
    cursor = decode_cursor(SyncCursor, query.cursor) if query.cursor else FULL_PULL_CURSOR
    update_last_synced_at(member)
    if cursor == SyncCursor(version=member.team.sync_version):
        return SyncResponse(cursor=encode_cursor(cursor), capabilities=get_capabilities())
    # After a database restore, the error makes the device drop its cache and pull everything.
    if cursor.version > member.team.sync_version:
        raise InvalidFieldError(
            "cursor",
            "Refresh and try again.",
            detail=f"cursor version {cursor.version} is ahead of team {member.team_id}",
        )
    return read_snapshot_page(session_id, cursor, query.limit)


def read_snapshot_page(session_id: UUID, cursor: SyncCursor, page_size: int) -> SyncResponse:
    begin_snapshot()
    # The team's version must come from the same snapshot as the records.
    _, member = load_session(session_id)
    page = fetch_changes(member, cursor, page_size)
    next_cursor = page.next_cursor or SyncCursor(version=member.team.sync_version)
    return SyncResponse.model_validate(
        {
            "cursor": encode_cursor(next_cursor),
            "has_more": page.next_cursor is not None,
            "team": member.team,
            "member": member,
            "capabilities": get_capabilities(),
            **page.collections,
        }
    )


def update_last_synced_at(member: Member) -> None:
    now = get_current_time()
    if member.last_synced_at is None or now - member.last_synced_at > LAST_SYNCED_RESOLUTION:
        # An ORM change would increment the team's version, and so make every device pull again.
        db.session.execute(update(Member).filter_by(id=member.id).values(last_synced_at=now))


def get_capabilities() -> CapabilitiesResponse:
    gateways = get_gateways()
    return CapabilitiesResponse(
        realtime_url=get_settings().realtime_url,
        telephony_connected=gateways.telephony.is_connected,
        push_connected=gateways.push_sender.is_connected,
    )
