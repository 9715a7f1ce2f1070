"""The call log."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from sunporch.api.pagination import RecordPage, fetch_page
from sunporch.calls.models import Call
from sunporch.calls.schemas import CallQuery
from sunporch.database import get_team_record
from sunporch.errors import ForbiddenError
from sunporch.teams.models import Member


def list_calls(member: Member, query: CallQuery) -> RecordPage[Call]:
    """List the calls that have an outcome, newest first."""
    has_outcome = Call.outcome == query.outcome if query.outcome else Call.outcome.is_not(None)
    statement = (
        select(Call)
        .where(Call.team_id == member.team_id, has_outcome)
        .options(joinedload(Call.lead), joinedload(Call.appointment))
    )
    return fetch_page(statement, Call.started_at, query)


def get_call(member: Member, call_id: UUID) -> Call:
    call = get_team_record(Call, member.team_id, call_id, label="call")
    if not (member.is_manager or (call.lead and call.lead.owner_id == member.id)):
        raise ForbiddenError(
            "That call belongs to a teammate’s lead.",
            detail=f"Member {member.id} does not own the lead of call {call_id}",
        )
    return call
